import type { Context } from '../context.ts';
import type { LocalFile } from '../files/ports.ts';
import { throwIfCancelled } from '../pace.ts';
import type { Job } from '../pace.ts';
import type { MediaItem } from '../trips/media-item.ts';
import { type Copies, copyPathOf } from './copies.ts';
import { momentOf } from './library-media.ts';
import type { MediaSource, PlacedFile, PlacementTarget, SkippedFile } from './place-files.ts';
import type { Original } from './ports.ts';

export interface AttachOptions extends Job {
  /** Asked about the files that were taken neither during the ride nor near it. Without a yes they are left out. */
  readonly confirmFromElsewhere?: (names: string[]) => Promise<boolean>;
}

/** Takes files into the app. A bad file is reported and never stops the rest. */
export interface FileMedia {
  /** Attaches all that can be placed, in one transaction. When cancelled, it attaches nothing. */
  attachFiles(
    tripId: string,
    sources: readonly MediaSource[],
    options?: AttachOptions,
  ): Promise<{ attached: number; skipped: SkippedFile[] }>;
  /** Places and copies files for a trip that is yet to be saved with these items. */
  importFiles(
    target: PlacementTarget,
    sources: readonly MediaSource[],
  ): Promise<{ items: MediaItem[]; skipped: SkippedFile[] }>;
  /** Copies the file of an item that comes from the cloud or an archive, and gives the item's `filePath`. */
  storeFile(item: Pick<MediaItem, 'id' | 'kind'>, file: LocalFile): Promise<string>;
}

// The EXIF reader stays off the start-up path.
const loadPlacing = () => import('./place-files.ts');
const loadReading = () => import('@bike/core/media/media-file');

export function createFileMedia(
  { trips }: Context,
  copies: Copies,
  openOriginal: (item: MediaItem) => Promise<Original | null>,
): FileMedia {
  const copy = (placed: readonly PlacedFile[], job?: Job): Promise<void> =>
    copies.add(
      placed.map(({ item, file }) => ({ ...item, file })),
      job,
    );

  /** An item that came from a library has an id of its own, so files of the same moment are compared. */
  async function isAmong(attached: readonly MediaItem[], item: MediaItem): Promise<boolean> {
    if (attached.some(({ id }) => id === item.id)) return true;
    const { contentIdOf } = await loadReading();
    for (const other of attached.filter((each) => momentOf(each) === momentOf(item))) {
      const original = await openOriginal(other).catch(() => null);
      const contentId = original && (await contentIdOf(original).finally(() => original.discard?.()));
      if (contentId === item.id) return true;
    }
    return false;
  }

  return {
    async attachFiles(tripId, sources, { confirmFromElsewhere, ...job } = {}) {
      const target = { ...(await trips.get(tripId)), ride: await trips.ride(tripId) };
      const { placed, skipped } = await (await loadPlacing()).placeFiles(target, sources, job);
      const attached = await trips.media(tripId);
      let fresh: PlacedFile[] = [];
      for (const each of placed) {
        if (await isAmong(attached, each.item)) skipped.push({ name: each.file.name, reason: 'duplicate' });
        else fresh.push(each);
      }
      const doubtful = fresh.filter((each) => each.isFromElsewhere).map(({ file }) => file.name);
      throwIfCancelled(job);
      if (doubtful.length > 0 && !(await confirmFromElsewhere?.(doubtful))) {
        skipped.push(...doubtful.map((name) => ({ name, reason: 'elsewhere' as const })));
        fresh = fresh.filter((each) => !each.isFromElsewhere);
      }
      const attach = fresh.map(({ item }) => item);
      try {
        await copy(fresh, job);
        throwIfCancelled(job);
        if (attach.length > 0) await trips.edit(tripId, { attach });
        return { attached: attach.length, skipped };
      } finally {
        await copies.release(attach);
      }
    },
    async importFiles(target, sources) {
      const { placed, skipped } = await (await loadPlacing()).placeFiles(target, sources);
      await copy(placed);
      return { items: placed.map(({ item }) => item), skipped };
    },
    async storeFile({ id, kind }, file) {
      const filePath = copyPathOf(id, await (await loadReading()).mediaFormatOf(file));
      await copies.add([{ id, kind, filePath, file }]);
      return filePath;
    },
  };
}
