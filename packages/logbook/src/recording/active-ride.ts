import type { Fix } from '@bike/core/recorder/fix';
import type { Mark, Recorder } from '@bike/core/recorder/recorder';
import { recorderOf } from '@bike/core/recorder/ride-log';
import type { Ride } from '@bike/core/track/ride';
import type { Clock } from '../clock.ts';
import type { Context } from '../context.ts';
import { tripIdAt } from '../trips/trip-id.ts';
import { Journal } from './journal.ts';
import type { LiveRide } from './live-ride.ts';
import type { DemoRide } from './ports.ts';
import type { Session } from './schema.ts';

type Press = Exclude<Mark['kind'], 'interruption'>;

/**
 * A ride's journal, with a recorder that follows it for the screen. That recorder skips a fix that comes late,
 * so no batch costs more than its size; the saved ride is made from the whole journal.
 */
export class ActiveRide {
  readonly journal: Journal;
  isRecovered = false;
  private readonly recorder: Recorder;
  private readonly clock: Clock;
  private heardAtMs: number | null = null;
  /** After Stop the screen stands still, and fixes wait here for a Resume. */
  private readonly unshown: Fix[] = [];
  /** Stop shows the ride and Save stores it, and going through a day's journal once is enough for both. */
  private lastFinished: { readonly session: Session; readonly ride: Ride } | null = null;

  private constructor(journal: Journal, recorder: Recorder, clock: Clock) {
    this.journal = journal;
    this.recorder = recorder;
    this.clock = clock;
  }

  static async begin({ db, clock, settings, newId }: Context, demo?: DemoRide): Promise<ActiveRide> {
    // A demo ride is dated so that it ends about now.
    const startedAtMs = clock.nowMs() - (demo?.durationMs ?? 0);
    const session: Session = {
      tripId: tripIdAt(startedAtMs, newId()),
      startedAtMs,
      stoppedAtMs: null,
      timeZone: clock.timeZone(),
      isDemo: demo !== undefined,
      marks: settings.current().autoPause ? [] : [{ kind: 'auto-pause-off', atMs: startedAtMs }],
    };
    return new ActiveRide(await Journal.begin(db, session), recorderOf({ ...session, fixes: [] }), clock);
  }

  /** Writes nothing, so it works on a full disk. The interruption is committed with the next fix or press. */
  static async recover({ db, clock }: Context): Promise<ActiveRide | null> {
    const journal = await Journal.find(db);
    if (!journal) return null;
    const ride = new ActiveRide(journal, recorderOf(await journal.read()), clock);
    ride.isRecovered = true;
    ride.mark({ kind: 'interruption', atMs: ride.lastFixMs(), relaunchedAtMs: ride.nowMs() });
    return ride;
  }

  /** Fix times can run ahead of the device's clock, and a press always follows the fixes that came before it. */
  nowMs(): number {
    const { isDemo, marks } = this.journal.session;
    return Math.max(isDemo ? 0 : this.clock.nowMs(), this.lastFixMs(), marks.at(-1)?.atMs ?? 0);
  }

  async add(fixes: readonly Fix[]): Promise<void> {
    if (fixes.some(this.isBeforeStop)) this.lastFinished = null;
    await this.journal.commit(fixes);
    for (const fix of fixes) this.unshown.push(fix);
    this.catchUp();
  }

  async setPaused(isPaused: boolean): Promise<void> {
    if (isPaused !== (this.recorder.progress().state === 'paused'))
      await this.press(isPaused ? 'pause' : 'resume');
  }

  async setAutoPause(isOn: boolean): Promise<void> {
    if (isOn !== this.recorder.autoPause) await this.press(isOn ? 'auto-pause-on' : 'auto-pause-off');
  }

  setStopped(isStopped: boolean): Promise<void> {
    const { session } = this.journal;
    const stoppedAtMs = isStopped ? (session.stoppedAtMs ?? this.nowMs()) : null;
    this.journal.session = { ...session, stoppedAtMs };
    this.isRecovered = false;
    this.catchUp();
    return this.journal.commit();
  }

  /** The ride up to Stop. */
  async finished(): Promise<Ride> {
    const { session } = this.journal;
    if (this.lastFinished?.session !== session) {
      const log = await this.journal.read();
      const ride = recorderOf({ ...log, fixes: log.fixes.filter(this.isBeforeStop) }).finish();
      this.lastFinished = { session, ride };
    }
    return this.lastFinished.ride;
  }

  live(followedTripId: string | null): LiveRide {
    const { tripId, startedAtMs, stoppedAtMs, isDemo } = this.journal.session;
    const progress = this.recorder.progress();
    return {
      ...progress,
      ...{ tripId, followedTripId, startedAtMs, isDemo },
      state: stoppedAtMs === null ? progress.state : 'stopping',
      elapsedUntilMs: stoppedAtMs ?? (isDemo ? this.nowMs() : null),
      heardAtMs: this.heardAtMs,
      isRecovered: this.isRecovered,
      storageProblem: this.journal.problem,
    };
  }

  private readonly isBeforeStop = ({ timeMs }: Fix): boolean =>
    timeMs <= (this.journal.session.stoppedAtMs ?? Infinity);

  private catchUp(): void {
    if (this.journal.session.stoppedAtMs !== null) return;
    const before = this.recorder.lastFix;
    for (const fix of this.unshown.splice(0)) this.recorder.addFix(fix);
    if (this.recorder.lastFix !== before) this.heardAtMs = this.clock.nowMs();
  }

  private lastFixMs(): number {
    return this.recorder.lastFix?.timeMs ?? this.journal.session.startedAtMs;
  }

  private press(kind: Press): Promise<void> {
    this.mark({ kind, atMs: this.nowMs() });
    return this.journal.commit();
  }

  private mark(mark: Mark): void {
    const { session } = this.journal;
    this.journal.session = { ...session, marks: [...session.marks, mark] };
    this.recorder.addMark(mark);
  }
}
