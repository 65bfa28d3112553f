import assert from 'node:assert/strict';
import { test } from 'node:test';
import { offsetByM } from '@bike/core/geo/distance';
import * as fc from 'fast-check';
import { GAZETTEER_PATH } from '../../src/node/gazetteer-path.ts';
import { nodePlaceNamer } from '../../src/node/place-namer.ts';
import { openNodeSqlite } from '../../src/node/sqlite.ts';
import { defaultTripName, placeLabelAt } from '../../src/places/default-name.ts';
import { createGazetteer, GAZETTEER_SCHEMA } from '../../src/places/gazetteer.ts';
import { placeAt } from '../../src/places/naming.ts';

const namer = nodePlaceNamer();
const WORLD = { south: -90, west: -180, north: 90, east: 180 };

test('a city district carries the name of its city', async () => {
  for (const [lat, lon, label] of [
    [52.52, 13.405, 'Berlin, Germany'],
    [52.4991, 13.4034, 'Berlin, Germany'],
    [53.5635, 9.9627, 'Hamburg, Germany'],
    [40.7549, -73.984, 'New York City, United States'],
    [47.3779, 8.5403, 'Zürich, Switzerland'],
    [52.3989, 13.0657, 'Potsdam, Germany'],
  ] as const) {
    assert.equal(await placeLabelAt(namer, { lat, lon }), label);
  }
});

test('a point in a large city is named after it, and a town beside it keeps its name', async () => {
  for (const [lat, lon, name] of [
    [48.8867, 2.3431, 'Paris'], // Montmartre
    [48.8738, 2.295, 'Paris'], // Arc de Triomphe
    [35.6812, 139.7671, 'Tokyo'], // Tokyo Station
    [48.9065, 2.3334, 'Saint-Ouen'],
    [48.8049, 2.1204, 'Versailles'],
    [52.56, 13.09, 'Falkensee'],
  ] as const) {
    assert.equal((await namer.nearest(lat, lon))?.name, name);
  }
});

test('a suburb is listed with its city, and a town far from one is not', async () => {
  const townsAt = (lat: number, lon: number) => namer.townsAlong([{ lat, lon }]);
  assert.deepEqual(await townsAt(52.56, 13.09), ['Falkensee', 'Berlin']);
  assert.deepEqual(await townsAt(34.02, -118.49), ['Santa Monica', 'Los Angeles']);
  assert.deepEqual(await townsAt(51.539, -0.1426), ['Camden Town', 'London']);
  assert.deepEqual(await townsAt(52.4125, 12.5316), ['Brandenburg an der Havel']);
});

test('a point gets the name that it would get among all places of the world', async () => {
  const rows = await (
    await openNodeSqlite(GAZETTEER_PATH)
  ).query('SELECT lat / 1e4, lon / 1e4, country, population FROM places', []);
  const all = rows.map(([lat, lon, country, population]) => ({ lat, lon, country, population }));
  const step = fc.integer({ min: -7000, max: 7000 });
  await fc.assert(
    fc.asyncProperty(fc.nat(all.length - 1), step, step, async (index, eastM, northM) => {
      const point = offsetByM(all[index], eastM, northM);
      const [found, expected] = [await namer.nearest(point.lat, point.lon), placeAt(point, all)];
      assert.deepEqual([found?.lat, found?.lon], [expected?.lat, expected?.lon]);
    }),
    { seed: 1, numRuns: 15 },
  );
});

test('places are found across the date line and over the pole', async () => {
  const edges = createGazetteer(async () => {
    const db = await openNodeSqlite(':memory:');
    for (const statement of GAZETTEER_SCHEMA.split(';').slice(0, -1)) await db.query(statement, []);
    await db.query(`INSERT INTO countries VALUES (0, 'en', 'Edge')`, []);
    await db.query(
      `INSERT INTO places VALUES (-168000, 1799900, 'West', 0, 1), (100000, -1799900, 'East', 0, 2), (899900, 100000, 'Pole', 0, 3)`,
      [],
    );
    return db;
  });
  assert.equal((await edges.nearest(-16.8, -179.99))?.name, 'West');
  assert.equal((await edges.nearest(10, 179.99))?.name, 'East');
  assert.equal((await edges.nearest(89.99, -170))?.name, 'Pole');
  assert.equal(await edges.nearest(-90, 0), null);
  for (const [west, east] of [
    [179, 181],
    [-181, -179],
  ]) {
    const found = await edges.largestWithin({ ...WORLD, west, east }, 9);
    assert.deepEqual(
      found.map(({ name }) => name),
      ['East', 'West'],
    );
  }
  assert.equal((await edges.largestWithin(WORLD, 9)).length, 3);
});

test('the largest towns of an area come first, and a city only once', async () => {
  const towns = await namer.largestWithin({ south: 52.2, west: 12.9, north: 52.8, east: 13.9 }, 30);
  assert.equal(towns[0].name, 'Berlin');
  assert.equal(towns.filter(({ name }) => name === 'Berlin').length, 1);
  assert.ok(towns.some(({ name }) => name === 'Potsdam'));
});

test('the default name is the place and the local date, or the date alone', async () => {
  const lateEvening = Date.UTC(2027, 0, 5, 23, 30);
  assert.equal(
    defaultTripName('Berlin, Germany', lateEvening, 'Europe/Berlin', 'en-GB'),
    'Berlin, Germany, 6 Jan 2027',
  );
  assert.equal(
    defaultTripName(await placeLabelAt(namer, { lat: 30, lon: -40 }), lateEvening, 'UTC', 'en-GB'),
    '5 Jan 2027',
  );
  assert.ok(defaultTripName('x'.repeat(200), lateEvening, 'UTC', 'pt-PT').length <= 80);
});

test('the default name has the calendar of the list, also where the locale has its own', () => {
  assert.match(defaultTripName(null, Date.UTC(2027, 0, 5), 'UTC', 'th-TH'), /2027$/);
});

test('a gazetteer that cannot be opened names no place, and is tried again', async () => {
  const berlin = { lat: 52.52, lon: 13.405 };
  assert.equal(await placeLabelAt(nodePlaceNamer(`${GAZETTEER_PATH}.missing`), berlin), null);
  let tries = 0;
  const flaky = createGazetteer(async () => {
    if (tries++ === 0) throw new Error('offline');
    return openNodeSqlite(GAZETTEER_PATH);
  });
  assert.equal(await placeLabelAt(flaky, berlin), null);
  assert.equal(await placeLabelAt(flaky, berlin), 'Berlin, Germany');
});
