import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { devicesReply } from '@bike/protocol/auth';
import { type Keyring, type Phase, tagOf } from '@bike/protocol/encryption';
import { settingsKey, userPrefix } from '@bike/protocol/keys';
import { paths } from '@bike/protocol/paths';
import { assertRefused, type Deployment, etagIn, QUOTA_BYTES } from '../support/deployment.ts';

export function encryptionTests(deployment: Deployment) {
  async function signIn() {
    const rider = await deployment.signIn();
    let current: Keyring | null = null;
    const tag = () => ({ keyring: tagOf(current) });
    async function enter(phase: Phase, headers = tag()) {
      const next = { revision: 1, phase, wrappedKey: 'AAAA', mac: randomBytes(32).toString('hex') };
      const json = { 'content-type': 'application/json', ...headers };
      const reply = await rider.call('POST', paths.encryption, json, JSON.stringify(next));
      if (reply.ok) current = next;
      return reply;
    }
    return { ...rider, tag, enter };
  }

  // It names no keyring, takes what it cannot parse for damage, and writes over that with If-Match.
  test('the app of release 1.1.0 can neither read, overwrite, delete nor add while an account is encrypted', async () => {
    const rider = await signIn();
    const key = settingsKey(rider.userId);
    await rider.enter('sealing');
    const etag = etagIn(await rider.put(key, 'sealed', rider.tag()));
    for (const phase of ['sealing', 'on', 'opening'] as const) {
      assert.equal((await rider.enter(phase)).status, 204);
      for (const request of [
        rider.call('GET', `${paths.objects}?prefix=${userPrefix(rider.userId)}`),
        rider.get(key),
        rider.get(rider.newTripKey()),
        rider.put(key, 'plain', { 'if-match': etag }),
        rider.put(rider.newTripKey(), 'plain', { 'if-none-match': '*' }),
        rider.put(rider.newMediaKey(), 'plain'),
        rider.delete(key, { 'if-match': etag }),
      ]) {
        assert.match((await assertRefused(request, 'forbidden')).message, /Update the app/);
      }
    }
    assert.equal(await (await rider.get(key, rider.tag())).text(), 'sealed');
    await rider.put(key, 'plain', rider.tag());
    await rider.enter('off');
    assert.equal(String(await rider.read(key)), 'plain');
  });

  test('a request under a replaced keyring is refused, even an upload that had begun', async () => {
    const rider = await signIn();
    const stale = rider.tag();
    const upload = rider.openUpload(rider.newMediaKey(), stale);
    const status = new Promise((resolve) =>
      upload.on('response', (reply) => resolve(reply.resume().statusCode)),
    );
    await new Promise((sent) => upload.write('plain', sent));
    await rider.usage();
    await rider.enter('on');
    upload.end();
    assert.equal(await status, 409);
    await assertRefused(rider.enter('off', stale), 'encryption_changed');
    assert.equal((await rider.usage()).objectCount, 0);
  });

  test('a conversion moves an object in one step, keeps its ETag, works at a full quota, and ends only when whole', async () => {
    const rider = await signIn();
    const [plainKey, sealedKey] = [rider.newMediaKey(), rider.newMediaKey()];
    const etag = etagIn(await rider.put(plainKey, Buffer.alloc(QUOTA_BYTES)));
    await rider.enter('sealing');
    await assertRefused(rider.enter('on'), 'precondition_failed');

    const moving = { ...rider.tag(), 'former-key': plainKey, 'if-match': etag, conversion: 'true' };
    const foreign = (await deployment.signIn()).newMediaKey();
    await assertRefused(rider.put(sealedKey, '', { ...moving, 'former-key': foreign }), 'forbidden');
    await assertRefused(
      rider.put(sealedKey, '', { ...moving, 'if-match': '"other"' }),
      'precondition_failed',
    );
    await assertRefused(rider.put(sealedKey, Buffer.alloc(QUOTA_BYTES + 5000), moving), 'quota_full');
    const moved = await rider.put(sealedKey, Buffer.alloc(QUOTA_BYTES + 297), moving);
    assert.deepEqual(await moved.json(), {
      key: sealedKey,
      etag,
      sizeBytes: QUOTA_BYTES + 297,
      isSealed: true,
    });
    await assertRefused(rider.get(plainKey, rider.tag()), 'not_found');
    assert.equal((await rider.usage()).objectCount, 1);
    await assertRefused(rider.enter('off'), 'precondition_failed');
    assert.equal((await rider.enter('on')).status, 204);
  });

  test('a rider sees and signs out only their own devices', async () => {
    const [rider, stranger] = [await deployment.signIn(), await deployment.signIn()];
    const { devices } = devicesReply.parse(await (await rider.call('GET', paths.devices)).json());
    assert.deepEqual(
      devices.map(({ name, isThisOne }) => [name, isThisOne]),
      [[null, true]],
    );
    await stranger.call('DELETE', `${paths.devices}/${devices[0].id}`);
    assert.equal((await rider.call('GET', paths.usage)).status, 200);
    await rider.call('DELETE', `${paths.devices}/${devices[0].id}`);
    await assertRefused(rider.call('GET', paths.usage), 'unauthorized');
    await assertRefused(deployment.refresh(rider.refreshToken), 'session_ended');
  });
}
