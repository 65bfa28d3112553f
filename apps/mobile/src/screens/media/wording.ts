import type { SkippedFile } from '@bike/logbook/media/place-files';
import type { MediaItem } from '@bike/logbook/trips/media-item';
import type { Format } from '../../ui/use-format';

type Shot = Pick<MediaItem, 'kind' | 'takenAtMs'>;

const KIND_NAMES = { photo: 'Photo', video: 'Video' } as const;

export const SKIP_REASONS: Record<SkippedFile['reason'], string> = {
  unreadable: 'could not be read',
  'not-media': 'is not a photo or video',
  outside: 'has no location, and was not taken during this ride',
  elsewhere: 'was taken neither during this ride nor near it',
  unknown: 'has no location and no time, so it cannot be placed',
  duplicate: 'is already attached',
};

export const UNDECODABLE = 'This device does not know its format, or could not download it.';

export function whyUnavailable({ kind, assetId, filePath }: MediaItem): string {
  return assetId === null && filePath === null
    ? `This ${kind} is not on this device. If your backup holds it, it arrives with a later sync.`
    : `This ${kind} was deleted, or the app no longer has access to it.`;
}

/** "Photo taken at 10:15" */
export function labelOf({ kind, takenAtMs }: Shot, timeZone: string, format: Format): string {
  return `${KIND_NAMES[kind]} taken at ${format.time(takenAtMs, timeZone)}`;
}

/** "4 photos and 1 video" */
export function countOf(shots: readonly Pick<Shot, 'kind'>[], format: Format): string {
  const videos = shots.filter(({ kind }) => kind === 'video').length;
  const photos = shots.length - videos;
  return [photos > 0 && format.count(photos, 'photo'), videos > 0 && format.count(videos, 'video')]
    .filter(Boolean)
    .join(' and ');
}

/** Where the kinds are not known. */
export function countMedia(count: number, format: Format): string {
  return format.count(count, 'photo or video', 'photos and videos');
}

export function attachedNotice(attached: number, unplaced: number, format: Format): string {
  const done = `${format.count(attached, 'item')} attached`;
  return unplaced === 0
    ? done
    : `${done}. ${format.count(unplaced, 'item')} could not be placed on the route.`;
}
