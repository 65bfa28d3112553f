import { JitterMeter } from '../estimate/jitter-meter.ts';
import { metresBetween } from '../geo/positions.ts';
import { MIN_PAUSE_MS } from '../pauses/thresholds.ts';
import type { Pause, Ride } from '../track/ride.ts';
import { positionOf } from '../track/track.ts';
import type { FixSeries } from './fix-series.ts';
import type { Fix } from './fix.ts';
import type { RideDraft } from './ride-draft.ts';

const POINT_EVERY_M = 5;
const POINT_EVERY_MS = 2_000;
/** At a reported speed under this, 5 m before the 2 s are up can only be jitter. */
const BY_TIME_UNDER_MPS = POINT_EVERY_M / (POINT_EVERY_MS / 1000);

/** `standing` is a standstill with auto-pause off: it takes no points, and leaves no pause. */
export type Halt = Pause['kind'] | 'standing';

interface OpenPause {
  readonly first: number;
  readonly kind: Halt;
}

/** What one writer hands to the next. */
export interface WriterCarry {
  /** The track's last point, and the latest fix if that is another. */
  readonly fixes: readonly Fix[];
  /** Both up to the last point. */
  readonly distanceM: number;
  readonly movingMs: number;
  readonly openPause: Halt | null;
}

/** Turns a series of fixes into a thinned track with pauses. A backdated pause takes points back. */
export class RideWriter {
  private readonly pauses: Pause[];
  private readonly series: FixSeries;
  private readonly builder: RideDraft['builder'];
  /** What the draft held before this writer's first point, and is not its to revise. */
  private readonly before: { readonly points: number; readonly pauses: number; readonly movingMs: number };
  /** For each point of the track: which fix it is, and the distance up to it. */
  private readonly kept: number[] = [];
  private readonly distancesM: number[] = [];
  private readonly jitter: JitterMeter;
  private nextFix = 0;
  private closedPausesMs = 0;
  private open: OpenPause | null = null;

  /** With a `carry`, the series begins with its fixes and the draft ends with the first of them. */
  constructor(series: FixSeries, draft: RideDraft, carry: WriterCarry | null = null) {
    const { points, pauses } = draft.size;
    this.series = series;
    this.builder = draft.builder;
    this.pauses = draft.pauses;
    this.before = { points: carry ? points - 1 : points, pauses, movingMs: carry?.movingMs ?? 0 };
    this.jitter = new JitterMeter(this.before.points);
    if (!carry) return;
    this.kept.push(0);
    this.distancesM.push(carry.distanceM);
    this.nextFix = carry.fixes.length;
    this.open = carry.openPause && { first: 0, kind: carry.openPause };
  }

  /** Null before the first point. */
  carry(): WriterCarry | null {
    const { series } = this;
    const point = this.kept.at(-1);
    if (point === undefined) return null;
    return {
      fixes: [...new Set([point, series.last])].map((index) => series.fixes[index]),
      distanceM: this.distanceM,
      movingMs: this.movingMsUntil(point),
      openPause: this.open?.kind ?? null,
    };
  }

  get halt(): Halt | null {
    return this.open?.kind ?? null;
  }

  /** As it will be once the points are smoothed. */
  get distanceM(): number {
    const { builder } = this;
    return (this.distancesM.at(-1) ?? 0) - this.jitter.jitterM(builder.length, () => builder.build());
  }

  get movingMs(): number {
    const { last } = this.series;
    return last < 0 ? 0 : this.movingMsUntil(this.open && this.halt !== 'standing' ? this.open.first : last);
  }

  /** A pause that is still open lasts until the latest fix. */
  ride(): Ride {
    const { first = 0, kind = 'standing' } = this.open ?? {};
    const open = kind === 'standing' ? [] : [this.pauseBetween(first, this.series.last, kind)];
    return { track: this.builder.build(), pauses: this.pauses.concat(open) };
  }

  /** Takes a point every 5 m or 2 s, up to fix `to`. It does nothing in a pause. */
  rideTo(to: number): void {
    if (this.open) return;
    const { series, kept } = this;
    for (; this.nextFix <= to; this.nextFix++) {
      const index = this.nextFix;
      // Without the last fix before it, a silence would look longer in the track than it was.
      if (series.timeMs[index] - series.timeMs[index - 1] > POINT_EVERY_MS) this.keepOnce(index - 1);
      const previous = kept[kept.length - 1] ?? index;
      const stepM = metresBetween(series, previous, index);
      const isJitter = series.speedMps[index] > 0 && series.speedMps[index] < BY_TIME_UNDER_MPS;
      const isFar = stepM >= POINT_EVERY_M && !isJitter;
      const isLate = series.timeMs[index] - series.timeMs[previous] >= POINT_EVERY_MS;
      if (isFar || isLate || kept.length === 0) this.keep(index, stepM);
    }
  }

  /** Makes fix `index` the track's last point. */
  endAt(index: number): void {
    this.rideTo(index);
    this.takeBackAfter(index);
    this.keepOnce(index);
  }

  pauseAt(index: number, kind: Halt): void {
    this.endAt(index);
    const previous = this.latestPause();
    if (kind === 'standing' || previous?.endMs !== this.series.timeMs[index]) {
      this.open = { first: index, kind };
      return;
    }
    // Nothing was ridden since the last pause, so that one goes on.
    const keepsKind = kind === 'auto' || previous.kind === 'manual';
    this.reopen(previous, keepsKind ? previous.kind : kind);
  }

  /** Forgets the fixes after `index`. A pause that reached past it ends there. */
  rewindTo(index: number): void {
    const previous = this.latestPause();
    if (previous && previous.endMs > this.series.timeMs[index]) {
      this.reopen(previous, previous.kind);
      this.resumeAt(index);
    }
    this.endAt(index);
    this.nextFix = index + 1;
  }

  /** Resuming at the fix where the pause began leaves no trace of it. */
  resumeAt(index: number): void {
    const { open } = this;
    if (!open) return;
    this.open = null;
    this.nextFix = index + 1;
    if (index <= open.first) {
      this.nextFix = open.first + 1;
      return;
    }
    if (open.kind === 'standing') return this.keepOnce(index);
    const pause = this.pauseBetween(open.first, index, open.kind);
    const durationMs = pause.endMs - pause.startMs;
    // The second or so of a leap is a gap in the line, but the rider did not stop.
    if (pause.kind !== 'auto' || durationMs >= MIN_PAUSE_MS) {
      this.pauses.push(pause);
      this.closedPausesMs += durationMs;
    }
    this.builder.startSegment();
    this.keep(index, 0);
  }

  private movingMsUntil(index: number): number {
    const { timeMs } = this.series;
    return this.before.movingMs + timeMs[index] - timeMs[0] - this.closedPausesMs;
  }

  private latestPause(): Pause | undefined {
    return this.pauses.length > this.before.pauses ? this.pauses.at(-1) : undefined;
  }

  private reopen(latest: Pause, kind: Pause['kind']): void {
    this.pauses.pop();
    this.closedPausesMs -= latest.endMs - latest.startMs;
    const first = this.series.timeMs.lastIndexOf(latest.startMs);
    this.takeBackAfter(first);
    this.open = { first, kind };
  }

  private pauseBetween(first: number, last: number, kind: Pause['kind']): Pause {
    const { timeMs } = this.series;
    return { ...positionOf(this.series, first), startMs: timeMs[first], endMs: timeMs[last], kind };
  }

  private keepOnce(index: number): void {
    const previous = this.kept[this.kept.length - 1];
    if (previous < index) this.keep(index, metresBetween(this.series, previous, index));
  }

  private keep(index: number, stepM: number): void {
    this.distancesM.push((this.distancesM.at(-1) ?? 0) + stepM);
    this.kept.push(index);
    this.builder.addPoint(this.series.fixes[index]);
  }

  private takeBackAfter(index: number): void {
    const length = this.kept.findLastIndex((kept) => kept <= index) + 1;
    this.kept.length = length;
    this.distancesM.length = length;
    this.builder.truncate(this.before.points + length);
    this.jitter.forgetFrom(this.builder.length);
  }
}
