import type { Repair } from '@bike/core/repair/repair';
import { eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { Reader } from '../db/database.ts';
import { RiderError } from '../errors.ts';
import { pacer } from '../pace.ts';
import type { PreparedTrip } from '../trips/prepare.ts';
import { tripReader } from '../trips/reader.ts';
import type { TripReader } from '../trips/reader.ts';
import type { Trip, WholeTrip } from '../trips/trip.ts';
import { createHints, REPAIR_TOPIC } from './hints.ts';
import type { Hints } from './hints.ts';
import { planMerge, planRepair } from './plans.ts';
import type { RepairPlan } from './plans.ts';
import { repairs } from './schema.ts';

const MAX_MERGED_POINTS = 1_000_000;

export type PastRepair = Readonly<typeof repairs.$inferSelect>;

export interface Repairs extends Hints {
  planMerge(tripIds: readonly string[]): Promise<RepairPlan>;
  /** Adds the plan's trips and moves its originals to Recently deleted, all or nothing. */
  apply(plan: RepairPlan): Promise<Trip[]>;
  applyTo(tripId: string, repair: Repair): Promise<Trip[]>;
  /** The repair that made a trip, while its originals are in Recently deleted and none of its results is. */
  undoable(tripId: string): Promise<PastRepair | null>;
  acknowledge(tripId: string): Promise<void>;
  /** Swaps them back, and gives the originals. */
  undo(tripId: string): Promise<Trip[]>;
}

export function createRepair(context: Context): Repairs {
  const { db, trips } = context;

  async function apply({ originals, results, problem }: RepairPlan): Promise<Trip[]> {
    if (problem) throw new RiderError(problem);
    const pace = pacer();
    const prepared: PreparedTrip[] = [];
    for (const { draft } of results) prepared.push(await trips.prepare(draft, pace));
    const originalIds = originals.map(({ id }) => id);
    const resultIds = prepared.map(({ trip }) => trip.id);
    return db.write(async (tx) => {
      const writer = trips.within(tx);
      const replaced = await Promise.all(originals.map((original) => unchanged(writer, original)));
      // Adding first means that a photo is never without a trip, here or in the cloud.
      for (const each of prepared) await writer.add(each, replaced);
      for (const id of originalIds) await writer.remove(id, 'repaired');
      await tx.insert(repairs).values(resultIds.map((tripId) => ({ tripId, originalIds, resultIds })));
      return prepared.map(({ trip }) => trip);
    });
  }

  return {
    ...createHints(context),
    async planMerge(tripIds) {
      const ids = [...new Set(tripIds)];
      const chosen = await Promise.all(ids.map((id) => trips.get(id)));
      if (chosen.length === 0 || chosen.some(({ deletedAtMs }) => deletedAtMs !== null)) {
        throw new RiderError('One of these trips has been deleted. Choose the trips to merge again.');
      }
      if (chosen.reduce((sum, trip) => sum + trip.pointCount, 0) > MAX_MERGED_POINTS) {
        throw new RiderError('Together these trips have over a million points. Merge fewer of them.');
      }
      return planMerge(await Promise.all(ids.map((id) => trips.whole(id))));
    },
    apply,
    applyTo: async (tripId, repair) => apply(planRepair(await trips.whole(tripId), repair)),
    undoable: (tripId) => findUndoable(db.read, tripId),
    acknowledge: (tripId) =>
      db.write(async (tx) => {
        await tx.update(repairs).set({ isAcknowledged: true }).where(eq(repairs.tripId, tripId));
        tx.changed(REPAIR_TOPIC);
      }),
    undo: (tripId) =>
      db.write(async (tx) => {
        const past = await findUndoable(tx, tripId);
        if (!past) throw new RiderError('This repair can no longer be undone. Look in Recently deleted.');
        const writer = trips.within(tx);
        for (const id of past.originalIds) await writer.restore(id);
        for (const id of past.resultIds) await writer.remove(id, 'repaired');
        return Promise.all(past.originalIds.map((id) => writer.get(id)));
      }),
  };
}

/** A second tap, or sync, may have changed the trip since the plan was made. */
async function unchanged(reader: TripReader, original: WholeTrip): Promise<Trip> {
  const trip = await reader.get(original.id);
  if (trip.deletedAtMs === null && trip.updatedAtMs === original.updatedAtMs) return trip;
  throw new RiderError(`“${trip.name}” has changed or been deleted meanwhile, so nothing was repaired.`);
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
