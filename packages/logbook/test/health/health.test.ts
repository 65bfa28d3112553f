import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openContext } from '../../src/context.ts';
import { derivedVersions } from '../../src/derived/schema.ts';
import { createHealth } from '../../src/health/health.ts';
import { nodePorts } from '../../src/node/ports.ts';
import { healthSamples } from '../../src/health/schema.ts';
import { trips as tripRows } from '../../src/trips/schema.ts';
import { testClock } from '../support/clock.ts';
import { tripDraft } from '../support/device.ts';
import { healthTestPorts } from '../support/health-ports.ts';

async function setUp(t, { isOn = true } = {}) {
  const clock = testClock();
  const context = await openContext({ ...nodePorts(':memory:', 'unused'), clock });
  const { db, outbox, settings, trips } = context;
  t.after(() => outbox.stop());
  const { healthStore: store } = healthTestPorts();
  const health = createHealth(context, { healthStore: store });
  if (isOn) await health.turnOn();
  async function add({ origin, replaces = [], ...fields } = {}) {
    const prepared = await trips.prepare(tripDraft(fields));
    return db.write(async (tx) => {
      for (const { id } of replaces) await trips.within(tx).remove(id, 'repaired');
      return trips.within(tx, origin).add(prepared, replaces);
    });
  }
  const written = () => outbox.idle().then(() => [...store.samples.keys()]);
  /** Rebuilds the figures, as after an update from rules that measured every ride as 1 km. */
  async function rebuild() {
    await outbox.idle();
    for (const [id, sample] of store.samples) store.samples.set(id, { ...sample, distanceM: 1000 });
    await db.write(async (tx) => {
      for (const table of [tripRows, healthSamples]) await tx.update(table).set({ distanceM: 1000 });
      await tx.delete(derivedVersions);
    });
    await context.derived.rebuild();
  }
  return { rebuild, add, clock, health, outbox, settings, store, trips, written };
}

test('a saved ride gets one sample, which goes with its deletion and returns with it', async (t) => {
  const { add, store, trips, written } = await setUp(t);
  const { id, startedAtMs, endedAtMs, distanceM } = await add();
  assert.deepEqual(await written(), [id]);
  const sample = store.samples.get(id);
  assert.deepEqual([sample.startMs, sample.endMs, sample.distanceM], [startedAtMs, endedAtMs, distanceM]);
  assert.equal((await trips.get(id)).healthWritten, true);
  await trips.remove([id]);
  assert.deepEqual(await written(), []);
  assert.equal((await trips.get(id)).healthWritten, false);
  await trips.restore([id]);
  assert.deepEqual(await written(), [id]);
});

test('trips from a file, the cloud or an archive are never written, restored or repaired', async (t) => {
  const { add, trips, written } = await setUp(t);
  for (const fields of [{ source: 'imported' }, { origin: 'cloud' }, { origin: 'archive' }]) {
    const trip = await add(fields);
    await add({ source: trip.source, replaces: [trip] });
    await trips.restore([trip.id]);
  }
  assert.deepEqual(await written(), []);
});

test('the sample follows a repair', async (t) => {
  const { add, written } = await setUp(t);
  const original = await add();
  await written();
  const trimmed = await add({ ride: { points: 300 }, replaces: [original] });
  assert.deepEqual(await written(), [trimmed.id]);
});

test('a rebuild of the figures corrects the samples that there are, and adds none', async (t) => {
  const { add, health, rebuild, store, trips, written } = await setUp(t, { isOn: false });
  await add();
  await health.turnOn();
  const [kept, deleted] = [await add({ ride: { seed: 2 } }), await add({ ride: { seed: 3 } })];
  await trips.remove([deleted.id]);
  await rebuild();
  assert.deepEqual(await written(), [kept.id]);
  assert.equal(store.samples.get(kept.id).distanceM, kept.distanceM);
  await trips.restore([deleted.id]);
  await written();
  assert.equal(store.samples.get(deleted.id).distanceM, deleted.distanceM);
});

test('a correction that is still waiting when sync is turned off leaves the sample as it is', async (t) => {
  const { add, health, rebuild, store, written } = await setUp(t);
  const { id } = await add();
  await written();
  store.current = 'refused';
  await rebuild();
  await written();
  store.current = 'granted';
  await health.turnOff();
  assert.deepEqual(await written(), [id]);
  assert.equal(store.samples.get(id).distanceM, 1000);
});

test('sync stays off unless permission is given', async (t) => {
  const { add, health, settings, store, written } = await setUp(t, { isOn: false });
  for (const access of ['refused', 'outdated', 'absent']) {
    store.current = store.answer = access;
    assert.equal(await health.turnOn(), access);
    assert.equal(settings.current().healthSync, false);
  }
  await add();
  Object.assign(store, { current: 'refused', answer: 'granted' });
  assert.equal(await health.turnOn(), 'granted');
  assert.deepEqual(await written(), []);
});

test('deleting removes a sample after sync is turned off', async (t) => {
  const { add, health, trips, written } = await setUp(t);
  const { id } = await add();
  await written();
  await health.turnOff();
  assert.deepEqual(await written(), [id]);
  await trips.remove([id]);
  assert.deepEqual(await written(), []);
});

test('while permission is withdrawn, writes and removals wait, even past the erasing of their trip', async (t) => {
  const { add, outbox, store, trips, written } = await setUp(t);
  const old = await add();
  await written();
  store.current = 'refused';
  const fresh = await add();
  await trips.remove([old.id]);
  await trips.erase([old.id]);
  assert.deepEqual(await written(), [old.id]);
  store.current = 'granted';
  await outbox.wakeAll();
  assert.deepEqual(await written(), [fresh.id]);
});

test('a write that is still waiting when sync is turned off never happens', async (t) => {
  const { add, health, store, written } = await setUp(t);
  store.current = 'refused';
  await add();
  await health.turnOff();
  await health.turnOn();
  assert.deepEqual(await written(), []);
});

test('a failing store never blocks saving, and is tried again', async (t) => {
  const { add, clock, store, written } = await setUp(t);
  const { write } = store;
  store.write = () => Promise.reject(new Error('Protected health data is inaccessible'));
  const { id } = await add();
  assert.deepEqual(await written(), []);
  store.write = write;
  clock.advance(5000);
  assert.deepEqual(await written(), [id]);
});

test('a trip that is deleted and erased while its sample is being written leaves none', async (t) => {
  const { add, store, trips, written } = await setUp(t);
  const { write } = store;
  store.write = async (sample) => {
    await trips.remove([sample.tripId]);
    await trips.erase([sample.tripId]);
    return write(sample);
  };
  await add();
  assert.deepEqual(await written(), []);
});

test('a drive has a sample only while its rider says that it was ridden', async (t) => {
  const { add, trips, written } = await setUp(t);
  const { id } = await add({ ride: { speedMps: 28, points: 900 } });
  assert.deepEqual(await written(), []);
  await trips.remove([id]);
  await trips.restore([id]);
  assert.deepEqual(await written(), []);
  await trips.edit(id, { isConfirmedRide: true });
  assert.deepEqual(await written(), [id]);
  await trips.edit(id, { isConfirmedRide: false });
  assert.deepEqual(await written(), []);
});

test('another sport has no sample, but a ride that is only out of the totals keeps it', async (t) => {
  const { add, trips, written } = await setUp(t);
  const { id } = await add();
  await trips.edit(id, { inTotals: false });
  assert.deepEqual(await written(), [id]);
  await trips.edit(id, { sport: 'walking' });
  assert.deepEqual(await written(), []);
  await trips.edit(id, { sport: 'cycling' });
  assert.deepEqual(await written(), [id]);
  await trips.remove([id]);
  for (const sport of ['running', 'cycling']) await trips.edit(id, { sport });
  assert.deepEqual(await written(), []);
});
