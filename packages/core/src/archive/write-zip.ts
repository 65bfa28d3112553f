import { Zip } from 'fflate';
import type { ZipInputFile } from 'fflate';
import { concatBytes } from '../formats/packing/bytes.ts';
import type { Chunks } from '../formats/packing/bytes.ts';
import type { Zlib } from '../formats/packing/zlib.ts';

export interface ZipInput {
  readonly name: string;
  readonly content: Iterable<Uint8Array> | Chunks;
  /** As a photo or video is, so that deflating it would gain nothing. */
  readonly isPacked?: boolean;
}

const STORED = 0;
const DEFLATED = 8;
/** `unzip` garbles the UTF-8 names of entries that claim to come from MS-DOS, as they do by default. */
const UNIX_FILE = { os: 3, attrs: 0o100644 * 2 ** 16 };
/** Each write crosses to native code. */
const PIECE_BYTES = 256 * 1024;

/** A ZIP, piece by piece, with ZIP64 records where sizes, offsets or the number of entries need them. */
export async function* writeZip(inputs: Iterable<ZipInput> | AsyncIterable<ZipInput>, zlib: Zlib): Chunks {
  const ready: Uint8Array[] = [];
  let readyBytes = 0;
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
    readyBytes += bytes.length;
  });
  function drain(): Uint8Array {
    readyBytes = 0;
    return concatBytes(ready.splice(0));
  }

  async function* counted(content: ZipInput['content'], entry: ZipInputFile): Chunks {
    for await (const chunk of content) {
      entry.size += chunk.length;
      entry.crc = zlib.crc32(chunk, entry.crc);
      yield chunk;
    }
  }

  for await (const { name, content, isPacked } of inputs) {
    const compression = isPacked ? STORED : DEFLATED;
    const entry: ZipInputFile = { filename: name, size: 0, crc: 0, compression, ...UNIX_FILE };
    zip.add(entry);
    const plain = counted(content, entry);
    for await (const chunk of isPacked ? plain : zlib.deflate(plain)) {
      entry.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, false);
      if (readyBytes >= PIECE_BYTES) yield drain();
    }
    entry.ondata?.(null, new Uint8Array(0), true);
  }
  zip.end();
  yield drain();
}
