import { fractionalIndexOf, interpolate } from '../track/interpolation.ts';
import type { Lap } from '../track/marks.ts';
import type { Ride } from '../track/ride.ts';
import { inSteps } from '../track/steps.ts';
import type { Steps } from '../track/steps.ts';
import { distanceSteps, movingSteps } from '../track/survey.ts';
import { sensorTotalSteps } from '../training/sensor-totals.ts';

export interface LapFigures {
  readonly distanceM: number;
  readonly movingS: number;
  readonly avgSpeedMps: number | null;
  readonly avgHeartRateBpm: number | null;
  readonly avgPowerW: number | null;
}

/** Laps that cover a ride add up to its distance and moving time. */
export function* lapFigureSteps(ride: Ride, laps: readonly Lap[]): Steps<LapFigures[]> {
  const { track } = ride;
  const movingS = yield* movingSteps(ride);
  if (!track.timeMs || !movingS) return [];
  const distancesM = yield* distanceSteps(track);
  const timeMs = yield* risingSteps(track.timeMs);
  const figures: LapFigures[] = [];
  for (const { startMs, endMs } of laps) {
    const [from, to] = [fractionalIndexOf(timeMs, startMs), fractionalIndexOf(timeMs, endMs)];
    const growthOf = (column: Float64Array): number => interpolate(column, to) - interpolate(column, from);
    const range = { start: Math.floor(from) + 1, end: Math.floor(to) + 1 };
    const { avgHeartRateBpm, avgPowerW } = yield* sensorTotalSteps(track, range);
    const lap = { distanceM: growthOf(distancesM), movingS: growthOf(movingS), avgHeartRateBpm, avgPowerW };
    figures.push({ ...lap, avgSpeedMps: lap.movingS > 0 ? lap.distanceM / lap.movingS : null });
  }
  return figures;
}

/** A file's times may be missing or step back. */
function* risingSteps(timeMs: Float64Array): Steps<Float64Array> {
  const rising = new Float64Array(timeMs.length);
  let latestMs = timeMs.find((ms) => ms === ms) ?? 0;
  yield* inSteps({ start: 0, end: timeMs.length }, (start, end) => {
    for (let i = start; i < end; i++) rising[i] = latestMs = timeMs[i] > latestMs ? timeMs[i] : latestMs;
  });
  return rising;
}
