import type { Ride } from '../track/ride.ts';
import type { RideEvent } from './timeline/timeline.ts';

/** Further than auto-pause ever looks back, as a rule. */
const CALM_WITHIN_MS = { riding: 45_000, pause: 150_000 };
/** How far back from the latest possible seam a calm one is sought. */
const SOUGHT_EVENTS = 400;

/**
 * The fix after which a stage can end. All that arrived before it lies before it on the time line, and all that
 * arrived later lies after it. If possible it is a point well inside riding, or a fix well inside a pause, where a
 * new recorder goes on just as the old one would have.
 */
export function chooseSeam(
  events: readonly RideEvent[],
  keptEvents: number,
  ride: Ride,
  afterMs: number,
): number | null {
  const first = events.findIndex(({ atMs }) => atMs > afterMs);
  const latest = events.length - 1 - keptEvents;
  if (first < 0 || latest < first) return null;
  let arrivedUntilSeq = -Infinity;
  const followsAllBefore = events.map(({ entry }, i) => {
    if (i >= first) arrivedUntilSeq = Math.max(arrivedUntilSeq, entry.seq);
    return arrivedUntilSeq === entry.seq;
  });
  let laterFromSeq = Infinity;
  let fallback: number | null = null;
  for (let i = events.length - 1; i >= first && (fallback === null || i > fallback - SOUGHT_EVENTS); i--) {
    const { entry, atMs, mark } = events[i];
    const isClean = i <= latest && !mark && followsAllBefore[i] && entry.seq < laterFromSeq;
    laterFromSeq = Math.min(laterFromSeq, entry.seq);
    if (!isClean || events[i + 1]?.atMs === atMs) continue;
    if (isCalm(ride, atMs)) return i;
    fallback ??= i;
  }
  return fallback;
}

function isCalm({ track, pauses }: Ride, atMs: number): boolean {
  const { riding, pause } = CALM_WITHIN_MS;
  const nearest = pauses.findLast(({ startMs }) => startMs < atMs + riding);
  if (nearest && nearest.endMs > atMs - riding)
    return nearest.startMs < atMs - riding && nearest.endMs > atMs + pause;
  const { timeMs } = track;
  return !!timeMs && timeMs[timeMs.findLastIndex((ms) => ms <= atMs)] === atMs;
}
