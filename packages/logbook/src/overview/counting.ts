import type { Trip, TripEvent } from '../trips/trip.ts';

export type Countable = Pick<
  Trip,
  'kind' | 'sport' | 'isIndoor' | 'inTotals' | 'looksDriven' | 'isConfirmedRide'
>;

/** Road rides make the totals, the records and the heatmap. Indoor rides are added up apart. */
export type Tally = 'road' | 'indoor';

/** Why a trip is in neither tally. `isCounted` in trips/conditions.ts says the same in SQL. */
export function whyUncounted(trip: Countable): 'route' | 'sport' | 'drive' | 'choice' | null {
  if (trip.kind === 'route') return 'route';
  if (trip.sport !== 'cycling') return 'sport';
  if (trip.looksDriven && !trip.isConfirmedRide && !trip.isIndoor) return 'drive';
  return trip.inTotals ? null : 'choice';
}

/** Which of Overview's sums hold the trip. */
export function tallyOf(trip: Countable & Pick<Trip, 'deletedAtMs'>): Tally | null {
  if (trip.deletedAtMs !== null || whyUncounted(trip)) return null;
  return trip.isIndoor ? 'indoor' : 'road';
}

export function tallyBefore(event: TripEvent): Tally | null {
  if (event.type === 'edited') return tallyOf(event.before);
  return event.type === 'deleted' ? tallyOf({ ...event.trip, deletedAtMs: null }) : null;
}
