import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear } from '@bike/core/testing/near';
import { LANDS, phoneRide } from '@bike/core/testing/phone-rides';
import { RIDE_START_MS } from '@bike/core/testing/rides';
import { testClock } from '../support/clock.ts';
import { openDevice } from '../support/device.ts';

test('a ride with a barometer, in late batches, with a fast phone clock and a kill, has its true climb and length', async (t) => {
  const truth = phoneRide({
    seconds: 2400,
    land: LANDS.uneven,
    heightNoiseM: 4,
    jitterM: 4,
    air: () => 0,
    verticalAccuracyM: 6,
  });
  let tell = null;
  const barometer = { watch: (listener) => ((tell = listener), () => (tell = null)) };
  const device = await openDevice(t, { barometer, clock: testClock(RIDE_START_MS + 600_000) });
  await device.logbook.recording.start();
  const underway = [];
  for (const [s, { pressureHPa, ...fix }] of truth.fixes.entries()) {
    tell?.(pressureHPa);
    underway.push(fix);
    const isHeldBack = s % 400 > 350;
    if (s % 5 === 0 && !isHeldBack) await device.logbook.recording.receive(underway.splice(0));
    if (s === 1500) {
      tell = null;
      await device.relaunch();
    }
    device.clock.advance(1000);
  }
  const { recording, trips } = device.logbook;
  const live = recording.current();
  const trip = await recording.save('Hills');
  assertNear(trip.elevGainM, truth.gainM, 8);
  assertNear(trip.distanceM / truth.distanceM, 1, 0.005);
  assertNear(live.distanceM / trip.distanceM, 1, 0.005);
  const { track } = await trips.ride(trip.id);
  assert.deepEqual([track.pressureHPa, track.verticalAccuracyM, tell], [null, null, null]);
});

test('a barometer that throws costs no fix', async (t) => {
  const watch = () => assert.fail('No sensor');
  const device = await openDevice(t, { barometer: { watch }, clock: testClock(RIDE_START_MS) });
  await device.logbook.recording.start();
  device.clock.advance(100_000);
  await device.logbook.recording.receive(phoneRide({ seconds: 100 }).fixes);
  assert.equal((await device.logbook.recording.save('Ride')).pointCount, 101);
});
