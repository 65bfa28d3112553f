import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@bike/core/time/durations';
import { tripKey } from '@bike/protocol/keys';
import { textOf } from '../../../src/backup/client/cloud-store.ts';
import { testClock, TEST_NOW_MS } from '../../support/clock.ts';
import { tripDraft } from '../../support/device.ts';
import { allTrips, liveTrips, openCloud, settle } from '../../support/riders.ts';
import { get, kindsInCloud, mediaItem, openPair, storeOf, userOf } from '../../support/synced-pair.ts';

test('a restored trip equals the original, and its photo opens', async (t) => {
  const { a, b, trip } = await openPair(t, { kinds: ['photo'] });
  assert.deepEqual(await get(b, trip), { ...trip, cloudState: 'synced' });
  assert.deepEqual(await b.logbook.trips.ride(trip.id), await a.logbook.trips.ride(trip.id));
  const [item] = await b.logbook.trips.media(trip.id);
  assert.deepEqual(
    await (await b.logbook.media.openOriginal(item)).read(0, 9999),
    new Uint8Array(2000).fill(7),
  );
});

test('a trip object holds no device-local value, takes under 30 bytes a point, and follows its media', async (t) => {
  const { a, trip } = await openPair(t, { kinds: ['photo'] });
  const text = await textOf((await storeOf(a).getObject(tripKey(userOf(a), trip.id))).chunks);
  assert.doesNotMatch(text, /assetId|filePath|cloudState|health/);
  assert.ok(text.length / trip.pointCount < 30);
  assert.deepEqual(
    a.ports.http.requests.filter((line) => line.startsWith('PUT')).map((line) => line.split('/')[5]),
    ['media', 'trips'],
  );
});

test('offline, an upload stays local through a kill, and syncs on reconnect', async (t) => {
  const device = await (await openCloud(t)).device();
  const trip = await device.logbook.trips.add(tripDraft());
  device.ports.network.set('offline');
  await device.logbook.backup.sync.upload(trip.id);
  await device.relaunch();
  await settle(device);
  assert.equal((await get(device, trip)).cloudState, 'local');
  const synced = new Promise((resolve) =>
    device.logbook.changes.subscribe(
      async () => (await get(device, trip)).cloudState === 'synced' && resolve(),
    ),
  );
  device.ports.network.set('unmetered');
  await synced;
});

test('with nothing changed, sync makes one request', async (t) => {
  const { a, b } = await openPair(t, { kinds: ['photo'] });
  await a.logbook.settings.update({ units: 'imperial' });
  await settle(a, b, a);
  a.ports.http.requests.length = 0;
  await settle(a);
  assert.deepEqual(a.ports.http.requests, ['GET /cloud/objects']);
});

for (const order of ['newer first', 'older first']) {
  test(`of two edits the newer wins, and the other is in Recently deleted (${order})`, async (t) => {
    const { a, b, trip } = await openPair(t);
    for (const [device, name] of [
      [a, 'Older'],
      [b, 'Newer'],
    ]) {
      device.ports.network.set('offline');
      device.clock.advance(name === 'Older' ? 1000 : 2000);
      await device.logbook.trips.edit(trip.id, { name });
    }
    const [first, second] = order === 'newer first' ? [b, a] : [a, b];
    for (const device of [first, second, first]) {
      device.ports.network.set('unmetered');
      await settle(device);
    }
    assert.deepEqual([(await get(a, trip)).name, (await get(b, trip)).name], ['Newer', 'Newer']);
    const losers = (await allTrips(second)).filter((each) => each.deletedBecause === 'conflict');
    assert.deepEqual(
      losers.map((each) => each.name),
      ['Older'],
    );
  });
}

test('an edit on a device whose clock is a day behind still follows the one before', async (t) => {
  const { a, b, trip } = await openPair(t, { second: { clock: testClock(TEST_NOW_MS - DAY_MS) } });
  await b.logbook.trips.edit(trip.id, { bike: 'Tourer' });
  await settle(b, a);
  assert.deepEqual(
    (await allTrips(a)).map((each) => each.bike),
    ['Tourer'],
  );
});

test('a deletion beats a later edit elsewhere, and only a restore brings the trip back, with its photo', async (t) => {
  const { cloud, a, b, trip } = await openPair(t, { kinds: ['photo'] });
  b.ports.network.set('offline');
  await a.logbook.trips.remove([trip.id]);
  await settle(a);
  assert.deepEqual(await kindsInCloud(a), ['trips']);
  b.clock.advance(DAY_MS);
  await b.logbook.trips.edit(trip.id, { name: 'Too late' });
  b.ports.network.set('unmetered');
  await settle(b, a);
  assert.deepEqual([await liveTrips(a), (await get(b, trip)).deletedBecause], [[], 'deletedElsewhere']);
  assert.deepEqual(await kindsInCloud(a), ['trips']);

  await a.logbook.trips.erase([trip.id]);
  await b.logbook.trips.restore([trip.id]);
  await settle(b, a);
  assert.equal((await get(a, trip)).name, 'Too late');
  assert.deepEqual(await kindsInCloud(await cloud.device()), ['media', 'trips']);
});

test('Remove from cloud empties the server, and every device keeps its copy as local', async (t) => {
  const { a, b, trip } = await openPair(t, { kinds: ['photo', 'video'] });
  await b.logbook.backup.sync.removeFromCloud(trip.id);
  await settle(b, a, b);
  assert.deepEqual(await kindsInCloud(a), []);
  for (const device of [a, b])
    assert.deepEqual(
      (await liveTrips(device)).map((each) => each.cloudState),
      ['local'],
    );
});

test('a detached item leaves the cloud only when no other trip there names it', async (t) => {
  const { a, b, trip, media } = await openPair(t, { kinds: ['photo'] });
  const twin = await a.logbook.trips.add(tripDraft({ media }));
  await a.logbook.backup.sync.upload(twin.id);
  await settle(a);
  await b.logbook.media.detach(trip.id, media[0].id);
  await settle(b, a);
  assert.deepEqual(
    [await a.logbook.trips.media(trip.id), await kindsInCloud(a)],
    [[], ['media', 'trips', 'trips']],
  );
  await a.logbook.media.detach(twin.id, media[0].id);
  await settle(a);
  assert.deepEqual(await kindsInCloud(a), ['trips', 'trips']);
});

test('videos wait for Wi-Fi both ways, and the cloud keeps one until a device has it', async (t) => {
  const { a, b } = await openPair(t);
  for (const device of [a, b]) device.ports.network.set('metered');
  const trip = await a.logbook.trips.add(tripDraft({ media: [await mediaItem(a, 'video')] }));
  await a.logbook.backup.sync.upload(trip.id);
  await settle(a);
  assert.equal(await a.logbook.backup.sync.statuses().of(trip.id), 'wifi');
  await a.logbook.settings.update({ videosOnMobileData: true });
  await settle(a, b);
  assert.equal(b.logbook.backup.sync.activity().report.videosWaiting, 1);

  await b.logbook.backup.sync.removeFromCloud(trip.id);
  await settle(b);
  assert.deepEqual(await kindsInCloud(b), ['media', 'trips']);
  b.ports.network.set('unmetered');
  await settle(b);
  assert.deepEqual(await kindsInCloud(b), ['trips']);
  assert.equal(
    (await b.logbook.media.openOriginal((await b.logbook.trips.media(trip.id))[0])).sizeBytes,
    2000,
  );
});

test('a full quota is an error that does not retry by itself', async (t) => {
  const device = await (await openCloud(t, { quotaBytes: 20_000 })).device();
  const trip = await device.logbook.trips.add(
    tripDraft({ media: [await mediaItem(device, 'photo', 30_000)] }),
  );
  await device.logbook.backup.sync.upload(trip.id);
  await settle(device);
  assert.deepEqual(
    [(await get(device, trip)).cloudState, await device.logbook.backup.sync.statuses().of(trip.id)],
    ['error', 'quota'],
  );
  device.ports.http.requests.length = 0;
  device.clock.advance(DAY_MS);
  await settle(device);
  assert.deepEqual(device.ports.http.requests, ['GET /cloud/objects']);
});

test('restore takes the newest first, and a damaged or newer object stops nothing else', async (t) => {
  const cloud = await openCloud(t);
  const a = await cloud.device();
  const trips = [];
  for (const day of [2, 0, 4, 1, 3])
    trips[day] = await a.logbook.trips.add(tripDraft({ ride: { startMs: TEST_NOW_MS + day * DAY_MS } }));
  await a.logbook.backup.sync.backUpAll();
  await settle(a);
  const spoil = (trip, text) =>
    storeOf(a).putObject(tripKey(userOf(a), trip.id), new TextEncoder().encode(text.padEnd(500)));
  await spoil(trips[3], '{"version":1,"lifeCount":0,"trip":{"name":');
  await spoil(trips[1], '{"version":3}');

  const b = await cloud.device();
  await b.logbook.backup.sync.restore();
  await b.logbook.outbox.idle();
  assert.deepEqual(
    (await b.ports.sql.query('select id from trips order by rowid')).flat(),
    [4, 2, 0].map((day) => trips[day].id),
  );
  assert.deepEqual(b.logbook.backup.sync.activity().report, {
    fetched: 3,
    damaged: 1,
    newer: 1,
    restorable: 0,
    restorableMedia: 0,
    videosWaiting: 0,
    mediaLeftOut: 0,
  });

  // Neither is written over, unless the rider gives up the damaged one.
  const { sync } = a.logbook.backup;
  const spoiled = [trips[3].id, trips[1].id];
  for (const id of spoiled) await a.logbook.trips.edit(id, { name: 'Edited' });
  await sync.backUpAll();
  await settle(a, b);
  assert.deepEqual(await sync.statuses().counts(), { synced: 3, damaged: 1, unreadable: 1 });
  assert.equal((await liveTrips(b)).length, 3);
  for (const id of spoiled) await sync.replaceDamaged(id);
  await settle(a, b);
  assert.deepEqual(await sync.statuses().counts(), { synced: 4, unreadable: 1 });
  assert.equal((await liveTrips(b)).length, 4);
});

test('a backup and a restore can each be cancelled part-way, and taken up again', async (t) => {
  const cloud = await openCloud(t);
  const [a, b] = [await cloud.device(), await cloud.device()];
  for (let seed = 0; seed < 5; seed++) await a.logbook.trips.add(tripDraft({ ride: { seed } }));
  const cancelAtThird = (device, cancel) => {
    let seen = 0;
    device.ports.http.around = async (send, line) => {
      if (line.includes('/trips/') && ++seen === 3) await cancel();
      return send();
    };
  };
  cancelAtThird(a, a.logbook.backup.sync.cancelBackup);
  await a.logbook.backup.sync.backUpAll();
  await settle(a, a);
  assert.deepEqual(await a.logbook.backup.sync.statuses().counts(), { local: 3, synced: 2 });
  await a.logbook.backup.sync.backUpAll();
  await settle(a);

  cancelAtThird(b, b.logbook.backup.sync.cancelRestore);
  await b.logbook.backup.sync.restore();
  await settle(b, b);
  assert.deepEqual([(await liveTrips(b)).length, b.logbook.backup.sync.activity().report.restorable], [2, 3]);
  await b.logbook.backup.sync.restore();
  await settle(b);
  assert.equal((await liveTrips(b)).length, 5);
});

test('new trips go up by themselves once the rider says so, and a repair goes where its original was', async (t) => {
  const { a, b, trip } = await openPair(t);
  const { trips } = a.logbook;
  await trips.add(tripDraft({ name: 'Unasked' }));
  await a.logbook.repair.applyTo(trip.id, { type: 'split', at: 300 });
  await a.logbook.backup.sync.setBacksUpNew(true);
  await trips.add(tripDraft({ name: 'Automatic' }));
  await settle(a, b);
  const names = (await liveTrips(b)).map((each) => each.name);
  assert.deepEqual([names.length, names.includes('Automatic'), names.includes('Unasked')], [3, true, false]);
  assert.notEqual((await get(b, trip)).deletedAtMs, null);
});

test('settings merge one by one, hidden areas from both devices are kept, and health sync stays put', async (t) => {
  const { a, b } = await openPair(t);
  const area = (id) => ({ id, lat: 52.5, lon: 13.4, radiusM: 500 });
  for (const device of [a, b]) device.ports.network.set('offline');
  await a.logbook.settings.update({ units: 'imperial', healthSync: true, hiddenAreas: [area('home')] });
  await b.logbook.settings.update({ lineWidth: 9, hiddenAreas: [area('work')] });
  for (const device of [a, b, a]) {
    device.ports.network.set('unmetered');
    await settle(device);
  }
  const merged = {
    ...a.logbook.settings.current(),
    units: 'imperial',
    lineWidth: 9,
    hiddenAreas: [area('home'), area('work')],
  };
  assert.deepEqual(
    [a.logbook.settings.current(), b.logbook.settings.current()],
    [merged, { ...merged, healthSync: false }],
  );

  await b.logbook.settings.update({ hiddenAreas: [area('work')] });
  await settle(b, a);
  assert.deepEqual(a.logbook.settings.current().hiddenAreas, [area('work')]);
});
