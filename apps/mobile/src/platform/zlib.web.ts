import { concatBytes } from '@bike/core/formats/packing/bytes';
import type { Zlib } from '@bike/core/formats/packing/zlib';
import CRC32 from 'crc-32';

// Browsers offer no CRC-32, and `DecompressionStream` fails when anything follows the data, without saying where it
// ended. They have a JIT, so libraries do those two.

export const zlib: Zlib = {
  crc32: (bytes, before) => CRC32.buf(bytes, before),

  async *deflate(content) {
    const chunks = content[Symbol.asyncIterator]();
    const plain = new ReadableStream<BufferSource>({
      async pull(controller) {
        const next = await chunks.next();
        if (next.done) controller.close();
        else controller.enqueue(next.value as Uint8Array<ArrayBuffer>);
      },
      cancel: async () => void (await chunks.return?.()),
    });
    const reader = plain.pipeThrough(new CompressionStream('deflate-raw')).getReader();
    try {
      for (let next = await reader.read(); !next.done; next = await reader.read()) yield next.value;
    } finally {
      await reader.cancel();
    }
  },

  async openInflater() {
    const { Inflate, Z_SYNC_FLUSH } = await import('pako');
    const inflater = new Inflate({ raw: true });
    let stream = { total_in: 0 };
    inflater.onStart = (started) => (stream = started);
    const ready: Uint8Array[] = [];
    inflater.onData = (bytes) => ready.push(bytes);
    return {
      push(packed) {
        inflater.push(packed, Z_SYNC_FLUSH);
        return inflater.err
          ? Promise.reject(new Error(inflater.msg))
          : Promise.resolve(concatBytes(ready.splice(0)));
      },
      usedBytes: () => stream.total_in,
      close: () => undefined,
    };
  },
};
