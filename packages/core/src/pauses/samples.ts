import { distanceBetweenM, haversineM, wrapLon } from '../geo/distance.ts';
import type { LatLon } from '../geo/distance.ts';

/** Positions in time order, as columns. An unknown speed is NaN. A recorder appends to them as it goes. */
export interface Samples {
  readonly timeMs: ArrayLike<number>;
  readonly lat: ArrayLike<number>;
  readonly lon: ArrayLike<number>;
  readonly speedMps: ArrayLike<number> | null;
}

export function metresBetween({ lat, lon }: Samples, from: number, to: number): number {
  return haversineM(lat[from], lon[from], lat[to], lon[to]);
}

export function secondsBetween({ timeMs }: Samples, from: number, to: number): number {
  return Math.abs(timeMs[to] - timeMs[from]) / 1000;
}

export function meanPosition({ lat, lon }: Samples, first: number, last: number): LatLon {
  let latSum = 0;
  let lonOffsetSum = 0;
  for (let i = first; i <= last; i++) {
    latSum += lat[i];
    lonOffsetSum += wrapLon(lon[i] - lon[first]);
  }
  const count = last - first + 1;
  return { lat: latSum / count, lon: wrapLon(lon[first] + lonOffsetSum / count) };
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
