import { bareJpeg } from '@bike/core/privacy/bare-jpeg';
import type { BareJpeg } from '@bike/core/privacy/bare-jpeg';
import base64 from 'base64-js';
import { RiderError } from '../errors.ts';
import type { Media } from '../media/media.ts';
import type { Thumbnailer } from '../media/ports.ts';
import type { MediaItem } from '../trips/media-item.ts';

/** The device draws the photo afresh, upright and small. What its encoder then adds is taken out again. */
export async function barePhotoOf(
  item: MediaItem | undefined,
  sizePx: number,
  { media, thumbnailer }: { media: Media; thumbnailer: Thumbnailer },
): Promise<BareJpeg> {
  if (!item) throw new RiderError({ code: 'photo-not-shareable' });
  const original = await media.openOriginal(item).catch(() => null);
  const drawn = original && (await thumbnailer(original, 'photo', sizePx).catch(() => null));
  await original?.discard?.();
  const photo = drawn && bareJpeg(drawn);
  if (!photo) throw new RiderError({ code: 'photo-unreadable' });
  return photo;
}

export function jpegUriOf({ jpeg }: BareJpeg): string {
  return `data:image/jpeg;base64,${base64.fromByteArray(jpeg)}`;
}
