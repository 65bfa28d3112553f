import { yearOf } from '@bike/core/calendar/days';
import { and, count, desc, lt, sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import type { Reader } from '../db/database.ts';
import { isCounted, isRoute } from './conditions.ts';
import { trips } from './schema.ts';

export interface ListTotals {
  readonly trips: number;
  /** Rides that Overview leaves out, such as drives. The sums leave them out too. */
  readonly uncounted: number;
  readonly distanceM: number;
  readonly movingS: number;
  readonly elevGainM: number;
}

export async function totalsWhere(reader: Reader, condition: SQL | undefined): Promise<ListTotals> {
  const adds = sql`(${isCounted} or ${isRoute})`;
  const sumOf = (value: SQLWrapper): SQL<number> => sql`total(${value} * ${adds})`;
  const [totals] = await reader
    .select({
      trips: count(),
      uncounted: sql<number>`total(not ${adds})`,
      distanceM: sumOf(trips.distanceM),
      movingS: sumOf(trips.movingS),
      elevGainM: sumOf(trips.elevGainM),
    })
    .from(trips)
    .where(condition);
  return totals;
}

/** The latest first. Each takes one step in the index of dates, however many trips it has. */
export async function yearsWhere(reader: Reader, condition: SQL | undefined): Promise<number[]> {
  const years: number[] = [];
  for (let before: SQL | undefined; ;) {
    const latest = await reader
      .select({ day: trips.localDate })
      .from(trips)
      .where(and(condition, before))
      .orderBy(desc(trips.localDate))
      .limit(1)
      .get();
    if (!latest) return years;
    years.push(yearOf(latest.day));
    before = lt(trips.localDate, latest.day.slice(0, 4));
  }
}
