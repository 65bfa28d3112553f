import assert from 'node:assert/strict';
import { gunzipSync, gzipSync, inflateRawSync } from 'node:zlib';
import { collectBytes, split } from '../../src/formats/packing/bytes.ts';
import { gunzip } from '../../src/formats/packing/inflate.ts';

const TEXT = Buffer.from(Array.from({ length: 120_000 }, (_, i) => `<p>${(i * i) % 9973}</p>`).join(''));
const SHORT = TEXT.subarray(0, 300);

async function* streamOf(bytes, size = 32_768) {
  yield* split(bytes, size);
}
const unpack = async (zlib, bytes, size) =>
  Buffer.from(await collectBytes(gunzip(streamOf(bytes, size), zlib)));

/** What every adapter of the `Zlib` port does, by the name of its test. */
export const ZLIB_CONTRACT = {
  async 'the checksum carries on from piece to piece'(zlib) {
    const pieces = ['1', '', '234', '56789'].map((text) => Buffer.from(text));
    assert.equal(
      pieces.reduce((before, piece) => zlib.crc32(piece, before), 0),
      0xcbf43926 | 0,
    );
  },

  async 'what is deflated is smaller, and zlib reads it back'(zlib) {
    for (const content of [TEXT, Buffer.alloc(0)]) {
      const packed = await collectBytes(zlib.deflate(streamOf(content)));
      assert.ok(packed.length < content.length / 4 + 9);
      assert.ok(inflateRawSync(packed).equals(content));
    }
  },

  async 'a failure of the content ends deflating'(zlib) {
    async function* failing() {
      yield SHORT;
      throw new RangeError('cancelled');
    }
    await assert.rejects(collectBytes(zlib.deflate(failing())), RangeError);
  },

  async 'a gzip is unpacked whole, whatever follows it and however it is cut up'(zlib) {
    assert.ok((await unpack(zlib, gzipSync(TEXT))).equals(TEXT));
    const plain = gzipSync(SHORT);
    const labels = Buffer.from('\x02\x00ab' + 'ride.gpx\0' + 'a comment\0');
    const labelled = Buffer.concat([plain.subarray(0, 10), labels, plain.subarray(10)]).fill(
      4 + 8 + 16,
      3,
      4,
    );
    assert.deepEqual(gunzipSync(labelled), SHORT);
    for (const size of [1, 7, 4096]) {
      for (const rest of ['', '\0\0\0', '\nnot a gzip']) {
        const file = Buffer.concat([labelled, plain, Buffer.from(rest)]);
        assert.deepEqual(await unpack(zlib, file, size), Buffer.concat([SHORT, SHORT]));
      }
    }
  },

  async 'a gzip that is cut off gives what it has, and damage is told from that'(zlib) {
    const packed = gzipSync(TEXT);
    let sizeBytes = 0;
    const readHalf = async () => {
      for await (const chunk of gunzip(streamOf(packed.subarray(0, packed.length >> 1)), zlib))
        sizeBytes += chunk.length;
    };
    await assert.rejects(readHalf, { fault: 'cut-off' });
    assert.ok(sizeBytes > TEXT.length / 4);
    const short = gzipSync(SHORT);
    for (let end = 1; end < short.length; end++)
      await assert.rejects(unpack(zlib, short.subarray(0, end)), { fault: 'cut-off' });
    for (const at of [10, short.length - 8])
      await assert.rejects(unpack(zlib, Buffer.from(short).fill(255, at, at + 2)), { fault: 'malformed' });
  },
};
