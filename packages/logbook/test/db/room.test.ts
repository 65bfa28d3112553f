import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { RIDE_START_MS } from '@bike/core/testing/rides';
import { DAY_MS } from '@bike/core/time/durations';
import { importAll, offer } from '../support/archives.ts';
import { openDevice, tripDraft } from '../support/device.ts';
import { liveTrips, openCloud, settle } from '../support/riders.ts';
import { mediaItem } from '../support/synced-pair.ts';

const databaseFiles = ({ dir }) =>
  readdirSync(dir)
    .filter((name) => name.startsWith('logbook.db'))
    .map((name) => join(dir, name));
const bytesOnDisk = (device) => databaseFiles(device).reduce((sum, path) => sum + statSync(path).size, 0);
const textOnDisk = (device) =>
  databaseFiles(device)
    .map((path) => readFileSync(path, 'latin1').toLowerCase())
    .join('');

async function fill({ logbook }, count, points) {
  const ids = [];
  for (let i = 0; i < count; i++) {
    const ride = { points, seed: i + 1, startMs: RIDE_START_MS + ((i * 37) % count) * DAY_MS };
    ids.push(
      (await logbook.trips.add(tripDraft({ name: `Secret${i}name`, notes: `Secret${i}note`, ride }))).id,
    );
  }
  return ids;
}

async function destroy({ logbook }, ids) {
  await logbook.trips.remove(ids);
  await logbook.outbox.idle();
  await logbook.trips.erase(ids);
}

test('erasing everything gives the space back', async (t) => {
  const device = await openDevice(t);
  const emptyBytes = await device.logbook.room.databaseBytes();
  const ids = await fill(device, 20, 5000);
  await device.logbook.trips.edit(ids[0], { attach: [await mediaItem(device, 'photo', 70_000)] });
  const full = await (await device.logbook.storage()).usage();
  assert.ok(full.trips > emptyBytes + 1_000_000 && full.media === 70_000 && full.deleted === 0);
  await device.logbook.trips.remove(ids);
  const { deleted, ...kept } = await (await device.logbook.storage()).usage();
  assert.deepEqual([kept, deleted >= full.trips + 70_000], [{ trips: 0, media: 0, maps: 0 }, true]);
  await device.logbook.trips.erase(ids);
  assert.ok(bytesOnDisk(device) <= emptyBytes + 100_000, `${bytesOnDisk(device)} bytes`);
});

test('no name or note of an erased trip stays in the files, after an import and a backup too', async (t) => {
  const source = await openDevice(t);
  await fill(source, 90, 30);
  const device = await (await openCloud(t)).device();
  await importAll(device.logbook, [offer((await source.logbook.exports.exportEverything()).file)]);
  await device.logbook.backup.sync.backUpAll();
  await settle(device);
  const erased = (await liveTrips(device)).filter((_, i) => i % 3 === 0);
  await destroy(
    device,
    erased.map(({ id }) => id),
  );
  const text = textOnDisk(device);
  const words = erased.flatMap(({ name, notes }) => [name, notes]);
  assert.deepEqual(
    words.filter((word) => text.includes(word.toLowerCase())),
    [],
  );
  assert.ok(text.includes((await liveTrips(device))[0].name.toLowerCase()));
});

test('a restore stops at the first trip that does not fit, and goes on once there is room', async (t) => {
  const cloud = await openCloud(t);
  const [a, b] = [await cloud.device(), await cloud.device()];
  await fill(a, 12, 3000);
  await a.logbook.backup.sync.backUpAll();
  await settle(a);
  const [[pages]] = await b.ports.sql.query('PRAGMA page_count', []);
  await b.ports.sql.query(`PRAGMA max_page_count = ${pages + 40}`, []);
  const prepare = t.mock.method(b.logbook.trips, 'prepare');
  await b.logbook.backup.sync.restore();
  await settle(b);
  assert.deepEqual(b.logbook.backup.sync.activity().problem, { code: 'disk-full' });
  const fitted = (await liveTrips(b)).length;
  assert.ok(fitted < 6 && prepare.mock.callCount() <= fitted + 3, `${prepare.mock.callCount()} fetched`);
  await b.ports.sql.query('PRAGMA max_page_count = 1000000', []);
  await b.logbook.backup.sync.syncNow();
  await settle(b);
  assert.equal((await liveTrips(b)).length, 12);
});
