import type { Trip, TripEvent } from '../trips/trip.ts';

/** Whether Overview's sums hold the trip. */
export function counts(trip: Trip): boolean {
  return trip.inTotals && trip.deletedAtMs === null;
}

/** 1 when an event brings its trip into those sums, and -1 when it takes it out. */
export function countChangeOf(event: TripEvent): 1 | -1 | 0 {
  const countedBefore =
    event.type === 'edited' ? counts(event.before) : event.type === 'deleted' && event.trip.inTotals;
  if (counts(event.trip) === countedBefore) return 0;
  return countedBefore ? -1 : 1;
}
