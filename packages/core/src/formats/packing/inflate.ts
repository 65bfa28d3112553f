import { FileError } from '../file-error.ts';
import { ByteQueue } from './byte-queue.ts';
import { CHUNK_BYTES, split, viewOf } from './bytes.ts';
import type { Chunks } from './bytes.ts';
import type { Zlib } from './zlib.ts';

// The gzip frame of RFC 1952 is read here, since Android's inflater knows none and the others differ on what may follow.

/** Deflate grows by 1,032 times at most, so one step never gives more than 8 MB. */
const STEP_BYTES = 8 * 1024;
const HEADER_BYTES = 10;
/** A gzip's CRC-32 and size. */
const TRAILER_BYTES = 8;
const DEFLATED = 8;
const HAS = { headerChecksum: 2, extra: 4, name: 8, comment: 16 };

export function isGzip(head: Uint8Array): boolean {
  return head[0] === 0x1f && head[1] === 0x8b;
}

/** Like gzip itself, joins a file's parts and passes over whatever follows them, such as the zeros that fill a block. */
export async function* gunzip(packed: Chunks, zlib: Zlib): Chunks {
  const input = new ByteQueue(packed);
  try {
    do {
      await skipHeader(input);
      let checksum = 0;
      for await (const chunk of inflateFrom(input, zlib)) {
        checksum = zlib.crc32(chunk, checksum);
        yield chunk;
      }
      if (viewOf(await input.take(TRAILER_BYTES)).getInt32(0, true) !== checksum) throw damaged();
    } while (isGzip(await input.peek(2)));
    await input.skipRest();
  } finally {
    await input.close();
  }
}

/** Data that is cut off just ends early, so the caller checks what has come. */
export function inflate(packed: Chunks, zlib: Zlib): Chunks {
  return inflateFrom(new ByteQueue(packed), zlib);
}

async function skipHeader(input: ByteQueue): Promise<void> {
  const [, , method, flags] = await input.take(HEADER_BYTES);
  if (method !== DEFLATED) throw damaged();
  if (flags & HAS.extra) await input.take(viewOf(await input.take(2)).getUint16(0, true));
  if (flags & HAS.name) await skipText(input);
  if (flags & HAS.comment) await skipText(input);
  if (flags & HAS.headerChecksum) await input.take(2);
}

async function skipText(input: ByteQueue): Promise<void> {
  for (let isDone = false; !isDone;) {
    const bytes = await input.peek();
    const end = bytes.indexOf(0);
    isDone = end >= 0;
    await input.take(isDone ? end + 1 : Math.max(1, bytes.length));
  }
}

/** Leaves what follows the deflated data in `input`. */
async function* inflateFrom(input: ByteQueue, zlib: Zlib): Chunks {
  const inflater = await zlib.openInflater();
  try {
    for (let pushedBytes = 0; pushedBytes === inflater.usedBytes();) {
      const step = (await input.peek()).subarray(0, STEP_BYTES);
      if (step.length === 0) return;
      const unpacked = await inflater.push(step).catch(() => Promise.reject(damaged()));
      await input.take(inflater.usedBytes() - pushedBytes);
      pushedBytes += step.length;
      yield* split(unpacked, CHUNK_BYTES);
    }
  } finally {
    inflater.close();
  }
}

function damaged(): FileError {
  return new FileError('malformed', { code: 'bad-compression' });
}
