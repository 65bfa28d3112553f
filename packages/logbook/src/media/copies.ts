import type { MediaFormat } from '@bike/core/media/media-file';
import { Mutex } from 'async-mutex';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { LocalFile } from '../files/ports.ts';
import { copyFile, writeFile } from '../files/transfer.ts';
import { throwIfCancelled } from '../pace.ts';
import type { Job } from '../pace.ts';
import type { MediaItem } from '../trips/media-item.ts';
import { mediaItems } from '../trips/schema.ts';
import type { Thumbnailer } from './ports.ts';

const THUMBNAIL_PX = 384;

export interface Copy {
  readonly id: string;
  readonly filePath: string;
}

/** The media files that the app owns, each with a thumbnail. A copy lives as long as any trip names it. */
export interface Copies {
  /** Copies that no trip comes to name go at `release`, or else at the next launch. */
  add(sources: readonly (Copy & Pick<MediaItem, 'kind'> & { file: LocalFile })[], job?: Job): Promise<void>;
  release(copies: readonly Copy[]): Promise<void>;
  /** Null when this device cannot decode the file. */
  thumbnailOf(item: Pick<MediaItem, 'id' | 'kind'>, original: LocalFile): Promise<LocalFile | null>;
}

/** Players tell a video's format by the extension. */
export function copyPathOf(id: string, format: MediaFormat | null): string {
  if (!/^[\w-]+$/.test(id)) throw new Error('A media id holds only letters, digits and hyphens');
  return `media/${id}.${format?.extension ?? 'bin'}`;
}

const thumbnailPathOf = (id: string): string => `thumbnails/${id}.jpg`;

export function createCopies({ db, files, newId, outbox, trips }: Context, thumbnailer: Thumbnailer): Copies {
  /** Ids that are on their way into a trip. */
  const held = new Set<string>();
  /** One file is copied, decoded or deleted at a time, which also bounds memory. */
  const turn = new Mutex();

  async function deleteUnlessNamed({ id, filePath }: Copy): Promise<void> {
    const namesIt = and(eq(mediaItems.id, id), isNotNull(mediaItems.filePath));
    if (held.has(id) || (await db.read.select({ id: mediaItems.id }).from(mediaItems).where(namesIt).get()))
      return;
    await files.delete(thumbnailPathOf(id));
    await files.delete(filePath);
  }

  const cleanups = outbox.queue<Copy[]>('media-cleanup', async (_key, copies) => {
    const loose = copies.filter(({ id }) => !held.has(id));
    for (const copy of loose) await turn.runExclusive(() => deleteUnlessNamed(copy));
    return loose.length === copies.length ? 'done' : 'wait';
  });

  trips.observe(async (tx, event) => {
    const released = event.type === 'edited' ? event.detached : event.type === 'erased' ? event.media : [];
    const copies = released.flatMap(({ id, filePath }) => (filePath === null ? [] : [{ id, filePath }]));
    if (copies.length === 0) return;
    tx.afterCommit(() => copies.forEach(({ id }) => held.delete(id)));
    await cleanups.add(tx, newId(), copies);
  });

  const thumbnailOf: Copies['thumbnailOf'] = async ({ id, kind }, original) =>
    (await files.open(thumbnailPathOf(id))) ??
    turn.runExclusive(async () => {
      const jpeg = await thumbnailer(original, kind, THUMBNAIL_PX).catch(() => null);
      return jpeg && writeFile(files, thumbnailPathOf(id), [jpeg]);
    });

  return {
    thumbnailOf,
    async add(sources, job = {}) {
      if (sources.length === 0) return;
      const copies = sources.map(({ id, filePath }) => ({ id, filePath }));
      copies.forEach(({ id }) => held.add(id));
      // Queued before the first byte is written, so that a kill leaves no file behind for good.
      await db.write((tx) => cleanups.add(tx, newId(), copies));
      for (const [index, source] of sources.entries()) {
        throwIfCancelled(job);
        const copy = await turn.runExclusive(
          async () => (await files.open(source.filePath)) ?? copyFile(files, source.filePath, source.file),
        );
        await thumbnailOf(source, copy);
        job.onProgress?.({ done: index + 1, total: sources.length });
      }
    },
    async release(copies) {
      copies.forEach(({ id }) => held.delete(id));
      // The job stays queued if this fails, as on a full disk.
      await cleanups.wake().catch(() => undefined);
    },
  };
}
