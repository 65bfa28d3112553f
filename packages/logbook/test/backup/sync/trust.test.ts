import assert from 'node:assert/strict';
import { test } from 'node:test';
import { settingsKey, tripKey } from '@bike/protocol/keys';
import { textOf } from '../../../src/backup/client/cloud-store.ts';
import { tripDraft } from '../../support/device.ts';
import { allTrips, liveTrips, openCloud, settle } from '../../support/riders.ts';
import { get, kindsInCloud, mediaItem, openPair, storeOf, userOf } from '../../support/synced-pair.ts';

const OTHER = 'other@example.com';
const TRIM = { type: 'cut', ranges: [{ start: 0, end: 20 }] };
const syncOf = (device) => device.logbook.backup.sync;
const countsOn = (device) => syncOf(device).statuses().counts();
const mediaIdsOf = async (device, trip) => (await device.logbook.trips.media(trip.id)).map(({ id }) => id);

/** Both devices work offline, and then reconnect, `first` before `second`. */
async function apart([first, second], work) {
  for (const device of [first, second]) device.ports.network.set('offline');
  await work();
  for (const device of [first, second, first, second]) {
    device.ports.network.set('unmetered');
    await settle(device);
  }
}

async function switchAccount(cloud, device, email) {
  await device.logbook.backup.account.signOut();
  await cloud.signIn(device, email);
}

test('notes and a photo from one device, and a later bike from another, are all kept', async (t) => {
  const { a, b, trip } = await openPair(t);
  const photo = await mediaItem(a);
  await apart([a, b], async () => {
    await a.logbook.trips.edit(trip.id, { notes: 'Tailwind', attach: [photo] });
    b.clock.advance(60_000);
    await b.logbook.trips.edit(trip.id, { bike: 'Tourer' });
  });
  for (const device of [a, b]) {
    const found = (await allTrips(device)).map(({ notes, bike }) => [notes, bike]);
    assert.deepEqual([found, await mediaIdsOf(device, trip)], [[['Tailwind', 'Tourer']], [photo.id]]);
  }
});

for (const how of ['signed out', 'another account']) {
  test(`a trip that is erased here comes back with Restore (${how})`, async (t) => {
    const { cloud, a, b, trip } = await openPair(t, { kinds: ['photo'] });
    assert.deepEqual(await syncOf(a).reachOfDeleting([trip.id]), { deleted: 1, kept: 0 });
    await (how === 'signed out' ? a.logbook.backup.account.signOut() : switchAccount(cloud, a, OTHER));
    assert.deepEqual(await syncOf(a).reachOfDeleting([trip.id]), { deleted: 0, kept: 1 });
    await a.logbook.trips.remove([trip.id]);
    await a.logbook.trips.erase([trip.id]);
    await switchAccount(cloud, a);
    assert.deepEqual([await liveTrips(a), syncOf(a).activity().report.restorable], [[], 1]);
    await syncOf(a).restore();
    await settle(a, b);
    for (const device of [a, b]) assert.deepEqual(await countsOn(device), { synced: 1 });
    assert.ok(await a.logbook.media.openOriginal((await a.logbook.trips.media(trip.id))[0]));
  });
}

test('a deletion spares a version that its device had not seen', async (t) => {
  const { a, b, trip } = await openPair(t);
  await apart([b, a], async () => {
    await b.logbook.trips.edit(trip.id, { notes: 'Worth keeping' });
    await a.logbook.trips.remove([trip.id]);
    await a.logbook.trips.erase([trip.id]);
  });
  for (const device of [a, b])
    assert.deepEqual(
      (await liveTrips(device)).map(({ notes }) => notes),
      ['Worth keeping'],
    );
});

test('Back up all passes over a removed trip, and an old deletion does not follow its new upload', async (t) => {
  const { a, b, trip } = await openPair(t);
  await syncOf(a).removeFromCloud(trip.id);
  await settle(a, b);
  for (const device of [a, b]) await syncOf(device).backUpAll();
  await settle(a, b);
  assert.deepEqual([await kindsInCloud(a), await countsOn(b)], [[], { removed: 1 }]);
  await a.logbook.trips.remove([trip.id]);
  await syncOf(b).upload(trip.id);
  await settle(b, a, b);
  assert.deepEqual(await countsOn(b), { synced: 1 });
});

test('Remove from cloud leaves a video there until the other device has it', async (t) => {
  const { a, b, trip } = await openPair(t);
  b.ports.network.set('metered');
  await a.logbook.trips.edit(trip.id, { attach: [await mediaItem(a, 'video')] });
  await settle(a, b);
  await syncOf(a).removeFromCloud(trip.id);
  await settle(a, a);
  assert.deepEqual(await kindsInCloud(a), ['media']);
  b.ports.network.set('unmetered');
  await settle(b, a);
  assert.ok(await b.logbook.media.openOriginal((await b.logbook.trips.media(trip.id))[0]));
  assert.deepEqual(await kindsInCloud(a), []);
});

test('a track goes up at once while its video waits for Wi-Fi', async (t) => {
  const a = await (await openCloud(t)).device();
  a.ports.network.set('metered');
  await a.logbook.trips.add(tripDraft({ media: [await mediaItem(a, 'video')] }));
  await syncOf(a).backUpAll();
  await settle(a);
  assert.deepEqual([await kindsInCloud(a), await countsOn(a)], [['trips'], { wifi: 1 }]);
  a.ports.network.set('unmetered');
  await settle(a);
  assert.deepEqual([await kindsInCloud(a), await countsOn(a)], [['media', 'trips'], { synced: 1 }]);
});

test('a trip that the server has lost goes up again by itself', async (t) => {
  const { a, trip } = await openPair(t, { kinds: ['photo'] });
  for (const { key } of await storeOf(a).list(`users/${userOf(a)}/`)) await storeOf(a).delete(key);
  await settle(a);
  assert.deepEqual([await kindsInCloud(a), (await get(a, trip)).cloudState], [['media', 'trips'], 'synced']);
});

test('settings that cannot be read are not written over', async (t) => {
  const { a } = await openPair(t);
  await storeOf(a).putObject(settingsKey(userOf(a)), new TextEncoder().encode('sealed'));
  await a.logbook.settings.update({ lineWidth: 9 });
  await settle(a);
  assert.equal(await textOf((await storeOf(a).getObject(settingsKey(userOf(a)))).chunks), 'sealed');
});

test('hidden areas, removed ones too, stay with their account, and another cannot remove them', async (t) => {
  const { cloud, a } = await openPair(t);
  const { settings } = a.logbook;
  const [home, old] = ['home', 'old'].map((id) => ({ id, lat: 52.5, lon: 13.4, radiusM: 500 }));
  await settings.update({ hiddenAreas: [home, old] });
  await settings.update({ hiddenAreas: [home] });
  await switchAccount(cloud, a, OTHER);
  await settings.update({ lineWidth: 9 });
  await syncOf(a).backUpAll();
  await settle(a);
  const text = await textOf((await storeOf(a).getObject(settingsKey(userOf(a)))).chunks);
  assert.deepEqual(
    JSON.parse(text).entries.map(({ key }) => key),
    ['lineWidth'],
  );
  await assert.rejects(settings.update({ hiddenAreas: [] }), { code: 'area-of-other-account' });
  assert.deepEqual(settings.current().hiddenAreas, [home]);
});

test('a file imported on two devices counts once, with what each rider added', async (t) => {
  const cloud = await openCloud(t);
  const [a, b] = [await cloud.device(), await cloud.device()];
  for (const device of [a, b]) await syncOf(device).setBacksUpNew(true);
  await settle(a, b);
  await apart([a, b], async () => {
    for (const [device, edit] of [
      [a, { notes: 'Rain' }],
      [b, { bike: 'Tourer' }],
    ]) {
      const { id } = await device.logbook.trips.add(tripDraft({ source: 'imported' }));
      await device.logbook.trips.edit(id, edit);
    }
  });
  for (const device of [a, b])
    assert.deepEqual(
      (await liveTrips(device)).map(({ notes, bike }) => [notes, bike]),
      [['Rain', 'Tourer']],
    );
});

test('of two repairs of one trip the later stays', async (t) => {
  const { a, b, trip } = await openPair(t);
  let later;
  await apart([b, a], async () => {
    await a.logbook.repair.applyTo(trip.id, { type: 'split', at: 300 });
    b.clock.advance(1000);
    [later] = await b.logbook.repair.applyTo(trip.id, TRIM);
  });
  for (const device of [a, b])
    assert.deepEqual(
      (await liveTrips(device)).map(({ id }) => id),
      [later.id],
    );
});

for (const order of ['repair first', 'edit first']) {
  test(`an edit to a trip that another device repairs reaches the result (${order})`, async (t) => {
    const { a, b, trip } = await openPair(t);
    const photo = await mediaItem(b);
    await apart(order === 'repair first' ? [a, b] : [b, a], async () => {
      await a.logbook.repair.applyTo(trip.id, TRIM);
      await b.logbook.trips.edit(trip.id, { notes: 'Tailwind', attach: [photo] });
    });
    for (const device of [a, b]) {
      const [result, ...others] = await liveTrips(device);
      assert.deepEqual(
        [result.pointCount, result.notes, await mediaIdsOf(device, result), others],
        [trip.pointCount - 20, 'Tailwind', [photo.id], []],
      );
    }
  });
}

test('a second copy that the rider added beside the first stays on every device', async (t) => {
  const { a, b, trip } = await openPair(t);
  await a.logbook.trips.add({
    ...(await a.logbook.trips.whole(trip.id)),
    id: undefined,
    identity: undefined,
  });
  await syncOf(a).backUpAll();
  await settle(a, b, a);
  for (const device of [a, b]) assert.deepEqual(await countsOn(device), { synced: 2 });
});

test('a refused trip gives its photos’ room back', async (t) => {
  const a = await (await openCloud(t, { quotaBytes: 20_000 })).device();
  await a.logbook.trips.add(tripDraft({ media: [await mediaItem(a, 'photo', 19_000)] }));
  await syncOf(a).backUpAll();
  await settle(a);
  assert.deepEqual([await countsOn(a), await kindsInCloud(a)], [{ quota: 1 }, []]);
});

test('after the account is deleted elsewhere nothing is Synced, and the trips are free for a new one', async (t) => {
  const { cloud, a, b, trip } = await openPair(t);
  await b.logbook.backup.account.deleteAccount();
  await settle(a);
  await a.relaunch();
  assert.deepEqual([await countsOn(a), (await get(a, trip)).cloudState], [{ unconfirmed: 1 }, 'error']);
  await cloud.signIn(a);
  assert.deepEqual(await countsOn(a), { local: 1 });
});

test('a new phone counts the trips that wait, and Restore claims nothing before the server answers', async (t) => {
  const { cloud, b } = await openPair(t);
  assert.equal(syncOf(await cloud.device()).activity().report.restorable, 1);
  b.ports.http.around = () => Promise.reject(new TypeError('No answer.'));
  await syncOf(b).restore();
  assert.equal(syncOf(b).activity().report, null);
});

test('signing out offline ends the session later, and a ride saved meanwhile is backed up', async (t) => {
  const { cloud, a, b } = await openPair(t);
  await syncOf(a).setBacksUpNew(true);
  a.ports.network.set('offline');
  const { refreshToken } = JSON.parse(await a.ports.secrets.read());
  await a.logbook.backup.account.signOut();
  assert.ok(!JSON.stringify(await a.ports.sql.query('SELECT * FROM outbox')).includes(refreshToken));
  const ride = await a.logbook.trips.add(tripDraft({ ride: { startMs: 1e12 } }));
  await a.relaunch();
  a.ports.network.set('unmetered');
  await a.logbook.resume();
  assert.equal((await b.logbook.backup.devices.list()).length, 1);
  assert.equal(await a.ports.endedSessions.read(), '{}');
  await cloud.signIn(a);
  assert.ok(await storeOf(a).getObject(tripKey(userOf(a), ride.id)));
});

test('a ride that was saved and split while signed out is backed up as its parts', async (t) => {
  const { cloud, a } = await openPair(t);
  await syncOf(a).setBacksUpNew(true);
  await a.logbook.backup.account.signOut();
  const ride = await a.logbook.trips.add(tripDraft({ ride: { startMs: 1e12 } }));
  const parts = await a.logbook.repair.applyTo(ride.id, { type: 'split', at: ride.pointCount >> 1 });
  await cloud.signIn(a);
  for (const { id } of parts) assert.equal(await syncOf(a).statuses().of(id), 'synced');
  assert.equal(await storeOf(a).getObject(tripKey(userOf(a), ride.id)), null);
});

test('a merged ride keeps its typed name when one device trims it and another undoes the merge', async (t) => {
  const { a, b, trip } = await openPair(t);
  await syncOf(a).setBacksUpNew(true);
  a.clock.advance(1000);
  const later = await a.logbook.trips.add(
    tripDraft({ ride: { seed: 2, startMs: trip.endedAtMs + 3_600_000 } }),
  );
  await a.logbook.trips.edit(trip.id, { name: 'First' });
  const [merged] = await a.logbook.repair.apply(await a.logbook.repair.planMerge([trip.id, later.id]));
  await a.logbook.trips.edit(merged.id, { name: 'Typed' });
  await settle(a);
  await syncOf(b).syncNow();
  await settle(b);
  await apart([b, a], async () => {
    await a.logbook.repair.undo(merged.id);
    b.clock.advance(60_000);
    await b.logbook.repair.applyTo(merged.id, TRIM);
  });
  for (const device of [a, b])
    assert.deepEqual(
      (await liveTrips(device)).map(({ name }) => name),
      ['Typed'],
    );
});
