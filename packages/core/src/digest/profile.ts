import { clamp } from '../math/clamp.ts';
import { fractionalIndexOf, interpolate } from '../track/interpolation.ts';
import { inSteps } from '../track/steps.ts';
import type { Steps } from '../track/steps.ts';
import type { Survey } from '../track/survey.ts';
import type { OptionalColumns } from '../track/track.ts';

const PROFILE_SAMPLES = 360;
/** Over shorter stretches, receiver noise swamps speed and gradient. */
const SPEED_WINDOW_M = 80;
const GRADIENT_WINDOW_M = 120;

const PROFILE_SERIES = ['speedMps', 'elevM', 'gradient', 'heartRateBpm', 'cadenceRpm', 'powerW'] as const;
export type ProfileSeries = (typeof PROFILE_SERIES)[number];

/**
 * A ride's measures at evenly spaced distances, the same number for any ride. NaN marks an unknown value, and a
 * series that the ride lacks is null. Gradient is rise over run: 0.05 is 5%.
 */
export interface Profile extends Readonly<Record<ProfileSeries, Float64Array | null>> {
  readonly distanceM: number;
  /** Where in the ride it begins, if it is of a stretch. */
  readonly startM?: number;
  readonly movingS: Float64Array | null;
}

export type Reading = Readonly<Record<ProfileSeries, number | null>>;

export function* profileSteps({
  track,
  distancesM,
  heightsM,
  movingS,
}: Pick<Survey, 'distancesM' | 'heightsM' | 'movingS'> & {
  readonly track: OptionalColumns;
}): Steps<Profile> {
  const distanceM = distancesM[distancesM.length - 1];
  const stepM = distanceM / (PROFILE_SAMPLES - 1);
  const elevM = heightsM && (yield* averaged(heightsM, distancesM, stepM));
  const totalS = movingS?.[movingS.length - 1];
  const times =
    movingS && totalS ? samples((i) => interpolate(movingS, fractionalIndexOf(distancesM, i * stepM))) : null;
  return {
    distanceM,
    movingS: times,
    speedMps: times && known(slopes(times, stepM, SPEED_WINDOW_M).map((pace) => (pace > 0 ? 1 / pace : NaN))),
    elevM,
    gradient: elevM && known(slopes(elevM, stepM, GRADIENT_WINDOW_M)),
    heartRateBpm: track.heartRateBpm && (yield* averaged(track.heartRateBpm, distancesM, stepM)),
    cadenceRpm: track.cadenceRpm && (yield* averaged(track.cadenceRpm, distancesM, stepM)),
    powerW: track.powerW && (yield* averaged(track.powerW, distancesM, stepM)),
  };
}

/** How far through the profile a distance of the ride lies, from 0 to 1. */
export function shareAt({ startM = 0, distanceM: lengthM }: Profile, distanceM: number): number {
  return clamp((distanceM - startM) / lengthM || 0, 0, 1);
}

/** Where a distance falls among the samples, as an index with a fraction. */
export function sampleIndexAt(profile: Profile, distanceM: number): number {
  return shareAt(profile, distanceM) * (PROFILE_SAMPLES - 1);
}

export function sampleDistanceM(profile: Profile, sampleIndex: number): number {
  return (profile.distanceM * sampleIndex) / (PROFILE_SAMPLES - 1);
}

export function readingAt(profile: Profile, distanceM: number): Reading {
  const index = sampleIndexAt(profile, distanceM);
  const values = PROFILE_SERIES.map((name) => {
    const series = profile[name];
    const value = series ? interpolate(series, index) : NaN;
    return [name, Number.isNaN(value) ? null : value];
  });
  return Object.fromEntries(values) as Reading;
}

/** The mean over moving time, or without times, over distance. */
export function averageOf(profile: Profile, name: ProfileSeries): number | null {
  const { movingS } = profile;
  let sum = 0;
  let weights = 0;
  profile[name]?.forEach((value, i) => {
    if (Number.isNaN(value)) return;
    const weight = movingS ? (movingS[i + 1] ?? movingS[i]) - (movingS[i - 1] ?? movingS[i]) : 1;
    sum += value * weight;
    weights += weight;
  });
  return weights > 0 ? sum / weights : null;
}

/** A series in which each unknown value is the last known one, for drawing an unbroken line. */
export function withoutGaps(series: Float64Array): Float64Array {
  let last = series.find((value) => !Number.isNaN(value)) ?? 0;
  return series.map((value) => (last = Number.isNaN(value) ? last : value));
}

function samples(valueAt: (index: number) => number): Float64Array {
  return Float64Array.from({ length: PROFILE_SAMPLES }, (_, index) => valueAt(index));
}

/** The mean of the points nearest to each sample, or where there are none, the value between its neighbours. */
function* averaged(
  column: Float64Array,
  distancesM: Float64Array,
  stepM: number,
): Steps<Float64Array | null> {
  const sums = new Float64Array(PROFILE_SAMPLES);
  const counts = new Uint32Array(PROFILE_SAMPLES);
  const samplesPerM = stepM > 0 ? 1 / stepM : 0;
  yield* inSteps({ start: 0, end: column.length }, (start, end) => {
    for (let i = start; i < end; i++) {
      const value = column[i];
      if (value !== value) continue;
      const sample = (distancesM[i] * samplesPerM + 0.5) | 0;
      sums[sample] += value;
      counts[sample]++;
    }
  });
  return known(
    samples((i) =>
      counts[i] > 0 ? sums[i] / counts[i] : interpolate(column, fractionalIndexOf(distancesM, i * stepM)),
    ),
  );
}

/** The change per metre across a window centred on each sample. */
function slopes(series: Float64Array, stepM: number, windowM: number): Float64Array {
  const reach = Math.max(1, Math.round(windowM / 2 / stepM));
  return samples((i) => {
    const from = Math.max(i - reach, 0);
    const to = Math.min(i + reach, PROFILE_SAMPLES - 1);
    return stepM > 0 ? (series[to] - series[from]) / ((to - from) * stepM) : NaN;
  });
}

function known(series: Float64Array): Float64Array | null {
  return series.some((value) => !Number.isNaN(value)) ? series : null;
}
