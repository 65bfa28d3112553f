import { constants, crc32, deflateRawSync, inflateRawSync } from 'node:zlib';

/** The app's native module, over the same zlib that the phones have. */
export const nativeZlib = {
  openInflaters: 0,
  crc32: (bytes, before) => (bytes.length === 0 ? before : crc32(bytes, before >>> 0) | 0),
  deflateBlock: async (bytes, isLast) =>
    new Uint8Array(
      deflateRawSync(bytes, { finishFlush: isLast ? constants.Z_FINISH : constants.Z_SYNC_FLUSH }),
    ),
  Inflater: class {
    packed = Buffer.alloc(0);
    givenBytes = 0;
    used = 0;
    constructor() {
      nativeZlib.openInflaters++;
    }
    async push(packed) {
      this.packed = Buffer.concat([this.packed, packed]);
      const { buffer, engine } = inflateRawSync(this.packed, {
        finishFlush: constants.Z_SYNC_FLUSH,
        info: true,
      });
      const fresh = new Uint8Array(buffer.subarray(this.givenBytes));
      this.givenBytes = buffer.length;
      this.used = engine.bytesWritten;
      return fresh;
    }
    usedBytes() {
      return this.used;
    }
    release() {
      nativeZlib.openInflaters--;
    }
  },
};
