import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openDevice, tripDraft } from '../support/device.ts';

async function readsTrack({ ports }, work) {
  const before = ports.sql.statements.length;
  await work();
  return JSON.stringify(ports.sql.statements.slice(before)).includes('track_chunks');
}

test('a saved trip has a digest that agrees with its figures, read without the track', async (t) => {
  const device = await openDevice(t);
  const trip = await device.logbook.trips.add(
    tripDraft({ ride: { points: 3000, stops: [{ atPoint: 900, seconds: 90 }] } }),
  );
  const { digests } = await device.relaunch();
  assert.equal(await readsTrack(device, () => digests.get(trip.id)), false);
  const { profile, splits, stops } = await digests.get(trip.id);
  assert.ok(Math.abs(profile.distanceM - trip.distanceM) < 0.01);
  assert.equal(Math.round(splits.metric.reduce((sum, split) => sum + split.movingS, 0)), trip.movingS);
  assert.equal(stops.length, 1);
});

test('a digest of another version is made afresh, once', async (t) => {
  const device = await openDevice(t);
  const { trips, digests } = device.logbook;
  const trip = await trips.add(tripDraft());
  const original = await digests.get(trip.id);
  await device.ports.sql.query("UPDATE trip_digests SET data = x'00'", []);
  assert.equal(await readsTrack(device, () => digests.get(trip.id)), true);
  assert.equal(await readsTrack(device, () => digests.get(trip.id)), false);
  assert.equal((await digests.get(trip.id)).line.length, original.line.length);
});

test('a trip without a digest opens even when nothing can be written', async (t) => {
  const device = await openDevice(t);
  const trip = await device.logbook.trips.add(tripDraft());
  await device.ports.sql.query('DELETE FROM trip_digests', []);
  await device.ports.sql.query('PRAGMA query_only = ON', []);
  assert.ok((await device.logbook.digests.get(trip.id)).line.length > 10);
});

test('the fine line of a long trip has the detail that its digest leaves out', async (t) => {
  const { trips, digests } = (await openDevice(t)).logbook;
  const trip = await trips.add(tripDraft({ ride: { points: 40_000 } }));
  const [{ line }, fine] = [await digests.get(trip.id), await digests.fineLine(trip.id)];
  assert.ok(line.errorM > 1);
  assert.equal(fine.errorM, 0);
  assert.ok(fine.length > line.length);
});

test('erasing a trip erases its digest', async (t) => {
  const { trips, digests } = (await openDevice(t)).logbook;
  const trip = await trips.add(tripDraft());
  await trips.remove([trip.id]);
  await trips.erase([trip.id]);
  await assert.rejects(digests.get(trip.id), { code: 'trip-gone' });
});

test('the screen gets turns while the fine line is made', async (t) => {
  const { trips, digests } = (await openDevice(t)).logbook;
  const trip = await trips.add(tripDraft({ ride: { points: 20_000 } }));
  let nowMs = 0;
  t.mock.method(performance, 'now', () => (nowMs += 1000));
  const rest = t.mock.method(globalThis, 'setTimeout', (resume) => resume());
  await digests.fineLine(trip.id);
  assert.ok(rest.mock.callCount() > 10);
});
