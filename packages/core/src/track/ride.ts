import type { LatLon } from '../geo/distance.ts';
import type { Track } from './track.ts';

/** `auto`: a standstill, a silence or a gap between segments. `interrupted`: the app was not running. */
export const PAUSE_KINDS = ['auto', 'manual', 'interrupted'] as const;

export interface Pause extends LatLon {
  readonly startMs: number;
  readonly endMs: number;
  readonly kind: (typeof PAUSE_KINDS)[number];
}

/** All that a trip's figures are computed from. */
export interface Ride {
  readonly track: Track;
  /** In time order, never overlapping. */
  readonly pauses: readonly Pause[];
}

export interface Figures {
  readonly distanceM: number;
  readonly totalS: number;
  readonly movingS: number;
  readonly avgSpeedMps: number;
  readonly maxSpeedMps: number;
  readonly elevGainM: number | null;
  readonly elevLossM: number | null;
  readonly minElevM: number | null;
  readonly maxElevM: number | null;
}
