import { isTooShortToSave } from '@bike/core/figures/figures';
import type { Figures } from '@bike/core/track/ride';
import type { TripDraft } from './trip.ts';

const SHORTEST_WORKOUT_S = 60;

/** A trainer may report no distance at all, so a ride without places is judged by its time. */
export function isTooShortToKeep(
  { hasPlaces = true, ride }: Pick<TripDraft, 'hasPlaces' | 'ride'>,
  { distanceM, totalS }: Pick<Figures, 'distanceM' | 'totalS'>,
): boolean {
  return hasPlaces ? isTooShortToSave(ride.track.length, distanceM) : totalS < SHORTEST_WORKOUT_S;
}
