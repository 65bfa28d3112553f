import { monthOf, utcMsOf } from '@bike/core/calendar/days';
import type { ListedTrip, TripOrder } from '@bike/logbook/trips/list';
import type { Group } from '../../ui/GroupedList';
import type { Format } from '../../ui/use-format';
import { orderLabels } from './orders';

export function isByDate(order: TripOrder): boolean {
  return order === 'newest' || order === 'oldest';
}

/** Under month headings where the order is by date, else under the name of the order. */
export function groupTrips(
  trips: readonly ListedTrip[],
  order: TripOrder,
  format: Format,
  monthlyDistancesM: Record<string, number> = {},
): Group<ListedTrip>[] {
  if (!isByDate(order))
    return trips.length > 0 ? [{ key: order, title: orderLabels()[order], items: trips }] : [];
  const groups: (Group<ListedTrip> & { items: ListedTrip[] })[] = [];
  for (const trip of trips) {
    const key = monthOf(trip.localDate);
    if (groups.at(-1)?.key !== key) {
      const detail = key in monthlyDistancesM ? format.distance(monthlyDistancesM[key]) : undefined;
      groups.push({ key, title: format.monthYear(utcMsOf(trip.localDate), 'UTC'), detail, items: [] });
    }
    groups[groups.length - 1].items.push(trip);
  }
  return groups;
}
