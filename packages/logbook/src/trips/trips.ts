import type { Pace } from '@bike/core/pace';
import { lte } from 'drizzle-orm';
import { inBatches } from '../db/batches.ts';
import type { Database, Transaction } from '../db/database.ts';
import type { Room } from '../db/room.ts';
import type { Rules } from '../derived/rules.ts';
import { pacer } from '../pace.ts';
import type { Job } from '../pace.ts';
import type { BasePorts } from '../ports.ts';
import { createBikes } from './bikes.ts';
import type { Bikes } from './bikes.ts';
import { prepareTrip } from './prepare.ts';
import type { PreparedTrip } from './prepare.ts';
import { RECENTLY_DELETED_MS, tripQueries } from './queries.ts';
import type { TripQueries } from './queries.ts';
import { tripReader } from './reader.ts';
import type { TripReader } from './reader.ts';
import { trips } from './schema.ts';
import { createTags } from './tags.ts';
import type { Tags } from './tags.ts';
import type { Origin, Trip, TripDraft, TripObserver } from './trip.ts';
import { tripWriter } from './writer.ts';
import type { TripChange, TripWriter } from './writer.ts';

/** A recording's fixes, and every screen's reads, wait for each transaction. */
export const TRIPS_PER_TRANSACTION = 10;

/** The one way in which trips are stored and changed. Every change announces the topic 'trips'. */
export interface Trips extends TripReader, TripQueries {
  readonly bikes: Bikes;
  readonly tags: Tags;
  add(draft: TripDraft, pace?: Pace): Promise<Trip>;
  edit(id: string, change: TripChange): Promise<Trip>;
  remove(ids: readonly string[], job?: Job): Promise<void>;
  restore(ids: readonly string[], job?: Job): Promise<void>;
  erase(ids: readonly string[], job?: Job): Promise<void>;
  /** Commits a few trips at a time, so a failure or Cancel keeps what is done. The three above work this way. */
  changeEach(
    ids: readonly string[],
    change: (writer: TripWriter, id: string) => Promise<unknown>,
    job?: Job,
  ): Promise<void>;
  /** Erases what has been in Recently deleted for 30 days. */
  eraseExpired(): Promise<void>;
  /** With `within`, for changes that must commit together with others. Inside a transaction it needs `tx`, and holds up everyone else. */
  prepare(draft: TripDraft, pace?: Pace, tx?: Transaction): Promise<PreparedTrip>;
  within(tx: Transaction, origin?: Origin): TripWriter;
  observe(observer: TripObserver): void;
}

export function createTrips(db: Database, room: Room, rules: Rules, ports: BasePorts): Trips {
  const observers: TripObserver[] = [
    rules.observer,
    async (tx, { type }) => (type === 'erased' ? room.noteErased(tx) : undefined),
  ];
  const prepare: Trips['prepare'] = (draft, pace, tx) =>
    prepareTrip(draft, { ...ports, rules, db: tx ?? db.read }, pace);
  const within: Trips['within'] = (tx, origin = 'rider') => tripWriter(tx, origin, ports.clock, observers);
  const changeEach: Trips['changeEach'] = async (ids, change, job) => {
    const pace = pacer(job);
    for (const [index, batch] of inBatches(ids, TRIPS_PER_TRANSACTION).entries()) {
      if (index > 0) await pace((index * TRIPS_PER_TRANSACTION) / ids.length);
      await db.write(async (tx) => {
        for (const id of batch) await change(within(tx), id);
      });
    }
  };
  const erase: Trips['erase'] = async (ids, job) => {
    if (ids.length === 0) return;
    await room.erasing(() => changeEach(ids, (writer, id) => writer.erase(id), job));
  };

  return {
    ...tripReader(db.read),
    ...tripQueries(db.read, ports.clock),
    bikes: createBikes(db, { changeEach }),
    tags: createTags(db, { changeEach }),
    async add(draft, pace) {
      const prepared = await prepare(draft, pace);
      return db.write((tx) => within(tx).add(prepared));
    },
    edit(id, change) {
      const write = (): Promise<Trip> => db.write((tx) => within(tx).edit(id, change));
      return change.detachIds?.length ? room.free(write) : write();
    },
    remove: (ids, job) => room.free(() => changeEach(ids, (writer, id) => writer.remove(id), job)),
    restore: (ids, job) => changeEach(ids, (writer, id) => writer.restore(id), job),
    erase,
    changeEach,
    async eraseExpired() {
      const isExpired = lte(trips.deletedAtMs, ports.clock.nowMs() - RECENTLY_DELETED_MS);
      const expired = await db.read.select({ id: trips.id }).from(trips).where(isExpired);
      await erase(expired.map(({ id }) => id));
    },
    prepare,
    within,
    observe: (observer) => void observers.push(observer),
  };
}
