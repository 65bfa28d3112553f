import { metresBetween } from '../geo/positions.ts';
import { inSteps } from '../track/steps.ts';
import type { Steps } from '../track/steps.ts';
import type { IndexRange, Track } from '../track/track.ts';

/** A stretch of ten seconds or more, measured as the crow flies so that jitter adds no speed. */
export interface Leg {
  readonly from: number;
  readonly to: number;
  readonly metres: number;
  readonly seconds: number;
  readonly speedMps: number;
  /** NaN without elevation. */
  readonly riseM: number;
}

const LEG_MS = 10_000;
/** Faster than any train: a fault of the receiver or its clock, which covers no ground. */
const IMPOSSIBLE_MPS = 120;

/** The track in legs that pass over `skipped` points. A gap between segments is a leg of no length. */
export function* legSteps(track: Track, skipped: readonly IndexRange[]): Steps<Leg[]> {
  const { timeMs, elevM, segmentStarts } = track;
  if (!timeMs) return [];
  const legs: Leg[] = [];
  const close = (from: number, to: number, isGap: boolean): void => {
    const seconds = (timeMs[to] - timeMs[from]) / 1000;
    if (!(seconds > 0)) return;
    const straightM = isGap ? 0 : metresBetween(track, from, to);
    const metres = straightM / seconds < IMPOSSIBLE_MPS ? straightM : 0;
    const riseM = elevM ? elevM[to] - elevM[from] : NaN;
    legs.push({ from, to, metres, seconds, speedMps: metres / seconds, riseM });
  };

  let nextSkip = 0;
  let nextSegment = 1;
  let from = 0;
  let previous = 0;
  yield* inSteps({ start: 0, end: track.length }, (start, end) => {
    // A skipped range may reach on from the step before.
    for (let i = Math.max(start, skipped[nextSkip - 1]?.end ?? 0); i < end; i++) {
      if (nextSkip < skipped.length && i === skipped[nextSkip].start) {
        i = skipped[nextSkip++].end - 1;
        continue;
      }
      if (nextSegment < segmentStarts.length && i >= segmentStarts[nextSegment]) {
        while (segmentStarts[nextSegment] <= i) nextSegment++;
        close(from, previous, false);
        close(previous, i, true);
        from = i;
      } else if (timeMs[i] - timeMs[from] >= LEG_MS) {
        close(from, i, false);
        from = i;
      } else if (timeMs[i] < timeMs[from] || Number.isNaN(timeMs[from])) {
        from = i;
      }
      previous = i;
    }
  });
  close(from, previous, false);
  return legs;
}

export function totalOf(legs: readonly Leg[], measure: 'metres' | 'seconds' | 'riseM'): number {
  return legs.reduce((sum, leg) => sum + leg[measure], 0);
}

/** Rise over length. NaN without elevation. */
export function gradeOf(legs: readonly Leg[]): number {
  return totalOf(legs, 'riseM') / totalOf(legs, 'metres');
}
