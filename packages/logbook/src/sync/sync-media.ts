import { mediaKey } from '@bike/protocol/keys';
import { and, desc, eq, isNull } from 'drizzle-orm';
import { failedWith } from '../cloud/cloud-store.ts';
import { mediaItems, trips } from '../trips/schema.ts';
import { linksOf, settleMedia } from './links.ts';
import { downloadMedia, lacksFile, uploadMedia } from './media-transfer.ts';
import { cloudLinks, looseMedia } from './schema.ts';
import { stopIfCancelled } from './session.ts';
import type { SyncSession } from './session.ts';

/** Fetches the files of restored items, newest first. Gives how many wait for Wi-Fi. */
export async function fetchMissingMedia(
  session: SyncSession,
  inCloud: ReadonlySet<string>,
  onProgress: (done: number, total: number) => void,
): Promise<number> {
  const rows = await session.context.db.read
    .select({ id: mediaItems.id, kind: mediaItems.kind })
    .from(mediaItems)
    .where(lacksFile)
    .groupBy(mediaItems.id)
    .orderBy(desc(mediaItems.takenAtMs));
  const missing = rows.filter(({ id }) => inCloud.has(id));
  let waiting = 0;
  for (const [done, item] of missing.entries()) {
    stopIfCancelled(session);
    onProgress(done, missing.length);
    if ((await downloadMedia(session, item)) === 'wifi') waiting++;
  }
  return waiting;
}

/** Uploads again what a cloud trip names but the cloud lacks, as after a race with another device's deletion. */
export async function replaceLostMedia(session: SyncSession, inCloud: ReadonlySet<string>): Promise<void> {
  const { context, userId } = session;
  for (const link of await linksOf(context.db.read, userId)) {
    const lost = link.wish === 'keep' ? link.mediaIds.filter((id) => !inCloud.has(id)) : [];
    if (lost.length === 0) continue;
    for (const item of (await context.trips.media(link.tripId)).filter(({ id }) => lost.includes(id))) {
      await uploadMedia(session, item).catch((error: unknown) => {
        if (!failedWith(error, 'quota_full', 'too_large')) throw error;
      });
    }
  }
}

export async function looseMediaIds({ context, userId }: SyncSession): Promise<string[]> {
  const rows = await context.db.read.select().from(looseMedia).where(eq(looseMedia.userId, userId));
  return rows.map((row) => row.mediaId);
}

/**
 * Deletes the loose media that no cloud trip names, and no trip on its way there. `namedElsewhere` are those of the
 * cloud's trips that are not on this device.
 */
export async function deleteLooseMedia(
  session: SyncSession,
  loose: readonly string[],
  inCloud: ReadonlySet<string>,
  namedElsewhere: readonly string[],
): Promise<void> {
  const { context, store, userId } = session;
  const { db } = context;
  const bound = await db.read
    .select({ id: mediaItems.id })
    .from(mediaItems)
    .innerJoin(trips, and(eq(trips.id, mediaItems.tripId), isNull(trips.deletedAtMs)))
    .innerJoin(
      cloudLinks,
      and(eq(cloudLinks.tripId, trips.id), eq(cloudLinks.userId, userId), eq(cloudLinks.wish, 'keep')),
    );
  const linked = (await linksOf(db.read, userId)).flatMap((link) => link.mediaIds);
  const named = new Set([...namedElsewhere, ...linked]);
  const onTheWay = new Set(bound.map(({ id }) => id));

  for (const mediaId of loose) {
    stopIfCancelled(session);
    if (inCloud.has(mediaId) && !named.has(mediaId)) {
      if (onTheWay.has(mediaId)) continue;
      // The cloud may hold the only copy of a video that still waits for Wi-Fi.
      const unfetched = await db.read
        .select()
        .from(mediaItems)
        .where(and(eq(mediaItems.id, mediaId), lacksFile))
        .get();
      if (unfetched && (await downloadMedia(session, unfetched)) === 'wifi') continue;
      await store.delete(mediaKey(userId, mediaId));
    }
    await db.write((tx) => settleMedia(tx, userId, [mediaId]));
  }
}
