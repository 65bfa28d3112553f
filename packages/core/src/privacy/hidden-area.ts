import { distanceBetweenM, METRES_PER_DEGREE, offsetByM } from '../geo/distance.ts';
import type { LatLon } from '../geo/distance.ts';

export interface Circle extends LatLon {
  readonly radiusM: number;
}

export const HIDDEN_RADIUS_M = { usual: 500, min: 300, max: 2000 } as const;
/** How far inside an area a place must lie for the area to count as hiding it. */
const DEPTH_M = 200;
/** Less than the radius minus that depth, so that tomorrow's fix at the same door finds the same area. */
const LARGEST_OFFSET_M = 250;
/** Files round coordinates, which must not move a point into an area. */
const ROUNDING_M = 1;

/** A circle round a place but not centred on it, or the points on its rim would lead to the door. */
export function circleAround(place: LatLon, random: () => number): Circle {
  // The root spreads centres evenly over the disc.
  const offsetM = LARGEST_OFFSET_M * Math.sqrt(random());
  const bearing = 2 * Math.PI * random();
  return {
    ...offsetByM(place, offsetM * Math.sin(bearing), offsetM * Math.cos(bearing)),
    radiusM: HIDDEN_RADIUS_M.usual,
  };
}

export function hidesWell(area: Circle, place: LatLon): boolean {
  return distanceBetweenM(area, place) <= area.radiusM - DEPTH_M;
}

export function covers(area: Circle, place: LatLon): boolean {
  const reachM = area.radiusM + ROUNDING_M;
  return (
    Math.abs(place.lat - area.lat) * METRES_PER_DEGREE <= reachM && distanceBetweenM(area, place) <= reachM
  );
}
