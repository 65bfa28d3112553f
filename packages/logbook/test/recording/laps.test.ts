import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ride, stand } from '@bike/core/testing/fixes';
import { assertNear } from '@bike/core/testing/near';
import { openDevice } from '../support/device.ts';
import { rideOn } from '../support/recording.ts';

async function start(t, settings = {}) {
  const device = await openDevice(t);
  await device.logbook.settings.update(settings);
  await device.logbook.recording.start();
  return device;
}

async function finish({ logbook }, options) {
  await logbook.recording.stop();
  const { id } = await logbook.recording.save('Laps', options);
  return { id, laps: (await logbook.trips.whole(id)).laps };
}

const secondsOf = (laps) => laps.map(({ startMs, endMs }) => Math.round((endMs - startMs) / 1000));
const lapCues = ({ ports }) => ports.presenter.presented.filter(({ kind }) => kind === 'lap');

test('pressed laps outlast a kill and a clock that is set, and a double press is one', async (t) => {
  const device = await start(t);
  await rideOn(device, [ride(101, 10)]);
  await device.logbook.recording.endLap();
  await rideOn(device, [ride(1, 10)]);
  await device.logbook.recording.endLap();
  await rideOn(device, [ride(1499, 10)]);
  await (await device.relaunch()).recording.carryOn();
  device.clock.step(3_600_000);
  await device.logbook.recording.endLap();
  device.clock.step(-3_600_000);
  await rideOn(device, [ride(50, 10)], { batchSize: 1 });
  assert.deepEqual(
    lapCues(device).map(({ number, movingS }) => [number, movingS]),
    [
      [1, 100],
      [2, 1500],
    ],
  );
  const { id, laps } = await finish(device);
  secondsOf(laps).forEach((seconds, i) => assertNear(seconds, [100, 1500, 50][i], 1));
  assert.equal(laps.length, 3);
  const { exports, imports } = device.logbook;
  const { draft } = await imports.preview((await exports.exportTrip(id, 'fit')).file);
  assert.deepEqual(secondsOf(draft.laps), secondsOf(laps));
});

test('laps by distance end at that very distance, however the fixes are batched, and count from a press', async (t) => {
  for (const batchSize of [1, 400]) {
    const device = await start(t, { autoLap: 1 });
    await rideOn(device, [ride(200, 7), stand(60), ride(160, 7)], { batchSize });
    await device.logbook.recording.endLap();
    await rideOn(device, [ride(200, 7)], { batchSize });
    const ends = device.logbook.recording.current().lapEnds.map(({ distanceM }) => distanceM);
    assert.deepEqual([ends.length, ends[0], ends[1]], [4, 1000, 2000]);
    assertNear(ends[3] - ends[2], 1000, 1e-6);
    const seconds = secondsOf((await finish(device)).laps);
    assertNear(seconds[0], 143, 1);
    assertNear(seconds[1], 203, 2);
  }
});

test('a length that is chosen on the way, in miles, leaves the past one lap', async (t) => {
  const device = await start(t, { units: 'imperial' });
  await rideOn(device, [ride(501, 10)]);
  await device.logbook.settings.update({ autoLap: 1 });
  await rideOn(device, [ride(200, 10)]);
  const [first, second, ...more] = device.logbook.recording.current().lapEnds;
  assertNear(first.distanceM, 5010, 15);
  assertNear(second.distanceM - first.distanceM, 1609.344, 1e-6);
  assert.deepEqual(more, []);
});

test('a press just before Stop makes no lap of a moment, and laps after Stop go with the riding', async (t) => {
  const device = await start(t, { autoLap: 1 });
  await rideOn(device, [ride(51, 10)]);
  await device.logbook.recording.endLap();
  await device.logbook.recording.stop();
  await rideOn(device, [ride(300, 10)]);
  assert.equal(lapCues(device).length, 1);
  assert.deepEqual((await finish(device, { until: 'stop' })).laps, []);
});
