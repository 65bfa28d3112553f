import { inSteps } from '../track/steps.ts';
import type { Steps } from '../track/steps.ts';
import type { IndexRange, Track } from '../track/track.ts';
import { NormalizedPower } from './normalized-power.ts';
import { secondSteps } from './seconds.ts';
import type { SensorColumn } from './seconds.ts';

/** Means are over time. Cadence leaves coasting out and power counts it, as bike computers do. */
export interface SensorTotals {
  readonly avgHeartRateBpm: number | null;
  readonly maxHeartRateBpm: number | null;
  readonly avgCadenceRpm: number | null;
  readonly avgPowerW: number | null;
  readonly maxPowerW: number | null;
  readonly normalizedPowerW: number | null;
  readonly workKj: number | null;
}

export type SensorSeconds = Readonly<Record<SensorColumn, readonly number[]>>;

export function* sensorSecondSteps(track: Track, range?: IndexRange): Steps<SensorSeconds> {
  return {
    heartRateBpm: yield* secondSteps(track, 'heartRateBpm', range),
    cadenceRpm: yield* secondSteps(track, 'cadenceRpm', range),
    powerW: yield* secondSteps(track, 'powerW', range),
  };
}

/** Of a whole track, or of a stretch such as a lap. */
export function* sensorTotalSteps(track: Track, range?: IndexRange): Steps<SensorTotals> {
  return yield* totalsOfSeconds(yield* sensorSecondSteps(track, range));
}

export function* totalsOfSeconds({ heartRateBpm, cadenceRpm, powerW }: SensorSeconds): Steps<SensorTotals> {
  const heart = yield* tallySteps(heartRateBpm);
  const cadence = yield* tallySteps(cadenceRpm);
  const power = yield* tallySteps(powerW);
  const normalized = new NormalizedPower();
  yield* inSteps({ start: 0, end: powerW.length }, (start, end) => {
    for (let i = start; i < end; i++) normalized.add(powerW[i]);
  });
  return {
    avgHeartRateBpm: heart && heart.sum / heart.aboveZero,
    maxHeartRateBpm: heart && heart.max,
    avgCadenceRpm: cadence && cadence.sum / cadence.aboveZero,
    avgPowerW: power && power.sum / powerW.length,
    maxPowerW: power && power.max,
    normalizedPowerW: power && normalized.watts,
    workKj: power && power.sum / 1000,
  };
}

/** Null for a sensor that said nothing but 0. */
function* tallySteps(values: readonly number[]): Steps<Record<'sum' | 'max' | 'aboveZero', number> | null> {
  let [sum, max, aboveZero] = [0, 0, 0];
  yield* inSteps({ start: 0, end: values.length }, (start, end) => {
    for (let i = start; i < end; i++) {
      const value = values[i];
      if (value === 0) continue;
      sum += value;
      aboveZero++;
      if (value > max) max = value;
    }
  });
  return aboveZero > 0 ? { sum, max, aboveZero } : null;
}
