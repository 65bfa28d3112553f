import { clamp } from '../math/clamp.ts';
import type { Track } from '../track/track.ts';

const LAG_MS = 3_000;
/** Between points further apart than this, the land is as rough as the noise. */
const LONGEST_LAG_MS = 12_000;
const MOST_SAMPLES = 1_500;
const LEAST_SAMPLES = 20;
/** The largest are steps and spikes, which say nothing of the rest. */
const KEPT_SHARE = 0.9;
/** Turns the roughness into the deviation of an error with a minute's memory, as a receiver's has. */
const NOISE_PER_ROUGHNESS = 3.45;
/** A barometer on a bumpy road looks this noisy. */
const CLEAN_M = 1;
/** From here on it is surely a receiver. What lies between is filtered in part. */
const NOISY_M = 3;

/**
 * How far the heights stray, told from the heights themselves: a road's gradient changes little within seconds, so
 * their third difference is nearly all noise. 0 for clean heights, and where it cannot be told.
 */
export function heightNoiseM(
  elevM: Float64Array,
  { timeMs, length }: Pick<Track, 'timeMs' | 'length'>,
): number {
  if (!timeMs) return 0;
  const roughness: number[] = [];
  const stride = Math.ceil(length / MOST_SAMPLES);
  for (let i = 0; i < length; i += stride) {
    let lag = 1;
    while (lag < 30 && timeMs[i + 3 * lag] - timeMs[i] < 3 * LAG_MS) lag++;
    const lagMs = (timeMs[i + 3 * lag] - timeMs[i]) / 3;
    const bendM = elevM[i + 3 * lag] - 3 * elevM[i + 2 * lag] + 3 * elevM[i + lag] - elevM[i];
    const isEven = Math.abs(timeMs[i + 2 * lag] - timeMs[i + lag] - lagMs) < lagMs / 2;
    if (bendM === bendM && lagMs <= LONGEST_LAG_MS && isEven)
      roughness.push(Math.abs(bendM) / Math.sqrt(lagMs / 1000));
  }
  if (roughness.length < LEAST_SAMPLES) return 0;
  const kept = Float64Array.from(roughness)
    .sort()
    .subarray(0, KEPT_SHARE * roughness.length);
  const noiseM = (NOISE_PER_ROUGHNESS * kept.reduce((sum, value) => sum + value)) / kept.length;
  return noiseM * clamp((noiseM - CLEAN_M) / (NOISY_M - CLEAN_M), 0, 1);
}
