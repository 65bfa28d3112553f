import { distanceBetweenM } from '../geo/distance.ts';
import type { LatLon } from '../geo/distance.ts';

/** Farther than a walk into the café, or than its roof throws the position. */
const RIDDEN_OFF_M = 150;
const CONFIRMING_FIXES = 5;

/** Watches for a rider who leaves the spot of a Pause or a Stop without resuming. */
export interface RideOffWatch {
  readonly spot: LatLon | null;
  readonly fixesAway: number;
}

export function watchFrom(spot: LatLon | null): RideOffWatch {
  return { spot, fixesAway: 0 };
}

/** Once true it stays so, and the rider is told once. */
export function hasRiddenOff(watch: RideOffWatch | null | undefined): boolean {
  return !!watch && watch.fixesAway >= CONFIRMING_FIXES;
}

export function watchAfter(watch: RideOffWatch, position: LatLon): RideOffWatch {
  if (hasRiddenOff(watch)) return watch;
  const spot = watch.spot ?? position;
  return { spot, fixesAway: distanceBetweenM(spot, position) >= RIDDEN_OFF_M ? watch.fixesAway + 1 : 0 };
}
