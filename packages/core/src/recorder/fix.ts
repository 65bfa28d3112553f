import { isPosition } from '../geo/distance.ts';
import type { LatLon } from '../geo/distance.ts';

const MAX_ACCURACY_M = 30;

/** One reading of the receiver. Null is unknown, and a fix of unknown accuracy is taken to be good. */
export interface Fix extends LatLon {
  readonly timeMs: number;
  /** Above sea level. */
  readonly elevM: number | null;
  readonly speedMps: number | null;
  readonly accuracyM: number | null;
  readonly verticalAccuracyM?: number | null;
}

/** A fix with what the other sensors read at its moment. */
export interface SensedFix extends Fix {
  readonly pressureHPa?: number | null;
}

export function isUsable({ lat, lon, accuracyM }: Pick<Fix, 'lat' | 'lon' | 'accuracyM'>): boolean {
  return isPosition(lat, lon) && (accuracyM === null || (accuracyM > 0 && accuracyM <= MAX_ACCURACY_M));
}
