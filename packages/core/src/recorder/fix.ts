import { isPosition } from '../geo/distance.ts';
import type { LatLon } from '../geo/distance.ts';
import type { LoggedReadings } from '../sensors/readings.ts';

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

export interface TimedReadings extends LoggedReadings {
  readonly timeMs: number;
}

/** What the other sensors read at the moment of a fix. */
export interface Sensed extends Partial<Omit<LoggedReadings, 'wheelSpeedMps'>> {
  readonly pressureHPa?: number | null;
  /** What they read in a silence of the receiver, which this fix ends. */
  readonly inSilence?: readonly TimedReadings[];
}

export interface SensedFix extends Fix, Sensed {
  /** No receiver gave it: it holds what was read in a silence. */
  readonly isInTunnel?: boolean;
}

export function isUsable({ lat, lon, accuracyM }: Pick<Fix, 'lat' | 'lon' | 'accuracyM'>): boolean {
  return isPosition(lat, lon) && (accuracyM === null || (accuracyM > 0 && accuracyM <= MAX_ACCURACY_M));
}
