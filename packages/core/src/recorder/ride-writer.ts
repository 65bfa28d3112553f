import { metresBetween } from '../geo/positions.ts';
import { MIN_PAUSE_MS } from '../pauses/thresholds.ts';
import { TrackBuilder } from '../track/builder.ts';
import type { Pause, Ride } from '../track/ride.ts';
import { positionOf } from '../track/track.ts';
import type { FixSeries } from './fix-series.ts';

const POINT_EVERY_M = 5;
const POINT_EVERY_MS = 2_000;
/** At a reported speed under this, 5 m before the 2 s are up can only be jitter. */
const BY_TIME_UNDER_MPS = POINT_EVERY_M / (POINT_EVERY_MS / 1000);

interface OpenPause {
  readonly first: number;
  readonly kind: Pause['kind'];
}

/** Turns a series of fixes into a thinned track with pauses. A backdated pause takes points back. */
export class RideWriter {
  private readonly pauses: Pause[] = [];
  private readonly series: FixSeries;
  private readonly builder = new TrackBuilder();
  /** For each point of the track: which fix it is, and the distance up to it. */
  private readonly kept: number[] = [];
  private readonly distancesM: number[] = [];
  private nextFix = 0;
  private closedPausesMs = 0;
  private open: OpenPause | null = null;

  constructor(series: FixSeries) {
    this.series = series;
  }

  get isPaused(): boolean {
    return this.open !== null;
  }

  get distanceM(): number {
    return this.distancesM.at(-1) ?? 0;
  }

  get movingMs(): number {
    const { timeMs, last } = this.series;
    return last < 0 ? 0 : timeMs[this.open?.first ?? last] - timeMs[0] - this.closedPausesMs;
  }

  /** A pause that is still open lasts until the latest fix. */
  ride(): Ride {
    const open = this.open ? [this.pauseUntil(this.open, this.series.last)] : [];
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

  pauseAt(index: number, kind: Pause['kind']): void {
    this.endAt(index);
    const previous = this.pauses.at(-1);
    if (previous?.endMs !== this.series.timeMs[index]) {
      this.open = { first: index, kind };
      return;
    }
    // Nothing was ridden since the last pause, so that one goes on.
    const keepsKind = kind === 'auto' || previous.kind === 'manual';
    this.reopen(previous, keepsKind ? previous.kind : kind);
  }

  /** Forgets the fixes after `index`. A pause that reached past it ends there. */
  rewindTo(index: number): void {
    const previous = this.pauses.at(-1);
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
    if (index === open.first) return;
    const pause = this.pauseUntil(open, index);
    const durationMs = pause.endMs - pause.startMs;
    // The second or so of a leap is a gap in the line, but the rider did not stop.
    if (pause.kind !== 'auto' || durationMs >= MIN_PAUSE_MS) {
      this.pauses.push(pause);
      this.closedPausesMs += durationMs;
    }
    this.builder.startSegment();
    this.keep(index, 0);
  }

  private reopen(latest: Pause, kind: Pause['kind']): void {
    this.pauses.pop();
    this.closedPausesMs -= latest.endMs - latest.startMs;
    const first = this.series.timeMs.lastIndexOf(latest.startMs);
    this.takeBackAfter(first);
    this.open = { first, kind };
  }

  private pauseUntil({ first, kind }: OpenPause, last: number): Pause {
    const { timeMs } = this.series;
    return { ...positionOf(this.series, first), startMs: timeMs[first], endMs: timeMs[last], kind };
  }

  private keepOnce(index: number): void {
    const previous = this.kept[this.kept.length - 1];
    if (previous < index) this.keep(index, metresBetween(this.series, previous, index));
  }

  private keep(index: number, stepM: number): void {
    this.distancesM.push(this.distanceM + stepM);
    this.kept.push(index);
    this.builder.addPoint(this.series.pointAt(index));
  }

  private takeBackAfter(index: number): void {
    const length = this.kept.findLastIndex((kept) => kept <= index) + 1;
    this.kept.length = length;
    this.distancesM.length = length;
    this.builder.truncate(length);
  }
}
