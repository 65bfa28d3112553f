import type { Thumbnail } from '@bike/logbook/media/media';
import { allowsReading } from '@bike/logbook/media/ports';
import type { LibraryAccess } from '@bike/logbook/media/ports';
import type { MediaItem } from '@bike/logbook/trips/media-item';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { onForeground } from '../../platform/foreground';
import { useLogbook } from '../../state/use-logbook';
import { useLogbookQuery } from '../../state/use-logbook-query';

/** The rider's library, or the app's access to it, has changed. */
export const LIBRARY_TOPIC = 'media-library';

export function useTripMedia(tripId: string): UseQueryResult<MediaItem[]> {
  return useLogbookQuery({
    key: ['media', tripId],
    topics: ['trips'],
    read: ({ trips }) => trips.media(tripId),
  });
}

const topicsOf = (item: MediaItem): string[] => (item.assetId ? [LIBRARY_TOPIC] : []);

export function useThumbnail(item: MediaItem): UseQueryResult<Thumbnail> {
  return useLogbookQuery({
    key: ['media-thumbnail', item.id, item.filePath],
    topics: topicsOf(item),
    read: ({ media }) => media.thumbnailOf(item),
  });
}

/** Its data is null for an item that is unavailable. */
export function useOriginalUri(item: MediaItem): UseQueryResult<string | null> {
  return useLogbookQuery({
    key: ['media-original', item.id, item.filePath],
    topics: topicsOf(item),
    read: ({ media }) => media.uriOf(item),
  });
}

/** While mounted, this also keeps all that depends on the library up to date. */
export function useLibraryAccess(): UseQueryResult<LibraryAccess> {
  const { changes, media } = useLogbook();
  const access = useLogbookQuery({
    key: ['media-access'],
    topics: [LIBRARY_TOPIC],
    read: () => media.library.access(),
  });
  const canRead = allowsReading(access.data);

  // Watching the library without access would make iOS ask for it.
  useEffect(
    () => (canRead ? media.library.subscribe(() => changes.announce(LIBRARY_TOPIC)) : undefined),
    [canRead, changes, media],
  );
  useEffect(() => {
    const stopWatching = onForeground(() => changes.announce(LIBRARY_TOPIC));
    return () => {
      stopWatching();
      // Nobody watches from here on, so what was read cannot be trusted later.
      changes.announce(LIBRARY_TOPIC);
    };
  }, [changes]);
  return access;
}
