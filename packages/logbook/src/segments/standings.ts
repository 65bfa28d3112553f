import { HABIT_RIDES, habitOf } from '@bike/core/segments/habit';
import type { Habit } from '@bike/core/segments/habit';
import { and, count, desc, eq, min, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { Reader } from '../db/database.ts';
import { isCounted, isKept, isOutdoors } from '../trips/conditions.ts';
import { trips } from '../trips/schema.ts';
import type { Trip } from '../trips/trip.ts';
import { efforts } from './schema.ts';

export interface Attempt extends Pick<Trip, 'startedAtMs' | 'timeZone'> {
  readonly tripId: string;
  readonly fromM: number;
  readonly toM: number;
  readonly timeS: number;
}

export interface Standing {
  readonly attempts: number;
  readonly bestS: number | null;
}

/** A friend's ride, a drive and a game's roads are timed, but not ranked. */
const isRankedOn = (courseId: string): SQL | undefined =>
  and(eq(efforts.courseId, courseId), eq(trips.id, efforts.tripId), isKept, isCounted, isOutdoors);

/** With the place that a time has among the attempts, by the whole seconds that riders see. */
export async function standingOn(
  db: Reader,
  courseId: string,
  timeS = 0,
): Promise<Standing & { rank: number }> {
  const [standing] = await db
    .select({
      attempts: count(),
      bestS: min(efforts.timeS),
      rank: sql<number>`1 + total(round(${efforts.timeS}) < ${Math.round(timeS)})`,
    })
    .from(efforts)
    .crossJoin(trips)
    .where(isRankedOn(courseId));
  return standing;
}

export function attemptsOn(
  db: Reader,
  courseId: string,
  order: 'fastest' | 'latest',
  limit: number,
): Promise<Attempt[]> {
  const { tripId, fromM, toM, timeS } = efforts;
  return db
    .select({ tripId, fromM, toM, timeS, startedAtMs: trips.startedAtMs, timeZone: trips.timeZone })
    .from(efforts)
    .crossJoin(trips)
    .where(isRankedOn(courseId))
    .orderBy(...(order === 'fastest' ? [timeS] : [desc(trips.startedAtMs), desc(fromM)]))
    .limit(limit);
}

export async function habitOn(db: Reader, courseId: string): Promise<Habit | null> {
  return habitOf((await attemptsOn(db, courseId, 'latest', HABIT_RIDES)).map(({ timeS }) => timeS));
}
