import { DAY_MS } from '@bike/core/time/durations';
import type { Rest } from '@bike/core/track/steps';
import { lte } from 'drizzle-orm';
import type { Database, Transaction } from '../db/database.ts';
import type { BasePorts } from '../ports.ts';
import { prepareTrip } from './prepare.ts';
import type { PreparedTrip } from './prepare.ts';
import { tripReader } from './reader.ts';
import type { TripReader } from './reader.ts';
import { trips } from './schema.ts';
import type { Origin, Trip, TripDraft, TripObserver } from './trip.ts';
import { tripWriter } from './writer.ts';
import type { TripChange, TripWriter } from './writer.ts';

export const RECENTLY_DELETED_MS = 30 * DAY_MS;

/** The one way in which trips are stored and changed. Every change announces the topic 'trips'. */
export interface Trips extends TripReader {
  add(draft: TripDraft, rest?: Rest): Promise<Trip>;
  edit(id: string, change: TripChange): Promise<Trip>;
  remove(ids: readonly string[]): Promise<void>;
  restore(ids: readonly string[]): Promise<void>;
  erase(ids: readonly string[]): Promise<void>;
  /** Erases what has been in Recently deleted for 30 days. */
  eraseExpired(): Promise<void>;
  /** With `within`, for changes that must commit together with others. */
  prepare(draft: TripDraft, rest?: Rest): Promise<PreparedTrip>;
  within(tx: Transaction, origin?: Origin): TripWriter;
  observe(observer: TripObserver): void;
}

export function createTrips(db: Database, ports: BasePorts): Trips {
  const observers: TripObserver[] = [];
  const within: Trips['within'] = (tx, origin = 'rider') => tripWriter(tx, origin, ports.clock, observers);
  const each = (action: 'remove' | 'restore' | 'erase', ids: readonly string[]): Promise<void> =>
    db.write(async (tx) => {
      for (const id of ids) await within(tx)[action](id);
    });

  return {
    ...tripReader(db.read),
    async add(draft, rest) {
      const prepared = await prepareTrip(draft, ports, rest);
      return db.write((tx) => within(tx).add(prepared));
    },
    edit: (id, change) => db.write((tx) => within(tx).edit(id, change)),
    remove: (ids) => each('remove', ids),
    restore: (ids) => each('restore', ids),
    erase: (ids) => each('erase', ids),
    async eraseExpired() {
      const isExpired = lte(trips.deletedAtMs, ports.clock.nowMs() - RECENTLY_DELETED_MS);
      const expired = await db.read.select({ id: trips.id }).from(trips).where(isExpired);
      if (expired.length > 0)
        await each(
          'erase',
          expired.map(({ id }) => id),
        );
    },
    prepare: (draft, rest) => prepareTrip(draft, ports, rest),
    within,
    observe: (observer) => void observers.push(observer),
  };
}
