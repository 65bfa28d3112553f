import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { bytesSource } from '../../src/formats/packing/bytes.ts';
import { distanceBetweenM } from '../../src/geo/distance.ts';
import { contentIdOf, mediaFormatOf, readCapture } from '../../src/media/media-file.ts';
import { generateJpeg, generateMp4 } from '../support/media-files.ts';

async function captureOf(bytes, timeZone = 'Europe/Berlin') {
  const format = await mediaFormatOf(bytesSource(bytes));
  return format && readCapture(bytesSource(bytes), format, timeZone);
}

test('a photo gives its position in every hemisphere', async () => {
  for (const position of [
    { lat: 52.52, lon: 13.405 },
    { lat: -33.45, lon: -70.66 },
  ]) {
    assert.ok(distanceBetweenM((await captureOf(generateJpeg({ position }))).position, position) < 0.5);
  }
});

test("a camera time without a zone is read in the trip's zone, and one with a zone in its own", async () => {
  const time = '2026:06:13 10:15:00';
  const takenAt = async (exif, zone) =>
    new Date((await captureOf(generateJpeg(exif), zone)).takenAtMs).toISOString();
  assert.equal(await takenAt({ time }, 'Europe/Berlin'), '2026-06-13T08:15:00.000Z');
  assert.equal(await takenAt({ time }, 'America/Denver'), '2026-06-13T16:15:00.000Z');
  assert.equal(await takenAt({ time, offset: '+05:45' }, 'Europe/Berlin'), '2026-06-13T04:30:00.000Z');
  assert.equal(await takenAt({ time, offset: '   :  ' }, 'Europe/Berlin'), '2026-06-13T08:15:00.000Z');
});

test('a photo without EXIF, or from a camera whose clock is unset, tells nothing', async () => {
  for (const time of [undefined, '0000:00:00 00:00:00', '    :  :     :  :  ']) {
    assert.deepEqual(await captureOf(generateJpeg({ time })), { takenAtMs: null, position: null });
  }
});

test('a video gives its time and position, as Android and iOS write them', async () => {
  const createdMs = Date.UTC(2026, 5, 13, 8, 5);
  assert.deepEqual(await captureOf(generateMp4({ createdMs, iso6709: '+52.5200+013.4050/' })), {
    takenAtMs: createdMs,
    position: { lat: 52.52, lon: 13.405 },
  });
  assert.deepEqual(
    await captureOf(generateMp4({ appleTags: { 'location.ISO6709': '-33.4500-070.6600+520.1/' } })),
    {
      takenAtMs: null,
      position: { lat: -33.45, lon: -70.66 },
    },
  );
});

test('a video that an iPhone has shared gives when it was shot, not when it was shared', async () => {
  const shared = generateMp4({
    createdMs: Date.UTC(2026, 5, 20),
    appleTags: { creationdate: '2026-06-13T10:15:00+0200' },
  });
  assert.equal((await captureOf(shared)).takenAtMs, Date.UTC(2026, 5, 13, 8, 15));
});

test("a video's frames are not read", async () => {
  const video = generateMp4({ createdMs: 1.78e12, frameBytes: 8_000_000 });
  let bytesRead = 0;
  const read = (offset, length) => ((bytesRead += length), bytesSource(video).read(offset, length));
  const { takenAtMs } = await readCapture({ sizeBytes: video.length, read }, { kind: 'video' }, 'UTC');
  assert.equal(takenAtMs, 1.78e12);
  assert.ok(bytesRead < 4096, `${bytesRead} bytes`);
});

test('the kind of a file is told by its content', async () => {
  const formatOf = (bytes) => mediaFormatOf(bytesSource(Buffer.from(bytes)));
  assert.deepEqual(await formatOf(generateJpeg()), { kind: 'photo', extension: 'jpg' });
  assert.deepEqual(await formatOf('\0\0\0\x18ftypheix\0\0\0\0mif1heix'), {
    kind: 'photo',
    extension: 'heic',
  });
  assert.deepEqual(await formatOf('\0\0\0\x14ftypqt  \0\0\0\0qt  '), { kind: 'video', extension: 'mov' });
  for (const other of ['', '<svg xmlns="http://www.w3.org/2000/svg"/>', '%PDF-1.4']) {
    assert.equal(await formatOf(other), null);
  }
});

test('a damaged or cut-off file gives a usable time or none', async () => {
  const files = [
    generateJpeg({ time: '2026:06:13 10:15:00', position: { lat: 1, lon: 2 } }),
    generateMp4({ createdMs: 1.78e12, iso6709: '+52.5200+013.4050/' }),
  ];
  const damage = fc.array(fc.tuple(fc.integer({ min: -160, max: 260 }), fc.nat(255)), { maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(fc.nat(1), damage, fc.option(fc.nat(5200)), async (which, changes, cutAt) => {
      const bytes = Buffer.from(files[which]);
      for (const [at, value] of changes) bytes[(at + bytes.length) % bytes.length] = value;
      const takenAtMs = (await captureOf(bytes.subarray(0, cutAt ?? undefined)))?.takenAtMs ?? null;
      assert.ok(takenAtMs === null || Number.isSafeInteger(takenAtMs));
    }),
    { seed: 1, numRuns: 400 },
  );
});

test('copies of a file share a content id, and other files do not', async () => {
  const ids = await Promise.all([1, 1, 2].map((seed) => contentIdOf(bytesSource(generateJpeg({ seed })))));
  assert.equal(ids[0], ids[1]);
  assert.notEqual(ids[0], ids[2]);
});
