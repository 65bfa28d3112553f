import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { split } from '../../src/formats/packing/bytes.ts';
import { readRouteStream } from '../../src/formats/read.ts';
import { isPlannedRoute } from '../../src/formats/pace-of-track.ts';
import { generateRide } from '../support/rides.ts';
import { bytesOf, exported, garminTcx, readContent, stravaGpx, trackKml } from '../support/route-files.ts';
import { nodeZlib } from '../../src/node/zlib.ts';

const point = (n, content = '', name = 'trkpt') => `<${name} lat="50.${n}" lon="8.${n}">${content}</${name}>`;
const trk = (...segments) => `<trk>${segments.map((points) => `<trkseg>${points}</trkseg>`).join('')}</trk>`;
const gpx = (content) => `<gpx version="1.1">${content}</gpx>`;
const named = (name) => gpx(`<metadata><name>${name}</name></metadata>${trk(point(1))}`);
const column = async (name, contents) => [
  ...(await readContent(gpx(trk(contents.map((c) => point(1, c)).join(''))))).track[name],
];

test('tracks win over routes, and routes over waypoints', async () => {
  const wpt = point(1, '', 'wpt') + point(2, '', 'wpt');
  const rte = `<rte><name>Plan</name>${point(3, '<name>Turn</name>', 'rtept')}</rte>`;
  const outcome = async (content) => {
    const { origin, track, name, leftOut, waypoints } = await readContent(gpx(content));
    return [origin, [...track.lat], name, origin === 'waypoints' ? 0 : waypoints.length, leftOut.lines];
  };
  assert.deepEqual(await outcome(wpt + rte + trk(point(4))), ['track', [50.4], null, 2, 1]);
  assert.deepEqual(await outcome(wpt + rte + trk('')), ['route', [50.3], 'Plan', 2, 0]);
  assert.deepEqual(await outcome(wpt), ['waypoints', [50.1, 50.2], null, 0, 0]);
});

test('points without a position are dropped with their values and counted, and empty segments vanish', async () => {
  const empty = ['lat="0" lon="0"', 'lat="" lon="8"', 'lat="91" lon="8"', 'lat="x" lon="8"', 'lon="8"'];
  const dropped = empty.map((attributes) => `<trkpt ${attributes}><ele>9</ele></trkpt>`).join('');
  const { track, leftOut } = await readContent(
    gpx(trk('', point(1, '<ele>1</ele>') + dropped, dropped, point(2) + point(3))),
  );
  assert.deepEqual([[...track.elevM], track.segmentStarts, leftOut.emptyPoints], [[1, NaN, NaN], [0, 1], 10]);
});

test('every spelling of a time gives the same instant', async () => {
  const spellings = [
    'T08:00:00.5Z',
    'T10:00:00.500+02:00',
    'T10:00:00.5+02',
    'T02:30:00.5000001-0530',
    ' 08:00:00,5',
    'T08:00:00.50 ',
  ];
  const times = await column(
    'timeMs',
    spellings.map((time) => `<time>2026-06-13${time}</time>`),
  );
  assert.deepEqual(new Set(times), new Set([Date.UTC(2026, 5, 13, 8, 0, 0, 500)]));
});

test('empty, unset and impossible values are unknown, never 0', async () => {
  const times = [
    '',
    ' ',
    'soon',
    '0001-01-01T00:00:00Z',
    '1970-01-01T00:00:00Z',
    '2026-13-40T00:00:00Z',
    '1970-01-01T00:00:01Z',
  ];
  assert.deepEqual(
    await column(
      'timeMs',
      times.map((time) => `<time>${time}</time>`),
    ),
    [...Array(6).fill(NaN), 1000],
  );
  const elevations = ['7', ' ', '', '1e25', 'NaN', '12 m', '0', '-3,5', '&#49;2'];
  assert.deepEqual(
    await column(
      'elevM',
      elevations.map((ele) => `<ele>${ele}</ele>`),
    ),
    [7, NaN, NaN, NaN, NaN, NaN, 0, -3.5, 12],
  );
});

test('heart rate, cadence and power are read from any maker’s extension', async () => {
  const contents = [
    '<power>200</power><g:TrackPointExtension><g:hr>140</g:hr><g:cad>80</g:cad></g:TrackPointExtension>',
    '<p:PowerInWatts>201</p:PowerInWatts><heartrate>141</heartrate><gpxdata:cadence>81</gpxdata:cadence>',
    '<x:power>0</x:power><x:hr>0</x:hr><x:cad>0</x:cad>',
  ].map((content) => `<extensions>${content}</extensions>`);
  assert.deepEqual(await column('powerW', contents), [200, 201, 0]);
  assert.deepEqual(await column('heartRateBpm', contents), [140, 141, NaN]);
  assert.deepEqual(await column('cadenceRpm', contents), [80, 81, 0]);
});

test('names survive entities, CDATA and encodings', async () => {
  const nameOf = async (content) => (await readContent(content)).name;
  assert.equal(
    await nameOf(named(' A &amp; B &#x1F6B2; caf&eacute; <![CDATA[<&amp;>]]> R&D')),
    'A & B 🚲 café <&amp;> R&D',
  );
  assert.equal(
    await nameOf(Buffer.from(`<?xml version="1.0" encoding="ISO-8859-1"?>${named('Zürich')}`, 'latin1')),
    'Zürich',
  );
  assert.equal(await nameOf(Buffer.from(`\ufeff${named('Łódź')}`, 'utf16le').swap16()), 'Łódź');
  assert.equal(await nameOf(`\ufeff\n\n <?xml version="1.0"?>${named('Łódź')}\0\0`), 'Łódź');
});

test('entity definitions and external references are not expanded', async () => {
  const doctype = '<!DOCTYPE gpx [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;"><!ENTITY c SYSTEM "other.txt">]>';
  assert.equal((await readContent(doctype + named('&b; &c;'))).name, '&b; &c;');
});

test('points inside comments and CDATA do not count, even among points of a known shape', async () => {
  const three = point(1) + point(2) + point(3);
  const { track } = await readContent(
    gpx(trk(`${three}<!--${three}-->${three}<![CDATA[${three}]]>${point(4)}`)),
  );
  assert.deepEqual([...track.lat], [50.1, 50.2, 50.3, 50.1, 50.2, 50.3, 50.4]);
});

test('files joined end to end are read as one, and elements in any script are passed over', async () => {
  const file = gpx(trk(point(1, '<höhe>1</höhe>') + point(2, '<höhe>2</höhe>')) + '<高度/>');
  assert.deepEqual((await readContent(file + file)).track.segmentStarts, [0, 2]);
  await assert.rejects(readContent(`${file}\n<br>`), { detail: { code: 'xml-after-end', line: 2 } });
});

test('only a track in which time passes is a ride', async () => {
  const at = (second) => `<time>2026-06-13T08:00:0${second}Z</time>`;
  const isRoute = async (content) => isPlannedRoute(await readContent(gpx(content)));
  assert.equal(await isRoute(trk(point(1, at(1)) + point(2) + point(3, at(0)))), false);
  assert.equal(await isRoute(trk(point(1, at(1)) + point(2, at(1)))), true);
  assert.equal(await isRoute(`<rte>${point(1, at(1), 'rtept')}${point(2, at(2), 'rtept')}</rte>`), true);
});

test('points read by their learnt shape equal those that the XML parser reads', async () => {
  const value = fc.constantFrom('1', '22.5', '', ' ', ' 7 ', 'x', '&#56;', '2026-06-13T08:00:00Z');
  const leaf = fc
    .tuple(fc.constantFrom('ele', 'time', 'a:hr', 'name', 'a.b'), value)
    .map(([name, text]) => `<${name}>${text}</${name}>`);
  const part = fc.oneof(
    leaf,
    leaf.map((xml) => `<extensions>${xml}</extensions>`),
    fc.constantFrom('<ele/>', '\n', '<link lat="3" href="a?(b)>"/>'),
  );
  const contents = fc.array(
    fc.array(part, { maxLength: 2 }).map((parts) => parts.join('')),
    { minLength: 40, maxLength: 80 },
  );
  await fc.assert(
    fc.asyncProperty(contents, async (each) => {
      const file = (mark) => gpx(trk(each.map((content, i) => point(i, mark + content)).join('\n')));
      assert.deepEqual(await readContent(file('')), await readContent(file('<!---->')));
    }),
    { seed: 3, numRuns: 150 },
  );
});

test('where the pieces of a stream are cut makes no difference', async () => {
  const { track } = generateRide({ points: 16, sensors: true, stops: [{ atPoint: 8, seconds: 30 }] });
  const odd = stravaGpx(track, { name: "Å &amp; <![CDATA[it's <b>]]> 🚲" }).replaceAll(
    '<ele>',
    '<!-- <trkpt "x> --><ele a="1>0">',
  );
  for (const content of [
    stravaGpx(track),
    odd,
    trackKml(track),
    garminTcx(track),
    new TextDecoder().decode(exported('kml', { track })),
  ]) {
    const bytes = bytesOf(' '.repeat(1024) + content);
    const whole = await readContent(bytes);
    for (const size of [3, 61, 500])
      assert.deepEqual(
        await readRouteStream(ReadableStream.from(split(bytes, size)), { zlib: nodeZlib }),
        whole,
      );
  }
});
