import { distanceBetweenM } from '../../geo/distance.ts';
import type { LatLon } from '../../geo/distance.ts';
import type { FixEntry } from '../ride-log.ts';

/** Clocks that differ by less than this differ by the time that delivery takes. */
export const CLOCK_TOLERANCE_MS = 2_500;
const FIXES_FOR_LAG = 120;
const FIXES_FOR_SPEED = 5;

/** A logged fix on its way to the time line. */
export interface HeardFix extends LatLon {
  readonly entry: FixEntry;
  /** Counts relaunches, across which uptimes do not compare. */
  readonly launch: number;
  /** The receiver's stamp at first, and the fix's place on the time line in the end. */
  timeMs: number;
}

/** A reading of one of the phone's clocks at a fix's arrival. NaN where there is none. */
export type PhoneClock = (fix: HeardFix) => number;

export const wallClock: PhoneClock = ({ entry }) => entry.arrivedAtMs ?? NaN;

export function uptimeClock(launch: number): PhoneClock {
  return (fix) => (fix.launch === launch ? (fix.entry.uptimeMs ?? NaN) : NaN);
}

/**
 * How far a phone's clock is ahead of the fixes from `from` on, in the direction of `step`. Delivery only ever adds
 * to that, so the least value over some whole deliveries is the truest. NaN where the clock says nothing.
 */
export function leastLagMs(
  fixes: readonly HeardFix[],
  from: number,
  step: 1 | -1,
  clock: PhoneClock,
  count = FIXES_FOR_LAG,
): number {
  let leastMs = NaN;
  let deliveries = 0;
  let deliveredAtMs = NaN;
  for (let i = from; i >= 0 && i < fixes.length; i += step) {
    const atMs = clock(fixes[i]);
    if (atMs !== deliveredAtMs && ++deliveries > 2 && Math.abs(i - from) >= count) break;
    deliveredAtMs = atMs;
    const lagMs = atMs - fixes[i].timeMs;
    if (lagMs < leastMs || leastMs !== leastMs) leastMs = lagMs;
  }
  return leastMs;
}

/** Over the few fixes from `from` on, in the direction of `step`. NaN where there is only one. */
export function speedNearMps(fixes: readonly HeardFix[], from: number, step: 1 | -1): number {
  const to = fixes[from + step * FIXES_FOR_SPEED] ?? fixes.at(step > 0 ? -1 : 0);
  return (1000 * distanceBetweenM(fixes[from], to)) / Math.abs(to.timeMs - fixes[from].timeMs);
}
