import { inSteps } from '../track/steps.ts';
import type { Steps } from '../track/steps.ts';

/**
 * The weighted mean of the known values within `halfWidth` of each place along a rising `axis`, taken twice, so that
 * near values count most. NaN where none is in reach.
 */
export function* meanSteps(
  values: Float64Array,
  axis: Float64Array,
  halfWidth: number,
  weights: Float64Array | null = null,
): Steps<Float64Array> {
  return yield* boxSteps(yield* boxSteps(values, axis, halfWidth / 2, weights), axis, halfWidth / 2, null);
}

function* boxSteps(
  values: Float64Array,
  axis: Float64Array,
  halfWidth: number,
  weights: Float64Array | null,
): Steps<Float64Array> {
  const { length } = values;
  const means = new Float64Array(length);
  let [first, end, count, sum, weightSum] = [0, 0, 0, 0, 0];
  const take = (index: number, sign: number): void => {
    const value = values[index];
    if (value !== value) return;
    const weight = sign * (weights ? weights[index] : 1);
    count += sign;
    sum += weight * value;
    weightSum += weight;
  };
  yield* inSteps({ start: 0, end: length }, (from, to) => {
    for (let i = from; i < to; i++) {
      while (end < length && axis[end] <= axis[i] + halfWidth) take(end++, 1);
      while (axis[first] < axis[i] - halfWidth) take(first++, -1);
      means[i] = count > 0 ? sum / weightSum : NaN;
    }
  });
  return means;
}
