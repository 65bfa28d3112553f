import type { DayRange } from '@bike/core/calendar/days';
import { eddingtonOf } from '@bike/core/progress/eddington';
import type { Eddington } from '@bike/core/progress/eddington';
import type { DayTotals } from '@bike/core/progress/running-totals';
import { and, eq, lt, or } from 'drizzle-orm';
import type { Reader } from '../db/database.ts';
import { trips } from '../trips/schema.ts';
import type { Trip } from '../trips/trip.ts';
import { tallyOf } from './counting.ts';
import { readDays } from './days.ts';
import { inTotals } from './filter.ts';
import { readFirstVisits, readNewSquares, readSquaresBefore } from './squares.ts';

/** Visited before a period or a ride, and first visited in it. */
export type Squares = Readonly<Record<'earlier' | 'added', readonly number[]>>;

/** Of all road rides up to the end of a period. */
export interface Milestones {
  readonly eddington: Eddington;
  readonly eddingtonBefore: number;
  readonly squares: Squares;
}

/** What a ride added to those before it. */
export interface RideGains {
  readonly newSquares: number;
  /** Null unless the ride raised it. */
  readonly eddington: number | null;
}

const distancesOf = (days: readonly DayTotals[]): number[] => days.map(({ distanceM }) => distanceM);

export async function readMilestones(
  reader: Reader,
  { from, to }: DayRange,
  unitM: number,
): Promise<Milestones> {
  const days = await readDays(reader, await inTotals(reader, {}));
  const visits = await readFirstVisits(reader);
  return {
    eddington: eddingtonOf(distancesOf(days.filter(({ day }) => day <= to)), unitM),
    eddingtonBefore: eddingtonOf(distancesOf(days.filter(({ day }) => day < from)), unitM).number,
    squares: {
      earlier: visits.filter(([, day]) => day < from).map(([square]) => square),
      added: visits.filter(([, day]) => from <= day && day <= to).map(([square]) => square),
    },
  };
}

export async function readRideSquares(reader: Reader, trip: Trip): Promise<Squares> {
  return { earlier: await readSquaresBefore(reader, trip), added: await readNewSquares(reader, trip) };
}

export async function readGains(reader: Reader, trip: Trip, unitM: number): Promise<RideGains> {
  if (tallyOf(trip) !== 'road') return { newSquares: 0, eddington: null };
  const isEarlier = or(
    lt(trips.localDate, trip.localDate),
    and(eq(trips.localDate, trip.localDate), lt(trips.startedAtMs, trip.startedAtMs)),
  );
  const days = await readDays(reader, and(await inTotals(reader, {}), isEarlier));
  const sameDayM = days.at(-1)?.day === trip.localDate ? (days.pop()?.distanceM ?? 0) : 0;
  const [before, after] = [sameDayM, sameDayM + trip.distanceM].map(
    (dayM) => eddingtonOf([...distancesOf(days), dayM], unitM).number,
  );
  return {
    newSquares: (await readNewSquares(reader, trip)).length,
    eddington: after > before ? after : null,
  };
}
