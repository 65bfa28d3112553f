import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bytesSource } from '@bike/core/formats/packing/bytes';
import { offsetByM } from '@bike/core/geo/distance';
import { BERLIN, generateRide, RIDE_START_MS } from '@bike/core/testing/rides';
import { bytesOf, deviceFit, exported, segmentPoints, stravaGpx } from '@bike/core/testing/route-files';
import { trackOf } from '@bike/core/testing/tracks';
import { DAY_MS } from '@bike/core/time/durations';
import { openDevice, tripDraft } from '../support/device.ts';

const previewOf = ({ imports }, content, job) => imports.preview(bytesSource(bytesOf(content)), job);
const countTrips = async ({ ports }) => (await ports.sql.query('SELECT id FROM trips', [])).length;
const { track } = generateRide({ points: 900, sensors: true });
const [points] = segmentPoints(track);

test('a preview saves nothing, and Save adds the trip once, with the file’s name and sensor values', async (t) => {
  const device = await openDevice(t);
  const { logbook } = device;
  const preview = await previewOf(logbook, stravaGpx(track, { name: `${'Long '.repeat(30)}.gpx` }));
  assert.equal(await countTrips(device), 0);
  const [trip] = await Promise.all([logbook.imports.save(preview), logbook.imports.save(preview)]);
  assert.equal(await countTrips(device), 1);
  assert.deepEqual(
    [trip.name, trip.source, trip.kind, trip.pointCount],
    [`${'Long '.repeat(15)}Long…`, 'imported', 'ride', 900],
  );
  assert.deepEqual((await logbook.trips.ride(trip.id)).track.powerW, track.powerW);
});

test('a file without a name is named by place and date, in the time zone of its start', async (t) => {
  const { logbook } = await openDevice(t);
  const ride = generateRide({ start: { lat: 35.6895, lon: 139.6917 }, startMs: Date.UTC(2026, 4, 1, 22) });
  const trip = await logbook.imports.save(await previewOf(logbook, deviceFit(ride.track)));
  assert.deepEqual(
    [trip.name, trip.timeZone, trip.localDate],
    ['Tokyo, Japan, 2 May 2026', 'Asia/Tokyo', '2026-05-02'],
  );
});

test('a course and a track without times become routes, dated by their import', async (t) => {
  const { logbook, clock } = await openDevice(t);
  for (const content of [deviceFit(track, { fileType: 6 }), stravaGpx({ ...track, timeMs: null })]) {
    const trip = await logbook.imports.save(await previewOf(logbook, content));
    assert.deepEqual([trip.kind, trip.inTotals, trip.startedAtMs], ['route', false, clock.nowMs()]);
    const again = await logbook.imports.preview((await logbook.exports.exportTrip(trip.id, 'gpx')).file);
    assert.equal(again.draft.kind, 'route');
  }
});

test('a standstill in a file shortens the moving time, and leaves points and segments alone', async (t) => {
  const { logbook } = await openDevice(t);
  const standing = [...points.slice(0, 400), ...Array(120).fill(points[400]), ...points.slice(400)];
  const content = stravaGpx(
    trackOf([standing.map((point, i) => ({ ...point, timeMs: RIDE_START_MS + i * 1000 }))]),
  );
  const trip = await logbook.imports.save(await previewOf(logbook, content));
  assert.deepEqual([trip.pointCount, trip.segmentCount, trip.totalS], [1020, 1, 1019]);
  assert.ok(Math.abs(trip.totalS - trip.movingS - 120) <= 3, `${trip.movingS} s`);
});

test('a ride that is there is pointed out by time and geometry, and can be saved anyway', async (t) => {
  const { logbook } = await openDevice(t);
  const known = await logbook.trips.add(tripDraft({ name: 'Morning Ride', ride: { track, pauses: [] } }));
  const duplicateIn = async (content) => (await previewOf(logbook, content)).duplicateOf?.id === known.id;
  const changed = (change) => stravaGpx(trackOf([points.map((point) => ({ ...point, ...change(point) }))]));

  assert.ok(await duplicateIn(deviceFit(track)), 'another format');
  assert.ok(
    await duplicateIn(changed((p) => ({ ...offsetByM(p, 9, 9), timeMs: p.timeMs + 20_000 }))),
    'another device',
  );
  assert.ok(
    await duplicateIn(stravaGpx(trackOf([points.slice(100, 800).filter((_, i) => i % 5 === 0)]))),
    'trimmed and thinned',
  );
  assert.ok(await duplicateIn(exported('kml', { track })), 'the same line without times');
  assert.ok(!(await duplicateIn(changed((p) => ({ timeMs: p.timeMs + DAY_MS })))), 'the next day');
  assert.ok(!(await duplicateIn(changed((p) => offsetByM(p, 2000, 0)))), 'elsewhere');
  assert.ok(
    !(await duplicateIn(exported('kml', { track: trackOf([points.toReversed()]) }))),
    'the other way',
  );
  const onwards = segmentPoints(
    generateRide({ start: points.at(-1), startMs: points.at(-1).timeMs + 1000 }).track,
  )[0];
  assert.ok(
    (await previewOf(logbook, stravaGpx(trackOf([[...points, ...onwards]])))).isDuplicateInPart,
    'a longer ride of which a part is there',
  );

  const copy = await logbook.imports.save(await previewOf(logbook, deviceFit(track)));
  await logbook.trips.remove([known.id]);
  assert.equal((await previewOf(logbook, deviceFit(track))).duplicateOf.id, copy.id);
});

test('a route that is too short, a cancelled reading and a full disk save nothing', async (t) => {
  const device = await openDevice(t);
  const { logbook } = device;
  const short = await previewOf(logbook, stravaGpx(trackOf([[BERLIN, offsetByM(BERLIN, 49, 0)]])));
  await assert.rejects(logbook.imports.save(short), {
    problem: { code: 'import-too-short', minDistanceM: 50 },
  });
  await assert.rejects(previewOf(logbook, stravaGpx(track), { signal: AbortSignal.abort() }), {
    name: 'CancelledError',
  });

  const preview = await previewOf(logbook, stravaGpx(track));
  device.ports.sql.failWrite(3);
  await assert.rejects(logbook.imports.save(preview));
  assert.equal(await countTrips(device), 0);
  assert.equal((await logbook.imports.save(preview, 'Second try')).name, 'Second try');
});

test('check 7: a trip exported as KML and imported again keeps its distance within 1%', async (t) => {
  const { logbook } = await openDevice(t);
  // The gap between the segments is longer than both together.
  const ride = { track: trackOf([points.slice(0, 100), points.slice(450, 550)]), pauses: [] };
  const photo = {
    id: 'photo',
    kind: 'photo',
    takenAtMs: RIDE_START_MS,
    ...BERLIN,
    placedBy: 'exif',
    assetId: null,
    filePath: null,
  };
  const trip = await logbook.trips.add(tripDraft({ name: 'Up/down: <fast> & "far"', ride, media: [photo] }));
  await logbook.settings.update({ lineColor: '#0000ff', lineWidth: 9 });

  const { file, mimeType } = await logbook.exports.exportTrip(trip.id, 'kml');
  const preview = await logbook.imports.preview(file);
  const again = await logbook.imports.save(preview);
  assert.ok(Math.abs(again.distanceM / trip.distanceM - 1) < 0.01);
  assert.deepEqual([again.name, again.segmentCount, preview.file.waypoints.length], [trip.name, 2, 1]);
  assert.deepEqual([file.name, mimeType], ['Up down fast & far.kml', 'application/vnd.google-earth.kml+xml']);
  assert.match(new TextDecoder().decode(await file.read(0, 500)), /<color>ffff0000<\/color><width>9</);
});
