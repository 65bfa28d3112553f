import type { Pace } from '@bike/core/pace';
import { courseSteps } from '@bike/core/segments/course';
import { effortSteps, timedLineSteps } from '@bike/core/segments/efforts';
import type { Effort, TimedLine } from '@bike/core/segments/efforts';
import { comesNear, REACH_LEEWAY_DEGREES } from '@bike/core/segments/reach';
import type { Climb } from '@bike/core/terrain/climbs';
import { finishPaced } from '@bike/core/track/steps';
import { and, between, eq, gt, gte, inArray, lt, lte, max } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { Transaction } from '../db/database.ts';
import { courses, efforts, rideReaches } from './schema.ts';

export const SEGMENTS_TOPIC = 'segments';

export type CourseRow = typeof courses.$inferSelect;
export type ReachRow = typeof rideReaches.$inferSelect;
type Timed = Effort & { readonly courseId: string };
type Needs = Pick<Context, 'db' | 'trips' | 'changes' | 'newId'>;

const RIDES_PER_PAGE = 200;
/** Screens read again at each announcement, which must not become their main work. */
const ANNOUNCE_EVERY_MS = 2000;
/** Two rides' heights never agree on where a climb begins and ends. */
const SAME_CLIMB_SHARE = 0.75;

const isNear = ({ cells }: Pick<ReachRow, 'cells'>, { road }: CourseRow): boolean =>
  comesNear(new Uint32Array(cells.slice().buffer), road);

export async function coursesNear({ db }: Needs, ride: ReachRow): Promise<CourseRow[]> {
  const inBand = between(
    courses.startLat,
    ride.south - REACH_LEEWAY_DEGREES,
    ride.north + REACH_LEEWAY_DEGREES,
  );
  return (await db.read.select().from(courses).where(inBand)).filter((course) => isNear(ride, course));
}

export async function lastSeq({ db }: Needs): Promise<number> {
  const [{ seq }] = await db.read.select({ seq: max(rideReaches.seq) }).from(rideReaches);
  return seq ?? 0;
}

async function timeOn(line: TimedLine | null, due: readonly CourseRow[], pace: Pace): Promise<Timed[]> {
  const timed: Timed[] = [];
  for (const { id, road } of due)
    for (const effort of line ? await finishPaced(effortSteps(line, road), pace) : [])
      timed.push({ ...effort, courseId: id });
  return timed;
}

/** A ride or a course may have been erased since it was read. False if the ride was. */
async function store(
  tx: Transaction,
  ride: ReachRow,
  due: readonly CourseRow[],
  timed: Timed[],
): Promise<boolean> {
  const { seq, tripId } = ride;
  if (!(await tx.select({ seq: rideReaches.seq }).from(rideReaches).where(eq(rideReaches.seq, seq)).get()))
    return false;
  for (const { id } of due) {
    if (!(await tx.select({ id: courses.id }).from(courses).where(eq(courses.id, id)).get())) continue;
    await tx.delete(efforts).where(and(eq(efforts.tripId, tripId), eq(efforts.courseId, id)));
    for (const effort of timed)
      if (effort.courseId === id) await tx.insert(efforts).values({ ...effort, tripId });
  }
  return true;
}

function isSameClimb({ fromM, toM }: Effort, climb: Climb): boolean {
  const sharedM = Math.min(toM, climb.fromM + climb.lengthM) - Math.max(fromM, climb.fromM);
  return sharedM >= SAME_CLIMB_SHARE * Math.max(toM - fromM, climb.lengthM);
}

/** Times one ride on the courses near it, and makes a course of each of its climbs that is new. */
export async function matchRide(needs: Needs, ride: ReachRow, near: CourseRow[], pace: Pace): Promise<void> {
  const line = await finishPaced(timedLineSteps(await needs.trips.ride(ride.tripId, pace)), pace);
  const timed = await timeOn(line, near, pace);
  const knownClimbs = new Set(near.filter(({ foundOnTripId }) => foundOnTripId).map(({ id }) => id));
  const found: CourseRow[] = [];
  const climbCourseIds: (string | null)[] = [];
  for (const climb of ride.climbs) {
    let effort = timed.find((each) => knownClimbs.has(each.courseId) && isSameClimb(each, climb));
    if (!effort && line) {
      const { fromM, lengthM, gradient } = climb;
      const road = await finishPaced(courseSteps(line, { fromM, toM: fromM + lengthM }), pace);
      const origin = { id: needs.newId(), foundOnTripId: ride.tripId, matchedToSeq: 0 };
      const course = { ...origin, startLat: road.lat[0], lengthM, gradient, road };
      const passages = await timeOn(line, [course], pace);
      effort = passages.find((each) => isSameClimb(each, climb));
      if (effort) {
        found.push(course);
        knownClimbs.add(course.id);
        timed.push(...passages);
      }
    }
    climbCourseIds.push(effort?.courseId ?? null);
  }
  await needs.db.write(async (tx) => {
    if (!(await store(tx, ride, near, timed))) return;
    for (const course of found) await tx.insert(courses).values(course);
    await store(tx, ride, found, timed);
    await tx.update(rideReaches).set({ climbCourseIds }).where(eq(rideReaches.seq, ride.seq));
  });
}

/** Times on some courses every ride that they have not seen. It reads only the tracks that come near, each once. */
export async function matchCourses(needs: Needs, ids: readonly string[], pace: Pace): Promise<void> {
  const { db, trips, changes } = needs;
  if (ids.length === 0) return;
  const last = await lastSeq(needs);
  const isOneOfThem = inArray(courses.id, [...ids]);
  const due = await db.read
    .select()
    .from(courses)
    .where(and(isOneOfThem, lt(courses.matchedToSeq, last)));
  if (due.length === 0) return;
  const startLats = due.map(({ startLat }) => startLat);
  const inBand = and(
    lte(rideReaches.south, Math.max(...startLats) + REACH_LEEWAY_DEGREES),
    gte(rideReaches.north, Math.min(...startLats) - REACH_LEEWAY_DEGREES),
  );
  const advance = (tx: Transaction, matchedToSeq: number): Promise<unknown> =>
    tx
      .update(courses)
      .set({ matchedToSeq })
      .where(and(isOneOfThem, lt(courses.matchedToSeq, matchedToSeq)));
  let announcedAtMs = performance.now();
  for (let seq = Math.min(...due.map(({ matchedToSeq }) => matchedToSeq)); seq < last;) {
    const rides = await db.read
      .select()
      .from(rideReaches)
      .where(and(gt(rideReaches.seq, seq), lte(rideReaches.seq, last), inBand))
      .orderBy(rideReaches.seq)
      .limit(RIDES_PER_PAGE);
    for (const ride of rides) {
      await pace();
      const near = due.filter((course) => course.matchedToSeq < ride.seq && isNear(ride, course));
      // One damaged or just erased track must not hold up the others.
      const read = near.length > 0 && (await trips.ride(ride.tripId, pace).catch(() => null));
      if (!read) continue;
      const timed = await timeOn(await finishPaced(timedLineSteps(read), pace), near, pace);
      await db.write(async (tx) => {
        await store(tx, ride, near, timed);
        await advance(tx, ride.seq);
      });
      if (performance.now() - announcedAtMs < ANNOUNCE_EVERY_MS) continue;
      changes.announce(SEGMENTS_TOPIC);
      announcedAtMs = performance.now();
    }
    seq = rides.length < RIDES_PER_PAGE ? last : rides[rides.length - 1].seq;
  }
  await pace();
  await db.write((tx) => advance(tx, last));
  changes.announce(SEGMENTS_TOPIC);
}
