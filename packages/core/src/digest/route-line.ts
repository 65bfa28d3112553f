import type { LatLon } from '../geo/distance.ts';
import { metresBetween } from '../geo/positions.ts';
import { pickPoints } from '../track/edit.ts';
import { fractionalIndexOf, positionAt } from '../track/interpolation.ts';
import { mostSignificantSteps, significanceSteps } from '../track/simplify.ts';
import { inSteps } from '../track/steps.ts';
import type { Steps } from '../track/steps.ts';
import type { Survey } from '../track/survey.ts';
import type { Track } from '../track/track.ts';

/** The points of a ride that a map needs, each with the distance ridden along the full track. */
export interface RouteLine extends Pick<Track, 'length' | 'lat' | 'lon' | 'segmentStarts'> {
  readonly distancesM: Float64Array;
  /** How far the track and this line may be apart; 0 when only noise was left out. */
  readonly errorM: number;
}

/** Leaves at least half of a line's points for its shape, beside the ends of its segments. */
const POINTS_PER_SEGMENT = 4;

export function* routeLineSteps(survey: Survey, mostPoints: number): Steps<RouteLine> {
  const { distancesM } = survey;
  const { track, bridgedM } = yield* bridgeSteps(survey.track, Math.ceil(mostPoints / POINTS_PER_SEGMENT));
  const significanceM = track === survey.track ? survey.significanceM : yield* significanceSteps(track);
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
    errorM: Math.max(bridgedM / 2, length < mostPoints ? 0 : leastKeptM),
  };
}

/** The track in at most `mostSegments`, joined across its narrowest gaps, and the widest gap that it joins. */
function* bridgeSteps(track: Track, mostSegments: number): Steps<{ track: Track; bridgedM: number }> {
  const starts = track.segmentStarts;
  if (starts.length <= mostSegments) return { track, bridgedM: 0 };
  const gapsM = new Float64Array(starts.length).fill(Infinity);
  yield* inSteps({ start: 1, end: starts.length }, (start, end) => {
    for (let i = start; i < end; i++) gapsM[i] = metresBetween(track, starts[i] - 1, starts[i]);
  });
  const bridgedM = gapsM.slice().sort()[starts.length - mostSegments - 1];
  return { track: { ...track, segmentStarts: starts.filter((_, i) => gapsM[i] > bridgedM) }, bridgedM };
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
