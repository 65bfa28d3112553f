import { distanceBetweenM } from '../../geo/distance.ts';
import { CLOCK_TOLERANCE_MS, wallClock } from './heard-fix.ts';
import type { HeardFix } from './heard-fix.ts';
import { Junction } from './junction.ts';
import { isShort, isSustained, lastOf } from './threads.ts';
import type { Thread } from './threads.ts';

/** One reading of a thread must make the line this much shorter to beat the likelier one. */
const CLEARLY_SHORTER_M = 10;
const TAKEN_WITHIN_INTERVALS = 1.5;

/** How a thread would lie among the placed fixes, on one clock. */
interface Fit {
  /** What its ends would add to the line. */
  readonly detourM: number;
  /** Other fixes already hold its times. */
  readonly clashes: boolean;
  readonly precedesAll: boolean;
}

/** Puts threads on one time line, in the order in which they arrived. It rewrites the times of their fixes. */
export class FixPlacer {
  /** In time order. */
  readonly placed: HeardFix[] = [];
  readonly threads: Thread[] = [];
  private readonly intervalMs: number;
  private readonly arrivedBefore: (fix: HeardFix) => HeardFix | undefined;
  /** What each of the receiver's clocks needs added, the present one first. */
  private readonly offsetsMs = [0];
  private knowsClock = false;

  constructor(intervalMs: number, arrivedBefore: (fix: HeardFix) => HeardFix | undefined) {
    this.intervalMs = intervalMs;
    this.arrivedBefore = arrivedBefore;
  }

  place(thread: Thread, isLast: boolean): void {
    const offsetMs = this.placed.length === 0 ? 0 : this.offsetFor(thread, isLast);
    if (offsetMs === null) return;
    for (const fix of thread) fix.timeMs += offsetMs;
    const later = this.placed.splice(this.indexAfter(thread[0].timeMs));
    const merged = later.length > 0 ? later.concat(thread).sort((a, b) => a.timeMs - b.timeMs) : thread;
    for (const fix of merged) this.placed.push(fix);
    this.threads.push(thread);
    this.knowsClock ||= isSustained(thread);
  }

  /** Null for a stray that has no place. */
  private offsetFor(thread: Thread, isLast: boolean): number | null {
    const [presentMs, ...earlierMs] = this.offsetsMs;
    const head = lastOf(this.placed);
    const lateOnEarlierClock = earlierMs.find((offsetMs) => this.fillsHole(thread, offsetMs));
    if (lateOnEarlierClock !== undefined) return lateOnEarlierClock;

    const junction = new Junction(this.placed, thread, this.intervalMs);
    const stampedMs = thread[0].timeMs + presentMs - head.timeMs;
    const followsHead = lastOf(thread).entry.seq > Math.max(head.entry.seq, thread[0].entry.seq - 1);
    if (stampedMs > -CLOCK_TOLERANCE_MS) {
      if (stampedMs < CLOCK_TOLERANCE_MS) return presentMs;
      if (!followsHead) return this.isStray(thread, Infinity) ? null : presentMs;
      // A cached fix is followed by a gap that the phone did not see, and is no reason to doubt the receiver.
      if (!this.knowsClock && !junction.isAdjacent) return presentMs;
      return this.stepClock(junction.gapAheadMs(stampedMs, isLast) - stampedMs);
    }

    const fit = this.fitOf(thread, presentMs);
    if (followsHead && this.carriesOn(thread, junction, fit))
      return this.stepClock(junction.gapWithoutStampsMs() - stampedMs);
    const isMisplaced = fit.clashes && fit.detourM > junction.distanceM;
    return isMisplaced || this.isStray(thread, fit.detourM) ? null : presentMs;
  }

  /** A thread that is stamped in the past is late, or the clock was set back. The shorter line is the true one. */
  private carriesOn(thread: Thread, junction: Junction, { detourM, clashes, precedesAll }: Fit): boolean {
    const isLaterDelivery = wallClock(lastOf(thread)) !== wallClock(lastOf(this.placed));
    if (!(junction.isAdjacent || isSustained(thread)) || !(clashes || isLaterDelivery)) return false;
    return junction.distanceM < detourM + (clashes || precedesAll ? CLEARLY_SHORTER_M : -CLEARLY_SHORTER_M);
  }

  /** A few fixes that lie by the one that arrived before them, and not where their stamps would put them. */
  private isStray(thread: Thread, detourM: number): boolean {
    const [first] = thread;
    const before = this.arrivedBefore(first);
    if (!isShort(thread) || !before || thread.includes(before)) return false;
    const junction = new Junction([before], thread, this.intervalMs);
    return junction.isAdjacent && junction.distanceM + CLEARLY_SHORTER_M < detourM;
  }

  private fillsHole(thread: Thread, offsetMs: number): boolean {
    const { placed } = this;
    const next = this.indexAfter(thread[0].timeMs + offsetMs);
    if (next === 0 || !(placed[next]?.timeMs > lastOf(thread).timeMs + offsetMs)) return false;
    const holeM = distanceBetweenM(placed[next - 1], placed[next]);
    return (
      lastOf(thread).entry.seq < lastOf(placed).entry.seq || this.fitOf(thread, offsetMs).detourM < holeM / 2
    );
  }

  private fitOf(thread: Thread, offsetMs: number): Fit {
    const { placed } = this;
    const past = thread.filter(({ timeMs }) => timeMs + offsetMs < lastOf(placed).timeMs);
    const nextAfter = (fix: HeardFix): number => this.indexAfter(fix.timeMs + offsetMs);
    const isTaken = (fix: HeardFix): boolean => {
      const next = nextAfter(fix);
      return placed[next].timeMs - placed[next - 1]?.timeMs < TAKEN_WITHIN_INTERVALS * this.intervalMs;
    };
    const detourOf = (fix: HeardFix): number => {
      const next = nextAfter(fix);
      const [before, after] = [placed[next - 1], placed[next]];
      if (!before) return fix === lastOf(past) ? distanceBetweenM(fix, after) : 0;
      return (
        (distanceBetweenM(before, fix) + distanceBetweenM(fix, after) - distanceBetweenM(before, after)) / 2
      );
    };
    return {
      detourM: Math.max(detourOf(past[0]), detourOf(lastOf(past))),
      clashes: past.filter(isTaken).length >= Math.min(past.length, 2),
      precedesAll: nextAfter(past[0]) === 0,
    };
  }

  private stepClock(byMs: number): number {
    if (byMs !== 0) this.offsetsMs.unshift(this.offsetsMs[0] + byMs);
    return this.offsetsMs[0];
  }

  private indexAfter(timeMs: number): number {
    let [low, high] = [0, this.placed.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.placed[middle].timeMs <= timeMs) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
