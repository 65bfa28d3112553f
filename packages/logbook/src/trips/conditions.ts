import type { DayRange } from '@bike/core/calendar/days';
import { foldText } from '@bike/core/text/fold';
import { and, between, eq, isNull, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { trips } from './schema.ts';

export const MAX_SEARCH_LENGTH = 200;

export const isKept: SQL = isNull(trips.deletedAtMs);

/** A literal, or SQLite would not use the index of routes. */
export const isRoute = sql`(${trips.kind} = 'route')`;

/** As `whyUncounted` has it. */
export const isCounted = sql`(${trips.inTotals} and ${trips.sport} = 'cycling' and (not ${trips.looksDriven} or ${trips.isConfirmedRide} or ${trips.isIndoor}))`;

/** Its places are real. */
export const isOutdoors: SQL = eq(trips.isIndoor, false);

/** The rides that Overview counts, indoor ones too, by their local start date. */
export function countsWithin(range?: DayRange): SQL | undefined {
  return and(isKept, isCounted, range && between(trips.localDate, range.from, range.to));
}

/** Every word occurs somewhere in the name, notes or start place. `instr` has no wildcards to escape. */
export function matches(search: string): SQL | undefined {
  const words = new Set(foldText(search.slice(0, MAX_SEARCH_LENGTH)).match(/[^\s\0]+/g));
  return and(...[...words].map((word) => sql`instr(${trips.searchText}, ${word}) > 0`));
}
