import { METRES_PER_DEGREE } from '../geo/distance.ts';

/** A ride without places runs east along the equator, as far as it was ridden. This is just off 0,0, which is no position. */
export const ODOMETER_LAT = 0.001;

export function odometerLon(riddenM: number, fromLon = 0): number {
  return (fromLon + riddenM / METRES_PER_DEGREE) % 180;
}
