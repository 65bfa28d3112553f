import { distanceBetweenM, haversineM } from '../geo/distance.ts';
import { fractionalIndexOf, positionAt } from '../track/interpolation.ts';
import { inSteps } from '../track/steps.ts';
import type { Steps } from '../track/steps.ts';
import { distanceSteps } from '../track/survey.ts';
import type { Track } from '../track/track.ts';

const SAMPLES = 20;
/** Two devices on one bike start and stop at different moments. */
const LEAST_SHARED_SAMPLES = 17;
const SAME_MOMENT_MS = 60_000;
const SAME_PLACE_M = 150;
const SAME_LINE_M = 30;

/** Whether `known` was at the same places at the same times for nearly all of `track`'s way. */
export function* riddenInSteps(track: Track, known: Track): Steps<boolean> {
  const { timeMs } = track;
  if (!timeMs) return false;
  const samples = sampleIndices(yield* distanceSteps(track))
    .map(Math.round)
    .filter((index) => !Number.isNaN(timeMs[index]));
  let shared = 0;
  for (const index of samples)
    if (yield* nearSteps(known, timeMs[index], track.lat[index], track.lon[index])) shared++;
  return shared > 0 && shared / samples.length >= LEAST_SHARED_SAMPLES / SAMPLES;
}

/** Whether two tracks are one line in one direction, whatever their times. */
export function* sameLineSteps(a: Track, b: Track): Steps<boolean> {
  const samplesOfA = sampleIndices(yield* distanceSteps(a)).map((index) => positionAt(a, index));
  const samplesOfB = sampleIndices(yield* distanceSteps(b)).map((index) => positionAt(b, index));
  const close = samplesOfA.filter((position, i) => distanceBetweenM(position, samplesOfB[i]) <= SAME_LINE_M);
  // A sample may fall on either side of a gap between segments.
  return close.length >= SAMPLES - 1;
}

/** Spread by distance, so that a long stop does not weigh. */
function sampleIndices(distancesM: Float64Array): number[] {
  const stepM = distancesM[distancesM.length - 1] / SAMPLES;
  return Array.from({ length: SAMPLES }, (_, i) => fractionalIndexOf(distancesM, (i + 0.5) * stepM));
}

function* nearSteps(
  { timeMs, lat, lon }: Track,
  atMs: number,
  nearLat: number,
  nearLon: number,
): Steps<boolean> {
  if (!timeMs) return false;
  const fromMs = atMs - SAME_MOMENT_MS;
  const toMs = atMs + SAME_MOMENT_MS;
  let isNear = false;
  yield* inSteps({ start: 0, end: timeMs.length }, (start, end) => {
    for (let i = start; i < end && !isNear; i++)
      isNear =
        timeMs[i] >= fromMs &&
        timeMs[i] <= toMs &&
        haversineM(lat[i], lon[i], nearLat, nearLon) <= SAME_PLACE_M;
  });
  return isNear;
}
