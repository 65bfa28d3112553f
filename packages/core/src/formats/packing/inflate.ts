import CRC32 from 'crc-32';
import { FlateErrorCode, Gunzip, Inflate } from 'fflate';
import { FileError } from '../file-error.ts';
import { CHUNK_BYTES, concatBytes, split, viewOf } from './bytes.ts';
import type { Chunks } from './bytes.ts';

/** Deflate grows by 1,032 times at most, so one step never gives more than 8 MB. */
const STEP_BYTES = 8 * 1024;
/** A gzip's CRC-32 and size. */
const TRAILER_BYTES = 8;

export function isGzip(head: Uint8Array): boolean {
  return head[0] === 0x1f && head[1] === 0x8b;
}

/** fflate skips a gzip's checksum. It is checked here where the file ends with it, as one of a single part does. */
export async function* gunzip(packed: Chunks): Chunks {
  let tail: Uint8Array = new Uint8Array(TRAILER_BYTES);
  async function* watched(): Chunks {
    for await (const chunk of packed) {
      tail = concatBytes([tail, chunk.subarray(-TRAILER_BYTES)]).subarray(-TRAILER_BYTES);
      yield chunk;
    }
  }
  let checksum = 0;
  let sizeBytes = 0;
  for await (const chunk of unpack(watched(), Gunzip)) {
    checksum = CRC32.buf(chunk, checksum);
    sizeBytes += chunk.length;
    yield chunk;
  }
  const trailer = viewOf(tail);
  if (trailer.getUint32(4, true) === sizeBytes && trailer.getInt32(0, true) !== checksum) throw damaged();
}

export function inflate(packed: Chunks): Chunks {
  return unpack(packed, Inflate);
}

/** Like gzip itself, passes over whatever follows the packed data, such as the zeros that fill a block. */
async function* unpack(packed: Chunks, Inflater: typeof Gunzip | typeof Inflate): Chunks {
  const ready: Uint8Array[] = [];
  let hasBegun = false;
  let isAtTrailingBytes = false;
  const inflater = new Inflater((bytes: Uint8Array) => {
    hasBegun = true;
    ready.push(bytes);
  });
  function* push(bytes: Uint8Array, isLast: boolean): Iterable<Uint8Array> {
    try {
      if (!isAtTrailingBytes) inflater.push(bytes, isLast);
    } catch (error) {
      const { code } = error as { code?: number };
      if (code === FlateErrorCode.UnexpectedEOF) throw new FileError('cut-off');
      isAtTrailingBytes = hasBegun && code === FlateErrorCode.InvalidHeader;
      if (!isAtTrailingBytes) throw damaged();
    }
    for (const unpacked of ready.splice(0)) yield* split(unpacked, CHUNK_BYTES);
  }
  for await (const chunk of packed) {
    for (const step of split(chunk, STEP_BYTES)) yield* push(step, false);
  }
  yield* push(new Uint8Array(0), true);
}

function damaged(): FileError {
  return new FileError('malformed', { code: 'bad-compression' });
}
