import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as turn } from 'node:timers/promises';
import { ride } from '@bike/core/testing/fixes';
import { figures } from '../../src/derived/entries/figures.ts';
import { openDevice } from '../support/device.ts';
import { fillLibrary } from '../support/library.ts';
import { withHalfTheDistance, withOlder } from '../support/other-rules.ts';
import { loggedStamps, rideOn } from '../support/recording.ts';

const TRIPS = 5000;

test('5,000 old trips are rebuilt across a kill, newest first, beside a recording that loses nothing', async (t) => {
  const device = await openDevice(t);
  await fillLibrary(await device.relaunch(withOlder(figures, withHalfTheDistance)), TRIPS);
  const query = (sql) => device.ports.sql.query(sql);
  const readTrips = () =>
    query('SELECT distance_m, updated_at_ms, id FROM trips ORDER BY started_at_ms DESC');
  const old = await readTrips();
  const oldBest = (await device.logbook.overview.period('all')).summary.bests.longestRide;
  const fixes = [];

  /** Rides on while the rebuild runs, and gives how many trips it has done once that is at least `count`. */
  async function rideUntilRebuilt(count) {
    const readings = new Set();
    for (let turns = 0; turns < 20_000; turns++) {
      fixes.push(...(await rideOn(device, [ride(2)])));
      const [[done, tripsM, monthsM]] = await query(`SELECT
        (SELECT count(*) FROM derived_versions WHERE versions ->> 'figures' = ${figures.version}),
        (SELECT sum(distance_m) FROM trips), (SELECT sum(summary ->> 'distanceM') FROM month_summaries)`);
      assert.ok(Math.abs(tripsM - monthsM) < 0.01, `the totals are off after ${done} trips`);
      readings.add(done);
      if (done >= count) return assert.ok(readings.size > 10, 'the ride gets turns');
      await turn();
    }
    assert.fail('The rebuild has stopped.');
  }

  await (await device.relaunch()).recording.start();
  await device.logbook.resume();
  await rideUntilRebuilt(2000);
  const { recording, overview, derived } = await device.relaunch();

  const isRebuilt = (await readTrips()).map(([distanceM], i) => distanceM === 2 * old[i][0]);
  const doneBefore = isRebuilt.indexOf(false);
  assert.ok(doneBefore >= 2000 && !isRebuilt.includes(true, doneBefore));

  const queries = t.mock.method(device.ports.sql, 'query');
  await recording.carryOn();
  await device.logbook.resume();
  await rideUntilRebuilt(TRIPS);
  assert.equal(await derived.rebuild(), 0);
  const trackReads = queries.mock.calls.filter((call) => call.arguments[0].includes('track_chunks'));
  assert.equal(trackReads.length, TRIPS - doneBefore);

  assert.deepEqual(
    await readTrips(),
    old.map(([distanceM, ...rest]) => [2 * distanceM, ...rest]),
  );
  const { summary } = await overview.period('all');
  assert.equal(summary.trips, TRIPS);
  assert.deepEqual(summary.bests.longestRide, { ...oldBest, value: 2 * oldBest.value });
  assert.deepEqual(
    await loggedStamps(device),
    fixes.map(({ timeMs }) => timeMs),
  );
  await recording.stop();
  assert.ok((await recording.save('Beside the rebuild')).distanceM > 100);
});
