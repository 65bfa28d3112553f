import { latestHeightM } from '../estimate/barometer.ts';
import { MIN_TRIP_DISTANCE_M } from '../figures/figures.ts';
import type { LatLon } from '../geo/distance.ts';
import { StopFinder } from '../pauses/stop-finder.ts';
import type { Stops } from '../pauses/stop-finder.ts';
import type { Pause, Ride } from '../track/ride.ts';
import { FixSeries } from './fix-series.ts';
import { isUsable } from './fix.ts';
import type { Fix, SensedFix } from './fix.ts';
import { INDOOR_PAUSE_MS, IndoorStops } from './indoor.ts';
import { JumpFilter } from './jump-filter.ts';
import type { Outvote } from './jump-filter.ts';
import { withFullLaps, withPressedLap } from './lap-ends.ts';
import type { LapEnd } from './lap-ends.ts';
import { RideDraft } from './ride-draft.ts';
import { hasRiddenOff, watchAfter, watchFrom } from './ride-off.ts';
import type { RideOffWatch } from './ride-off.ts';
import { RideWriter } from './ride-writer.ts';
import type { WriterCarry } from './ride-writer.ts';
import { fixesThroughTunnel } from './tunnel.ts';

/** A relaunch that lost less than this did not interrupt the ride. */
const MIN_INTERRUPTION_MS = 5_000;
const OPENING_FIXES = 5;
const OPENING_MS = 60_000;
/** Enough to get clear of the spot at a walk. */
const MAX_HELD_FIXES = 180;

/** Something other than a fix that shapes the ride. It takes effect after the fixes up to `atMs`. */
export type Mark = { readonly atMs: number } & (
  | {
      readonly kind:
        'pause' | 'resume' | 'stop' | 'carry-on' | 'auto-pause-on' | 'auto-pause-off' | 'indoors' | 'lap';
    }
  | { readonly kind: 'lap-length'; readonly lengthM: number | null }
  /** The app was not running from `atMs` until `relaunchedAtMs`. */
  | { readonly kind: 'interruption'; readonly relaunchedAtMs: number }
);

export interface Totals {
  readonly distanceM: number;
  readonly movingS: number;
}

/** A Stop that has not been taken back, with the totals at that moment. */
export interface Stop extends Totals {
  readonly atMs: number;
  readonly watch: RideOffWatch;
}

/** What the rider's presses have left in force. */
interface Controls {
  readonly autoPause: boolean;
  readonly isIndoor: boolean;
  readonly manualPause: RideOffWatch | null;
  readonly stop: Stop | null;
  readonly deadUntilMs: number | null;
  readonly lapLengthM: number | null;
  readonly lapEnds: readonly LapEnd[];
}

/** What one recorder hands to the next, as plain data. */
export interface Carry {
  readonly controls: Controls;
  readonly lastFix: Fix | null;
  readonly writer: WriterCarry | null;
  /** Null between two unbroken runs of fixes. */
  readonly run: { readonly standsAt: LatLon | null } | null;
}

/** The ride so far, which goes on after Stop. A backdated pause revises the end of its track, so only the latest one is valid. */
export interface Progress extends Ride, Totals, Pick<Controls, 'lapLengthM' | 'lapEnds'> {
  readonly state: 'recording' | 'auto-paused' | 'paused';
  /** The latest good position, also in a pause. */
  readonly lastFix: Fix | null;
  readonly speedMps: number;
  readonly elevM: number | null;
  readonly autoPause: boolean;
  /** Its positions are those of an odometer, and no places. */
  readonly isIndoor: boolean;
  readonly stop: Stop | null;
  /** The rider has ridden on after Pause or Stop. */
  readonly hasRiddenOff: boolean;
}

/** Makes a ride of fixes and marks that come in time order, at a constant cost for each. */
export class Recorder {
  private lastFix: Fix | null = null;
  /** Fixes up to this time are past, and are ignored. */
  private seenUntilMs: number;
  private readonly draft: RideDraft;
  private readonly isCarriedOn: boolean;
  private series = new FixSeries();
  private writer: RideWriter;
  private readonly jumps = new JumpFilter();
  /** Null between two unbroken runs of fixes. */
  private run: { readonly first: number; readonly stops: Stops } | null = null;
  private controls: Controls = {
    autoPause: true,
    isIndoor: false,
    manualPause: null,
    stop: null,
    deadUntilMs: null,
    lapLengthM: null,
    lapEnds: [],
  };
  /** The fixes since a Stop that came in a manual pause. They count if the rider turns out to have ridden on. */
  private held: Fix[] = [];

  /** It ignores fixes before `fromMs`, and writes to the end of `draft`. */
  constructor(fromMs: number, draft = new RideDraft(), carry?: Carry) {
    this.seenUntilMs = fromMs - 1;
    this.draft = draft;
    this.isCarriedOn = !!carry?.writer;
    for (const fix of carry?.writer?.fixes ?? []) this.series.push(fix);
    this.writer = new RideWriter(this.series, draft, carry?.writer);
    if (!carry) return;
    this.controls = carry.controls;
    this.lastFix = carry.lastFix;
    if (this.isCarriedOn) this.jumps.judge(this.series.fixes[this.series.last]);
    const stops = carry.run && this.beginRun();
    if (carry.run?.standsAt) stops?.takeOver(0, this.series.last, carry.run.standsAt);
  }

  addFix(fix: SensedFix): void {
    if (fix.timeMs <= this.seenUntilMs || !isUsable(fix)) return;
    this.seenUntilMs = fix.timeMs;
    const { stop, manualPause } = this.controls;
    if (stop) this.set({ stop: { ...stop, watch: watchAfter(stop.watch, fix) } });
    if (manualPause) this.seeInPause(fix, manualPause);
    else this.judge(fix);
  }

  addMark(mark: Mark): void {
    const { stop, manualPause } = this.controls;
    if (mark.kind === 'interruption') {
      this.set({ deadUntilMs: mark.relaunchedAtMs });
    } else if (mark.kind === 'lap') {
      this.set({ lapEnds: withPressedLap(this.controls.lapEnds, { atMs: mark.atMs, ...this.totals() }) });
    } else if (mark.kind === 'lap-length') {
      this.set({ lapLengthM: mark.lengthM });
    } else if (mark.kind === 'indoors') {
      this.set({ isIndoor: true });
    } else if (mark.kind === 'pause') {
      this.breakOff('manual');
      this.jumps.forgetRejected();
      this.set({ manualPause: manualPause ?? watchFrom(this.lastFix) });
    } else if (mark.kind === 'stop') {
      this.set({ stop: stop ?? { atMs: mark.atMs, watch: watchFrom(this.lastFix), ...this.totals() } });
    } else if (mark.kind === 'resume' || mark.kind === 'carry-on') {
      if (manualPause) this.seenUntilMs = Math.max(this.seenUntilMs, mark.atMs);
      this.set({ manualPause: null, stop: mark.kind === 'resume' ? stop : null });
      this.held = [];
    } else {
      this.set({ autoPause: mark.kind === 'auto-pause-on' });
      this.run?.stops.finish(this.series.last);
      if (this.run) this.beginRun();
    }
  }

  totals(): Totals {
    return { distanceM: this.writer.distanceM, movingS: Math.round(this.writer.movingMs / 1000) };
  }

  progress(): Progress {
    const { run, writer, lastFix } = this;
    const { autoPause, isIndoor, manualPause, stop, lapLengthM, lapEnds } = this.controls;
    const ride = writer.ride();
    const isMoving = run && !writer.halt;
    return {
      ...{ lastFix, autoPause, isIndoor, stop, lapLengthM, lapEnds },
      state: manualPause ? 'paused' : run && !isMoving && autoPause ? 'auto-paused' : 'recording',
      speedMps: isMoving ? this.series.latestSpeedMps(run.first) : 0,
      elevM: latestHeightM(ride.track) ?? lastFix?.elevM ?? null,
      hasRiddenOff: hasRiddenOff(stop?.watch ?? manualPause),
      ...this.totals(),
      ...ride,
    };
  }

  carry(): Carry {
    const { controls, lastFix, run } = this;
    return { controls, lastFix, writer: this.writer.carry(), run: run && { standsAt: run.stops.spot } };
  }

  /** Ends the ride at its last accepted fix. Nothing may be added afterwards. */
  finish(): Ride {
    if (this.run) {
      this.run.stops.finish(this.series.last);
      this.writer.endAt(this.series.last);
    }
    const { track, pauses } = this.writer.ride();
    // A manual pause that Stop ended has no fix after it, and is no part of the trip.
    return { track, pauses: this.writer.halt ? pauses.slice(0, -1) : pauses };
  }

  private set(change: Partial<Controls>): void {
    this.controls = { ...this.controls, ...change };
  }

  private seeInPause(fix: Fix, watch: RideOffWatch): void {
    const { stop } = this.controls;
    this.lastFix = fix;
    this.set({ manualPause: hasRiddenOff(stop?.watch) ? null : watchAfter(watch, fix) });
    if (!stop) return;
    if (this.held.push(fix) > MAX_HELD_FIXES) this.held.shift();
    if (hasRiddenOff(stop.watch)) for (const held of this.held.splice(0)) this.judge(held);
  }

  private judge(fix: Fix): void {
    const verdict = this.jumps.judge(fix);
    if (verdict === 'accept') this.accept(fix);
    else if (verdict !== 'reject') this.yieldTo(verdict);
  }

  private wasDeadAfter(timeMs: number): boolean {
    return timeMs <= (this.controls.deadUntilMs ?? -Infinity);
  }

  private accept(fix: SensedFix): void {
    const { series } = this;
    const previousMs = series.timeMs[series.last];
    if (this.wasDeadAfter(previousMs) && fix.timeMs - previousMs >= MIN_INTERRUPTION_MS) {
      this.breakOff('interrupted');
    } else if (this.controls.isIndoor && fix.timeMs - previousMs >= INDOOR_PAUSE_MS) {
      this.breakOff('auto');
    }
    if (!fix.inSilence) return this.write(fix);
    const exit = { ...fix, inSilence: undefined };
    const tunnel = this.run ? fixesThroughTunnel(series.fixes, exit, fix.inSilence) : [];
    for (const each of [...tunnel, exit]) this.write(each);
  }

  private write(fix: SensedFix): void {
    const { series, writer } = this;
    const from =
      this.controls.lapLengthM === null ? null : { atMs: series.timeMs[series.last], ...this.totals() };
    series.push(fix);
    this.lastFix = fix;
    if (this.run) {
      // A standstill takes no points, and indoors those hold the recovery between two efforts.
      if (this.controls.autoPause || !this.controls.isIndoor) this.run.stops.see(series.last);
      // With auto-pause off, a silence is a pause only while it lasts.
      if (!this.controls.autoPause && writer.halt === 'auto') this.standFrom(series.last);
    } else {
      writer.resumeAt(series.last);
      this.beginRun();
    }
    writer.rideTo(series.last);
    if (from) this.endFullLaps(from, fix.timeMs);
  }

  private endFullLaps(from: LapEnd, atMs: number): void {
    const { lapEnds, lapLengthM } = this.controls;
    const ends = withFullLaps(lapEnds, lapLengthM ?? Infinity, from, { atMs, ...this.totals() });
    if (ends !== lapEnds) this.set({ lapEnds: ends });
  }

  private standFrom(index: number): void {
    this.writer.resumeAt(index);
    this.writer.pauseAt(index, 'standing');
  }

  private yieldTo({ fixes, spikeLength }: Outvote): void {
    const { run } = this;
    const lastTrusted = this.series.last - spikeLength;
    // A tunnel that led to the spike goes with it.
    const beforeSpike = this.series.fixes.findLastIndex((fix, i) => i <= lastTrusted && !fix.isInTunnel);
    if (this.isOpening()) {
      this.series = new FixSeries();
      this.draft.truncate({ points: 0, pauses: 0 });
      this.writer = new RideWriter(this.series, this.draft);
      this.run = null;
    } else if (run && spikeLength > 0 && beforeSpike >= run.first) {
      run.stops.finish(this.series.last);
      this.writer.rewindTo(beforeSpike);
      this.series.dropAfter(beforeSpike);
      this.beginRun();
    } else {
      this.breakOff(this.wasDeadAfter(this.series.timeMs[this.series.last]) ? 'interrupted' : 'auto');
    }
    for (const fix of fixes) this.accept(fix);
  }

  /** A cached position may repeat for a while before the receiver has its own. */
  private isOpening(): boolean {
    const { timeMs, last } = this.series;
    if (this.isCarriedOn) return false;
    if (last < OPENING_FIXES) return true;
    return this.writer.distanceM < MIN_TRIP_DISTANCE_M && timeMs[last] - timeMs[0] < OPENING_MS;
  }

  private beginRun(): Stops {
    const { series, writer } = this;
    const listener = {
      onStop: (first: number): void => writer.pauseAt(first, this.controls.autoPause ? 'auto' : 'standing'),
      onGo: (_first: number, last: number): void => writer.resumeAt(last),
      onSilence(before: number): void {
        if (writer.halt !== 'standing') return;
        writer.resumeAt(before);
        writer.pauseAt(before, 'auto');
      },
    };
    const stops = this.controls.isIndoor
      ? new IndoorStops(series, listener)
      : new StopFinder(series, series.last, listener);
    this.run = { first: series.last, stops };
    return stops;
  }

  private breakOff(kind: Pause['kind']): void {
    if (!this.run) return;
    this.run.stops.finish(this.series.last);
    this.run = null;
    this.writer.pauseAt(this.series.last, kind);
  }
}
