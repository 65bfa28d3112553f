import type { Effort } from '@bike/core/segments/efforts';
import type { Climb } from '@bike/core/terrain/climbs';
import type { DistanceRange } from '@bike/core/track/track';
import { Mutex } from 'async-mutex';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { reach } from '../derived/entries/reach.ts';
import { isDiskFull } from '../errors.ts';
import { tallyOf } from '../overview/counting.ts';
import { pacer } from '../pace.ts';
import type { Shelf } from '../settings/shelves.ts';
import { trips as tripTable } from '../trips/schema.ts';
import { coursesNear, lastSeq, matchCourses, matchRide } from './matcher.ts';
import type { CourseRow, ReachRow } from './matcher.ts';
import { efforts, rideReaches } from './schema.ts';
import type { Segment } from './shelf.ts';
import { standingOn } from './standings.ts';
import type { Standing } from './standings.ts';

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

interface Needs {
  readonly shelf: Shelf<Segment>;
  /** Gives each of the shelf's segments its course. */
  readonly mirrorShelf: () => Promise<void>;
  /** Times the older rides on these courses, in the background. */
  readonly catchUp: (courseIds: readonly string[]) => void;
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

/** One ride's times on its climbs and segments, ranked among the rider's others. */
export function rideEffortsReader(
  context: Context,
  { shelf, mirrorShelf, catchUp }: Needs,
): (tripId: string) => Promise<RideEfforts> {
  const { db, trips, derived, closing } = context;
  const foreground = new Mutex();
  const pace = pacer({ signal: closing });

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

  return async (tripId) => {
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
  };
}
