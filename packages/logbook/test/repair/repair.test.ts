import assert from 'node:assert/strict';
import { test } from 'node:test';
import { continued, JOURNEYS, pointsOf, rideOf } from '@bike/core/testing/journeys';
import { generateRide, RIDE_START_MS } from '@bike/core/testing/rides';
import { pointAt } from '@bike/core/track/track';
import { planRepair } from '../../src/repair/plans.ts';
import { openDevice, tripDraft } from '../support/device.ts';
import { liveTrips, openCloud, settle } from '../support/riders.ts';

const RIDE = generateRide({ sensors: true, stops: [{ atPoint: 150, seconds: 60 }] });
const TRIM = { type: 'cut', ranges: [{ start: 400, end: 600 }] };
const SPLIT = { type: 'split', at: 300 };

const idsOf = (items) => items.map(({ id }) => id);
const liveIds = async (device) => idsOf(await liveTrips(device));

function photoAt(index, id = crypto.randomUUID()) {
  const { lat, lon, timeMs } = pointAt(RIDE.track, index);
  return { id, kind: 'photo', takenAtMs: timeMs, lat, lon, placedBy: 'exif', assetId: id, filePath: null };
}

test('a repair saves the figures that it showed, keeps the labels, and can be undone after a relaunch', async (t) => {
  const device = await openDevice(t);
  const labels = {
    name: 'Lake',
    notes: 'Windy',
    bike: 'Tourer',
    timeZone: 'Asia/Tokyo',
    inTotals: false,
    source: 'imported',
  };
  const media = [photoAt(100), photoAt(500)];
  const original = await device.logbook.trips.add(tripDraft({ ride: RIDE, media, ...labels }));
  const plan = planRepair(await device.logbook.trips.whole(original.id), TRIM);
  assert.equal(plan.mediaLeftBehind, 1);

  const [trimmed] = await device.logbook.repair.apply(plan);
  const { trips, repair } = await device.relaunch();
  assert.partialDeepStrictEqual(await trips.get(trimmed.id), {
    ...labels,
    ...plan.results[0].figures,
    pointCount: 400,
  });
  assert.deepEqual(await trips.media(trimmed.id), [media[0]]);
  assert.equal((await trips.pauses(trimmed.id)).length, 1);
  assert.equal((await trips.get(original.id)).deletedBecause, 'repaired');

  await repair.undo(trimmed.id);
  assert.deepEqual(await liveIds(device), [original.id]);
  assert.deepEqual(await trips.media(original.id), media);
  await assert.rejects(repair.undo(trimmed.id), { code: 'repair-not-undoable' });
});

for (const [what, ride] of [
  ['ride', RIDE],
  ['route', generateRide({ times: false })],
]) {
  test(`split then merge gives back the ${what}`, async (t) => {
    const { trips, repair } = (await openDevice(t)).logbook;
    const original = await trips.add(tripDraft({ ride, notes: 'Once', media: [photoAt(100), photoAt(500)] }));
    const parts = await repair.applyTo(original.id, SPLIT);
    assert.deepEqual(
      parts.map(({ name }) => name),
      ['Morning ride (1)', 'Morning ride (2)'],
    );
    const [merged] = await repair.apply(await repair.planMerge(idsOf(parts).reverse()));
    const essence = async (id) => ({
      ...(await trips.whole(id)),
      id: null,
      updatedAtMs: null,
      identity: null,
      history: null,
    });
    assert.deepEqual(await essence(merged.id), await essence(original.id));
  });
}

test('merged notes are cut to their limit between characters', async (t) => {
  const { trips, repair } = (await openDevice(t)).logbook;
  const { id } = await trips.add(tripDraft({ ride: RIDE, notes: 'x' }));
  const parts = await repair.applyTo(id, SPLIT);
  await trips.edit(parts[1].id, { notes: '🚲'.repeat(10_000) });
  const [merged] = await repair.apply(await repair.planMerge(idsOf(parts)));
  assert.ok(merged.notes === `x\n\n${'🚲'.repeat(9_998)}`);
});

test('a repair that was built on, or whose original is erased, offers no undo', async (t) => {
  const { trips, repair } = (await openDevice(t)).logbook;
  const original = await trips.add(tripDraft({ ride: RIDE }));
  const [first, second] = await repair.applyTo(original.id, SPLIT);
  const [third] = await repair.applyTo(second.id, { type: 'cut', ranges: [{ start: 0, end: 20 }] });
  assert.equal(await repair.undoable(first.id), null);
  await repair.undo(third.id);
  assert.notEqual(await repair.undoable(first.id), null);
  await trips.erase([original.id]);
  assert.equal(await repair.undoable(first.id), null);
});

test('a double tap repairs once', async (t) => {
  const device = await openDevice(t);
  const { id } = await device.logbook.trips.add(tripDraft({ ride: RIDE }));
  const outcomes = await Promise.allSettled([1, 2].map(() => device.logbook.repair.applyTo(id, TRIM)));
  assert.deepEqual(outcomes.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
  assert.equal((await liveIds(device)).length, 1);
});

test('a disk that fills at any write leaves the trip as it was', async (t) => {
  const device = await openDevice(t);
  const { trips, repair } = device.logbook;
  const { id } = await trips.add(tripDraft({ ride: RIDE }));
  const plan = planRepair(await trips.whole(id), SPLIT);
  for (let write = 1; ; write++) {
    await device.logbook.outbox.idle();
    device.ports.sql.failWrite(write);
    const failure = await repair.apply(plan).then(
      () => null,
      (error) => error,
    );
    device.ports.sql.heal();
    if (!failure) break;
    assert.match(failure.message, /disk is full/);
    assert.deepEqual(await liveIds(device), [id]);
  }
  assert.equal((await liveIds(device)).length, 2);
});

test('what cannot be repaired says why', async (t) => {
  const { trips, repair } = (await openDevice(t)).logbook;
  const add = async (ride) => (await trips.add(tripDraft({ ride }))).id;
  const [ride, overlapping, route] = [
    await add({}),
    await add({ startMs: RIDE_START_MS + 5000 }),
    await add({ times: false }),
  ];
  await assert.rejects(repair.applyTo(ride, { type: 'split', at: 0 }), {
    problem: { code: 'repair-too-short', minDistanceM: 50 },
  });
  await assert.rejects(repair.applyTo(ride, { type: 'cut', ranges: [{ start: 0, end: 600 }] }), {
    problem: { code: 'repair-too-short', minDistanceM: 50 },
  });
  await assert.rejects(repair.apply(await repair.planMerge([ride, overlapping])), { code: 'merge-overlaps' });
  assert.deepEqual((await repair.planMerge([ride, route])).problem, { code: 'merge-mixes-kinds' });
  assert.deepEqual((await repair.planMerge([ride, ride])).problem, { code: 'merge-needs-two' });
  await trips.remove([route]);
  await assert.rejects(repair.planMerge([ride, route]), { code: 'merge-trip-deleted' });
});

test('the health sample follows a repair and its undo', async (t) => {
  const device = await openDevice(t);
  const { trips, repair, settings, outbox } = device.logbook;
  const sampled = () => outbox.idle().then(() => [...device.ports.healthStore.samples.keys()].sort());
  await settings.update({ healthSync: true });
  const { id } = await trips.add(tripDraft({ ride: RIDE }));
  await outbox.idle();
  const parts = await repair.applyTo(id, SPLIT);
  assert.deepEqual(await sampled(), idsOf(parts).sort());
  await repair.undo(parts[1].id);
  assert.deepEqual(await sampled(), [id]);
});

test('the cloud copy follows a repair and its undo', async (t) => {
  const cloud = await openCloud(t);
  const [phone, tablet] = [await cloud.device(), await cloud.device()];
  const { id } = await phone.logbook.trips.add(tripDraft({ ride: RIDE }));
  await phone.logbook.backup.sync.upload(id);
  await settle(phone);
  await tablet.logbook.backup.sync.restore();
  const parts = await phone.logbook.repair.applyTo(id, SPLIT);
  await settle(phone, tablet);
  assert.deepEqual(await liveIds(tablet), idsOf(parts));
  await phone.logbook.repair.undo(parts[0].id);
  await settle(phone, tablet);
  assert.deepEqual(await liveIds(tablet), [id]);
});

test('hints change nothing until they are taken, spikes first, and a dismissal outlasts other repairs', async (t) => {
  const { trips, repair } = (await openDevice(t)).logbook;
  const points = pointsOf(continued(RIDE.track, [{ kmh: 0, seconds: 200 }, ...JOURNEYS.motorway]));
  points[250].lat += 0.02;
  const saved = await trips.add(tripDraft({ ride: rideOf(points), source: 'imported' }));
  const spikes = await repair.hint(saved.id);
  assert.deepEqual([spikes.kind, await trips.get(saved.id)], ['spikes', saved]);

  const [mended] = await repair.applyTo(saved.id, spikes.repair);
  assert.equal(mended.pointCount, points.length - 1);
  assert.equal((await repair.hint(mended.id)).kind, 'vehicle');
  await repair.dismissHint(mended.id, 'vehicle');
  const [trimmed] = await repair.applyTo(mended.id, { type: 'cut', ranges: [{ start: 0, end: 20 }] });
  assert.deepEqual([await repair.hint(mended.id), await repair.hint(trimmed.id)], [null, null]);
});

test('a hint from older rules cuts where the present ones would', async (t) => {
  const device = await openDevice(t);
  const { trips, repair } = device.logbook;
  const points = pointsOf(continued(RIDE.track, [{ kmh: 0, seconds: 200 }, ...JOURNEYS.motorway]));
  const { id } = await trips.add(tripDraft({ ride: rideOf(points) }));
  const present = await repair.hint(id);
  assert.equal(present.place, 'end');
  await device.ports.sql.query(
    `UPDATE repair_hints SET accident = json_set(accident, '$.repair.ranges[0].start', 900) RETURNING kind`,
  );
  await device.ports.sql.query(`UPDATE derived_versions SET versions = json_set(versions, '$.hints', 0)`);
  assert.deepEqual(await repair.hint(id), present);
});

test('a record follows a repair and its undo', async (t) => {
  const { trips, repair, overview } = (await openDevice(t)).logbook;
  const longest = async () => {
    const records = await overview.records((await overview.period('all')).summary);
    return records.find(({ kind }) => kind === 'longestRide').trip.id;
  };
  const shorter = await trips.add(tripDraft({ ride: { points: 500 } }));
  const longer = await trips.add(tripDraft({ ride: RIDE }));
  const [trimmed] = await repair.applyTo(longer.id, TRIM);
  assert.equal(await longest(), shorter.id);
  await repair.undo(trimmed.id);
  assert.equal(await longest(), longer.id);
});
