import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { FitEncoder } from 'fit-file-parser/encoder';
import { concatBytes, split } from '../../src/formats/packing/bytes.ts';
import { readRouteStream } from '../../src/formats/read.ts';
import { sportOfWord } from '../../src/formats/sport.ts';
import { generateRide } from '../support/rides.ts';
import { deviceFit, garminTcx, readContent } from '../support/route-files.ts';
import { nodeZlib } from '../../src/node/zlib.ts';

const { track } = generateRide({
  points: 3000,
  sensors: true,
  stops: [
    { atPoint: 1000, seconds: 3 },
    { atPoint: 2000, seconds: 90 },
  ],
});

for (const [format, content] of [
  ['fit', deviceFit(track)],
  ['tcx', garminTcx(track)],
]) {
  test(`${format}: points, sensors and sport are read, and a timer restart begins a segment`, async () => {
    const file = await readContent(content);
    assert.deepEqual([file.format, file.origin, file.sport], [format, 'track', 'cycling']);
    for (const name of ['segmentStarts', 'timeMs', 'heartRateBpm', 'cadenceRpm', 'powerW'])
      assert.deepEqual(file.track[name], track[name]);
    for (const [name, tolerance] of [
      ['lat', 1e-7],
      ['lon', 1e-7],
      ['elevM', 0.11],
    ]) {
      assert.ok(
        track[name].every((value, i) => Math.abs(file.track[name][i] - value) < tolerance),
        name,
      );
    }
    assert.deepEqual(await readContent(gzipSync(gzipSync(content))), file);
  });
}

test('fit: chained files are joined, and trailing bytes and a missing checksum do no harm, and a wrong one is told', async () => {
  const fit = deviceFit(track);
  const file = await readContent(fit);
  const later = deviceFit(generateRide({ points: 10, startMs: track.timeMs.at(-1) + 60_000 }).track);
  assert.deepEqual((await readContent(concatBytes([fit, later]))).track.segmentStarts, [0, 1000, 2000, 3000]);
  for (const bytes of [concatBytes([fit, new Uint8Array(99).fill(14)]), fit.subarray(0, -2)]) {
    assert.deepEqual(await readContent(bytes), file);
  }
  assert.deepEqual(await readContent(fit.with(-1, ~fit.at(-1))), { ...file, damage: 'checksum' });
  assert.deepEqual(await readRouteStream(ReadableStream.from(split(fit, 13)), { zlib: nodeZlib }), file);
});

test('fit: compressed timestamps, big-endian messages and developer fields are read across slices', async () => {
  const uint32 = (value) => [24, 16, 8, 0].map((shift) => (value >>> shift) & 255);
  const position = [0, 4, 0x85, 1, 4, 0x85];
  const data = [
    0x40,
    0,
    1,
    0,
    20,
    3,
    253,
    4,
    0x86,
    ...position,
    0x61,
    0,
    1,
    0,
    20,
    2,
    ...position,
    1,
    0,
    2,
    0,
  ];
  const seconds = Array.from({ length: 6000 }, (_, i) => 1e9 + 3 * i);
  seconds.forEach((second, i) => {
    const place = [...uint32(6e8 + 100 * i), ...uint32(1e8)];
    data.push(...(i % 500 === 0 ? [0, ...uint32(second), ...place] : [0xa0 | (second % 32), ...place, 7, 7]));
  });
  const fit = Uint8Array.from([
    12,
    0x20,
    0,
    0,
    ...uint32(data.length).reverse(),
    ...Buffer.from('.FIT'),
    ...data,
    0,
    0,
  ]);
  assert.deepEqual(
    [...(await readContent(fit)).track.timeMs],
    seconds.map((second) => Date.UTC(1989, 11, 31) + second * 1000),
  );
});

test('fit: values in records of their own join the position nearest in time', async () => {
  const fit = new FitEncoder();
  const record = (second, fields) =>
    fit.writeMessage(
      20,
      [[253, 134, 4, 1e9 + second], ...fields].map(([number, baseType, size, value]) => ({
        number,
        baseType,
        size,
        value,
      })),
    );
  const position = [
    [0, 133, 4, 6e8],
    [1, 133, 4, 1e8],
  ];
  const pulse = (bpm) => [[3, 2, 1, bpm]];
  for (const [second, fields] of [
    [0, pulse(100)],
    [0, position],
    [1, position],
    [1, pulse(101)],
    [2, pulse(102)],
    [3, position],
  ])
    record(second, fields);
  const file = await readContent(fit.close());
  assert.deepEqual([[...file.track.heartRateBpm], file.leftOut.emptyPoints], [[100, 101, 102], 1]);
});

test('courses are told from activities', async () => {
  assert.equal((await readContent(deviceFit(track, { fileType: 6 }))).origin, 'course');
  const course = garminTcx(track)
    .replace(/<Activities>.*<Lap>/, '<Courses><Course><Name>Loop</Name><Lap/>')
    .replace(/<\/Lap>.*/, '</Course></Courses>');
  const file = await readContent(course);
  assert.deepEqual([file.origin, file.name, file.track.segmentStarts], ['course', 'Loop', [0, 1000, 2000]]);
});

test('tcx: a new lap continues the segment', async () => {
  const laps = garminTcx(track).replace('</Track>\n<Track>', '</Track></Lap><Lap><Track>');
  assert.deepEqual((await readContent(laps)).track.segmentStarts, [0, 2000]);
});

test('words for a sport are sorted into cycling, other and unknown', () => {
  const expected = [
    [true, ['cycling', 'Biking', 'road_biking', 'e_biking', 'E-Bike Ride', 'Radfahrt', 'Rower', '1']],
    [
      false,
      ['running', 'trail_running', 'Hike', 'motorcycling', 'Rowing', 'Alpine Ski', '9', 'Bieg', 'Löpning'],
    ],
    [true, ['Snow bike', 'Hill climb cycling', 'Jazda na rowerze górskim', 'Kolarstwo górskie']],
    [false, ['Motorbike', 'Motociclismo', 'Horse ride', 'Freeride ski']],
    [null, [null, 'generic', 'Other', 'unknown', '17']],
  ];
  for (const [answer, words] of expected)
    for (const word of words)
      assert.equal(sportOfWord(word) && sportOfWord(word) === 'cycling', answer, word);
});
