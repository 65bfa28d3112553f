import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { viewOf } from '@bike/core/formats/packing/bytes';
import { deviceFit, garminTcx, stravaGpx, trackKml } from '@bike/core/testing/route-files';
import { MAX_ENTRIES, MAX_ENTRY_BYTES } from '../../../src/import/bulk/limits.ts';
import { importAll, offerContent, tripsOf } from '../../support/archives.ts';
import { openDevice } from '../../support/device.ts';
import { trackOfDay, zipOf } from '../../support/strava-archive.ts';

const gpx = (day, options) => stravaGpx(trackOfDay(day), options);
const linesOf = ({ results }) =>
  results.map(({ title, fileName, outcome }) => `${fileName ?? title}: ${outcome}`).sort();

/** Rewrites the size that the directory claims for the first entry. */
function claiming(sizeBytes, zip) {
  viewOf(zip).setUint32(Buffer.from(zip).indexOf('PK\x01\x02') + 24, sizeBytes, true);
  return zip;
}

test('files of every format are told by content, and a bad one never stops the rest', async (t) => {
  const device = await openDevice(t);
  const report = await importAll(device.logbook, [
    offerContent('empty.gpx', ''),
    offerContent('no extension', gpx(0)),
    { name: 'withdrawn.fit', open: () => Promise.reject(new Error('Permission denied')) },
    offerContent('a.kmz', zipOf({ 'doc.kml': trackKml(trackOfDay(1)) })),
    offerContent('half.zip', zipOf({ 'a.gpx': gpx(5) }).slice(0, 500)),
    offerContent('photos.zip', zipOf({ 'a.jpg': 'x' })),
    offerContent('really fit.gpx', deviceFit(trackOfDay(2))),
    offerContent('run.tcx', garminTcx(trackOfDay(3), { sport: 'Running' })),
    offerContent(
      'more.zip',
      zipOf({ 'a/b.gpx': gpx(4), 'a/again.gpx': gpx(0), 'a/readme.txt': 'Hello', 'a/.hidden.gpx': 'x' }),
    ),
  ]);
  assert.deepEqual(linesOf(report), [
    'a.kmz: imported',
    'a/again.gpx: imported',
    'a/b.gpx: imported',
    'empty.gpx: failed',
    'half.zip: failed',
    'no extension: duplicate',
    'photos.zip: no-route',
    'really fit.gpx: imported',
    'run.tcx: other-sport',
    'withdrawn.fit: failed',
  ]);
  assert.deepEqual([report.imported, report.skipped, report.failed], [4, 3, 3]);
});

test('a track with one changed digit fails by its checksum, in a ZIP and in a gzip', async (t) => {
  const damage = (packed) => {
    const bytes = Buffer.from(packed);
    bytes[bytes.indexOf('lat="52.') + 10] ^= 1;
    return bytes;
  };
  const { results } = await importAll((await openDevice(t)).logbook, [
    offerContent('a.zip', damage(zipOf({ 'a.gpx': gpx(0) }, { level: 0 }))),
    offerContent('b.gpx.gz', damage(gzipSync(gpx(1), { level: 0 }))),
  ]);
  assert.deepEqual(
    results.map(({ remarks }) => remarks),
    [
      [{ code: 'bad-file', fault: 'malformed', detail: { code: 'bad-checksum' } }],
      [{ code: 'bad-file', fault: 'malformed', detail: { code: 'bad-compression' } }],
    ],
  );
});

test('a ZIP in a ZIP is read, as Garmin exports them, and one level deeper is refused', async (t) => {
  const device = await openDevice(t);
  const inner = zipOf({ 'ride.fit': deviceFit(trackOfDay(0)), 'deeper.zip': zipOf({ 'x.gpx': gpx(1) }) });
  const outer = zipOf({
    'uploads/part1.zip': inner,
    'user/profile.json': '{}',
    'manifest.json': '{"name":"other"}',
  });
  assert.deepEqual(linesOf(await importAll(device.logbook, [offerContent('garmin.zip', outer)])), [
    'deeper.zip: failed',
    'ride.fit: imported',
  ]);
});

test('names of entries stay text, and an import leaves no file behind', async (t) => {
  const device = await openDevice(t);
  const names = ['../../up.gpx', '/root.gpx', "x'); DROP TABLE trips; --.gpx", `${'long'.repeat(5000)}.gpx`];
  const zip = zipOf({
    ...Object.fromEntries(names.map((name, day) => [name, gpx(day)])),
    '../in.zip': zipOf({ 'a.gpx': gpx(9) }),
  });
  const { imported } = await importAll(device.logbook, [offerContent('../../odd.zip', zip)]);
  assert.equal(imported, 5);
  const left = readdirSync(device.dir, { recursive: true, withFileTypes: true }).filter((entry) =>
    entry.isFile(),
  );
  assert.deepEqual(
    left.map(({ name }) => name).filter((name) => !name.startsWith('logbook.db')),
    [],
  );
});

test('an entry may pass 20 MB, but neither the limit nor the size that its ZIP claims', async (t) => {
  const device = await openDevice(t);
  const padded = gpx(0).replace('</gpx>', `${'<a/>'.padEnd(1024).repeat(21 * 1024)}</gpx>`);
  const { results } = await importAll(device.logbook, [
    offerContent('large.zip', zipOf({ 'large.gpx': padded }, { level: 0 })),
    offerContent('huge.zip', claiming(MAX_ENTRY_BYTES + 1, zipOf({ 'huge.gpx': gpx(1) }))),
    offerContent('lying.zip', claiming(100, zipOf({ 'lying.gpx': gpx(2) }))),
  ]);
  assert.deepEqual(
    results.map(({ remarks }) => remarks),
    [
      null,
      [{ code: 'bad-file', fault: 'too-large', detail: { code: 'over-size', megabytes: 128 } }],
      [{ code: 'bad-file', fault: 'malformed', detail: { code: 'longer-than-stated' } }],
    ],
  );
  assert.equal((await tripsOf(device)).length, 1);
});

test('a ZIP that claims more entries than the limit is refused at once', async (t) => {
  const device = await openDevice(t);
  const zip = zipOf({ 'a.gpx': gpx(0) });
  const zip64End = Buffer.alloc(56 + 20);
  zip64End.write('PK\x06\x06');
  zip64End.writeUInt32LE(MAX_ENTRIES + 1, 32);
  zip64End.write('PK\x06\x07', 56);
  zip64End.writeUInt32LE(zip.length - 22, 64);
  const files = [
    offerContent('crowded.zip', Buffer.concat([zip.subarray(0, -22), zip64End, zip.subarray(-22)])),
  ];
  await assert.rejects(device.logbook.imports.bulk.prepare(files), {
    problem: { code: 'too-many-files', max: 200_000 },
  });
  await device.logbook.outbox.idle();
  assert.deepEqual(await device.ports.files.list('imports'), []);
});

test('the search for duplicates reads a range of an index, however large the library', async (t) => {
  const device = await openDevice(t);
  const route = gpx(1).replace(/<time>.*?<\/time>/g, '');
  await importAll(device.logbook, [offerContent('ride.gpx', gpx(0)), offerContent('route.gpx', route)]);
  const searches = device.ports.sql.statements.filter((sql) =>
    /from "trips" where (?!.*"identity").* between/.test(sql),
  );
  assert.equal(searches.length, 2);
  for (const sql of searches) {
    const [[, , , plan]] = await device.ports.sql.query(
      `EXPLAIN QUERY PLAN ${sql}`,
      sql.match(/\?/g).map(() => 1),
    );
    assert.match(plan, /USING INDEX .*(started_at_ms|distance_m)>\? AND/);
  }
});
