import { inSteps } from '../track/steps.ts';
import type { Steps } from '../track/steps.ts';
import type { IndexRange, Track } from '../track/track.ts';

export type SensorColumn = 'heartRateBpm' | 'cadenceRpm' | 'powerW';

/** Devices that record sparingly wait up to about this long. After a longer silence their timer had stopped. */
export const LONGEST_STEP_MS = 15_000;

/** A sensor's value for each second in which it was heard, with the pauses closed up. */
export function* secondSteps(
  track: Track,
  name: SensorColumn,
  range: IndexRange = { start: 0, end: track.length },
): Steps<number[]> {
  const { timeMs, [name]: column } = track;
  const seconds: number[] = [];
  if (!timeMs || !column) return seconds;
  let heardMs = 0;
  let latestMs = NaN;
  yield* inSteps(range, (start, end) => {
    for (let i = start; i < end; i++) {
      const stepMs = timeMs[i] - latestMs;
      if (stepMs <= 0 || timeMs[i] !== timeMs[i]) continue;
      latestMs = timeMs[i];
      const value = column[i];
      if (!(value >= 0)) continue;
      heardMs += stepMs <= LONGEST_STEP_MS ? stepMs : 1000;
      while (seconds.length * 1000 + 500 <= heardMs) seconds.push(value);
    }
  });
  return seconds;
}
