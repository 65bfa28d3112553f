import { isTooShortToSave, MIN_TRIP_DISTANCE_M } from '@bike/core/figures/figures';
import type { Figures } from '@bike/core/track/ride';
import type { TripDraft } from './trip.ts';

export const SHORTEST_WORKOUT_S = 60;

/** False for a trainer ride of which only the time and the sensors are known. */
export function hasDistance(trip: { readonly hasPlaces: boolean; readonly distanceM: number }): boolean {
  return trip.hasPlaces || trip.distanceM >= MIN_TRIP_DISTANCE_M;
}

/** A trainer may report no distance at all, so a ride without places is judged by its time. */
export function isTooShortToKeep(
  { hasPlaces = true, ride }: Pick<TripDraft, 'hasPlaces' | 'ride'>,
  { distanceM, totalS }: Pick<Figures, 'distanceM' | 'totalS'>,
): boolean {
  return hasPlaces ? isTooShortToSave(ride.track.length, distanceM) : totalS < SHORTEST_WORKOUT_S;
}
