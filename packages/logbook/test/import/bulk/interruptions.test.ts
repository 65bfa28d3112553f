import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stravaGpx } from '@bike/core/testing/route-files';
import { importAll, offerContent, startImport, tripsOf } from '../../support/archives.ts';
import { openDevice, tripDraft } from '../../support/device.ts';
import { STRAVA_OUTCOME, stravaEntries, trackOfDay, zipOf } from '../../support/strava-archive.ts';

const STRAVA = [offerContent('export_1.zip', zipOf(stravaEntries()))];
const ridesOf = (count) =>
  Array.from({ length: count }, (_, day) => offerContent(`${day}.gpx`, stravaGpx(trackOfDay(day, 40))));
const statusOf = (device) => device.logbook.imports.bulk.status();
const keptFiles = (device) => device.ports.files.list('imports');

/** Resolves just before the Nth statement that matches, which then never runs. */
function freezeAt(device, pattern, nth = 1) {
  const { sql } = device.ports;
  const { query } = sql;
  return new Promise((resolve) => {
    sql.query = (text, params) =>
      pattern.test(text) && --nth === 0 ? new Promise(() => resolve()) : query(text, params);
  });
}

async function relaunchToEnd(device) {
  await (await device.relaunch()).resume();
  await device.logbook.outbox.idle();
}

async function assertWholeExport(device) {
  const { state, imported, skipped, failed } = await statusOf(device);
  assert.deepEqual(
    [state, imported, skipped, failed],
    ['finished', STRAVA_OUTCOME.names.length, STRAVA_OUTCOME.skipped, STRAVA_OUTCOME.failed],
  );
  const trips = await tripsOf(device);
  assert.deepEqual(trips.map(({ name }) => name).sort(), [...STRAVA_OUTCOME.names].sort());
  const items = (await Promise.all(trips.map(({ id }) => device.logbook.trips.media(id)))).flat();
  assert.equal((await Promise.all(items.map(device.logbook.media.openOriginal))).filter(Boolean).length, 3);
  assert.deepEqual(await keptFiles(device), []);
}

for (const nth of [1, 3, 15]) {
  test(`killed while saving result ${nth}, the import carries on at the next launch`, async (t) => {
    const device = await openDevice(t);
    const frozen = freezeAt(device, /insert into "bulk_results"/, nth);
    await startImport(device.logbook, STRAVA);
    await frozen;
    await relaunchToEnd(device);
    await assertWholeExport(device);
  });
}

test('a file that closes the app at every launch is given up, and the rest are imported', async (t) => {
  const device = await openDevice(t);
  let frozen = freezeAt(device, /insert into "trips"/, 2);
  await startImport(device.logbook, ridesOf(3));
  for (let launches = 0; launches < 3; launches++) {
    await frozen;
    await device.relaunch();
    frozen = freezeAt(device, /insert into "trips"/);
    void device.logbook.resume();
  }
  await frozen;
  await relaunchToEnd(device);
  const results = await device.logbook.imports.bulk.report();
  assert.deepEqual(
    results.map(({ outcome }) => outcome),
    ['imported', 'failed', 'imported'],
  );
  assert.deepEqual(results[1].remarks, [{ code: 'entry-closes-app' }]);
});

test('a full disk puts the import on hold at any write, and it goes on once there is room', async (t) => {
  for (const nth of [1, 12, 34, 78]) {
    const device = await openDevice(t);
    await startImport(device.logbook, STRAVA);
    device.ports.sql.failWrite(nth, { andLater: true });
    await device.logbook.outbox.idle();
    assert.deepEqual((await statusOf(device)).problem, { code: 'disk-full' });
    device.ports.sql.heal();
    await device.logbook.imports.bulk.retry();
    await device.logbook.outbox.idle();
    await assertWholeExport(device);
  }
});

test('code that has yet to download holds the import, and blames no ride', async (t) => {
  const missing = Object.assign(new Error('Loading module failed.'), { name: 'AsyncRequireError' });
  const device = await openDevice(t);
  t.mock.method(device.logbook.trips, 'prepare', () => Promise.reject(missing), { times: 1 });
  const { problem, failed } = await importAll(device.logbook, ridesOf(1));
  assert.deepEqual([problem, failed], [{ code: 'code-missing' }, 0]);
  await device.logbook.imports.bulk.retry();
  assert.equal((await statusOf(device)).imported, 1);
});

test('no room for a photo holds the import launch after launch, and blames no ride', async (t) => {
  const device = await openDevice(t);
  const frozen = freezeAt(device, /select "key", "trip_id" from "bulk_results"/);
  await startImport(device.logbook, STRAVA);
  await frozen;
  for (let launches = 0; launches < 4; launches++) {
    await device.relaunch();
    device.ports.files.create = () => Promise.reject(new Error('ENOSPC: no space left on device'));
    await device.logbook.resume();
    assert.deepEqual((await statusOf(device)).problem, { code: 'disk-full' });
  }
  await relaunchToEnd(device);
  await assertWholeExport(device);
});

test('cancelling keeps what has come so far, and the same files then bring the rest', async (t) => {
  const device = await openDevice(t);
  const bulkImport = device.logbook.imports.bulk;
  let added = 0;
  device.logbook.trips.observe(async () => void (++added === 2 && bulkImport.cancel()));
  const { state, imported } = await importAll(device.logbook, ridesOf(6));
  assert.deepEqual([state, imported, (await tripsOf(device)).length], ['cancelled', 2, 2]);
  assert.deepEqual(await keptFiles(device), []);
  assert.equal((await importAll(device.logbook, ridesOf(6))).imported, 4);
});

test('undo takes away what the import added and nothing else, also across a kill', async (t) => {
  const device = await openDevice(t);
  const own = await device.logbook.trips.add(tripDraft({ ride: { track: trackOfDay(3, 40), pauses: [] } }));
  const { results } = await importAll(device.logbook, ridesOf(40));
  await device.logbook.trips.remove([results[0].tripId]);
  await device.logbook.trips.erase([results[0].tripId]);

  const frozen = freezeAt(device, /update "bulk_imports" set "undone"/, 2);
  await device.logbook.imports.bulk.undo();
  await frozen;
  await relaunchToEnd(device);
  assert.deepEqual(await tripsOf(device), [own]);
  assert.equal((await statusOf(device)).state, 'undone');
  assert.equal((await device.logbook.trips.get(results[1].tripId)).deletedBecause, 'deleted');
  await device.logbook.imports.bulk.dismiss();
  assert.deepEqual([await statusOf(device), await device.logbook.imports.bulk.report()], [null, []]);
});

test('starting twice starts once, and a second import waits for the first', async (t) => {
  const device = await openDevice(t);
  const bulkImport = device.logbook.imports.bulk;
  const [first, second] = [await bulkImport.prepare(ridesOf(2)), await bulkImport.prepare(ridesOf(3))];
  const choices = { otherSports: false, settings: false };
  await Promise.all([
    first.start(choices),
    first.start(choices),
    assert.rejects(second.start(choices), { code: 'import-running' }),
  ]);
  await first.discard();
  await device.logbook.outbox.idle();
  assert.equal((await statusOf(device)).imported, 2);
  await second.start(choices);
  await device.logbook.outbox.idle();
  assert.equal((await tripsOf(device)).length, 3);
});

test('files that were chosen but never imported are let go, at once or after a kill', async (t) => {
  const device = await openDevice(t);
  const bulkImport = device.logbook.imports.bulk;
  await bulkImport.prepare(ridesOf(2));
  await (await bulkImport.prepare(ridesOf(2))).discard();
  await device.logbook.outbox.idle();
  assert.equal((await keptFiles(device)).length, 1);
  await relaunchToEnd(device);
  assert.deepEqual([await keptFiles(device), await tripsOf(device)], [[], []]);
});
