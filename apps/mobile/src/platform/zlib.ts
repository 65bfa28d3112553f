import { concatBytes } from '@bike/core/formats/packing/bytes';
import type { Zlib } from '@bike/core/formats/packing/zlib';
import { nativeZlib } from '../../modules/zlib';

/** Each block starts without a dictionary, which at this size costs a hundredth. */
const BLOCK_BYTES = 512 * 1024;

export const zlib: Zlib = {
  crc32: (bytes, before) => nativeZlib.crc32(bytes, before),

  async *deflate(content) {
    const block: Uint8Array[] = [];
    let blockBytes = 0;
    for await (const chunk of content) {
      block.push(chunk);
      blockBytes += chunk.length;
      if (blockBytes < BLOCK_BYTES) continue;
      blockBytes = 0;
      yield await nativeZlib.deflateBlock(concatBytes(block.splice(0)), false);
    }
    yield await nativeZlib.deflateBlock(concatBytes(block), true);
  },

  openInflater() {
    const inflater = new nativeZlib.Inflater();
    return Promise.resolve({
      push: (packed) => inflater.push(packed),
      usedBytes: () => inflater.usedBytes(),
      close: () => inflater.release(),
    });
  },
};
