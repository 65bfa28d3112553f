import { stretchSteps } from '@bike/core/digest/stretch';
import { courseSteps, SHORTEST_COURSE_M } from '@bike/core/segments/course';
import { effortSteps, timedLineSteps } from '@bike/core/segments/efforts';
import type { Habit } from '@bike/core/segments/habit';
import { finishPaced } from '@bike/core/track/steps';
import { surveySteps } from '@bike/core/track/survey';
import type { DistanceRange } from '@bike/core/track/track';
import { Mutex } from 'async-mutex';
import { eq, isNull } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { RiderError } from '../errors.ts';
import { pacer } from '../pace.ts';
import { tidyName } from '../trips/labels.ts';
import { lastSeq, matchCourses } from './matcher.ts';
import type { CourseRow } from './matcher.ts';
import { rideEffortsReader } from './ride-efforts.ts';
import type { RideEfforts } from './ride-efforts.ts';
import { courses } from './schema.ts';
import { openSegmentShelf } from './shelf.ts';
import type { Segment } from './shelf.ts';
import { attemptsOn, habitOn, standingOn } from './standings.ts';
import type { Attempt, Standing } from './standings.ts';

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

export function createSegments(context: Context): Segments {
  const { db, trips, newId, closing } = context;
  const shelf = openSegmentShelf(context.settings);
  const background = new Mutex();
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
    ofTrip: rideEffortsReader(context, { shelf, mirrorShelf, catchUp }),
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
