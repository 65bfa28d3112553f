import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import * as fc from 'fast-check';
import { zipSync } from 'fflate';
import { computeFigures } from '../../src/figures/figures.ts';
import { FileError, MAX_FILE_BYTES } from '../../src/formats/file-error.ts';
import { concatBytes } from '../../src/formats/packing/bytes.ts';
import { readRouteFile } from '../../src/formats/read.ts';
import { isPosition } from '../../src/geo/distance.ts';
import { findPauses } from '../../src/pauses/find-pauses.ts';
import { generateRide } from '../support/rides.ts';
import {
  bytesOf,
  deviceFit,
  exported,
  garminTcx,
  readContent,
  stravaGpx,
  trackKml,
} from '../support/route-files.ts';
import { nodeZlib } from '../../src/node/zlib.ts';

const { track } = generateRide({ points: 12, sensors: true, stops: [{ atPoint: 6, seconds: 30 }] });
const kmzOf = (kml) => zipSync({ 'doc.kml': bytesOf(kml) }, { mtime: '2026-01-01' });
const SAMPLES = {
  gpx: bytesOf(stravaGpx(track).trim()),
  'kml track': bytesOf(trackKml(track).trim()),
  'kml line': exported('kml', { track }).subarray(0, -1),
  tcx: bytesOf(garminTcx(track).trim()),
  fit: deviceFit(track),
  kmz: kmzOf(trackKml(track)),
  gzip: gzipSync(stravaGpx(track)),
};

test('what is not a route file is named for what it is', async () => {
  for (const [fault, contents] of Object.entries({
    empty: ['', ' \n'],
    'web-page': [
      '<!doctype html><meta charset=utf-8><p>Sign in',
      '\n<HTML><br></HTML>',
      '<?xml version="1.0"?><html/>',
    ],
    'unknown-format': ['{"type":"Feature"}', 'lat,lon\n1,2', '<svg/>', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)],
    'no-route': ['<gpx/>', '<kml></kml>', '<gpx><trk><trkseg><trkpt lat="0" lon="0"/></trkseg></trk></gpx>'],
  })) {
    for (const content of contents) await assert.rejects(readContent(content), { fault }, String(content));
  }
});

test('a file that ends early is cut off, wherever it ends', async () => {
  for (const [name, bytes] of Object.entries(SAMPLES)) {
    // Only a checksum follows the content of these two.
    const contentBytes = bytes.length - ({ fit: 2, gzip: 9 }[name] ?? 0);
    for (let length = 12; length < contentBytes; length += 19) {
      await assert.rejects(
        readContent(bytes.subarray(0, length)),
        { fault: 'cut-off' },
        `${name} at ${length}`,
      );
    }
  }
});

test('a malformed file is reported with its line, however deep into the file', async () => {
  const lines = stravaGpx(generateRide({ points: 2000 }).track).split('\n');
  for (const index of [7, 4003, 7999]) {
    assert.match(lines[index], /<ele>/);
    for (const [from, to] of [
      ['</ele>', '</elf>'],
      ['<ele>', '< ele>'],
    ]) {
      const broken = lines.with(index, lines[index].replace(from, to)).join('\r\n');
      await assert.rejects(
        readContent(broken),
        ({ fault, detail }) => fault === 'malformed' && detail.line === index + 1,
      );
    }
  }
});

test('a file over 20 MB is refused without being read', async () => {
  let bytesRead = 0;
  const read = async (_, length) => new Uint8Array((bytesRead += length) && length);
  await assert.rejects(readRouteFile({ sizeBytes: MAX_FILE_BYTES + 1, read }, { zlib: nodeZlib }), {
    fault: 'too-large',
    detail: { code: 'over-size', megabytes: 20 },
  });
  assert.equal(bytesRead, 4);
  assert.equal((await readContent(stravaGpx(track).padEnd(MAX_FILE_BYTES))).track.length, 12);
});

test('unpacking stops at the limit, whatever the file claims', async () => {
  const kml = trackKml(track).padEnd(2 * 2 ** 20);
  const lying = Buffer.from(kmzOf(kml));
  lying.writeUInt32LE(100, lying.lastIndexOf('PK\x01\x02') + 24);
  for (const content of [gzipSync(kml), kmzOf(kml), lying]) {
    await assert.rejects(readContent(content, { maxBytes: 2 ** 20 }), { fault: 'too-large' });
  }
  await assert.rejects(readContent([1, 2, 3, 4].reduce((bytes) => gzipSync(bytes), SAMPLES.gpx)), {
    detail: { code: 'over-packed' },
  });
});

test('absurd nesting is refused within the first piece', async () => {
  let pieces = 0;
  await assert.rejects(readContent(`<gpx>${'<a>'.repeat(3e6)}`, { pace: () => void pieces++ }), {
    detail: { code: 'xml-too-deep', line: 1 },
  });
  assert.equal(pieces, 0);
});

test('progress rises to 1, and throwing from it ends the reading', async () => {
  const gpx = stravaGpx(generateRide({ points: 3000 }).track);
  const fractions = [];
  await readContent(gpx, { pace: (fraction) => void fractions.push(fraction) });
  assert.ok(
    fractions.length > 5 &&
      fractions.at(-1) === 1 &&
      fractions.every((value, i) => !(value < fractions[i - 1])),
  );
  await assert.rejects(readContent(gzipSync(gpx), { pace: () => Promise.reject(new Error('Stop')) }), {
    message: 'Stop',
  });
});

const insertion = fc.oneof(
  fc.uint8Array({ maxLength: 4 }),
  fc
    .constantFrom(
      '<',
      '>',
      '"',
      '</',
      '<!--',
      '<![CDATA[',
      '&',
      'e308',
      '-',
      'NaN',
      'Infinity',
      ',',
      ' ',
      '99999999999',
      '<Track>',
      '<trkpt/>',
    )
    .map(bytesOf),
);
const mutations = fc.array(
  fc.record({ at: fc.noBias(fc.nat(9999)), inPlace: fc.boolean(), removed: fc.nat(40), insertion }),
  { minLength: 1, maxLength: 4 },
);

for (const [name, sample] of Object.entries(SAMPLES)) {
  test(`a mutated ${name} file gives a sound trip or a FileError`, async () => {
    const faults = new Set();
    const mutate = (bytes, { at, inPlace, removed, insertion }) => {
      const start = Math.floor((at / 10_000) * bytes.length);
      return concatBytes([
        bytes.subarray(0, start),
        insertion,
        bytes.subarray(start + (inPlace ? insertion.length : removed)),
      ]);
    };
    await fc.assert(
      fc.asyncProperty(mutations, async (changes) => {
        const file = await readContent(changes.reduce(mutate, sample)).catch((error) => {
          if (!(error instanceof FileError)) throw error;
          faults.add(error.fault);
        });
        if (!file) return;
        faults.add('none');
        const { track } = file;
        assert.ok(track.length > 0 && track.lat.every((lat, i) => isPosition(lat, track.lon[i])));
        const figures = computeFigures({ track, pauses: findPauses(track) });
        assert.ok(
          Object.values(figures).every((value) => value === null || Number.isFinite(value)),
          JSON.stringify(figures),
        );
        assert.equal((await readContent(exported('gpx', file))).track.length, track.length);
      }),
      { seed: 20, numRuns: Number(process.env.PROPERTY_RUNS ?? 500) },
    );
    assert.ok(faults.has('none') && faults.size > 1, [...faults].join());
  });
}

test('a small file of over two million points is refused', async () => {
  const kmlOf = (tuples) =>
    `<kml><Placemark><LineString><coordinates>${tuples}</coordinates></LineString></Placemark></kml>`;
  const most = '1,1 '.repeat(2_000_000);
  // An empty position takes the last points off the path that adds many at once.
  for (const last of ['2,2', '0,0 2,2'])
    await assert.rejects(readContent(kmlOf(most + last)), { detail: { code: 'over-points' } });
});
