import { rideOfMedia } from '@bike/core/repair/share-media';
import type { Ride } from '@bike/core/track/ride';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { Reader } from '../db/database.ts';
import { RiderError } from '../errors.ts';
import { pacer } from '../pace.ts';
import { absorbing, historyOf } from '../trips/edits.ts';
import { tripReader } from '../trips/reader.ts';
import type { TripReader } from '../trips/reader.ts';
import type { Trip } from '../trips/trip.ts';
import { changesSinceRepair } from './carry-over.ts';
import type { TripWithMedia } from './carry-over.ts';
import { REPAIR_TOPIC } from './hints.ts';
import { repairs } from './schema.ts';

export type PastRepair = Readonly<typeof repairs.$inferSelect>;

export interface Undo {
  /** The repair that made a trip, while its originals are in Recently deleted and none of its results is. */
  undoable(tripId: string): Promise<PastRepair | null>;
  acknowledge(tripId: string): Promise<void>;
  /** Swaps them back, and gives the originals, with the labels and media that the rider has changed since. */
  undo(tripId: string): Promise<Trip[]>;
}

export function createUndo({ db, trips }: Context): Undo {
  // A restored original has a life of its own, so it no longer tells what the results began with.
  trips.observe(async (tx, { type, trip }) => {
    if (type !== 'restored') return;
    await tx.delete(repairs).where(sql`${trip.id} in (select value from json_each(${repairs.originalIds}))`);
  });

  /** Only a merge has several originals to choose from for a photo. */
  async function mergedRides({ originalIds }: PastRepair): Promise<Ride[]> {
    const pace = pacer();
    const rides: Ride[] = [];
    if (originalIds.length > 1) for (const id of originalIds) rides.push(await trips.ride(id, pace));
    return rides;
  }

  return {
    undoable: (tripId) => findUndoable(db.read, tripId),
    acknowledge: (tripId) =>
      db.write(async (tx) => {
        await tx.update(repairs).set({ isAcknowledged: true }).where(eq(repairs.tripId, tripId));
        tx.changed(REPAIR_TOPIC);
      }),
    async undo(tripId) {
      const rides = await mergedRides(await getUndoable(db.read, tripId));
      return db.write(async (tx) => {
        const { originalIds, resultIds, mediaIds } = await getUndoable(tx, tripId);
        const writer = trips.within(tx);
        const results = await withMedia(writer, resultIds);
        const changes = changesSinceRepair({
          originals: await withMedia(writer, originalIds),
          results,
          mediaIds,
          ownerOf: (item) => (rides.length > 0 ? rideOfMedia(rides, item) : 0),
        });
        for (const [i, id] of originalIds.entries()) {
          await writer.restore(id, results);
          const trip = await (changes[i] ? writer.edit(id, changes[i]) : writer.get(id));
          // So that no other device carries the same changes over again.
          await writer.edit(id, { merged: { history: absorbing(historyOf(trip), results.map(historyOf)) } });
        }
        for (const id of resultIds) await writer.remove(id, 'repaired');
        return Promise.all(originalIds.map((id) => writer.get(id)));
      });
    },
  };
}

function withMedia(reader: TripReader, ids: readonly string[]): Promise<TripWithMedia[]> {
  return Promise.all(ids.map(async (id) => ({ ...(await reader.get(id)), media: await reader.media(id) })));
}

async function getUndoable(db: Reader, tripId: string): Promise<PastRepair> {
  const past = await findUndoable(db, tripId);
  if (!past) throw new RiderError({ code: 'repair-not-undoable' });
  return past;
}

async function findUndoable(db: Reader, tripId: string): Promise<PastRepair | null> {
  const row = await db.select().from(repairs).where(eq(repairs.tripId, tripId)).get();
  if (!row) return null;
  const { originalIds, resultIds } = row;
  const findAll = (ids: readonly string[]): Promise<(Trip | null)[]> =>
    Promise.all(ids.map((id) => tripReader(db).find(id)));
  const isUndoable =
    (await findAll(originalIds)).every((trip) => trip !== null && trip.deletedAtMs !== null) &&
    (await findAll(resultIds)).every((trip) => trip?.deletedAtMs === null);
  return isUndoable ? row : null;
}
