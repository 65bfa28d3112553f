import { clamp } from '../math/clamp.ts';
import { RADIANS_PER_DEGREE } from './distance.ts';

/** Where the square world of web maps ends. */
const MAX_MERCATOR_LAT = 85.0511;

/** From 0 at the north edge of the world to 1 at the south. */
export function mercatorY(lat: number): number {
  const radians = clamp(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT) * RADIANS_PER_DEGREE;
  return 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI);
}

export function latOfMercatorY(y: number): number {
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}
