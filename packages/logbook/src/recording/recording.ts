import { MIN_TRIP_DISTANCE_M } from '@bike/core/figures/figures';
import { isUsable } from '@bike/core/recorder/fix';
import type { Fix, SensedFix } from '@bike/core/recorder/fix';
import type { Until } from '@bike/core/recorder/stage';
import type { LoggedReadings } from '@bike/core/sensors/readings';
import { Mutex } from 'async-mutex';
import { createBroadcast } from '../broadcast.ts';
import type { Context } from '../context.ts';
import type { Transaction } from '../db/database.ts';
import { RiderError } from '../errors.ts';
import { lapLengthOf } from '../settings/values.ts';
import type { Trip } from '../trips/trip.ts';
import { ActiveRide } from './active-ride.ts';
import { createFeed } from './feed.ts';
import { openFollowedTrip } from './followed-trip.ts';
import type { FollowManner } from './followed-trip.ts';
import { toSamples } from './intake.ts';
import type { Delivery } from './intake.ts';
import type { LiveRide } from './live-ride.ts';
import type { DemoWords, DeviceFix, RecordingPorts } from './ports.ts';
import { createPressureFeed } from './pressure-feed.ts';
import { createReadiness } from './readiness.ts';
import type { Readiness } from './readiness.ts';
import { cueChange } from './ride-cues.ts';
import type { RideLabels } from './schema.ts';
import { createSensorFeed } from './sensor-feed.ts';
import { prepareRecordedTrip, summariseRide } from './summary.ts';
import type { RideSummary } from './summary.ts';
import { createWatchdog, showsLife } from './watchdog.ts';

/** A ride from Start to a saved trip. Calls run one after the other, and one that is already done does nothing. */
export interface Recording {
  readonly readiness: Readiness;
  /** Null in a build without a demo ride. */
  readonly demoWords: DemoWords | null;
  readonly current: () => LiveRide | null;
  /** Fires after every batch of fixes and every press, also while no screen exists. */
  readonly subscribe: (listener: (ride: LiveRide | null) => void) => () => void;
  readonly followedTripId: () => string | null;
  /** Before or during a ride. It lasts until a ride is saved. */
  readonly follow: (tripId: string | null, manner?: FollowManner) => Promise<void>;
  /** An indoor ride is made from the sensors alone. */
  readonly start: (options?: { readonly demo?: boolean; readonly indoor?: boolean }) => Promise<void>;
  /** Resolves once the fixes are committed, or the live ride says why they are not. */
  readonly receive: (fixes: readonly (DeviceFix | Fix)[]) => Promise<void>;
  /** For fixes that come faster than they were ridden, so that the device's clock says nothing about them. */
  readonly playBack: (fixes: readonly SensedFix[]) => Promise<void>;
  /** For each packet of a sensor. `read` gives what all of them say, and is asked once a second. */
  readonly sense: (read: () => LoggedReadings) => void;
  readonly pause: () => Promise<void>;
  readonly resume: () => Promise<void>;
  readonly endLap: () => Promise<void>;
  /** Fixes are still logged until the ride is saved or discarded, so `carryOn` loses nothing. */
  readonly stop: () => Promise<void>;
  /** Takes a Stop back, and a Pause before it, or continues after a relaunch. Either way it asks the device for fixes afresh. */
  readonly carryOn: () => Promise<void>;
  readonly summary: () => Promise<RideSummary>;
  readonly setDraftName: (name: string) => Promise<void>;
  /** They last through Resume and a kill, and the trip is saved with them. */
  readonly setDraftLabels: (labels: Partial<RideLabels>) => Promise<void>;
  /** If the rider has ridden on since Stop, `until` must say whether that belongs to the trip. */
  readonly save: (name: string, options?: { readonly until?: Until }) => Promise<Trip>;
  /** A ride that is long enough to save goes to Recently deleted, with what was ridden since Stop. */
  readonly discard: () => Promise<void>;
  /** The system may keep location updates running for a ride that has ended. */
  readonly stopOrphanedUpdates: () => Promise<void>;
}

export async function createRecording(context: Context, ports: RecordingPorts): Promise<Recording> {
  const { db, clock, settings, trips, changes, cues } = context;
  const demoWords = (): DemoWords | null => ports.demoRide?.words ?? null;
  const naming = { ...context, demoWords };
  const mutex = new Mutex();
  const updates = createBroadcast<LiveRide | null>();
  const deliveries: Delivery[] = [];
  const pressure = createPressureFeed(ports.barometer, clock);
  const sensors = createSensorFeed(clock);
  const watchdog = createWatchdog(context);
  const feed = createFeed(ports, {
    onFixes: (fixes) => void receive(fixes),
    onDemoFixes: (fixes) => void playBack(fixes),
    onEnd: () => void stop(),
  });
  const followed = await openFollowedTrip(context, () => void publish());
  let active = await ActiveRide.recover(context);
  let live = active?.live(followed.id()) ?? null;
  // A failure shows when Stop needs the track, and tries again.
  if (live?.isTrackLoading) void active?.course.loadTrack().then(publish, () => undefined);

  function publish(): Promise<void> {
    const before = live;
    live = active?.live(followed.id()) ?? null;
    updates.announce(live);
    return cueChange(cues, before, live);
  }

  function change(work: (ride: ActiveRide) => Promise<void>): Promise<void> {
    return mutex.runExclusive(async () => {
      if (active) await work(active).finally(publish);
    });
  }

  async function withWholeRide<Result>(work: (ride: ActiveRide) => Promise<Result>): Promise<Result> {
    await active?.course.loadTrack();
    return mutex.runExclusive(() => {
      if (!active) throw new RiderError({ code: 'not-recording' });
      return work(active);
    });
  }

  async function listen(ride: ActiveRide): Promise<void> {
    await feed.start(ride);
    pressure.keepAlive();
    await watchdog.pushBack();
  }

  async function fallSilent(): Promise<void> {
    pressure.stop();
    sensors.stop();
    await feed.stop();
    await watchdog.stop();
  }

  /** `work` commits together with the end of the session, so the ride is always in exactly one place. */
  async function end(ride: ActiveRide, work: (tx: Transaction) => Promise<unknown>): Promise<void> {
    await context.room.free(() =>
      db.write(async (tx) => {
        await work(tx);
        await ride.journal.erase(tx);
        tx.afterCommit(() => (active = null));
      }),
    );
    await fallSilent();
    await publish();
  }

  function receive(fixes: readonly (DeviceFix | Fix)[]): Promise<void> {
    if (live?.isIndoor) return deliver([], []);
    if (active) pressure.keepAlive();
    if (!fixes.some(isUsable)) return deliver(fixes, []);
    return deliver(fixes, [...pressure.take(), ...sensors.take()]);
  }

  function sense(read: () => LoggedReadings): void {
    const due = live ? sensors.hear(read, !live.isIndoor) : [];
    if (due.length > 0) void deliver([], due);
  }

  function deliver(fixes: Delivery['fixes'], readings: Delivery['readings']): Promise<void> {
    deliveries.push({ fixes, readings, arrivedAtMs: clock.nowMs(), uptimeMs: clock.uptimeMs() });
    return logDeliveries();
  }

  function playBack(fixes: readonly SensedFix[]): Promise<void> {
    deliveries.push({ fixes, readings: [], arrivedAtMs: null, uptimeMs: null });
    return logDeliveries();
  }

  function logDeliveries(): Promise<void> {
    return mutex.runExclusive(async () => {
      // Batches that came during a slow write go in together, so that no backlog delays a press.
      const waiting = deliveries.splice(0);
      const fixes = waiting.flatMap((delivery) => delivery.fixes);
      if (!active) return fallSilent();
      if (fixes.length === 0 && waiting.every(({ readings }) => readings.length === 0)) return;
      await active.add((await Promise.all(waiting.map(toSamples))).flat());
      if (live && showsLife(fixes, live)) await watchdog.pushBack();
      await publish();
    });
  }

  function stop(): Promise<void> {
    return change(async (ride) => {
      await ride.setStopped(true);
      if (ride.journal.session.isDemo) await feed.stop();
      await watchdog.stop();
    });
  }

  changes.subscribe((topic) => {
    if (topic !== 'settings') return;
    void change(async (ride) => {
      await ride.setAutoPause(settings.current().autoPause);
      await ride.setLapLength(lapLengthOf(settings.current()));
    });
  });

  return {
    ...{ receive, playBack, sense, stop },
    readiness: createReadiness(ports, clock, { current: () => live, restartUpdates: () => change(listen) }),
    get demoWords() {
      return demoWords();
    },
    current: () => live,
    subscribe: updates.subscribe,
    followedTripId: followed.id,
    async follow(tripId, manner) {
      if (tripId !== null && live?.isIndoor) throw new RiderError({ code: 'riding-indoors' });
      await db.write((tx) => followed.set(tx, tripId, manner));
    },
    start: ({ demo = false, indoor: isIndoor = false } = {}) =>
      mutex.runExclusive(async () => {
        if (active) return;
        if (isIndoor) await db.write((tx) => followed.set(tx, null));
        const ride = await ActiveRide.begin(context, { demo: demo ? ports.demoRide : undefined, isIndoor });
        active = ride;
        try {
          await listen(ride);
        } catch (error) {
          await db.write((tx) => ride.journal.erase(tx));
          active = null;
          throw error;
        } finally {
          await publish();
        }
      }),
    pause: () => change((ride) => ride.setPaused(true)),
    resume: () => change((ride) => ride.setPaused(false)),
    endLap: () => change((ride) => ride.endLap()),
    carryOn: () =>
      change(async (ride) => {
        await ride.setStopped(false);
        await listen(ride);
      }),
    summary: () => withWholeRide((ride) => summariseRide(ride, naming)),
    setDraftName: (name) => change((ride) => ride.setDraftName(name)),
    setDraftLabels: (labels) => change((ride) => ride.setDraftLabels(labels)),
    save: (name, { until } = {}) =>
      withWholeRide(async (ride) => {
        if (!until && ride.hasRiddenSinceStop()) throw new RiderError({ code: 'ridden-since-stop' });
        const choices = { name, until: until ?? 'stop', followedTripId: followed.id() };
        const prepared = await prepareRecordedTrip(ride, choices, naming);
        if (!prepared) throw new RiderError({ code: 'ride-too-short', minDistanceM: MIN_TRIP_DISTANCE_M });
        await end(ride, async (tx) => {
          await trips.within(tx).add(prepared);
          await followed.set(tx, null);
        });
        await cues.present({ kind: 'saved' });
        return prepared.trip;
      }),
    discard: async () => {
      await active?.course.loadTrack();
      await change(async (ride) => {
        const until = ride.hasRiddenSinceStop() ? 'now' : 'stop';
        const prepared = await prepareRecordedTrip(ride, { until, followedTripId: followed.id() }, naming);
        // The followed trip stays, since a discarded ride is a false start.
        await end(ride, async (tx) => {
          if (!prepared) return;
          await trips.within(tx).add(prepared);
          await trips.within(tx).remove(prepared.trip.id);
        });
      });
    },
    stopOrphanedUpdates: () => mutex.runExclusive(async () => (active ? undefined : fallSilent())),
  };
}
