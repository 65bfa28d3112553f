import type { DayRange } from '@bike/core/calendar/days';
import { and, between, isNull, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { trips } from './schema.ts';

export const MAX_SEARCH_LENGTH = 200;

export const isKept: SQL = isNull(trips.deletedAtMs);

/** A literal, or SQLite would not use the index of routes. */
export const isRoute = sql`(${trips.kind} = 'route')`;

/** As `whyUncounted` has it. */
export const isCounted = sql`(${trips.inTotals} and ${trips.sport} = 'cycling' and (not ${trips.looksDriven} or ${trips.isConfirmedRide} or ${trips.isIndoor}))`;

/** Its places are real. */
export const isOutdoors: SQL = sql`(${trips.hasPlaces} and not ${trips.isIndoor})`;

/** The rides that Overview counts, indoor ones too, by their local start date. */
export function countsWithin(range?: DayRange): SQL | undefined {
  return and(isKept, isCounted, range && between(trips.localDate, range.from, range.to));
}
