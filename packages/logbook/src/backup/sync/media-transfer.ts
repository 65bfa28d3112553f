import { mediaKey } from '@bike/protocol/keys';
import { maxObjectBytes } from '@bike/protocol/objects';
import { and, eq, isNull } from 'drizzle-orm';
import { SCRATCH_FOLDER } from '../../files/ports.ts';
import { writeFile } from '../../files/transfer.ts';
import type { Original } from '../../media/ports.ts';
import type { MediaItem } from '../../trips/media-item.ts';
import { mediaItems } from '../../trips/schema.ts';
import { loosenMedia } from './links.ts';
import type { SyncSession } from './session.ts';

/** 'gone': the original is missing, unreadable or larger than the cloud takes. Its pin stays, and each sync tries again. */
export type TransferOutcome = 'moved' | 'gone' | 'wifi';

/** Rows that came from the cloud, and whose file has not followed yet. */
export const lacksFile = and(isNull(mediaItems.assetId), isNull(mediaItems.filePath));

export async function uploadMedia(
  { context, media, store, userId, movesVideos, signal }: SyncSession,
  item: MediaItem,
): Promise<TransferOutcome> {
  if (item.assetId === null && item.filePath === null) return 'gone';
  if (item.kind === 'video' && !(await movesVideos())) return 'wifi';
  const file = await media.openOriginal(item).catch(() => null);
  try {
    if (!file || file.sizeBytes > maxObjectBytes.media || !(await isReadable(file))) return 'gone';
    // Loose until a trip object names it, so that a backup which ends here leaves no litter.
    await context.db.write((tx) => loosenMedia(tx, userId, [item.id]));
    await store.putObject(mediaKey(userId, item.id), file, { signal });
    return 'moved';
  } finally {
    await file?.discard?.();
  }
}

/** In the upload, a file that cannot be read would pass for a lost connection, and hold its trip back. */
function isReadable(file: Original): Promise<boolean> {
  return file.read(0, 1).then(
    () => true,
    () => false,
  );
}

export async function downloadMedia(
  session: SyncSession,
  item: Pick<MediaItem, 'id' | 'kind'>,
): Promise<TransferOutcome> {
  const { context, media, store, userId, movesVideos, signal } = session;
  if (item.kind === 'video' && !(await movesVideos())) return 'wifi';
  const object = await store.getObject(mediaKey(userId, item.id), { signal });
  if (!object) return 'gone';
  const draftPath = `${SCRATCH_FOLDER}/${item.id}`;
  try {
    const filePath = await media.storeFile(item, await writeFile(context.files, draftPath, object.chunks));
    await context.db.write(async (tx) => {
      await tx
        .update(mediaItems)
        .set({ filePath })
        .where(and(eq(mediaItems.id, item.id), isNull(mediaItems.filePath)));
      tx.changed('trips');
    });
  } finally {
    await context.files.delete(draftPath);
  }
  return 'moved';
}
