import { metresBetween } from '../geo/positions.ts';
import { legSteps } from '../repair/legs.ts';
import { POINTS_PER_STEP } from '../track/steps.ts';
import type { Steps } from '../track/steps.ts';
import type { Measured } from '../track/survey.ts';
import type { IndexRange } from '../track/track.ts';

/** Riding without a break in the line: distance and elapsed time so far, both rising from 0. */
export interface Stretch {
  readonly metres: number[];
  readonly seconds: number[];
}

const FASTEST_MPS = 30;
/** A bend makes ten seconds of road this much longer than the straight line. More than that is jitter. */
const MOST_BEND = 1.05;
/** A rider who sets off again this near to where they stopped is still on the same stretch. */
const LONGEST_GAP_M = 200;
/** What happened during a longer silence is not known. */
const LONGEST_SILENCE_M = 2000;

/** Spikes add no distance. Gaps, leaps and `notRidden` ranges end a stretch. */
export function* stretchSteps(
  { track, distancesM }: Measured,
  spikes: readonly IndexRange[],
  notRidden: readonly IndexRange[],
): Steps<Stretch[]> {
  const stretches: Stretch[] = [];
  let stretch: Stretch | null = null;
  let reached = 0;
  let count = 0;
  for (const { from, to, metres, seconds, speedMps } of yield* legSteps(track, spikes)) {
    if (++count % POINTS_PER_STEP === 0) yield;
    const isBreak =
      speedMps > FASTEST_MPS ||
      metres > LONGEST_SILENCE_M ||
      (metres === 0 && metresBetween(track, from, to) > LONGEST_GAP_M) ||
      notRidden.some(({ start, end }) => from < end && to >= start);
    if (isBreak || (from !== reached && metresBetween(track, reached, from) > LONGEST_GAP_M)) stretch = null;
    reached = to;
    if (isBreak) continue;
    if (!stretch) stretches.push((stretch = { metres: [0], seconds: [0] }));
    const last = stretch.metres.length - 1;
    stretch.metres.push(
      stretch.metres[last] + Math.min(distancesM[to] - distancesM[from], metres * MOST_BEND),
    );
    stretch.seconds.push(stretch.seconds[last] + seconds);
  }
  return stretches;
}

/** The least time in which `distanceM` was covered, or Infinity on a shorter stretch. */
export function* fastestSteps({ metres, seconds }: Stretch, distanceM: number): Steps<number> {
  const timeAt = (i: number, atM: number): number =>
    seconds[i] + ((seconds[i + 1] - seconds[i]) * (atM - metres[i])) / (metres[i + 1] - metres[i]);
  let bestS = Infinity;
  if (metres[metres.length - 1] < distanceM) return bestS;
  // Time is linear between points, so the best window either ends on a point or starts on one.
  for (let end = 1, start = 0; end < metres.length; end++) {
    if (end % POINTS_PER_STEP === 0) yield;
    const startM = metres[end] - distanceM;
    if (startM < 0) continue;
    while (metres[start + 1] <= startM) start++;
    bestS = Math.min(bestS, seconds[end] - timeAt(start, startM));
  }
  for (let start = 0, end = 0; metres[start] + distanceM <= metres[metres.length - 1]; start++) {
    if (start % POINTS_PER_STEP === 0) yield;
    const endM = metres[start] + distanceM;
    while (metres[end + 1] < endM) end++;
    bestS = Math.min(bestS, timeAt(end, endM) - seconds[start]);
  }
  return bestS;
}
