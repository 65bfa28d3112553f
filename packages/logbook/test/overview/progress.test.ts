import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openDevice, tripDraft } from '../support/device.ts';

const MALLORCA = { lat: 39.6, lon: 2.9 };
const rideOn = (day, fields = {}, ride = {}) =>
  tripDraft({ ride: { points: 100, startMs: Date.parse(`${day}T08:00Z`), ...ride }, ...fields });

test('a period under way is compared with the same point of the one before, and a past one with all of it', async (t) => {
  const { trips, overview } = (await openDevice(t)).logbook;
  for (const day of ['2024-12-31', '2025-06-17', '2025-06-18', '2026-05-17', '2026-05-18'])
    await trips.add(rideOn(day));
  const before = async (...choice) => {
    const { previous } = await overview.period(...choice);
    return `${previous.to} ${previous.trips}`;
  };
  assert.equal(await before('year'), '2025-06-17 1');
  assert.equal(await before('month'), '2026-05-17 1');
  assert.equal(await before('year', '2025-03-01'), '2024-12-31 1');
});

test('a filter narrows totals, bars, days, comparison, records and heatmap alike', async (t) => {
  const { trips, overview } = (await openDevice(t)).logbook;
  await trips.add(rideOn('2025-02-01', { bike: 'Road' }));
  const road = await trips.add(rideOn('2026-02-01', { bike: 'road', tags: ['Club'] }));
  await trips.add(rideOn('2026-03-01', { bike: 'Gravel', tags: ['club', 'Mud'] }, { points: 300 }));
  await trips.add(rideOn('2026-04-01', { bike: 'Road', isIndoor: true }, { points: 900 }));

  async function seen(filter) {
    const year = await overview.period('year', undefined, filter);
    const { summary, bars, days, previous } = year;
    for (const measure of ['trips', 'distanceM', 'movingS', 'elevGainM'])
      for (const parts of [bars, days])
        assert.equal(
          Math.round(parts.reduce((sum, part) => sum + part[measure], 0)),
          Math.round(summary[measure]),
        );
    const { traces } = await overview.heatmap(year, summary.bounds);
    return [summary.trips, summary.indoor?.trips ?? 0, previous.trips, traces.length];
  }
  assert.deepEqual(await seen({}), [2, 1, 1, 2]);
  assert.deepEqual(await seen({ bike: 'ROAD' }), [1, 1, 1, 1]);
  assert.deepEqual(await seen({ tag: 'Club' }), [2, 0, 0, 2]);
  assert.deepEqual(await seen({ tag: 'Mud', bike: 'Road' }), [0, 0, 0, 0]);
  assert.deepEqual(await seen({ indoor: 'only' }), [1, 0, 0, 0]);
  assert.deepEqual(await seen({ indoor: 'included' }), [3, 0, 1, 2]);
  const { summary } = await overview.period('year', undefined, { bike: 'Road', indoor: 'included' });
  assert.equal(summary.bests.longestRide.tripId, road.id);
});

test('the heatmap opens at home, though the latest ride was a holiday', async (t) => {
  const { trips, overview } = (await openDevice(t)).logbook;
  for (const day of ['2026-02-01', '2026-02-02']) await trips.add(rideOn(day));
  await trips.add(rideOn('2026-06-01', {}, { start: MALLORCA }));
  const southOf = async (span) => Math.floor((await overview.busiestArea(await overview.period(span))).south);
  assert.deepEqual([await southOf('all'), await southOf('month')], [52, 39]);
});

test('a square belongs to the earliest ride that counts, in whatever order the rides came', async (t) => {
  const { trips, overview } = (await openDevice(t)).logbook;
  const later = await trips.add(rideOn('2026-06-16', {}, { points: 1500 }));
  const newBy = async ({ id }) => (await overview.gains(await trips.get(id))).newSquares;
  const count = await newBy(later);
  assert.ok(count >= 4);
  const june = async () => {
    const { earlier, added } = (await overview.milestones(await overview.period('month'))).squares;
    return [earlier.length, added.length];
  };
  assert.deepEqual(await june(), [0, count]);

  const earlier = await trips.add(rideOn('2026-05-01', {}, { points: 1500 }));
  const indoor = await trips.add(rideOn('2026-01-01', { isIndoor: true }, { start: MALLORCA }));
  assert.deepEqual([await newBy(earlier), await newBy(later), await newBy(indoor)], [count, 0, 0]);
  assert.deepEqual(await june(), [count, 0]);

  await trips.remove([earlier.id]);
  assert.deepEqual([await newBy(later), await june()], [count, [0, count]]);
  await trips.restore([earlier.id]);
  await trips.remove([later.id]);
  await trips.edit(earlier.id, { inTotals: false });
  assert.deepEqual(await june(), [0, 0]);
});

test('a ride’s own squares leave out what the other rides of its day added', async (t) => {
  const { trips, overview } = (await openDevice(t)).logbook;
  const first = await trips.add(rideOn('2026-06-16', {}, { points: 1500 }));
  const second = await trips.add(
    rideOn('2026-06-16', {}, { start: MALLORCA, startMs: first.endedAtMs + 1000 }),
  );
  await trips.add(rideOn('2026-06-17', {}, { start: { lat: 48, lon: 11 } }));
  const [ofFirst, ofSecond] = [await overview.squaresOf(first), await overview.squaresOf(second)];
  assert.equal(ofSecond.added.length, (await overview.gains(second)).newSquares);
  assert.deepEqual([ofFirst.earlier, ofSecond.earlier], [[], ofFirst.added]);
});

test('the Eddington number adds up a day’s rides in the rider’s unit, and names the ride that raised it', async (t) => {
  const { trips, overview, settings } = (await openDevice(t)).logbook;
  await settings.update({ units: 'metric' });
  const ride = (time) =>
    trips.add(tripDraft({ ride: { points: 250, speedMps: 6, startMs: Date.parse(time) } }));
  const times = ['05-01T08', '05-01T16', '06-02T08', '06-02T16'].map((time) => `2026-${time}:00Z`);
  const rides = [];
  for (const time of times) rides.push(await ride(time));
  assert.ok(rides[0].distanceM > 1000 && rides[0].distanceM < 1600);

  const raised = await Promise.all(rides.map(async (trip) => (await overview.gains(trip)).eddington));
  assert.deepEqual(raised, [1, null, null, 2]);
  const june = await overview.period('month');
  const { eddington, eddingtonBefore } = await overview.milestones(june);
  assert.deepEqual([eddingtonBefore, eddington.number], [1, 2]);
  await settings.update({ units: 'imperial' });
  assert.equal((await overview.milestones(june)).eddington.number, 1);
});

test('the riding days of all years are read from one index', async (t) => {
  const { logbook, ports } = await openDevice(t);
  await logbook.overview.days({ indoor: 'included' });
  const plan = await ports.sql.query(`explain query plan ${ports.sql.statements.at(-1)}`, []);
  assert.match(plan.join(), /COVERING INDEX trips_by_date/);
});
