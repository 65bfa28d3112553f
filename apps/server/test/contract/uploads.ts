import assert from 'node:assert/strict';
import { once } from 'node:events';
import type { ClientRequest } from 'node:http';
import { test } from 'node:test';
import { settingsKey } from '@bike/protocol/keys';
import { maxObjectBytes } from '@bike/protocol/objects';
import { paths } from '@bike/protocol/paths';
import { assertRefused, type Deployment, QUOTA_BYTES, race } from '../support/deployment.ts';
import { until } from '../support/processes.ts';

/** More than one S3 part, so that a half-sent upload shows in either store. */
const SOME_MEGABYTES = Buffer.alloc(6 * 1024 * 1024);

const withoutLength = (bytes: Buffer) => new Blob([bytes]).stream();

async function statusOf(upload: ClientRequest) {
  const [response] = await once(upload, 'response');
  upload.destroy();
  return response.statusCode;
}

export function uploadTests(d: Deployment) {
  const untilBlobs = (count: number) =>
    until(`${count} blobs`, async () => (await d.blobs()).length === count);

  test('a full quota refuses growth, and still lets objects shrink and go', async () => {
    const rider = await d.signIn();
    const [video, trip] = [rider.newMediaKey(), rider.newTripKey()];
    await rider.put(video, withoutLength(Buffer.alloc(QUOTA_BYTES - 10)));
    assert.equal((await rider.put(trip, '0123456789')).status, 200);
    const before = await d.blobs();

    await assertRefused(rider.put(rider.newTripKey(), 'x'), 'quota_full');
    await assertRefused(rider.put(trip, SOME_MEGABYTES), 'quota_full');
    await assertRefused(rider.put(trip, withoutLength(SOME_MEGABYTES)), 'quota_full');
    assert.deepEqual(await d.blobs(), before);
    assert.equal(String(await rider.read(trip)), '0123456789');

    assert.equal((await rider.put(trip, '9876543210')).status, 200);
    assert.equal((await rider.put(trip, 'gone')).status, 200);
    assert.equal((await rider.delete(video)).status, 204);
    assert.equal((await rider.usage()).usedBytes, 4);
  });

  test('the quota holds under racing uploads', async () => {
    const rider = await d.signIn();
    await rider.put(rider.newMediaKey(), Buffer.alloc(QUOTA_BYTES - 3500));
    const blobCount = (await d.blobs()).length;
    const outcomes = await race(20, (n) =>
      rider.put(rider.newTripKey(), n % 3 ? Buffer.alloc(1000) : withoutLength(Buffer.alloc(1000))),
    );
    assert.deepEqual(outcomes, { ok: 3, quota_full: 17 });
    assert.equal((await rider.usage()).usedBytes, QUOTA_BYTES - 500);
    assert.equal((await d.blobs()).length, blobCount + 3);
  });

  test('an object past its limit is refused before its body is sent, or as it passes the limit', async () => {
    const rider = await d.signIn();
    const settings = settingsKey(rider.userId);
    for (const [key, limit] of [
      [settings, maxObjectBytes.settings],
      [rider.newTripKey(), maxObjectBytes.trip],
      [rider.newMediaKey(), maxObjectBytes.media],
    ] as const) {
      const upload = rider.openUpload(key, { 'content-length': String(limit + 1) });
      upload.flushHeaders();
      assert.equal(await statusOf(upload), 413);
    }
    const endless = rider.openUpload(settings);
    endless.write(Buffer.alloc(maxObjectBytes.settings + 1));
    assert.equal(await statusOf(endless), 413);
    assert.equal((await rider.put(settings, Buffer.alloc(maxObjectBytes.settings))).status, 200);
  });

  test('a broken upload leaves the old object and no litter', async () => {
    const rider = await d.signIn();
    const key = rider.newMediaKey();
    await rider.put(key, 'old');
    const blobCount = (await d.blobs()).length;
    for (const headers of [{ 'content-length': '9000000' }, undefined]) {
      const upload = rider.openUpload(key, headers);
      upload.write(SOME_MEGABYTES);
      await untilBlobs(blobCount + 1);
      assert.equal(String(await rider.read(key)), 'old');
      upload.destroy();
      await untilBlobs(blobCount);
    }
    assert.equal(String(await rider.read(key)), 'old');
    assert.equal((await rider.usage()).usedBytes, 3);
    assert.deepEqual(d.logs().match(/.*A request failed.*/g), null);
  });

  test('an upload under way when its account is deleted stores nothing', async () => {
    const rider = await d.signIn();
    const before = await d.blobs();
    const upload = rider.openUpload(rider.newMediaKey());
    upload.write(SOME_MEGABYTES);
    await untilBlobs(before.length + 1);
    await rider.call('DELETE', paths.account);
    assert.equal(await statusOf(upload.end()), 401);
    assert.deepEqual(await d.blobs(), before);
  });

  test('a slow upload outlives the access token that began it', async () => {
    const rider = await d.signIn();
    const blobCount = (await d.blobs()).length;
    const upload = rider.openUpload(rider.newMediaKey());
    upload.write(SOME_MEGABYTES);
    await untilBlobs(blobCount + 1);
    d.pass(3600);
    assert.equal(await statusOf(upload.end()), 200);
  });
}
