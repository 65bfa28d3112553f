import { distanceBetweenM, haversineM, wrapLon } from '../geo/distance.ts';
import { meanPosition } from '../geo/positions.ts';
import type { Positions } from '../geo/positions.ts';

/** Positions in time order, as columns. An unknown speed is NaN. A recorder appends to them as it goes. */
export interface Samples extends Positions {
  readonly timeMs: ArrayLike<number>;
  readonly speedMps: ArrayLike<number> | null;
}

export function secondsBetween({ timeMs }: Samples, from: number, to: number): number {
  return Math.abs(timeMs[to] - timeMs[from]) / 1000;
}

/** How far the second half of a stretch lies from the first. Averaging each half takes the jitter out. */
export function driftM(samples: Samples, first: number, last: number): number {
  const middle = (first + last) >> 1;
  return distanceBetweenM(meanPosition(samples, first, middle), meanPosition(samples, middle, last));
}

/** How far the step to a sample typically differs from the step before: next to nothing along a clean line. */
export function jitterM({ lat, lon }: Samples, first: number, last: number): number {
  let sumM = 0;
  for (let i = first + 2; i <= last; i++) {
    const expectedLon = lon[i - 1] + wrapLon(lon[i - 1] - lon[i - 2]);
    sumM += haversineM(2 * lat[i - 1] - lat[i - 2], expectedLon, lat[i], lon[i]);
  }
  return sumM / Math.max(last - first - 1, 1);
}
