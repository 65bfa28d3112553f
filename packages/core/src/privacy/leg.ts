import { lonScaleAt, METRES_PER_DEGREE, wrapLon } from '../geo/distance.ts';
import type { LatLon } from '../geo/distance.ts';
import { clamp } from '../math/clamp.ts';

/** From a place to the nearest point of a straight line, on a map that is true to scale at the place. */
export function distanceToLegM(place: LatLon, from: LatLon, to: LatLon): number {
  const lonScale = lonScaleAt(place.lat);
  const x = wrapLon(from.lon - place.lon) * lonScale;
  const y = from.lat - place.lat;
  const dx = wrapLon(to.lon - from.lon) * lonScale;
  const dy = to.lat - from.lat;
  const along = clamp(-(x * dx + y * dy) / (dx * dx + dy * dy || Infinity), 0, 1);
  return Math.hypot(x + along * dx, y + along * dy) * METRES_PER_DEGREE;
}
