import { metresBetween } from '../geo/positions.ts';
import { inSteps } from '../track/steps.ts';
import type { Steps } from '../track/steps.ts';
import type { Track } from '../track/track.ts';

/** A stop can end this far from where it began, by jitter alone. */
const LEAST_GAP_M = 25;
const LEAST_PAUSE_S = 0.5;
const FASTEST_MPS = 40;

/** Whether a step covers ground that its moving time does not account for: under a pause, or in a leap. */
export function isGap(stepM: number, elapsedS: number, movingS: number): boolean {
  return stepM > LEAST_GAP_M && (elapsedS - movingS > LEAST_PAUSE_S || stepM > FASTEST_MPS * movingS);
}

/** For each edge of the line through the ascending `indices`, 1 if the track has a gap there. */
export function* gapSteps(
  track: Track,
  movingS: Float64Array | null,
  indices: readonly number[],
): Steps<Uint8Array> {
  const { timeMs } = track;
  const segmentStarts = new Set(track.segmentStarts);
  const gaps = new Uint8Array(indices.length - 1);
  let edge = 0;
  yield* inSteps({ start: 1, end: track.length }, (start, end) => {
    for (let i = start; i < end; i++) {
      while (indices[edge + 1] < i) edge++;
      const elapsedS = timeMs ? (timeMs[i] - timeMs[i - 1]) / 1000 : 0;
      const isBreak = segmentStarts.has(i);
      const movedS = movingS && !isBreak ? movingS[i] - movingS[i - 1] : 0;
      const mayBeGap = isBreak || (movingS !== null && elapsedS - movedS > LEAST_PAUSE_S);
      if (mayBeGap && isGap(metresBetween(track, i - 1, i), elapsedS, movedS)) gaps[edge] = 1;
    }
  });
  return gaps;
}
