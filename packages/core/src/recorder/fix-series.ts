import { metresBetween } from '../geo/positions.ts';
import { secondsBetween } from '../pauses/samples.ts';
import type { Samples } from '../pauses/samples.ts';
import type { Fix } from './fix.ts';

const SPEED_OVER_FIXES = 3;

const known = (value: number): number | null => (value === value ? value : null);

/** The accepted fixes of a ride, unthinned. */
export class FixSeries implements Samples {
  readonly timeMs: number[] = [];
  readonly lat: number[] = [];
  readonly lon: number[] = [];
  readonly speedMps: number[] = [];
  private readonly elevM: number[] = [];
  private readonly accuracyM: number[] = [];

  /** -1 while there is none. */
  get last(): number {
    return this.timeMs.length - 1;
  }

  push(fix: Fix): void {
    this.timeMs.push(fix.timeMs);
    this.lat.push(fix.lat);
    this.lon.push(fix.lon);
    this.speedMps.push(fix.speedMps !== null && fix.speedMps >= 0 ? fix.speedMps : NaN);
    this.elevM.push(fix.elevM ?? NaN);
    this.accuracyM.push(fix.accuracyM ?? NaN);
  }

  dropAfter(index: number): void {
    const { timeMs, lat, lon, speedMps, elevM, accuracyM } = this;
    for (const column of [timeMs, lat, lon, speedMps, elevM, accuracyM]) column.length = index + 1;
  }

  fixAt(index: number): Fix {
    return {
      lat: this.lat[index],
      lon: this.lon[index],
      timeMs: this.timeMs[index],
      elevM: known(this.elevM[index]),
      speedMps: known(this.speedMps[index]),
      accuracyM: known(this.accuracyM[index]),
    };
  }

  /** The reported speed, or where there is none, that of the last few fixes from `first` on. */
  latestSpeedMps(first: number): number {
    const { last } = this;
    if (this.speedMps[last] > 0) return this.speedMps[last];
    const from = Math.max(last - SPEED_OVER_FIXES, first);
    return from < last ? metresBetween(this, from, last) / secondsBetween(this, from, last) : 0;
  }
}
