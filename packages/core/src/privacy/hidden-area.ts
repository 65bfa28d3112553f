import { distanceBetweenM, METRES_PER_DEGREE, offsetByM } from '../geo/distance.ts';
import type { LatLon } from '../geo/distance.ts';
import { clamp } from '../math/clamp.ts';

export interface Circle extends LatLon {
  readonly radiusM: number;
}

/** Two secret random numbers from 0 to 1. */
export type Lots = readonly [number, number];

export const HIDDEN_RADIUS_M = { usual: 500, min: 400, max: 2000 } as const;
/** How far inside an area a place must lie for the area to count as hiding it. */
const DEPTH_M = 200;
/** The least depth in an area that the rider has made smaller than usual. */
const LEAST_DEPTH_M = 100;
/** How far the centre may drift for each metre of growth. Under 1, so that a circle holds its smaller selves. */
const LARGEST_DRIFT = 0.75;
/** Less than the radius minus that depth, so that tomorrow's fix at the same door finds the same area. */
const LARGEST_OFFSET_M = 250;
/** Files round coordinates, which must not move a point into an area. */
const ROUNDING_M = 1;

/** A circle round a place but not centred on it, or the points on its rim would lead to the door. */
export function circleAround(place: LatLon, lots: Lots): Circle {
  return { ...shifted(place, LARGEST_OFFSET_M, lots), radiusM: HIDDEN_RADIUS_M.usual };
}

/**
 * Beyond the usual size the centre drifts, or the largest circle would place the door as closely as the usual one.
 * With the same `lots` each time, a radius always gives the same circle, so resizing leaves nothing to average.
 */
export function resized(area: Circle, wantedM: number, lots: Lots): Circle {
  const { usual, min, max } = HIDDEN_RADIUS_M;
  const radiusM = clamp(wantedM, min, max);
  const growthM = Math.max(radiusM, usual) - Math.max(area.radiusM, usual);
  return { ...shifted(area, LARGEST_DRIFT * growthM, lots), radiusM };
}

/** A shrunk area still serves the places that it did, since a second circle would narrow them down. */
export function hidesWell(area: Circle, place: LatLon): boolean {
  const usualReachM = Math.max(area.radiusM, HIDDEN_RADIUS_M.usual) - DEPTH_M;
  return distanceBetweenM(area, place) <= Math.min(usualReachM, area.radiusM - LEAST_DEPTH_M);
}

export function covers(area: Circle, place: LatLon, marginM = 0): boolean {
  const reachM = area.radiusM + ROUNDING_M + marginM;
  return (
    Math.abs(place.lat - area.lat) * METRES_PER_DEGREE <= reachM && distanceBetweenM(area, place) <= reachM
  );
}

function shifted(place: LatLon, largestM: number, [reach, turn]: Lots): LatLon {
  // The root spreads centres evenly over the disc.
  const offsetM = largestM * Math.sqrt(reach);
  const bearing = 2 * Math.PI * turn;
  return offsetByM(place, offsetM * Math.sin(bearing), offsetM * Math.cos(bearing));
}
