import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { settingsKey, tripKey } from '@bike/protocol/keys';
import { decodeTripObject } from '../../../src/serialization/trip-object.ts';
import { checksumOf } from '../../../src/trips/checksum.ts';
import { liveTrips, openCloud, settle } from '../../support/riders.ts';
import { storeOf, userOf } from '../../support/synced-pair.ts';

const TRIP_ID = '019ebffe-b000-7be2-abc7-1f78d008d8bf';

test('a trip, settings and a tombstone of format 1 are read as they were written', async (t) => {
  const device = await (await openCloud(t)).device();
  const { trips, settings, backup } = device.logbook;
  const { sync } = backup;
  const put = (key, name) =>
    storeOf(device).putObject(key, readFileSync(new URL(`../../samples/cloud-v1/${name}`, import.meta.url)));
  await put(tripKey(userOf(device), TRIP_ID), 'trip.json');
  await put(settingsKey(userOf(device)), 'settings.json');
  await sync.restore();
  await settle(device);

  const { ride, media, ...fields } = await trips.whole(TRIP_ID);
  assert.deepEqual(fields, {
    id: TRIP_ID,
    name: 'Café loop 🚲',
    notes: 'Headwind',
    bike: 'Tourer',
    tags: [],
    tourIds: [],
    filing: null,
    inTotals: true,
    ...{
      sport: 'cycling',
      isIndoor: false,
      isConfirmedRide: false,
      hasPlaces: true,
      waypoints: [],
      laps: [],
    },
    kind: 'ride',
    source: 'recorded',
    followedTripId: null,
    timeZone: 'Europe/Berlin',
    startedAtMs: 1781337600000,
    startPlace: 'Berlin, Germany',
    updatedAtMs: 1781697600000,
    identity: null,
    history: null,
  });
  const columns = ['lat', 'lon', 'timeMs', 'elevM', 'heartRateBpm', 'cadenceRpm', 'powerW'];
  assert.deepEqual(
    [ride.track.length, ...columns.map((column) => ride.track[column].at(-1))],
    [40, 52.5202616, 13.4057186, 1781337728000, 68.33, 127, 88, 158],
  );
  assert.deepEqual(
    ride.pauses.map(({ kind, startMs, endMs }) => [kind, startMs, endMs]),
    [['auto', 1781337619000, 1781337709000]],
  );
  assert.deepEqual(
    media.map(({ id, kind, lat, lon }) => [id, kind, lat, lon]),
    [['b66109dc-17b4-44aa-ab70-ae004880a368', 'photo', 52.5, 13.4]],
  );
  const { units, lineWidth, hiddenAreas } = settings.current();
  assert.deepEqual(
    [units, lineWidth, hiddenAreas],
    ['imperial', 8, [{ id: 'home', lat: 52.5, lon: 13.4, radiusM: 500 }]],
  );

  await put(tripKey(userOf(device), TRIP_ID), 'tombstone.json');
  await settle(device);
  assert.deepEqual(
    [await liveTrips(device), (await trips.get(TRIP_ID)).deletedBecause],
    [[], 'deletedElsewhere'],
  );
});

test('a trip and a tombstone of format 2 are read as they were written', () => {
  const read = (name, id) =>
    decodeTripObject(id, readFileSync(new URL(`../../samples/cloud-v2/${name}`, import.meta.url), 'utf8'));
  const { trip } = read('trip.json', '019ebffe-fe20-7e74-a86c-070bd225cb81');
  assert.deepEqual([trip.name, trip.notes, trip.ride.track.length], ['Café loop 🚲', 'Headwind', 40]);
  assert.deepEqual(trip.identity, {
    stretches: [{ outing: 'j3p092-1781337600-1781337659', from: 1781337600000, to: 1781337659001 }],
    chosenAtMs: 1781697600000,
  });
  assert.deepEqual(trip.history.fields.notes.at(-1), [1781697605000, checksumOf('Headwind')]);
  assert.deepEqual(trip.history.media, { [trip.media[0].id]: 1781697605000 });
  assert.deepEqual(read('tombstone.json', TRIP_ID), {
    version: 2,
    deletesAndRestores: 1,
    isReplaced: true,
    trip: null,
  });
});

test('an edit by a device of the first release merges with one made here', async (t) => {
  const device = await (await openCloud(t)).device();
  const { trips, backup } = device.logbook;
  const object = JSON.parse(
    readFileSync(new URL('../../samples/cloud-v1/trip.json', import.meta.url), 'utf8'),
  );
  const put = (change) =>
    storeOf(device).putObject(
      tripKey(userOf(device), TRIP_ID),
      new TextEncoder().encode(JSON.stringify({ ...object, trip: { ...object.trip, ...change } })),
    );
  await put({});
  await backup.sync.restore();
  await settle(device);
  await put({ notes: 'Tailwind', media: [], updatedAtMs: object.trip.updatedAtMs + 5000 });
  await trips.edit(TRIP_ID, { bike: 'Racer' });
  await settle(device);
  assert.deepEqual(
    [
      (await liveTrips(device)).map(({ notes, bike, cloudState }) => [notes, bike, cloudState]),
      await trips.media(TRIP_ID),
    ],
    [[['Tailwind', 'Racer', 'synced']], []],
  );
});
