import { FileError } from '../file-error.ts';
import { chunksOf, viewOf } from './bytes.ts';
import type { ByteSource, Chunks } from './bytes.ts';
import type { Pace } from '../../pace.ts';
import { inflate } from './inflate.ts';
import type { Zlib } from './zlib.ts';

// Reads a ZIP by its central directory, ZIP64 included, after PKWARE's APPNOTE.TXT. fflate's own readers need either
// the whole archive in memory or to pass over every entry.

export interface ZipEntry {
  /** The path within the archive, parted by `/`. */
  readonly name: string;
  /** Unpacked, as the directory claims. */
  readonly sizeBytes: number;
  readonly packedBytes: number;
  readonly headerOffset: number;
  readonly method: number;
  /** The CRC-32 of the unpacked content, signed. */
  readonly checksum: number;
  readonly isEncrypted: boolean;
}

const SIGNATURE = { entry: 0x02014b50, local: 0x04034b50, end: 0x06054b50, end64Locator: 0x07064b50 };
const END_BYTES = 22;
const END_64_BYTES = 56;
const LOCATOR_BYTES = 20;
const ENTRY_BYTES = 46;
const LOCAL_BYTES = 30;
const LONGEST_FIELD = 0xffff;
const SEE_ZIP64 = 0xffffffff;
const ZIP64_FIELD = 1;
const STORED = 0;
const DEFLATED = 8;
/** Room for the longest entry: its fixed part and three fields. */
const WINDOW_BYTES = 256 * 1024;

export function isZip(head: Uint8Array): boolean {
  return head.length >= 4 && [SIGNATURE.local, SIGNATURE.end].includes(viewOf(head).getUint32(0, true));
}

/** The files in an archive, without folders and without the resource forks that macOS adds. */
export async function* zipEntries(source: ByteSource): AsyncIterable<ZipEntry> {
  const directory = await findDirectory(source);
  const decoder = new TextDecoder();
  for (let offset = directory.start; offset < directory.end;) {
    const window = await readExactly(source, offset, Math.min(WINDOW_BYTES, directory.end - offset));
    const view = viewOf(window);
    let at = 0;
    while (at + ENTRY_BYTES <= window.length) {
      if (view.getUint32(at, true) !== SIGNATURE.entry) throw damaged();
      const extraAt = at + ENTRY_BYTES + view.getUint16(at + 28, true);
      const commentAt = extraAt + view.getUint16(at + 30, true);
      const next = commentAt + view.getUint16(at + 32, true);
      if (next > window.length) break;
      const name = decoder.decode(window.subarray(at + ENTRY_BYTES, extraAt)).replaceAll('\\', '/');
      const zip64 = zip64Values(viewOf(window.subarray(extraAt, commentAt)));
      const [sizeBytes, packedBytes, headerOffset] = [24, 20, 42]
        .map((field) => view.getUint32(at + field, true))
        .map((value) => (value === SEE_ZIP64 ? (zip64.shift() ?? value) : value));
      const method = view.getUint16(at + 10, true);
      const checksum = view.getInt32(at + 16, true);
      const isEncrypted = (view.getUint16(at + 8, true) & 1) === 1;
      if (!/\/$|^__MACOSX\//.test(name))
        yield { name, sizeBytes, packedBytes, headerOffset, method, checksum, isEncrypted };
      at = next;
    }
    if (at === 0) throw damaged();
    offset += at;
  }
}

/** As the archive claims, folders included. It is known without reading the directory. */
export async function claimedEntryCount(source: ByteSource): Promise<number> {
  return (await findDirectory(source)).count;
}

/**
 * An entry's content. It may be longer than the directory claims, so the caller counts it against its limit. Damage
 * shows only after the last chunk, so the caller keeps nothing until then.
 */
export async function* entryChunks(source: ByteSource, entry: ZipEntry, zlib: Zlib, pace?: Pace): Chunks {
  if (entry.isEncrypted) throw new FileError('malformed', { code: 'password' });
  if (entry.method !== STORED && entry.method !== DEFLATED) {
    throw new FileError('malformed', { code: 'unknown-compression', method: entry.method });
  }
  const header = viewOf(await readExactly(source, entry.headerOffset, LOCAL_BYTES));
  if (header.getUint32(0, true) !== SIGNATURE.local) throw damaged();
  const start = entry.headerOffset + LOCAL_BYTES + header.getUint16(26, true) + header.getUint16(28, true);
  const packed = chunksOf(
    { sizeBytes: entry.packedBytes, read: (offset, length) => readExactly(source, start + offset, length) },
    { pace },
  );
  let checksum = 0;
  for await (const chunk of entry.method === STORED ? packed : inflate(packed, zlib)) {
    checksum = zlib.crc32(chunk, checksum);
    yield chunk;
  }
  if (checksum !== entry.checksum) throw new FileError('malformed', { code: 'bad-checksum' });
}

async function findDirectory(source: ByteSource): Promise<{ start: number; end: number; count: number }> {
  const tailBytes = Math.min(source.sizeBytes, LOCATOR_BYTES + END_BYTES + LONGEST_FIELD);
  const tail = viewOf(await readExactly(source, source.sizeBytes - tailBytes, tailBytes));
  let at = tailBytes - END_BYTES;
  while (at >= 0 && tail.getUint32(at, true) !== SIGNATURE.end) at--;
  if (at < 0) throw new FileError('cut-off');
  if (at >= LOCATOR_BYTES && tail.getUint32(at - LOCATOR_BYTES, true) === SIGNATURE.end64Locator) {
    const end64 = viewOf(await readExactly(source, getUint64(tail, at - LOCATOR_BYTES + 8), END_64_BYTES));
    const start = getUint64(end64, 48);
    return { start, end: start + getUint64(end64, 40), count: getUint64(end64, 32) };
  }
  const start = tail.getUint32(at + 16, true);
  return { start, end: start + tail.getUint32(at + 12, true), count: tail.getUint16(at + 10, true) };
}

function zip64Values(extra: DataView): number[] {
  for (let at = 0; at + 4 <= extra.byteLength; at += 4 + extra.getUint16(at + 2, true)) {
    if (extra.getUint16(at, true) !== ZIP64_FIELD) continue;
    const length = Math.min(extra.getUint16(at + 2, true), extra.byteLength - at - 4) >> 3;
    return Array.from({ length }, (_, i) => getUint64(extra, at + 4 + 8 * i));
  }
  return [];
}

function getUint64(view: DataView, at: number): number {
  return view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;
}

async function readExactly(source: ByteSource, offset: number, length: number): Promise<Uint8Array> {
  const bytes = offset + length <= source.sizeBytes ? await source.read(offset, length) : null;
  if (bytes?.length !== length) throw new FileError('cut-off');
  return bytes;
}

function damaged(): FileError {
  return new FileError('malformed', { code: 'bad-zip-directory' });
}
