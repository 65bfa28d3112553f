import { inSteps } from '../track/steps.ts';
import type { Steps } from '../track/steps.ts';

/** Where zones 2 to 5 begin, as shares of the maximum heart rate. */
export const HEART_RATE_ZONES = [0.6, 0.7, 0.8, 0.9] as const;
/** Where Coggan's zones 2 to 7 begin, as shares of the threshold power. */
export const POWER_ZONES = [0.55, 0.75, 0.9, 1.05, 1.2, 1.5] as const;

/** The whole values at which the second and later zones begin. */
export function zoneStarts(shares: readonly number[], threshold: number): number[] {
  return shares.map((share) => Math.round(share * threshold));
}

/** Counts from 1. */
export function zoneOf(value: number, starts: readonly number[]): number {
  return 1 + starts.filter((start) => value >= start).length;
}

/** The seconds spent at each whole value from 0. It gives the zones of any threshold without the track. */
export type Histogram = readonly number[];

/** Beyond any heart or sprinter, so that a wild value cannot blow the histogram up. */
const HIGHEST_VALUE = 2500;

export function* histogramSteps(seconds: readonly number[]): Steps<Histogram> {
  const counts = new Uint32Array(HIGHEST_VALUE + 1);
  let highest = -1;
  yield* inSteps({ start: 0, end: seconds.length }, (start, end) => {
    for (let i = start; i < end; i++) {
      const value = seconds[i] < HIGHEST_VALUE ? (seconds[i] + 0.5) | 0 : HIGHEST_VALUE;
      counts[value]++;
      if (value > highest) highest = value;
    }
  });
  return Array.from(counts.subarray(0, highest + 1));
}

export function secondsInZones(histogram: Histogram, starts: readonly number[]): number[] {
  return [0, ...starts].map((start, zone) =>
    histogram.slice(start, starts[zone]).reduce((sum, seconds) => sum + seconds, 0),
  );
}
