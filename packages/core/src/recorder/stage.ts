import type { Lap } from '../track/marks.ts';
import type { Ride } from '../track/ride.ts';
import { isUsable } from './fix.ts';
import { lapsEndingAt } from './lap-ends.ts';
import type { Sensed } from './fix.ts';
import { Gauges } from './gauges.ts';
import { Recorder } from './recorder.ts';
import type { Carry, Progress, Totals } from './recorder.ts';
import { RideDraft } from './ride-draft.ts';
import type { DraftSize } from './ride-draft.ts';
import { isReading } from './ride-log.ts';
import type { FixEntry, LogEntry } from './ride-log.ts';
import { chooseSeam } from './seam.ts';
import { CLOCK_TOLERANCE_MS } from './timeline/heard-fix.ts';
import { isRegular } from './timeline/threads.ts';
import { fixAt, timelineOf } from './timeline/timeline.ts';
import type { Anchor, RideEvent, Timeline } from './timeline/timeline.ts';

/** The fixes after an irregular one tell what it was, so the time line is made anew for each of so many. */
const FIXES_OF_DOUBT = 6;
/** Fewer late fixes than this are cached or stray, and no reason to go back. */
const MIN_STRAGGLERS = 3;

/** All that a stage needs to know of the ride before it. It is plain data, and is stored. */
export interface Seam extends Anchor {
  /** The stage's first entry. */
  readonly seq: number;
  /** Late fixes up to this entry were taken into the ride before the seam. */
  readonly checkedUntilSeq: number;
  readonly carry: Carry;
}

export interface Settled {
  /** What the stage added to the ride up to the seam. */
  readonly piece: Ride;
  readonly size: DraftSize;
  readonly seam: Seam;
  readonly next: Stage;
}

/** Where a ride ends: at a Stop that has not been taken back, or at its latest fix. */
export type Until = 'stop' | 'now';

/**
 * The last minutes of a ride, made from their part of the log into the end of a draft. A fix that is in order is
 * added in constant time. Anything else makes the stage anew, which is quick, as its past is settled when it grows.
 */
export class Stage {
  readonly seam: Seam | null;
  readonly entries: LogEntry[] = [];
  private readonly draft: RideDraft;
  private readonly base: DraftSize;
  private timeline!: Timeline;
  private recorder!: Recorder;
  private gauges!: Gauges;
  /** By the `seq` of each fix. */
  private readonly sensed = new Map<number, Sensed | undefined>();
  private doubtsLeft = 0;
  private lastTriedToSettleAt = 0;

  /** `entries` begin with the seam's, or without one with Start. `draft` ends at the seam, or is empty. */
  constructor(seam: Seam | null, entries: readonly LogEntry[], draft = new RideDraft()) {
    const joint = seam?.carry.writer?.fixes[0];
    if (joint && draft.size.points === 0) draft.builder.addPoint(joint);
    this.seam = seam;
    this.draft = draft;
    this.base = draft.size;
    for (const entry of entries) this.entries.push(entry);
    this.remake();
  }

  get startMs(): number {
    return this.timeline.startMs;
  }

  get events(): readonly RideEvent[] {
    return this.timeline.events;
  }

  add(entries: readonly LogEntry[]): void {
    let isInOrder = true;
    for (const entry of entries) {
      if (entry.kind === 'fix' && !isUsable(entry)) continue;
      this.entries.push(entry);
      if (isReading(entry)) {
        this.gauges.addReading(entry);
        continue;
      }
      const event = entry.kind === 'fix' ? this.nextInOrder(entry) : null;
      this.doubtsLeft = event ? this.doubtsLeft - 1 : FIXES_OF_DOUBT;
      isInOrder &&= this.doubtsLeft < 0;
      if (!event) continue;
      this.timeline.events.push(event);
      if (!isInOrder || event.mark) continue;
      this.noteSensed(event.entry, event.atMs);
      this.feed(this.recorder, event);
    }
    if (!isInOrder) this.remake();
  }

  progress(): Progress {
    return this.recorder.progress();
  }

  /** The time of the earliest of some fixes that came so late that they belong before the seam. */
  stragglersFromMs(): number | null {
    const { seam } = this;
    if (!seam) return null;
    const stragglers = this.events.filter(
      ({ atMs, entry }) => atMs < seam.atMs && atMs >= seam.startMs && entry.seq > seam.checkedUntilSeq,
    );
    return stragglers.length < MIN_STRAGGLERS ? null : stragglers[0].atMs;
  }

  /** Whether the stage has grown by `eventCount` since it began, or since `settle` last found no seam. */
  hasGrownBy(eventCount: number): boolean {
    return this.events.length - this.lastTriedToSettleAt >= eventCount;
  }

  /** Closes all but the last `keptEvents` or so. This stage is spent afterwards, unless the result is null. */
  settle(keptEvents: number): Settled | null {
    this.lastTriedToSettleAt = this.events.length;
    const { events, startMs } = this.timeline;
    const last = chooseSeam(events, keptEvents, this.progress(), this.seam?.atMs ?? startMs);
    if (last === null) return null;
    const { entry, atMs } = events[last];
    const carry = this.replay(events.slice(0, last + 1)).carry();
    const checkedUntilSeq = this.entries[this.entries.length - 1].seq;
    const seam: Seam = { seq: entry.seq, atMs, startMs, checkedUntilSeq, carry };
    const { size } = this.draft;
    const piece = this.draft.pieceBetween(this.base, size);
    const rest = this.entries.filter(({ seq }) => seq >= seam.seq);
    return { piece, size, seam, next: new Stage(seam, rest, this.draft) };
  }

  /** The ride's last piece, which joins on at the seam, and the whole ride's totals. The draft stays as it is. */
  ending(until: Until): Totals & { readonly piece: Ride; readonly laps: Lap[] } {
    const apart = new Stage(this.seam, this.entries);
    const isCut = until === 'stop' && apart.progress().stop !== null;
    const stop = apart.events.findLastIndex(({ mark }) => mark?.kind === 'stop');
    const ended = isCut ? apart.replay(apart.events.slice(0, Math.max(stop, 0))) : apart.recorder;
    const { lapEnds } = ended.progress();
    const piece = ended.finish();
    return { piece, ...ended.totals(), laps: lapsEndingAt(lapEnds, ended.totals()) };
  }

  private remake(): void {
    this.timeline = timelineOf(this.entries, this.seam);
    this.readGauges();
    this.recorder = this.replay(this.timeline.events);
  }

  private readGauges(): void {
    this.gauges = new Gauges();
    if (!this.entries.some(isReading)) return;
    const placedAtMs = new Map(this.events.map(({ entry, atMs }) => [entry, atMs]));
    for (const entry of this.entries) {
      const atMs = placedAtMs.get(entry);
      if (isReading(entry)) this.gauges.addReading(entry);
      else if (entry.kind === 'relaunch') this.gauges.forget();
      else if (entry.kind === 'fix' && atMs !== undefined) this.noteSensed(entry, atMs);
    }
  }

  private noteSensed(entry: FixEntry, atMs: number): void {
    this.sensed.set(entry.seq, this.gauges.sensedAt(entry, atMs));
  }

  private feed(recorder: Recorder, event: RideEvent): void {
    if (event.mark) recorder.addMark(event.mark);
    else recorder.addFix(fixAt(event.entry, event.atMs, this.sensed.get(event.entry.seq)));
  }

  private replay(events: readonly RideEvent[]): Recorder {
    const { seam, draft } = this;
    draft.truncate(this.base);
    const recorder = new Recorder(seam ? seam.atMs + 1 : this.startMs, draft, seam?.carry);
    for (const event of events) this.feed(recorder, event);
    return recorder;
  }

  /** The fix at its place, if it follows the latest one and nothing is amiss with either clock. */
  private nextInOrder(entry: FixEntry): RideEvent | null {
    const { events, intervalMs } = this.timeline;
    const latest = events.at(-1);
    if (!latest || latest.mark) return null;
    const stepMs = entry.timeMs - latest.entry.timeMs;
    const agrees = (clock: 'arrivedAtMs' | 'uptimeMs'): boolean =>
      Math.abs((entry[clock] ?? NaN) - (latest.entry[clock] ?? NaN) - stepMs) < CLOCK_TOLERANCE_MS;
    const isInOrder =
      isRegular(stepMs, intervalMs) || (stepMs > 0 && agrees('arrivedAtMs') && agrees('uptimeMs'));
    return isInOrder ? { entry, atMs: latest.atMs + stepMs } : null;
  }
}
