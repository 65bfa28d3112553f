import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RIDE_START_MS } from '@bike/core/testing/rides';
import { DAY_MS } from '@bike/core/time/durations';
import { problemOf } from '../../src/errors.ts';
import { CancelledError } from '../../src/pace.ts';
import { fitName } from '../../src/trips/labels.ts';
import { TRIPS_PER_TRANSACTION } from '../../src/trips/trips.ts';
import { TEST_NOW_MS } from '../support/clock.ts';
import { openDevice, tripDraft } from '../support/device.ts';

test('a saved trip has its figures, place and local date, and its words stay text', async (t) => {
  const { logbook } = await openDevice(t);
  const name = `Rob'); DROP TABLE trips; -- 🚲`;
  const ride = { startMs: Date.UTC(2026, 5, 13, 22, 30), stops: [{ atPoint: 100, seconds: 61 }] };
  const { id } = await logbook.trips.add(tripDraft({ name: `  ${name}\n`, ride }));
  const trip = await logbook.trips.get(id);
  assert.deepEqual(
    [
      trip.name,
      trip.startPlace,
      trip.localDate,
      trip.pointCount,
      trip.segmentCount,
      trip.totalS,
      trip.movingS,
    ],
    [name, 'Berlin, Germany', '2026-06-14', 600, 2, 659, 598],
  );
});

test('a trip without times is a route, dated by its import and outside the totals', async (t) => {
  const { logbook } = await openDevice(t);
  const { id } = await logbook.trips.add(tripDraft({ source: 'imported', ride: { times: false } }));
  const trip = await logbook.trips.edit(id, { inTotals: true });
  assert.deepEqual(
    [trip.kind, trip.startedAtMs, trip.totalS, trip.inTotals],
    ['route', TEST_NOW_MS, 0, false],
  );
});

test('a name must have 1 to 80 characters, and one from a file is cut between characters', async (t) => {
  const { logbook } = await openDevice(t);
  const { id } = await logbook.trips.add(tripDraft({ name: '🚲'.repeat(80) }));
  await assert.rejects(logbook.trips.edit(id, { name: ' ' }), { code: 'name-empty' });
  await assert.rejects(logbook.trips.edit(id, { name: 'x'.repeat(81) }), {
    problem: { code: 'name-too-long', max: 80 },
  });
  assert.equal(fitName('🚲'.repeat(81)), `${'🚲'.repeat(79)}…`);
});

test('every change is later than the last, even when the clock goes back', async (t) => {
  const { logbook, clock } = await openDevice(t);
  const { id, updatedAtMs } = await logbook.trips.add(tripDraft());
  clock.advance(-DAY_MS);
  assert.equal((await logbook.trips.edit(id, { notes: 'Wet' })).updatedAtMs, updatedAtMs + 1);
});

test('trip ids sort by the time of the ride', async (t) => {
  const { logbook } = await openDevice(t);
  const ids = [];
  for (const days of [-9000, -1, 0, 1, 400])
    ids.push(
      (await logbook.trips.add(tripDraft({ ride: { points: 20, startMs: RIDE_START_MS + days * DAY_MS } })))
        .id,
    );
  assert.deepEqual([...ids].sort(), ids);
});

test('a deleted trip can be restored for 30 days, and then no table holds it', async (t) => {
  const { logbook, clock, ports } = await openDevice(t);
  const { id } = await logbook.trips.add(tripDraft());
  await logbook.trips.erase([id]);
  const ride = await logbook.trips.ride(id);
  await logbook.trips.remove([id]);
  clock.advance(30 * DAY_MS - 1);
  await logbook.resume();
  await logbook.trips.restore([id]);
  assert.deepEqual(await logbook.trips.ride(id), ride);

  await logbook.trips.remove([id]);
  clock.advance(30 * DAY_MS);
  await logbook.resume();
  for (const [table] of await ports.sql.query("select name from sqlite_master where type = 'table'")) {
    assert.ok(!JSON.stringify(await ports.sql.query(`select * from ${table}`)).includes(id), table);
  }
});

test('a save that fails at any write says that the disk is full, and stores nothing', async (t) => {
  const { logbook, ports } = await openDevice(t);
  for (let n = 1; ; n++) {
    ports.sql.failWrite(n);
    const error = await logbook.trips.add(tripDraft()).then(
      () => null,
      (thrown) => thrown,
    );
    if (!error) return assert.ok(n > 4);
    assert.equal(problemOf(error).code, 'disk-full');
    assert.deepEqual(
      await ports.sql.query('select count(*) from trips union all select count(*) from track_chunks'),
      [[0], [0]],
    );
  }
});

test('many trips are changed a few at a time, and Cancel keeps what is done', async (t) => {
  const { trips } = (await openDevice(t)).logbook;
  const ids = [];
  while (ids.length <= TRIPS_PER_TRANSACTION)
    ids.push((await trips.add(tripDraft({ ride: { points: 20 } }))).id);
  const controller = new AbortController();
  trips.observe(async () => controller.abort());
  await assert.rejects(trips.remove(ids, { signal: controller.signal }), CancelledError);
  const kept = (await Promise.all(ids.map(trips.get))).filter((trip) => trip.deletedAtMs === null);
  assert.deepEqual(
    kept.map(({ id }) => id),
    ids.slice(TRIPS_PER_TRANSACTION),
  );
});
