import assert from 'node:assert/strict';
import { test } from 'node:test';
import { corners, pointsThrough, rideOf } from '@bike/core/testing/journeys';
import { assertNear } from '@bike/core/testing/near';
import { openDevice, tripDraft } from '../support/device.ts';

const ROAD = '0,0 2000,0';
const LEFT = 'off-route';
const BACK = 'back-on-route';

async function rideBehind(t, shape, direction, followed = ROAD, ghostMps = 6) {
  const device = await openDevice(t);
  const earlier = await device.logbook.trips.add(
    tripDraft({ ride: rideOf(pointsThrough(corners(followed), { speedMps: ghostMps })) }),
  );
  await device.logbook.follow.start(earlier.id, direction);
  await device.logbook.recording.start();
  const fixes = pointsThrough(corners(shape), { speedMps: 8, startMs: device.clock.nowMs() + 1000 }).map(
    ({ lat, lon, timeMs }) => ({ lat, lon, timeMs, elevM: null, speedMps: 8, accuracyM: 5 }),
  );
  return {
    device,
    earlier,
    alarms: () => device.ports.presenter.alerts(),
    /** Rides on while nothing reaches the app. */
    skip(seconds) {
      device.clock.advance(1000 * seconds);
      fixes.splice(0, seconds);
    },
    /** Delivers the next fixes in batches, as the background task does. */
    async rideFor(seconds = fixes.length, batchS = 5) {
      for (let left = seconds; left > 0; left -= batchS) {
        device.clock.advance(1000 * batchS);
        await device.logbook.recording.receive(fixes.splice(0, batchS));
      }
    },
  };
}

async function followingAfterRelaunch(device) {
  const { follow } = await device.relaunch();
  await follow.caughtUp();
  return follow.current();
}

const DETOUR = '0,0 400,0 400,300 1000,300 1000,0 2000,0';

test('a detour gives one notification and haptic on leaving, and one on rejoining, with no screen', async (t) => {
  const { device, alarms, rideFor } = await rideBehind(t, DETOUR);
  await rideFor();
  assert.deepEqual(alarms(), [LEFT, BACK]);
  assert.deepEqual(device.ports.presenter.kinds(), ['started', 'off-route', 'back-on-route']);
  assert.equal(device.logbook.follow.current().phase, 'finished');
});

test('a relaunch keeps the direction and the progress, and repeats no alarm', async (t) => {
  const { device, alarms, rideFor } = await rideBehind(
    t,
    '2000,0 1000,0 1000,300 400,300 400,0 0,0',
    'reverse',
  );
  await rideFor(170);
  const before = device.logbook.follow.current();
  assert.deepEqual([before.phase, before.direction], ['off-route', 'reverse']);

  assert.deepEqual(await followingAfterRelaunch(device), before);
  await device.logbook.recording.carryOn();
  await rideFor();
  assert.deepEqual(alarms(), [LEFT, BACK]);
});

test('reversing a route that is being ridden the other way picks up the ride so far', async (t) => {
  const { device, alarms, rideFor } = await rideBehind(t, '2000,0 0,0');
  const { follow } = device.logbook;
  await rideFor(60);
  assert.equal(follow.current().isWrongWay, true);
  await follow.setDirection('reverse');
  const { phase, doneM, aheadS } = follow.current();
  assert.deepEqual(
    [phase, Math.round(doneM / 10), Math.round(aheadS / 5), alarms()],
    ['on-route', 47, 4, []],
  );
});

test('the pass that the rider chose outlasts a relaunch', async (t) => {
  const laps = '0,0 900,0 900,300 0,300 0,0 900,0 900,300';
  const { device, rideFor } = await rideBehind(t, '300,0 900,0', 'forward', laps);
  await rideFor(30);
  await device.logbook.follow.skipPass();
  const { guess, doneM } = await followingAfterRelaunch(device);
  assert.deepEqual([guess, Math.round(doneM / 100)], [{ pass: 2, passCount: 2 }, 29]);
});

test('following begun during a ride takes no account of what came before', async (t) => {
  const { device, earlier, rideFor } = await rideBehind(t, DETOUR);
  await device.logbook.follow.stop();
  await rideFor(100);
  await device.logbook.follow.start(earlier.id);
  await rideFor(10);
  assert.equal((await followingAfterRelaunch(device)).phase, 'approaching');
});

test('deleting the followed trip ends the following and not the recording', async (t) => {
  const { device, earlier, alarms, rideFor } = await rideBehind(t, DETOUR);
  const { trips, follow, recording } = device.logbook;
  await rideFor(20);
  await trips.remove([earlier.id]);
  await assert.rejects(follow.start(earlier.id), { code: 'followed-trip-deleted' });
  await trips.erase([earlier.id]);
  await rideFor();
  assert.deepEqual([follow.current(), alarms()], [null, []]);
  await recording.stop();
  assert.ok((await recording.save('Alone')).distanceM > 2500);
});

test('saving ends the following, and the followed trip is untouched and can be erased', async (t) => {
  const { device, earlier, rideFor } = await rideBehind(t, ROAD);
  const { trips, follow, recording } = device.logbook;
  const before = await trips.whole(earlier.id);
  await rideFor();
  await recording.stop();
  const saved = await recording.save('Again');
  assert.deepEqual([saved.followedTripId, follow.current()], [earlier.id, null]);
  assert.deepEqual(await trips.whole(earlier.id), before);
  await trips.remove([earlier.id]);
  await trips.erase([earlier.id]);
  assert.equal((await trips.ride(saved.id)).track.length, saved.pointCount);
});

test('a refused notification still leaves the haptic', async (t) => {
  const { device, rideFor } = await rideBehind(t, DETOUR);
  device.ports.cuePresenters.unshift({ present: () => Promise.reject(new Error('Not allowed')) });
  await rideFor();
  assert.deepEqual(device.ports.presenter.kinds(), ['started', 'off-route', 'back-on-route']);
});

const LONG_ROAD = '0,0 4000,0';
const GAPS = {
  async 'with the app closed'({ device, skip }) {
    skip(180);
    await followingAfterRelaunch(device);
    await device.logbook.recording.carryOn();
  },
  async 'under a forgotten Pause'({ device, rideFor }) {
    await device.logbook.recording.pause();
    await rideFor(180);
    await device.logbook.recording.resume();
  },
};

for (const [how, rideUnrecorded] of Object.entries(GAPS)) {
  test(`three minutes at the ghost’s pace ${how} give no lead and no best ride`, async (t) => {
    const rider = await rideBehind(t, LONG_ROAD, 'forward', LONG_ROAD, 8);
    await rider.rideFor(100);
    await rideUnrecorded(rider);
    await rider.rideFor();
    const { follow, recording } = rider.device.logbook;
    assert.deepEqual(
      [follow.current().phase, follow.current().aheadS, rider.alarms().includes(LEFT)],
      ['finished', 0, false],
    );

    await recording.stop();
    const saved = await recording.save('With a gap');
    const { rides, rank } = await follow.sameRoute(saved.id);
    assert.ok(saved.movingS < 330);
    assert.deepEqual(
      [rank, rides[0].id, rides.map((ride) => ride.isComparedInPart)],
      [2, rider.earlier.id, [false, true]],
    );
  });
}

test('arriving by another street finishes, and does not say that the rider is back on the route', async (t) => {
  const { device, alarms, rideFor } = await rideBehind(t, '0,0 1400,0 1400,300 2000,300 2000,0');
  await rideFor();
  assert.deepEqual([device.logbook.follow.current().phase, alarms()], ['finished', [LEFT]]);
});

test('a relaunch does not wait for the replay, and a wrong turn made meanwhile still raises its alarm', async (t) => {
  const { device, alarms, rideFor } = await rideBehind(t, '0,0 3000,0 3000,800', 'forward', LONG_ROAD);
  await rideFor(370);
  const { follow, recording } = await device.relaunch();
  assert.equal(follow.current(), null);
  const seen = [];
  follow.subscribe(() => seen.push(follow.current().isCatchingUp));
  await recording.carryOn();
  await rideFor();
  await follow.caughtUp();
  assert.deepEqual([seen[0], seen.at(-1)], [true, false]);
  assert.deepEqual([follow.current().phase, alarms()], ['off-route', [LEFT]]);
});

test('after a false start the next ride meets the route anew', async (t) => {
  const { device, rideFor, skip } = await rideBehind(t, ROAD);
  const { follow, recording } = device.logbook;
  await rideFor(5);
  assert.equal(follow.current().phase, 'on-route');
  await recording.stop();
  await recording.discard();
  assert.equal(follow.current().phase, 'approaching');
  skip(20);
  await recording.start();
  await rideFor();
  assert.equal(follow.current().phase, 'finished');
  assertNear(follow.current().aheadS, 1770 / 6 - 1770 / 8, 4);
});

test('a relaunch hours into a ride waits for its earlier part, and keeps the lead', async (t) => {
  const road = '0,0 120000,0';
  const { device, rideFor } = await rideBehind(t, road, 'forward', road);
  await rideFor(12_000, 500);
  await device.logbook.follow.caughtUp();
  const before = device.logbook.follow.current();
  assertNear(before.aheadS, 4000, 5);
  assert.deepEqual(await followingAfterRelaunch(device), before);
});
