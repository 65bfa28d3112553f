import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceBetweenM, offsetByM } from '@bike/core/geo/distance';
import { ride, stand } from '@bike/core/testing/fixes';
import { assertNear } from '@bike/core/testing/near';
import { heartPacket, powerPacket, wheelPacket } from '@bike/core/testing/packets';
import { BERLIN } from '@bike/core/testing/rides';
import { positionOf } from '@bike/core/track/track';
import { riderWith, silent } from '../support/sensor-rider.ts';

/** `roll` is a second at 6 m/s, or of standing. */
async function wheelRider(t, options, circumferenceM = 2) {
  const rider = await riderWith(t, ['wheel', 'strap'], options);
  await rider.device.logbook.sensors.change('wheel', { wheel: { circumferenceM, isTyped: true } });
  let rolledS = 0;
  const send = (isRolling) => () => {
    if (isRolling) rolledS++;
    rider.send('strap', 'heartRate', heartPacket(140));
    rider.send('wheel', 'speedAndCadence', wheelPacket(3 * rolledS, 1024 * rolledS));
  };
  return { ...rider, roll: send(true), rest: send(false), live: () => rider.recording().current() };
}

test('in a tunnel distance and moving time go on by the wheel, and do not jump at its end', async (t) => {
  const rider = await wheelRider(t);
  await rider.ride([ride(30)], rider.roll);
  const shown = [];
  await rider.ride([silent(ride(100)), ride(10)], () => {
    shown.push(rider.live());
    rider.roll();
  });
  assertNear(shown[90].distanceM, 119 * 6, 12);
  assertNear(shown[90].movingS, 119, 2);
  shown.slice(1).forEach(({ distanceM }, i) => assertNear(distanceM - shown[i].distanceM, 6, 15));
});

test('the wheel adds nothing to a ride that is paused, or has had no fix', async (t) => {
  const rider = await wheelRider(t);
  await rider.ride([silent(ride(20))], rider.roll);
  assert.equal(rider.live().distanceM, 0);
  await rider.ride([ride(31)], rider.roll);
  await rider.recording().pause();
  await rider.ride([silent(ride(20))], rider.roll);
  assertNear(rider.live().distanceM, 180, 3);
});

/** Rides along `placeAt(metres)`, without fixes from 180 m to 780 m. */
async function throughTunnel(rider, placeAt) {
  const startMs = rider.device.clock.nowMs();
  const placeOf = (timeMs) => offsetByM(BERLIN, ...placeAt((6 * (timeMs - startMs)) / 1000));
  await rider.ride([ride(30), silent(ride(99)), ride(31)], rider.roll, (fix) => ({
    ...fix,
    ...placeOf(fix.timeMs),
  }));
  const { trip, track } = await rider.save();
  const missesM = [...track.timeMs].map((ms, i) => distanceBetweenM(positionOf(track, i), placeOf(ms)));
  return { distanceM: trip.distanceM, worstMissM: Math.max(...missesM) };
}

test('a hairpin in a tunnel keeps its length and its side', async (t) => {
  const radiusM = 600 / Math.PI;
  for (const side of [1, -1]) {
    const { distanceM, worstMissM } = await throughTunnel(await wheelRider(t), (m) => {
      const angle = Math.min(Math.max(m - 180, 0), 600) / radiusM;
      const northM = Math.min(m, 180) + radiusM * Math.sin(angle) - Math.max(m - 780, 0);
      return [side * radiusM * (1 - Math.cos(angle)), northM];
    });
    assertNear(distanceM, 159 * 6, 10);
    assertNear(worstMissM, 0, 10);
  }
});

test('neither a wrong circumference nor a corner at its mouth bends a straight tunnel', async (t) => {
  const tooLarge = await throughTunnel(await wheelRider(t, {}, 2.8), (m) => [0, m]);
  const cornered = await throughTunnel(await wheelRider(t), (m) => [Math.max(m - 180, 0), Math.min(m, 180)]);
  for (const { worstMissM } of [tooLarge, cornered]) assertNear(worstMissM, 0, 5);
});

test('indoors a clock that is set changes neither distance nor time', async (t) => {
  for (const byMs of [-3_600_000, 3_600_000]) {
    const rider = await wheelRider(t, { indoor: true });
    await rider.ride([silent(stand(100))], rider.roll);
    rider.device.clock.step(byMs);
    await rider.ride([silent(stand(100))], rider.roll);
    const { trip } = await rider.save();
    assertNear(trip.distanceM, 199 * 6, 12);
    assertNear(trip.totalS, 199, 2);
  }
});

test('indoors a rest is a pause, also over stages and while the trainer sleeps, and a coast is none', async (t) => {
  const rider = await wheelRider(t, { indoor: true });
  const during = (seconds, sense) => rider.ride([silent(stand(seconds))], sense);
  await during(60, rider.roll);
  await during(8, rider.rest);
  await during(60, rider.roll);
  await during(100, rider.rest);
  assert.equal(rider.live().state, 'auto-paused');
  await during(1200, () => rider.send('strap', 'heartRate', heartPacket(90)));
  assert.equal(rider.live().state, 'auto-paused');
  await during(60, rider.roll);
  assert.equal(rider.live().state, 'recording');
  await during(40, rider.rest);
  const { trip, pauses } = await rider.save();
  assertNear(pauses[0].endMs - pauses[0].startMs, 1_300_000, 3_000);
  assertNear(trip.movingS, 188, 6);
});

test('indoors nothing pauses with auto-pause off, or by the sensor of a parked bike', async (t) => {
  const off = await wheelRider(t, { indoor: true });
  await off.device.logbook.settings.update({ autoPause: false });
  await off.ride([silent(stand(60))], off.roll);
  await off.ride([silent(stand(60))], off.rest);
  const parked = await riderWith(t, ['strap', 'pedals'], { indoor: true });
  await parked.ride([silent(stand(120))], () => {
    parked.send('strap', 'heartRate', heartPacket(140));
    parked.send('pedals', 'power', powerPacket(0));
  });
  for (const rider of [off, parked]) {
    const { trip, valuesAt } = await rider.save();
    assert.deepEqual([trip.movingS, valuesAt('heartRateBpm', 80, 100)], [119, [140]]);
  }
});
