import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { encodeTrack } from '@bike/core/track/codec';
import { addRideWithPhoto, encrypt, onServer, photoOf, spoil, storedRows } from '../../support/encrypted.ts';
import { liveTrips, openCloud, settle } from '../../support/riders.ts';
import { get, mediaItem } from '../../support/synced-pair.ts';

const encryptionOf = (device) => device.logbook.backup.encryption;
const stateOf = async (device) => (await encryptionOf(device).status()).state;
const forms = (cloud) =>
  onServer(cloud, 'select is_sealed from objects order by 1').map((row) => row.is_sealed);
const transfers = (device, method) =>
  device.ports.http.requests.filter((line) => line.startsWith(`${method} /cloud/objects/`));

async function backUp(device, rideCount = 0) {
  const rides = [];
  for (let seed = 1; seed <= rideCount; seed++) rides.push(await addRideWithPhoto(device, seed));
  await device.logbook.backup.sync.backUpAll();
  await settle(device);
  return rides;
}

async function restored(cloud, recoveryKey) {
  const device = await cloud.device();
  if (recoveryKey) await encryptionOf(device).unlock(recoveryKey);
  await device.logbook.backup.sync.restore();
  await settle(device);
  return device;
}

async function assertHolds(device, rides) {
  assert.deepEqual(
    (await liveTrips(device)).map(({ id, cloudState }) => [id, cloudState]),
    rides.map(({ trip }) => [trip.id, 'synced']),
  );
  for (const { trip, photo } of rides) assert.deepEqual(await photoOf(device, trip), photo);
}

/** Lets `count` more uploads through, and then cuts the device off. */
function cutAfter(device, count) {
  device.ports.http.around = (send, line) => {
    if (!line.startsWith('PUT') || count-- > 0) return send();
    return Promise.reject(new TypeError('The network is down.'));
  };
}

describe('the server’s whole folder', () => {
  async function secretsOf(device, { trip, photo }) {
    const { ride, media } = await device.logbook.trips.whole(trip.id);
    return {
      name: trip.name,
      'start time': String(trip.startedAtMs),
      'start time in an id': trip.id.slice(0, 13),
      track: Buffer.from(encodeTrack(ride.track)[0]).toString('base64').slice(0, 40),
      coordinates: String(media[0].lat),
      'photo’s hash': media[0].id,
      'photo’s bytes': photo.subarray(photo.length >> 1, (photo.length >> 1) + 48),
      setting: 'imperial',
    };
  }

  function found({ server }, secrets) {
    const entries = readdirSync(server.dataDir, { recursive: true, withFileTypes: true });
    const files = entries
      .filter((entry) => entry.isFile())
      .map(({ parentPath, name }) => readFileSync(join(parentPath, name)));
    const all = Buffer.concat([
      ...files,
      Buffer.from(entries.map(({ name }) => name).join() + server.logLines.join()),
    ]);
    return Object.keys(secrets).filter((what) => all.includes(secrets[what]));
  }

  for (const when of ['before', 'after']) {
    test(`tells nothing of trips, tombstones or settings when encrypted ${when} the first backup`, async (t) => {
      const cloud = await openCloud(t, { env: { BIKE_LOG_LEVEL: when === 'before' ? 'debug' : 'info' } });
      const phone = await cloud.device();
      if (when === 'before') await encrypt(phone);
      await phone.logbook.settings.update({ units: 'imperial' });
      const rides = await backUp(phone, 3);
      const secrets = await Promise.all(rides.map((ride) => secretsOf(phone, ride)));
      if (when === 'after') assert.deepEqual(found(cloud, secrets[0]), Object.keys(secrets[0]));
      await phone.logbook.trips.remove([rides[1].trip.id]);
      await settle(phone);
      if (when === 'after') await encrypt(phone);

      assert.equal(await stateOf(phone), 'on');
      assert.deepEqual(
        storedRows(cloud, 'trips')
          .map((row) => row.size_bytes < 500)
          .sort(),
        [false, false, true],
      );
      assert.deepEqual(
        secrets.flatMap((each) => found(cloud, each)),
        [],
      );
    });
  }
});

test('a device without the key sends nothing, and catches up once it is typed in', async (t) => {
  const cloud = await openCloud(t);
  const [a, b] = [await cloud.device(), await cloud.device()];
  await backUp(b);
  const key = await encrypt(a);
  b.ports.http.requests.length = 0;
  const rides = [...(await backUp(a, 1)), await addRideWithPhoto(b, 2)];
  await b.logbook.backup.sync.upload(rides[1].trip.id);
  await b.logbook.outbox.idle();
  assert.deepEqual(
    b.ports.http.requests.filter((line) => line.includes('/objects')),
    [],
  );
  assert.equal(await stateOf(b), 'locked');
  assert.notEqual((await get(b, rides[1].trip)).cloudState, 'synced');

  await assert.rejects(encryptionOf(b).unlock(encryptionOf(b).newRecoveryKey()), {
    code: 'wrong-recovery-key',
  });
  await assert.rejects(encryptionOf(b).turnOff(), { code: 'backup-locked' });
  await assert.rejects(encrypt(b), { code: 'backup-locked' });
  await encryptionOf(b).unlock(key.toLowerCase());
  await settle(b, a);
  for (const device of [a, b]) await assertHolds(device, rides);
  assert.deepEqual(new Set(forms(cloud)), new Set([1]));
});

test('any unlocked device issues a new recovery key, and signing out erases the master key', async (t) => {
  const cloud = await openCloud(t);
  const a = await cloud.device();
  const first = await encrypt(a);
  const rides = await backUp(a, 1);
  const b = await restored(cloud, first);
  const second = encryptionOf(b).newRecoveryKey();
  await encryptionOf(b).replaceRecoveryKey(second);
  await a.relaunch();
  await settle(a);
  assert.equal(await stateOf(a), 'on');

  await a.logbook.backup.account.signOut();
  assert.match(await a.ports.keyStore.read(), /"masterKey":null/);
  await cloud.signIn(a);
  assert.equal(await stateOf(a), 'locked');
  await assert.rejects(encryptionOf(a).unlock(first), { code: 'wrong-recovery-key' });
  await assertHolds(await restored(cloud, second), rides);
});

for (const direction of ['on', 'off']) {
  test(`switching ${direction} survives a kill; meanwhile all is read and written, and nothing is fetched twice`, async (t) => {
    const cloud = await openCloud(t);
    const a = await cloud.device();
    let key = direction === 'off' ? await encrypt(a) : null;
    await a.logbook.settings.update({ units: 'imperial' });
    const rides = await backUp(a, 3);
    const bystander = await restored(cloud, key);

    cutAfter(a, 2);
    if (direction === 'on') key = await encrypt(a);
    else await encryptionOf(a).turnOff();
    await settle(a);
    assert.deepEqual(new Set(forms(cloud)), new Set([0, 1]));
    assert.equal((await encryptionOf(a).status()).problem.code, 'unreachable');

    // This one may write trips, but does not get to convert.
    const c = await cloud.device();
    c.ports.http.around = (send, _line, { headers }) =>
      headers.conversion ? Promise.reject(new TypeError('Down.')) : send();
    await encryptionOf(c).unlock(key);
    await c.logbook.backup.sync.restore();
    await settle(c);
    await assertHolds(c, rides);
    assert.equal(c.logbook.settings.current().units, 'imperial');
    const largest = rides.at(-1).trip;
    await c.logbook.trips.edit(largest.id, { name: 'Edited meanwhile' });
    await settle(c);
    assert.equal(forms(cloud).length, 7);

    a.ports.http.around = (send) => send();
    await (await a.relaunch()).resume();
    await settle(a);
    assert.equal(await stateOf(a), direction);
    assert.deepEqual(forms(cloud), Array(7).fill(Number(direction === 'on')));
    await assertHolds(await restored(cloud, direction === 'on' && key), rides);

    bystander.ports.http.requests.length = 0;
    if (direction === 'on') await encryptionOf(bystander).unlock(key);
    await settle(bystander);
    assert.equal((await get(bystander, largest)).name, 'Edited meanwhile');
    assert.deepEqual(
      [
        await stateOf(bystander),
        transfers(bystander, 'GET').filter((line) => !line.endsWith('settings.json')).length,
      ],
      [direction, 1],
    );
  });
}

test('a large video is converted only on Wi-Fi, leaves no scratch file, and comes back whole', async (t) => {
  const cloud = await openCloud(t);
  const a = await cloud.device();
  const { trip } = await addRideWithPhoto(a);
  const video = await mediaItem(a, 'video', 17 * 2 ** 20);
  await a.logbook.trips.edit(trip.id, { attach: [video] });
  await backUp(a);
  a.ports.network.set('metered');
  const key = await encrypt(a);
  assert.deepEqual([forms(cloud), (await encryptionOf(a).status()).waitsForWifi], [[0, 1, 1], true]);
  a.ports.network.set('unmetered');
  await settle(a);
  assert.equal(await stateOf(a), 'on');
  assert.deepEqual(await a.ports.files.list('scratch'), []);

  const b = await restored(cloud, key);
  const file = await b.logbook.media.openOriginal(
    (await b.logbook.trips.media(trip.id)).find(({ id }) => id === video.id),
  );
  assert.ok(Buffer.alloc(17 * 2 ** 20, 7).equals(await file.read(0, file.sizeBytes)));
});

test('while earlier backups are still being sealed, no request names a new trip or photo', async (t) => {
  const a = await (await openCloud(t)).device();
  await backUp(a, 1);
  let asked = '';
  const { fetch } = a.ports.http;
  a.ports.http.fetch = (url, request) => {
    asked += url + JSON.stringify(request.headers);
    return request.headers.conversion ? Promise.reject(new TypeError('Down.')) : fetch(url, request);
  };
  await encrypt(a);
  const { trip } = await addRideWithPhoto(a, 2);
  await backUp(a);
  assert.deepEqual([await stateOf(a), (await get(a, trip)).cloudState], ['sealing', 'synced']);
  const [photo] = await a.logbook.trips.media(trip.id);
  assert.ok(!asked.includes(trip.id) && !asked.includes(photo.id));
});

test('a lost reply to switching on does not lock the device out', async (t) => {
  const a = await (await openCloud(t)).device();
  a.ports.http.around = (send, line) =>
    send().then((reply) =>
      line === 'POST /cloud/encryption' ? Promise.reject(new TypeError('Lost.')) : reply,
    );
  await assert.rejects(encrypt(a), { code: 'unreachable' });
  a.ports.http.around = (send) => send();
  await backUp(a, 1);
  assert.equal(await stateOf(a), 'on');
});

describe('a server that is not to be trusted', () => {
  async function encryptedPair(t) {
    const cloud = await openCloud(t);
    const phone = await cloud.device();
    const key = await encrypt(phone);
    await phone.logbook.settings.update({ units: 'imperial' });
    return { cloud, phone, key, rides: await backUp(phone, 2) };
  }
  const VERSION_BYTE = { at: 8, bits: 2 };
  const tamperedCount = async (device) => (await encryptionOf(device).status()).tamperedCount;
  const whole = (device, rides) => Promise.all(rides.map(({ trip }) => device.logbook.trips.whole(trip.id)));

  test('changes objects: each is reported, and none is used', async (t) => {
    const { cloud, key } = await encryptedPair(t);
    for (const kind of ['media', 'settings']) spoil(cloud, kind);
    const b = await restored(cloud, key);
    const photos = await Promise.all((await liveTrips(b)).map((trip) => photoOf(b, trip)));
    assert.deepEqual([await tamperedCount(b), photos.filter(Boolean).length], [2, 1]);
    assert.equal(b.logbook.settings.current().units, 'metric');
  });

  test('changes objects: encryption still switches off and on, and none of them is used', async (t) => {
    const { cloud, phone, rides } = await encryptedPair(t);
    const before = await whole(phone, rides);
    for (const kind of ['media', 'settings']) spoil(cloud, kind);
    const intactPhotosOn = async (device) =>
      (await Promise.all(rides.map(({ trip }) => photoOf(device, trip)))).filter(Boolean).length;
    await encryptionOf(phone).turnOff();
    await settle(phone);
    assert.deepEqual([await stateOf(phone), new Set(forms(cloud))], ['off', new Set([0])]);
    const b = await cloud.device();
    await b.logbook.backup.sync.restore();
    await settle(b);
    assert.deepEqual([await tamperedCount(b), await intactPhotosOn(b)], [2, 1]);

    const key = await encrypt(phone);
    assert.deepEqual([await stateOf(phone), new Set(forms(cloud))], ['on', new Set([1])]);
    assert.equal(await intactPhotosOn(await restored(cloud, key)), 1);

    spoil(cloud, 'trips');
    await encryptionOf(phone).turnOff();
    await settle(phone);
    assert.deepEqual([await stateOf(phone), storedRows(cloud, 'trips').length], ['off', 2]);
    assert.deepEqual(await whole(phone, rides), before);
  });

  test('makes objects look newer: encryption still switches off, and they come out whole', async (t) => {
    const { cloud, phone, rides } = await encryptedPair(t);
    for (const kind of ['trips', 'media', 'settings']) spoil(cloud, kind, VERSION_BYTE);
    await settle(phone);
    await encryptionOf(phone).turnOff();
    await settle(phone);
    assert.equal(await stateOf(phone), 'off');
    const b = await restored(cloud);
    await settle(phone);
    for (const device of [phone, b]) await assertHolds(device, rides);
    assert.equal(b.logbook.settings.current().units, 'imperial');
  });

  test('holds an object that may well be newer: it stays as it is, and its key is kept', async (t) => {
    const { cloud, phone } = await encryptedPair(t);
    spoil(cloud, 'media', VERSION_BYTE);
    spoil(cloud, 'media');
    const [before] = storedRows(cloud, 'media');
    await encryptionOf(phone).turnOff();
    await settle(phone);
    const { state, problem } = await encryptionOf(phone).status();
    assert.deepEqual([state, problem.code], ['opening', 'object-newer']);
    assert.deepEqual(
      storedRows(cloud, 'media').filter(({ is_sealed }) => is_sealed),
      [before],
    );
  });

  test('swaps two trips: both are reported, and nothing changes on either side', async (t) => {
    const { cloud, phone, rides } = await encryptedPair(t);
    const before = await whole(phone, rides);
    const rows = storedRows(cloud, 'trips');
    for (const [index, { key }] of rows.entries()) {
      const other = rows[1 - index];
      onServer(
        cloud,
        'update objects set blob_id = ?, size_bytes = ? where key = ?',
        other.blob_id,
        other.size_bytes,
        key,
      );
    }
    const swapped = storedRows(cloud, 'trips');
    await settle(phone);
    assert.equal(await tamperedCount(phone), 2);
    assert.deepEqual(await whole(phone, rides), before);
    assert.deepEqual(storedRows(cloud, 'trips'), swapped);
  });

  test('slips in a plain trip: it is not taken', async (t) => {
    const { cloud, phone } = await encryptedPair(t);
    const stranger = await cloud.device();
    await cloud.signIn(stranger, 'stranger@example.com');
    await addRideWithPhoto(stranger, 9);
    await backUp(stranger);
    const [ours, theirs] = [phone, stranger].map(({ logbook }) => logbook.backup.sync.rider().userId);
    onServer(
      cloud,
      `update objects set user_id = ?, key = replace(key, ?, ?) where user_id = ? and key like '%trips%'`,
      ours,
      theirs,
      ours,
      theirs,
    );
    await phone.logbook.backup.sync.restore();
    await settle(phone);
    assert.equal((await liveTrips(phone)).length, 2);
  });

  for (const [lie, keyring, state] of [
    ['drops the keyring', 'null', 'undone'],
    [
      'forges a switch-off',
      `json_set(keyring, '$.phase', 'off', '$.mac', lower(hex(randomblob(32))))`,
      'undone',
    ],
    [
      'forges a decryption',
      `json_set(keyring, '$.phase', 'opening', '$.mac', lower(hex(randomblob(32))))`,
      'locked',
    ],
  ]) {
    test(`${lie}: nothing plain is sent`, async (t) => {
      const { cloud, phone, rides } = await encryptedPair(t);
      onServer(cloud, `update users set keyring = ${keyring}`);
      const before = storedRows(cloud, 'trips');
      let sent = '';
      phone.ports.http.around = (send, line, { body }) => ((sent += line + Buffer.from(body ?? '')), send());
      await settle(phone);
      await phone.relaunch();
      await phone.logbook.trips.edit(rides[0].trip.id, { name: 'Private' });
      await settle(phone);
      assert.deepEqual([await stateOf(phone), storedRows(cloud, 'trips')], [state, before]);
      assert.ok(!sent.includes('Private') && !sent.includes(rides[0].trip.id));
    });
  }

  test('is restored to before encryption: the rider encrypts again, and all goes up sealed', async (t) => {
    const { cloud, phone, rides } = await encryptedPair(t);
    onServer(cloud, 'delete from objects');
    onServer(cloud, 'update users set keyring = null');
    await settle(phone);
    const key = await encrypt(phone);
    await backUp(phone);
    assert.deepEqual(new Set(forms(cloud)), new Set([1]));
    await assertHolds(await restored(cloud, key), rides);
  });

  test('is restored to an earlier recovery key: the newest works again', async (t) => {
    const { cloud, phone, rides } = await encryptedPair(t);
    const [{ keyring }] = onServer(cloud, 'select keyring from users');
    const newest = encryptionOf(phone).newRecoveryKey();
    await encryptionOf(phone).replaceRecoveryKey(newest);
    onServer(cloud, 'update users set keyring = ?', keyring);
    await settle(phone);
    await assertHolds(await restored(cloud, newest), rides);
  });
});

test('a device lists the others and signs one out', async (t) => {
  const cloud = await openCloud(t);
  const [a, b] = [await cloud.device(), await cloud.device({ deviceName: 'Old tablet' })];
  const listed = await a.logbook.backup.devices.list();
  assert.deepEqual(
    listed.map(({ name, isThisOne }) => [name, isThisOne]),
    [
      ['Old tablet', false],
      ['Test phone', true],
    ],
  );
  await a.logbook.backup.devices.signOut(listed[0].id);
  await assert.rejects(b.logbook.backup.account.usage(), { code: 'session_ended' });
});
