import { concatBytes, viewOf } from '@bike/core/formats/packing/bytes';
import type { ByteSource, Chunks } from '@bike/core/formats/packing/bytes';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { UnreadableObject } from '../../serialization/versioned.ts';
import type { Cipher } from './ports.ts';
import { subkey } from './subkey.ts';

const MAGIC = utf8ToBytes('BIKESEAL');
const VERSION = 1;
const SALT_BYTES = 32;
const HEADER_BYTES = MAGIC.length + 1 + SALT_BYTES;
const TAG_BYTES = 16;
export const PLAIN_CHUNK_BYTES = 1024 * 1024;
const SEALED_CHUNK_BYTES = PLAIN_CHUNK_BYTES + TAG_BYTES;

/** Seals bytes of any length in chunks (the STREAM construction), so that they open only under their name. */
export interface Envelope {
  seal(name: string, plain: ByteSource): Chunks;
  /** Throws an `UnreadableObject` at the first chunk that was changed, moved or cut off. */
  open(name: string, sealed: Chunks): Chunks;
}

export const looksSealed = (bytes: Uint8Array): boolean => MAGIC.every((byte, at) => bytes[at] === byte);

/**
 * Sealed bytes that do not open, with a version that no envelope has in place of their magic and version, which tell
 * nothing. They then look sealed, and never open, in whatever form they are stored.
 */
export const markedAsDamaged = (sealed: Chunks): Chunks => withVersion(0, sealed);

/** No tag covers the version, so bytes that open like this are whole, whichever version they claimed. */
export const markedAsCurrent = (sealed: Chunks): Chunks => withVersion(VERSION, sealed);

async function* withVersion(version: number, sealed: Chunks): Chunks {
  const mark = concatBytes([MAGIC, Uint8Array.of(version)]);
  yield mark;
  let offset = 0;
  for await (const chunk of sealed) {
    yield chunk.subarray(Math.max(0, mark.length - offset));
    offset += chunk.length;
  }
}

export function plainSizeOf(sealedBytes: number): number {
  const bodyBytes = sealedBytes - HEADER_BYTES;
  return Math.max(0, bodyBytes - Math.ceil(bodyBytes / SEALED_CHUNK_BYTES) * TAG_BYTES);
}

export function envelopeOf(cipher: Cipher, secret: Uint8Array): Envelope {
  // Each sealing has a key of its own, so the nonces may count from zero.
  const keyFor = (salt: Uint8Array) => cipher.importKey(subkey(secret, 'object', salt));

  return {
    async *seal(name, plain) {
      const salt = cipher.randomBytes(SALT_BYTES);
      const key = await keyFor(salt);
      yield concatBytes([MAGIC, Uint8Array.of(VERSION), salt]);
      const count = Math.max(1, Math.ceil(plain.sizeBytes / PLAIN_CHUNK_BYTES));
      for (let index = 0; index < count; index++) {
        const offset = index * PLAIN_CHUNK_BYTES;
        const length = Math.min(PLAIN_CHUNK_BYTES, plain.sizeBytes - offset);
        const chunk = await plain.read(offset, length);
        if (chunk.length < length) throw new RangeError('The file is shorter than its size.');
        yield await key.seal(nonceOf(index, index === count - 1), chunk, utf8ToBytes(name));
      }
    },

    async *open(name, sealed) {
      const pieces = piecesOf(sealed);
      try {
        const header = (await pieces.next()).value;
        if (!header || header.isLast || !looksSealed(header.bytes)) throw new UnreadableObject('damaged');
        const version = header.bytes[MAGIC.length];
        if (version !== VERSION) throw new UnreadableObject(version > VERSION ? 'newer' : 'damaged');
        const key = await keyFor(header.bytes.subarray(-SALT_BYTES));
        let index = 0;
        for await (const { bytes, isLast } of pieces) {
          yield await key.open(nonceOf(index++, isLast), bytes, utf8ToBytes(name)).catch(() => {
            throw new UnreadableObject('damaged');
          });
        }
      } finally {
        await pieces.return(undefined);
      }
    },
  };
}

function nonceOf(index: number, isLast: boolean): Uint8Array {
  const nonce = new Uint8Array(12);
  viewOf(nonce).setUint32(7, index);
  nonce[11] = Number(isLast);
  return nonce;
}

/**
 * The header and then each sealed chunk, however the bytes arrive. Each piece is good until the next is asked for:
 * they share a buffer, so that a long video leaves less for the garbage collector.
 */
async function* piecesOf(chunks: Chunks): AsyncGenerator<{ bytes: Uint8Array; isLast: boolean }, undefined> {
  let buffer: Uint8Array = new Uint8Array(HEADER_BYTES);
  let pieceBytes = HEADER_BYTES;
  let filled = 0;
  for await (let chunk of chunks) {
    while (chunk.length > 0) {
      if (filled === pieceBytes) {
        yield { bytes: buffer.subarray(0, filled), isLast: false };
        [pieceBytes, filled] = [SEALED_CHUNK_BYTES, 0];
      }
      const part = chunk.subarray(0, pieceBytes - filled);
      const needed = filled + part.length;
      if (needed > buffer.length) buffer = concatBytes([buffer, new Uint8Array(needed)]);
      buffer.set(part, filled);
      filled = needed;
      chunk = chunk.subarray(part.length);
    }
  }
  yield { bytes: buffer.subarray(0, filled), isLast: true };
}
