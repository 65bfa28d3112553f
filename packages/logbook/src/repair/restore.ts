import type { Context } from '../context.ts';
import { countedTwinsOf, liveFormsOf } from '../import/duplicates.ts';
import { whyUncounted } from '../overview/counting.ts';
import { pacer } from '../pace.ts';
import type { Job } from '../pace.ts';
import { identityOf } from '../trips/identity.ts';
import type { Trip } from '../trips/trip.ts';

/** Takes trips out of Recently deleted without counting a ride twice. */
export interface Restoring {
  /** The live trips that hold riding of this deleted one. */
  rivalsOf(tripId: string): Promise<Trip[]>;
  /** Its rivals go to Recently deleted, all or nothing. */
  restoreInstead(tripId: string): Promise<void>;
  /** Leaves out each trip that has a rival by its turn, and gives how many came back. */
  restoreOnce(tripIds: readonly string[], job?: Job): Promise<number>;
}

export function createRestoring(context: Context): Restoring {
  const { db, trips } = context;

  async function rivalsOf(tripId: string): Promise<Trip[]> {
    const trip = await trips.get(tripId);
    const rivals = await liveFormsOf(context, identityOf(trip));
    // A friend's track of the same ride is no rival, since it counts for nothing.
    if (!whyUncounted(trip)) rivals.push(...(await countedTwinsOf(context, trip)));
    return [...new Map(rivals.map((rival) => [rival.id, rival])).values()].filter(({ id }) => id !== tripId);
  }

  return {
    rivalsOf,
    async restoreInstead(tripId) {
      const rivals = await rivalsOf(tripId);
      await db.write(async (tx) => {
        const writer = trips.within(tx);
        await writer.restore(tripId, rivals);
        for (const { id } of rivals) await writer.remove(id);
      });
    },
    async restoreOnce(tripIds, job) {
      const pace = pacer(job);
      const deleted: Trip[] = [];
      for (const id of tripIds) deleted.push(await trips.get(id));
      let restored = 0;
      for (const [index, { id }] of deleted.sort(lastInUseFirst).entries()) {
        await pace(index / deleted.length);
        if ((await rivalsOf(id)).length > 0) continue;
        await trips.restore([id]);
        restored++;
      }
      return restored;
    },
  };
}

/** What was deleted comes before what a repair or a conflict had replaced already. */
function lastInUseFirst(a: Trip, b: Trip): number {
  const wasReplaced = ({ deletedBecause }: Trip): number =>
    Number(deletedBecause === 'repaired' || deletedBecause === 'conflict');
  return wasReplaced(a) - wasReplaced(b) || (b.deletedAtMs ?? 0) - (a.deletedAtMs ?? 0);
}
