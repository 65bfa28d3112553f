import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ride, stand } from '@bike/core/testing/fixes';
import { assertNear } from '@bike/core/testing/near';
import { heartPacket, powerPacket, steadyWheelPacket } from '@bike/core/testing/packets';
import { seededRandom } from '@bike/core/testing/random';
import { planRepair } from '../../src/repair/plans.ts';
import { importAll, offer } from '../support/archives.ts';
import { openDevice } from '../support/device.ts';
import { openCloud, settle } from '../support/riders.ts';
import { riderWith } from '../support/sensor-rider.ts';

const SENSORS = ['strap', 'pedals', 'wheel'];
const sending = (rider) => (second) => {
  rider.send('strap', 'heartRate', heartPacket(100 + (second % 50)));
  rider.send('pedals', 'power', powerPacket(150 + (second % 90), 90, second));
  rider.send('wheel', 'speedAndCadence', steadyWheelPacket(6 / 2.105, second));
};

/** Three laps, with a strap that drops out, a pause and a kill. */
async function rideLaps(rider) {
  await rider.ride([ride(100)], sending(rider));
  await rider.recording().endLap();
  await rider.ride([ride(20)], (second) => rider.send('pedals', 'power', powerPacket(200, 90, second)));
  await rider.recording().pause();
  await rider.ride([stand(30)], sending(rider));
  await rider.recording().resume();
  await rider.ride([ride(80)], sending(rider));
  await rider.recording().endLap();
  await rider.kill(20_000);
  await rider.ride([ride(60)], sending(rider));
  return (await rider.save()).trip;
}

const readingsOf = ({ heartRateBpm, cadenceRpm, powerW }) =>
  [heartRateBpm, cadenceRpm, powerW].map((column) => [...column]);

async function essenceOf({ logbook }, id) {
  const { track, laps } = await logbook.exports.documentOf(id);
  return { readings: readingsOf(track), laps };
}

for (const indoor of [false, true]) {
  test(`an ${indoor ? 'indoor' : 'outdoor'} ride keeps its readings and laps in a backup, an archive and a file`, async (t) => {
    const cloud = await openCloud(t);
    const rider = await riderWith(t, SENSORS, { indoor }, (ports) => cloud.device(ports));
    const { id, distanceM, movingS } = await rideLaps(rider);
    const ridden = await essenceOf(rider.device, id);
    assert.equal(ridden.laps.length, 3);
    const { backup, exports, imports } = rider.device.logbook;

    await backup.sync.backUpAll();
    await settle(rider.device);
    const [restored, unpacked] = [await cloud.device(), await openDevice(t)];
    await restored.logbook.backup.sync.restore();
    await settle(restored);
    await importAll(unpacked.logbook, [offer((await exports.exportEverything()).file)]);
    for (const device of [restored, unpacked]) {
      assert.deepEqual(await essenceOf(device, id), ridden);
      assert.partialDeepStrictEqual(await device.logbook.trips.get(id), { isIndoor: indoor, movingS });
      assert.deepEqual(device.logbook.sensors.list(), []);
    }

    for (const format of indoor ? ['fit'] : ['fit', 'gpx']) {
      const { draft } = await imports.preview(
        (await exports.exportTrip(id, format)).file,
        {},
        { workout: indoor },
      );
      assert.deepEqual(readingsOf(draft.ride.track), ridden.readings, format);
      if (format === 'fit') assert.equal(draft.laps.length, 3);
      const again = await unpacked.logbook.trips.add(draft);
      assertNear(again.distanceM, distanceM, 2);
      assertNear(again.movingS, movingS, 2);
    }
  });

  test(`an ${indoor ? 'indoor' : 'outdoor'} ride that is split at a lap’s middle and merged keeps its readings and lap ends`, async (t) => {
    const rider = await riderWith(t, SENSORS, { indoor });
    const { id, distanceM } = await rideLaps(rider);
    const ridden = await essenceOf(rider.device, id);
    const { repair, trips } = rider.device.logbook;
    const whole = await trips.whole(id);
    const { problem } = planRepair(whole, { type: 'split', at: 3 });
    assert.equal(problem.code, indoor ? 'repair-too-brief' : 'repair-too-short');
    const parts = await repair.apply(planRepair(whole, { type: 'split', at: 70 }));
    const [merged] = await repair.apply(await repair.planMerge(parts.map((part) => part.id)));
    const { readings, laps } = await essenceOf(rider.device, merged.id);
    assert.deepEqual(readings, ridden.readings);
    assert.deepEqual(laps.slice(-2), ridden.laps.slice(-2));
    assertNear(merged.distanceM, distanceM, 1);
  });
}

test('readings and a lap outlast a full disk, and rubbish on every channel costs no fix', async (t) => {
  const rider = await riderWith(t, SENSORS);
  const { sql } = rider.device.ports;
  await sql.query('PRAGMA max_page_count = 1');
  await rider.ride([ride(400)], sending(rider));
  await rider.recording().endLap();
  assert.equal(rider.recording().current().storageProblem, 'disk-full');
  await sql.query('PRAGMA max_page_count = 100000');
  const random = seededRandom(3);
  const rubbish = () => Array.from({ length: 12 * random() }, () => Math.floor(256 * random()));
  await rider.ride([ride(200)], () => {
    for (const channel of ['heartRate', 'power', 'speedAndCadence', 'radar', 'battery'])
      rider.send('wheel', channel, rubbish());
  });
  const { trip, valuesAt } = await rider.save();
  assertNear(trip.distanceM, 599 * 6, 5);
  assert.deepEqual(valuesAt('heartRateBpm', 390, 390), [140]);
  assert.equal((await essenceOf(rider.device, trip.id)).laps.length, 2);
});
