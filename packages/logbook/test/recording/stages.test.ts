import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generateFixes, ride, stand } from '@bike/core/testing/fixes';
import { assertNear } from '@bike/core/testing/near';
import { record } from '@bike/core/testing/record';
import { inBatches } from '../../src/db/batches.ts';
import { TEST_NOW_MS } from '../support/clock.ts';
import { openDevice } from '../support/device.ts';
import { countRows } from '../support/recording.ts';

const riding = (seconds) => ({ ...ride(seconds), jitterM: 2 });
const LEGS = [
  riding(1500),
  stand(40, 3),
  riding(700),
  stand(2600, 3),
  riding(900),
  stand(60, 3),
  riding(900),
];
const fixesOf = (legs, options) => generateFixes(legs, { startMs: TEST_NOW_MS, memory: 0.9, ...options });

async function deliver(device, fixes) {
  for (const batch of inBatches(fixes, 50)) {
    device.clock.advance(Math.max(batch.at(-1).timeMs - device.clock.nowMs(), 0));
    await device.logbook.recording.receive(batch);
  }
}

async function startedDevice(t) {
  const device = await openDevice(t);
  await device.logbook.recording.start();
  return device;
}

async function assertSavesAsOneStage(device, fixes) {
  const whole = record(fixes, [], TEST_NOW_MS);
  const trip = await device.logbook.recording.save('Ride');
  assertNear(trip.distanceM, whole.distanceM, 1);
  assert.deepEqual(
    [trip.pointCount, trip.movingS, trip.totalS, (await device.logbook.trips.pauses(trip.id)).length],
    [whole.track.length, whole.movingS, whole.totalS, whole.pauses.length],
  );
}

for (const reports of ['speed', 'nothing']) {
  test(`a ride in stages, relaunched in each, is the ride in one piece (receiver reports ${reports})`, async (t) => {
    const fixes = fixesOf(LEGS, { reports });
    const device = await startedDevice(t);
    for (const part of inBatches(fixes, 1150)) {
      await deliver(device, part);
      const { distanceM, movingS, state } = device.logbook.recording.current();
      const after = (await device.relaunch()).recording.current();
      assertNear(after.distanceM, distanceM, 0.01);
      assert.deepEqual([after.movingS, after.state], [movingS, state]);
    }
    assert.ok((await countRows(device, 'ride_stages')) >= 6);
    await assertSavesAsOneStage(device, fixes);
  });
}

test('a batch that is an hour late, or repeated after an hour, changes nothing in the saved ride', async (t) => {
  const fixes = fixesOf(LEGS);
  const device = await startedDevice(t);
  await deliver(device, [...fixes.slice(0, 1480), ...fixes.slice(1560, 5000)]);
  await deliver(device, fixes.slice(1480, 1560));
  await deliver(device, fixes.slice(5000));
  await deliver(device, fixes.slice(3000, 3020));
  await deliver(device, fixes.slice(2100, 2120));
  await device.relaunch();
  await assertSavesAsOneStage(device, fixes);
});

test('a relaunch reads only the last minutes of the log, and the whole track follows', async (t) => {
  const fixes = fixesOf(LEGS);
  const device = await startedDevice(t);
  await deliver(device, fixes);
  const { length } = device.logbook.recording.current().track;
  await deliver(
    device,
    fixesOf([stand(3000)], { startMs: device.clock.nowMs() }).map((fix) => ({ ...fix, accuracyM: 65 })),
  );
  const { recording } = await device.relaunch();
  const pagesRead = () =>
    device.ports.sql.statements.filter((text) => /^select "seq".* from "ride_log"/.test(text));
  assert.ok(pagesRead().length <= 3, `${pagesRead().length} pages of 500`);
  await recording.summary();
  assert.deepEqual([recording.current().isTrackLoading, recording.current().track.length], [false, length]);
});

test('without its stages the ride is made from the log again', async (t) => {
  const fixes = fixesOf(LEGS);
  const device = await startedDevice(t);
  await deliver(device, fixes);
  await device.ports.sql.query('DELETE FROM ride_stages');
  await device.relaunch();
  await assertSavesAsOneStage(device, fixes);
});

test('hours on a full disk are saved whole once there is room, and each fix tries one write', async (t) => {
  const fixes = fixesOf(LEGS);
  const device = await startedDevice(t);
  const { sql } = device.ports;
  await sql.query('PRAGMA max_page_count = 1');
  await deliver(device, fixes.slice(0, -2));
  sql.statements.length = 0;
  await deliver(device, fixes.slice(-2, -1));
  assert.ok(sql.statements.join().length < 300);
  await sql.query('PRAGMA max_page_count = 100000');
  await deliver(device, fixes.slice(-1));
  await device.relaunch();
  await assertSavesAsOneStage(device, fixes);
});
