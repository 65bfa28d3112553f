import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseServerUrl } from '../../../src/backup/account/server-url.ts';
import { problemOf } from '../../../src/errors.ts';
import { openDevice, tripDraft } from '../../support/device.ts';
import { EMAIL, liveTrips, openCloud, settle } from '../../support/riders.ts';

const stateOf = async (device, trip) => (await device.logbook.trips.get(trip.id)).cloudState;

async function upload(device, fields) {
  const trip = await device.logbook.trips.add(tripDraft(fields));
  await device.logbook.backup.sync.upload(trip.id);
  await device.logbook.outbox.idle();
  return trip;
}

test('a server address is HTTPS unless it is local', () => {
  assert.equal(parseServerUrl(' Rides.Example.com/ '), 'https://rides.example.com');
  assert.equal(parseServerUrl('https://example.com/bike/'), 'https://example.com/bike');
  assert.equal(parseServerUrl('localhost:8080'), 'http://localhost:8080');
  assert.equal(parseServerUrl('http://192.168.1.20:8080'), 'http://192.168.1.20:8080');
  for (const typed of [
    'http://example.com',
    'http://10.example.com',
    'http://127.0.0.1.example.com',
    'http://172.32.0.1',
  ]) {
    assert.throws(() => parseServerUrl(typed), { code: 'insecure-server-url' }, typed);
  }
  for (const typed of ['', 'ftp://example.com', 'two words', 'https://me:pw@example.com']) {
    assert.throws(() => parseServerUrl(typed), { code: 'bad-server-url' }, typed);
  }
});

test('sign-in explains a bad address, a wrong code, a server out of reach and a site that is no server', async (t) => {
  const { server } = await openCloud(t);
  const { logbook, ports } = await openDevice(t, { defaultServerUrl: server.url });
  await assert.rejects(logbook.backup.account.requestCode('rider'), { code: 'bad-email' });
  await assert.rejects(logbook.backup.account.requestCode('r'.repeat(250) + EMAIL), {
    code: 'email-too-long',
  });
  await assert.rejects(logbook.backup.account.signIn(EMAIL, '123'), { code: 'bad-sign-in-code' });
  await logbook.backup.account.requestCode(EMAIL);
  await assert.rejects(
    logbook.backup.account.signIn(EMAIL, server.lastCode(EMAIL) === '000000' ? '111111' : '000000'),
    { code: 'wrong_code' },
  );
  ports.http.around = async () => new Response('<html>Log in to this Wi-Fi</html>');
  await assert.rejects(logbook.backup.account.requestCode(EMAIL), { code: 'sign-in-unreachable' });
  ports.network.set('offline');
  await assert.rejects(logbook.backup.account.requestCode(EMAIL), { code: 'sign-in-unreachable' });
  assert.equal(logbook.backup.sync.rider(), null);
});

test('signing in sends nothing until the rider backs up, and the server cannot be changed meanwhile', async (t) => {
  const device = await (await openCloud(t)).device();
  await device.logbook.trips.add(tripDraft());
  await device.logbook.settings.update({ lineWidth: 8 });
  await settle(device);
  assert.equal((await device.logbook.backup.account.usage()).objectCount, 0);
  await assert.rejects(device.logbook.backup.account.setServerUrl('https://example.com'), {
    code: 'server-in-use',
  });
});

test('an expired token is refreshed once, also after a relaunch', async (t) => {
  const cloud = await openCloud(t);
  const device = await cloud.device();
  await device.relaunch();
  cloud.clock.advance(16 * 60_000);
  await Promise.all([device.logbook.backup.account.usage(), device.logbook.backup.account.usage()]);
  assert.equal(device.ports.http.requests.filter((line) => line === 'POST /auth/refresh').length, 1);
  assert.equal(await stateOf(device, await upload(device)), 'synced');
});

test('a keychain that cannot be read is an error to retry, and an empty one asks for sign-in', async (t) => {
  const cloud = await openCloud(t);
  const device = await cloud.device();
  const { secrets } = device.ports;
  t.mock.method(secrets, 'read', () => Promise.reject(new Error('The device is locked.')));
  await device.relaunch();
  const trip = await upload(device);
  assert.deepEqual(
    [await stateOf(device, trip), device.logbook.backup.sync.rider().hasSessionEnded],
    ['error', false],
  );

  secrets.read.mock.restore();
  await secrets.clear();
  await settle(device);
  assert.equal(device.logbook.backup.sync.rider().hasSessionEnded, true);
  await cloud.signIn(device);
  assert.equal(await stateOf(device, trip), 'synced');
});

test('30 s without progress is an error and is retried, while a slow upload that moves is left alone', async (t) => {
  const device = await (await openCloud(t)).device();
  const { http } = device.ports;
  await upload(device);

  http.around = (send, line, { onProgress, signal }) => {
    if (!line.startsWith('PUT')) return send();
    for (let i = 0; i < 4; i++) {
      device.clock.advance(29_000);
      onProgress();
    }
    assert.equal(signal.aborted, false);
    return send();
  };
  assert.equal(await stateOf(device, await upload(device)), 'synced');

  http.around = (send, line, { signal }) =>
    new Promise((_, reject) => {
      signal.addEventListener('abort', () => reject(new Error('aborted')));
      device.clock.advance(30_000);
    });
  const stalled = await upload(device);
  assert.equal(await stateOf(device, stalled), 'error');

  http.around = (send) => send();
  device.clock.advance(5_000);
  await device.logbook.outbox.idle();
  assert.equal(await stateOf(device, stalled), 'synced');
});

test('a trip belongs to the account that backed it up', async (t) => {
  const cloud = await openCloud(t);
  const device = await cloud.device();
  const { logbook } = device;
  const first = await upload(device);
  await logbook.backup.account.signOut();
  assert.equal(await stateOf(device, first), 'local');
  await logbook.trips.edit(first.id, { name: 'Renamed while signed out' });

  await cloud.signIn(device, 'other@example.com');
  await logbook.trips.add(tripDraft());
  await logbook.backup.sync.backUpAll();
  await settle(device);
  assert.deepEqual(await logbook.backup.sync.statuses().counts(), { otherAccount: 1, synced: 1 });
  assert.equal((await logbook.backup.account.usage()).objectCount, 1);

  await logbook.backup.account.signOut();
  await cloud.signIn(device);
  const newPhone = await cloud.device();
  await newPhone.logbook.backup.sync.restore();
  await settle(newPhone);
  assert.deepEqual(
    (await liveTrips(newPhone)).map((trip) => trip.name),
    ['Renamed while signed out'],
  );
});

test('on a new server, the trips of the old one are backed up together once the rider asks', async (t) => {
  const device = await (await openCloud(t)).device();
  const { account, sync } = device.logbook.backup;
  await upload(device);
  await upload(device);
  await account.signOut();
  const next = await openCloud(t);
  await account.setServerUrl(next.server.url);
  await next.signIn(device);
  assert.deepEqual(await sync.statuses().counts(), { otherAccount: 2 });
  await sync.backUpAll({ withOtherAccounts: true });
  await settle(device);
  assert.deepEqual(await sync.statuses().counts(), { synced: 2 });
});

test('a full disk does not hide that the account has been deleted', async (t) => {
  const device = await (await openCloud(t)).device();
  device.ports.sql.failWrite(1);
  const problem = await device.logbook.backup.account.deleteAccount().catch(problemOf);
  assert.deepEqual(problem, { code: 'deleted-but-signed-in', because: { code: 'disk-full' } });
});

test('deleting the account keeps the trips here, free for a new account', async (t) => {
  const cloud = await openCloud(t);
  const device = await cloud.device();
  const trip = await upload(device);
  await device.logbook.backup.account.deleteAccount();
  assert.deepEqual([device.logbook.backup.sync.rider(), await device.ports.secrets.read()], [null, null]);
  await cloud.signIn(device);
  assert.equal(await device.logbook.backup.sync.statuses().of(trip.id), 'local');
  assert.equal((await device.logbook.backup.account.usage()).objectCount, 0);
});
