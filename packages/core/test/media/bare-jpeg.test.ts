import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import jpeg from 'jpeg-js';
import { bareJpeg } from '../../src/privacy/bare-jpeg.ts';
import { generateJpeg } from '../support/media-files.ts';

const photo = generateJpeg({ time: '2026:06:13 10:15:00', position: { lat: 52.5, lon: 13.4 } });
const bare = bareJpeg(photo);

test('a bare JPEG has the same pixels, and no EXIF', () => {
  const decoded = jpeg.decode(bare.jpeg);
  assert.deepEqual([bare.width, bare.height], [64, 48]);
  assert.deepEqual(decoded.data, jpeg.decode(photo).data);
  assert.ok(jpeg.decode(photo).exifBuffer && !decoded.exifBuffer);
});

test('no comment, application block or trailer survives, wherever it stands and whatever it holds', () => {
  const kind = fc.oneof(fc.constant(0xfe), fc.integer({ min: 0xe0, max: 0xef }));
  const content = fc.oneof(fc.uint8Array({ maxLength: 200 }), fc.constant(photo));
  const block = fc.tuple(kind, content).map(([marker, bytes]) => {
    const length = bytes.length + 2;
    return Buffer.concat([Uint8Array.of(0xff, marker, length >> 8, length & 0xff), bytes]);
  });
  void fc.assert(
    fc.property(block, block, content, (first, last, trailer) => {
      const parts = [photo.subarray(0, 2), first, photo.subarray(2, -2), last, photo.subarray(-2), trailer];
      assert.deepEqual(bareJpeg(Buffer.concat(parts)), bare);
    }),
    { seed: 1 },
  );
});

test('what is cut off, or no JPEG, is refused', () => {
  for (let length = 0; length < photo.length; length++)
    assert.equal(bareJpeg(photo.subarray(0, length)), null);
  assert.equal(bareJpeg(Buffer.from('<svg onload="alert(1)"/>')), null);
});
