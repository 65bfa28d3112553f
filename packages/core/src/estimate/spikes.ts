import { METRES_PER_DEGREE } from '../geo/distance.ts';
import { metresBetween } from '../geo/positions.ts';
import { inSteps } from '../track/steps.ts';
import type { Steps } from '../track/steps.ts';
import { segmentsOf } from '../track/track.ts';
import type { IndexRange, Track } from '../track/track.ts';

const LONGEST_SPIKE_POINTS = 10;
const LEAST_LEAP = { metres: 60, speedMps: 25, usualSteps: 4 };
/** With one side only to judge by, or no times, a leap must be far more glaring. */
const GLARING_LEAP = { metres: 200, speedMps: 70, usualSteps: 20 };
const UNTIMED_LEAP = { metres: 1000, usualSteps: 50 };
/** Skipping a spike is at most this share of either leap. */
const BYPASS_SHARE = 0.4;
const NEIGHBOUR_STEPS = 15;
/** No shorter step can be a leap, which spares nearly every point its haversine. */
const LEAST_LEAP_DEGREES_SQUARED = (LEAST_LEAP.metres / METRES_PER_DEGREE) ** 2;

/** Runs of points that leap away from the ride and back, and runs stranded at either end of a segment. */
export function* spikeSteps(track: Track): Steps<IndexRange[]> {
  const { lat, lon } = track;
  const spikes: IndexRange[] = [];
  for (const segment of segmentsOf(track)) {
    yield* inSteps({ start: segment.start + 1, end: segment.end }, (start, end) => {
      // A spike may reach on from the step before.
      for (let i = Math.max(start, (spikes.at(-1)?.end ?? 0) + 1); i < end; i++) {
        const north = lat[i] - lat[i - 1];
        const east = lon[i] - lon[i - 1];
        if (north * north + east * east < LEAST_LEAP_DEGREES_SQUARED) continue;
        const spike = spikeAtLeap(track, segment, i);
        if (!spike || spike.start < (spikes.at(-1)?.end ?? 0)) continue;
        spikes.push(spike);
        i = spike.end;
      }
    });
  }
  return spikes;
}

function spikeAtLeap(track: Track, segment: IndexRange, leap: number): IndexRange | null {
  if (!isLeap(track, segment, leap, LEAST_LEAP)) return null;
  for (let back = leap + 1; back <= leap + LONGEST_SPIKE_POINTS && back < segment.end; back++) {
    if (returnsAt(track, leap, back) && isLeap(track, segment, back, LEAST_LEAP))
      return { start: leap, end: back };
  }
  if (!track.timeMs || !isLeap(track, segment, leap, GLARING_LEAP)) return null;
  const before = leap - segment.start;
  const after = segment.end - leap;
  if (Math.min(before, after) > LONGEST_SPIKE_POINTS) return null;
  return before < after ? { start: segment.start, end: leap } : { start: leap, end: segment.end };
}

function isLeap(track: Track, segment: IndexRange, to: number, least: typeof LEAST_LEAP): boolean {
  const metres = stepM(track, to);
  const speedMps = metres / secondsBetween(track, to - 1, to);
  if (speedMps < least.speedMps) return false;
  const limits = Number.isNaN(speedMps) ? UNTIMED_LEAP : least;
  return metres >= limits.metres && metres >= limits.usualSteps * usualStepM(track, segment, to);
}

function returnsAt(track: Track, leap: number, back: number): boolean {
  const bypassM = metresBetween(track, leap - 1, back);
  // The rider covers ground during a long spike, which the distance between its points shows.
  let riddenM = 0;
  for (let i = leap + 1; i < back; i++) riddenM += stepM(track, i);
  const allowedM = BYPASS_SHARE * Math.min(stepM(track, leap), stepM(track, back)) + riddenM;
  return bypassM <= allowedM && !(bypassM / secondsBetween(track, leap - 1, back) > LEAST_LEAP.speedMps);
}

function stepM(track: Track, to: number): number {
  return metresBetween(track, to - 1, to);
}

/** At least a second, since files round their times. NaN where one is missing. */
function secondsBetween(track: Track, from: number, to: number): number {
  return track.timeMs ? Math.max(1, (track.timeMs[to] - track.timeMs[from]) / 1000) : NaN;
}

function usualStepM(track: Track, segment: IndexRange, around: number): number {
  const steps: number[] = [];
  const end = Math.min(segment.end, around + NEIGHBOUR_STEPS);
  for (let i = Math.max(segment.start + 1, around - NEIGHBOUR_STEPS); i < end; i++)
    steps.push(stepM(track, i));
  return steps.sort((a, b) => a - b)[steps.length >> 1];
}
