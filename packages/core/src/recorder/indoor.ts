import type { LatLon } from '../geo/distance.ts';
import type { StopListener, Stops } from '../pauses/stop-finder.ts';
import { MIN_PAUSE_MS } from '../pauses/thresholds.ts';
import { ODOMETER_LAT, odometerLon } from '../track/odometer.ts';
import { positionOf } from '../track/track.ts';
import type { FixSeries } from './fix-series.ts';
import type { Fix } from './fix.ts';
import { MAX_SPEED_MPS } from './jump-filter.ts';

/** Indoors, sensors that were silent for this long were put aside. A shorter silence is a dropout. */
export const INDOOR_PAUSE_MS = 60_000;
/** Far enough under the speed of a jump, whichever way the times are rounded. */
const TOP_SPEED_MPS = 0.9 * MAX_SPEED_MPS;

/** An indoor ride has no receiver. Each reading of the sensors makes a fix, as far from the last as the wheel has rolled. */
export function nextIndoorFix(last: Fix | null, timeMs: number, speedMps: number | null, stepS: number): Fix {
  const lon = odometerLon(last ? Math.min(speedMps ?? 0, TOP_SPEED_MPS) * stepS : 0, last?.lon);
  return { timeMs, lat: ODOMETER_LAT, lon, elevM: null, speedMps, accuracyM: null };
}

/**
 * Indoors a rider who gets nowhere may be working hard, so a stop is where wheel, cranks and power have all come to
 * rest. Sensors that never turned belong to a parked bike, and one that is lost tells nothing.
 */
export class IndoorStops implements Stops {
  spot: LatLon | null = null;
  private readonly series: FixSeries;
  private readonly listener: StopListener;
  private hasTurned = false;
  private restsFrom: number | null = null;

  constructor(series: FixSeries, listener: StopListener) {
    this.series = series;
    this.listener = listener;
  }

  takeOver(first: number, _last: number, spot: LatLon): void {
    this.restsFrom = first;
    this.spot = spot;
  }

  see(index: number): void {
    const { series } = this;
    const { speedMps, cadenceRpm, powerW, timeMs } = series.fixes[index];
    if (speedMps || cadenceRpm || powerW) {
      this.hasTurned = true;
      return this.finish(index);
    }
    if (this.spot || !this.hasTurned) return;
    this.restsFrom = (speedMps ?? cadenceRpm ?? powerW) === 0 ? (this.restsFrom ?? index) : null;
    if (this.restsFrom === null || timeMs - series.timeMs[this.restsFrom] < MIN_PAUSE_MS) return;
    this.spot = positionOf(series, index);
    this.listener.onStop(this.restsFrom);
  }

  finish(last: number): void {
    if (this.spot && this.restsFrom !== null) this.listener.onGo(this.restsFrom, last);
    this.spot = this.restsFrom = null;
  }
}
