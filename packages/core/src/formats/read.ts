import { FileError, MAX_FILE_BYTES, refuseOver } from './file-error.ts';
import { isFit } from './fit/fit-slicer.ts';
import { findKmlEntry } from './kml/kmz.ts';
import { bytesSource, chunksOf, collectBytes, concatBytes, limited } from './packing/bytes.ts';
import type { ByteSource, Chunks } from './packing/bytes.ts';
import type { Pace } from '../pace.ts';
import { gunzip, isGzip } from './packing/inflate.ts';
import { entryChunks, isZip } from './packing/zip.ts';
import type { RouteFile, RouteReader } from './route-file.ts';
import { XmlReader } from './xml/xml-reader.ts';

export interface ReadOptions {
  /** The limit, both packed and unpacked. */
  readonly maxBytes?: number;
  readonly pace?: Pace;
}

/** Enough to tell the format and the encoding. */
const HEAD_BYTES = 1024;
/** A browser may gzip a file that was gzipped already. A file that unpacks to itself must not go on for ever. */
const MAX_WRAPPINGS = 3;

interface Reading {
  readonly maxBytes: number;
  /** A hint for how much room to make, or 0. */
  readonly expectedBytes: number;
  readonly wrappings: number;
}

/** Reads a GPX, KML, KMZ, FIT or TCX file, gzipped or not, told by its content. Throws a `FileError`. */
export async function readRouteFile(source: ByteSource, options: ReadOptions = {}): Promise<RouteFile> {
  const { maxBytes = MAX_FILE_BYTES, pace } = options;
  const reading = { maxBytes, expectedBytes: source.sizeBytes, wrappings: 0 };
  if (isZip(await source.read(0, Math.min(4, source.sizeBytes)))) return readKmz(source, reading, pace);
  refuseOver(maxBytes, source.sizeBytes);
  return readWrapped(chunksOf(source, { pace }), reading);
}

/** As `readRouteFile`, for content that can only be read from start to end, such as an entry of a ZIP. */
export function readRouteStream(chunks: Chunks, maxBytes = MAX_FILE_BYTES): Promise<RouteFile> {
  return readWrapped(chunks, { maxBytes, expectedBytes: 0, wrappings: 0 });
}

async function readWrapped(chunks: Chunks, reading: Reading): Promise<RouteFile> {
  const { maxBytes, expectedBytes, wrappings } = reading;
  if (wrappings > MAX_WRAPPINGS) throw new FileError('malformed', { code: 'over-packed' });
  const { head, content } = await peek(limited(chunks, maxBytes));
  if (isGzip(head)) return readWrapped(gunzip(content), { ...reading, wrappings: wrappings + 1 });
  if (isZip(head)) return readKmz(bytesSource(await collectBytes(content)), reading);
  const reader = isFit(head) ? await fitReader() : new XmlReader(head, expectedBytes);
  for await (const chunk of content) reader.write(chunk);
  const file = reader.end();
  if (file.track.length === 0) throw new FileError('no-route');
  return file;
}

async function readKmz(
  source: ByteSource,
  { maxBytes, wrappings }: Reading,
  pace?: Pace,
): Promise<RouteFile> {
  const entry = await findKmlEntry(source);
  refuseOver(maxBytes, Math.max(source.sizeBytes, entry.sizeBytes));
  const inner = { maxBytes, expectedBytes: entry.sizeBytes, wrappings: wrappings + 1 };
  return { ...(await readWrapped(entryChunks(source, entry, pace), inner)), format: 'kmz' };
}

/** The decoder's tables are half a megabyte of code, so they load with the first FIT file. */
async function fitReader(): Promise<RouteReader> {
  const { FitReader } = await import('./fit/fit-reader.ts');
  return new FitReader();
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
