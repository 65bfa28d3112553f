import { unwrapLons } from '../geo/bounds.ts';
import { lonScaleAt, METRES_PER_DEGREE } from '../geo/distance.ts';
import { extent } from '../math/extent.ts';
import { finish, POINTS_PER_STEP } from './steps.ts';
import type { Steps } from './steps.ts';
import { segmentsOf } from './track.ts';
import type { Track } from './track.ts';

/** Detail below this is receiver noise, so it is not ranked. */
const FINEST_M = 1;
/** Deeper splits go by halves, which keeps a zigzag from taking quadratic time. */
const DEEPEST_FREE_SPLIT = 40;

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
  const unwrapped = unwrapLons(track.lon);
  yield;
  const x = unwrapped.map((lon) => lon * lonScale);
  const y = track.lat;
  const significance = new Float64Array(track.length);
  const waiting: Parameters<typeof rank>[] = [];
  const rankLater: typeof rank = (...range) => void waiting.push(range);

  const rank = (first: number, last: number, ceilingM: number, depth: number): void => {
    const x0 = x[first];
    const y0 = y[first];
    const dx = x[last] - x0;
    const dy = y[last] - y0;
    const inverseLength = 1 / (dx * dx + dy * dy || Infinity);
    let farthest = first;
    let farthestSquared = 0;
    for (let i = first + 1; i < last; i++) {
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
    const offM = Math.min(Math.sqrt(farthestSquared) * METRES_PER_DEGREE, ceilingM);
    if (offM < FINEST_M) return;
    const split = depth < DEEPEST_FREE_SPLIT ? farthest : (first + last) >>> 1;
    significance[split] = offM;
    const rankPart = last - first > POINTS_PER_STEP ? rankLater : rank;
    if (split - first > 1) rankPart(first, split, offM, depth + 1);
    if (last - split > 1) rankPart(split, last, offM, depth + 1);
  };

  for (const { start, end } of segmentsOf(track)) {
    significance[start] = significance[end - 1] = Infinity;
    rankLater(start, end - 1, Infinity, 0);
  }
  for (let range = waiting.pop(); range; range = waiting.pop()) {
    yield;
    rank(...range);
  }
  return significance;
}

/** The indices of the points that a tolerance keeps, for `pickPoints`. */
export function indicesAbove(significance: Float64Array, toleranceM: number): number[] {
  const indices: number[] = [];
  for (let i = 0; i < significance.length; i++) if (significance[i] > toleranceM) indices.push(i);
  return indices;
}

/** The indices of the `count` points that matter most, in track order. */
export function mostSignificant(significance: Float64Array, count: number): number[] {
  const ranked = indicesAbove(significance, 0);
  if (ranked.length <= count) return ranked;
  const cutOffM = Float64Array.from(ranked, (index) => significance[index]).sort()[ranked.length - count];
  const tied = ranked.filter((index) => significance[index] === cutOffM);
  const kept = ranked.filter((index) => significance[index] > cutOffM);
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
