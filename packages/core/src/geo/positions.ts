import { haversineM, wrapLon } from './distance.ts';
import type { LatLon } from './distance.ts';

/** Positions as two columns of equal length. */
export interface Positions {
  readonly lat: ArrayLike<number>;
  readonly lon: ArrayLike<number>;
}

/** As the crow flies. */
export function metresBetween({ lat, lon }: Positions, from: number, to: number): number {
  return haversineM(lat[from], lon[from], lat[to], lon[to]);
}

/** Of the positions from `first` to `last`, also across the date line. */
export function meanPosition({ lat, lon }: Positions, first: number, last: number): LatLon {
  let latSum = 0;
  let lonOffsetSum = 0;
  for (let i = first; i <= last; i++) {
    latSum += lat[i];
    lonOffsetSum += wrapLon(lon[i] - lon[first]);
  }
  const count = last - first + 1;
  return { lat: latSum / count, lon: wrapLon(lon[first] + lonOffsetSum / count) };
}

/** Among the positions from `start` up to but without `end`. Of equals, the first. */
export function nearestPointIndex(
  { lat, lon }: Positions,
  place: LatLon,
  start = 0,
  end = lat.length,
): number {
  let nearest = start;
  let leastM = Infinity;
  for (let i = start; i < end; i++) {
    const distanceM = haversineM(place.lat, place.lon, lat[i], lon[i]);
    if (distanceM < leastM) [nearest, leastM] = [i, distanceM];
  }
  return nearest;
}
