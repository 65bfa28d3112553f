import type { LatLon } from '../geo/distance.ts';
import { pickPoints } from '../track/edit.ts';
import { fractionalIndexOf, positionAt } from '../track/interpolation.ts';
import { mostSignificantSteps } from '../track/simplify.ts';
import type { Steps } from '../track/steps.ts';
import type { Survey } from '../track/survey.ts';
import type { Track } from '../track/track.ts';

/** The points of a ride that a map needs, each with the distance ridden along the full track. */
export interface RouteLine extends Pick<Track, 'length' | 'lat' | 'lon' | 'segmentStarts'> {
  readonly distancesM: Float64Array;
  /** How far the points left out may be from this line; 0 when only noise was left out. */
  readonly errorM: number;
}

export function* routeLineSteps(
  { track, distancesM, significanceM }: Survey,
  mostPoints: number,
): Steps<RouteLine> {
  const kept = yield* mostSignificantSteps(significanceM, mostPoints);
  const { length, lat, lon, segmentStarts } = pickPoints(track, kept);
  const leastKeptM = kept.reduce(
    (least, index) => Math.min(least, significanceM[index]),
    Number.MAX_SAFE_INTEGER,
  );
  return {
    length,
    lat,
    lon,
    segmentStarts,
    distancesM: Float64Array.from(kept, (index) => distancesM[index]),
    errorM: length < mostPoints ? 0 : leastKeptM,
  };
}

export function positionAlong(line: RouteLine, distanceM: number): LatLon {
  return positionAt(line, fractionalIndexOf(line.distancesM, distanceM));
}

/** The part of a line between two distances, cut exactly there. */
export function lineBetween(line: RouteLine, fromM: number, toM: number): RouteLine {
  const from = fractionalIndexOf(line.distancesM, fromM);
  const to = fractionalIndexOf(line.distancesM, toM);
  const start = Math.floor(from);
  const end = Math.ceil(to) + 1;
  const part = {
    length: end - start,
    lat: line.lat.slice(start, end),
    lon: line.lon.slice(start, end),
    distancesM: line.distancesM.slice(start, end),
    segmentStarts: [0, ...line.segmentStarts.filter((i) => i > start && i < end).map((i) => i - start)],
    errorM: line.errorM,
  };
  for (const [index, cut, distanceM] of [
    [0, from, fromM],
    [part.length - 1, to, toM],
  ]) {
    ({ lat: part.lat[index], lon: part.lon[index] } = positionAt(line, cut));
    part.distancesM[index] = distanceM;
  }
  return part;
}
