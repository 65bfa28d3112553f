import { fileTypeFromBuffer } from 'file-type/core';
import { v5 as uuidV5 } from 'uuid';
import type { ByteSource } from '../formats/packing/bytes.ts';
import type { Capture } from './capture.ts';
import { PHOTO_EXTENSIONS, VIDEO_EXTENSIONS } from './extensions.ts';
import { readPhotoCapture } from './photo-capture.ts';

export interface MediaFormat {
  readonly kind: 'photo' | 'video';
  readonly extension: string;
}

const SNIFFED_BYTES = 4100;

/** Told by content, never by name. Null for what is neither a photo nor a video. */
export async function mediaFormatOf(file: ByteSource): Promise<MediaFormat | null> {
  const head = await file.read(0, Math.min(file.sizeBytes, SNIFFED_BYTES));
  const extension = (await fileTypeFromBuffer(head).catch(() => undefined))?.ext ?? '';
  if (PHOTO_EXTENSIONS.includes(extension)) return { kind: 'photo', extension };
  return VIDEO_EXTENSIONS.includes(extension) ? { kind: 'video', extension } : null;
}

export async function readCapture(file: ByteSource, format: MediaFormat, timeZone: string): Promise<Capture> {
  if (format.kind === 'photo') return readPhotoCapture(file, format.extension, timeZone);
  // The video library is large, so photos do not wait for it.
  return (await import('./video-capture.ts')).readVideoCapture(file);
}

const CONTENT_NAMESPACE = 'b7f3c1de-52a4-4c0e-9d61-0a8e4f27c935';
const SAMPLE_BYTES = 8 * 1024;

/**
 * A UUID that is the same for every copy of a file, whatever its name. It hashes the size and the start,
 * middle and end, since hashing a whole video in JavaScript would take minutes on a phone.
 */
export async function contentIdOf(file: ByteSource): Promise<string> {
  const length = Math.min(file.sizeBytes, SAMPLE_BYTES);
  const hashed = new Uint8Array(3 * length + 8);
  for (const part of [0, 1, 2]) {
    hashed.set(await file.read(Math.floor(((file.sizeBytes - length) * part) / 2), length), part * length);
  }
  new DataView(hashed.buffer).setFloat64(3 * length, file.sizeBytes);
  return uuidV5(hashed, CONTENT_NAMESPACE);
}
