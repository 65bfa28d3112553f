import { eq, inArray } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { Transaction } from '../db/database.ts';
import { whyUncounted } from '../overview/counting.ts';
import type { Trip, TripEvent } from '../trips/trip.ts';
import type { HealthAccess, HealthPorts } from './ports.ts';
import { isOutdated, sampleJobHandler } from './sample-jobs.ts';
import { healthSamples } from './schema.ts';

/** Keeps one cycling-distance sample in the health store for each ride recorded here while sync is on. */
export interface Health {
  readonly storeName: string;
  access(): Promise<HealthAccess>;
  /** Asks for permission. Sync is on afterwards only if the answer is 'granted'. */
  turnOn(): Promise<HealthAccess>;
  turnOff(): Promise<void>;
  openSettings(): Promise<void>;
}

export function createHealth(context: Context, { healthStore: store }: HealthPorts): Health {
  const { derived, outbox, settings, trips } = context;
  const jobs = outbox.queue('health', sampleJobHandler(context, store));

  trips.observe(async (tx, event) => {
    const { trip } = event;
    if (trip.source !== 'recorded') return;
    if (event.type === 'edited' && isCycled(event.before) === isCycled(trip)) return;
    if (event.type === 'added') {
      if (!(await isOwnRide(tx, event))) return;
      const { id: tripId, startedAtMs: startMs, endedAtMs: endMs, distanceM } = trip;
      await tx.insert(healthSamples).values({ tripId, startMs, endMs, distanceM }).onConflictDoNothing();
    } else if (!(await isAnyOwn(tx, [trip]))) {
      return;
    }
    if (trip.deletedAtMs !== null || !isCycled(trip)) await jobs.add(tx, trip.id, 'remove');
    else if (settings.current().healthSync) await jobs.add(tx, trip.id, 'write');
  });

  derived.observe(async (tx, trip) => {
    if (!settings.current().healthSync || trip.deletedAtMs !== null || !isCycled(trip)) return;
    const row = await tx.select().from(healthSamples).where(eq(healthSamples.tripId, trip.id)).get();
    if (row && row.state !== 'absent' && isOutdated(row, trip)) await jobs.add(tx, trip.id, 'write');
  });

  return {
    get storeName() {
      return store.name;
    },
    access: () => store.access(),
    async turnOn() {
      if ((await store.access()) === 'refused') await store.requestAccess();
      const access = await store.access();
      if (access === 'granted') {
        await settings.update({ healthSync: true });
        await jobs.wake();
      }
      return access;
    },
    async turnOff() {
      await settings.update({ healthSync: false });
      await jobs.wake();
    },
    openSettings: () => store.openSettings(),
  };
}

/** Taking a ride out of the totals does not unride it. */
const isCycled = (trip: Trip): boolean => !whyUncounted({ ...trip, inTotals: true });

/** A repair is the rider's own ride only if an original was: those from the cloud are another phone's. */
async function isOwnRide(
  tx: Transaction,
  { trip, origin, replaces }: TripEvent & { type: 'added' },
): Promise<boolean> {
  const hasSample = trip.kind === 'ride' && trip.endedAtMs > trip.startedAtMs && trip.distanceM > 0;
  return origin === 'rider' && hasSample && (replaces.length === 0 || isAnyOwn(tx, replaces));
}

/** Whether any of the trips was recorded on this device. */
async function isAnyOwn(tx: Transaction, trips: readonly Trip[]): Promise<boolean> {
  const isOne = inArray(
    healthSamples.tripId,
    trips.map(({ id }) => id),
  );
  return (await tx.select({ id: healthSamples.tripId }).from(healthSamples).where(isOne).limit(1)).length > 0;
}
