import { lonScaleAt, wrapLon } from '../../geo/distance.ts';
import { metresBetween } from '../../geo/positions.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/durations.ts';
import { inSteps } from '../../track/steps.ts';
import type { Steps } from '../../track/steps.ts';
import type { Track } from '../../track/track.ts';

/** A receiver counts weeks in ten bits, and an old one starts again at 0. */
const ROLLOVER_MS = 1024 * 7 * DAY_MS;
/** A file is written when its ride begins, or is exported soon after. */
const STATED_AFTER_MS = { least: -2 * DAY_MS, most: 60 * DAY_MS };
/** Clocks that have not been set start in 1970, 1980, 1990 or 2000. */
const EARLIEST_SET_MS = Date.UTC(2000, 1);
/** A shorter leap ahead may be a stop that the device slept through. */
const LEAST_JUMP_AHEAD_MS = 20 * HOUR_MS;
const MOST_STRAY_POINTS = 5;
/** Of fewer, none can be told to be the strays. */
const LEAST_POINTS = 3 * MOST_STRAY_POINTS;
const RIDING_MPS = 2.5;
const SAME_PLACE_M = 500;

export interface MendedClock {
  readonly timeMs: Float64Array | null;
  /** Brings another time of the file, such as a lap's, onto the mended clock. */
  readonly mend: (timeMs: number) => number;
}

/** Timed points on one clock. */
interface Run {
  readonly first: number;
  last: number;
  shiftMs: number;
}

/** A file's times on one unbroken clock, where they jump in mid-ride, begin unset or have rolled over. */
export function* mendClock(track: Track, statedTimeMs: number): Steps<MendedClock> {
  const { timeMs } = track;
  const runs = timeMs && track.length >= LEAST_POINTS ? yield* runsOf(track, timeMs) : [];
  if (!timeMs || runs.length === 0) return { timeMs, mend: (ms) => ms };
  const dating = datingRunOf(runs, timeMs, statedTimeMs);
  const datingShiftMs = dating.shiftMs - correctionMs(timeMs[dating.first], statedTimeMs);
  for (const run of runs) run.shiftMs -= datingShiftMs;
  if (runs.every(({ shiftMs }) => shiftMs === 0)) return { timeMs, mend: (ms) => ms };
  const mended = timeMs.slice();
  for (const { first, last, shiftMs } of runs) {
    yield* inSteps({ start: first, end: last + 1 }, (from, to) => {
      for (let i = from; i < to; i++) mended[i] += shiftMs;
    });
  }
  const offMs = ({ first, last }: Run, ms: number): number => Math.max(timeMs[first] - ms, ms - timeMs[last]);
  return {
    timeMs: mended,
    mend: (ms) => ms + runs.reduce((best, run) => (offMs(run, ms) < offMs(best, ms) ? run : best)).shiftMs,
  };
}

function* runsOf(track: Track, timeMs: Float64Array): Steps<Run[]> {
  const first = timeMs.findIndex(Number.isFinite);
  if (first < 0) return [];
  const starts = new Set(track.segmentStarts);
  const runs: Run[] = [{ first, last: first, shiftMs: 0 }];
  let [run, previous, usualMs] = [runs[0], first, 1000];
  yield* inSteps({ start: first + 1, end: track.length }, (from, to) => {
    for (let i = from; i < to; i++) {
      const stepMs = timeMs[i] - timeMs[previous];
      if (stepMs !== stepMs) continue;
      const isSuspect = stepMs >= MINUTE_MS || stepMs <= -MINUTE_MS;
      if (isSuspect && isJump(track, timeMs, previous, i, starts.has(i), runs)) {
        const nextMs = timeMs[i + 1] - timeMs[i];
        const takenMs = previous === first && nextMs > 0 && nextMs < MINUTE_MS ? nextMs : usualMs;
        run.last = previous;
        const shiftMs = run.shiftMs + takenMs - stepMs;
        // A clock that is back where it was has lost no time.
        const earlier = runs.at(-2)?.shiftMs ?? NaN;
        runs.push(
          (run = { first: i, last: i, shiftMs: Math.abs(earlier - shiftMs) < MINUTE_MS ? earlier : shiftMs }),
        );
      } else if (stepMs > 0 && !isSuspect) usualMs = stepMs;
      previous = i;
    }
  });
  run.last = previous;
  return runs;
}

function isJump(
  track: Track,
  timeMs: Float64Array,
  from: number,
  to: number,
  startsSegment: boolean,
  runs: readonly Run[],
): boolean {
  const stepMs = timeMs[to] - timeMs[from];
  if (metresBetween(track, from, to) > SAME_PLACE_M) return false;
  const isRollover = Math.abs(Math.abs(stepMs) - ROLLOVER_MS) < HOUR_MS;
  const isBeingSet =
    timeMs[from] < EARLIEST_SET_MS !== timeMs[to] < EARLIEST_SET_MS && Math.abs(stepMs) > 30 * DAY_MS;
  if (isRollover || isBeingSet) return true;
  if (startsSegment) return false;
  const undoesJump =
    Math.abs(runs[runs.length - 1].shiftMs - stepMs - (runs.at(-2)?.shiftMs ?? NaN)) < MINUTE_MS;
  const comesBack = timeMs
    .subarray(to + 1, to + 1 + MOST_STRAY_POINTS)
    .some((ms) => ms > timeMs[from] && ms - timeMs[from] < MINUTE_MS);
  if (undoesJump || comesBack) return true;
  const isAtEnd = to - runs[0].first <= MOST_STRAY_POINTS || track.length - to <= MOST_STRAY_POINTS;
  if (Math.abs(stepMs) >= LEAST_JUMP_AHEAD_MS && isAtEnd) return true;
  return stepMs < 0
    ? timeMs[to + 1] > timeMs[to] && timeMs[from] > timeMs[from - 1]
    : stepMs >= LEAST_JUMP_AHEAD_MS && ridesOn(track, timeMs, from, to);
}

/** At speed on both sides, in one direction, and no further than a few points' way: nobody stopped here. */
function ridesOn(track: Track, timeMs: Float64Array, from: number, to: number): boolean {
  const { lat, lon } = track;
  const [inM, outM] = [metresBetween(track, from - 1, from), metresBetween(track, to, to + 1)];
  const slowestMps =
    1000 * Math.min(inM / (timeMs[from] - timeMs[from - 1]), outM / (timeMs[to + 1] - timeMs[to]));
  const alignment =
    (lat[from] - lat[from - 1]) * (lat[to + 1] - lat[to]) +
    wrapLon(lon[from] - lon[from - 1]) * wrapLon(lon[to + 1] - lon[to]) * lonScaleAt(lat[from]) ** 2;
  return (
    slowestMps >= RIDING_MPS && alignment > 0 && metresBetween(track, from, to) <= 3 * Math.max(inM, outM)
  );
}

/** The run that the file's own date agrees with, else the longest on a clock that is set and has not rolled over. */
function datingRunOf(runs: readonly Run[], timeMs: Float64Array, statedTimeMs: number): Run {
  const latestMs = runs.reduce((latest, { first }) => Math.max(latest, timeMs[first]), -Infinity);
  const meritOf = ({ first, last }: Run): number => {
    const hasRolledOver = Math.abs(latestMs - timeMs[first] - ROLLOVER_MS) < DAY_MS;
    const isStated = Math.abs(timeMs[first] - statedTimeMs) < DAY_MS / 2 && last - first >= MOST_STRAY_POINTS;
    const isSet = timeMs[first] >= EARLIEST_SET_MS && !hasRolledOver;
    return (2 * Number(isSet) + Number(isStated)) * timeMs.length + last - first;
  };
  return runs.reduce((best, run) => (meritOf(run) > meritOf(best) ? run : best));
}

/** What the file's own date shows a whole ride's clock to be off by. */
function correctionMs(startMs: number, statedTimeMs: number): number {
  if (!(statedTimeMs >= EARLIEST_SET_MS)) return 0;
  const rollovers = Math.round((statedTimeMs - startMs) / ROLLOVER_MS);
  const leftMs = statedTimeMs - startMs - rollovers * ROLLOVER_MS;
  if (rollovers > 0 && leftMs >= STATED_AFTER_MS.least && leftMs <= STATED_AFTER_MS.most)
    return rollovers * ROLLOVER_MS;
  return startMs < EARLIEST_SET_MS ? statedTimeMs - startMs : 0;
}
