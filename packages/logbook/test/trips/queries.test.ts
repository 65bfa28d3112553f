import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ride } from '@bike/core/testing/fixes';
import { DAY_MS } from '@bike/core/time/durations';
import { problemOf } from '../../src/errors.ts';
import { portableFields } from '../../src/serialization/portable-trip.ts';
import { openDevice, tripDraft } from '../support/device.ts';
import { rideOn } from '../support/recording.ts';

const onDay = (day, fields, ride = {}) =>
  tripDraft({
    ride: { points: 100, startMs: Date.UTC(2026, 5, day, 8), ...ride },
    startPlace: null,
    ...fields,
  });

async function libraryOf(t, drafts) {
  const device = await openDevice(t);
  const ids = [];
  for (const draft of drafts) ids.push((await device.logbook.trips.add(draft)).id);
  const names = async (query) =>
    (await device.logbook.trips.list({ limit: 50, ...query })).items.map(({ name }) => name);
  return { ...device.logbook, device, ids, names };
}

test('search finds every word in name, notes or start place, whatever the case and accents', async (t) => {
  const { names, trips, ids } = await libraryOf(t, [
    onDay(1, { name: 'Müggelsee', notes: 'Crêpes at the CAFÉ' }),
    onDay(2, { name: 'Große Runde', startPlace: 'Łódź, Poland' }),
    onDay(3, { name: `100% "o'clock" a_b` }),
  ]);
  for (const search of ['MUGGEL', 'cafe', ' crepes  müggelsee '])
    assert.deepEqual(await names({ search }), ['Müggelsee'], search);
  for (const search of ['lodz', 'grosse']) assert.deepEqual(await names({ search }), ['Große Runde'], search);
  for (const search of ['%', '_', `"o'c`]) assert.equal((await names({ search })).length, 1, search);
  for (const search of ['cafe lodz', `' or 1=1 --`, 'x '.repeat(50_000)])
    assert.deepEqual(await names({ search }), []);

  await trips.edit(ids[1], { notes: 'Puncture' });
  assert.deepEqual(await names({ search: 'punct' }), ['Große Runde']);
});

test('trips sort five ways, each along an index', async (t) => {
  const { names, trips, device } = await libraryOf(t, [
    onDay(2, { name: 'Far' }, { points: 300, speedMps: 9, elevation: false }),
    onDay(3, { name: 'Slow' }, { points: 900, speedMps: 2 }),
    onDay(1, { name: 'Short' }),
  ]);
  const expected = {
    newest: ['Slow', 'Far', 'Short'],
    oldest: ['Short', 'Far', 'Slow'],
    distance: ['Far', 'Slow', 'Short'],
    movingTime: ['Slow', 'Far', 'Short'],
    climb: ['Slow', 'Short', 'Far'],
  };
  for (const [order, sorted] of Object.entries(expected)) {
    assert.deepEqual(await names({ order }), sorted);
    const plan = await device.ports.sql.query(
      `explain query plan ${device.ports.sql.statements.at(-1)}`,
      [30],
    );
    assert.doesNotMatch(plan.join(), /TEMP B-TREE/, order);
  }
  assert.deepEqual(
    [(await trips.list({ limit: 2 })).hasMore, (await trips.list({ limit: 3 })).hasMore],
    [true, false],
  );
});

test('a search in any order tells a match from the index alone', async (t) => {
  const { trips, device } = await libraryOf(t, []);
  const { sql } = device.ports;
  for (const order of ['newest', 'oldest', 'distance', 'movingTime', 'climb']) {
    await trips.list({ order, search: 'tailwind', limit: 30 });
    const forIds = sql.statements.at(-1).replace(/^select .*? from/, 'select id from');
    const plan = await sql.query(`explain query plan ${forIds}`, ['tailwind', 30]);
    assert.match(plan.join(), /COVERING INDEX/, order);
  }
});

test('a range of days lists the trips that its bar counts', async (t) => {
  const { names, trips, ids } = await libraryOf(t, [
    ...[1, 2, 3, 4].map((day) => onDay(day, { name: `Day ${day}` })),
    onDay(2, { name: 'A friend’s', inTotals: false }),
  ]);
  const days = { from: '2026-06-02', to: '2026-06-03' };
  assert.deepEqual(await names({ days }), ['Day 3', 'Day 2']);
  assert.deepEqual(await trips.ids({ days, search: '3' }), [ids[2]]);
});

test('Recently deleted says how long a trip has left', async (t) => {
  const { names, trips, ids, device } = await libraryOf(
    t,
    ['Old', 'New', 'Kept'].map((name, i) => onDay(i + 1, { name })),
  );
  await trips.remove([ids[0]]);
  device.clock.advance(29.5 * DAY_MS);
  await trips.remove([ids[1]]);
  const { items } = await trips.deleted(10);
  assert.deepEqual(
    items.map(({ name, daysLeft, because }) => [name, daysLeft, because]),
    [
      ['New', 30, 'deleted'],
      ['Old', 1, 'deleted'],
    ],
  );
  assert.deepEqual((await trips.deletedIds()).sort(), ids.slice(0, 2).sort());
  assert.deepEqual(await names({}), ['Kept']);
});

test('a bike adds up the rides that count, and can be renamed, merged and removed', async (t) => {
  const { trips, ids, names } = await libraryOf(
    t,
    [1, 2, 3, 4].map((day) => onDay(day, { name: `Day ${day}`, inTotals: day !== 2 })),
  );
  const { bikes } = trips;
  const { distanceM } = await trips.get(ids[0]);
  await bikes.assign([ids[0], ids[3]], 'Gravel');
  await bikes.assign([ids[1]], ' gravel ');
  await bikes.assign([ids[2]], 'Road');
  await trips.remove([ids[3]]);
  assert.deepEqual(await bikes.list(), [
    { name: 'Road', trips: 1, distanceM },
    { name: 'Gravel', trips: 2, distanceM },
  ]);
  assert.deepEqual(await names({ bike: 'Road' }), ['Day 3']);

  const before = await trips.get(ids[0]);
  await bikes.rename('Gravel', 'GRAVEL');
  assert.equal((await trips.get(ids[3])).bike, 'GRAVEL');
  assert.ok((await trips.get(ids[0])).updatedAtMs > before.updatedAtMs, 'so that it syncs');
  await bikes.rename('GRAVEL', 'road');
  assert.deepEqual(await bikes.list(), [{ name: 'Road', trips: 3, distanceM: 2 * distanceM }]);
  await bikes.rename('Road', null);
  assert.deepEqual(await bikes.list(), []);
});

test('a bike that was stored in several spellings is listed, shown and renamed as one', async (t) => {
  const { trips, ids, names } = await libraryOf(
    t,
    ['VÉLO', 'Road', 'vélo', 'Vélo'].map((bike, i) => onDay(i + 1, { name: bike, bike })),
  );
  const { distanceM } = await trips.get(ids[0]);
  assert.deepEqual(await trips.bikes.list(), [
    { name: 'Vélo', trips: 3, distanceM: 3 * distanceM },
    { name: 'Road', trips: 1, distanceM },
  ]);
  assert.deepEqual(await names({ bike: 'Vélo' }), ['Vélo', 'vélo', 'VÉLO']);
  await trips.bikes.rename('Vélo', 'Tourer');
  assert.deepEqual(await names({ bike: 'Tourer' }), ['Vélo', 'vélo', 'VÉLO']);
});

test('a rename that fails part-way changes no trip', async (t) => {
  const { trips, device } = await libraryOf(
    t,
    [1, 2, 3].map((day) => onDay(day, { bike: 'Gravel' })),
  );
  device.ports.sql.failWrite(3);
  await assert.rejects(trips.bikes.rename('Gravel', 'Road'), /disk is full/);
  assert.deepEqual(
    (await trips.bikes.list()).map(({ name, trips }) => [name, trips]),
    [['Gravel', 3]],
  );
});

test('a new recording gets the bike of the last recorded ride, or none if that had none', async (t) => {
  const { recording, trips, ids, device } = await libraryOf(t, [
    onDay(2, { source: 'recorded', bike: 'Gravel' }),
    onDay(1, { source: 'recorded', bike: 'Road' }),
    onDay(3, { source: 'imported', bike: 'A friend’s' }),
    onDay(4, { source: 'recorded', bike: 'Hired' }),
  ]);
  await trips.remove([ids[3]]);
  async function record() {
    await recording.start();
    await rideOn(device, [ride(60)]);
    await recording.stop();
    return recording.save('Ride');
  }
  const first = await record();
  assert.equal(first.bike, 'Gravel');
  await trips.edit(first.id, { bike: null });
  assert.equal((await record()).bike, null);
});

test('a read that fails is explained by its cause, not its statement', async (t) => {
  const { names, device } = await libraryOf(t, []);
  await device.ports.sql.query('alter table trips rename to lost', []);
  assert.deepEqual(await names({}).catch(problemOf), {
    code: 'unexpected',
    diagnosis: 'no such table: trips',
  });
});

test('a trip from a device that knows newer time zones is taken in and listed', async (t) => {
  const { trips, ids, names } = await libraryOf(t, [
    onDay(1, { name: 'Dnipro', timeZone: 'Europe/Renamed' }),
  ]);
  assert.equal(portableFields.parse(await trips.whole(ids[0])).timeZone, 'Europe/Renamed');
  assert.deepEqual(await names({}), ['Dnipro']);
});
