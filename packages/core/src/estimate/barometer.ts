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

/** The barometer's known heights in a row, each with the point of the track that it was read at. */
interface Readings {
  readonly points: Int32Array;
  readonly timeMs: Float64Array;
  readonly rawM: Float64Array;
}

/** The barometer's heights without its noise, gusts, and the steps that a door makes. Unknown where it was silent. */
function* calmedHeightSteps(
  track: Track,
  pressureHPa: Float64Array,
  timeMs: Float64Array,
): Steps<Float64Array> {
  const readings = yield* readingSteps(pressureHPa, timeMs);
  const calmM = yield* withoutJoltSteps(track, readings);
  const heightsM = new Float64Array(track.length).fill(NaN);
  yield* inSteps({ start: 0, end: calmM.length }, (from, to) => {
    for (let i = from; i < to; i++) heightsM[readings.points[i]] = calmM[i];
  });
  return yield* meanSteps(heightsM, timeMs, NOISE_OVER_MS);
}

/** Leaves missing readings out, so that one can hide neither a jolt nor the return from it. */
function* readingSteps(pressureHPa: Float64Array, pointTimeMs: Float64Array): Steps<Readings> {
  const { length } = pressureHPa;
  const [points, timeMs, rawM] = [new Int32Array(length), new Float64Array(length), new Float64Array(length)];
  let count = 0;
  yield* inSteps({ start: 0, end: length }, (from, to) => {
    for (let i = from; i < to; i++) {
      const heightM = pressureHeightM(pressureHPa[i]);
      if (heightM !== heightM) continue;
      points[count] = i;
      timeMs[count] = pointTimeMs[i];
      rawM[count++] = heightM;
    }
  });
  return {
    points: points.subarray(0, count),
    timeMs: timeMs.subarray(0, count),
    rawM: rawM.subarray(0, count),
  };
}

interface Change {
  readonly riseM: number;
  readonly spanMs: number;
}

/** In metres per millisecond. A few readings close together show noise and no trend, so they count for little. */
function trendOf(...changes: Change[]): number {
  const total = (key: keyof Change): number => changes.reduce((sum, change) => sum + change[key], 0);
  return total('riseM') / Math.max(total('spanMs'), TREND_MS / 2);
}

function* withoutJoltSteps(track: Track, { points, timeMs, rawM }: Readings): Steps<Float64Array> {
  const { length } = rawM;
  const calmM = rawM.slice();
  const isJolt = (i: number, trend: number): boolean => {
    const stepMs = timeMs[i] - timeMs[i - 1];
    const excessM = Math.abs(rawM[i] - rawM[i - 1] - trend * stepMs) - JOLT.metres;
    return (
      stepMs < TREND_MS &&
      excessM > 0 &&
      excessM > JOLT.grade * metresBetween(track, points[i - 1], points[i])
    );
  };
  // A trend is taken from calm readings only, or one jolt would be mistaken for a slope and leave a step behind.
  const changeBefore = (index: number): Change => {
    let start = index;
    while (timeMs[index] - timeMs[start - 1] < TREND_MS) start--;
    return { riseM: calmM[index] - calmM[start], spanMs: timeMs[index] - timeMs[start] };
  };
  const changeAfter = (index: number, trend: number): Change => {
    let end = index;
    while (timeMs[end + 1] - timeMs[index] < TREND_MS && !isJolt(end + 1, trend)) end++;
    return { riseM: rawM[end] - rawM[index], spanMs: timeMs[end] - timeMs[index] };
  };

  let [next, offsetM] = [1, 0];
  yield* inSteps({ start: 1, end: length }, (_, to) => {
    for (; next < to; next++) {
      calmM[next] -= offsetM;
      if (!isJolt(next, 0) || !isJolt(next, trendOf(changeBefore(next - 1)))) continue;
      // A gust builds up for a moment before it jolts.
      let first = next - 1;
      while (timeMs[next] - timeMs[first - 1] <= NOISE_OVER_MS) first--;
      const before = changeBefore(first);
      const trend = trendOf(before);
      let [last, joltedAtMs] = [next, timeMs[next]];
      while (timeMs[last + 1] <= Math.min(joltedAtMs + SETTLES_MS, timeMs[next] + 3 * SETTLES_MS)) {
        if (isJolt(++last, trend)) joltedAtMs = timeMs[last];
      }
      const spanMs = timeMs[last] - timeMs[first];
      const expectedM = trendOf(before, changeAfter(last, trend)) * spanMs;
      const leftM = rawM[last] - offsetM - calmM[first] - expectedM;
      if (Math.abs(leftM) >= LASTING_M) offsetM += leftM;
      const riseM = rawM[last] - offsetM - calmM[first];
      for (let i = first + 1; i <= last; i++)
        calmM[i] = calmM[first] + (riseM * (timeMs[i] - timeMs[first])) / spanMs;
      next = last;
    }
  });
  return calmM;
}
