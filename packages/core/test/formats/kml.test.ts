import assert from 'node:assert/strict';
import { test } from 'node:test';
import { zipSync } from 'fflate';
import { bytesOf, readContent, segmentPoints } from '../support/route-files.ts';

const kml = (content) => `<kml><Document><name>File</name>${content}</Document></kml>`;
const line = (coordinates) => `<LineString><coordinates>${coordinates}</coordinates></LineString>`;
const placemark = (name, content) => `<Placemark>${content}<name>${name}</name></Placemark>`;
const tuplesOf = ({ track }) =>
  segmentPoints(track).map((points) => points.map((p) => [p.lon, p.lat, p.elevM]));
const zipOf = (entries) =>
  zipSync(Object.fromEntries(Object.entries(entries).map(([name, text]) => [name, bytesOf(text)])));

test('coordinates are read however they are spaced', async () => {
  for (const text of [
    '8,50,1 9,51,2',
    '\n\t8,50,1\r\n\r\n  9,51,2\n',
    '8, 50, 1 9, 51, 2',
    '8 ,50 ,\n1\t9 , 51 , 2',
    '8,50,1,9,51,2',
    '8,50,1, 9,51,2,',
    '+8.,050,1e0&#10;9,51,2',
  ]) {
    assert.deepEqual(
      tuplesOf(await readContent(kml(line(text)))),
      [
        [
          [8, 50, 1],
          [9, 51, 2],
        ],
      ],
      text,
    );
  }
  for (const text of ['8,50 9,51', '8,50, 9,51,', '8, 50 9, 51', '8,50,0 9,51,0', '8,50 0,0 9,null 7 9,51']) {
    assert.deepEqual(
      tuplesOf(await readContent(kml(line(text)))),
      [
        [
          [8, 50, null],
          [9, 51, null],
        ],
      ],
      text,
    );
  }
});

test('each LineString is a segment, and places, polygons and links are only counted', async () => {
  const others = `<Point><coordinates>1,1</coordinates></Point><Polygon><LinearRing><coordinates>1,1 2,2 1,1</coordinates></LinearRing></Polygon>`;
  const geometry = `<MultiGeometry>${line('8,50 9,51')}${line('')}${others}<MultiGeometry>${line('7,49 6,48')}</MultiGeometry></MultiGeometry>`;
  const { track, origin, leftOut, waypoints } = await readContent(
    kml(`${placemark('A', geometry)}<NetworkLink/>`),
  );
  assert.deepEqual([[...track.lon], track.segmentStarts, origin], [[8, 9, 7, 6], [0, 2], 'line']);
  assert.deepEqual(leftOut, {
    emptyPoints: 0,
    otherSportPoints: 0,
    waypoints: 0,
    lines: 0,
    polygons: 1,
    links: 1,
  });
  assert.equal(waypoints.length, 1);
  await assert.rejects(readContent(kml(others)), { fault: 'no-route' });
});

test('a Track wins over a LineString, and its lists are paired before empty positions are dropped', async () => {
  const lists = `${[1, 2, 3].map((s) => `<when>2026-06-13T08:00:0${s}Z</when>`).join('')}
    <gx:coord>8 50 10</gx:coord><gx:coord/><gx:coord> 9  51 </gx:coord><gx:coord>10 52</gx:coord>
    <ExtendedData><gx:SimpleArrayData name="heart_rate"><gx:value>101</gx:value><gx:value/><gx:value>103</gx:value></gx:SimpleArrayData>
    <gx:SimpleArrayData name="other"><gx:value>5</gx:value></gx:SimpleArrayData></ExtendedData>`;
  const { track, leftOut } = await readContent(
    kml(
      `${line('1,1 2,2')}<gx:MultiTrack><gx:Track>${lists}</gx:Track><Track><coord>3 3</coord></Track></gx:MultiTrack>`,
    ),
  );
  assert.deepEqual(
    [[...track.lon], track.segmentStarts],
    [
      [8, 9, 10, 3],
      [0, 3],
    ],
  );
  assert.deepEqual(
    [...track.timeMs].map((ms) => ms % 60_000),
    [1000, 3000, NaN, NaN],
  );
  assert.deepEqual([...track.heartRateBpm], [101, 103, NaN, NaN]);
  assert.deepEqual([leftOut.emptyPoints, leftOut.lines], [1, 1]);
});

test('one placemark gives its name and description, and several take the document’s name', async () => {
  const description = '<description><![CDATA[<b>Steep</b> &amp; long<br>Take water]]></description>';
  const one = await readContent(
    kml(placemark('Start', '<Point/>') + placemark('Path', line('8,50 9,51') + description)),
  );
  assert.deepEqual([one.name, one.description], ['Path', 'Steep & long\nTake water']);
  assert.equal(
    (await readContent(kml(placemark('Day 1', line('8,50')) + placemark('Day 2', line('9,51'))))).name,
    'File',
  );
});

test('a ZIP is a KMZ when it has a doc.kml or a single KML, and else an archive', async () => {
  const [main, other] = [kml(line('8,50 9,51')), kml(line('1,1'))];
  for (const entries of [
    { 'a.kml': other, 'doc.kml': main, 'data.csv': '' },
    { 'files/a.jpg': '', 'Tour.KML': main, '__MACOSX/._Tour.kml': 'x' },
  ]) {
    const { format, track } = await readContent(zipOf(entries));
    assert.deepEqual([format, track.length], ['kmz', 2]);
  }
  await assert.rejects(readContent(zipOf({ 'a.kml': main, 'b.kml': other })), { fault: 'archive' });
  await assert.rejects(readContent(zipOf({ 'a.kml': main, 'activities/1.fit.gz': '' })), {
    fault: 'archive',
  });
  await assert.rejects(readContent(zipOf({ 'hello.txt': '' })), { fault: 'unknown-format' });
});
