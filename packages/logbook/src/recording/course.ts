import { refineSteps } from '@bike/core/estimate/refine';
import type { Progress, Totals } from '@bike/core/recorder/recorder';
import { RideDraft } from '@bike/core/recorder/ride-draft';
import type { DraftSize } from '@bike/core/recorder/ride-draft';
import type { LogEntry } from '@bike/core/recorder/ride-log';
import { Stage } from '@bike/core/recorder/stage';
import type { Seam, Until } from '@bike/core/recorder/stage';
import { decodeTrack, encodeTrack } from '@bike/core/track/codec';
import type { Lap } from '@bike/core/track/marks';
import type { Ride } from '@bike/core/track/ride';
import type { Pace } from '@bike/core/pace';
import { finishPaced } from '@bike/core/track/steps';
import { fromByteArray, toByteArray } from 'base64-js';
import { pacer } from '../pace.ts';
import type { Journal } from './journal.ts';

/** A stage is made anew in a few milliseconds, and what it keeps is more than auto-pause ever revises. */
const SETTLE_AT_EVENTS = 1_000;
const KEPT_EVENTS = 300;
/** So that the ride can go on for some hours before its columns are copied. */
const SPARE_POINTS = 30_000;

/** Where a stage begins, and how much of the ride lies before it. */
interface Joint {
  readonly seam: Seam | null;
  readonly size: DraftSize;
}

const START: Joint = { seam: null, size: { points: 0, pauses: 0 } };

export interface Ending extends Totals {
  readonly pointCount: number;
  readonly piece: Ride;
  /** Not yet cut to the track. */
  readonly laps: readonly Lap[];
  /** How much of the settled ride comes before `piece`. */
  readonly after: DraftSize;
}

/**
 * The ride that a journal's log gives: settled stages, which are stored, and the stage under way. So a fix, a relaunch
 * and Stop each go through minutes of the log, however many days it holds.
 */
export class Course {
  stage: Stage;
  private readonly journal: Journal;
  private draft: RideDraft;
  /** Of every stage. After a relaunch it is null until the track has been read. */
  private joints: Joint[] | null;
  /** The points before the draft's first, while the track has not been read. */
  private unreadPoints: number;
  private loading: Promise<void> | null = null;

  private constructor(journal: Journal, seam: Seam | null, entries: readonly LogEntry[], points: number) {
    this.journal = journal;
    this.draft = new RideDraft();
    this.stage = new Stage(seam, entries, this.draft);
    this.joints = seam ? null : [START];
    this.unreadPoints = Math.max(points - 1, 0);
  }

  static async open(journal: Journal): Promise<Course> {
    const last = await journal.lastStage();
    const pace = pacer();
    let course: Course | null = null;
    for await (const entries of journal.entriesFrom(last?.endSeq ?? 0)) {
      if (course) await course.add(entries);
      else course = new Course(journal, last?.seam ?? null, entries, last?.pointCount ?? 0);
      await pace();
    }
    return course as Course;
  }

  get isTrackLoading(): boolean {
    return this.joints === null;
  }

  progress(): Progress {
    return this.stage.progress();
  }

  async add(entries: readonly LogEntry[]): Promise<void> {
    this.stage.add(entries);
    if (!this.stage.hasGrownBy(SETTLE_AT_EVENTS)) return;
    // A seam would close the door on stragglers that cannot be taken in yet.
    if (await this.takeInStragglers()) this.settle();
  }

  /** Reads the settled part of the track, a little at a time. Fixes may be added meanwhile. */
  loadTrack(): Promise<void> {
    if (this.joints) return Promise.resolve();
    return (this.loading ??= this.readStages().finally(() => (this.loading = null)));
  }

  /** Needs the track loaded. */
  async ending(until: Until): Promise<Ending> {
    await this.takeInStragglers();
    const joints = this.joints ?? [];
    const stopAtMs = until === 'stop' ? this.progress().stop?.atMs : undefined;
    const index = jointBefore(joints, stopAtMs ?? Infinity);
    const { seam, size } = joints[index];
    const isCurrent = index === joints.length - 1;
    const stage = isCurrent
      ? this.stage
      : new Stage(seam, await this.entriesOf(seam, joints[index + 1].seam));
    const ending = stage.ending(until);
    return { ...ending, after: size, pointCount: Math.max(size.points - 1, 0) + ending.piece.track.length };
  }

  /** Needs the track loaded. */
  async finished(until: Until, pace: Pace): Promise<Ride> {
    const { piece, after, pointCount } = await this.ending(until);
    await pace();
    const whole = new RideDraft(pointCount);
    whole.addPiece(this.draft.pieceBetween(START.size, after));
    whole.addPiece(piece);
    return finishPaced(refineSteps({ track: whole.builder.build(), pauses: whole.pauses }), pace);
  }

  private settle(): void {
    const settled = this.stage.settle(KEPT_EVENTS);
    if (!settled) return;
    const { piece, size, seam, next } = settled;
    this.journal.appendStage({
      endSeq: seam.seq,
      seam,
      pointCount: this.unreadPoints + size.points,
      pauses: piece.pauses,
      track: encodeTrack(piece.track).map((chunk) => fromByteArray(chunk)),
    });
    this.joints?.push({ seam, size });
    this.stage = next;
  }

  /** Opens the settled stages again that late fixes belong in. False if that must wait for the track. */
  private async takeInStragglers(): Promise<boolean> {
    const fromMs = this.stage.stragglersFromMs();
    const { joints } = this;
    if (fromMs === null || !joints) return fromMs === null;
    const index = jointBefore(joints, fromMs);
    const { seam, size } = joints[index];
    const entries = await this.entriesOf(seam, null);
    joints.length = index + 1;
    this.journal.dropStagesAfter(seam?.seq ?? 0);
    this.draft.truncate(size);
    this.stage = new Stage(seam, entries, this.draft);
    return true;
  }

  private async entriesOf(from: Seam | null, to: Seam | null): Promise<LogEntry[]> {
    const pages: LogEntry[][] = [];
    for await (const page of this.journal.entriesFrom(from?.seq ?? 0)) {
      pages.push(page.filter(({ seq }) => !to || seq <= to.seq));
      if (to && page.some(({ seq }) => seq >= to.seq)) break;
    }
    return pages.flat();
  }

  private async readStages(): Promise<void> {
    const pace = pacer();
    const draft = new RideDraft(this.unreadPoints + SPARE_POINTS);
    const joints = [START];
    for (let seq = 0; seq !== this.stage.seam?.seq;) {
      const stages = await this.journal.stagesAfter(seq);
      if (stages.length === 0) throw new Error('A stage of the ride is missing.');
      for (const { endSeq, seam, pauses, track } of stages) {
        draft.addPiece({ track: decodeTrack(track.map((chunk) => toByteArray(chunk))), pauses });
        joints.push({ seam, size: draft.size });
        seq = endSeq;
        await pace();
      }
    }
    this.draft = draft;
    this.stage = new Stage(this.stage.seam, this.stage.entries, draft);
    this.joints = joints;
    this.unreadPoints = 0;
  }
}

function jointBefore(joints: readonly Joint[], atMs: number): number {
  return joints.findLastIndex(({ seam }) => !seam || seam.atMs < atMs);
}
