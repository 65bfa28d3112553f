import { metresBetween } from '../geo/positions.ts';
import { medianOf } from '../math/median.ts';
import { inSteps } from '../track/steps.ts';
import type { Steps } from '../track/steps.ts';
import type { Track } from '../track/track.ts';
import { heightNoiseM } from './height-noise.ts';
import { meanSteps } from './moving-mean.ts';
import { withoutPlaceholders } from './placeholders.ts';

/** Ever wider means, each with the share of a receiver's noise that it takes off the one before. */
const BANDS = [
  { meanS: 15, noiseShare: 0.06 },
  { meanS: 45, noiseShare: 0.06 },
  { meanS: 135, noiseShare: 0.1 },
  { meanS: 400, noiseShare: 0.12 },
];
/** A band is land where it has this many times the noise's energy, over this many times its width. */
const STANDS_OUT = { energy: 1.4, widths: 8, leastS: 1_500 };
const BREAK_S = 1_000;
/** A rise or fall of less than this many times the noise is none. */
const TURN_NOISES = 1.5;
const LARGEST_TURN_M = 20;
/** Beyond a gap this wide the height is another, and no mean reaches across. */
const ELSEWHERE_M = 200;

/**
 * The best estimate of a track's heights from those alone. Placeholders become unknown. Clean heights are otherwise
 * returned as they are. Noisy ones are averaged, and then run steadily from each real valley to the next real peak.
 */
export function* steadyHeightSteps(track: Track): Steps<Float64Array | null> {
  if (!track.elevM) return null;
  const elevM = yield* withoutPlaceholders(track.elevM);
  const noiseM = noiseOf(elevM, track);
  if (noiseM === 0) return elevM;
  const heightsM = yield* withoutNoise(elevM, track, noiseM);
  const turns = yield* turnsOf(heightsM, Math.min(TURN_NOISES * noiseM, LARGEST_TURN_M));
  for (let i = 1; i < turns.length; i++) yield* makeSteady(heightsM, turns[i - 1], turns[i]);
  return heightsM;
}

/** Keeps the ups and downs of each length where they stand out from the noise: so hills stay whole, and a plain is flat. */
function* withoutNoise(elevM: Float64Array, track: Track, noiseM: number): Steps<Float64Array> {
  const seconds = yield* ridingSecondsOf(track);
  const everyPoint = { start: 0, end: track.length };
  const heightsM = elevM.slice();
  let finerM = elevM;
  for (const { meanS, noiseShare } of BANDS) {
    const coarserM = yield* meanSteps(
      finerM,
      seconds,
      meanS,
      finerM === elevM ? heightWeightsOf(track) : null,
    );
    const energy = new Float64Array(track.length);
    yield* inSteps(everyPoint, (from, to) => {
      for (let i = from; i < to; i++) energy[i] = (finerM[i] - coarserM[i]) ** 2;
    });
    const nearby = yield* meanSteps(energy, seconds, Math.max(STANDS_OUT.widths * meanS, STANDS_OUT.leastS));
    const noiseEnergy = STANDS_OUT.energy * noiseShare * noiseM ** 2;
    yield* inSteps(everyPoint, (from, to) => {
      for (let i = from; i < to; i++) {
        const dropped = Math.min((noiseEnergy / nearby[i]) ** 2, 1);
        heightsM[i] -= dropped * (finerM[i] - coarserM[i]);
      }
    });
    finerM = coarserM;
  }
  return heightsM;
}

/** Null where the receiver reported no accuracy. */
export function heightWeightsOf({ verticalAccuracyM }: Track): Float64Array | null {
  if (!verticalAccuracyM) return null;
  const usualM = usualOf(verticalAccuracyM);
  return verticalAccuracyM.map((accuracyM) => (accuracyM > 0 ? (usualM / accuracyM) ** 2 : 1));
}

/** A receiver that smooths its heights strays further than they show, which its reported accuracy tells. */
function noiseOf(elevM: Float64Array, track: Track): number {
  const shownM = heightNoiseM(elevM, track);
  const reportedM = track.verticalAccuracyM ? usualOf(track.verticalAccuracyM) / 2 : 0;
  return reportedM > shownM ? Math.min(reportedM, 4 * shownM, Math.max(shownM, 4)) : shownM;
}

function usualOf(column: Float64Array): number {
  const known = column.filter((value) => value > 0);
  const count = Math.min(known.length, 500);
  return medianOf(
    Float64Array.from({ length: count }, (_, i) => known[Math.floor((i * known.length) / count)]),
  );
}

/** A pause takes no time here, since the height does not change in it. */
function* ridingSecondsOf(track: Track): Steps<Float64Array> {
  const { timeMs, length } = track;
  const starts = new Set(track.segmentStarts);
  const seconds = new Float64Array(length);
  yield* inSteps({ start: 1, end: length }, (from, to) => {
    for (let i = from; i < to; i++) {
      const stepS = timeMs ? (timeMs[i] - timeMs[i - 1]) / 1000 : NaN;
      const gapS = (): number => (metresBetween(track, i - 1, i) > ELSEWHERE_M ? BREAK_S : 1);
      seconds[i] = seconds[i - 1] + (starts.has(i) ? gapS() : stepS >= 0 ? stepS : 1);
    }
  });
  return seconds;
}

/** The first point, each peak and valley that stands out by `turnM`, and the last point. */
function* turnsOf(heightsM: Float64Array, turnM: number): Steps<number[]> {
  const first = heightsM.findIndex(Number.isFinite);
  const turns = [first];
  let [high, low, direction] = [first, first, 0];
  yield* inSteps({ start: first, end: heightsM.length }, (from, to) => {
    for (let i = from; i < to; i++) {
      if (heightsM[i] > heightsM[high]) high = i;
      if (heightsM[i] < heightsM[low]) low = i;
      if (direction <= 0 && heightsM[i] - heightsM[low] >= turnM) {
        turns.push(low);
        [high, direction] = [i, 1];
      } else if (direction >= 0 && heightsM[high] - heightsM[i] >= turnM) {
        turns.push(high);
        [low, direction] = [i, -1];
      }
    }
  });
  if (direction !== 0) turns.push(direction > 0 ? high : low);
  return [...turns, heightsM.findLastIndex(Number.isFinite)];
}

/** Takes the mean of the highest so far and the lowest to come, which only ever rises, or the same for a descent. */
function* makeSteady(heightsM: Float64Array, first: number, last: number): Steps<void> {
  const sign = heightsM[last] >= heightsM[first] ? 1 : -1;
  const [bottom, top] = [sign * heightsM[first], sign * heightsM[last]];
  const lowestToCome = new Float64Array(last - first + 1);
  let [lowest, highest] = [top, bottom];
  yield* inSteps({ start: 0, end: lowestToCome.length }, (from, to) => {
    for (let k = from; k < to; k++) {
      if (sign * heightsM[last - k] < lowest) lowest = Math.max(sign * heightsM[last - k], bottom);
      lowestToCome[last - k - first] = lowest;
    }
  });
  yield* inSteps({ start: first, end: last }, (from, to) => {
    for (let i = from; i < to; i++) {
      if (heightsM[i] !== heightsM[i]) continue;
      if (sign * heightsM[i] > highest) highest = Math.min(sign * heightsM[i], top);
      heightsM[i] = (sign * (highest + lowestToCome[i - first])) / 2;
    }
  });
}
