import { MIN_TRIP_DISTANCE_M } from '../figures/figures.ts';
import { StopFinder } from '../pauses/stop-finder.ts';
import type { Pause, Ride } from '../track/ride.ts';
import { FixSeries } from './fix-series.ts';
import { isUsable } from './fix.ts';
import type { Fix } from './fix.ts';
import { JumpFilter } from './jump-filter.ts';
import type { Outvote } from './jump-filter.ts';
import { RideOffWatch } from './ride-off.ts';
import { RideWriter } from './ride-writer.ts';

/** A relaunch that lost less than this did not interrupt the ride. */
const MIN_INTERRUPTION_MS = 5_000;
const OPENING_FIXES = 5;
const OPENING_MS = 60_000;

/** Something other than a fix that shapes the ride. It takes effect after the fixes up to `atMs`. */
export type Mark = { readonly atMs: number } & (
  | { readonly kind: 'pause' | 'resume' | 'auto-pause-on' | 'auto-pause-off' }
  /** The app was not running from `atMs` until `relaunchedAtMs`. */
  | { readonly kind: 'interruption'; readonly relaunchedAtMs: number }
);

/** The ride so far. A backdated pause revises the end of its track, so only the latest one is valid. */
export interface Progress extends Ride {
  readonly state: 'recording' | 'auto-paused' | 'paused';
  /** The latest good position, also in a pause. */
  readonly lastFix: Fix | null;
  readonly distanceM: number;
  readonly movingS: number;
  readonly speedMps: number;
  readonly isRidingWhilePaused: boolean;
}

/** Makes a ride of fixes and marks that come in time order, at a constant cost for each. */
export class Recorder {
  autoPause = true;
  lastFix: Fix | null = null;
  /** Fixes up to this time are past, and are ignored. */
  private seenUntilMs: number;
  private series = new FixSeries();
  private writer = new RideWriter(this.series);
  private readonly jumps = new JumpFilter();
  /** Null between two unbroken runs of fixes. */
  private run: { readonly first: number; readonly stops: StopFinder } | null = null;
  private manualPause: RideOffWatch | null = null;
  private deadUntilMs = -Infinity;

  constructor(startedAtMs: number) {
    this.seenUntilMs = startedAtMs - 1;
  }

  addFix(fix: Fix): void {
    if (fix.timeMs <= this.seenUntilMs || !isUsable(fix)) return;
    this.seenUntilMs = fix.timeMs;
    if (this.manualPause) {
      this.manualPause.see(fix);
      this.lastFix = fix;
      return;
    }
    const verdict = this.jumps.judge(fix);
    if (verdict === 'accept') this.accept(fix);
    else if (verdict !== 'reject') this.yieldTo(verdict);
  }

  addMark(mark: Mark): void {
    if (mark.kind === 'interruption') {
      this.deadUntilMs = mark.relaunchedAtMs;
    } else if (mark.kind === 'pause') {
      this.breakOff('manual');
      this.jumps.forgetRejected();
      this.manualPause ??= new RideOffWatch(this.lastFix);
    } else if (mark.kind === 'resume') {
      this.manualPause = null;
      this.seenUntilMs = Math.max(this.seenUntilMs, mark.atMs);
    } else {
      this.autoPause = mark.kind === 'auto-pause-on';
      this.run?.stops.finish(this.series.last);
      if (this.run) this.beginRun();
    }
  }

  progress(): Progress {
    const { run, writer, manualPause } = this;
    const state = manualPause ? 'paused' : run && writer.isPaused ? 'auto-paused' : 'recording';
    return {
      state,
      lastFix: this.lastFix,
      distanceM: writer.distanceM,
      movingS: Math.round(writer.movingMs / 1000),
      speedMps: run && state === 'recording' ? this.series.latestSpeedMps(run.first) : 0,
      isRidingWhilePaused: manualPause?.hasRiddenOff ?? false,
      ...writer.ride(),
    };
  }

  /** Ends the ride at its last accepted fix. Nothing may be added afterwards. */
  finish(): Ride {
    if (this.run) {
      this.run.stops.finish(this.series.last);
      this.writer.endAt(this.series.last);
    }
    const { track, pauses } = this.writer.ride();
    // A manual pause that Stop ended has no fix after it, and is no part of the trip.
    return { track, pauses: this.writer.isPaused ? pauses.slice(0, -1) : pauses };
  }

  private accept(fix: Fix): void {
    const { series, writer } = this;
    const previousMs = series.timeMs[series.last];
    if (previousMs <= this.deadUntilMs && fix.timeMs - previousMs >= MIN_INTERRUPTION_MS) {
      this.breakOff('interrupted');
    }
    series.push(fix);
    this.lastFix = fix;
    if (this.run) {
      this.run.stops.see(series.last);
    } else {
      writer.resumeAt(series.last);
      this.beginRun();
    }
    writer.rideTo(series.last);
  }

  private yieldTo({ fixes, spikeLength }: Outvote): void {
    const { run } = this;
    const beforeSpike = this.series.last - spikeLength;
    if (this.isOpening()) {
      this.series = new FixSeries();
      this.writer = new RideWriter(this.series);
      this.run = null;
    } else if (run && spikeLength > 0 && beforeSpike >= run.first) {
      run.stops.finish(this.series.last);
      this.writer.rewindTo(beforeSpike);
      this.series.dropAfter(beforeSpike);
      this.beginRun();
    } else {
      this.breakOff(this.series.timeMs[this.series.last] <= this.deadUntilMs ? 'interrupted' : 'auto');
    }
    for (const fix of fixes) this.accept(fix);
  }

  /** A cached position may repeat for a while before the receiver has its own. */
  private isOpening(): boolean {
    const { timeMs, last } = this.series;
    if (last < OPENING_FIXES) return true;
    return this.writer.distanceM < MIN_TRIP_DISTANCE_M && timeMs[last] - timeMs[0] < OPENING_MS;
  }

  private beginRun(): void {
    const { series, writer } = this;
    const listener = {
      onStop: (first: number): void => writer.pauseAt(first, 'auto'),
      onGo: (_first: number, last: number): void => writer.resumeAt(last),
    };
    this.run = { first: series.last, stops: new StopFinder(series, series.last, listener, this.autoPause) };
  }

  private breakOff(kind: Pause['kind']): void {
    if (!this.run) return;
    this.run.stops.finish(this.series.last);
    this.run = null;
    this.writer.pauseAt(this.series.last, kind);
  }
}
