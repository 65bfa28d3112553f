import type { Chunks } from './bytes.ts';

/** The platform's zlib, since an interpreter is a hundred times slower at this. All data is raw deflate, unframed. */
export interface Zlib {
  /** The CRC-32 of all bytes so far, given that of those `before`, which is 0 at first. Both are signed. */
  crc32(bytes: Uint8Array, before: number): number;
  deflate(content: Chunks): Chunks;
  openInflater(): Promise<Inflater>;
}

export interface Inflater {
  /** All that these bytes unpack to. Rejects if they are damaged. */
  push(packed: Uint8Array): Promise<Uint8Array>;
  /** Fewer than were pushed, once the deflated data has ended and something else follows it. */
  usedBytes(): number;
  close(): void;
}
