import { distanceBetweenM } from '../geo/distance.ts';
import { LEFT_SPOT_M, MOVING_MPS } from '../pauses/thresholds.ts';
import { readingLastsS } from '../sensors/readings.ts';
import { bendOf } from './bend.ts';
import type { SensedFix, TimedReadings } from './fix.ts';

/** A wheel that tells of less than this share of the straight line missed a part, or was carried. */
const LEAST_WHEEL_SHARE = 0.8;

/**
 * Gives what the sensors read in a silence a place on the way from the last of `before` to `to`: by the wheel where that turned,
 * so that a stop in a tunnel is a stop, and else evenly. A silence that was no riding gets none.
 */
export function fixesThroughTunnel(
  before: readonly SensedFix[],
  to: SensedFix,
  heard: readonly TimedReadings[],
): SensedFix[] {
  const from = before[before.length - 1];
  const readings = heard.filter(({ timeMs }) => timeMs > from.timeMs);
  const straightM = distanceBetweenM(from, to);
  const durationMs = to.timeMs - from.timeMs;
  const stepS = (i: number): number =>
    readingLastsS((readings[i] ?? to).timeMs - (readings[i - 1] ?? from).timeMs);
  let wheelM = 0;
  const rolledM = readings.map(({ wheelSpeedMps }, i) => (wheelM += (wheelSpeedMps ?? 0) * stepS(i)));
  wheelM += (readings.at(-1)?.wheelSpeedMps ?? 0) * stepS(readings.length);
  const isByWheel = wheelM >= LEAST_WHEEL_SHARE * straightM;
  if (straightM < LEFT_SPOT_M || (!isByWheel && straightM < (MOVING_MPS * durationMs) / 1000)) return [];

  const placeAt = bendOf(before, to, wheelM);
  return readings.map(({ timeMs, heartRateBpm, cadenceRpm, powerW, wheelSpeedMps }, i) => {
    const share = isByWheel ? rolledM[i] / wheelM : (timeMs - from.timeMs) / durationMs;
    const between = (a?: number | null, b?: number | null): number | null =>
      a == null || b == null ? null : a + (b - a) * share;
    return {
      ...{ timeMs, heartRateBpm, cadenceRpm, powerW },
      ...placeAt(share),
      elevM: between(from.elevM, to.elevM),
      verticalAccuracyM: between(from.verticalAccuracyM, to.verticalAccuracyM),
      pressureHPa: between(from.pressureHPa, to.pressureHPa),
      speedMps: isByWheel ? wheelSpeedMps : null,
      accuracyM: null,
      isInTunnel: true,
    };
  });
}
