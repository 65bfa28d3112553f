import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { skipUnless } from '@bike/core/testing/requires';
import { RIDE_START_MS } from '@bike/core/testing/rides';
import { readContent, stravaGpx } from '@bike/core/testing/route-files';
import { DAY_MS } from '@bike/core/time/durations';
import { strFromU8, unzipSync } from 'fflate';
import { uniquePaths } from '../../src/export/unique-paths.ts';
import {
  contentOf,
  fillVariedLibrary,
  importAll,
  libraryOf,
  offer,
  offerContent,
  tripsOf,
} from '../support/archives.ts';
import { HOME, nameHomeAndWork, rideBetween, WORK } from '../support/between.ts';
import { openDevice, tripDraft } from '../support/device.ts';
import { STRAVA_OUTCOME, stravaEntries, trackOfDay, zipOf } from '../support/strava-archive.ts';

async function exportVaried(t) {
  const source = await openDevice(t);
  await fillVariedLibrary(source.logbook);
  const exported = await source.logbook.exports.exportEverything();
  const entries = unzipSync(await contentOf(exported.file));
  return { source, exported, entries, manifest: JSON.parse(strFromU8(entries['manifest.json'])) };
}

test('export everything, wipe, import gives an equal library, and importing again adds nothing', async (t) => {
  const { source, exported } = await exportVaried(t);
  const wiped = await openDevice(t);
  wiped.clock.advance(DAY_MS);
  const { imported, total } = await importAll(wiped.logbook, [offer(exported.file)]);
  assert.deepEqual([imported, total], [5, 5]);
  assert.deepEqual(await libraryOf(wiped), await libraryOf(source));

  assert.equal((await importAll(wiped.logbook, [offer(exported.file)])).skipped, 5);
  assert.deepEqual(await libraryOf(wiped), await libraryOf(source));
  assert.equal(wiped.ports.healthStore.samples.size, 0);
});

test('goals, segments, tours, places, bikes and thresholds return with their rides, once', async (t) => {
  const [{ logbook: source }, { logbook: wiped }] = [await openDevice(t), await openDevice(t)];
  const { id } = await source.trips.add(
    tripDraft({ name: 'Morning Ride', bike: 'Road', ride: rideBetween(HOME, WORK) }),
  );
  await nameHomeAndWork(source);
  await (await source.goals()).set({ span: 'year', measure: 'distanceM', target: 5e6, countsIndoor: false });
  await (await source.segments()).mark(id, { fromM: 500, toM: 1500 }, 'Canal');
  const [tours, garage] = [await source.tours(), await source.garage()];
  const tourId = await tours.create('Havelland');
  await tours.add(tourId, [id]);
  await tours.editNotes(tourId)('Cherries');
  await garage.describe('Road', { startingM: 1e6 });
  await garage.savePart({
    bike: 'Road',
    name: 'Chain',
    sinceDay: '2020-01-01',
    extraM: 0,
    everyM: 3e6,
    everyMonths: 6,
  });
  const heart = { maxHeartRateBpm: 190, restingHeartRateBpm: 55, isWoman: false };
  await (await source.training()).thresholds.put([{ id: '2020-01-01', thresholdPowerW: 230, ...heart }]);

  async function madeIn(logbook) {
    const segments = await logbook.segments();
    await segments.list();
    await segments.idle();
    return [
      await (await logbook.goals()).progress(await logbook.overview.period('year')),
      await segments.list(),
      await (await logbook.tours()).list(),
      logbook.commutes.places().filter(({ rideName }) => rideName === 'To work'),
      await (await logbook.garage()).bikes(),
      await (await logbook.garage()).partsInUse(),
      (await logbook.training()).thresholds.list(),
      (await logbook.trips.list({ tag: 'Commute', limit: 9 })).items,
    ];
  }
  const { file } = await source.exports.exportEverything();
  for (let times = 0; times < 2; times++) await importAll(wiped, [offer(file)]);
  const made = await madeIn(wiped);
  assert.deepEqual(made, await madeIn(source));
  assert.deepEqual(
    made.map(({ length }) => length),
    Array(8).fill(1),
  );
});

test('the archive holds a GPX file for each trip, each original once, and a versioned manifest', async (t) => {
  const { source, entries, manifest } = await exportVaried(t);
  assert.deepEqual([manifest.format, manifest.version], ['bike-trip-recorder-archive', 2]);
  assert.deepEqual(Object.keys(entries).filter((name) => name.startsWith('media/')).length, 2);
  assert.equal(Object.keys(entries).length, 5 * 2 + 2 + 1);
  for (const { id, gpx } of manifest.trips) {
    assert.match(gpx, /^trips\/\d{4}\/\d{4}-\d\d-\d\d [^/<>":]+\.gpx$/);
    const { name, track } = await readContent(entries[gpx]);
    const saved = await source.logbook.trips.whole(id);
    assert.deepEqual([name, track.lat], [saved.name, saved.ride.track.lat]);
  }
});

test(
  'unzip finds no error in it',
  { skip: skipUnless(spawnSync('unzip', ['-v']).status === 0, 'unzip') },
  async (t) => {
    const { exported } = await exportVaried(t);
    assert.match(
      execFileSync('unzip', ['-tq', fileURLToPath(exported.file.uri)], { encoding: 'utf8' }),
      /^No errors/,
    );
  },
);

test('photos of the phone’s library are copied, and what cannot be read is named without stopping the rest', async (t) => {
  const source = await openDevice(t);
  const { trips, exports } = source.logbook;
  const pin = (id, { assetId }) => ({
    id,
    assetId,
    filePath: null,
    kind: 'photo',
    takenAtMs: RIDE_START_MS,
    lat: 52,
    lon: 13,
    placedBy: 'exif',
  });
  const media = [
    pin(crypto.randomUUID(), source.ports.mediaLibrary.add({})),
    pin(crypto.randomUUID(), { assetId: 'deleted' }),
  ];
  await trips.add(tripDraft({ media }));
  await trips.remove([(await trips.add(tripDraft())).id]);
  const damaged = await trips.add(tripDraft({ name: 'Damaged' }));
  await source.ports.sql.query("UPDATE track_chunks SET data = x'01ff' WHERE trip_id = ?", [damaged.id]);
  assert.deepEqual(await exports.exportable(), { tripCount: 2, mediaCount: 2 });

  const { file, tripCount, mediaCount, missingMediaCount, unreadableTripNames } =
    await exports.exportEverything();
  assert.deepEqual([tripCount, mediaCount, missingMediaCount, unreadableTripNames], [1, 1, 1, ['Damaged']]);
  const wiped = await openDevice(t);
  const { results } = await importAll(wiped.logbook, [offer(file)]);
  assert.deepEqual(results[0].remarks, [{ code: 'media-missing', count: 1 }]);
  await trips.remove([damaged.id]);
  assert.deepEqual(await libraryOf(wiped), await libraryOf(source));
});

test('a cancelled export leaves nothing behind', async (t) => {
  const source = await openDevice(t);
  await fillVariedLibrary(source.logbook);
  await assert.rejects(source.logbook.exports.exportEverything({ signal: AbortSignal.abort() }), {
    name: 'CancelledError',
  });
  assert.deepEqual(await source.ports.files.list('scratch'), []);
});

test('later edits and settings win over the archive, and a deleted trip comes back', async (t) => {
  const { source, exported } = await exportVaried(t);
  const { trips, settings } = source.logbook;
  const [renamed, deleted] = await tripsOf(source);
  await trips.edit(renamed.id, { name: 'Renamed' });
  await trips.remove([deleted.id]);
  await settings.update({ units: 'metric' });
  assert.equal((await importAll(source.logbook, [offer(exported.file)])).imported, 1);
  assert.deepEqual(
    [(await trips.get(renamed.id)).name, (await trips.get(deleted.id)).deletedAtMs],
    ['Renamed', null],
  );
  assert.equal(settings.current().units, 'metric');
});

test('the original of a later repair does not come back beside its replacements', async (t) => {
  const { source, exported } = await exportVaried(t);
  const [{ id }] = await tripsOf(source);
  await source.logbook.trips.remove([id]);
  await source.ports.sql.query("UPDATE trips SET deleted_because = 'repaired' WHERE id = ?", [id]);
  assert.equal((await importAll(source.logbook, [offer(exported.file)])).imported, 0);
});

test('settings stay out when the rider says so, and a ride that is here under another id is a duplicate', async (t) => {
  const { exported, entries, manifest } = await exportVaried(t);
  const other = await openDevice(t);
  await importAll(other.logbook, [offerContent('a.gpx', entries[manifest.trips[0].gpx])]);
  const { imported, skipped } = await importAll(other.logbook, [offer(exported.file)], { settings: false });
  assert.deepEqual([imported, skipped, other.logbook.settings.entries()], [4, 1, []]);
});

test('where a record or the manifest cannot be used, the GPX files still bring the rides', async (t) => {
  const { entries, manifest } = await exportVaried(t);
  const importChanged = async (changes) =>
    importAll((await openDevice(t)).logbook, [offerContent('a.zip', zipOf({ ...entries, ...changes }))]);

  const badRecord = await importChanged({ [manifest.trips[0].record]: '{"version":1' });
  assert.equal(badRecord.imported, 5);
  assert.deepEqual(badRecord.results[0].remarks, [{ code: 'from-gpx-alone' }]);
  for (const [text, reason] of [
    [JSON.stringify({ ...manifest, version: 3 }), { code: 'manifest-newer' }],
    [JSON.stringify(manifest).slice(0, 90), { code: 'manifest-damaged' }],
  ]) {
    const { results, imported } = await importChanged({ 'manifest.json': text });
    assert.deepEqual(results[0].remarks, [reason]);
    assert.equal(imported, 4);
  }
});

test('a photo or a record that was damaged in the archive is never taken for whole', async (t) => {
  const { exported, entries, manifest } = await exportVaried(t);
  const zip = Buffer.from(await contentOf(exported.file));
  const photo = entries[manifest.media[0].file];
  zip[zip.indexOf(photo) + photo.length - 10] ^= 1;
  const { record } = manifest.trips.find(({ name }) => name === 'Auckland');
  zip[zip.indexOf(record) + record.length + 300] ^= 1;
  const wiped = await openDevice(t);
  const { results } = await importAll(wiped.logbook, [offerContent('a.zip', zip)]);
  assert.deepEqual(results.map(({ remarks }) => remarks).filter(Boolean), [
    [{ code: 'from-gpx-alone' }],
    [{ code: 'media-missing', count: 1 }],
    [{ code: 'media-missing', count: 1 }],
  ]);
  assert.equal((await tripsOf(wiped))[0].name, 'Auckland');
});

test('an original that stops being readable is counted as missing, and the archive is made', async (t) => {
  const source = await openDevice(t);
  await fillVariedLibrary(source.logbook);
  const { open } = source.ports.files;
  source.ports.files.open = async (path) => {
    const file = await open(path);
    return path.endsWith('.mp4') ? { ...file, read: () => Promise.reject(new Error('I/O error')) } : file;
  };
  const { file, mediaCount, missingMediaCount } = await source.logbook.exports.exportEverything();
  assert.deepEqual([mediaCount, missingMediaCount], [1, 1]);
  assert.equal((await importAll((await openDevice(t)).logbook, [offer(file)])).imported, 5);
});

test('rides that were packed beside an archive or a Strava export come in with it', async (t) => {
  const { entries } = await exportVaried(t);
  const inFolder = (folder, files) => Object.entries(files).map(([name, file]) => [folder + name, file]);
  const zip = zipOf({
    'another app/manifest.json': '{}',
    ...Object.fromEntries([...inFolder('backup/', entries), ...inFolder('strava/', stravaEntries())]),
    'backup/trips/added.gpx': stravaGpx(trackOfDay(20)),
    'beside.gpx': stravaGpx(trackOfDay(21)),
  });
  const { imported, skipped } = await importAll((await openDevice(t)).logbook, [
    offerContent('all.zip', zip),
  ]);
  assert.deepEqual([imported, skipped], [5 + STRAVA_OUTCOME.names.length + 2, STRAVA_OUTCOME.skipped]);
});

test('paths differ even where case and the spelling of accents do not count', () => {
  const pathOf = uniquePaths();
  const names = ['Café', 'Café (2)', 'CAFÉ', 'Cafe\u0301'];
  const paths = names.map((name) => pathOf('trips', { name, localDate: '2026-06-13' }, 'gpx').normalize());
  assert.deepEqual(
    paths,
    ['Café', 'Café (2)', 'CAFÉ (3)', 'Café (4)'].map((name) => `trips/2026/2026-06-13 ${name}.gpx`),
  );
});
