import { FileError, MAX_FILE_BYTES, refuseOver } from './file-error.ts';
import { FitReader } from './fit/fit-reader.ts';
import { isFit } from './fit/fit-stream.ts';
import { interpretSteps } from './mend/interpret.ts';
import { findKmlEntry } from './kml/kmz.ts';
import { bytesSource, chunksOf, collectBytes, concatBytes, limited } from './packing/bytes.ts';
import type { ByteSource, Chunks } from './packing/bytes.ts';
import type { Pace } from '../pace.ts';
import { finishPaced } from '../track/steps.ts';
import { gunzip, isGzip } from './packing/inflate.ts';
import { entryChunks, isZip } from './packing/zip.ts';
import type { Zlib } from './packing/zlib.ts';
import type { RouteFile, RouteReader } from './route-file.ts';
import { XmlReader } from './xml/xml-reader.ts';

export interface ReadOptions {
  readonly zlib: Zlib;
  /** The limit, both packed and unpacked. */
  readonly maxBytes?: number;
  readonly pace?: Pace;
  /** Takes what can be read of a file that is cut off or damaged part-way. */
  readonly rescue?: boolean;
  /** Takes a timed workout that has no positions. */
  readonly workout?: boolean;
}

/** Enough to tell the format and the encoding. */
const HEAD_BYTES = 1024;
/** A browser may gzip a file that was gzipped already. A file that unpacks to itself must not go on for ever. */
const MAX_WRAPPINGS = 3;

const PACKING_FAULTS = ['bad-compression', 'bad-checksum', 'longer-than-stated'];

interface Reading extends ReadOptions {
  readonly maxBytes: number;
  /** A hint for how much room to make, or 0. */
  readonly expectedBytes: number;
  readonly wrappings: number;
}

/** Reads a GPX, KML, KMZ, FIT or TCX file, gzipped or not, told by its content. Throws a `FileError`. */
export async function readRouteFile(source: ByteSource, options: ReadOptions): Promise<RouteFile> {
  const { maxBytes = MAX_FILE_BYTES, pace } = options;
  const reading = { ...options, maxBytes, expectedBytes: source.sizeBytes, wrappings: 0 };
  if (isZip(await source.read(0, Math.min(4, source.sizeBytes)))) return readKmz(source, reading, pace);
  refuseOver(maxBytes, source.sizeBytes);
  return readWrapped(chunksOf(source, { pace }), reading);
}

/** As `readRouteFile`, for content that can only be read from start to end, such as an entry of a ZIP. */
export function readRouteStream(chunks: Chunks, options: ReadOptions): Promise<RouteFile> {
  return readWrapped(chunks, {
    ...options,
    maxBytes: options.maxBytes ?? MAX_FILE_BYTES,
    expectedBytes: 0,
    wrappings: 0,
  });
}

async function readWrapped(chunks: Chunks, reading: Reading): Promise<RouteFile> {
  const { maxBytes, expectedBytes, wrappings } = reading;
  if (wrappings > MAX_WRAPPINGS) throw new FileError('malformed', { code: 'over-packed' });
  const { head, content } = await peek(limited(chunks, maxBytes));
  if (isGzip(head))
    return readWrapped(gunzip(content, reading.zlib), { ...reading, wrappings: wrappings + 1 });
  if (isZip(head)) return readKmz(bytesSource(await collectBytes(content)), reading);
  return readWith(isFit(head) ? new FitReader() : new XmlReader(head, expectedBytes), content, reading);
}

async function readWith(
  reader: RouteReader,
  content: Chunks,
  { rescue, workout, pace }: Reading,
): Promise<RouteFile> {
  let failure: FileError | null = null;
  try {
    for await (const chunk of content) reader.write(chunk);
    reader.end();
  } catch (error) {
    if (!(error instanceof FileError) || (error.fault !== 'cut-off' && error.fault !== 'malformed'))
      throw error;
    failure = error;
  }
  const raw = reader.result();
  const points = raw?.track.length ?? 0;
  const holdsWorkout = raw?.origin === 'workout';
  // Damaged packing may have spoilt what came before it too.
  const canRescue =
    points > 1 && (failure?.fault === 'cut-off' || !PACKING_FAULTS.includes(failure?.detail?.code ?? ''));
  if (failure && !(rescue && canRescue))
    throw new FileError(failure.fault, failure.detail, { canRescue, holdsWorkout });
  if (!raw || points === 0 || (holdsWorkout && !workout))
    throw new FileError('no-route', null, { holdsWorkout });
  const damage = failure ? 'cut-off' : raw.hasWrongChecksum ? 'checksum' : null;
  return finishPaced(interpretSteps(raw, damage), () => pace?.(1));
}

async function readKmz(source: ByteSource, reading: Reading, pace?: Pace): Promise<RouteFile> {
  const { maxBytes, wrappings } = reading;
  const entry = await findKmlEntry(source);
  refuseOver(maxBytes, Math.max(source.sizeBytes, entry.sizeBytes));
  const inner = { ...reading, expectedBytes: entry.sizeBytes, wrappings: wrappings + 1 };
  return { ...(await readWrapped(entryChunks(source, entry, reading.zlib, pace), inner)), format: 'kmz' };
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
