import { Deflate, Zip, ZipPassThrough } from 'fflate';
import { concatBytes } from '../formats/packing/bytes.ts';
import type { Chunks } from '../formats/packing/bytes.ts';

export interface ZipInput {
  readonly name: string;
  readonly content: Iterable<Uint8Array> | Chunks;
  /** For photos and videos, which deflating would not shrink. */
  readonly isStored?: boolean;
}

const DEFLATED = 8;
/** `unzip` garbles the UTF-8 names of entries that claim to come from MS-DOS, as they do by default. */
const UNIX_FILE = { os: 3, attrs: 0o100644 * 2 ** 16 };
/** Higher levels take far longer on a phone, and save little on a GPX file. */
const FASTEST_LEVEL = 1;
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

  for await (const { name, content, isStored } of inputs) {
    const entry = isStored ? new ZipPassThrough(name) : new DeflatedEntry(name);
    zip.add(Object.assign(entry, UNIX_FILE));
    for await (const chunk of content) {
      entry.push(chunk);
      if (readyBytes >= PIECE_BYTES) yield drain();
    }
    entry.push(new Uint8Array(0), true);
  }
  zip.end();
  yield drain();
}

/** fflate keeps every entry until the end. Its own `ZipDeflate` would keep a deflater's buffers with each. */
class DeflatedEntry extends ZipPassThrough {
  override compression = DEFLATED;
  private deflater: Deflate | null = null;

  protected override process(chunk: Uint8Array, isLast: boolean): void {
    this.deflater ??= new Deflate({ level: FASTEST_LEVEL }, (bytes, isEnd) =>
      this.ondata(null, bytes, isEnd),
    );
    this.deflater.push(chunk, isLast);
    if (isLast) this.deflater = null;
  }
}
