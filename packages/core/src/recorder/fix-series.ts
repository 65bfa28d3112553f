import { metresBetween } from '../geo/positions.ts';
import { secondsBetween } from '../pauses/samples.ts';
import type { Samples } from '../pauses/samples.ts';
import type { SensedFix } from './fix.ts';

const SPEED_OVER_FIXES = 3;

/** The accepted fixes of a stage, unthinned. */
export class FixSeries implements Samples {
  readonly fixes: SensedFix[] = [];
  readonly timeMs: number[] = [];
  readonly lat: number[] = [];
  readonly lon: number[] = [];
  readonly speedMps: number[] = [];

  /** -1 while there is none. */
  get last(): number {
    return this.timeMs.length - 1;
  }

  push(fix: SensedFix): void {
    const isSpeedKnown = fix.speedMps === null || fix.speedMps >= 0;
    this.fixes.push(isSpeedKnown ? fix : { ...fix, speedMps: null });
    this.timeMs.push(fix.timeMs);
    this.lat.push(fix.lat);
    this.lon.push(fix.lon);
    this.speedMps.push(isSpeedKnown ? (fix.speedMps ?? NaN) : NaN);
  }

  dropAfter(index: number): void {
    const { fixes, timeMs, lat, lon, speedMps } = this;
    for (const column of [fixes, timeMs, lat, lon, speedMps]) column.length = index + 1;
  }

  /** The reported speed, or where there is none, that of the last few fixes from `first` on. */
  latestSpeedMps(first: number): number {
    const { last } = this;
    if (this.speedMps[last] > 0) return this.speedMps[last];
    const from = Math.max(last - SPEED_OVER_FIXES, first);
    return from < last ? metresBetween(this, from, last) / secondsBetween(this, from, last) : 0;
  }
}
