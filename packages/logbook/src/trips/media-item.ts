import type { LatLon } from '@bike/core/geo/distance';

export const MEDIA_KINDS = ['photo', 'video'] as const;
export const MEDIA_PLACEMENTS = ['exif', 'interpolated'] as const;

/** A photo or video on a trip's map. Several trips may name one id, as a repair and its original do. */
export interface MediaItem extends LatLon {
  readonly id: string;
  readonly kind: (typeof MEDIA_KINDS)[number];
  readonly takenAtMs: number;
  readonly placedBy: (typeof MEDIA_PLACEMENTS)[number];
  /** The asset in this phone's library. It never leaves the device, since elsewhere it may name another photo. */
  readonly assetId: string | null;
  /** The app's own copy, in the `FileStore`. */
  readonly filePath: string | null;
}
