import type { Repair } from '@bike/core/repair/repair';
import type { Context } from '../context.ts';
import { RiderError } from '../errors.ts';
import { countedTwinsOf } from '../import/duplicates.ts';
import { pacer } from '../pace.ts';
import type { PreparedTrip } from '../trips/prepare.ts';
import type { TripReader } from '../trips/reader.ts';
import type { Trip, WholeTrip } from '../trips/trip.ts';
import { createHints } from './hints.ts';
import type { Hints } from './hints.ts';
import { identitiesAfterRepair } from './identities.ts';
import { planMerge, planRepair } from './plans.ts';
import type { RepairPlan } from './plans.ts';
import type { RepairProblem } from './problems.ts';
import { createRestoring } from './restore.ts';
import type { Restoring } from './restore.ts';
import { repairs } from './schema.ts';
import { createUndo } from './undo.ts';
import type { Undo } from './undo.ts';

const MAX_MERGED_POINTS = 1_000_000;

export interface Repairs extends Hints, Restoring, Undo {
  planMerge(tripIds: readonly string[]): Promise<RepairPlan>;
  /** Adds the plan's trips and moves its originals to Recently deleted, all or nothing. */
  apply(plan: RepairPlan): Promise<Trip[]>;
  applyTo(tripId: string, repair: Repair): Promise<Trip[]>;
}

export function createRepair(context: Context): Repairs {
  const { db, trips } = context;

  async function apply({ originals, results, problem }: RepairPlan): Promise<Trip[]> {
    if (problem) throw new RiderError(problem);
    const pace = pacer();
    const prepared: PreparedTrip[] = [];
    const originalIds = originals.map(({ id }) => id);
    const identities = identitiesAfterRepair(
      await Promise.all(originalIds.map((id) => trips.get(id))),
      results.map(({ draft }) => draft.ride.track),
    );
    for (const [i, { draft }] of results.entries())
      prepared.push(await trips.prepare({ ...draft, identity: identities[i] }, pace));
    const resultIds = prepared.map(({ trip }) => trip.id);
    const mediaIds = prepared.flatMap(({ media }) => media.map(({ id }) => id));
    return db.write(async (tx) => {
      const writer = trips.within(tx);
      const replaced = await Promise.all(originals.map((original) => unchanged(writer, original)));
      // Adding first means that a photo is never without a trip, here or in the cloud.
      for (const each of prepared) await writer.add(each, replaced);
      for (const id of originalIds) await writer.remove(id, 'repaired');
      await tx
        .insert(repairs)
        .values(resultIds.map((tripId) => ({ tripId, originalIds, resultIds, mediaIds })));
      return prepared.map(({ trip }) => trip);
    });
  }

  /** A merge counts if any of its parts does, so it would bring in a copy that was kept out of the totals. */
  async function doubleCountIn(parts: readonly Trip[]): Promise<RepairProblem | null> {
    if (!parts.some(({ inTotals }) => inTotals)) return null;
    for (const part of parts.filter(({ inTotals }) => !inTotals)) {
      const [twin] = await countedTwinsOf(context, part);
      if (twin) return { code: 'merge-counts-twice', name: part.name, twinName: twin.name };
    }
    return null;
  }

  return {
    ...createHints(context),
    ...createRestoring(context),
    ...createUndo(context),
    async planMerge(tripIds) {
      const ids = [...new Set(tripIds)];
      const chosen = await Promise.all(ids.map((id) => trips.get(id)));
      if (chosen.length === 0 || chosen.some(({ deletedAtMs }) => deletedAtMs !== null)) {
        throw new RiderError({ code: 'merge-trip-deleted' });
      }
      if (chosen.reduce((sum, trip) => sum + trip.pointCount, 0) > MAX_MERGED_POINTS) {
        throw new RiderError({ code: 'merge-too-large' });
      }
      const plan = planMerge(await Promise.all(ids.map((id) => trips.whole(id))));
      return { ...plan, problem: plan.problem ?? (await doubleCountIn(chosen)) };
    },
    apply,
    applyTo: async (tripId, repair) => apply(planRepair(await trips.whole(tripId), repair)),
  };
}

/** A second tap, or sync, may have changed the trip since the plan was made. */
async function unchanged(reader: TripReader, original: WholeTrip): Promise<Trip> {
  const trip = await reader.get(original.id);
  if (trip.deletedAtMs === null && trip.updatedAtMs === original.updatedAtMs) return trip;
  throw new RiderError({ code: 'repair-outdated', name: trip.name });
}
