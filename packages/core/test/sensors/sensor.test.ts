import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { channelOf, CHANNELS } from '../../src/sensors/channels.ts';
import { CircumferenceLearner } from '../../src/sensors/circumference.ts';
import { decodePacket } from '../../src/sensors/packets.ts';
import { NO_READINGS } from '../../src/sensors/readings.ts';
import { Sensor } from '../../src/sensors/sensor.ts';
import { CORPUS_DIR } from '../support/corpus.ts';
import { assertNear } from '../support/near.ts';
import { crankPacket, heartPacket, powerPacket, radarPacket, wheelPacket } from '../support/packets.ts';
import { seededRandom } from '../support/random.ts';
import { skipUnless } from '../support/requires.ts';

const PACKETS = join(CORPUS_DIR, '../sensors/packets.json');

/** What `name` reads after each packet, sent a second apart. Null is a second of silence. */
function hearEach(channel, packets, name) {
  const sensor = new Sensor();
  return packets.map((bytes, second) => {
    if (bytes) sensor.hear(channel, bytes, second * 1000);
    return sensor.readings(second * 1000, 2)[name];
  });
}

test(
  'every reference packet decodes to its values',
  { skip: skipUnless(existsSync(PACKETS), 'sensor packets') },
  () => {
    const { groups } = JSON.parse(readFileSync(PACKETS, 'utf8'));
    assert.ok(groups.length > 0);
    for (const { characteristic, packets } of groups) {
      const channel = channelOf(characteristic) ?? 'radar';
      const sensor = new Sensor();
      const rates = (nowMs) => ({
        wheelRevPerS: sensor.perSecond('wheel', nowMs),
        rpm: sensor.perSecond('crank', nowMs),
      });
      packets.forEach(({ hex, rpm, wheelRevPerS, ...expected }, i) => {
        const bytes = Buffer.from(hex, 'hex');
        const packet = decodePacket(channel, bytes);
        const fields = {
          ...packet,
          ...{ contact: packet.hasContact, rr: packet.beatIntervals, percent: packet.batteryPercent },
          ...{ wheelRevs: packet.wheel?.count, wheelTime: packet.wheel?.ticks },
          ...{ crankRevs: packet.crank?.count, crankTime: packet.crank?.ticks },
          targets: packet.targets?.map(Object.values),
        };
        for (const [key, value] of Object.entries(expected))
          assert.deepEqual(fields[key], value, `${hex} ${key}`);

        const before = rates(i * 1000);
        sensor.hear(channel, bytes, i * 1000);
        const after = rates(i * 1000);
        if (rpm) assertNear(after.rpm * 60, rpm, 0.051, hex);
        if (wheelRevPerS) assertNear(after.wheelRevPerS, wheelRevPerS, 0.00051, hex);
        if (rpm === null) assert.equal(after.rpm, before.rpm, `${hex} is no news`);
        if (wheelRevPerS === null) assert.equal(after.wheelRevPerS, before.wheelRevPerS, `${hex} is no news`);
      });
    }
  },
);

test('random bytes never throw or give an impossible value', () => {
  const random = seededRandom(7);
  const channels = Object.keys(CHANNELS);
  const most = {
    heartRateBpm: 250,
    cadenceRpm: 250,
    powerW: 3000,
    power3sW: 3000,
    wheelSpeedMps: 35,
    battery: 100,
  };
  const seen = new Set();
  const sensor = new Sensor();
  // Small bytes are common, or hardly any counter would be credible.
  const byte = () => Math.floor(random() * (random() < 0.6 ? 2 : 256));
  for (let i = 0, nowMs = 0; i < 50_000; i++, nowMs += random() * 600) {
    sensor.hear(
      channels[i % channels.length],
      Array.from({ length: Math.floor(random() * 21) }, byte),
      nowMs,
    );
    const { vehicles, ...values } = { ...sensor.readings(nowMs, 2.9), battery: sensor.batteryPercent };
    for (const [name, value] of Object.entries(values)) {
      if (value === null) continue;
      if (value > 0) seen.add(name);
      assert.ok(value >= (name === 'heartRateBpm' ? 25 : 0) && value <= most[name], `${name} ${value}`);
    }
    assert.ok((vehicles ?? []).every(({ distanceM }) => distanceM >= 0 && distanceM < 255));
  }
  assert.equal(seen.size, Object.keys(most).length);
});

test('a packet that is cut off says nothing', () => {
  for (const [channel, bytes] of [
    ['power', powerPacket(200)],
    ['speedAndCadence', wheelPacket(1, 1)],
    ['heartRate', heartPacket(90)],
  ])
    for (let length = 0; length < bytes.length; length++)
      assert.equal(decodePacket(channel, bytes.slice(0, length)), null);
});

test('counts and event times wrap around', () => {
  const wheel = [wheelPacket(2 ** 32 - 2, 65_000), wheelPacket(2, (65_000 + 1024) % 65_536)];
  assert.deepEqual(hearEach('speedAndCadence', wheel, 'wheelSpeedMps'), [null, 8]);
  const crank = [crankPacket(65_535, 65_500), crankPacket(0, 732)];
  assert.deepEqual(hearEach('speedAndCadence', crank, 'cadenceRpm'), [null, 80]);
});

test('a counter that goes backwards gives no speed, and the next packet does again', () => {
  const packets = [100, 104, 103, 107].map((count, i) => wheelPacket(count, i * 1024));
  assert.deepEqual(hearEach('speedAndCadence', packets, 'wheelSpeedMps'), [null, 8, null, 8]);
});

test('coasting holds the cadence briefly and then shows 0, and an event after the clock has wrapped is only a baseline', () => {
  const coasting = Array(64).fill(crankPacket(11, 768));
  const packets = [crankPacket(10, 0), ...coasting, crankPacket(12, 1100), crankPacket(13, 2124)];
  const rpm = hearEach('speedAndCadence', packets, 'cadenceRpm');
  assert.deepEqual(rpm.slice(0, 7), [null, 80, 80, 80, 80, 0, 0]);
  assert.deepEqual(rpm.slice(-3), [0, null, 60]);
});

test('a strap off the skin has no heart rate, and a silent sensor has nothing', () => {
  assert.deepEqual(hearEach('heartRate', [heartPacket(90), [0x04, 90], [0x00, 91]], 'heartRateBpm'), [
    90,
    null,
    91,
  ]);
  const sensor = new Sensor();
  for (const second of [1, 2]) {
    sensor.hear('heartRate', heartPacket(90), 0);
    sensor.hear('power', powerPacket(200, 60, second), 0);
    sensor.hear('speedAndCadence', wheelPacket(second, second * 1024), 0);
    sensor.hear('radar', radarPacket(), 0);
  }
  assert.ok(Object.values(sensor.readings(0, 2)).every((value) => value !== null));
  assert.deepEqual(sensor.readings(4000, 2), NO_READINGS);
});

test('3 s power is the mean of the last three seconds, and back-pedalling is 0', () => {
  const packets = [100, 200, 600, 2 ** 16 - 5].map((watts) => powerPacket(watts));
  assert.deepEqual(hearEach('power', packets, 'power3sW'), [100, 150, 300, 267]);
});

test('vehicles are listed nearest first, across packets, until they are gone', () => {
  const packets = [radarPacket([130, 90]), radarPacket([131, 20]), radarPacket(), radarPacket()];
  const distances = hearEach('radar', packets, 'vehicles').map((all) =>
    all.map(({ distanceM }) => distanceM),
  );
  assert.deepEqual(distances, [[90], [20, 90], [20], []]);
});

test('the circumference is learned through noise, and not from a wheel that has nothing to do with the receiver', () => {
  const random = seededRandom(3);
  const learn = (speedOf) => {
    const learner = new CircumferenceLearner();
    return Array.from({ length: 400 }, () => learner.see(speedOf(), 5, 3)).filter(
      (metres) => metres !== null,
    );
  };
  assertNear(learn(() => 6.6 + (random() < 0.1 ? -2 : 0.4 * (random() - 0.5)))[0], 2.2, 0.02);
  assert.deepEqual(
    learn(() => 3 + 5 * random()),
    [],
  );
});
