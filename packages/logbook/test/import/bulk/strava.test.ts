import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bytesSource } from '@bike/core/formats/packing/bytes';
import { zipEntries } from '@bike/core/formats/packing/zip';
import { stravaGpx } from '@bike/core/testing/route-files';
import { importAll, offer, offerContent, tripsOf } from '../../support/archives.ts';
import { openDevice } from '../../support/device.ts';
import { memoryFile } from '../../support/media-ports.ts';
import {
  PERSONAL_FILES,
  STRAVA_OUTCOME,
  stravaEntries,
  trackOfDay,
  zipOf,
} from '../../support/strava-archive.ts';

const exportOf = (entries) => [offerContent('export_1.zip', zipOf(entries))];
const namesOf = async (device) => (await tripsOf(device)).map(({ name }) => name).sort();
const tripNamed = async (device, wanted) => (await tripsOf(device)).find(({ name }) => name === wanted);
const ALL_NAMES = [...STRAVA_OUTCOME.names].sort();

for (const language of ['en', 'de']) {
  test(`a Strava export (${language}) brings its rides with names, notes and bikes, and explains the rest`, async (t) => {
    const device = await openDevice(t);
    const { state, results, total } = await importAll(device.logbook, exportOf(stravaEntries(language)));

    assert.deepEqual([state, total], ['finished', results.length]);
    assert.deepEqual(await namesOf(device), ALL_NAMES);
    const [first, commute] = await tripsOf(device);
    assert.deepEqual(
      [first.notes, first.bike, commute.bike],
      ['First line\nSecond, with a comma\n\nKnee hurt', 'Blue Surly', 'Brompton'],
    );
    assert.equal(first.startedAtMs, trackOfDay(0).timeMs[0]);
    assert.equal((await tripNamed(device, 'Planned loop')).kind, 'route');
    assert.equal((await tripNamed(device, 'Watopia')).isIndoor, true);
    assert.deepEqual(
      results
        .filter(({ outcome }) => outcome !== 'imported')
        .map(({ title, outcome }) => `${title}: ${outcome}`),
      [
        'Park run: other-sport',
        'Trainer: no-route',
        'Corrupt: failed',
        'Gravel day, from the phone: duplicate',
        'To the gate: too-short',
        'Entered by hand: no-route',
        'Lost by Strava: no-route',
        'Left behind: failed',
      ],
    );
    assert.equal(results.find(({ title }) => title === 'Corrupt').remarks[0].fault, 'cut-off');
  });
}

test('photos are pinned by their time, or halfway when they tell nothing, and a lost one is mentioned', async (t) => {
  const device = await openDevice(t);
  const { results } = await importAll(device.logbook, exportOf(stravaEntries()));
  const { trips, media } = device.logbook;

  const gravel = await trips.media((await tripNamed(device, 'Gravel day')).id);
  const { timeMs } = trackOfDay(2);
  assert.deepEqual(
    gravel.map(({ kind, takenAtMs }) => [kind, takenAtMs]),
    [
      ['photo', timeMs[30]],
      ['video', timeMs[90]],
    ],
  );
  const [bare] = await trips.media(results[0].tripId);
  assert.deepEqual([bare.placedBy, bare.takenAtMs], ['interpolated', trackOfDay(0).timeMs[60]]);
  assert.equal((await media.openOriginal(bare)).sizeBytes, stravaEntries()['media/bare.jpg'].length);
  assert.deepEqual(results[0].remarks, [{ code: 'media-missing', count: 1 }]);
});

test('importing it again adds nothing, and other sports come when asked, outside the totals', async (t) => {
  const device = await openDevice(t);
  await importAll(device.logbook, exportOf(stravaEntries()));
  const before = await tripsOf(device);
  assert.equal((await importAll(device.logbook, exportOf(stravaEntries()))).imported, 0);
  assert.deepEqual(await tripsOf(device), before);

  assert.equal(
    (await importAll(device.logbook, exportOf(stravaEntries()), { otherSports: true })).imported,
    1,
  );
  const run = await tripNamed(device, 'Park run');
  assert.deepEqual([run.sport, run.bike], ['running', null]);
});

test('with a table that is not recognised the tracks come all the same, and their files tell the sport', async (t) => {
  const device = await openDevice(t);
  const { imported, results } = await importAll(
    device.logbook,
    exportOf({ ...stravaEntries(), 'activities.csv': 'a,b\n1,2\n' }),
  );
  assert.equal(imported, ALL_NAMES.length);
  assert.deepEqual(results[0].remarks, [{ code: 'unknown-columns' }]);
  assert.equal(results.find(({ outcome }) => outcome === 'other-sport').title, 'activities/105.fit');
});

test('an export that was unpacked imports too: packed again in its folder, or picked file by file', async (t) => {
  const entries = Object.entries(stravaEntries());
  const repacked = await openDevice(t);
  const inFolder = entries.flatMap(([name, content]) => [
    [`export_1/${name}`, content],
    [`__MACOSX/export_1/._${name}`, 'fork'],
  ]);
  await importAll(
    repacked.logbook,
    exportOf({ ...Object.fromEntries(inFolder), 'export_1/activities/.DS_Store': 'x' }),
  );
  assert.deepEqual(await namesOf(repacked), ALL_NAMES);

  const picked = await openDevice(t);
  const some = entries.filter(([name]) => /activities\.csv|activities\/10[12]|bare|logins/.test(name));
  const { total } = await importAll(
    picked.logbook,
    some.map(([name, content]) => offerContent(name.split('/').at(-1), content)),
  );
  assert.deepEqual([total, await namesOf(picked)], [2, STRAVA_OUTCOME.names.slice(0, 2)]);
  assert.equal((await picked.logbook.trips.media((await tripsOf(picked))[0].id)).length, 1);
});

test('every file that is picked with activities.csv is imported or reported, except tables and media', async (t) => {
  const device = await openDevice(t);
  const { results } = await importAll(device.logbook, [
    offerContent('activities.csv', stravaEntries()['activities.csv']),
    ...['a.gpx', 'b.xml', 'c', 'd.txt'].map((name, day) => offerContent(name, stravaGpx(trackOfDay(day)))),
    offerContent('letter.pdf', 'Dear rider'),
    offerContent('profile.csv', 'Name'),
    offerContent('other.JPG', 'A photo of another ride'),
  ]);
  assert.deepEqual(results.map(({ fileName, title, outcome }) => `${fileName ?? title}: ${outcome}`).sort(), [
    'a.gpx: imported',
    'b.xml: imported',
    'c: imported',
    'd.txt: imported',
    'letter.pdf: failed',
  ]);
});

for (const without of ['nothing', 'activities.csv']) {
  test(`personal files are never opened, in an export that lacks ${without}`, async (t) => {
    const zip = zipOf(
      Object.fromEntries(Object.entries(stravaEntries()).filter(([name]) => name !== without)),
    );
    const readOffsets = new Set();
    const device = await openDevice(t);
    const file = memoryFile('export_1.zip', zip);
    device.ports.files.adopt = async () => ({
      ...file,
      read: (offset, length) => (length === 30 && readOffsets.add(offset), file.read(offset, length)),
    });
    await importAll(device.logbook, [offer(file)]);

    const entries = await Array.fromAsync(zipEntries(bytesSource(zip)));
    const opened = entries
      .filter(({ headerOffset }) => readOffsets.has(headerOffset))
      .map(({ name }) => name);
    assert.ok(opened.includes('activities/101.gpx'));
    assert.deepEqual(
      opened.filter((name) => PERSONAL_FILES.includes(name)),
      [],
    );
  });
}
