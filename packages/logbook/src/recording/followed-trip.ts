import type { Context } from '../context.ts';
import type { Transaction } from '../db/database.ts';
import { followPlans } from './schema.ts';
import type { FollowPlan } from './schema.ts';

export type FollowManner = Omit<FollowPlan, 'tripId'>;

const FROM_ITS_START: FollowManner = { direction: 'forward', sinceMs: 0, passesSkipped: 0 };

export interface FollowedTrip {
  id(): string | null;
  set(tx: Transaction, tripId: string | null, manner?: FollowManner): Promise<void>;
}

/** Which trip the current or next ride follows. Deleting that trip ends it. */
export async function openFollowedTrip({ db, trips }: Context, onChange: () => void): Promise<FollowedTrip> {
  const [row] = await db.read.select().from(followPlans);
  let followedId: string | null = row?.tripId ?? null;

  async function set(tx: Transaction, tripId: string | null, manner = FROM_ITS_START): Promise<void> {
    await tx.delete(followPlans);
    if (tripId !== null) await tx.insert(followPlans).values({ ...manner, tripId });
    if (tripId === followedId) return;
    tx.afterCommit(() => {
      followedId = tripId;
      onChange();
    });
  }

  trips.observe(async (tx, { type, trip }) => {
    if (type === 'deleted' && trip.id === followedId) await set(tx, null);
  });
  return { id: () => followedId, set };
}
