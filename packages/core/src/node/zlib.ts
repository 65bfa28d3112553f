import { pipeline } from 'node:stream';
import { crc32, createDeflateRaw, createInflateRaw } from 'node:zlib';
import { concatBytes } from '../formats/packing/bytes.ts';
import type { Inflater, Zlib } from '../formats/packing/zlib.ts';

/** Each piece of output crosses between threads. */
const OPTIONS = { chunkSize: 128 * 1024 };

export const nodeZlib: Zlib = {
  // For an empty array without a buffer Node answers 0, whatever came before.
  crc32: (bytes, before) => (bytes.length === 0 ? before : crc32(bytes, before >>> 0) | 0),
  // A failure reaches whoever reads the stream.
  deflate: (content) => pipeline(content, createDeflateRaw(OPTIONS), () => undefined),
  openInflater: () => Promise.resolve(openInflater()),
};

function openInflater(): Inflater {
  const stream = createInflateRaw(OPTIONS);
  const ready: Uint8Array[] = [];
  stream.on('data', (bytes: Uint8Array) => ready.push(bytes));
  return {
    push: (packed) =>
      new Promise((resolve, reject) => {
        stream.once('error', reject).write(packed, (error) => {
          if (error) return;
          stream.off('error', reject).read();
          resolve(concatBytes(ready.splice(0)));
        });
      }),
    usedBytes: () => stream.bytesWritten,
    close: () => void stream.destroy(),
  };
}
