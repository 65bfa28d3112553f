import { unwrapLons } from '../geo/bounds.ts';
import { lonScaleAt, METRES_PER_DEGREE } from '../geo/distance.ts';
import { extent } from '../math/extent.ts';
import { finish, inSteps, POINTS_PER_STEP } from './steps.ts';
import type { Steps } from './steps.ts';
import { segmentsOf } from './track.ts';
import type { Track } from './track.ts';

/** Detail below this is receiver noise, so it is not ranked. */
const FINEST_M = 1;
/** Deeper splits go by halves, which keeps a zigzag from taking quadratic time. */
const DEEPEST_FREE_SPLIT = 40;

interface Farthest {
  index: number;
  squared: number;
}

/**
 * For each point, the largest Douglas-Peucker tolerance that keeps it; Infinity for the ends of segments.
 * Filtering by one tolerance then serves any zoom without simplifying again.
 */
export function significanceM(track: Track): Float64Array {
  return finish(significanceSteps(track));
}

export function* significanceSteps(track: Track): Steps<Float64Array> {
  const [south, north] = extent(track.lat);
  const lonScale = lonScaleAt((south + north) / 2);
  yield;
  const x = unwrapLons(track.lon);
  yield* inSteps({ start: 0, end: track.length }, (start, end) => {
    for (let i = start; i < end; i++) x[i] *= lonScale;
  });
  const y = track.lat;
  const significance = new Float64Array(track.length);
  const waiting: Parameters<typeof rank>[] = [];
  const rankLater: typeof rank = (...range) => void waiting.push(range);

  /** Of the points from `start` to `end`, the one farthest from the line, if it is farther than `best`. */
  const farthestOf = (first: number, last: number, start: number, end: number, best: Farthest): void => {
    const x0 = x[first];
    const y0 = y[first];
    const dx = x[last] - x0;
    const dy = y[last] - y0;
    const inverseLength = 1 / (dx * dx + dy * dy || Infinity);
    let { index: farthest, squared: farthestSquared } = best;
    for (let i = start; i < end; i++) {
      let px = x[i] - x0;
      let py = y[i] - y0;
      const along = (px * dx + py * dy) * inverseLength;
      if (along > 0) {
        px -= along < 1 ? along * dx : dx;
        py -= along < 1 ? along * dy : dy;
      }
      const squared = px * px + py * py;
      if (squared > farthestSquared) {
        farthest = i;
        farthestSquared = squared;
      }
    }
    best.index = farthest;
    best.squared = farthestSquared;
  };

  const rank = (first: number, last: number, ceilingM: number, depth: number): void => {
    const best = { index: first, squared: 0 };
    farthestOf(first, last, first + 1, last, best);
    splitAt(best, first, last, ceilingM, depth);
  };

  const splitAt = (best: Farthest, first: number, last: number, ceilingM: number, depth: number): void => {
    const offM = Math.min(Math.sqrt(best.squared) * METRES_PER_DEGREE, ceilingM);
    if (offM < FINEST_M) return;
    const split = depth < DEEPEST_FREE_SPLIT ? best.index : (first + last) >>> 1;
    significance[split] = offM;
    const rankPart = last - first > POINTS_PER_STEP ? rankLater : rank;
    if (split - first > 1) rankPart(first, split, offM, depth + 1);
    if (last - split > 1) rankPart(split, last, offM, depth + 1);
  };

  for (const { start, end } of segmentsOf(track)) {
    significance[start] = significance[end - 1] = Infinity;
    if (end - start > 2) rankLater(start, end - 1, Infinity, 0);
  }
  for (let range = waiting.pop(); range; range = waiting.pop()) {
    const [first, last] = range;
    const best = { index: first, squared: 0 };
    yield* inSteps({ start: first + 1, end: last }, (start, end) =>
      farthestOf(first, last, start, end, best),
    );
    splitAt(best, ...range);
  }
  return significance;
}

/** The indices of the points that a tolerance keeps, for `pickPoints`. */
export function indicesAbove(significance: Float64Array, toleranceM: number): number[] {
  return finish(indicesAboveSteps(significance, toleranceM));
}

export function* indicesAboveSteps(significance: Float64Array, toleranceM: number): Steps<number[]> {
  const indices: number[] = [];
  yield* inSteps({ start: 0, end: significance.length }, (start, end) => {
    for (let i = start; i < end; i++) if (significance[i] > toleranceM) indices.push(i);
  });
  return indices;
}

/** The indices of the `count` points that matter most, in track order. */
export function mostSignificant(significance: Float64Array, count: number): number[] {
  return finish(mostSignificantSteps(significance, count));
}

export function* mostSignificantSteps(significance: Float64Array, count: number): Steps<number[]> {
  const ranked = yield* indicesAboveSteps(significance, 0);
  if (ranked.length <= count) return ranked;
  const all = { start: 0, end: ranked.length };
  const valuesM = new Float64Array(ranked.length);
  yield* inSteps(all, (start, end) => {
    for (let i = start; i < end; i++) valuesM[i] = significance[ranked[i]];
  });
  const cutOffM = valuesM.sort()[ranked.length - count];
  const tied: number[] = [];
  const kept: number[] = [];
  yield* inSteps(all, (start, end) => {
    for (let i = start; i < end; i++) {
      const valueM = significance[ranked[i]];
      if (valueM >= cutOffM) (valueM > cutOffM ? kept : tied).push(ranked[i]);
    }
  });
  // Ties share the places left evenly, so that no end of the ride is lost.
  const places = count - kept.length;
  for (let i = 0; i < places; i++) kept.push(tied[Math.round((i * (tied.length - 1)) / (places - 1 || 1))]);
  return kept.sort((a, b) => a - b);
}

/**
 * The first point, the last, and each that lies `spacingM` from the one kept before it. This caps a line's
 * density and collapses the scribble of a standstill.
 */
export function spacedIndices({ lat, lon, length }: Track, spacingM: number): number[] {
  const leastSquared = (spacingM / METRES_PER_DEGREE) ** 2;
  const indices = [0];
  let kept = 0;
  let lonScale = lonScaleAt(lat[0]);
  for (let i = 1; i < length - 1; i++) {
    const east = (lon[i] - lon[kept]) * lonScale;
    const north = lat[i] - lat[kept];
    if (east * east + north * north < leastSquared) continue;
    indices.push((kept = i));
    lonScale = lonScaleAt(lat[i]);
  }
  indices.push(length - 1);
  return indices;
}
