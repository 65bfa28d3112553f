import type { Context } from '../context.ts';
import type { LocalFile } from '../files/ports.ts';
import type { MediaItem } from '../trips/media-item.ts';
import { createCopies } from './copies.ts';
import { createFileMedia, type FileMedia } from './file-media.ts';
import { createLibraryMedia, type LibraryMedia } from './library-media.ts';
import type { MediaLibrary, MediaPorts, Original } from './ports.ts';

/** `uri` is null for a file that is there, but that this device cannot decode. */
export type Thumbnail = { readonly isAvailable: boolean; readonly uri: string | null };

export interface Media extends LibraryMedia, FileMedia {
  readonly library: Pick<MediaLibrary, 'access' | 'requestAccess' | 'widenAccess' | 'subscribe'>;
  detach(tripId: string, itemId: string): Promise<void>;
  /** Null when the item is unavailable. Rejects when it may open later, as an iCloud original does online. */
  openOriginal(item: MediaItem): Promise<Original | null>;
  /** For the viewer or the player. Null when the item is unavailable. */
  uriOf(item: MediaItem): Promise<string | null>;
  thumbnailOf(item: MediaItem): Promise<Thumbnail>;
  /** The trip's items that have no copy, and no asset within reach. */
  unavailableIds(tripId: string): Promise<Set<string>>;
}

export function createMedia(context: Context, { mediaLibrary: library, thumbnailer }: MediaPorts): Media {
  const { files, trips } = context;
  const copies = createCopies(context, thumbnailer);
  const libraryMedia = createLibraryMedia(context, library);
  const openCopy = async ({ filePath }: MediaItem): Promise<LocalFile | null> =>
    filePath ? files.open(filePath) : null;
  const assetUriOf = async ({ assetId }: MediaItem): Promise<string | null> =>
    assetId ? library.uriOf(assetId) : null;

  async function openOriginal(item: MediaItem): Promise<Original | null> {
    return (
      (await openCopy(item)) ?? (item.assetId && (await assetUriOf(item)) ? library.open(item.assetId) : null)
    );
  }

  return {
    ...libraryMedia,
    ...createFileMedia(context, copies, openOriginal),
    library,
    openOriginal,
    detach: async (tripId, itemId) => void (await trips.edit(tripId, { detachIds: [itemId] })),
    uriOf: async (item) => (await openCopy(item))?.uri ?? assetUriOf(item),
    async unavailableIds(tripId) {
      const uncopied = (await trips.media(tripId)).filter(({ filePath }) => filePath === null);
      // One query finds nearly all assets, so few are looked up singly.
      const found = uncopied.length > 0 ? await libraryMedia.candidates(tripId) : [];
      const foundIds = new Set<string | null>(found.map(({ assetId }) => assetId));
      const ids = new Set<string>();
      for (const item of uncopied)
        if (!foundIds.has(item.assetId) && !(await assetUriOf(item))) ids.add(item.id);
      return ids;
    },
    async thumbnailOf(item) {
      const copy = await openCopy(item);
      if (copy) return { isAvailable: true, uri: (await copies.thumbnailOf(item, copy))?.uri ?? null };
      const uri = await assetUriOf(item);
      return { isAvailable: uri !== null, uri };
    },
  };
}
