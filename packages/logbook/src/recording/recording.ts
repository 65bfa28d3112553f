import { MIN_TRIP_DISTANCE_M } from '@bike/core/figures/figures';
import type { Fix } from '@bike/core/recorder/fix';
import { Mutex } from 'async-mutex';
import { createBroadcast } from '../broadcast.ts';
import type { Context } from '../context.ts';
import type { Transaction } from '../db/database.ts';
import { RiderError } from '../errors.ts';
import type { Trip } from '../trips/trip.ts';
import { ActiveRide } from './active-ride.ts';
import { createAlerts, showsLife } from './alerts.ts';
import { createFeed } from './feed.ts';
import { openFollowedTrip } from './followed-trip.ts';
import { toLoggedFixes } from './intake.ts';
import type { LiveRide } from './live-ride.ts';
import type { DemoWords, DeviceFix, RecordingPorts } from './ports.ts';
import { createReadiness } from './readiness.ts';
import type { Readiness } from './readiness.ts';
import { prepareRecordedTrip, summariseRide } from './summary.ts';
import type { RideSummary } from './summary.ts';

/** A ride from Start to a saved trip. Calls run one after the other, and one that is already done does nothing. */
export interface Recording {
  readonly readiness: Readiness;
  /** Null in a build without a demo ride. */
  readonly demoWords: DemoWords | null;
  readonly current: () => LiveRide | null;
  /** Fires after every batch of fixes and every press, also while no screen exists. */
  readonly subscribe: (listener: (ride: LiveRide | null) => void) => () => void;
  readonly followedTripId: () => string | null;
  /** Before or during a ride. It lasts until that ride is saved or discarded. */
  readonly follow: (tripId: string | null) => Promise<void>;
  readonly start: (options?: { readonly demo?: boolean }) => Promise<void>;
  /** Resolves once the fixes are committed, or the live ride says why they are not. */
  readonly receive: (fixes: readonly (DeviceFix | Fix)[]) => Promise<void>;
  readonly pause: () => Promise<void>;
  readonly resume: () => Promise<void>;
  /** Fixes are still logged until the ride is saved or discarded, so `carryOn` loses nothing. */
  readonly stop: () => Promise<void>;
  /** Takes a Stop back, or continues after a relaunch. Either way it asks the device for fixes afresh. */
  readonly carryOn: () => Promise<void>;
  readonly summary: () => Promise<RideSummary>;
  readonly save: (name: string) => Promise<Trip>;
  /** A ride that is long enough to save goes to Recently deleted. */
  readonly discard: () => Promise<void>;
  /** The system may keep location updates running for a ride that has ended. */
  readonly stopOrphanedUpdates: () => Promise<void>;
}

export async function createRecording(context: Context, ports: RecordingPorts): Promise<Recording> {
  const { db, clock, settings, trips, changes } = context;
  const demoWords = ports.demoRide?.words ?? null;
  const naming = { ...context, demoWords };
  const mutex = new Mutex();
  const updates = createBroadcast<LiveRide | null>();
  const arrived: (readonly (DeviceFix | Fix)[])[] = [];
  const alerts = createAlerts(ports, clock);
  const feed = createFeed(ports, { onFixes: (fixes) => void receive(fixes), onEnd: () => void stop() });
  const followed = await openFollowedTrip(context, () => void publish());
  let active = await ActiveRide.recover(context);
  let live = active?.live(followed.id()) ?? null;

  function publish(): Promise<void> {
    const before = live;
    live = active?.live(followed.id()) ?? null;
    updates.announce(live);
    return alerts.onChange(before, live);
  }

  function change(work: (ride: ActiveRide) => Promise<void>): Promise<void> {
    return mutex.runExclusive(async () => {
      if (active) await work(active).finally(publish);
    });
  }

  function withRide<Result>(work: (ride: ActiveRide) => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(() => {
      if (!active) throw new RiderError('No ride is being recorded.');
      return work(active);
    });
  }

  async function listen(ride: ActiveRide): Promise<void> {
    await feed.start(ride);
    await alerts.feedWatchdog();
  }

  async function fallSilent(): Promise<void> {
    await feed.stop();
    await alerts.stopWatchdog();
  }

  /** `work` commits together with the end of the session, so the ride is always in exactly one place. */
  async function end(ride: ActiveRide, work?: (tx: Transaction) => Promise<unknown>): Promise<void> {
    await db.write(async (tx) => {
      await work?.(tx);
      await ride.journal.erase(tx);
      tx.afterCommit(() => (active = null));
      await followed.set(tx, null);
    });
    await fallSilent();
    await publish();
  }

  function receive(batch: readonly (DeviceFix | Fix)[]): Promise<void> {
    arrived.push(batch);
    return mutex.runExclusive(async () => {
      // Batches that came during a slow write go in together, so that no backlog delays a press.
      const fixes = arrived.splice(0).flat();
      if (!active) return fallSilent();
      if (fixes.length === 0) return;
      await active.add(await toLoggedFixes(fixes));
      if (live && showsLife(fixes, live.state)) await alerts.feedWatchdog();
      await publish();
    });
  }

  function stop(): Promise<void> {
    return change(async (ride) => {
      await ride.setStopped(true);
      if (ride.journal.session.isDemo) await feed.stop();
      await alerts.stopWatchdog();
    });
  }

  changes.subscribe((topic) => {
    if (topic === 'settings') void change((ride) => ride.setAutoPause(settings.current().autoPause));
  });

  return {
    ...{ receive, stop },
    readiness: createReadiness(ports),
    demoWords,
    current: () => live,
    subscribe: updates.subscribe,
    followedTripId: followed.id,
    follow: (tripId) => db.write((tx) => followed.set(tx, tripId)),
    start: ({ demo = false } = {}) =>
      mutex.runExclusive(async () => {
        if (active) return;
        const ride = await ActiveRide.begin(context, demo ? ports.demoRide : undefined);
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
    carryOn: () =>
      change(async (ride) => {
        await ride.setStopped(false);
        await listen(ride);
      }),
    summary: () =>
      withRide(async (ride) => summariseRide(await ride.finished(), ride.journal.session, naming)),
    save: (name) =>
      withRide(async (ride) => {
        const prepared = await prepareRecordedTrip(ride, { name, followedTripId: followed.id() }, naming);
        if (!prepared) throw new RiderError(`A ride under ${MIN_TRIP_DISTANCE_M} m is too short to save.`);
        await end(ride, (tx) => trips.within(tx).add(prepared));
        ports.haptics.play('success');
        return prepared.trip;
      }),
    discard: () =>
      change(async (ride) => {
        const prepared = await prepareRecordedTrip(ride, { followedTripId: followed.id() }, naming);
        await end(ride, async (tx) => {
          if (!prepared) return;
          await trips.within(tx).add(prepared);
          await trips.within(tx).remove(prepared.trip.id);
        });
      }),
    stopOrphanedUpdates: () => mutex.runExclusive(async () => (active ? undefined : fallSilent())),
  };
}
