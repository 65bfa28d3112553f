import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import * as fc from 'fast-check';
import { split } from '../../src/formats/packing/bytes.ts';
import { readRouteStream } from '../../src/formats/read.ts';
import { generateRide } from '../support/rides.ts';
import { exported, garminTcx, readContent, stravaGpx, trackKml } from '../support/route-files.ts';
import { XML_ENCODINGS, XML_VARIATIONS } from '../support/xml-variations.ts';
import { nodeZlib } from '../../src/node/zlib.ts';

const RUNS = { seed: 7, numRuns: Number(process.env.PROPERTY_RUNS ?? 60) };
const { track } = generateRide({ points: 40, sensors: true, stops: [{ atPoint: 20, seconds: 30 }] });
const ownText = (format) =>
  new TextDecoder().decode(exported(format, { track, name: 'Zürich', description: 'Up\n& down' }));
const SAMPLES = {
  'Strava GPX': stravaGpx(track, { name: '<![CDATA[Köln<-Düren]]>' }),
  'exported GPX': ownText('gpx'),
  'KML track': trackKml(track),
  'KML line': ownText('kml'),
  TCX: garminTcx(track),
};

for (const [name, xml] of Object.entries(SAMPLES)) {
  test(`${name} reads the same however it is spelt, encoded and cut into pieces`, async () => {
    const expected = await readContent(xml);
    const property = fc.asyncProperty(
      fc.subarray(Object.keys(XML_VARIATIONS), { maxLength: 5 }),
      fc.constantFrom(...Object.keys(XML_ENCODINGS)),
      fc.noBias(fc.integer({ min: 20, max: 3000 })),
      async (variations, encoding, pieceBytes) => {
        const bytes = XML_ENCODINGS[encoding](
          variations.reduce((text, key) => XML_VARIATIONS[key](text), xml),
        );
        assert.deepEqual(
          await readRouteStream(ReadableStream.from(split(bytes, pieceBytes)), { zlib: nodeZlib }),
          expected,
        );
      },
    );
    await fc.assert(property, RUNS);
  });
}

test('what looks like a tag in CDATA stays text', async () => {
  assert.equal((await readContent(SAMPLES['Strava GPX'])).name, 'Köln<-Düren');
});

test('KML coordinates give the same on the quick way as on the tolerant one', async () => {
  const tuple = fc.constantFrom(
    '8.5,50,1',
    '9,-51,2e1',
    '9,51',
    '0,0,0',
    '8,0,1',
    '8,50,-9999',
    '8,50,50001',
    '180,-90,1',
    '-180.1,50,1',
    '180.1,50,1',
    '8,-90.1,1',
    '8,90.1,1',
    '7',
    '8,50,1,9',
    '8,50,1,9,51,2',
  );
  const gap = fc.constantFrom(' ', '  ', '\n', '\n\n', '\r\n', ' \n\t');
  const lineOf = (text) =>
    readContent(`<kml><LineString><coordinates>${text}</coordinates></LineString></kml>`);
  const property = fc.asyncProperty(fc.array(fc.tuple(gap, tuple), { maxLength: 3 }), async (tuples) => {
    const text = `1,2,3${tuples.flat().join('')}`;
    // JSON has no plus sign.
    assert.deepEqual(await lineOf(text), await lineOf(`+${text}`));
  });
  await fc.assert(property, { ...RUNS, numRuns: 5 * RUNS.numRuns });
});

test('a point of a learnt shape takes the same attributes and values as the first', async () => {
  const point = (lat, first) =>
    `<trkpt x:lat="1" lat="${lat}" lon="8"/><trkpt lat="${lat}" lon="9"><ele>${first}</ele><ele>5</ele></trkpt>`;
  const { track } = await readContent(`<gpx><trk>${point(50, '4')}${point(51, ' ')}</trk></gpx>`);
  assert.deepEqual([...track.lat, ...track.elevM], [50, 50, 51, 51, NaN, 4, NaN, 5]);
});

test('gzip may come in several parts, and padding after it is passed over', async () => {
  const xml = SAMPLES.TCX;
  const expected = await readContent(xml);
  const parts = [gzipSync(xml.slice(0, 500)), gzipSync(xml.slice(500))];
  for (const padding of [0, 1, 3, 4, 512, 20_000].flatMap((n) => [Buffer.alloc(n), Buffer.alloc(n, '\n')])) {
    assert.deepEqual(await readContent(Buffer.concat([...parts, padding])), expected);
  }
  await assert.rejects(readContent(Buffer.concat([parts[0], Buffer.alloc(512)])), { fault: 'cut-off' });
  await assert.rejects(readContent(Buffer.from(parts[0]).fill(7, 2, 3)), { fault: 'malformed' });
});
