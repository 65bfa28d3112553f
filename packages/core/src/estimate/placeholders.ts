import { inSteps } from '../track/steps.ts';
import type { Steps } from '../track/steps.ts';

/** FIT's lowest height, which some devices write for "none". No road lies that deep. */
const DEEPEST_M = -499;
/** A rider at sea level gets there gradually. */
const LEAST_JUMP_M = 15;

/** Without the 0 or -500 that devices write among real heights while they have none. The same column if it has no such value. */
export function* withoutPlaceholders(elevM: Float64Array): Steps<Float64Array> {
  let cleaned = elevM;
  /** Where the run without real heights began, that the next real height ends. */
  let start = 0;
  const endRun = (end: number): void => {
    const neighbours = [elevM[start - 1], elevM[end]].filter(Number.isFinite);
    const isAtSea = neighbours.length === 0 || neighbours.some((value) => Math.abs(value) < LEAST_JUMP_M);
    for (let i = start; i < end; i++) {
      if (!(elevM[i] <= DEEPEST_M || (elevM[i] === 0 && !isAtSea))) continue;
      if (cleaned === elevM) cleaned = elevM.slice();
      cleaned[i] = NaN;
    }
  };
  yield* inSteps({ start: 0, end: elevM.length }, (from, to) => {
    for (let i = from; i < to; i++) {
      const value = elevM[i];
      if (!(value > DEEPEST_M && value !== 0)) continue;
      if (start < i) endRun(i);
      start = i + 1;
    }
  });
  endRun(elevM.length);
  return cleaned;
}
