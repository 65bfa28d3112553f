import { distanceBetweenM, haversineM } from '../geo/distance.ts';
import { fractionalIndexOf, positionAt } from '../track/interpolation.ts';
import { cumulativeDistancesM } from '../track/survey.ts';
import type { Track } from '../track/track.ts';

const SAMPLES = 20;
/** Two devices on one bike start and stop at different moments. */
const LEAST_SHARED_SAMPLES = 17;
const SAME_MOMENT_MS = 60_000;
const SAME_PLACE_M = 150;
const SAME_LINE_M = 30;

/** Whether `known` was at the same places at the same times for nearly all of `track`'s way. */
export function isRiddenIn(track: Track, known: Track): boolean {
  const { timeMs } = track;
  if (!timeMs) return false;
  const distancesM = cumulativeDistancesM(track);
  const samples = sampleIndices(distancesM)
    .map(Math.round)
    .filter((index) => !Number.isNaN(timeMs[index]));
  const shared = samples.filter((index) => wasNear(known, timeMs[index], track.lat[index], track.lon[index]));
  return shared.length > 0 && shared.length / samples.length >= LEAST_SHARED_SAMPLES / SAMPLES;
}

/** Whether two tracks are one line in one direction, whatever their times. */
export function isSameLine(a: Track, b: Track): boolean {
  const [samplesOfA, samplesOfB] = [a, b].map((track) =>
    sampleIndices(cumulativeDistancesM(track)).map((index) => positionAt(track, index)),
  );
  const close = samplesOfA.filter((position, i) => distanceBetweenM(position, samplesOfB[i]) <= SAME_LINE_M);
  // A sample may fall on either side of a gap between segments.
  return close.length >= SAMPLES - 1;
}

/** Spread by distance, so that a long stop does not weigh. */
function sampleIndices(distancesM: Float64Array): number[] {
  const stepM = distancesM[distancesM.length - 1] / SAMPLES;
  return Array.from({ length: SAMPLES }, (_, i) => fractionalIndexOf(distancesM, (i + 0.5) * stepM));
}

function wasNear({ timeMs, lat, lon }: Track, atMs: number, nearLat: number, nearLon: number): boolean {
  if (!timeMs) return false;
  const fromMs = atMs - SAME_MOMENT_MS;
  const toMs = atMs + SAME_MOMENT_MS;
  for (let i = 0; i < timeMs.length; i++) {
    const isThen = timeMs[i] >= fromMs && timeMs[i] <= toMs;
    if (isThen && haversineM(lat[i], lon[i], nearLat, nearLon) <= SAME_PLACE_M) return true;
  }
  return false;
}
