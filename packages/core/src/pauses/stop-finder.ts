import { distanceBetweenM, wrapLon } from '../geo/distance.ts';
import type { LatLon } from '../geo/distance.ts';
import { meanPosition, metresBetween } from '../geo/positions.ts';
import { positionOf } from '../track/track.ts';
import { standsOfQueue } from './creeping.ts';
import type { Span } from './creeping.ts';
import { findEdgeOfStop } from './edge-of-stop.ts';
import { driftM, jitterM, secondsBetween } from './samples.ts';
import type { Samples } from './samples.ts';
import { Stillness } from './stillness.ts';
import { CREEP_MPS, LEFT_SPOT_M, MAX_JITTER_M, MIN_PAUSE_MS, MOVING_MPS, SLOW_MPS } from './thresholds.ts';

/** Movement must last this long to end a stop, so that one wild fix does not. */
const MOVING_CONFIRMED_MS = 2_000;
/** Whoever has not left the spot in this time was under 1 km/h throughout. */
const MAX_BACKDATING_MS = (1000 * LEFT_SPOT_M) / SLOW_MPS;

/** A stop that the receiver reported outweighs this much drift of the positions; a silence outweighs any. */
const ALLOWED_DRIFT_M = { positions: 0, speed: 10, silence: Infinity };

/** While the receiver reports a standstill, its positions may drift this far. Some report 0 for a pushed bike. */
const MOST_DRIFT_M = 90;
/** Fixes that come this regularly are sparse, and the time between them is no silence. */
const SPARSE_MS = { min: 5_000, max: 30_000 };
const SETTLED_SPOT_WEIGHT = 100;

/** Both indices are backdated. `last` equals `first` when the stop turned out to be none. */
export interface StopListener {
  onStop(first: number): void;
  onGo(first: number, last: number): void;
  /** Part of the stop, from this sample to the next, passed without a fix. */
  onSilence?(before: number): void;
}

export type Stops = Pick<StopFinder, 'spot' | 'takeOver' | 'see' | 'finish'>;

interface OpenStop {
  readonly first: number;
  allowedDriftM: number;
  spot: LatLon;
  spotWeight: number;
  /** The stop lasted at least until this sample. */
  readonly stillAt: number;
  movingSince: number | null;
}

/** Finds standstills and silences in one unbroken run of samples, as they come, in constant time for each. */
export class StopFinder {
  private readonly samples: Samples;
  private readonly listener: StopListener;
  private readonly stillness: Stillness;
  /** No stop reaches back before this sample. */
  private floor: number;
  private stop: OpenStop | null = null;

  constructor(samples: Samples, first: number, listener: StopListener) {
    this.samples = samples;
    this.listener = listener;
    this.floor = first;
    this.stillness = new Stillness(samples, first);
    this.stillness.see(first);
  }

  /** Where the rider stands, during a stop. */
  get spot(): LatLon | null {
    return this.stop?.spot ?? null;
  }

  /** Goes on with a stop that another finder found, from sample `first` until at least `last`. */
  takeOver(first: number, last: number, spot: LatLon): void {
    const stop = this.stopBetween(first, last, last, ALLOWED_DRIFT_M.silence);
    this.stop = { ...stop, spot, spotWeight: SETTLED_SPOT_WEIGHT };
  }

  /** Call with each index after the first, in order. */
  see(index: number): void {
    const { samples, stillness } = this;
    if (endsSilenceInPlace(samples, index) && !this.isPushing(index)) {
      this.seeSilence(index);
    } else {
      const isStill = stillness.see(index, this.stop !== null);
      if (this.stop) this.watchForDeparture(this.stop, index, isStill);
      else if (isStill) this.open(stillness, index);
    }
  }

  /** Ends the run, and with it a stop that is still open. */
  finish(last: number): void {
    const { stop } = this;
    if (stop) this.close(stop, stop.movingSince === null ? last : this.departure(stop, last), last);
  }

  /** A sparse step that keeps a pushing pace, by the receiver's own speed or together with the step before. */
  private isPushing(index: number): boolean {
    const { samples } = this;
    const isSparse = (to: number): boolean => {
      const stepMs = samples.timeMs[to] - samples.timeMs[to - 1];
      return stepMs >= SPARSE_MS.min && stepMs <= SPARSE_MS.max;
    };
    const paceMps = (from: number): number =>
      metresBetween(samples, from, index) / secondsBetween(samples, from, index);
    if (!isSparse(index) || !isSparse(index - 1)) return false;
    if (this.reportedMps(index) > 0)
      return this.reportedMps(index) >= CREEP_MPS && paceMps(index - 1) >= SLOW_MPS;
    const wasSlow =
      metresBetween(samples, index - 2, index - 1) <
      2 * MOVING_MPS * secondsBetween(samples, index - 2, index - 1);
    return wasSlow && Math.min(paceMps(index - 1), paceMps(index - 2)) >= CREEP_MPS;
  }

  private seeSilence(index: number): void {
    // Where fixes are minutes apart, a whole move can lie between two silences.
    if (this.stop && this.hasLeft(this.stop, index - 1)) this.finish(index - 1);
    const earlier = this.stop;
    const stop = this.stopBetween(earlier?.first ?? index - 1, index, index, ALLOWED_DRIFT_M.silence);
    // Under a roof one fix is a poor guess at the spot, so what is known of it stays.
    const isSameSpot = earlier && !this.hasLeft(earlier, index);
    this.stop = isSameSpot ? { ...stop, spot: earlier.spot, spotWeight: earlier.spotWeight } : stop;
    this.stillness.restartAt(index);
    if (!earlier) this.listener.onStop(stop.first);
    this.listener.onSilence?.(index - 1);
  }

  private open({ reportedSlowSince, windowStart }: Stillness, index: number): void {
    const isReported = reportedSlowSince !== null && reportedSlowSince <= windowStart;
    const first = isReported ? this.firstSlow(reportedSlowSince) : this.arrival(index);
    const allowedDriftM = isReported ? ALLOWED_DRIFT_M.speed : ALLOWED_DRIFT_M.positions;
    if (!this.isStop(first, index, allowedDriftM)) return;
    this.stop = this.stopBetween(first, first, index, allowedDriftM);
    this.listener.onStop(first);
  }

  private stopBetween(first: number, stillAt: number, index: number, allowedDriftM: number): OpenStop {
    const spot = meanPosition(this.samples, stillAt, index);
    return { first, allowedDriftM, spot, spotWeight: index - stillAt + 1, stillAt, movingSince: null };
  }

  /** A reported speed flickers around 1 km/h at a standstill, so this looks back past small blips. */
  private firstSlow(slowSince: number): number {
    let first = Math.max(slowSince, this.floor);
    for (
      let i = first - 1;
      i >= this.floor && this.reportedMps(i) > 0 && this.reportedMps(i) < CREEP_MPS;
      i--
    ) {
      if (this.reportedMps(i) < SLOW_MPS) first = i;
    }
    return first;
  }

  private arrival(index: number): number {
    const { samples } = this;
    const floor = Math.max(this.floor, this.stillness.movedAt);
    const earliestMs = samples.timeMs[index] - MAX_BACKDATING_MS;
    let from = index;
    while (metresBetween(samples, from, index) < LEFT_SPOT_M) {
      if (from === floor || samples.timeMs[from] <= earliestMs) {
        return this.isStop(from, index, 0) ? from : findEdgeOfStop(samples, index, from);
      }
      from--;
    }
    return findEdgeOfStop(samples, index, from);
  }

  private watchForDeparture(stop: OpenStop, index: number, isStill: boolean): void {
    const { samples } = this;
    if (isStill) stop.spot = towards(stop.spot, positionOf(samples, index), 1 / ++stop.spotWeight);
    const isReportedStill = this.stillness.reportsStandstill(index);
    const isMoving =
      this.reportedMps(index) >= MOVING_MPS ||
      this.hasLeft(stop, index, isReportedStill ? MOST_DRIFT_M : LEFT_SPOT_M);
    stop.movingSince = isMoving ? (stop.movingSince ?? index) : null;
    if (stop.movingSince === null) return;
    if (samples.timeMs[index] - samples.timeMs[stop.movingSince] >= MOVING_CONFIRMED_MS) {
      this.close(stop, this.departure(stop, index), index);
    }
  }

  private departure({ stillAt }: OpenStop, index: number): number {
    let last = index;
    if (this.reportedMps(index) >= MOVING_MPS) {
      while (last > stillAt && this.reportedMps(last) >= SLOW_MPS) last--;
      if (last === stillAt || this.reportedMps(last) < SLOW_MPS) return last;
    }
    return findEdgeOfStop(this.samples, stillAt, index);
  }

  private close({ first, allowedDriftM }: OpenStop, last: number, latest: number): void {
    this.stop = null;
    this.floor = last;
    // A receiver that said "standing" throughout, and then "moving", is right about both.
    const isVouchedFor = allowedDriftM > 0 && this.reportedMps(last + 1) >= SLOW_MPS;
    const stands = isVouchedFor ? null : standsOfQueue(this.samples, first, latest);
    if (stands) return this.replaceWith(first, stands);
    const wasStop = this.isStop(
      first,
      last,
      isVouchedFor ? Math.max(allowedDriftM, MOST_DRIFT_M) : allowedDriftM,
    );
    if (!wasStop) this.stillness.distrustZero();
    this.listener.onGo(first, wasStop ? last : first);
  }

  private replaceWith(first: number, stands: readonly Span[]): void {
    this.listener.onGo(first, first);
    for (const [from, to] of stands) {
      this.listener.onStop(from);
      this.listener.onGo(from, to);
      this.floor = to;
    }
  }

  /** Jitter can make ten seconds of pushing look still; the stretch as a whole tells. */
  private isStop(first: number, last: number, allowedDriftM: number): boolean {
    const { samples } = this;
    const durationS = secondsBetween(samples, first, last);
    // Positions that are seconds apart do not tell within a second where a stop began and ended.
    const unsureS = allowedDriftM > 0 ? 0 : Math.max(durationS / (last - first) - 1, 0);
    if (first === last || (durationS - unsureS) * 1000 < MIN_PAUSE_MS) return false;
    const excessM = driftM(samples, first, last) - (CREEP_MPS * durationS) / 2;
    if (excessM < allowedDriftM) return true;
    const mayBeJitter = durationS * 1000 >= 2 * MIN_PAUSE_MS && excessM < MAX_JITTER_M;
    return mayBeJitter && excessM < jitterM(samples, first, last);
  }

  private hasLeft({ spot }: OpenStop, index: number, beyondM = LEFT_SPOT_M): boolean {
    return distanceBetweenM(spot, positionOf(this.samples, index)) >= beyondM;
  }

  private reportedMps(index: number): number {
    return this.samples.speedMps?.[index] ?? NaN;
  }
}

function endsSilenceInPlace(samples: Samples, index: number): boolean {
  const gapMs = samples.timeMs[index] - samples.timeMs[index - 1];
  return gapMs >= MIN_PAUSE_MS && metresBetween(samples, index - 1, index) < (MOVING_MPS * gapMs) / 1000;
}

function towards(from: LatLon, to: LatLon, share: number): LatLon {
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lon: wrapLon(from.lon + wrapLon(to.lon - from.lon) * share),
  };
}
