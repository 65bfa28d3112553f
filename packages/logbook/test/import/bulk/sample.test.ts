import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { openNodeFile } from '../../../src/node/files.ts';
import { importAll, libraryOf, offer } from '../../support/archives.ts';
import { openDevice } from '../../support/device.ts';

// Riders keep archives for years. This file is never made again: a new format version gets a sample of its own.
const SAMPLE = fileURLToPath(new URL('../../samples/archive-v1.zip', import.meta.url));

test('an archive of format version 1 opens', async (t) => {
  const device = await openDevice(t);
  await importAll(device.logbook, [offer(await openNodeFile(SAMPLE))]);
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
