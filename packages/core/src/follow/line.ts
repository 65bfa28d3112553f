import { unwrapLons } from '../geo/bounds.ts';
import { haversineM, lonScaleAt, METRES_PER_DEGREE, wrapLon } from '../geo/distance.ts';
import type { LatLon } from '../geo/distance.ts';
import type { Positions } from '../geo/positions.ts';
import type { Track } from '../track/track.ts';

/** One unbroken line. Longitudes run on across the date line. */
export interface Line {
  readonly lat: Float64Array;
  readonly lon: Float64Array;
  /** The length of the line up to each vertex, gaps between the track's segments included. */
  readonly alongM: Float64Array;
}

export interface Projection {
  /** How far along the edge the nearest point lies, from 0 to 1. */
  readonly fraction: number;
  readonly offsetM: number;
}

export function lineThrough(track: Track, indices: readonly number[]): Line {
  const lat = new Float64Array(indices.map((index) => track.lat[index]));
  const lon = unwrapLons(indices.map((index) => track.lon[index]));
  const alongM = new Float64Array(indices.length);
  for (let i = 1; i < alongM.length; i++) {
    alongM[i] = alongM[i - 1] + haversineM(lat[i - 1], lon[i - 1], lat[i], lon[i]);
  }
  return { lat, lon, alongM };
}

export function lengthOfM({ alongM }: Line): number {
  return alongM[alongM.length - 1];
}

/** Drops `position` onto the edge from vertex `edge` to the next, on a plane that touches the earth there. */
export function projectOntoEdge({ lat, lon }: Positions, edge: number, position: LatLon): Projection {
  const lonScale = lonScaleAt(position.lat);
  const east = wrapLon(position.lon - lon[edge]) * lonScale;
  const north = position.lat - lat[edge];
  const edgeEast = wrapLon(lon[edge + 1] - lon[edge]) * lonScale;
  const edgeNorth = lat[edge + 1] - lat[edge];
  const edgeSquared = edgeEast * edgeEast + edgeNorth * edgeNorth || Infinity;
  const fraction = Math.min(1, Math.max(0, (east * edgeEast + north * edgeNorth) / edgeSquared));
  const offset = Math.hypot(east - fraction * edgeEast, north - fraction * edgeNorth);
  return { fraction, offsetM: offset * METRES_PER_DEGREE };
}
