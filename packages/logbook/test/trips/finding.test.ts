import assert from 'node:assert/strict';
import { test } from 'node:test';
import { GAZETTEER_PATH } from '../../src/node/gazetteer-path.ts';
import { nodePlaceNamer } from '../../src/node/place-namer.ts';
import { HOME, rideBetween, WORK } from '../support/between.ts';
import { openDevice, tripDraft } from '../support/device.ts';

const POTSDAM = { lat: 52.3989, lon: 13.0657 };
const FALKENSEE = { lat: 52.56, lon: 13.09 };

async function openLibrary(t) {
  const { logbook } = await openDevice(t);
  const added = {};
  for (const [name, day, from, to, fields] of [
    ['A', '2019-08-06', HOME, POTSDAM, { tags: ['Club', 'Café'], bike: 'Road' }],
    ['B', '2019-08-20', FALKENSEE, { ...FALKENSEE, lon: 13.08 }, { tags: ['cafe'] }],
    ['C', '2019-03-06', HOME, WORK, { bike: 'Road', inTotals: false }],
    ['D', '2021-08-06', POTSDAM, HOME, { isIndoor: true, startPlace: null }],
  ]) {
    const ride = rideBetween(from, to, { startMs: Date.parse(`${day}T08:00Z`) });
    added[name] = await logbook.trips.add(tripDraft({ name, ride, ...fields }));
  }
  const found = async (query) =>
    (await logbook.trips.list({ limit: 9, ...query })).items.map(({ name }) => name).join('');
  return { trips: logbook.trips, added, found };
}

test('search finds months and years in the language of the app', async (t) => {
  const { found } = await openLibrary(t);
  for (const [locale, search, expected] of [
    ['en', 'August 2019', 'BA'],
    ['en', '2019 aug', 'BA'],
    ['en', 'august', 'DBA'],
    ['en', '6 August', 'DA'],
    ['en', '2019', 'BAC'],
    ['en', '2019-03', 'C'],
    ['en', 'club August 2019', 'A'],
    ['en', 'August 2020', ''],
    ['de', 'marz 2019', 'C'],
    ['fr', 'Août 2019', 'BA'],
    ['es', 'agosto de 2019', 'BA'],
    ['ja', '2019年8月', 'BA'],
    ['en', 'agosto', ''],
  ])
    assert.equal(await found({ search, locales: [locale] }), expected, search);
});

test('search finds the towns on the way and the city of a suburb, but not those of a game', async (t) => {
  const { found, trips, added } = await openLibrary(t);
  await trips.edit(added.A.id, { notes: 'Edited since' });
  assert.equal(await found({ search: 'potsdam' }), 'A');
  assert.equal(await found({ search: 'berlin' }), 'BAC');
  await trips.edit(added.D.id, { isIndoor: false });
  assert.equal(await found({ search: 'potsdam' }), 'DA');
});

test('a trip that was saved while the gazetteer failed gets its towns at the next launch', async (t) => {
  const placeNamer = nodePlaceNamer(`${GAZETTEER_PATH}.missing`);
  const device = await openDevice(t, { placeNamer });
  const { id, towns } = await device.logbook.trips.add(tripDraft());
  assert.equal(towns, null);
  Object.assign(placeNamer, nodePlaceNamer());
  const { derived, trips } = await device.relaunch();
  await derived.rebuild();
  assert.deepEqual(await trips.ids({ search: 'berlin' }), [id]);
});

test('filters combine, and their totals leave out what Overview does', async (t) => {
  const { found, trips, added } = await openLibrary(t);
  assert.equal(await found({ tag: 'CAFÉ' }), 'BA');
  assert.equal(await found({ tag: 'caf' }), '');
  assert.equal(await found({ dates: { from: '2019-08-06', to: '2019-08-19' } }), 'A');
  assert.equal(await found({ dates: { to: '2019-08-06' }, bike: 'road' }), 'AC');
  assert.equal(await found({ distanceM: { from: 1000, to: 10_000 } }), 'C');
  const { distanceM, movingS } = added.A;
  assert.deepEqual(await trips.totals({ bike: 'Road' }), {
    trips: 2,
    uncounted: 1,
    distanceM,
    movingS,
    elevGainM: 0,
  });
});

test('the list jumps to any year that has a trip', async (t) => {
  const { found, trips } = await openLibrary(t);
  assert.deepEqual([await trips.years({}), await trips.years({ tag: 'Club' })], [[2021, 2019], [2019]]);
  assert.equal(await found({ fromYear: 2019 }), 'BAC');
  assert.equal(await found({ fromYear: 2021, order: 'oldest' }), 'D');
});

test('tags are counted however they are spelt, and changed on many trips at once', async (t) => {
  const { trips, added } = await openLibrary(t);
  const counts = async () => (await trips.tags.list()).map((tag) => tag.trips);
  assert.deepEqual(await counts(), [2, 1]);
  await trips.tags.change([added.A.id, added.B.id], { add: [' Rain ', 'rain', ''], remove: ['CAFE'] });
  assert.deepEqual(await trips.tags.list(), [
    { name: 'Rain', trips: 2 },
    { name: 'Club', trips: 1 },
  ]);
});
