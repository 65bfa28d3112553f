import { lonScaleAt, METRES_PER_DEGREE, wrapLon } from '../geo/distance.ts';
import { clamp } from '../math/clamp.ts';
import { interpolate } from '../track/interpolation.ts';
import type { Steps } from '../track/steps.ts';
import { segmentsOf } from '../track/track.ts';
import type { IndexRange, Track } from '../track/track.ts';
import { bandsOf, isClean, metresApart, withoutNoise } from './line-bands.ts';
import type { Line } from './line-bands.ts';

const STRENGTH = { gentle: 0.4, usual: 2.1, strong: 4 };
const LEAST_POINTS = 8;
const POINTS_AT_ONCE = 1024;
const POINTS_FOR_LENGTH = 64;
/** Jitter along the road lengthens one part and shortens the next, so that much is carried over. */
const MOST_OWED_M = 15;
/** Reported speeds are not believed where the straight way is this much longer than they add up to. */
const CONTRADICTED = { factor: 1.5, plusM: 25, overPoints: 16 };
/** A line that is no more than this times as long as the odometer says has no jitter to lose. */
const AS_LONG = 1.003;
const SILENCE_S = 5;
/** Keeps the points of a standstill apart on the odometer. */
const LEAST_SPEED_MPS = 0.05;

/** The track with the receiver's jitter taken out of its positions. The ends of its segments stay where they are. */
export function* smoothPositionSteps(track: Track): Steps<Track> {
  const smoothed = { ...track, lat: track.lat.slice(), lon: track.lon.slice() };
  for (const { start, end } of segmentsOf(track)) {
    const count = Math.ceil((end - start) / POINTS_AT_ONCE);
    const jointAt = (part: number): number => start + Math.round((part * (end - 1 - start)) / count);
    for (let part = 0; part < count; part++) {
      smoothRange(smoothed, { start: jointAt(part), end: jointAt(part + 1) + 1 });
      yield;
    }
  }
  return smoothed;
}

function smoothRange({ lat, lon, timeMs, speedMps, accuracyM }: Track, { start, end }: IndexRange): void {
  if (end - start < LEAST_POINTS || !timeMs) return;
  const eastPerDegree = METRES_PER_DEGREE * lonScaleAt(lat[start]);
  const line = {
    east: lon.slice(start, end).map((degrees) => wrapLon(degrees - lon[start]) * eastPerDegree),
    north: lat.slice(start, end).map((degrees) => (degrees - lat[start]) * METRES_PER_DEGREE),
  };
  const times = timeMs.subarray(start, end);
  if (isClean(line, times)) return;
  // Along the odometer, braking is no wiggle.
  const odometerM = speedMps && odometerOf(line, times, speedMps.subarray(start, end));
  if (odometerM && lengthOf(line, 0, times.length - 1) <= AS_LONG * odometerM[times.length - 1]) return;
  const bands = bandsOf(line, odometerM ?? times, accuracyM?.subarray(start, end) ?? null);
  const { east, north } = odometerM
    ? asLongAs(
        odometerM,
        withoutNoise(line, bands, STRENGTH.strong),
        withoutNoise(line, bands, STRENGTH.gentle),
      )
    : withoutNoise(line, bands, STRENGTH.usual);
  for (let i = 1; i < end - start - 1; i++) {
    lat[start + i] = lat[start] + north[i] / METRES_PER_DEGREE;
    lon[start + i] = wrapLon(lon[start] + east[i] / eastPerDegree);
  }
}

/** The distance by the reported speeds, or null where they are missing or the line contradicts them. */
function odometerOf(line: Line, timeMs: Float64Array, speedMps: Float64Array): Float64Array | null {
  const metres = new Float64Array(timeMs.length);
  for (let i = 1, checked = 0; i < metres.length; i++) {
    const seconds = (timeMs[i] - timeMs[i - 1]) / 1000;
    const meanMps =
      seconds > SILENCE_S ? metresApart(line, i - 1, i) / seconds : (speedMps[i] + speedMps[i - 1]) / 2;
    metres[i] = metres[i - 1] + Math.max(meanMps, LEAST_SPEED_MPS) * seconds;
    if (i - checked < CONTRADICTED.overPoints && i < metres.length - 1) continue;
    const longestM = CONTRADICTED.factor * (metres[i] - metres[checked]) + CONTRADICTED.plusM;
    if (!(metresApart(line, checked, i) < longestM)) return null;
    checked = i;
  }
  return metres;
}

/** A line between two, each part of which is as nearly as long as the odometer says as those allow. */
function asLongAs(odometerM: Float64Array, shorter: Line, longer: Line): Line {
  const last = odometerM.length - 1;
  const parts = Math.ceil(last / POINTS_FOR_LENGTH);
  const halfway = blend(shorter, longer, () => 0.5);
  let owedM = 0;
  const shares = Float64Array.from({ length: parts }, (_, part) => {
    const [from, to] = [part, part + 1].map((joint) => Math.round((joint * last) / parts));
    const [leastM, middleM, mostM] = [shorter, halfway, longer].map((line) => lengthOf(line, from, to));
    const wantedM = odometerM[to] - odometerM[from] + owedM;
    owedM = clamp(wantedM - clamp(wantedM, leastM, mostM), -MOST_OWED_M, MOST_OWED_M);
    const halves =
      wantedM < middleM
        ? (wantedM - leastM) / (middleM - leastM)
        : 1 + (wantedM - middleM) / (mostM - middleM);
    return clamp(halves / 2 || 0, 0, 1);
  });
  return blend(shorter, longer, (i) => interpolate(shares, clamp((i * parts) / last - 0.5, 0, parts - 1)));
}

function blend(from: Line, to: Line, shareAt: (index: number) => number): Line {
  const shares = from.east.map((_, i) => shareAt(i));
  return {
    east: from.east.map((m, i) => m + shares[i] * (to.east[i] - m)),
    north: from.north.map((m, i) => m + shares[i] * (to.north[i] - m)),
  };
}

function lengthOf(line: Line, from: number, to: number): number {
  let metres = 0;
  for (let i = from; i < to; i++) metres += metresApart(line, i, i + 1);
  return metres;
}
