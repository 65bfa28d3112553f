import { wrapLon } from '../geo/distance.ts';
import type { LatLon } from '../geo/distance.ts';
import type { Positions } from '../geo/positions.ts';

/** Where `value` falls in a column that never decreases, as an index with a fraction, clamped to its ends. */
export function fractionalIndexOf(column: ArrayLike<number>, value: number): number {
  let low = 0;
  let high = column.length - 1;
  if (value <= column[low]) return low;
  if (value >= column[high]) return high;
  while (high - low > 1) {
    const middle = (low + high) >>> 1;
    if (column[middle] <= value) low = middle;
    else high = middle;
  }
  return low + (value - column[low]) / (column[high] - column[low]);
}

export function interpolate(column: ArrayLike<number>, fractionalIndex: number): number {
  const index = Math.floor(fractionalIndex);
  const fraction = fractionalIndex - index;
  return fraction === 0 ? column[index] : column[index] + (column[index + 1] - column[index]) * fraction;
}

/** The position between two points, going the short way round the date line. */
export function positionAt({ lat, lon }: Positions, fractionalIndex: number): LatLon {
  const index = Math.floor(fractionalIndex);
  const fraction = fractionalIndex - index;
  const eastward = fraction === 0 ? 0 : wrapLon(lon[index + 1] - lon[index]) * fraction;
  return { lat: interpolate(lat, fractionalIndex), lon: wrapLon(lon[index] + eastward) };
}
