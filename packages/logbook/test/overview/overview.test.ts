import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { openDevice, tripDraft } from '../support/device.ts';
import { fillLibrary } from '../support/library.ts';

const rideAt = (iso, fields = {}, ride = {}) =>
  tripDraft({ ride: { points: 100, startMs: Date.parse(iso), ...ride }, ...fields });
const filled = ({ bars }) => bars.filter((bar) => bar.trips > 0).map((bar) => `${bar.from} ${bar.trips}`);

test('check 9: trips on three days of this week give their summed distance and three bars', async (t) => {
  const { trips, overview, settings } = (await openDevice(t)).logbook;
  await settings.update({ weekStart: 1 });
  const lastWeek = await trips.add(rideAt('2026-06-10T10:00Z'));
  await trips.add(rideAt('2026-06-14T10:00Z'));
  let sumM = 0;
  for (const day of [15, 16, 17])
    sumM += (await trips.add(rideAt(`2026-06-${day}T08:00Z`, {}, { seed: day }))).distanceM;

  const week = await overview.period('week');
  assert.deepEqual([week.summary.trips, week.summary.distanceM], [3, sumM]);
  assert.deepEqual(filled(week), ['2026-06-15 1', '2026-06-16 1', '2026-06-17 1']);
  assert.equal(week.previous.distanceM, lastWeek.distanceM);

  await settings.update({ weekStart: 0 });
  assert.equal((await overview.period('week')).summary.trips, 4);
});

test('a ride belongs to its local date, at New Year and when the clocks change', async (t) => {
  const { trips, overview, settings } = (await openDevice(t)).logbook;
  await settings.update({ weekStart: 1 });
  await trips.add(rideAt('2025-12-31T12:00Z', { timeZone: 'Pacific/Auckland' }));
  await trips.add(rideAt('2026-01-01T05:00Z', { timeZone: 'America/Denver' }));
  for (const time of ['2026-03-28T23:10Z', '2026-03-29T21:50Z', '2026-03-29T22:10Z', '2025-10-26T22:50Z'])
    await trips.add(rideAt(time));

  assert.deepEqual(filled(await overview.period('week', '2026-01-01')), ['2025-12-31 1', '2026-01-01 1']);
  assert.deepEqual(filled(await overview.period('week', '2026-03-29')), ['2026-03-29 2']);
  assert.deepEqual(filled(await overview.period('week', '2025-10-26')), ['2025-10-26 1']);
  assert.deepEqual(filled(await overview.period('month', '2026-03-01')), ['2026-03-23 2', '2026-03-30 1']);
  assert.deepEqual(filled(await overview.period('year', '2025-06-01')), ['2025-10-01 1', '2025-12-01 1']);
  assert.deepEqual(filled(await overview.period('all')), [
    '2025-10-01 1',
    '2025-12-01 1',
    '2026-01-01 1',
    '2026-03-01 3',
  ]);
});

test('paging runs from the first ride to today, and years without a ride shrink to one bar', async (t) => {
  const { trips, overview } = (await openDevice(t)).logbook;
  const empty = await overview.period('month');
  assert.deepEqual([empty.earlier, empty.later, empty.summary.elevGainM], [null, null, null]);

  await trips.add(rideAt('1989-12-31T10:00Z'));
  await trips.add(rideAt('2026-04-10T10:00Z'));
  const [first, april] = [
    await overview.period('month', '1989-12-05'),
    await overview.period('month', '2026-04-02'),
  ];
  assert.deepEqual([first.earlier, april.earlier, april.later], [null, '2026-03-31', '2026-05-01']);
  assert.deepEqual(
    (await overview.period('all')).bars.map((bar) => bar.from.slice(0, 4)),
    ['1989', '1990', '2026'],
  );
});

test('a record leads to its trip, and passes on when that trip stops counting', async (t) => {
  const { trips, overview } = (await openDevice(t)).logbook;
  const fast = await trips.add(rideAt('2025-05-01T08:00Z', { name: 'Fast' }, { points: 1500, speedMps: 9 }));
  await trips.add(rideAt('2026-06-16T08:00Z', { name: 'Long' }, { points: 4000, speedMps: 6 }));
  await trips.add(tripDraft({ name: 'Route', ride: { points: 9000, times: false } }));
  const records = async (span) =>
    (await overview.records((await overview.period(span)).summary)).map(
      ({ kind, trip, isAllTime }) => `${kind} ${trip.name}${isAllTime ? '' : ', not of all time'}`,
    );

  assert.deepEqual(await records('all'), [
    'longestRide Long',
    'biggestClimb Long',
    'fastest10Km Fast',
    'fastest20Km Long',
  ]);
  assert.equal((await records('week'))[2], 'fastest10Km Long, not of all time');
  await trips.edit(fast.id, { inTotals: false });
  assert.equal((await records('all'))[2], 'fastest10Km Long');
});

test('after any changes, totals and heat equal those of a library that only ever had the trips that count', async () => {
  const drafts = ['2025-12-30', '2026-01-02', '2026-01-20', '2026-06-16'].map((day, i) =>
    rideAt(`${day}T08:00Z`, { id: `trip-${i}`, startPlace: null }, { seed: i % 2 }),
  );
  const changes = {
    remove: (trips, id) => trips.remove([id]),
    restore: (trips, id) => trips.restore([id]),
    erase: (trips, id) => trips.erase([id]),
    exclude: (trips, id) => trips.edit(id, { inTotals: false }),
    include: (trips, id) => trips.edit(id, { inTotals: true }),
  };
  async function stateOf({ logbook, ports }) {
    const { summary, bars } = await logbook.overview.period('all');
    const heat = await ports.sql.query('select * from heat_edges order by id');
    return {
      ...summary,
      bars,
      heat,
      squares: await ports.sql.query('select * from square_visits order by 1, 2'),
    };
  }
  const steps = fc.array(
    fc.tuple(fc.constantFrom(...Object.keys(changes)), fc.constantFrom(...drafts.map(({ id }) => id))),
    { minLength: 8, maxLength: 20 },
  );
  const property = fc.asyncProperty(steps, async (sequence) => {
    const [changed, fresh] = [await openDevice(null), await openDevice(null)];
    const { trips } = changed.logbook;
    try {
      for (const draft of drafts) await trips.add(draft);
      for (const [change, id] of sequence) if (await trips.find(id)) await changes[change](trips, id);
      for (const draft of drafts) {
        const trip = await trips.find(draft.id);
        if (trip?.inTotals && trip.deletedAtMs === null) await fresh.logbook.trips.add(draft);
      }
      assert.deepEqual(await stateOf(changed), await stateOf(fresh));
    } finally {
      await Promise.all([changed.dispose(), fresh.dispose()]);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 15 });
});

test('the heatmap holds the rides of the period that are in view, and nothing reads a track', async (t) => {
  const { logbook, ports } = await openDevice(t);
  const { overview, trips } = logbook;
  await fillLibrary(logbook, 110, { years: 0.4 });
  await trips.add(
    rideAt(
      '2024-02-01T08:00Z',
      { timeZone: 'Pacific/Fiji' },
      { points: 900, start: { lat: -16.8, lon: 179.999 } },
    ),
  );
  ports.sql.statements.length = 0;

  const [week, year, all] = [
    await overview.period('week'),
    await overview.period('year'),
    await overview.period('all'),
  ];
  assert.equal((await overview.heatmap(week, week.summary.bounds)).traces.length, week.summary.trips);

  const pointsIn = async (period, view) =>
    (await overview.heatmap(period, view)).layers.map(({ paths }) => paths.flat());
  const [once, thrice, tenTimes] = await pointsIn(year, year.summary.bounds);
  assert.ok(once.length > thrice.length && thrice.length > tenTimes.length && tenTimes.length > 0);

  const fiji = { south: -17, north: -16.6, west: 179.9, east: 180.1 };
  const [lons] = (await pointsIn(all, fiji)).map((points) => points.map(([lon]) => lon));
  assert.ok(Math.min(...lons) > 179.9 && Math.min(...lons) < 180 && Math.max(...lons) > 180);
  assert.deepEqual((await pointsIn(year, fiji)).flat(), []);
  const [world] = await pointsIn(all, all.summary.bounds);
  assert.ok(world.some(([, lat]) => lat < 0) && world.some(([, lat]) => lat > 50));

  await overview.records(all.summary);
  await trips.list({ search: 'headwind', limit: 30 });
  assert.deepEqual(
    ports.sql.statements.filter((sql) => sql.includes('track_chunks')),
    [],
  );
});

test('a day outside the rider’s history gives the nearest period within it', async (t) => {
  const { trips, overview } = (await openDevice(t)).logbook;
  await trips.add(rideAt('2026-04-10T10:00Z'));
  assert.equal((await overview.period('month', '0000-01-01')).from, '2026-04-01');
  assert.equal((await overview.period('month', '9999-12-31')).from, '2026-06-01');
});
