import { extent } from '../math/extent.ts';
import { wrapLon } from './distance.ts';
import type { Positions } from './positions.ts';

/** `west` is within -180..180. Across the date line `east` goes on past 180, so it is never below `west`. */
export interface Bounds {
  readonly south: number;
  readonly west: number;
  readonly north: number;
  readonly east: number;
}

/** Longitudes without the jump at the date line: each within 180° of the one before. */
export function unwrapLons(lon: ArrayLike<number>): Float64Array {
  const unwrapped = new Float64Array(lon);
  for (let i = 1; i < unwrapped.length; i++) {
    const step = unwrapped[i] - unwrapped[i - 1];
    if (step > 180 || step < -180) unwrapped[i] -= 360 * Math.round(step / 360);
  }
  return unwrapped;
}

/** The box round a line of at least one point. */
export function boundsOf({ lat, lon }: Positions): Bounds {
  const [south, north] = extent(lat);
  const [west, east] = extent(unwrapLons(lon));
  const turns = wrapLon(west) - west;
  return { south, north, west: west + turns, east: east + turns };
}
