import assert from 'node:assert/strict';
import { test } from 'node:test';
import { offsetByM } from '@bike/core/geo/distance';
import { generateFixes, ride, stand } from '@bike/core/testing/fixes';
import { assertNear } from '@bike/core/testing/near';
import {
  heartPacket,
  powerPacket,
  radarPacket,
  steadyWheelPacket,
  wheelPacket,
} from '@bike/core/testing/packets';
import { shownSpeedMps } from '../../src/recording/live-ride.ts';
import { rideStatus } from '../../src/recording/status.ts';
import { portableEntries } from '../../src/serialization/portable-settings.ts';
import { testBluetooth, untilLinked } from '../support/bluetooth.ts';
import { openDevice, tripDraft } from '../support/device.ts';
import { countRows } from '../support/recording.ts';
import { riderWith, silent } from '../support/sensor-rider.ts';

test('a search shows live values, and a paired sensor stays on this device and is connected only when needed', async (t) => {
  const bluetooth = testBluetooth();
  const { logbook } = await openDevice(t, { loadBluetooth: async () => bluetooth });
  const { sensors, recording, settings } = logbook;
  const search = await sensors.search();
  for (const id of ['mine', 'theirs', 'mine']) bluetooth.advertise(id, 'Strap');
  await untilLinked(bluetooth, 'theirs');
  bluetooth.send('mine', 'heartRate', heartPacket(71));
  bluetooth.send('mine', 'battery', [80]);
  bluetooth.send('theirs', 'heartRate', heartPacket(150));
  assert.deepEqual(
    search.found().map(({ id }) => sensors.statusOf(id).readings.heartRateBpm),
    [71, 150],
  );
  assert.equal(sensors.readings().heartRateBpm, null);
  await sensors.pair(search.found()[0]);
  assert.deepEqual(
    [sensors.kinds(), sensors.readings().heartRateBpm, sensors.statusOf('mine').batteryPercent],
    [['heartRate'], 71, 80],
  );
  assert.deepEqual(portableEntries(settings.entries()), []);

  search.stop();
  assert.deepEqual(bluetooth.linkedIds(), []);
  await recording.start();
  assert.deepEqual(bluetooth.linkedIds(), ['mine']);
  await recording.discard();
  assert.deepEqual([bluetooth.linkedIds(), bluetooth.searches], [[], 1]);
});

test('readings reach their own points across stages, a dropout and a kill, and nothing stale fills the gaps', async (t) => {
  const rider = await riderWith(t, ['strap', 'pedals']);
  const sense = (second) => {
    rider.send('strap', 'heartRate', heartPacket(100 + (second % 50)));
    rider.send('pedals', 'power', powerPacket(220, 90, second));
  };
  await rider.ride([ride(1100)], sense);
  rider.bluetooth.drop('strap');
  assert.equal(rider.device.logbook.sensors.readings().heartRateBpm, null);
  await rider.ride([ride(20)], (second) => rider.send('pedals', 'power', powerPacket(220, 90, second)));
  await rider.ride([ride(30)], sense);
  await rider.kill(20_000);
  await rider.ride([ride(30)], sense);
  const { valuesAt } = await rider.save();
  for (const second of [1, 333, 699, 700, 701, 1100, 1121, 1150, 1171, 1200])
    assert.deepEqual(valuesAt('heartRateBpm', second, second), [100 + (second % 50)], `second ${second}`);
  assert.deepEqual(valuesAt('heartRateBpm', 1101, 1120), [NaN]);
  assert.deepEqual([valuesAt('powerW', 1, 1200), valuesAt('cadenceRpm', 3, 1150)], [[220], [90]]);
});

test('a connection that fails is tried again by the fixes alone, as timers stand still in the background', async (t) => {
  const rider = await riderWith(t, ['strap']);
  rider.device.clock.after = () => () => {};
  rider.bluetooth.drop('strap');
  await rider.ride([ride(2)], () => {});
  assert.deepEqual(rider.bluetooth.linkedIds(), []);
  await rider.ride([ride(1)], () => {});
  assert.deepEqual(rider.bluetooth.linkedIds(), ['strap']);
  rider.device.clock.advance(30_000);
  rider.bluetooth.drop('strap');
  assert.deepEqual(rider.bluetooth.linkedIds(), ['strap'], 'one that timed out needs no fix');
});

test('a sensor that the system has forgotten is taken up by a search under its new id', async (t) => {
  const rider = await riderWith(t, ['strap']);
  const { sensors } = rider.device.logbook;
  rider.bluetooth.drop('strap', 'unknown');
  const search = await sensors.search();
  rider.bluetooth.advertise('new-id', 'strap');
  await untilLinked(rider.bluetooth, 'new-id');
  assert.deepEqual([sensors.list().map(({ id }) => id), search.found()], [['new-id'], []]);
});

test('Bluetooth that cannot even be loaded costs no fix', async (t) => {
  const device = await openDevice(t, { loadBluetooth: () => Promise.reject(new Error('No module')) });
  await device.logbook.sensors.pair({ id: 'strap', name: null });
  await device.logbook.recording.start();
  await device.logbook.recording.playBack(generateFixes([ride(50)], { startMs: device.clock.nowMs() }));
  assertNear(device.logbook.recording.current().distanceM, 300, 3);
});

test('the wheel learns its circumference, and carries speed and a stop through a tunnel', async (t) => {
  const rider = await riderWith(t, ['wheel', 'strap']);
  let rolledS = 0;
  const sense = (isRolling) => () => {
    rider.send('strap', 'heartRate', heartPacket(140));
    rider.send('wheel', 'speedAndCadence', steadyWheelPacket(6 / 1.5, isRolling ? ++rolledS : rolledS));
  };
  await rider.ride([ride(130)], sense(true));
  assertNear(rider.device.logbook.sensors.list()[0].wheel.circumferenceM, 1.5, 0.01);

  let second = 0;
  await rider.ride([silent(ride(40)), silent(stand(40)), silent(ride(40)), ride(30)], () => {
    if (++second === 30) {
      assertNear(shownSpeedMps(rider.recording().current(), rider.device.clock.nowMs()), 6, 0.05);
      assert.equal(rideStatus(rider.recording().current(), rider.device.clock.nowMs()), 'gps-lost');
    }
    sense(second <= 40 || second > 80)();
  });
  const { trip, valuesAt } = await rider.save();
  assertNear(trip.distanceM, 239 * 6, 25);
  assertNear(trip.totalS - trip.movingS, 40, 5);
  assertNear(trip.maxSpeedMps, 6, 0.3);
  assert.deepEqual(valuesAt('heartRateBpm', 135, 165), [140]);
  for (const speedMps of valuesAt('speedMps', 135, 165)) assertNear(speedMps, 6, 0.06);
});

test('with a strap alone, a tunnel keeps the heart rate and a café stays a pause', async (t) => {
  const rider = await riderWith(t, ['strap']);
  const legs = [ride(30), silent(ride(60)), ride(30), silent(stand(2000)), ride(30)];
  await rider.ride(legs, () => rider.send('strap', 'heartRate', heartPacket(140)));
  assert.ok((await countRows(rider.device, 'ride_log')) < 2100, 'the log stops growing after half an hour');
  const { trip, valuesAt } = await rider.save();
  assert.deepEqual(valuesAt('heartRateBpm', 35, 85), [140]);
  assert.deepEqual(valuesAt('heartRateBpm', 130, 2100), []);
  assertNear(trip.movingS, 149, 2);
});

test('a wild fix at the end of a tunnel takes no readings astray', async (t) => {
  const rider = await riderWith(t, ['strap']);
  const wildAtMs = rider.device.clock.nowMs() + 91_000;
  await rider.ride(
    [ride(30), silent(ride(60)), ride(30)],
    () => rider.send('strap', 'heartRate', heartPacket(140)),
    (fix) => (fix.timeMs === wildAtMs ? { ...fix, ...offsetByM(fix, 0, 900) } : fix),
  );
  assertNear((await rider.save()).trip.distanceM, 119 * 6, 15);
});

test('a ride gets the bike whose sensors turn, also after a kill, and none of the other bike’s values', async (t) => {
  const rider = await riderWith(t, ['parked', 'ridden']);
  const { sensors } = rider.device.logbook;
  await sensors.change('parked', { bike: 'Tourer' });
  await sensors.change('ridden', { bike: 'Racer' });
  await rider.ride([ride(30)], (second) => {
    rider.send('parked', 'power', powerPacket(0));
    rider.send('ridden', 'power', powerPacket(250, 90, second));
  });
  await rider.kill(1000);
  const { trip, valuesAt } = await rider.save();
  assert.deepEqual([trip.bike, valuesAt('powerW', 3, 30)], ['Racer', [250]]);

  const garage = await rider.device.logbook.garage();
  await garage.rename('Racer', 'Red');
  await garage.remove('Tourer');
  assert.deepEqual(
    rider.device.logbook.sensors.list().map(({ bike }) => bike),
    [null, 'Red'],
  );
});

test('the radar cues a vehicle once, and a line of them once', async (t) => {
  const rider = await riderWith(t, ['radar']);
  const traffic = {
    5: [[130, 120]],
    6: [
      [130, 90],
      [131, 130],
    ],
    7: [
      [130, 50],
      [131, 99],
    ],
    20: [[132, 80]],
  };
  await rider.ride([ride(25)], (second) =>
    rider.send('radar', 'radar', radarPacket(...(traffic[second] ?? []))),
  );
  const cues = rider.device.ports.presenter.presented.filter(({ kind }) => kind === 'vehicle');
  assert.deepEqual(
    cues.map(({ distanceM }) => distanceM),
    [120, 80],
  );
});

test('an indoor ride goes as far as the wheel, ignores the receiver, survives a pause and a kill, and exports as FIT', async (t) => {
  const rider = await riderWith(t, ['trainer'], { indoor: true });
  await rider.device.logbook.sensors.change('trainer', { wheel: { circumferenceM: 2, isTyped: true } });
  const sense = (second) => {
    rider.send('trainer', 'speedAndCadence', wheelPacket(5 * second, 1024 * second));
    rider.send('trainer', 'power', powerPacket(200, 90, second));
  };
  await rider.ride([ride(1200, 3)], sense);
  const live = rider.recording().current();
  assert.deepEqual([live.lastFix, shownSpeedMps(live, rider.device.clock.nowMs())], [null, 10]);
  const other = await rider.device.logbook.trips.add(tripDraft());
  await assert.rejects(rider.recording().follow(other.id), { code: 'riding-indoors' });
  await rider.recording().pause();
  await rider.ride([stand(30)], () => {});
  await rider.recording().resume();
  await rider.ride([stand(60)], sense);
  await rider.kill(40_000);
  await rider.ride([stand(60)], sense);
  const { trip, pauses, valuesAt } = await rider.save();
  assert.deepEqual([trip.isIndoor, trip.hasPlaces, trip.startPlace], [true, false, null]);
  assert.deepEqual(
    pauses.map(({ kind }) => kind),
    ['manual', 'interrupted'],
  );
  assertNear(trip.movingS, 1320, 4);
  assertNear(trip.distanceM, 13_200, 90);
  assert.deepEqual(valuesAt('powerW', 2, 1200), [200]);
  await rider.device.logbook.exports.exportTrip(trip.id, 'fit');
});

test('indoors a strap alone makes a ride, without location, once it has lasted a minute', async (t) => {
  const rider = await riderWith(t, ['strap'], { indoor: true });
  const sense = () => rider.send('strap', 'heartRate', heartPacket(150));
  assert.equal(rideStatus(rider.recording().current(), rider.device.clock.nowMs()), 'no-sensors');
  await rider.ride([silent(stand(30))], sense);
  assert.equal((await rider.recording().summary()).isTooShort, true);
  await rider.ride([silent(stand(20))], () => {});
  await rider.ride([silent(stand(250))], sense);
  assert.equal(rideStatus(rider.recording().current(), rider.device.clock.nowMs()), 'recording');
  const { trip, valuesAt } = await rider.save();
  assert.deepEqual([trip.movingS, trip.distanceM, valuesAt('heartRateBpm', 0, 300)], [299, 0, [150]]);
});

test('renaming a bike loses no change that is made to a sensor meanwhile', async (t) => {
  const { logbook } = await openDevice(t);
  const { sensors } = logbook;
  await sensors.pair({ id: 'wheel', name: 'Speed' });
  await sensors.change('wheel', { bike: 'Racer' });
  let isRenamed = false;
  const renaming = (await logbook.garage()).rename('Racer', 'Red').then(() => (isRenamed = true));
  let added = 0;
  while (!isRenamed) await sensors.pair({ id: `strap${added++}`, name: null });
  await renaming;
  assert.deepEqual([sensors.list()[0].bike, sensors.list().length], ['Red', 1 + added]);
});
