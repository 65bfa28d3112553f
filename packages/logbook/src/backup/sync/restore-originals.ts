import { mediaKey, mediaPrefix } from '@bike/protocol/keys';
import { and, desc, isNotNull, isNull } from 'drizzle-orm';
import { mediaItems } from '../../trips/schema.ts';
import { startAttempts } from './attempts.ts';
import { downloadMedia } from './media-transfer.ts';
import type { SyncSession } from './session.ts';
import type { FetchProgress } from './sync-all.ts';

/**
 * Fetches the items that were in this phone's library and no longer are. It asks the library about every trip, so
 * it runs only when the rider taps Restore.
 */
export async function restoreOriginals(
  session: SyncSession,
  onProgress: (progress: FetchProgress) => void,
): Promise<'wifi' | null> {
  const { context, media, store, userId } = session;
  const assets = await context.db.read
    .select()
    .from(mediaItems)
    .where(and(isNotNull(mediaItems.assetId), isNull(mediaItems.filePath)))
    .orderBy(desc(mediaItems.takenAtMs));
  if (assets.length === 0) return null;
  const inCloud = new Set((await store.list(mediaPrefix(userId))).map(({ key }) => key));
  const backedUp = assets.filter(({ id }) => inCloud.has(mediaKey(userId, id)));

  const attempts = startAttempts(session);
  const unavailable = new Set<string>();
  for (const tripId of new Set(backedUp.map((item) => item.tripId)))
    (await attempts.run(() => media.unavailableIds(tripId)))?.forEach((id) => unavailable.add(id));
  // Deleting from the set takes an item that two trips share once.
  const wanted = backedUp.filter(({ id }) => unavailable.delete(id));

  let obstacle: 'wifi' | null = null;
  for (const [done, item] of wanted.entries()) {
    onProgress({ of: 'media', done, total: wanted.length });
    if ((await attempts.run(() => downloadMedia(session, item))) === 'wifi') obstacle = 'wifi';
  }
  if (attempts.failures.length > 0) throw attempts.failures[0];
  return obstacle;
}
