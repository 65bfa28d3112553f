import { distanceBetweenM, lonScaleAt, METRES_PER_DEGREE, offsetByM, wrapLon } from '../geo/distance.ts';
import type { LatLon } from '../geo/distance.ts';
import { clamp } from '../math/clamp.ts';
import { distanceToLegM } from './leg.ts';

export interface Circle extends LatLon {
  readonly radiusM: number;
  /** The radius up to which the centre does not drift, where that is not the usual one. */
  readonly baseRadiusM?: number;
}

/** Two secret random numbers from 0 to 1. */
export type RandomDraws = readonly [number, number];

export const HIDDEN_RADIUS_M = { usual: 500, min: 400, max: 2000, step: 100 } as const;
/** How far inside an area a place must lie for the area to count as hiding it. */
export const DEPTH_M = 200;
/** Fixes this close together are taken to be at one door. */
export const SAME_DOOR_M = 50;
/** The least depth in an area that the rider has made smaller than usual. */
const LEAST_DEPTH_M = 100;
/** How far the centre may drift for each metre of growth. Under 1, so that a circle holds its smaller selves. */
const LARGEST_DRIFT = 0.75;
/** A corner is under 250 m from the middle, so tomorrow's fix at the same door is still deep enough. */
const CELL_M = 350;
/** Files round coordinates, which must not move a point into an area. */
const ROUNDING_M = 1;

/**
 * The circle round the cell of a worldwide grid in which a place lies. It tells the cell and nothing more, and
 * devices that have never met arrive at the same one.
 */
export function circleAround(place: LatLon): Circle {
  const middleOf = (degrees: number, cell: number): number => (Math.floor(degrees / cell) + 0.5) * cell;
  const lat = clamp(middleOf(place.lat, CELL_M / METRES_PER_DEGREE), -90, 90);
  const cellsInRow = Math.ceil((360 * METRES_PER_DEGREE * lonScaleAt(lat)) / CELL_M);
  return {
    lat,
    lon: wrapLon(middleOf(place.lon + 180, 360 / cellsInRow) - 180),
    radiusM: HIDDEN_RADIUS_M.usual,
  };
}

/**
 * Beyond the usual size the centre drifts, or the largest circle would place the door as closely as the usual one.
 * With the same `draws` each time, a radius always gives the same circle, so resizing leaves nothing to average.
 */
export function resized<Area extends Circle>(area: Area, wantedM: number, [reach, turn]: RandomDraws): Area {
  const radiusM = clamp(wantedM, HIDDEN_RADIUS_M.min, Math.max(HIDDEN_RADIUS_M.max, area.radiusM));
  const growthM = driftingM({ ...area, radiusM }) - driftingM(area);
  // The root spreads centres evenly over the disc.
  const offsetM = LARGEST_DRIFT * growthM * Math.sqrt(reach);
  const bearing = 2 * Math.PI * turn;
  return { ...area, ...offsetByM(area, offsetM * Math.sin(bearing), offsetM * Math.cos(bearing)), radiusM };
}

/** Larger by whole steps about the same centre, which tells nothing new of the doors that it held. */
export function widened<Area extends Circle>(area: Area, byM: number): Area {
  const { step, usual } = HIDDEN_RADIUS_M;
  const steps = Math.ceil((byM - ROUNDING_M) / step);
  if (steps <= 0) return area;
  const radiusM = area.radiusM + steps * step;
  return { ...area, radiusM, baseRadiusM: Math.max(area.baseRadiusM ?? usual, radiusM - driftingM(area)) };
}

function driftingM({ radiusM, baseRadiusM = HIDDEN_RADIUS_M.usual }: Circle): number {
  return Math.max(0, radiusM - baseRadiusM);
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

/** Whether the straight line between two places touches the area. */
export function crosses(area: Circle, from: LatLon, to: LatLon, marginM = 0): boolean {
  const reachM = area.radiusM + ROUNDING_M + marginM;
  const reach = reachM / METRES_PER_DEGREE;
  if (Math.min(from.lat, to.lat) > area.lat + reach || Math.max(from.lat, to.lat) < area.lat - reach)
    return false;
  return distanceToLegM(area, from, to) <= reachM;
}
