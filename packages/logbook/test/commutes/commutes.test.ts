import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceBetweenM, offsetByM } from '@bike/core/geo/distance';
import { pointAt } from '@bike/core/track/track';
import { defaultTripName } from '../../src/places/default-name.ts';
import { HOME, nameHomeAndWork, rideBetween, WORK } from '../support/between.ts';
import { openDevice, tripDraft } from '../support/device.ts';
import { openCloud, settle } from '../support/riders.ts';

const LAKE = { lat: 52.44, lon: 13.2 };

function unnamed(from, to, day = 0, fields = {}) {
  const ride = rideBetween(from, to, { day });
  const name = defaultTripName('Berlin, Germany', ride.track.timeMs[0], 'Europe/Berlin', 'en-GB');
  return tripDraft({ name, ride, ...fields });
}
const labelsOf = async ({ trips }, { id }) => {
  const { name, tags } = await trips.get(id);
  return [name, ...tags];
};

test('old and new rides between named places file themselves, and typed names stay', async (t) => {
  const { logbook } = await openDevice(t);
  const { trips, commutes, outbox } = logbook;
  const added = [];
  for (const draft of [
    unnamed(offsetByM(HOME, 150, 100), WORK),
    unnamed(WORK, HOME, 1, { name: 'Evening Ride', source: 'imported' }),
    unnamed(HOME, WORK, 2, { name: 'First snow', tags: ['commute'] }),
    unnamed(HOME, LAKE, 3),
    unnamed(HOME, WORK, 4, { isIndoor: true }),
    unnamed(HOME, WORK, 5, { kind: 'route' }),
  ])
    added.push(await trips.add(draft));
  const before = await Promise.all(added.map((trip) => labelsOf(logbook, trip)));
  const [mostVisited] = await commutes.frequentEnds();
  assert.ok(distanceBetweenM(mostVisited, HOME) < 10 && mostVisited.rides === 4);

  await nameHomeAndWork(logbook);
  assert.deepEqual(await Promise.all(added.map((trip) => labelsOf(logbook, trip))), [
    ['To work', 'Commute'],
    ['Back home', 'Commute'],
    ...before.slice(2),
  ]);
  const later = await trips.add(unnamed(HOME, WORK, 6));
  await outbox.idle();
  assert.deepEqual(await labelsOf(logbook, later), ['To work', 'Commute']);

  await trips.edit(later.id, { name: 'Late again', tags: [] });
  const work = commutes.places().find(({ name }) => name === 'Work');
  await commutes.name({ ...work, name: 'Workshop' });
  await outbox.idle();
  assert.deepEqual(await labelsOf(logbook, later), ['Late again']);

  await commutes.forget(work.id);
  await outbox.idle();
  assert.deepEqual(await Promise.all(added.map((trip) => labelsOf(logbook, trip))), before);
});

test('a ride that awaits its rebuild is filed too', async (t) => {
  const { logbook, ports } = await openDevice(t);
  const trip = await logbook.trips.add(unnamed(HOME, WORK));
  await ports.sql.query('update trips set end_lat = null, end_lon = null', []);
  await nameHomeAndWork(logbook);
  assert.deepEqual(await labelsOf(logbook, trip), ['To work', 'Commute']);
});

test('no share names a place, also after a split, with words added, or once the place is forgotten', async (t) => {
  const { logbook } = await openDevice(t);
  const { trips, sharing, repair, commutes, outbox } = logbook;
  const draft = unnamed(HOME, WORK);
  const { id } = await trips.add(draft);
  await nameHomeAndWork(logbook);
  const sharedAs = async (tripId) => (await sharing.preview(tripId, true)).ride.document.name;
  assert.equal(await sharedAs(id), draft.name);

  await trips.edit(id, { name: 'To work in the rain' });
  const [first] = await repair.applyTo(id, { type: 'split', at: 80 });
  await outbox.idle();
  assert.deepEqual(await labelsOf(logbook, first), ['To work in the rain (1)', 'Commute']);
  for (const place of commutes.places()) await commutes.forget(place.id);
  await outbox.idle();
  assert.equal(await sharedAs(first.id), draft.name);
});

test('a name typed on another device wins over a later filing, and both keep their tags', async (t) => {
  const cloud = await openCloud(t);
  const [a, b] = [await cloud.device(), await cloud.device()];
  const trip = await a.logbook.trips.add(unnamed(HOME, WORK));
  await a.logbook.backup.sync.backUpAll();
  await settle(a);
  await b.logbook.backup.sync.restore();
  await settle(b);

  b.clock.advance(1000);
  await b.logbook.trips.edit(trip.id, { name: 'First snow', tags: ['Winter'] });
  await settle(b);
  a.clock.advance(3_600_000);
  await nameHomeAndWork(a.logbook);
  await settle(a, b, a, b);
  for (const { logbook } of [a, b]) {
    assert.deepEqual(await labelsOf(logbook, trip), ['First snow', 'Commute', 'Winter']);
    assert.equal(logbook.commutes.places().length, 2);
    assert.deepEqual(await logbook.trips.deletedIds(), []);
  }
});

test('Stop suggests the commute, and the chosen bike, tags and note last through a kill', async (t) => {
  const device = await openDevice(t);
  await nameHomeAndWork(device.logbook);
  const { track } = rideBetween(HOME, WORK, { startMs: device.clock.nowMs() + 1000 });
  await device.logbook.recording.start();
  await device.logbook.recording.playBack(
    Array.from({ length: track.length }, (_, i) => ({ ...pointAt(track, i), accuracyM: 5, speedMps: 6 })),
  );
  device.clock.advance(track.length * 5000);
  await device.logbook.recording.stop();
  const { defaultName, labels } = await device.logbook.recording.summary();
  assert.deepEqual([defaultName, labels], ['To work', { bike: null, tags: ['Commute'], notes: '' }]);

  await device.logbook.recording.setDraftLabels({ bike: 'Brompton', notes: 'Flat tyre' });
  await device.logbook.recording.setDraftLabels({ tags: ['Rain'] });
  const logbook = await device.relaunch();
  const { id } = await logbook.recording.save(defaultName);
  await logbook.outbox.idle();
  const { name, bike, tags, notes } = await logbook.trips.get(id);
  assert.deepEqual([name, bike, tags, notes], ['To work', 'Brompton', ['Rain'], 'Flat tyre']);
  assert.match((await logbook.sharing.preview(id, true)).ride.document.name, /^Berlin, Germany/);
});

test('a ride that goes on from a named place after Stop is not saved as a ride to it', async (t) => {
  const device = await openDevice(t);
  const { recording, trips, outbox } = device.logbook;
  await nameHomeAndWork(device.logbook);
  async function rideTo(from, to) {
    const { track } = rideBetween(from, to, { startMs: device.clock.nowMs() });
    await recording.playBack(
      Array.from({ length: track.length }, (_, i) => ({ ...pointAt(track, i), accuracyM: 5, speedMps: 6 })),
    );
    device.clock.advance(track.length * 5000);
  }
  await recording.start();
  await rideTo(HOME, WORK);
  await recording.stop();
  const { defaultName } = await recording.summary();
  await rideTo(WORK, offsetByM(WORK, 2000, 0));
  const { id } = await recording.save(defaultName, { until: 'now' });
  await outbox.idle();
  const { name, tags } = await trips.get(id);
  assert.deepEqual([defaultName, name.split(',')[0], tags], ['To work', 'Berlin', []]);
});
