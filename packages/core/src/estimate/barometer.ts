import { metresBetween } from '../geo/positions.ts';
import { inSteps } from '../track/steps.ts';
import type { Steps } from '../track/steps.ts';
import type { Track } from '../track/track.ts';
import { meanSteps } from './moving-mean.ts';
import { heightWeightsOf, steadyHeightSteps } from './steady-heights.ts';

/** Long enough to average the receiver's error away, and short enough to follow the weather. */
const LEVEL_OVER_MS = 40 * 60_000;
const NOISE_OVER_MS = 4_000;
/** A change beyond the trend by this much, plus this share of the way, is the air's and not the road's. */
const JOLT = { metres: 1.1, grade: 0.1 };
const TREND_MS = 10_000;
/** A gust has died down this long after its last jolt. */
const SETTLES_MS = 15_000;
/** What a disturbance leaves behind is the road's if it is less than this. */
const LASTING_M = 2.5;
const SAME_SPOT_M = 50;
const POINTS_FOR_LIVE_LEVEL = 300;
const POINTS_FOR_LIVE_MEAN = 5;

/** In the standard atmosphere. */
export function pressureHeightM(pressureHPa: number): number {
  return 44_330 * (1 - (pressureHPa / 1013.25) ** 0.1903);
}

/**
 * A recording's heights from all that it has: their shape from the barometer wherever that worked, else from the
 * receiver, and their level from the receiver. Only changes are taken from either, so a change of source is no climb.
 */
export function* recordedHeightSteps(track: Track): Steps<Float64Array | null> {
  const { timeMs, elevM, length } = track;
  const receiverM = yield* steadyHeightSteps(track);
  if (!track.pressureHPa || !timeMs) return receiverM;
  const airM = yield* calmedHeightSteps(track, track.pressureHPa, timeMs);
  const starts = new Set(track.segmentStarts);
  const shapeM = new Float64Array(length).fill(NaN);
  const errorsM = new Float64Array(length);
  let previous = -1;
  yield* inSteps({ start: 0, end: length }, (from, to) => {
    for (let i = from; i < to; i++) {
      const [air, receiver] = [airM[i], receiverM ? receiverM[i] : NaN];
      if (air === air || receiver === receiver) {
        const isSameSpot = starts.has(i) && metresBetween(track, previous, i) < SAME_SPOT_M;
        const byAir = air - airM[previous];
        const riseM = isSameSpot
          ? 0
          : byAir === byAir
            ? byAir
            : receiver - (receiverM?.[previous] ?? NaN) || 0;
        shapeM[i] = previous < 0 ? air || receiver || 0 : shapeM[previous] + riseM;
        previous = i;
      }
      errorsM[i] = elevM ? elevM[i] - shapeM[i] : NaN;
    }
  });
  const levelsM = yield* meanSteps(errorsM, timeMs, LEVEL_OVER_MS, heightWeightsOf(track));
  let levelM = levelsM.find(Number.isFinite) ?? 0;
  yield* inSteps({ start: 0, end: length }, (from, to) => {
    for (let i = from; i < to; i++) shapeM[i] += levelM = levelsM[i] === levelsM[i] ? levelsM[i] : levelM;
  });
  return shapeM;
}

/** The height to show while riding, from the last few minutes alone. Null where the latest point has none. */
export function latestHeightM({ elevM, pressureHPa, length }: Track): number | null {
  const airAt = (i: number): number => pressureHeightM(pressureHPa?.[i] ?? NaN);
  const hasAir = Number.isFinite(airAt(length - 1));
  const [count, stride] = hasAir ? [POINTS_FOR_LIVE_LEVEL, 10] : [POINTS_FOR_LIVE_MEAN, 1];
  let [sumM, known] = [0, 0];
  for (let i = length - 1; elevM && i >= Math.max(length - count, 0); i -= stride) {
    const valueM = elevM[i] - (hasAir ? airAt(i) : 0);
    if (valueM === valueM) [sumM, known] = [sumM + valueM, known + 1];
  }
  return known > 0 ? sumM / known + (hasAir ? airAt(length - 1) : 0) : null;
}

/** The barometer's heights without its noise, gusts, and the steps that a door makes. Unknown where it was silent. */
function* calmedHeightSteps(
  track: Track,
  pressureHPa: Float64Array,
  timeMs: Float64Array,
): Steps<Float64Array> {
  const { length } = track;
  const rawM = new Float64Array(length);
  yield* inSteps({ start: 0, end: length }, (from, to) => {
    for (let i = from; i < to; i++) rawM[i] = pressureHeightM(pressureHPa[i]);
  });
  const trendFrom = (index: number, step: 1 | -1): number => {
    let other = index;
    while (Math.abs(timeMs[other + step] - timeMs[index]) <= TREND_MS && rawM[other + step] > -Infinity)
      other += step;
    return (rawM[other] - rawM[index]) / (timeMs[other] - timeMs[index]);
  };
  const isJolt = (i: number, trend: number): boolean => {
    const stepMs = timeMs[i] - timeMs[i - 1];
    const excessM = Math.abs(rawM[i] - rawM[i - 1] - trend * stepMs) - JOLT.metres;
    return stepMs < TREND_MS && excessM > 0 && excessM > JOLT.grade * metresBetween(track, i - 1, i);
  };

  const calmM = rawM.slice();
  let [next, offsetM] = [1, 0];
  yield* inSteps({ start: 1, end: length }, (_, to) => {
    for (; next < to; next++) {
      calmM[next] -= offsetM;
      if (!isJolt(next, 0) || !isJolt(next, trendFrom(next - 1, -1) || 0)) continue;
      // A gust builds up for a moment before it jolts.
      let first = next - 1;
      while (timeMs[next] - timeMs[first - 1] <= NOISE_OVER_MS && calmM[first - 1] > -Infinity) first--;
      const trend = trendFrom(first, -1) || 0;
      let [last, joltedAtMs] = [next, timeMs[next]];
      while (timeMs[last + 1] <= Math.min(joltedAtMs + SETTLES_MS, timeMs[next] + 3 * SETTLES_MS)) {
        if (!(rawM[last + 1] > -Infinity)) break;
        if (isJolt(++last, trend)) joltedAtMs = timeMs[last];
      }
      const spanMs = timeMs[last] - timeMs[first];
      const expectedM = ((trend + (trendFrom(last, 1) || trend)) / 2) * spanMs;
      const leftM = rawM[last] - offsetM - calmM[first] - expectedM;
      if (Math.abs(leftM) >= LASTING_M) offsetM += leftM;
      const riseM = rawM[last] - offsetM - calmM[first];
      for (let i = first + 1; i <= last; i++)
        calmM[i] = calmM[first] + (riseM * (timeMs[i] - timeMs[first])) / spanMs;
      next = last;
    }
  });
  return yield* meanSteps(calmM, timeMs, NOISE_OVER_MS);
}
