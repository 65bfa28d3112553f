import type { LatLon } from '@bike/core/geo/distance';
import type { MediaFormat } from '@bike/core/media/media-file';
import type { LocalFile } from '../files/ports.ts';

/** `limited`: only what the rider has picked. `absent`: this device has no library. */
export type LibraryAccess = 'full' | 'limited' | 'unasked' | 'refused' | 'absent';

export function allowsReading(access: LibraryAccess | undefined): boolean {
  return access === 'full' || access === 'limited';
}

export interface LibraryAsset {
  readonly assetId: string;
  readonly kind: MediaFormat['kind'];
  readonly takenAtMs: number;
  /** For an image view, which loads it at the size it is shown in. */
  readonly uri: string;
}

export interface Original extends LocalFile {
  /** Present on a copy that was made to be read. Whoever opened it calls this when done. */
  discard?(): Promise<void>;
}

/** The rider's photos and videos. Nothing here can change them. */
export interface MediaLibrary {
  access(): Promise<LibraryAccess>;
  requestAccess(): Promise<void>;
  /** Lets a rider who gave limited access pick more. */
  widenAccess(): Promise<void>;
  /** Tells of changes to what the app can see. Gives a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  /** Oldest first. */
  takenBetween(startMs: number, endMs: number): Promise<LibraryAsset[]>;
  positionOf(assetId: string): Promise<LatLon | null>;
  /** For an image view or a player. Null when the asset is deleted or out of reach. */
  uriOf(assetId: string): Promise<string | null>;
  /** May download the original first, and fail to. */
  open(assetId: string): Promise<Original>;
}

/** A JPEG of a photo or a video's opening, whose longer side is at most `sizePx`. Rejects what it cannot decode. */
export type Thumbnailer = (file: LocalFile, kind: MediaFormat['kind'], sizePx: number) => Promise<Uint8Array>;

export interface MediaPorts {
  readonly mediaLibrary: MediaLibrary;
  readonly thumbnailer: Thumbnailer;
}
