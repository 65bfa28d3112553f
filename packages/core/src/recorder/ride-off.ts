import { distanceBetweenM } from '../geo/distance.ts';
import type { LatLon } from '../geo/distance.ts';

/** Farther than a walk into the café, or than its roof throws the position. */
const RIDDEN_OFF_M = 150;
const CONFIRMING_FIXES = 5;

/** Notices a rider who leaves the spot of a manual pause without resuming. */
export class RideOffWatch {
  private spot: LatLon | null;
  private fixesAway = 0;

  constructor(spot: LatLon | null) {
    this.spot = spot;
  }

  /** Once true it stays so, and the rider is told once a pause. */
  get hasRiddenOff(): boolean {
    return this.fixesAway >= CONFIRMING_FIXES;
  }

  see(position: LatLon): void {
    if (this.hasRiddenOff) return;
    this.spot ??= position;
    this.fixesAway = distanceBetweenM(this.spot, position) >= RIDDEN_OFF_M ? this.fixesAway + 1 : 0;
  }
}
