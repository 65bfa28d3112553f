import { ODOMETER_LAT, odometerLon } from '../track/odometer.ts';
import type { Fix } from './fix.ts';
import { MAX_SPEED_MPS } from './jump-filter.ts';

/** Indoors, sensors that were silent for this long were put aside. A shorter silence is a dropout. */
export const INDOOR_PAUSE_MS = 60_000;
/** A speed speaks for no longer than this. */
const LONGEST_STEP_S = 3;
/** Far enough under the speed of a jump, whichever way the times are rounded. */
const TOP_SPEED_MPS = 0.9 * MAX_SPEED_MPS;

/** An indoor ride has no receiver. Each reading of the sensors makes a fix, as far from the last as the wheel has rolled. */
export function nextIndoorFix(last: Fix | null, timeMs: number, wheelSpeedMps: number | null): Fix {
  const stepS = Math.min(Math.max((timeMs - (last?.timeMs ?? timeMs)) / 1000, 0), LONGEST_STEP_S);
  const lon = odometerLon(Math.min(wheelSpeedMps ?? 0, TOP_SPEED_MPS) * stepS, last?.lon);
  return { timeMs, lat: ODOMETER_LAT, lon, elevM: null, speedMps: wheelSpeedMps, accuracyM: null };
}
