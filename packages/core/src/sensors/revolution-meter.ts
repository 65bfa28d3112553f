import type { Revolutions } from './packets.ts';

const TICK_RANGE = 2 ** 16;
/** Without a new revolution for this long, the wheel stands or the rider coasts. */
const HOLD_MS = 3_000;
/** Well under the 32 s after which the fastest event clock wraps. */
const BASELINE_LASTS_MS = 10_000;

/** Makes revolutions a second of a wheel's or a crank's counter. */
export class RevolutionMeter {
  private readonly countRange: number;
  private readonly mostPerS: number;
  private last: Revolutions | null = null;
  private lastAtMs = -Infinity;
  private perS: number | null = null;

  constructor(countBits: number, mostPerS: number) {
    this.countRange = 2 ** countBits;
    this.mostPerS = mostPerS;
  }

  see(next: Revolutions, nowMs: number): void {
    const { last } = this;
    if (last && (next.ticks === last.ticks || next.count === last.count)) return;
    const isBaseline = !last || nowMs - this.lastAtMs > BASELINE_LASTS_MS;
    this.last = next;
    this.lastAtMs = nowMs;
    this.perS = isBaseline ? null : this.rateBetween(last, next);
  }

  /** Null until two events in a row make sense. */
  perSecond(nowMs: number): number | null {
    return this.last && nowMs - this.lastAtMs > HOLD_MS ? 0 : this.perS;
  }

  private rateBetween(from: Revolutions, to: Revolutions): number | null {
    const turns = (to.count - from.count + this.countRange) % this.countRange;
    const perS = (turns * to.ticksPerS) / ((to.ticks - from.ticks + TICK_RANGE) % TICK_RANGE);
    // A counter that went backwards or began anew looks like one that has wrapped at an impossible pace.
    return perS <= this.mostPerS ? perS : null;
  }
}
