import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { openNodeFile } from '../../../src/node/files.ts';
import { importAll, libraryOf, offer } from '../../support/archives.ts';
import { openDevice } from '../../support/device.ts';

// Riders keep archives for years. These files are never made again: a new format version gets a sample of its own.
const sampleOf = (version) =>
  openNodeFile(fileURLToPath(new URL(`../../samples/archive-v${version}.zip`, import.meta.url)));

test('an archive of format version 1 opens', async (t) => {
  const device = await openDevice(t);
  await importAll(device.logbook, [offer(await sampleOf(1))]);
  const { trips, settings } = await libraryOf(device);

  assert.deepEqual(
    trips.map(({ trip }) => [trip.id, trip.kind, trip.timeZone, trip.inTotals, Math.round(trip.distanceM)]),
    [
      ['0196b40e-f000-78c9-af4c-ae638a9504b7', 'ride', 'Pacific/Auckland', true, 593],
      ['019ebffe-b000-70ba-9881-5d899cbc15ed', 'ride', 'Europe/Berlin', false, 1019],
      ['019ebffe-b000-7b6e-8226-90c4d2766f52', 'ride', 'Europe/Berlin', true, 1019],
      ['019ed573-da00-7ca3-bf8c-884d101855e1', 'route', 'Europe/Berlin', false, 531],
      ['019ed573-da00-7fbb-88e1-9add97084862', 'route', 'Europe/Berlin', false, 469],
    ],
  );
  const { trip, ride, pins } = trips[2];
  assert.deepEqual(
    [trip.name, trip.notes, trip.bike, trip.followedTripId],
    ['../Café <&> "ride" 🚲', 'Headwind.\nThen cake.', 'Blue Surly', trips[3].trip.id],
  );
  assert.deepEqual(
    ride.pauses.map(({ kind, startMs, endMs }) => [kind, startMs, endMs]),
    [['manual', 1781337659000, 1781337749000]],
  );
  assert.deepEqual(
    [...ride.track.accuracyM.slice(0, 4), ride.track.heartRateBpm[0]],
    [3.5, 4.5, 5.5, NaN, 123],
  );
  assert.deepEqual(
    pins.map(({ kind, lat, content }) => [kind, lat, content.length]),
    [
      ['photo', 52.521, 869],
      ['video', 52.5206839, 5148],
    ],
  );
  assert.deepEqual(
    [settings.units, settings.hiddenAreas],
    ['imperial', [{ id: 'home', lat: 52.5, lon: 13.4, radiusM: 300 }]],
  );
});

test('an archive of format version 2 opens', async (t) => {
  const device = await openDevice(t);
  const { results } = await importAll(device.logbook, [offer(await sampleOf(2))]);
  const { trips, settings } = await libraryOf(device);

  assert.deepEqual(
    results.flatMap(({ remarks }) => remarks ?? []),
    [],
  );
  assert.deepEqual(
    trips.map(({ trip, ride, pins }) => [
      trip.name,
      trip.kind,
      trip.sport,
      trip.isIndoor,
      ride.track.length,
      ride.pauses.length,
      pins.map(({ content }) => content.length),
    ]),
    [
      ['Auckland', 'ride', 'cycling', false, 80, 0, []],
      ['Trainer', 'ride', 'cycling', true, 80, 0, []],
      ['Run', 'ride', 'running', false, 80, 0, []],
      ['../Café <&> "ride" 🚲', 'ride', 'cycling', false, 150, 1, [869, 5148]],
      ['../Café <&> "ride" 🚲', 'ride', 'cycling', false, 150, 1, [869]],
      ['Course with times', 'route', 'cycling', false, 80, 0, []],
      ['Planned: Havel loop', 'route', 'cycling', false, 80, 0, []],
    ],
  );
  const { waypoints, laps } = trips.find(({ trip }) => trip.sport === 'running').trip;
  assert.deepEqual([waypoints.map(({ name }) => name), laps.length], [['Spring'], 2]);
  assert.equal(settings.units, 'imperial');
});
