import type { DayRange } from '@bike/core/calendar/days';
import type { TripFilter } from '@bike/logbook/trips/list';

/** What the rider sets above the list. */
export type Narrowing = Pick<TripFilter, 'distanceM' | 'bike' | 'tag'> & { readonly dates?: DayRange };

export function isNarrowed({ search, days, dates, distanceM, bike, tag, isIndoor }: TripFilter): boolean {
  return [search, days, dates, distanceM, bike, tag].some(Boolean) || isIndoor !== undefined;
}
