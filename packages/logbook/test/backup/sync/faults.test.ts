import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mediaKey, tripKey } from '@bike/protocol/keys';
import { textOf } from '../../../src/backup/client/cloud-store.ts';
import { TEST_NOW_MS } from '../../support/clock.ts';
import { tripDraft } from '../../support/device.ts';
import { liveTrips, openCloud, settle } from '../../support/riders.ts';
import { get, kindsInCloud, mediaItem, openPair, storeOf, userOf } from '../../support/synced-pair.ts';

const serverFault = async () => Response.json({ error: 'internal', message: 'Failed.' }, { status: 500 });
const silence = () => Promise.reject(new TypeError('No answer.'));
const reportOf = (device) => device.logbook.backup.sync.activity().report;
const put = (device, id, text) =>
  storeOf(device).putObject(tripKey(userOf(device), id), new TextEncoder().encode(text));

async function filesOn({ ports }) {
  return (await ports.sql.query('select id from media_items where file_path is not null')).length;
}

/** `a` has backed up trips with one item each, newest first, and `b` has yet to restore them. */
async function openBackup(t, count, kind = 'photo') {
  const cloud = await openCloud(t);
  const [a, b] = [await cloud.device(), await cloud.device()];
  const [trips, media] = [[], []];
  for (let i = 0; i < count; i++) {
    const startMs = TEST_NOW_MS - i * 1000;
    media.push({ ...(await mediaItem(a, kind)), takenAtMs: startMs });
    trips.push(await a.logbook.trips.add(tripDraft({ media: [media[i]], ride: { points: 20, startMs } })));
  }
  await a.logbook.backup.sync.backUpAll();
  await settle(a);
  return { a, b, trips, media };
}

for (const fault of [serverFault, silence]) {
  test(`a trip and a photo that fail hold up no other, and are retried (${fault.name})`, async (t) => {
    const { b, trips, media } = await openBackup(t, 3);
    b.ports.http.around = (send, line) =>
      line.includes(trips[0].id) || line.includes(media[1].id) ? fault() : send();
    await b.logbook.backup.sync.restore();
    await b.logbook.outbox.idle();
    assert.deepEqual([(await liveTrips(b)).length, await filesOn(b)], [2, 1]);
    assert.ok(b.logbook.backup.sync.activity().problem);

    b.ports.http.around = (send) => send();
    b.clock.advance(5_000);
    await b.logbook.outbox.idle();
    assert.deepEqual([(await liveTrips(b)).length, await filesOn(b)], [3, 3]);
  });
}

test('a restore gives up on a server that has gone silent', async (t) => {
  const { b } = await openBackup(t, 5);
  b.ports.http.around = (send, line) => (line.includes('/trips/') ? silence() : send());
  await b.logbook.backup.sync.restore();
  await b.logbook.outbox.idle();
  assert.equal(b.ports.http.requests.filter((line) => line.includes('/trips/')).length, 3);
});

test('videos stop when the Wi-Fi ends in the middle of a restore', async (t) => {
  const { b } = await openBackup(t, 3, 'video');
  b.ports.http.around = (send, line) => (line.includes('/media/') && b.ports.network.set('metered'), send());
  await b.logbook.backup.sync.restore();
  await settle(b);
  assert.deepEqual([await filesOn(b), reportOf(b).videosWaiting], [1, 2]);
});

test('a restore that is cancelled among the photos stays cancelled until the next', async (t) => {
  const { b, media } = await openBackup(t, 3);
  b.ports.http.around = async (send, line) => {
    if (line.includes(media[1].id)) await b.logbook.backup.sync.cancelRestore();
    return send();
  };
  await b.logbook.backup.sync.restore();
  await b.logbook.outbox.idle();
  b.ports.http.around = (send) => send();
  await settle(b, b);
  assert.deepEqual([await filesOn(b), reportOf(b).restorableMedia], [1, 2]);
  await b.logbook.backup.sync.restore();
  await settle(b);
  assert.equal(await filesOn(b), 3);
});

test('cancelling a backup does not end a restore', async (t) => {
  const { b } = await openBackup(t, 2);
  b.ports.http.around = async (send, line) => {
    if (!line.includes('/trips/')) return send();
    b.ports.http.around = (next) => next();
    await b.logbook.backup.sync.cancelBackup();
    return send();
  };
  await b.logbook.backup.sync.restore();
  await b.logbook.outbox.idle();
  assert.equal((await liveTrips(b)).length, 2);
});

test('a server that goes back to an older backup is brought up to date, even through a kill', async (t) => {
  const { a, trips } = await openBackup(t, 3);
  const [renamed, deleted, last] = trips;
  const objectOf = async ({ id }) => textOf((await storeOf(a).getObject(tripKey(userOf(a), id))).chunks);
  const backup = await Promise.all(trips.map(objectOf));
  await a.logbook.trips.edit(renamed.id, { name: 'Since the backup' });
  await a.logbook.trips.remove([deleted.id]);
  await settle(a);
  for (const [i, { id }] of trips.entries()) await put(a, id, backup[i]);

  const killed = a.logbook;
  a.ports.http.around = async (send, line) => {
    if (!line.includes(last.id)) return send();
    a.ports.http.around = (next) => next();
    await a.relaunch();
    return silence();
  };
  await killed.backup.sync.syncNow();
  await settle(a);
  assert.equal(JSON.parse(await objectOf(renamed)).trip.name, 'Since the backup');
  assert.equal(JSON.parse(await objectOf(deleted)).trip, null);
});

test('an upload that follows a removal whose reply was lost still goes up', async (t) => {
  const { a, trip } = await openPair(t, { kinds: ['photo'] });
  a.ports.http.around = (send) => send().then(silence);
  await a.logbook.backup.sync.removeFromCloud(trip.id);
  await a.logbook.outbox.idle();
  a.ports.http.around = (send) => send();
  await a.logbook.backup.sync.upload(trip.id);
  await settle(a);
  assert.deepEqual([(await get(a, trip)).cloudState, await kindsInCloud(a)], ['synced', ['media', 'trips']]);
});

test('a trip that was deleted long ago and comes back from an archive stays', async (t) => {
  const { cloud, a, trip } = await openPair(t);
  const archived = await a.logbook.trips.whole(trip.id);
  await a.logbook.trips.remove([trip.id]);
  await settle(a);
  const newPhone = await cloud.device();
  await newPhone.logbook.backup.sync.setBacksUpNew(true);
  await settle(newPhone);
  await newPhone.logbook.trips.add(archived);
  await settle(newPhone, a);
  for (const device of [newPhone, a])
    assert.deepEqual(
      (await liveTrips(device)).map((each) => each.cloudState),
      ['synced'],
    );
});

test('a copy from an archive that was edited and deleted here does not replace the cloud’s trip', async (t) => {
  const { cloud, a, trip } = await openPair(t);
  const newPhone = await cloud.device();
  const { trips, backup } = newPhone.logbook;
  const { sync } = backup;
  await trips.add({ ...(await a.logbook.trips.whole(trip.id)), name: 'Thrown away' });
  await trips.remove([trip.id]);
  await sync.restore();
  await settle(newPhone, a);
  for (const device of [newPhone, a])
    assert.deepEqual(
      (await liveTrips(device)).map((each) => each.name),
      [trip.name],
    );
});

test('a repair from another device uses the photo that is here already', async (t) => {
  const { a, b, trip } = await openPair(t, { kinds: ['photo'] });
  await a.logbook.repair.applyTo(trip.id, { type: 'split', at: 300 });
  await settle(a);
  b.ports.http.requests.length = 0;
  await settle(b, b);
  assert.deepEqual(
    b.ports.http.requests.filter((line) => line.includes('/media/')),
    [],
  );
  assert.deepEqual([await filesOn(b), await kindsInCloud(b)], [2, ['media', 'trips', 'trips', 'trips']]);
});

test('media stay in the cloud while a trip that cannot be read may name them', async (t) => {
  const { a, trips, media } = await openBackup(t, 2);
  await put(a, trips[0].id, '{"version":3}'.padEnd(500));
  await a.logbook.media.detach(trips[1].id, media[1].id);
  await settle(a, a);
  assert.equal((await storeOf(a).list(mediaKey(userOf(a), media[1].id))).length, 1);
});

test('an original that is out of reach or too large is reported, and goes up once it can', async (t) => {
  const device = await (await openCloud(t)).device();
  const media = [await mediaItem(device), await mediaItem(device, 'video')];
  const trip = await device.logbook.trips.add(tripDraft({ media }));
  const spoiled = t.mock.method(device.logbook.media, 'openOriginal', async ({ kind }) =>
    kind === 'photo' ? null : { sizeBytes: 5 * 2 ** 30 },
  );
  await device.logbook.backup.sync.upload(trip.id);
  await device.logbook.outbox.idle();
  assert.deepEqual([await kindsInCloud(device), reportOf(device).mediaLeftOut], [['trips'], 2]);
  spoiled.mock.restore();
  await settle(device);
  assert.deepEqual(
    [await kindsInCloud(device), reportOf(device).mediaLeftOut],
    [['media', 'media', 'trips'], 0],
  );
});

test('an original that turns up and does not fit is sent only once', async (t) => {
  const device = await (await openCloud(t, { quotaBytes: 20_000 })).device();
  const media = [await mediaItem(device, 'photo', 30_000)];
  const trip = await device.logbook.trips.add(tripDraft({ media }));
  const spoiled = t.mock.method(device.logbook.media, 'openOriginal', async () => null);
  await device.logbook.backup.sync.upload(trip.id);
  await settle(device);
  spoiled.mock.restore();
  await settle(device, device, device);
  assert.equal(device.ports.http.requests.filter((line) => line.includes('/media/')).length, 1);
  assert.equal(await device.logbook.backup.sync.statuses().of(trip.id), 'quota');
});

test('Restore brings back a photo that was deleted from the library, and copies no other', async (t) => {
  const device = await (await openCloud(t)).device();
  const { trips, media, backup } = device.logbook;
  const { sync } = backup;
  const { mediaLibrary } = device.ports;
  const trip = await trips.add(tripDraft());
  const assets = [1, 2].map((minute) => mediaLibrary.add({ takenAtMs: trip.startedAtMs + minute * 60_000 }));
  const attach = await Promise.all(
    assets.map(async (asset) => ({ ...(await mediaItem(device)), assetId: asset.assetId, filePath: null })),
  );
  await trips.edit(trip.id, { attach });
  await sync.upload(trip.id);
  await settle(device);
  mediaLibrary.assets.delete(assets[0].assetId);
  assert.deepEqual([...(await media.unavailableIds(trip.id))], [attach[0].id]);
  await sync.restore();
  await settle(device);
  assert.deepEqual([(await media.unavailableIds(trip.id)).size, await filesOn(device)], [0, 1]);
});

test('hidden areas reach a new phone before any trip', async (t) => {
  const { a, b } = await openBackup(t, 1);
  const hiddenAreas = [{ id: 'home', lat: 52.5, lon: 13.4, radiusM: 500 }];
  await a.logbook.settings.update({ hiddenAreas });
  await settle(a);
  const seen = [];
  b.logbook.trips.observe(async () => void seen.push(b.logbook.settings.current().hiddenAreas));
  await b.logbook.backup.sync.restore();
  await settle(b);
  assert.deepEqual(seen, [hiddenAreas]);
});
