import type { LogEntry } from '../ride-log.ts';
import { CLOCK_TOLERANCE_MS, leastLagMs, uptimeClock, wallClock } from './heard-fix.ts';
import type { HeardFix } from './heard-fix.ts';
import { YEAR_MS } from './junction.ts';
import { isShort, isSustained } from './threads.ts';
import type { Thread } from './threads.ts';

/** So few that a step of the phone's clock among them costs next to nothing. */
const FIXES_FOR_START = 5;

const lagOf = (thread: Thread): number => leastLagMs(thread, 0, 1, wallClock, FIXES_FOR_START);
const stampLeadOf = ([first]: Thread): number => first.entry.timeMs - first.timeMs;
const beyondTolerance = (lagMs: number): number => (Math.abs(lagMs) < CLOCK_TOLERANCE_MS ? 0 : lagMs);

/**
 * What must be added to placed threads to date them. The receiver's clock that is nearest to the phone's gives the
 * date, or the phone's own where they are years apart.
 */
export function datingShiftMs(threads: readonly Thread[]): number {
  const witnesses = witnessesAmong(threads);
  if (witnesses.length === 0) return 0;
  const disagreementOf = (thread: Thread): number => Math.abs(lagOf(thread) - stampLeadOf(thread));
  // With no phone to ask the first clock holds, unless a later one is years ahead: a rollover only ever goes back.
  const isTruer = (thread: Thread, than: Thread): boolean =>
    Number.isNaN(lagOf(thread))
      ? stampLeadOf(thread) - stampLeadOf(than) > YEAR_MS
      : disagreementOf(thread) < disagreementOf(than) - CLOCK_TOLERANCE_MS;
  const truest = witnesses.reduce((best, thread) => (isTruer(thread, best) ? thread : best));
  return disagreementOf(truest) > YEAR_MS ? Math.round(lagOf(truest)) : stampLeadOf(truest);
}

/** Where Start lies on the time line. What precedes it was cached. */
export function placeStart(start: LogEntry, threads: readonly Thread[]): number {
  const pressedAtMs = start.arrivedAtMs ?? 0;
  const [witness] = witnessesAmong(threads);
  const startMs = witness ? startSeenFrom(witness, start) : pressedAtMs;
  // What both clocks put after Start is no cached position, however quickly it arrived.
  const surelyLater = threads.map((thread) =>
    isShort(thread) ? undefined : thread.find(({ entry }) => entry.timeMs >= pressedAtMs),
  );
  return Math.round(surelyLater.reduce((ms, fix) => Math.min(ms, fix?.timeMs ?? ms), startMs));
}

/**
 * By the phone's clock, unless that was set back after Start, which would put the ride before it. The uptime tells
 * of that, and after a relaunch the arrival of the fixes still does.
 */
function startSeenFrom(witness: Thread, { arrivedAtMs, uptimeMs }: LogEntry): number {
  const byClockMs = (arrivedAtMs ?? 0) - beyondTolerance(lagOf(witness) || 0);
  const latestMs = [
    (uptimeMs ?? NaN) - leastLagMs(witness, 0, 1, uptimeClock(0), FIXES_FOR_START),
    wallClock(witness[0]) - lagOf(witness),
  ];
  return Math.min(byClockMs, ...latestMs.filter((ms) => ms < byClockMs - CLOCK_TOLERANCE_MS));
}

/**
 * Where a press lies on the time line. `arrived` has the placed fixes in order of arrival, those from `next` on after
 * the press. It is never before `earliestMs`, the latest that was known by then, nor after the next prompt
 * delivery. So it stays among its fixes whatever the phone's clock did around it.
 */
export function placePress(
  { arrivedAtMs }: LogEntry,
  arrived: readonly HeardFix[],
  next: number,
  earliestMs: number,
): number {
  const lagsMs = [leastLagMs(arrived, next - 1, -1, wallClock), leastLagMs(arrived, next, 1, wallClock)];
  let prompt = next;
  while (
    arrived[prompt] &&
    wallClock(arrived[prompt]) - arrived[prompt].timeMs > lagsMs[1] + CLOCK_TOLERANCE_MS
  )
    prompt++;
  const onTimeLine = (atMs: number | null, lagMs: number): number => (atMs ?? NaN) - beyondTolerance(lagMs);
  const latestMs = arrived[prompt] ? onTimeLine(wallClock(arrived[prompt]), lagsMs[1]) : Infinity;
  const readings = (arrived.length === 0 ? [0] : lagsMs)
    .map((lagMs) => onTimeLine(arrivedAtMs, lagMs))
    .filter(Number.isFinite);
  const isPossible = (ms: number): boolean => ms >= earliestMs - CLOCK_TOLERANCE_MS && ms <= latestMs;
  const atMs = readings.find(isPossible) ?? Math.min(readings[0], latestMs);
  return Math.round(atMs > earliestMs ? atMs : earliestMs);
}

/** The threads that can speak for the receiver's clock: those that kept arriving, or else the freshest. */
function witnessesAmong(threads: readonly Thread[]): Thread[] {
  const sustained = threads.filter(isSustained);
  if (sustained.length > 0 || threads.length === 0) return sustained;
  return [threads.reduce((best, thread) => (lagOf(thread) > lagOf(best) ? best : thread))];
}
