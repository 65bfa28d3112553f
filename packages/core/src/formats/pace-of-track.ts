import { metresBetween } from '../geo/positions.ts';
import { extentOf } from '../math/extent.ts';
import { medianOf } from '../math/median.ts';
import { HOUR_MS } from '../time/durations.ts';
import type { Track } from '../track/track.ts';
import type { RouteFile } from './route-file.ts';
import type { Sport } from './sport.ts';

const MOST_SAMPLES = 400;
const LEAST_SAMPLES = 8;
const IMPOSSIBLE_MPS = 150;
const LEAST_SENSIBLE_SHARE = 0.2;
const MOST_BACKWARD_SHARE = 0.25;
/** The pace that a fifth of the time beats. Few walk faster than the first, or run faster than the second. */
const BRISK_MPS = { walking: 1.9, running: 5 };
const STANDING_MPS = 0.4;
const PACE_OVER_MS = 20_000;

interface Step {
  readonly metres: number;
  readonly seconds: number;
}

/** Surely a way to go and no ride: a course or a route even with times, or a track whose times are missing or make no sense. */
export function isPlannedRoute({ origin, track }: Pick<RouteFile, 'origin' | 'track'>): boolean {
  if (origin === 'workout') return false;
  const times = extentOf(track.timeMs);
  if (origin !== 'track' || times === null || times.min === times.max) return true;
  const steps = sampledSteps(track, 1).filter(({ seconds }) => seconds === seconds);
  const sumM = (some: readonly Step[]): number => some.reduce((sum, { metres }) => sum + metres, 0);
  const sensible = steps.filter(({ metres, seconds }) => metres < IMPOSSIBLE_MPS * seconds);
  const isJumbled = steps.filter(({ seconds }) => seconds < 0).length > MOST_BACKWARD_SHARE * steps.length;
  return steps.length >= LEAST_SAMPLES && (isJumbled || sumM(sensible) < LEAST_SENSIBLE_SHARE * sumM(steps));
}

/** Likely a planner's work: its times lie ahead, or were worked out from a speed or dealt out evenly, and no sensor ran. */
export function looksPlanned(
  { origin, track }: Pick<RouteFile, 'origin' | 'track'>,
  nowMs = Date.now(),
): boolean {
  const { timeMs, length } = track;
  if (origin !== 'track' || !timeMs || track.heartRateBpm || track.powerW || track.cadenceRpm) return false;
  if ((extentOf(timeMs)?.max ?? 0) > nowMs + 24 * HOUR_MS) return true;
  const counts = { pairs: 0, unevenTimes: 0, unevenWays: 0, sameSpeed: 0 };
  for (let i = 2; i < length; i += Math.ceil(length / MOST_SAMPLES)) {
    const [a, b] = [i - 1, i].map((to) => stepOf(track, to - 1, to));
    if (!(a.seconds > 0 && b.seconds > 0 && a.metres > 1 && b.metres > 1)) continue;
    const isUneven = (key: keyof Step): boolean => Math.max(a[key] / b[key], b[key] / a[key]) > 1.5;
    const isWhole = Number.isInteger(a.seconds) && Number.isInteger(b.seconds);
    counts.pairs++;
    if (isUneven('metres') && !isUneven('seconds')) counts.unevenWays++;
    if (!isUneven('seconds')) continue;
    counts.unevenTimes++;
    const expectedS = (a.seconds * b.metres) / a.metres;
    // Rounding to whole seconds would let any short steps pass for one speed.
    if (!isWhole && Math.abs(expectedS / b.seconds - 1) < 0.005) counts.sameSpeed++;
  }
  const { pairs, unevenTimes, unevenWays, sameSpeed } = counts;
  if (pairs < LEAST_SAMPLES) return false;
  const isDealtOut = unevenTimes === 0 && unevenWays > 0.4 * pairs;
  return isDealtOut || (unevenTimes > 0.2 * pairs && (sameSpeed > unevenTimes / 2 || keepsOnePace(track)));
}

/** Null where the pace fits a run as well as a slow ride. */
export function sportByPace(track: Track): Sport | null {
  const speeds = speedsOf(track, PACE_OVER_MS)
    .filter((mps) => mps > STANDING_MPS)
    .sort();
  if (speeds.length < LEAST_SAMPLES) return null;
  const briskMps = speeds[Math.floor(0.8 * speeds.length)];
  return briskMps < BRISK_MPS.walking ? 'walking' : briskMps > BRISK_MPS.running ? 'cycling' : null;
}

function keepsOnePace(track: Track): boolean {
  const speeds = speedsOf(track, 60_000);
  const usualMps = medianOf(speeds);
  return (
    speeds.length >= LEAST_SAMPLES &&
    speeds.filter((mps) => Math.abs(mps / usualMps - 1) < 0.025).length > 0.9 * speeds.length
  );
}

function speedsOf(track: Track, overMs: number): Float64Array {
  const steps = sampledSteps(track, overMs).filter(({ seconds }) => seconds * 1000 >= overMs);
  return Float64Array.from(steps, ({ metres, seconds }) => metres / seconds);
}

/** Stretches from all over the track, each long enough for its times to differ by `leastMs` if they soon do. */
function sampledSteps(track: Track, leastMs: number): Step[] {
  const { timeMs, length } = track;
  const steps: Step[] = [];
  for (let from = 0; timeMs && from < length - 1; from += Math.ceil(length / MOST_SAMPLES)) {
    let [to, metres] = [from, 0];
    do metres += metresBetween(track, to, ++to);
    while (to < length - 1 && to - from < 90 && Math.abs(timeMs[to] - timeMs[from]) < leastMs);
    steps.push({ metres, seconds: (timeMs[to] - timeMs[from]) / 1000 });
  }
  return steps;
}

function stepOf(track: Track, from: number, to: number): Step {
  const seconds = track.timeMs ? (track.timeMs[to] - track.timeMs[from]) / 1000 : NaN;
  return { metres: metresBetween(track, from, to), seconds };
}
