import { mediaKey } from '@bike/protocol/keys';
import { and, desc, eq, sql } from 'drizzle-orm';
import { failedWith } from '../client/cloud-store.ts';
import { isKept } from '../../trips/conditions.ts';
import type { MediaItem } from '../../trips/media-item.ts';
import { mediaItems, trips } from '../../trips/schema.ts';
import type { Attempts } from './attempts.ts';
import { linksOf, settleMedia, updateLink } from './links.ts';
import { heldElsewhere } from './notes.ts';
import type { Link, Obstacle } from './links.ts';
import { lacksFile, uploadMedia } from './media-transfer.ts';
import type { TransferOutcome } from './media-transfer.ts';
import { cloudLinks, looseMedia } from './schema.ts';
import { throwIfCancelled } from '../../pace.ts';
import type { SyncSession } from './session.ts';

/** Those of the items whose files this device lacks, newest first. */
export async function missingMedia(
  { context }: SyncSession,
  among: ReadonlySet<string>,
): Promise<Pick<MediaItem, 'id' | 'kind'>[]> {
  const rows = await context.db.read
    .select({ id: mediaItems.id, kind: mediaItems.kind })
    .from(mediaItems)
    .where(lacksFile)
    .groupBy(mediaItems.id)
    .orderBy(desc(mediaItems.takenAtMs));
  return rows.filter(({ id }) => among.has(id));
}

/**
 * Uploads what a cloud trip names but the cloud lacks, as after a race with another device's deletion. Gives how
 * many this device cannot supply.
 */
export async function replaceLostMedia(
  session: SyncSession,
  attempts: Attempts,
  inCloud: ReadonlySet<string>,
): Promise<number> {
  const { context, userId } = session;
  const outcomes = new Map<string, TransferOutcome>();

  async function replaceFor(link: Link, lost: readonly string[]): Promise<void> {
    for (const item of await context.trips.media(link.tripId)) {
      if (!lost.includes(item.id) || outcomes.get(item.id) === 'moved') continue;
      try {
        outcomes.set(item.id, await uploadMedia(session, item));
        if (outcomes.get(item.id) === 'wifi') await owe(link, lost, 'wifi');
      } catch (error) {
        const isFull = failedWith(error, 'quota_full', 'too_large');
        await owe(link, lost, isFull ? 'quota' : 'failed');
        if (isFull) return;
        throw error;
      }
    }
  }

  /** The trip's own job takes over. */
  const owe = ({ tripId }: Link, owedMediaIds: readonly string[], obstacle: Obstacle): Promise<void> =>
    context.db.write(async (tx) => {
      await updateLink(tx, { userId, tripId }, { owedMediaIds, obstacle });
      if (obstacle !== 'quota') await session.enqueue(tx, { type: 'trip', userId, tripId });
    });

  for (const link of await linksOf(context.db.read, userId)) {
    const isWanted = link.intent === 'keep' && link.obstacle !== 'quota' && link.owedMediaIds.length === 0;
    const lost = isWanted ? link.mediaIds.filter((id) => !inCloud.has(id)) : [];
    if (lost.length > 0) await attempts.run(() => replaceFor(link, lost));
  }
  return [...outcomes.values()].filter((outcome) => outcome === 'gone').length;
}

export async function looseMediaIds({ context, userId }: SyncSession): Promise<string[]> {
  const rows = await context.db.read.select().from(looseMedia).where(eq(looseMedia.userId, userId));
  return rows.map((row) => row.mediaId);
}

/**
 * Deletes the loose media that no cloud trip names, and no trip on its way there. `namedElsewhere` reads all of the
 * cloud's trips that are not on this device, so it is asked last, and once.
 */
export async function deleteLooseMedia(
  session: SyncSession,
  loose: readonly string[],
  inCloud: ReadonlySet<string>,
  namedElsewhere: () => Promise<(mediaId: string) => boolean>,
): Promise<void> {
  const { context, store, userId } = session;
  const { db } = context;
  const bound = await db.read
    .select({ id: mediaItems.id })
    .from(mediaItems)
    .innerJoin(trips, and(eq(trips.id, mediaItems.tripId), isKept))
    .innerJoin(
      cloudLinks,
      and(eq(cloudLinks.tripId, trips.id), eq(cloudLinks.userId, userId), eq(cloudLinks.intent, 'keep')),
    )
    // A trip that was refused gives its photos' room back.
    .where(sql`${cloudLinks.obstacle} is not 'quota'`);
  const named = new Set((await linksOf(db.read, userId)).flatMap((link) => link.mediaIds));
  // The cloud may hold the only copy of what this device has yet to fetch.
  const stillNeeded = new Set([...bound, ...(await missingMedia(session, inCloud))].map(({ id }) => id));
  let isHeld: ((mediaId: string) => boolean) | undefined;
  let isNamedElsewhere: ((mediaId: string) => boolean) | undefined;

  for (const mediaId of loose) {
    throwIfCancelled(session);
    if (inCloud.has(mediaId) && !named.has(mediaId)) {
      if (stillNeeded.has(mediaId)) continue;
      isHeld ??= await heldElsewhere(session);
      if (isHeld(mediaId)) continue;
      isNamedElsewhere ??= await namedElsewhere();
      if (!isNamedElsewhere(mediaId)) await store.delete(mediaKey(userId, mediaId));
    }
    await db.write((tx) => settleMedia(tx, userId, [mediaId]));
  }
}
