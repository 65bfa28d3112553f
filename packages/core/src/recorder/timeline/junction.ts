import { distanceBetweenM } from '../../geo/distance.ts';
import { DAY_MS, HOUR_MS } from '../../time/durations.ts';
import { CLOCK_TOLERANCE_MS, leastLagMs, speedNearMps, uptimeClock, wallClock } from './heard-fix.ts';
import type { HeardFix, PhoneClock } from './heard-fix.ts';
import { isShort, isSustained, lastOf } from './threads.ts';
import type { Thread } from './threads.ts';

export const YEAR_MS = 365 * DAY_MS;
const RIDING_MPS = 2;
const WALKING_MPS = 1;
const JITTER_M = 15;
const ADJACENT_INTERVALS = 3;

/** Where a thread meets the end of the time line. It works out how long it really took to get from one to the other. */
export class Junction {
  readonly distanceM: number;
  /** The thread begins where the next fix would have lain. */
  readonly isAdjacent: boolean;
  private readonly placed: readonly HeardFix[];
  private readonly thread: Thread;
  private readonly intervalMs: number;
  private readonly isRiding: boolean;
  /** How long the way takes at the speed on either side. */
  private readonly travelMs: number;

  constructor(placed: readonly HeardFix[], thread: Thread, intervalMs: number) {
    const speeds = [speedNearMps(placed, placed.length - 1, -1), speedNearMps(thread, 0, 1)].filter(
      Number.isFinite,
    );
    const speedMps = Math.max(
      speeds.reduce((sum, mps) => sum + mps / speeds.length, 0),
      WALKING_MPS,
    );
    this.placed = placed;
    this.thread = thread;
    this.intervalMs = intervalMs;
    this.distanceM = distanceBetweenM(lastOf(placed), thread[0]);
    this.isRiding = speeds.length > 0 && Math.min(...speeds) >= RIDING_MPS;
    this.travelMs = (1000 * this.distanceM) / speedMps;
    this.isAdjacent = this.distanceM <= JITTER_M + (ADJACENT_INTERVALS * speedMps * intervalMs) / 1000;
  }

  /** The stamps say `stampedMs`. They are believed unless a clock of the phone disagrees and the way bears it out. */
  gapAheadMs(stampedMs: number, isLast: boolean): number {
    // Nobody can set the uptime, so stamps that it confirms are right.
    if (Math.abs(this.gapByUptimeMs() - stampedMs) < CLOCK_TOLERANCE_MS) return stampedMs;
    const overrules = (gapMs: number): boolean =>
      Math.abs(gapMs - stampedMs) >= CLOCK_TOLERANCE_MS &&
      this.misfitMs(gapMs) < this.misfitMs(stampedMs) / 2 &&
      // Lateness alone makes a gap look longer to the phone.
      (gapMs < stampedMs || isSustained(this.thread));
    const witnessedMs = this.witnessedGapsMs().find(overrules);
    if (witnessedMs !== undefined) return witnessedMs;
    const isUnwitnessed = Number.isNaN(wallClock(this.thread[0]));
    const endsOnStray =
      isUnwitnessed &&
      isLast &&
      isShort(this.thread) &&
      this.isAdjacent &&
      (this.isRiding || stampedMs > HOUR_MS / 2);
    return endsOnStray || stampedMs > YEAR_MS ? this.gapWithoutStampsMs() : stampedMs;
  }

  gapWithoutStampsMs(): number {
    const [witnessedMs] = this.witnessedGapsMs().filter((gapMs) => gapMs < YEAR_MS);
    // Sleep only ever takes from the uptime, so at least that much has passed.
    const leastMs = Math.max(Math.round(this.gapByUptimeMs()) || 0, this.intervalMs);
    return witnessedMs ?? (this.isAdjacent ? leastMs : Math.max(Math.round(this.travelMs), leastMs));
  }

  /** The uptime comes first, but only where the way shows that the phone did not sleep through a stop. */
  private witnessedGapsMs(): number[] {
    const { placed, thread } = this;
    // One delivery has one time of arrival, which tells nothing of the time within it.
    if (wallClock(placed[0]) === wallClock(lastOf(thread))) return [];
    const byUptimeMs = this.gapByUptimeMs();
    const wasAwake = this.isRiding && this.misfitMs(byUptimeMs) <= CLOCK_TOLERANCE_MS + this.travelMs / 2;
    return [wasAwake ? byUptimeMs : NaN, this.gapByMs(wallClock)]
      .filter((gapMs) => gapMs > -CLOCK_TOLERANCE_MS)
      .map((gapMs) => Math.max(Math.round(gapMs), this.intervalMs));
  }

  private gapByUptimeMs(): number {
    return this.gapByMs(uptimeClock(lastOf(this.placed).launch));
  }

  private gapByMs(clock: PhoneClock): number {
    const { placed, thread } = this;
    const leftAtMs = lastOf(placed).timeMs + leastLagMs(placed, placed.length - 1, -1, clock);
    return thread[0].timeMs + leastLagMs(thread, 0, 1, clock) - leftAtMs;
  }

  private misfitMs(gapMs: number): number {
    return Math.abs(gapMs - this.travelMs);
  }
}
