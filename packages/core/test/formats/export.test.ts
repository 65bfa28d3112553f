import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { safeFileName } from '../../src/formats/file-name.ts';
import { decodeTrack, encodeTrack } from '../../src/track/codec.ts';
import { CORPUS_DIR, skipWithoutCorpus } from '../support/corpus.ts';
import { needs } from '../support/requires.ts';
import { generateRide, RIDE_START_MS } from '../support/rides.ts';
import { exported, readContent } from '../support/route-files.ts';
import { trackOf } from '../support/tracks.ts';

const ride = generateRide({ points: 2500, sensors: true, stops: [{ atPoint: 1000, seconds: 60 }] }).track;
const awkward = trackOf([
  [
    { lat: 1e-7, lon: 180, timeMs: RIDE_START_MS + 5, speedMps: 1e-9 },
    { lat: -90, lon: 179.99999999, elevM: -1e-8 },
  ],
  [{ lat: 90, lon: -180, powerW: 0 }],
]);
const DOCUMENTS = [
  {
    track: ride,
    media: [{ kind: 'video', name: 'Video 1', takenAtMs: RIDE_START_MS, lat: 52.5, lon: 13.4 }],
    line: { color: '#112233', width: 6 },
  },
  {
    track: awkward,
    name: '</name> & "]]>" \0\x1b\ud800\uffff 🚲',
    description: '<!-- & -->\n<b>',
    line: { color: '"/><x>', width: 2 },
  },
];
const anyText = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...'<>&"\'/\\. ]\n\0%', '&amp;', 'con', '\ud800', '\u202e'),
    fc.string({ unit: 'binary', maxLength: 9 }),
  ),
  maxLength: 60,
});

test(
  'exports are valid against the official schemas',
  { skip: skipWithoutCorpus || needs('xmllint', '--version') },
  () => {
    for (const document of DOCUMENTS) {
      for (const [format, schema] of [
        ['gpx', 'gpx11.xsd'],
        ['kml', 'kml22gx.xsd'],
      ]) {
        const args = ['--nonet', '--noout', '--schema', join(CORPUS_DIR, 'schemas', schema), '-'];
        const { status, stderr } = spawnSync('xmllint', args, { input: exported(format, document) });
        assert.equal(status, 0, String(stderr));
      }
    }
  },
);

test('gpsbabel reads every point of an export', { skip: needs('gpsbabel', '-V') }, () => {
  for (const document of DOCUMENTS) {
    for (const format of ['gpx', 'kml']) {
      const csv = execFileSync('gpsbabel', ['-t', '-i', format, '-f', '-', '-o', 'unicsv', '-F', '-'], {
        input: exported(format, document),
      });
      const lats = String(csv)
        .trim()
        .split('\n')
        .slice(1)
        .map((row) => Number(row.split(',')[1]));
      assert.equal(lats.length, document.track.length);
      assert.ok(lats.every((lat, i) => Math.abs(lat - document.track.lat[i]) < 1e-6));
    }
  }
});

test('GPX gives back a stored track exactly', async () => {
  const track = decodeTrack(encodeTrack(ride));
  const file = await readContent(exported('gpx', { track, description: 'Two\nlines' }));
  assert.deepEqual([file.track, file.description, file.sport], [track, 'Two\nlines', 'cycling']);
});

test('KML has a LineString for each segment, the line’s style and a placemark for each photo or video', async () => {
  const bytes = exported('kml', { ...DOCUMENTS[0], description: 'a <b> & c\nd' });
  const { track, waypoints, description } = await readContent(bytes);
  assert.deepEqual(
    [track.length, track.segmentStarts, waypoints.length, description],
    [2500, [0, 1000], 1, 'a <b> & c\nd'],
  );
  assert.match(
    new TextDecoder().decode(bytes),
    /<color>ff332211<\/color><width>6<\/width>[^]*<name>Video 1</,
  );
});

test('any name stays text in the XML', async () => {
  await fc.assert(
    fc.asyncProperty(anyText, fc.constantFrom('gpx', 'kml'), async (name, format) => {
      const file = await readContent(exported(format, { name, track: awkward }));
      const visible = (text) => text.replace(/[\p{Cc}\p{Cs}\ufffe\uffff]/gu, '').trim();
      assert.deepEqual([visible(file.name ?? ''), file.track.length], [visible(name), 3]);
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('any name gives one safe file name', async () => {
  assert.deepEqual(
    ['Zürich, 6 Jan 🚲', '../../etc/x', 'a:[b]?', ' . ', 'NUL', 'ride\u202egpj'].map((name) =>
      safeFileName(name, 'gpx', 'Trip'),
    ),
    ['Zürich, 6 Jan 🚲.gpx', 'etc x.gpx', 'a b.gpx', 'Trip.gpx', 'NUL_.gpx', 'ride gpj.gpx'],
  );
  await fc.assert(
    fc.property(anyText, (name) => {
      const fileName = safeFileName(name, 'gpx', 'Trip');
      assert.match(fileName, /^[^. -][^\\/:*?"<>|\p{Cc}]*\.gpx$/u);
      assert.ok(fileName.isWellFormed() && Buffer.byteLength(fileName) <= 255);
    }),
    { seed: 5, numRuns: 500 },
  );
});
