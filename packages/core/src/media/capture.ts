import type { LatLon } from '../geo/distance.ts';

/** When and where a photo or video was taken, as far as it says so itself. */
export interface Capture {
  readonly takenAtMs: number | null;
  readonly position: LatLon | null;
}

export const UNKNOWN_CAPTURE: Capture = { takenAtMs: null, position: null };
