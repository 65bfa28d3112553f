import { and, eq, inArray, ne } from 'drizzle-orm';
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

export const isRemoval = ({ intent }: { intent: Link['intent'] | null }): boolean =>
  intent === 'remove' || intent === 'removed';

/** The link of a trip that is to be in the cloud. */
export function kept(link: Link): Link {
  // A return outranks whatever was decided while the trip was out.
  const rise = isDeleted(link) ? 1 : isRemoval(link) || link.intent === 'away' ? 2 : 0;
  return {
    ...link,
    intent: 'keep',
    deletesAndRestores: link.deletesAndRestores + rise,
    revision: link.revision + 1,
    // This device's removal may have landed, its reply lost, and would then pass for another device's.
    etag: link.intent === 'remove' ? null : link.etag,
    pendingDeletion: null,
    isReplaced: false,
    hasBequest: false,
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

function cloudStateOf(link: Link, { hasSessionEnded }: CloudRider): CloudState {
  if (link.intent !== 'keep' || isDeleted(link)) return 'local';
  if (link.obstacle === 'offline' || link.obstacle === 'wifi') return 'local';
  if (link.obstacle !== null || hasSessionEnded) return 'error';
  return hasUnsentChanges(link) || link.owedMediaIds.length > 0 ? 'uploading' : 'synced';
}

export function findAccount(db: Reader, userId: string): Promise<CloudRider | undefined> {
  return db.select().from(cloudAccounts).where(eq(cloudAccounts.userId, userId)).get();
}

/** Stores a link, and with it the state that lists show when its account is the one signed in. */
export async function saveLink(tx: Transaction, link: Link): Promise<void> {
  await tx
    .insert(cloudLinks)
    .values(link)
    .onConflictDoUpdate({ target: [cloudLinks.userId, cloudLinks.tripId], set: link });
  tx.changed('cloud');
  const account = await findAccount(tx, link.userId);
  if (!account?.isSignedIn) return;
  const cloudState = cloudStateOf(link, account);
  const changed = await tx
    .update(trips)
    .set({ cloudState })
    .where(and(eq(trips.id, link.tripId), ne(trips.cloudState, cloudState)))
    .returning({ id: trips.id });
  if (changed.length > 0) tx.changed('trips');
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
  await saveLink(tx, { ...link, owedMediaIds: link.owedMediaIds.filter((mediaId) => named.has(mediaId)) });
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
