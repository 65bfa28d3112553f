import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { importAll, offerContent } from '../support/archives.ts';
import { openDevice } from '../support/device.ts';

const sample = (name) => readFileSync(new URL(`../samples/${name}`, import.meta.url));
const [RIDE, DELETED] = [1, 2].map((n) => `0b000000-0000-4000-8000-00000000000${n}`);

async function assertWhole(logbook) {
  const { name, notes, bike, tags, laps, distanceM } = await logbook.trips.get(RIDE);
  assert.deepEqual(
    [name, notes, bike, tags, laps.length, Math.round(distanceM / 100)],
    ['Café ride', 'Headwind', 'Tourer', ['Club'], 2, 57],
  );
  const [byHand] = (await logbook.trips.list({ search: 'hand', limit: 1 })).items;
  assert.equal(Math.round(byHand.distanceM), 12_000);
  const [tour] = await (await logbook.tours()).list();
  assert.deepEqual([tour.name, tour.notes, tour.rides.map(({ id }) => id)], ['Lakes', 'Bring a map', [RIDE]]);
  assert.equal((await logbook.goals()).list()[0].target, 5e6);
  const garage = await logbook.garage();
  assert.deepEqual([(await garage.bikes())[0].isRetired, (await garage.parts('Tourer')).length], [true, 1]);
  assert.equal(logbook.commutes.places()[0].rideName, 'Home again');
  assert.equal((await (await logbook.training()).ofTrip(RIDE)).load.source, 'power');
  assert.equal((await (await logbook.segments()).ofTrip(RIDE)).segments[0].name, 'Mill hill');
}

test('a database of version 2 opens whole, with its shelves and the ride that was being recorded', async (t) => {
  const device = await openDevice(t);
  await device.ports.sql.kill();
  writeFileSync(device.databasePath, gunzipSync(sample('database-v2.db.gz')));
  const logbook = await device.relaunch();
  await assertWhole(logbook);
  assert.deepEqual(await logbook.trips.deletedIds(), [DELETED]);
  await logbook.recording.stop();
  const saved = await logbook.recording.save('Found again');
  assert.deepEqual([saved.laps.length, Math.round(saved.distanceM / 100)], [2, 70]);
});

test('an archive of version 2 brings its shelves', async (t) => {
  const { logbook } = await openDevice(t);
  await importAll(logbook, [offerContent('rides.zip', sample('archive-v2-shelves.zip'))]);
  await assertWhole(logbook);
});
