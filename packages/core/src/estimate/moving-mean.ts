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
  let window = { first: 0, end: 0, count: 0, sum: 0, weightSum: 0 };
  // A noisy ride passes through here sixteen times, so the loop makes no calls and works on its own variables.
  yield* inSteps({ start: 0, end: length }, (from, to) => {
    let { first, end, count, sum, weightSum } = window;
    for (let i = from; i < to; i++) {
      const place = axis[i];
      for (const reach = place + halfWidth; end < length && axis[end] <= reach; end++) {
        const value = values[end];
        if (value !== value) continue;
        const weight = weights ? weights[end] : 1;
        count++;
        sum += weight * value;
        weightSum += weight;
      }
      for (const reach = place - halfWidth; axis[first] < reach; first++) {
        const value = values[first];
        if (value !== value) continue;
        const weight = weights ? weights[first] : 1;
        count--;
        sum -= weight * value;
        weightSum -= weight;
      }
      means[i] = count > 0 ? sum / weightSum : NaN;
    }
    window = { first, end, count, sum, weightSum };
  });
  return means;
}
