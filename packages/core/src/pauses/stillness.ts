import { METRES_PER_DEGREE } from '../geo/distance.ts';
import { metresBetween } from '../geo/positions.ts';
import { jitterM, secondsBetween } from './samples.ts';
import type { Samples } from './samples.ts';
import { CREEP_MPS, LEFT_SPOT_M, MAX_JITTER_M, MIN_PAUSE_MS, MOVING_MPS, SLOW_MPS } from './thresholds.ts';

/** Tells whether the last ten seconds were slow: by reported speed where credible, else by net displacement. */
export class Stillness {
  /** The latest sample that is at least ten seconds old. */
  windowStart: number;
  /** Since when the receiver has credibly reported under 1 km/h. */
  reportedSlowSince: number | null = null;
  /** The latest sample at which the receiver had reported riding three times running, which no stop reaches back past. */
  movedAt = -1;
  private readonly samples: Samples;
  private first: number;
  /** Android reports 0 for unknown, so a 0 says nothing until the receiver has shown that it knows speeds. */
  private knowsSpeed = false;

  constructor(samples: Samples, first: number) {
    this.samples = samples;
    this.first = first;
    this.windowStart = first;
  }

  restartAt(index: number): void {
    this.first = index;
    this.windowStart = index;
    this.reportedSlowSince = null;
  }

  /** The rider has moved while the receiver said 0. */
  distrustZero(): void {
    this.reportedSlowSince = null;
    this.knowsSpeed = false;
  }

  /** `needsPositions` ends a stop's reliance on speed, since some receivers report 0 for a pushed bike too. */
  see(index: number, needsPositions = false): boolean {
    const { timeMs, speedMps } = this.samples;
    const reportedMps = speedMps ? speedMps[index] : NaN;
    if (reportedMps > 0) this.knowsSpeed = true;
    if (reportedMps < SLOW_MPS && this.knowsSpeed) this.reportedSlowSince ??= index;
    else this.reportedSlowSince = null;
    if (reportedMps >= MOVING_MPS) {
      if (speedMps && Math.min(speedMps[index - 1], speedMps[index - 2]) >= MOVING_MPS) this.movedAt = index;
      return false;
    }

    const windowStartMs = timeMs[index] - MIN_PAUSE_MS;
    let from = this.windowStart;
    while (timeMs[from + 1] <= windowStartMs) from++;
    this.windowStart = from;
    if (timeMs[from] > windowStartMs || from < this.movedAt) return false;

    if (!needsPositions && this.reportedSlowSince !== null && this.reportedSlowSince <= from) {
      if (metresBetween(this.samples, from, index) < LEFT_SPOT_M / 2) return true;
      this.distrustZero();
    }
    // Heavy jitter seldom gives one short displacement, so a window twice as long gets a say too.
    const twiceAsFar = 2 * from - index;
    const isSlow =
      this.isSlow(from, index, 0) ||
      (twiceAsFar >= this.first && this.isSlow(twiceAsFar, index, MAX_JITTER_M));
    return isSlow && this.meanReportedMps(from, index) < CREEP_MPS;
  }

  private isSlow(from: number, to: number, maxJitterM: number): boolean {
    const { timeMs, lat } = this.samples;
    const limitM = (SLOW_MPS * (timeMs[to] - timeMs[from])) / 1000;
    if (Math.abs(lat[to] - lat[from]) * METRES_PER_DEGREE >= limitM + maxJitterM) return false;
    const excessM = metresBetween(this.samples, from, to) - limitM;
    const isNear = excessM < 0 || (excessM < maxJitterM && excessM < jitterM(this.samples, from, to));
    return isNear && !this.turnsBack(from, to);
  }

  /** A hairpin bend ends where it began too, but its middle lies elsewhere. */
  private turnsBack(from: number, to: number): boolean {
    const { samples } = this;
    const middle = (from + to) >> 1;
    const excessM = metresBetween(samples, middle, to) - CREEP_MPS * secondsBetween(samples, middle, to);
    return excessM > 0 && excessM > jitterM(samples, from, to);
  }

  /** Over the last ten seconds, the receiver's own speeds have been those of a standstill. */
  reportsStandstill(index: number): boolean {
    const { speedMps } = this.samples;
    const isReported = this.knowsSpeed && !!speedMps && speedMps[index] < MOVING_MPS;
    return isReported && this.meanReportedMps(Math.min(this.windowStart, index), index) < SLOW_MPS;
  }

  private meanReportedMps(from: number, to: number): number {
    const { speedMps } = this.samples;
    if (!speedMps) return 0;
    let sum = 0;
    for (let i = from; i <= to; i++) sum += speedMps[i] || 0;
    return sum / (to - from + 1);
  }
}
