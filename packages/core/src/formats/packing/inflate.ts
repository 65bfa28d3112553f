import { FlateErrorCode, Gunzip, Inflate } from 'fflate';
import { FileError } from '../file-error.ts';
import { CHUNK_BYTES, split } from './bytes.ts';
import type { Chunks } from './bytes.ts';

/** Deflate grows by 1,032 times at most, so one step never gives more than 8 MB. */
const STEP_BYTES = 8 * 1024;

export function isGzip(head: Uint8Array): boolean {
  return head[0] === 0x1f && head[1] === 0x8b;
}

/** Like gzip itself, passes over whatever follows the packed data, such as the zeros that fill a block. */
export async function* unpack(packed: Chunks, kind: 'gzip' | 'deflate'): Chunks {
  const ready: Uint8Array[] = [];
  let hasBegun = false;
  let isAtTrailingBytes = false;
  const inflater = new (kind === 'gzip' ? Gunzip : Inflate)((bytes: Uint8Array) => {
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
      if (!isAtTrailingBytes) throw new FileError('malformed', 'its compressed data is damaged');
    }
    for (const unpacked of ready.splice(0)) yield* split(unpacked, CHUNK_BYTES);
  }
  for await (const chunk of packed) {
    for (const step of split(chunk, STEP_BYTES)) yield* push(step, false);
  }
  yield* push(new Uint8Array(0), true);
}
