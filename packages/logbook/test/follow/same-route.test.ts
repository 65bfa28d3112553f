import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rideWithGap } from '@bike/core/testing/gaps';
import { corners, pointsThrough, rideOf } from '@bike/core/testing/journeys';
import { openDevice, tripDraft } from '../support/device.ts';

const LOOP = '0,0 1500,0 1500,900 0,900 0,0';

const addRide = ({ logbook }, speedMps, { shape = LOOP, origin, ...fields } = {}) =>
  logbook.trips.add(
    tripDraft({
      ride: rideOf(pointsThrough(corners(shape), { speedMps, origin, jitterM: 2, seed: speedMps })),
      ...fields,
    }),
  );

test('the rides of a route are ranked by moving time, and no track is read for it', async (t) => {
  const device = await openDevice(t);
  const [middle, slow, fast] = [await addRide(device, 6), await addRide(device, 5), await addRide(device, 8)];
  const other = await addRide(device, 7, { shape: '0,0 0,900 1500,900 1500,0 0,0' });
  const { follow } = device.logbook;

  device.ports.sql.statements.length = 0;
  const { rides, rank } = await follow.sameRoute(middle.id);
  assert.deepEqual([rides.map(({ id }) => id), rank], [[fast.id, middle.id, slow.id], 2]);
  assert.doesNotMatch(device.ports.sql.statements.join(), /track_chunks|outline/);
  assert.equal(await follow.sameRoute(other.id), null);
});

test('deleted trips, planned routes and rides out of the totals are not the rider’s rides', async (t) => {
  const device = await openDevice(t);
  const { follow, trips } = device.logbook;
  const [first, second] = [await addRide(device, 6), await addRide(device, 7)];
  await addRide(device, 9, { inTotals: false });
  const planned = await addRide(device, 8, { kind: 'route' });
  await trips.remove([first.id]);
  assert.equal(await follow.sameRoute(second.id), null);
  await trips.restore([first.id]);
  const { rides, rank } = await follow.sameRoute(planned.id);
  assert.deepEqual([rides.length, rank], [2, null]);
});

test('a route is found across the date line, and is forgotten with its last trip', async (t) => {
  const device = await openDevice(t);
  const { follow, trips } = device.logbook;
  const countRoutes = async () => (await device.ports.sql.query('select count(*) from known_routes'))[0][0];
  const ids = [];
  for (const lon of [179.9893, 179.9897])
    ids.push((await addRide(device, 6, { origin: { lat: -16.8, lon } })).id);
  assert.equal((await follow.sameRoute(ids[0])).rides.length, 2);
  await trips.remove(ids);
  await trips.erase([ids[0]]);
  assert.equal(await countRoutes(), 1);
  await trips.erase([ids[1]]);
  assert.equal(await countRoutes(), 0);
});

test('rides that were filed without splits are timed once, and a gap wins them nothing', async (t) => {
  const device = await openDevice(t);
  const { follow, trips } = device.logbook;
  const whole = await addRide(device, 6);
  const gapped = await trips.add(
    tripDraft({ ride: rideWithGap(pointsThrough(corners(LOOP), { speedMps: 5.5 }), 200, 1300) }),
  );
  assert.ok(gapped.movingS < whole.movingS);
  await device.ports.sql.query('update trip_routes set splits = null', []);

  const order = async () => (await follow.sameRoute(whole.id)).rides.map(({ id }) => id);
  assert.deepEqual(await order(), [whole.id, gapped.id]);
  device.ports.sql.statements.length = 0;
  assert.deepEqual(await order(), [whole.id, gapped.id]);
  assert.doesNotMatch(device.ports.sql.statements.join(), /track_chunks/);
});
