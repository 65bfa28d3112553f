import type { DayRange } from '@bike/core/calendar/days';
import { and, eq } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { Reader } from '../db/database.ts';
import { isOnBike } from '../trips/bikes.ts';
import { countsWithin } from '../trips/conditions.ts';
import { trips } from '../trips/schema.ts';
import { hasTag } from '../trips/tags.ts';

export const INDOOR_CHOICES = ['only', 'included'] as const;

/** Which rides Overview adds up. */
export interface RideFilter {
  readonly bike?: string;
  readonly tag?: string;
  /** Without it, indoor rides are added up apart. */
  readonly indoor?: (typeof INDOOR_CHOICES)[number];
}

export function isFiltered({ bike, tag, indoor }: RideFilter): boolean {
  return (bike ?? tag ?? indoor) !== undefined;
}

/** The rides that pass the filter. Among them are the indoor ones that are added up apart. */
export async function passing(
  reader: Reader,
  filter: RideFilter,
  range?: DayRange,
): Promise<SQL | undefined> {
  const { bike, tag, indoor } = filter;
  return and(
    countsWithin(range),
    bike === undefined ? undefined : await isOnBike(reader, bike),
    tag === undefined ? undefined : await hasTag(reader, tag),
    indoor === 'only' ? eq(trips.isIndoor, true) : undefined,
  );
}

/** The rides that make the main totals. */
export async function inTotals(
  reader: Reader,
  filter: RideFilter,
  range?: DayRange,
): Promise<SQL | undefined> {
  return and(await passing(reader, filter, range), filter.indoor ? undefined : eq(trips.isIndoor, false));
}
