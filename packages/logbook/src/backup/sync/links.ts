import { and, eq, exists, inArray, ne } from 'drizzle-orm';
import { inBatches } from '../../db/batches.ts';
import type { Reader, Transaction } from '../../db/database.ts';
import { isDeleted } from '../../serialization/deletion.ts';
import { trips } from '../../trips/schema.ts';
import type { CloudState } from '../../trips/trip.ts';
import { cloudAccounts, cloudLinks, looseMedia } from './schema.ts';

export type Link = Readonly<typeof cloudLinks.$inferSelect>;
export type LinkId = Pick<Link, 'userId' | 'tripId'>;
export type Obstacle = NonNullable<Link['obstacle']>;
export type CloudRider = Readonly<typeof cloudAccounts.$inferSelect>;

export const hasUnsentChanges = (link: Link): boolean => link.revision !== link.syncedRevision;

export function newLink({ userId, tripId }: LinkId): Link {
  return {
    userId,
    tripId,
    intent: 'none',
    deletesAndRestores: 0,
    revision: 0,
    syncedRevision: 0,
    etag: null,
    mediaIds: [],
    owedMediaIds: [],
    version: 1,
    pendingDeletion: null,
    isReplaced: false,
    hasBequest: false,
    obstacle: null,
  };
}

export function findLink(db: Reader, { userId, tripId }: LinkId): Promise<Link | undefined> {
  return db
    .select()
    .from(cloudLinks)
    .where(and(eq(cloudLinks.userId, userId), eq(cloudLinks.tripId, tripId)))
    .get();
}

export function linksOf(db: Reader, userId: string): Promise<Link[]> {
  return db.select().from(cloudLinks).where(eq(cloudLinks.userId, userId));
}

function cloudStateOf(link: Link): CloudState {
  if (link.intent !== 'keep' || isDeleted(link)) return 'local';
  if (link.obstacle === 'offline' || link.obstacle === 'wifi') return 'local';
  if (link.obstacle !== null) return 'error';
  return hasUnsentChanges(link) ? 'uploading' : 'synced';
}

/** Stores a link, and with it the state that lists show when its account is the one signed in. */
export async function saveLink(tx: Transaction, link: Link): Promise<void> {
  await tx
    .insert(cloudLinks)
    .values(link)
    .onConflictDoUpdate({ target: [cloudLinks.userId, cloudLinks.tripId], set: link });
  const cloudState = cloudStateOf(link);
  const signedIn = tx
    .select()
    .from(cloudAccounts)
    .where(and(eq(cloudAccounts.userId, link.userId), eq(cloudAccounts.isSignedIn, true)));
  const changed = await tx
    .update(trips)
    .set({ cloudState })
    .where(and(eq(trips.id, link.tripId), ne(trips.cloudState, cloudState), exists(signedIn)))
    .returning({ id: trips.id });
  if (changed.length > 0) tx.changed('trips');
  tx.changed('cloud');
}

/** Changes a link as it is now, which may differ from what a transfer began with. */
export async function updateLink(tx: Transaction, id: LinkId, change: Partial<Link>): Promise<void> {
  const before = (await findLink(tx, id)) ?? newLink(id);
  const link = { ...before, ...change };
  const named = new Set(link.mediaIds);
  await loosenMedia(
    tx,
    id.userId,
    before.mediaIds.filter((mediaId) => !named.has(mediaId)),
  );
  await saveLink(tx, link);
}

export async function loosenMedia(
  tx: Transaction,
  userId: string,
  mediaIds: readonly string[],
): Promise<void> {
  for (const batch of inBatches(mediaIds)) {
    await tx
      .insert(looseMedia)
      .values(batch.map((mediaId) => ({ userId, mediaId })))
      .onConflictDoNothing();
  }
}

export async function settleMedia(
  tx: Transaction,
  userId: string,
  mediaIds: readonly string[],
): Promise<void> {
  for (const batch of inBatches(mediaIds)) {
    await tx.delete(looseMedia).where(and(eq(looseMedia.userId, userId), inArray(looseMedia.mediaId, batch)));
  }
}
