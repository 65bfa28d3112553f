import { distanceBetweenM } from '@bike/core/geo/distance';
import type { LatLon } from '@bike/core/geo/distance';

/** Whoever has left a detour, or has none, gets the next try after this much riding. */
const NEXT_TRY_M = 60;

/** Spaces out the searches for a detour, so that a rider who stands, or is off the map, costs no battery. */
export class Tries {
  private lastAt: LatLon | null = null;

  /** True if one is due here, which then counts as made. */
  take(here: LatLon): boolean {
    if (this.lastAt && distanceBetweenM(this.lastAt, here) < NEXT_TRY_M) return false;
    this.lastAt = here;
    return true;
  }
}
