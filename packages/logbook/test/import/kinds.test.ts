import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bytesSource } from '@bike/core/formats/packing/bytes';
import { zipEntries } from '@bike/core/formats/packing/zip';
import { generateRide, RIDE_START_MS } from '@bike/core/testing/rides';
import { bytesOf, garminTcx, stravaGpx } from '@bike/core/testing/route-files';
import { joinTracks } from '@bike/core/track/edit';
import { positionOf } from '@bike/core/track/track';
import { drive } from '../../src/derived/entries/drive.ts';
import { importAll, offerContent, tripsOf } from '../support/archives.ts';
import { openDevice, tripDraft } from '../support/device.ts';
import { withOlder } from '../support/other-rules.ts';
import { activitiesCsv, trackOfDay, zipOf } from '../support/strava-archive.ts';

const WORLD = { south: -85, north: 85, west: -180, east: 180 };
const previewOf = ({ imports }, content, leniency) =>
  imports.preview(bytesSource(bytesOf(content)), {}, leniency);
const trainerTcx = (track) => garminTcx(track).replace(/<Position>.*?<\/Position>/g, '');

/** Road rides, indoor rides, records, and lines and edges on the heatmap. */
async function counted({ logbook: { overview }, ports }) {
  const all = await overview.period('all');
  const { trips, indoor, bests } = all.summary;
  const [[edges]] = await ports.sql.query('SELECT count(*) FROM heat_edges', []);
  const { traces } = await overview.heatmap(all, WORLD);
  assert.equal(traces.length, trips);
  assert.deepEqual([edges > 0, 'longestRide' in bests], [trips > 0, trips > 0]);
  return { road: trips, indoor: indoor?.trips ?? 0 };
}

test('an indoor ride is counted apart, and another sport not at all, however often the rider changes them', async (t) => {
  const device = await openDevice(t);
  const { trips, imports } = device.logbook;
  const content = stravaGpx(trackOfDay(0), { name: '', sport: 'VirtualRide' });
  const { id, name, startPlace } = await imports.save(await previewOf(device.logbook, content));
  assert.deepEqual([name, startPlace, await counted(device)], ['2 May 2016', null, { road: 0, indoor: 1 }]);
  for (const [change, road, indoor] of [
    [{ isIndoor: false }, 1, 0],
    [{ sport: 'running' }, 0, 0],
    [{ sport: 'cycling', isIndoor: true }, 0, 1],
    [{ inTotals: false }, 0, 0],
    [{ inTotals: true, isIndoor: false }, 1, 0],
    [{ isIndoor: true }, 0, 1],
  ]) {
    await trips.edit(id, change);
    assert.deepEqual(await counted(device), { road, indoor });
  }
  await trips.remove([id]);
  assert.deepEqual(await counted(device), { road: 0, indoor: 0 });
});

test('a workout without positions is offered, kept with its time and pulse, and exported without places', async (t) => {
  const device = await openDevice(t);
  const { logbook } = device;
  const track = trackOfDay(0, 600);
  await assert.rejects(previewOf(logbook, trainerTcx(track)), { fault: 'no-route', holdsWorkout: true });
  const trip = await logbook.imports.save(await previewOf(logbook, trainerTcx(track), { workout: true }));
  assert.partialDeepStrictEqual(trip, {
    hasPlaces: false,
    isIndoor: true,
    startPlace: null,
    totalS: 599,
    movingS: 599,
  });
  assert.equal((await logbook.trips.edit(trip.id, { isIndoor: false })).isIndoor, true);
  await assert.rejects(logbook.sharing.preview(trip.id, true), { code: 'trip-without-places' });

  const { file } = await logbook.exports.exportTrip(trip.id, 'fit');
  const again = await logbook.imports.preview(file, {}, { workout: true });
  assert.deepEqual([again.file.origin, again.duplicateOf.id], ['workout', trip.id]);
  assert.deepEqual(again.file.track.heartRateBpm, track.heartRateBpm);
  const game = await previewOf(logbook, stravaGpx(track, { sport: 'VirtualRide' }));
  assert.equal(game.duplicateOf.id, trip.id);

  await assert.rejects(logbook.exports.exportTrip(trip.id, 'gpx'), { code: 'trip-without-places' });
  const other = await openDevice(t);
  const archive = (await logbook.exports.exportEverything()).file;
  assert.match((await Array.fromAsync(zipEntries(archive)))[0].name, /\.fit$/);
  await importAll(other.logbook, [{ name: archive.name, open: async () => archive }]);
  assert.partialDeepStrictEqual(await tripsOf(other), [{ id: trip.id, hasPlaces: false }]);
});

test('a drive from end to end leaves the totals, also an old one, until the rider says that it was ridden', async (t) => {
  const device = await openDevice(t);
  await device.relaunch(withOlder(drive, () => false));
  const { id } = await device.logbook.trips.add(tripDraft({ ride: { speedMps: 28, points: 900 } }));
  assert.deepEqual(await counted(device), { road: 1, indoor: 0 });
  const { derived, trips } = await device.relaunch();
  await derived.rebuild();
  assert.deepEqual(await counted(device), { road: 0, indoor: 0 });
  await trips.edit(id, { isConfirmedRide: true });
  assert.deepEqual(await counted(device), { road: 1, indoor: 0 });
  assert.equal((await trips.add(tripDraft({ ride: { speedMps: 12, points: 900 } }))).looksDriven, false);
});

test('times in the future suggest a route, and the rider can say otherwise', async (t) => {
  const { logbook } = await openDevice(t);
  const preview = await previewOf(logbook, stravaGpx(generateRide({ startMs: Date.UTC(2031, 0) }).track));
  assert.deepEqual([preview.draft.kind, preview.hasMadeUpTimes], ['route', true]);
  const trip = await logbook.imports.save(await logbook.imports.revise(preview, { kind: 'ride' }));
  assert.deepEqual([trip.kind, trip.localDate], ['ride', '2031-01-01']);
});

test('a track whose times run back and forth is a route', async (t) => {
  const { logbook } = await openDevice(t);
  const track = trackOfDay(0, 12);
  const timeMs = track.timeMs.map((ms, i) => ms + (i % 3 === 1 ? 3_600_000 : 0));
  assert.equal((await previewOf(logbook, stravaGpx({ ...track, timeMs }))).draft.kind, 'route');
});

test('outings days apart are separate trips or one, alone and in bulk', async (t) => {
  const content = stravaGpx(joinTracks([trackOfDay(0), trackOfDay(3)]), { name: 'Tour' });
  for (const [joinOutings, dates] of [
    [false, ['2016-05-02', '2016-05-05']],
    [true, ['2016-05-02']],
  ]) {
    const device = await openDevice(t);
    assert.equal((await previewOf(device.logbook, content)).outings.length, 2);
    const { imported, total } = await importAll(device.logbook, [offerContent('tour.gpx', content)], {
      joinOutings,
    });
    assert.deepEqual([imported, total], [dates.length, dates.length]);
    assert.deepEqual(
      (await tripsOf(device)).map(({ localDate }) => localDate),
      dates,
    );
    assert.ok((await previewOf(device.logbook, content)).outings.every(({ duplicateOf }) => duplicateOf));
  }
});

test('in bulk a cut-off file is rescued if asked, and the report says so', async (t) => {
  const { logbook } = await openDevice(t);
  const files = [offerContent('dead.gpx', stravaGpx(trackOfDay(0)).slice(0, -3000))];
  assert.equal((await importAll(logbook, files)).failed, 1);
  const { results } = await importAll(logbook, files, { rescue: true });
  assert.partialDeepStrictEqual(results, [{ outcome: 'imported', remarks: [{ code: 'damage-cut-off' }] }]);
});

test('a sport of unknown name is judged by its pace or asked for, and shoes never become a bike', async (t) => {
  const device = await openDevice(t);
  const { trips, imports } = device.logbook;
  const activities = [
    [7, 'Gravel'],
    [3, 'Shoes'],
    [3, 'Fully'],
    [1.2, 'Boots'],
  ].map(([speedMps, gear], day) => ({
    ...{ name: gear, gear, sport: 'Trail', path: `activities/${day}.gpx` },
    content: stravaGpx(generateRide({ speedMps, startMs: RIDE_START_MS - day * 1e8 }).track, { sport: '' }),
  }));
  const entries = Object.fromEntries(activities.map(({ path, content }) => [path, content]));
  const zip = zipOf({ ...entries, 'activities.csv': activitiesCsv(activities) });
  const { results } = await importAll(device.logbook, [offerContent('export.zip', zip)]);
  const bikes = async () => (await trips.bikes.list()).map(({ name }) => name);
  assert.deepEqual(
    [results[3].outcome, (await counted(device)).road, await bikes()],
    ['other-sport', 1, ['Gravel']],
  );
  await imports.bulk.settleSport(results[1], 'running');
  await imports.bulk.settleSport(results[2], 'cycling');
  assert.deepEqual([(await counted(device)).road, await bikes()], [2, ['Gravel', 'Fully']]);
});

test('in bulk a plain file that may be a run counts only once the rider calls it a ride', async (t) => {
  const device = await openDevice(t);
  const files = [3, 7].map((speedMps, day) => {
    const { track } = generateRide({ speedMps, startMs: RIDE_START_MS - day * 1e8 });
    return offerContent(`${day}.gpx`, stravaGpx(track, { sport: '' }));
  });
  const { results } = await importAll(device.logbook, files);
  assert.deepEqual(
    results.map(({ remarks }) => remarks),
    [[{ code: 'sport-unclear', sport: '', gear: null }], null],
  );
  assert.equal((await counted(device)).road, 1);
  await device.logbook.imports.bulk.settleSport(results[0], 'cycling');
  assert.equal((await counted(device)).road, 2);
});

test('waypoints and laps survive an import, a split, a merge and an export', async (t) => {
  const { logbook } = await openDevice(t);
  const { track } = generateRide({ sensors: true });
  const waypoints = [50, 550].map((i) => ({
    ...positionOf(track, i),
    name: `At ${i}`,
    kind: null,
    note: null,
    elevM: null,
  }));
  const laps = [
    [0, 200],
    [200, 599],
  ].map(([a, b]) => ({ startMs: track.timeMs[a], endMs: track.timeMs[b] }));
  const trip = await logbook.trips.add(tripDraft({ ride: { track, pauses: [] }, waypoints, laps }));
  const parts = await logbook.repair.applyTo(trip.id, { type: 'split', at: 200 });
  assert.deepEqual(
    parts.map((part) => [part.waypoints, part.laps]),
    [0, 1].map((i) => [[waypoints[i]], [laps[i]]]),
  );
  const [merged] = await logbook.repair.apply(await logbook.repair.planMerge(parts.map(({ id }) => id)));
  const reimported = async (format) =>
    (await logbook.imports.preview((await logbook.exports.exportTrip(merged.id, format)).file)).draft;
  assert.deepEqual(
    (await reimported('gpx')).waypoints.map(({ name }) => name),
    ['At 50', 'At 550'],
  );
  assert.deepEqual((await reimported('fit')).laps, laps);
});
