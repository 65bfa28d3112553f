import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@bike/core/time/durations';
import * as fc from 'fast-check';
import { contentOf, importAll, offerContent } from '../support/archives.ts';
import { TEST_NOW_MS } from '../support/clock.ts';
import { openDevice, tripDraft } from '../support/device.ts';
import { liveTrips, openCloud, settle } from '../support/riders.ts';

const ENTRY = {
  startedAtMs: TEST_NOW_MS - DAY_MS,
  distanceM: 42_000,
  movingS: 7200,
  elevGainM: 380,
  isIndoor: false,
};
const figuresOf = ({ startedAtMs, distanceM, movingS, elevGainM, isIndoor }) => ({
  ...{ startedAtMs, movingS, isIndoor },
  distanceM: Math.round(distanceM / 10) * 10,
  elevGainM: elevGainM && Math.round(elevGainM),
});

test('the trip has the figures that were entered', async (t) => {
  const manual = await (await openDevice(t)).logbook.manualRides();
  const entries = fc.record({
    minutes: fc.integer({ min: 5, max: 900 }),
    kmh: fc.integer({ min: 2, max: 80 }),
    climb: fc.option(fc.integer({ min: 1, max: 20 })),
  });
  await fc.assert(
    fc.asyncProperty(entries, async ({ minutes, kmh, climb }) => {
      const distanceM = Math.round((minutes * kmh) / 6) * 100;
      const entry = {
        ...ENTRY,
        movingS: minutes * 60,
        distanceM,
        elevGainM: climb && Math.round(Math.min(climb * minutes, distanceM / 5)),
      };
      const trip = await manual.enter(entry);
      assert.deepEqual([figuresOf(trip), trip.looksDriven], [entry, false]);
    }),
    { seed: 1, numRuns: 25 },
  );
  const onTrainer = { ...ENTRY, distanceM: 0, elevGainM: null, isIndoor: true };
  assert.deepEqual(figuresOf(await manual.enter(onTrainer)), onTrainer);
});

test('figures that cannot be are refused', async (t) => {
  const manual = await (await openDevice(t)).logbook.manualRides();
  for (const [change, code] of [
    [{ startedAtMs: TEST_NOW_MS + DAY_MS }, 'entry-date'],
    [{ movingS: NaN }, 'entry-duration'],
    [{ distanceM: 0 }, 'entry-distance'],
    [{ distanceM: Infinity }, 'entry-speed'],
    [{ elevGainM: -1 }, 'entry-climb'],
  ])
    await assert.rejects(manual.enter({ ...ENTRY, ...change }), { problem: { code } });
});

test('it counts in the totals, and stays off maps, speed records, shares and the health store', async (t) => {
  const { logbook } = await openDevice(t);
  const { overview, sharing, exports, health, outbox, trips, repair, commutes } = logbook;
  await health.turnOn();
  const trip = await (await logbook.manualRides()).enter(ENTRY);
  await outbox.idle();
  const period = await overview.period('all');
  const { distanceM, elevGainM, bests, bounds } = period.summary;
  assert.deepEqual(
    [Math.round(distanceM), Math.round(elevGainM), Object.keys(bests), bounds],
    [42_000, 380, ['longestRide'], null],
  );
  assert.deepEqual((await overview.heatmap(period, { south: -1, north: 1, west: -1, east: 1 })).traces, []);
  assert.deepEqual([trip.startPlace, trip.towns, await commutes.frequentEnds()], [null, [], []]);
  assert.equal((await trips.get(trip.id)).healthWritten, false);
  const noRoute = { problem: { code: 'trip-without-places' } };
  await assert.rejects(sharing.preview(trip.id, false), noRoute);
  await assert.rejects(exports.exportTrip(trip.id, 'gpx'), noRoute);
  assert.match((await exports.exportTrip(trip.id, 'fit')).mimeType, /fit/);

  const recorded = await trips.add(tripDraft());
  assert.deepEqual((await repair.planMerge([trip.id, recorded.id])).problem, { code: 'merge-mixes-sports' });
});

test('it reaches another device, where it is corrected and merged like any trip', async (t) => {
  const cloud = await openCloud(t);
  const [a, b] = [await cloud.device(), await cloud.device()];
  const onA = await a.logbook.manualRides();
  const { id } = await onA.enter(ENTRY, { name: 'Flat battery', tags: ['Club'] });
  const later = await onA.enter({ ...ENTRY, startedAtMs: ENTRY.startedAtMs + DAY_MS / 4 });
  await a.logbook.backup.sync.backUpAll();
  await settle(a);
  await b.logbook.backup.sync.restore();
  await settle(b);

  const corrected = { ...ENTRY, startedAtMs: ENTRY.startedAtMs - DAY_MS, distanceM: 45_000 };
  const result = await (await b.logbook.manualRides()).correct(id, corrected);
  await settle(b, a);
  const [first, ...others] = await liveTrips(a);
  assert.deepEqual(
    [figuresOf(first), first.name, first.tags, others.length],
    [corrected, 'Flat battery', ['Club'], 1],
  );

  const [merged] = await a.logbook.repair.apply(await a.logbook.repair.planMerge([result.id, later.id]));
  assert.deepEqual(
    [
      merged.source,
      merged.isIndoor,
      merged.movingS,
      Math.round(merged.distanceM),
      Math.round(merged.elevGainM),
    ],
    ['manual', false, 14_400, 87_000, 760],
  );
});

test('a file of a ride that was entered by hand is noticed, kept, and counted once', async (t) => {
  const [{ logbook }, { logbook: computer }] = [await openDevice(t), await openDevice(t)];
  const entered = await (await logbook.manualRides()).enter(ENTRY);
  const recorded = await computer.trips.add(tripDraft({ ride: { startMs: ENTRY.startedAtMs + 600_000 } }));
  const gpx = await contentOf((await computer.exports.exportTrip(recorded.id, 'gpx')).file);
  for (let times = 0; times < 2; times++) await importAll(logbook, [offerContent('ride.gpx', gpx)]);
  const { items } = await logbook.trips.list({ limit: 9 });
  assert.deepEqual(
    items.map(({ source, inTotals }) => [source, inTotals]),
    [
      ['imported', false],
      ['manual', true],
    ],
  );
  assert.equal((await logbook.overview.period('all')).summary.distanceM, entered.distanceM);
});

test('a rough start time keeps neither an entry nor a recording from being restored', async (t) => {
  const { logbook } = await openDevice(t);
  const ids = [
    (await (await logbook.manualRides()).enter(ENTRY)).id,
    (await logbook.trips.add(tripDraft({ ride: { startMs: ENTRY.startedAtMs + 600_000 } }))).id,
  ];
  for (const id of ids) {
    await logbook.trips.remove([id]);
    assert.equal(await logbook.repair.restoreOnce([id]), 1);
  }
});

test('an entry finds the counted rides whose time it shares', async (t) => {
  const { trips, manualRides } = (await openDevice(t)).logbook;
  const manual = await manualRides();
  const recorded = await trips.add(tripDraft({ ride: { startMs: ENTRY.startedAtMs + 600_000 } }));
  const twinOf = async (change, tripId) => (await manual.twinOf({ ...ENTRY, ...change }, tripId))?.id;
  assert.equal(await twinOf({}), recorded.id);
  assert.equal(await twinOf({ movingS: 630 }), undefined, 'a typed time is no finer than a minute');
  assert.equal(await twinOf({ startedAtMs: recorded.endedAtMs }), undefined);

  const earlier = await manual.enter({ ...ENTRY, startedAtMs: ENTRY.startedAtMs - DAY_MS });
  assert.equal(await twinOf({ startedAtMs: earlier.startedAtMs }), earlier.id);
  assert.equal(await twinOf({ startedAtMs: earlier.startedAtMs }, earlier.id), undefined);
  assert.equal(await twinOf({}, earlier.id), recorded.id);
  await trips.remove([earlier.id]);
  assert.equal(await twinOf({ startedAtMs: earlier.startedAtMs }), undefined);
  await trips.edit(recorded.id, { inTotals: false });
  assert.equal(await twinOf({}), undefined);
});
