import type { SkippedFile } from '@bike/logbook/media/place-files';
import type { MediaItem } from '@bike/logbook/trips/media-item';
import { i18n } from '@bike/messages/i18n';
import type { Format } from '../../ui/use-format';

type Shot = Pick<MediaItem, 'kind' | 'takenAtMs'>;

export function whySkipped({ name, reason }: SkippedFile): string {
  switch (reason) {
    case 'unreadable':
      return i18n.t('{name} could not be read.', { name });
    case 'not-media':
      return i18n.t('{name} is not a photo or video.', { name });
    case 'outside':
      return i18n.t('{name} has no location, and was not taken during this ride.', { name });
    case 'elsewhere':
      return i18n.t('{name} was taken neither during this ride nor near it.', { name });
    case 'unknown':
      return i18n.t('{name} has no location and no time, so it cannot be placed.', { name });
    case 'duplicate':
      return i18n.t('{name} is already attached.', { name });
  }
}

export function whyUndecodable(): string {
  return i18n.t('This device does not know its format, or could not download it.');
}

export function whyUnavailable({ kind, assetId, filePath }: MediaItem): string {
  if (assetId === null && filePath === null) {
    return kind === 'photo'
      ? i18n.t('This photo is not on this device. If your backup holds it, it arrives with a later sync.')
      : i18n.t('This video is not on this device. If your backup holds it, it arrives with a later sync.');
  }
  return kind === 'photo'
    ? i18n.t('This photo was deleted, or the app no longer has access to it.')
    : i18n.t('This video was deleted, or the app no longer has access to it.');
}

export function labelOf({ kind, takenAtMs }: Shot, timeZone: string, format: Format): string {
  const time = format.time(takenAtMs, timeZone);
  return kind === 'photo'
    ? i18n.t('Photo taken at {time}', { time })
    : i18n.t('Video taken at {time}', { time });
}

/** "4 photos and 1 video" */
export function countOf(shots: readonly Pick<Shot, 'kind'>[]): string {
  const videos = shots.filter(({ kind }) => kind === 'video').length;
  const photos = shots.length - videos;
  if (videos === 0) return i18n.t('{photos, plural, one {# photo} other {# photos}}', { photos });
  if (photos === 0) return i18n.t('{videos, plural, one {# video} other {# videos}}', { videos });
  return i18n.t(
    '{photos, plural, one {# photo} other {# photos}} and {videos, plural, one {# video} other {# videos}}',
    { photos, videos },
  );
}

export function attachedNotice(attached: number, unplaced: number): string {
  if (unplaced === 0)
    return i18n.t('{attached, plural, one {# item} other {# items}} attached', { attached });
  return i18n.t(
    '{attached, plural, one {# item} other {# items}} attached. {unplaced, plural, one {# item} other {# items}} could not be placed on the route.',
    { attached, unplaced },
  );
}
