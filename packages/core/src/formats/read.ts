import { FileError, MAX_FILE_BYTES, refuseOver } from './file-error.ts';
import { isFit } from './fit/fit-slicer.ts';
import { findKmlEntry } from './kml/kmz.ts';
import { bytesSource, chunksOf, collectBytes, concatBytes } from './packing/bytes.ts';
import type { ByteSource, Chunks, OnProgress } from './packing/bytes.ts';
import { unpack } from './packing/inflate.ts';
import { entryChunks, isZip } from './packing/zip.ts';
import type { RouteFile, RouteReader } from './route-file.ts';
import { XmlReader } from './xml/xml-reader.ts';

export interface ReadOptions {
  /** The limit, both packed and unpacked. */
  readonly maxBytes?: number;
  readonly onProgress?: OnProgress;
}

/** Enough to tell the format and the encoding. */
const HEAD_BYTES = 1024;
/** A browser may gzip a file that was gzipped already. A file that unpacks to itself must not go on for ever. */
const MAX_WRAPPINGS = 3;

/** Reads a GPX, KML, KMZ, FIT or TCX file, gzipped or not, told by its content. Throws a `FileError`. */
export async function readRouteFile(source: ByteSource, options: ReadOptions = {}): Promise<RouteFile> {
  const { maxBytes = MAX_FILE_BYTES, onProgress } = options;
  if (isZip(await source.read(0, Math.min(4, source.sizeBytes))))
    return readKmz(source, maxBytes, 0, onProgress);
  refuseOver(maxBytes, source.sizeBytes);
  return readRouteStream(chunksOf(source, onProgress), maxBytes);
}

/** As `readRouteFile`, for content that can only be read from start to end, such as an entry of a ZIP. */
export function readRouteStream(chunks: Chunks, maxBytes = MAX_FILE_BYTES): Promise<RouteFile> {
  return readWrapped(chunks, maxBytes, 0);
}

async function readWrapped(chunks: Chunks, maxBytes: number, wrappings: number): Promise<RouteFile> {
  if (wrappings > MAX_WRAPPINGS) throw new FileError('malformed', 'it is packed too many times over');
  const { head, content } = await peek(limited(chunks, maxBytes));
  if (head[0] === 0x1f && head[1] === 0x8b)
    return readWrapped(unpack(content, 'gzip'), maxBytes, wrappings + 1);
  if (isZip(head)) return readKmz(bytesSource(await collectBytes(content)), maxBytes, wrappings);
  const reader = await readerFor(head);
  for await (const chunk of content) reader.write(chunk);
  const file = reader.end();
  if (file.track.length === 0) throw new FileError('no-route');
  return file;
}

async function readKmz(
  source: ByteSource,
  maxBytes: number,
  wrappings: number,
  onProgress?: OnProgress,
): Promise<RouteFile> {
  const entry = await findKmlEntry(source);
  refuseOver(maxBytes, Math.max(source.sizeBytes, entry.sizeBytes));
  const file = await readWrapped(entryChunks(source, entry, onProgress), maxBytes, wrappings + 1);
  return { ...file, format: 'kmz' };
}

async function readerFor(head: Uint8Array): Promise<RouteReader> {
  if (!isFit(head)) return new XmlReader(head);
  // The decoder's tables are half a megabyte of code.
  const { FitReader } = await import('./fit/fit-reader.ts');
  return new FitReader();
}

async function* limited(chunks: Chunks, maxBytes: number): AsyncGenerator<Uint8Array> {
  let sizeBytes = 0;
  for await (const chunk of chunks) {
    sizeBytes += chunk.length;
    refuseOver(maxBytes, sizeBytes);
    yield chunk;
  }
}

/** Looks at the start of a stream, and gives the whole of it back. */
async function peek(chunks: AsyncGenerator<Uint8Array>): Promise<{ head: Uint8Array; content: Chunks }> {
  let head: Uint8Array = new Uint8Array(0);
  while (head.length < HEAD_BYTES) {
    const next = await chunks.next();
    if (next.done) break;
    head = concatBytes([head, next.value]);
  }
  async function* content(): Chunks {
    yield head;
    yield* chunks;
  }
  return { head, content: content() };
}
