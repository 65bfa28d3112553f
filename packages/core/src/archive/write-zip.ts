import CRC32 from 'crc-32';
import { Zip } from 'fflate';
import type { ZipInputFile } from 'fflate';
import { concatBytes } from '../formats/packing/bytes.ts';
import type { Chunks } from '../formats/packing/bytes.ts';

export interface ZipInput {
  readonly name: string;
  readonly content: Iterable<Uint8Array> | Chunks;
}

/** Without a JIT, even the lightest deflating takes several times as long as all the rest of an export. */
const STORED = 0;
/** `unzip` garbles the UTF-8 names of entries that claim to come from MS-DOS, as they do by default. */
const UNIX_FILE = { os: 3, attrs: 0o100644 * 2 ** 16 };
/** Each write crosses to native code. */
const PIECE_BYTES = 256 * 1024;

/** A ZIP, piece by piece, with ZIP64 records where sizes, offsets or the number of entries need them. */
export async function* writeZip(inputs: Iterable<ZipInput> | AsyncIterable<ZipInput>): Chunks {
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

  for await (const { name, content } of inputs) {
    // fflate's own `ZipPassThrough` has a slower checksum, which is most of the work.
    const entry: ZipInputFile = { filename: name, size: 0, crc: 0, compression: STORED, ...UNIX_FILE };
    zip.add(entry);
    for await (const chunk of content) {
      entry.size += chunk.length;
      entry.crc = CRC32.buf(chunk, entry.crc);
      entry.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, false);
      if (readyBytes >= PIECE_BYTES) yield drain();
    }
    entry.ondata?.(null, new Uint8Array(0), true);
  }
  zip.end();
  yield drain();
}
