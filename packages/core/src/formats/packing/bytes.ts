import type { Pace } from '../../pace.ts';
import { refuseOver } from '../file-error.ts';

/** Anything that can be read at an offset, such as a file on the device. */
export interface ByteSource {
  readonly sizeBytes: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export type Chunks = AsyncIterable<Uint8Array>;

/** Each read crosses to native code. */
const READ_BYTES = 256 * 1024;
/** The screen waits while a chunk is parsed. */
export const CHUNK_BYTES = 32 * 1024;

export function bytesSource(bytes: Uint8Array): ByteSource {
  return {
    sizeBytes: bytes.length,
    read: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
  };
}

export interface ChunkOptions {
  /** Hears the share that has been read. */
  readonly pace?: Pace;
  readonly from?: number;
  /** The default suits parsing. Copying is quicker with more. */
  readonly chunkBytes?: number;
}

export async function* chunksOf(
  source: ByteSource,
  { pace, from = 0, chunkBytes = CHUNK_BYTES }: ChunkOptions = {},
): Chunks {
  const readBytes = Math.max(READ_BYTES, chunkBytes);
  let done = from;
  while (done < source.sizeBytes) {
    const block = await source.read(done, Math.min(readBytes, source.sizeBytes - done));
    if (block.length === 0) return;
    for (const chunk of split(block, chunkBytes)) {
      yield chunk;
      done += chunk.length;
      await pace?.(done / source.sizeBytes);
    }
  }
}

/** Throws a `FileError` as soon as more than `maxBytes` have come. */
export async function* limited(chunks: Chunks, maxBytes: number): AsyncGenerator<Uint8Array> {
  let sizeBytes = 0;
  for await (const chunk of chunks) {
    sizeBytes += chunk.length;
    refuseOver(maxBytes, sizeBytes);
    yield chunk;
  }
}

export function* split(bytes: Uint8Array, size: number): Iterable<Uint8Array> {
  for (let at = 0; at < bytes.length; at += size) yield bytes.subarray(at, at + size);
}

export function concatBytes(parts: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}

export async function collectBytes(chunks: Chunks): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  for await (const chunk of chunks) parts.push(chunk);
  return concatBytes(parts);
}

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}
