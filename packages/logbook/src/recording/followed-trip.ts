import type { Context } from '../context.ts';
import type { Transaction } from '../db/database.ts';
import { recordingFollows } from './schema.ts';

export interface FollowedTrip {
  id(): string | null;
  set(tx: Transaction, tripId: string | null): Promise<void>;
}

/** Which trip the current or next ride follows. Deleting that trip ends it. */
export async function openFollowedTrip({ db, trips }: Context, onChange: () => void): Promise<FollowedTrip> {
  const [row] = await db.read.select().from(recordingFollows);
  let followedId: string | null = row?.tripId ?? null;

  async function set(tx: Transaction, tripId: string | null): Promise<void> {
    if (tripId === followedId) return;
    await tx.delete(recordingFollows);
    if (tripId !== null) await tx.insert(recordingFollows).values({ tripId });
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
