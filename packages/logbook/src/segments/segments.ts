import { stretchSteps } from '@bike/core/digest/stretch';
import { courseSteps, SHORTEST_COURSE_M } from '@bike/core/segments/course';
import { effortSteps, timedLineSteps } from '@bike/core/segments/efforts';
import type { Effort } from '@bike/core/segments/efforts';
import type { Habit } from '@bike/core/segments/habit';
import type { Climb } from '@bike/core/terrain/climbs';
import { finishPaced } from '@bike/core/track/steps';
import { surveySteps } from '@bike/core/track/survey';
import type { DistanceRange } from '@bike/core/track/track';
import { Mutex } from 'async-mutex';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { reach } from '../derived/entries/reach.ts';
import { isDiskFull, RiderError } from '../errors.ts';
import { tallyOf } from '../overview/counting.ts';
import { pacer } from '../pace.ts';
import { tidyName } from '../trips/labels.ts';
import { trips as tripTable } from '../trips/schema.ts';
import { coursesNear, lastSeq, matchCourses, matchRide } from './matcher.ts';
import type { CourseRow, ReachRow } from './matcher.ts';
import { courses, efforts, rideReaches } from './schema.ts';
import { openSegmentShelf } from './shelf.ts';
import type { Segment } from './shelf.ts';
import { attemptsOn, habitOn, standingOn } from './standings.ts';
import type { Attempt, Standing } from './standings.ts';

export interface RankedEffort extends Effort, Standing {
  readonly courseId: string;
  /** Null for a ride that does not count, and while older rides are still being timed. */
  readonly rank: number | null;
}

export interface RideEfforts {
  /** Without those that the rider has made segments of. */
  readonly climbs: readonly (Climb & { readonly effort: RankedEffort | null })[];
  readonly segments: readonly (RankedEffort &
    Pick<Segment, 'name' | 'lengthM'> & { readonly climb: Climb | null })[];
}

export interface CourseReport extends Omit<Segment, 'name'>, Standing {
  /** Null for a climb that the rider has not named. */
  readonly name: string | null;
  readonly habit: Habit | null;
  /** Older rides are still being timed. */
  readonly isMatching: boolean;
}

/**
 * Times on the rider's segments and on climbs. Whatever is asked for is brought up to date in the background, which
 * announces `SEGMENTS_TOPIC`. Also read again for `trips` and `settings`.
 */
export interface Segments {
  hasAny(): boolean;
  list(): Promise<(Segment & Standing)[]>;
  ofTrip(tripId: string): Promise<RideEfforts>;
  /** Of a segment or a climb. Null once it is gone. */
  report(courseId: string): Promise<CourseReport | null>;
  attempts(courseId: string, order: 'fastest' | 'latest', limit: number): Promise<Attempt[]>;
  /** Gives the new segment's id. */
  mark(tripId: string, range: DistanceRange, name: string): Promise<string>;
  /** Naming a climb makes a segment of it. Gives the segment's id. */
  rename(courseId: string, name: string): Promise<string>;
  remove(segmentId: string): Promise<void>;
  /** Resolves when nothing is being matched. */
  idle(): Promise<void>;
}

/** So few are timed while the screen waits, which gives a ride that was just saved its rank. */
const RIDES_AT_ONCE = 5;
/** Of a stretch's length: how far its ends may lie from another's, in all. */
const SAME_ENDS = 0.05;

const isSameStretch = (a: DistanceRange, b: DistanceRange): boolean =>
  Math.abs(a.fromM - b.fromM) + Math.abs(a.toM - b.toM) <= SAME_ENDS * (a.toM - a.fromM);

/** A ride's climbs and stored times still show, and the rest is timed once there is room. */
function unlessDiskFull(error: unknown): void {
  if (!isDiskFull(error)) throw error;
}

export function createSegments(context: Context): Segments {
  const { db, trips, derived, newId, closing } = context;
  const shelf = openSegmentShelf(context.settings);
  const [foreground, background] = [new Mutex(), new Mutex()];
  const pace = pacer({ signal: closing });
  let mirrored: readonly Segment[] | null = null;

  /** Segments also come and go by sync and by archives. */
  async function mirrorShelf(): Promise<void> {
    const segments = shelf.list();
    if (segments === mirrored) return;
    const rows = await db.read.select({ id: courses.id }).from(courses).where(isNull(courses.foundOnTripId));
    const gone = rows.filter(({ id }) => !shelf.find(id));
    const added = segments.filter(({ id }) => !rows.some((row) => row.id === id));
    if (gone.length + added.length > 0)
      await db.write(async (tx) => {
        for (const { id } of gone) await tx.delete(courses).where(eq(courses.id, id));
        for (const { id, lengthM, gradient, road } of added)
          await tx
            .insert(courses)
            .values({ id, lengthM, gradient, road, startLat: road.lat[0] })
            .onConflictDoNothing();
      });
    mirrored = segments;
  }

  function catchUp(ids: readonly string[]): void {
    // What a full disk or closing leaves undone is taken up when it is next asked for.
    background.runExclusive(() => matchCourses(context, ids, pace)).catch(() => undefined);
  }

  async function reachOf(tripId: string): Promise<ReachRow | undefined> {
    const isCurrent = and(eq(tripTable.id, tripId), derived.isCurrent(reach));
    if (!(await db.read.select({ id: tripTable.id }).from(tripTable).where(isCurrent).get()))
      await derived.renew(tripId, reach);
    return db.read.select().from(rideReaches).where(eq(rideReaches.tripId, tripId)).get();
  }

  /** The ride with its own times stored, and the courses near it. */
  async function timeRide(tripId: string): Promise<{ ride: ReachRow; near: CourseRow[] } | null> {
    await mirrorShelf();
    const ride = await reachOf(tripId);
    if (!ride) return null;
    const near = await coursesNear(context, ride);
    const isFiled =
      ride.climbs.length === 0 ||
      ride.climbCourseIds?.every((id) => !id || near.some((each) => each.id === id));
    const timedIds = new Set((await effortsOf(tripId)).map(({ courseId }) => courseId));
    const isTimed = near.every(
      ({ id, foundOnTripId, matchedToSeq }) => foundOnTripId || matchedToSeq >= ride.seq || timedIds.has(id),
    );
    if (isFiled && isTimed) return { ride, near };
    await matchRide(context, ride, near, pace).catch(unlessDiskFull);
    return { ride: (await reachOf(tripId)) ?? ride, near: await coursesNear(context, ride) };
  }

  const effortsOf = (tripId: string): Promise<(typeof efforts.$inferSelect)[]> =>
    db.read.select().from(efforts).where(eq(efforts.tripId, tripId)).orderBy(efforts.fromM);

  async function courseOf(id: string): Promise<CourseRow | undefined> {
    await mirrorShelf();
    return db.read.select().from(courses).where(eq(courses.id, id)).get();
  }

  async function add(segment: Segment): Promise<string> {
    await shelf.put([{ ...segment, name: tidyName(segment.name) }]);
    await mirrorShelf();
    catchUp([segment.id]);
    return segment.id;
  }

  return {
    hasAny: () => shelf.list().length > 0,
    async list() {
      await mirrorShelf();
      catchUp(shelf.list().map(({ id }) => id));
      const byName = [...shelf.list()].sort((a, b) => a.name.localeCompare(b.name));
      return Promise.all(byName.map(async (each) => ({ ...each, ...(await standingOn(db.read, each.id)) })));
    },
    async ofTrip(tripId) {
      const found = await foreground.runExclusive(() => timeRide(tripId));
      if (!found) return { climbs: [], segments: [] };
      const { ride, near } = found;
      const last = await lastSeq(context);
      const shown = near.filter(({ id }) => shelf.find(id) || ride.climbCourseIds?.includes(id));
      const lagging = (least: number, most: number): string[] =>
        shown.flatMap(({ id, matchedToSeq }) =>
          matchedToSeq <= last - least && matchedToSeq >= last - most ? [id] : [],
        );
      const behind = lagging(RIDES_AT_ONCE + 1, Infinity);
      const almost = lagging(1, RIDES_AT_ONCE);
      await matchCourses(context, almost, pace).catch((error: unknown) => {
        unlessDiskFull(error);
        behind.push(...almost);
      });
      const isRanked = tallyOf(await trips.get(tripId)) === 'road';
      const own = (await effortsOf(tripId)).filter(({ courseId }) => shown.some(({ id }) => id === courseId));
      const ranked = await Promise.all(
        own.map(async (effort) => {
          const standing = await standingOn(db.read, effort.courseId, effort.timeS);
          return {
            ...effort,
            ...standing,
            rank: isRanked && !behind.includes(effort.courseId) ? standing.rank : null,
          };
        }),
      );
      catchUp(behind);
      const climbs = ride.climbs.map((climb, i) => {
        const middleM = climb.fromM + climb.lengthM / 2;
        const isIt = ({ courseId, fromM, toM }: RankedEffort): boolean =>
          courseId === ride.climbCourseIds?.[i] && fromM < middleM && middleM < toM;
        return { ...climb, effort: ranked.find(isIt) ?? null };
      });
      const segments = ranked.flatMap((effort) => {
        const segment = shelf.find(effort.courseId);
        const climb = climbs.find((each) => each.effort && isSameStretch(each.effort, effort)) ?? null;
        return segment ? [{ ...effort, name: segment.name, lengthM: segment.lengthM, climb }] : [];
      });
      return { segments, climbs: climbs.filter((climb) => !segments.some((each) => each.climb === climb)) };
    },
    async report(id) {
      const course = await courseOf(id);
      if (!course) return null;
      const isMatching = course.matchedToSeq < (await lastSeq(context));
      const [standing, habit] = [await standingOn(db.read, id), await habitOn(db.read, id)];
      if (isMatching) catchUp([id]);
      return { ...course, ...standing, habit, isMatching, name: shelf.find(id)?.name ?? null };
    },
    attempts: (courseId, order, limit) => attemptsOn(db.read, courseId, order, limit),
    async mark(tripId, range, name) {
      const lengthM = range.toM - range.fromM;
      if (!(lengthM >= SHORTEST_COURSE_M))
        throw new RiderError({ code: 'segment-too-short', minDistanceM: SHORTEST_COURSE_M });
      const survey = await finishPaced(surveySteps(await trips.ride(tripId, pace)), pace);
      const road = await finishPaced(courseSteps(survey, range), pace);
      const line = await finishPaced(timedLineSteps(survey), pace);
      // No ride could follow the straight line across a gap.
      if (line && (await finishPaced(effortSteps(line, road), pace)).length === 0)
        throw new RiderError({ code: 'segment-has-gap' });
      const { gradient } = await finishPaced(stretchSteps(survey, range), pace);
      return add({ id: newId(), name, lengthM, gradient, road });
    },
    async rename(id, name) {
      const course = await courseOf(id);
      if (!course) throw new RiderError({ code: 'segment-gone' });
      const { lengthM, gradient, road, foundOnTripId } = course;
      return add({ id: foundOnTripId ? newId() : id, name, lengthM, gradient, road });
    },
    async remove(id) {
      await shelf.remove([id]);
      await mirrorShelf();
    },
    idle: () => background.runExclusive(() => undefined),
  };
}
