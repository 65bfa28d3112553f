import { findPauses } from '../pauses/find-pauses.ts';
import type { Ride } from '../track/ride.ts';
import type { IndexRange } from '../track/track.ts';
import { cutRide, dropPoints, splitRide } from './edits.ts';

/** A change to one ride. A cut that reaches an end is a trim. Ranges ascend and do not overlap. */
export type Repair =
  | { readonly type: 'cut'; readonly ranges: readonly IndexRange[] }
  | { readonly type: 'despike'; readonly ranges: readonly IndexRange[] }
  | { readonly type: 'split'; readonly at: number };

/** The rides that take the place of `ride`. */
export function applyRepair(ride: Ride, repair: Repair): Ride[] {
  switch (repair.type) {
    case 'cut':
      return [cutRide(ride, repair.ranges)];
    case 'split':
      return splitRide(ride, repair.at);
    case 'despike': {
      // A spike breaks a standstill in two, so the pauses are found afresh.
      const track = dropPoints(ride.track, repair.ranges);
      return [{ track, pauses: findPauses(track) }];
    }
  }
}
