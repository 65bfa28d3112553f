import type { Arrival, Press, Sample } from '@bike/core/recorder/ride-log';
import type { Clock } from '../clock.ts';
import type { Context } from '../context.ts';
import { lapLengthOf } from '../settings/values.ts';
import { tripIdAt } from '../trips/trip-id.ts';
import { Course } from './course.ts';
import { Journal } from './journal.ts';
import type { ArrivedSample } from './journal.ts';
import type { LiveRide } from './live-ride.ts';
import type { DemoRide } from './ports.ts';
import type { Session } from './schema.ts';
import type { RideLabels } from './schema.ts';
import { WheelLog } from './wheel-log.ts';

const EVENTS_FOR_CLOCK = 10;
/** A smaller difference is the time that delivery takes, and the elapsed time must not flicker with it. */
const CLOCK_WAS_SET_MS = 15_000;

/** The ride under way: it logs fixes and presses, and shows what they make. */
export class ActiveRide {
  readonly journal: Journal;
  readonly course: Course;
  isRecovered = false;
  private readonly clock: Clock;
  private heardAtMs: number | null = null;
  private readonly wheel = new WheelLog();

  private constructor(journal: Journal, course: Course, clock: Clock) {
    this.journal = journal;
    this.course = course;
    this.clock = clock;
  }

  static async begin(
    { db, clock, settings, newId }: Context,
    { demo, isIndoor }: { demo?: DemoRide; isIndoor: boolean },
  ): Promise<ActiveRide> {
    // A demo ride is dated so that it ends about now.
    const startedAtMs = clock.nowMs() - (demo?.durationMs ?? 0);
    const session: Session = {
      tripId: tripIdAt(startedAtMs, newId()),
      startedAtMs,
      timeZone: clock.timeZone(),
      isDemo: demo !== undefined,
      draftName: null,
      draftLabels: null,
    };
    const presses: Press[] = settings.current().autoPause ? ['start'] : ['start', 'auto-pause-off'];
    if (isIndoor) presses.push('indoors');
    const opening: Sample[] = presses.map((kind) => ({ kind }));
    const lengthM = lapLengthOf(settings.current());
    if (lengthM !== null) opening.push({ kind: 'lap-length', lengthM });
    const samples = opening.map((sample) => ({
      ...sample,
      arrivedAtMs: startedAtMs,
      uptimeMs: clock.uptimeMs(),
    }));
    const journal = await Journal.begin(db, session, samples);
    return new ActiveRide(journal, await Course.open(journal), clock);
  }

  /** Writes nothing, so it works on a full disk. The relaunch is committed with the next fix or press. */
  static async recover({ db, clock }: Context): Promise<ActiveRide | null> {
    const journal = await Journal.find(db);
    if (!journal) return null;
    const ride = new ActiveRide(journal, await Course.open(journal), clock);
    ride.isRecovered = true;
    await ride.course.add(journal.append([ride.pressNow('relaunch')]));
    return ride;
  }

  /** The time line's present. */
  latestMs(): number {
    return this.course.progress().lastFix?.timeMs ?? this.course.stage.startMs;
  }

  hasRiddenSinceStop(): boolean {
    const { stop, hasRiddenOff } = this.course.progress();
    return stop !== null && hasRiddenOff;
  }

  async add(samples: readonly ArrivedSample[]): Promise<void> {
    const before = this.latestMs();
    const { lastFix, isIndoor, state } = this.course.progress();
    const wasUnheard = lastFix === null;
    if (!isIndoor) this.wheel.see(samples);
    await this.log(isIndoor ? this.wheel.withIndoorFixes(samples, lastFix) : samples);
    const isNews = wasUnheard ? this.course.progress().lastFix !== null : this.latestMs() !== before;
    if (isNews) this.heardAtMs = this.clock.nowMs();
    // The track bridges a silence only from a fix of this launch, and never in a pause.
    if (isNews || this.heardAtMs === null || state === 'paused') this.wheel.forgetUnplaced();
  }

  async setPaused(isPaused: boolean): Promise<void> {
    const { state, stop } = this.course.progress();
    if (!stop && isPaused !== (state === 'paused')) await this.press(isPaused ? 'pause' : 'resume');
  }

  async setAutoPause(isOn: boolean): Promise<void> {
    if (isOn !== this.course.progress().autoPause)
      await this.press(isOn ? 'auto-pause-on' : 'auto-pause-off');
  }

  async setLapLength(lengthM: number | null): Promise<void> {
    if (lengthM !== this.course.progress().lapLengthM)
      await this.log([{ kind: 'lap-length', lengthM, ...this.arrivalNow() }]);
  }

  async endLap(): Promise<void> {
    if (!this.course.progress().stop) await this.press('lap');
  }

  async setStopped(isStopped: boolean): Promise<void> {
    this.isRecovered = false;
    if (isStopped !== (this.course.progress().stop !== null))
      await this.press(isStopped ? 'stop' : 'carry-on');
  }

  setDraftLabels(labels: Partial<RideLabels>): Promise<void> {
    const { session } = this.journal;
    this.journal.session = { ...session, draftLabels: { ...session.draftLabels, ...labels } };
    return this.journal.commit();
  }

  setDraftName(draftName: string): Promise<void> {
    this.journal.session = { ...this.journal.session, draftName };
    return this.journal.commit();
  }

  live(followedTripId: string | null): LiveRide {
    const { tripId, isDemo, draftName } = this.journal.session;
    const { stop, autoPause: _, lapLengthM: __, ...progress } = this.course.progress();
    const startedAtMs = this.startOnDeviceClockMs();
    const endMs = stop?.atMs ?? (isDemo ? this.latestMs() : null);
    return {
      ...progress,
      ...{ tripId, followedTripId, startedAtMs, isDemo, draftName },
      distanceM: progress.distanceM + this.wheel.unplaced.distanceM,
      movingS: progress.movingS + Math.round(this.wheel.unplaced.movingS),
      ...(stop && { state: 'stopping', distanceM: stop.distanceM, movingS: stop.movingS, speedMps: 0 }),
      riddenSinceStopM: stop && progress.hasRiddenOff ? Math.max(progress.distanceM - stop.distanceM, 0) : 0,
      elapsedUntilMs: endMs === null ? null : startedAtMs + endMs - this.course.stage.startMs,
      lastFix: progress.isIndoor ? null : progress.lastFix,
      heardAtMs: this.heardAtMs,
      wheel: this.wheel.latest,
      isRecovered: this.isRecovered,
      isTrackLoading: this.course.isTrackLoading,
      storageProblem: this.journal.problem,
    };
  }

  private startOnDeviceClockMs(): number {
    const { events, startMs } = this.course.stage;
    const { startedAtMs } = this.journal.session;
    const lagsMs = events.slice(-EVENTS_FOR_CLOCK).map(({ entry, atMs, mark }) => {
      const placedAtMs = mark?.kind === 'interruption' ? mark.relaunchedAtMs : atMs;
      return (entry.arrivedAtMs ?? NaN) - placedAtMs;
    });
    const byFixesMs = startMs + Math.min(...lagsMs);
    return Number.isFinite(byFixesMs) && Math.abs(byFixesMs - startedAtMs) > CLOCK_WAS_SET_MS
      ? byFixesMs
      : startedAtMs;
  }

  private pressNow(kind: Press): ArrivedSample {
    return { kind, ...this.arrivalNow() };
  }

  private arrivalNow(): Omit<Arrival, 'seq'> {
    return { arrivedAtMs: this.clock.nowMs(), uptimeMs: this.clock.uptimeMs() };
  }

  private press(kind: Press): Promise<void> {
    return this.log([this.pressNow(kind)]);
  }

  private async log(samples: readonly ArrivedSample[]): Promise<void> {
    const entries = this.journal.append(samples);
    await this.journal.commit();
    await this.course.add(entries);
    if (!this.journal.problem) await this.journal.commit();
  }
}
