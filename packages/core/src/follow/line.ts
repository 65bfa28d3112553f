import { haversineM, lonScaleAt, METRES_PER_DEGREE, wrapLon } from '../geo/distance.ts';
import type { LatLon } from '../geo/distance.ts';
import type { Positions } from '../geo/positions.ts';
import { fractionalIndexOf, positionAt } from '../track/interpolation.ts';
import { spacedIndices } from '../track/simplify.ts';
import { inSteps } from '../track/steps.ts';
import type { Steps } from '../track/steps.ts';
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

/** The points that make a line with a vertex about every `spacingM`. */
export function* vertexSteps(track: Track, spacingM: number): Steps<number[]> {
  const indices = [0];
  const last = track.length - 1;
  yield* inSteps({ start: 1, end: track.length }, (_, end) => {
    const from = indices[indices.length - 1];
    const part = {
      ...track,
      lat: track.lat.subarray(from),
      lon: track.lon.subarray(from),
      length: end - from,
    };
    // A part's ends are always kept, and neither is a new vertex.
    for (const index of spacedIndices(part, spacingM).slice(1, -1)) indices.push(from + index);
  });
  indices.push(last);
  return indices;
}

export function* lineSteps(track: Track, indices: readonly number[]): Steps<Line> {
  const [lat, lon, alongM] = [0, 1, 2].map(() => new Float64Array(indices.length));
  lat[0] = track.lat[indices[0]];
  lon[0] = track.lon[indices[0]];
  yield* inSteps({ start: 1, end: indices.length }, (start, end) => {
    for (let i = start; i < end; i++) {
      lat[i] = track.lat[indices[i]];
      lon[i] = track.lon[indices[i]];
      lon[i] -= 360 * Math.round((lon[i] - lon[i - 1]) / 360);
      alongM[i] = alongM[i - 1] + haversineM(lat[i - 1], lon[i - 1], lat[i], lon[i]);
    }
  });
  return { lat, lon, alongM };
}

export function placeAt(line: Line, alongM: number): LatLon {
  return positionAt(line, fractionalIndexOf(line.alongM, alongM));
}

export function edgeAt({ alongM }: Line, placeM: number): number {
  return Math.min(Math.floor(fractionalIndexOf(alongM, placeM)), alongM.length - 2);
}

export function headingOf(from: LatLon, to: LatLon): number {
  return Math.atan2(wrapLon(to.lon - from.lon) * lonScaleAt(from.lat), to.lat - from.lat);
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
