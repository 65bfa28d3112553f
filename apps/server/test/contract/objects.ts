import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { settingsKey, tripsPrefix, userPrefix } from '@bike/protocol/keys';
import { paths } from '@bike/protocol/paths';
import { assertRefused, type Deployment, etagIn, QUOTA_BYTES, race } from '../support/deployment.ts';

export function objectTests(d: Deployment) {
  test('objects of each kind and size come back as they went, and leave nothing when deleted', async () => {
    const rider = await d.signIn();
    const before = await d.blobs();
    for (const [key, size] of [
      [settingsKey(rider.userId), 0],
      [rider.newTripKey(), 50_000],
      [rider.newMediaKey(), 11_000_000],
    ] as const) {
      const bytes = randomBytes(size);
      const put = await rider.put(key, bytes);
      const info = { key, etag: etagIn(put), sizeBytes: size };
      assert.deepEqual(await put.json(), info);
      assert.deepEqual(await rider.list(), { objects: [info], nextCursor: null });
      assert.deepEqual(await rider.usage(), { usedBytes: size, quotaBytes: QUOTA_BYTES, objectCount: 1 });
      const got = await rider.get(key);
      assert.deepEqual([etagIn(got), got.headers.get('content-length')], [info.etag, String(size)]);
      assert.ok(bytes.equals(Buffer.from(await got.arrayBuffer())));
      for (let turn = 0; turn < 2; turn++) assert.equal((await rider.delete(key)).status, 204);
      await assertRefused(rider.get(key), 'not_found');
    }
    assert.deepEqual(await d.blobs(), before);
  });

  test('a body is opaque whatever its type, and is served as an inert download', async () => {
    const rider = await d.signIn();
    const key = rider.newMediaKey();
    for (const type of ['text/html', 'application/json', 'text/plain', 'multipart/form-data', '???', '']) {
      const body = `<script>${type}</script>`;
      assert.equal((await rider.put(key, body, { 'content-type': type })).status, 200, type);
      const got = await rider.get(key);
      assert.equal(await got.text(), body);
      assert.equal(got.headers.get('content-type'), 'application/octet-stream');
      assert.equal(got.headers.get('content-disposition'), 'attachment');
      assert.equal(got.headers.get('x-content-type-options'), 'nosniff');
    }
  });

  test("one rider can do nothing with another's objects", async () => {
    const [owner, other] = [await d.signIn(), await d.signIn()];
    const key = owner.newTripKey();
    await owner.put(key, 'mine');
    for (const reply of [
      other.get(key),
      other.get(owner.newTripKey()),
      other.put(key, 'x'),
      other.delete(key),
    ]) {
      await assertRefused(reply, 'forbidden');
    }
    for (const prefix of [userPrefix(owner.userId), 'users/', `users/${other.userId}`]) {
      await assertRefused(other.call('GET', `${paths.objects}?prefix=${prefix}`), 'forbidden');
    }
    for (const cursor of ['a', 'z', userPrefix(owner.userId)]) {
      assert.deepEqual((await other.list(`prefix=${userPrefix(other.userId)}&cursor=${cursor}`)).objects, []);
    }
    await assertRefused(fetch(`${d.url()}${paths.objects}/${key}`), 'unauthorized');
    assert.equal(String(await owner.read(key)), 'mine');
  });

  test('a key of any other shape is refused', async () => {
    const rider = await d.signIn();
    const id = randomUUID();
    for (const rest of [
      '',
      'notes.txt',
      `trips/${id}`,
      'trips/1.json',
      `media/${id}/`,
      `media/${id}%00`,
      '..%2F..%2Fsecret',
    ]) {
      await assertRefused(rider.put(userPrefix(rider.userId) + rest, 'x'), 'bad_key');
    }
    await assertRefused(rider.get('%E0%A4%A'), 'bad_request');
  });

  test('a list comes in pages, in key order, under any prefix', async () => {
    const rider = await d.signIn();
    const trips = Array.from({ length: 6 }, rider.newTripKey).sort();
    await Promise.all(
      [...trips, rider.newMediaKey(), settingsKey(rider.userId)].map((key) => rider.put(key, 'x')),
    );
    const query = `prefix=${tripsPrefix(rider.userId)}&limit=3`;
    const first = await rider.list(query);
    const second = await rider.list(`${query}&cursor=${first.nextCursor}`);
    assert.deepEqual(
      [...first.objects, ...second.objects].map(({ key }) => key),
      trips,
    );
    assert.equal(second.nextCursor, null);
    assert.equal((await rider.list()).objects.length, 8);
    assert.equal((await rider.list(`prefix=${trips[2]}`)).objects.length, 1);
    await assertRefused(rider.call('GET', `${paths.objects}?${query}000000`), 'bad_request');
  });

  test('writes and reads obey their preconditions', async () => {
    const rider = await d.signIn();
    const key = rider.newTripKey();
    await assertRefused(rider.put(key, 'x', { 'if-match': '*' }), 'precondition_failed');
    const first = etagIn(await rider.put(key, 'one', { 'if-none-match': '*' }));
    await assertRefused(rider.put(key, 'x', { 'if-none-match': '*' }), 'precondition_failed');
    await assertRefused(rider.put(key, 'x', { 'if-match': `W/${first}` }), 'precondition_failed');
    assert.equal((await rider.get(key, { 'if-none-match': `W/${first}` })).status, 304);

    const second = etagIn(await rider.put(key, 'two', { 'if-match': `"other", ${first}` }));
    await assertRefused(rider.put(key, 'x', { 'if-match': first }), 'precondition_failed');
    await assertRefused(rider.get(key, { 'if-match': first }), 'precondition_failed');
    await assertRefused(rider.delete(key, { 'if-match': first }), 'precondition_failed');
    await assertRefused(rider.delete(key, { 'if-none-match': '*' }), 'precondition_failed');
    assert.equal(await (await rider.get(key, { 'if-none-match': first })).text(), 'two');

    assert.equal((await rider.delete(key, { 'if-match': second })).status, 204);
    await assertRefused(rider.put(key, 'x', { 'if-match': second }), 'precondition_failed');
  });

  test('of racing conditional writes exactly one wins, and the losers leave nothing', async () => {
    const rider = await d.signIn();
    const key = rider.newTripKey();
    const blobCount = (await d.blobs()).length;
    const oneWinner = { ok: 1, precondition_failed: 15 };
    assert.deepEqual(await race(16, (n) => rider.put(key, `new ${n}`, { 'if-none-match': '*' })), oneWinner);
    assert.equal((await d.blobs()).length, blobCount + 1);
    const condition = { 'if-match': etagIn(await rider.get(key)) };
    assert.deepEqual(await race(16, (n) => rider.put(key, `next ${n}`, condition)), oneWinner);
    const last = { 'if-match': etagIn(await rider.get(key)) };
    assert.deepEqual(await race(16, () => rider.delete(key, last)), oneWinner);
    assert.equal((await d.blobs()).length, blobCount);
    assert.equal((await rider.usage()).usedBytes, 0);
  });

  test('a reader that races with writers always gets one whole version', async () => {
    const rider = await d.signIn();
    const key = rider.newTripKey();
    const version = (n: number) => Buffer.alloc(10_000 + n, n);
    await rider.put(key, version(0));
    await Promise.all(
      [0, 1, 2, 3].map(async (lane) => {
        for (let n = lane; n < 40; n += 4) {
          const [put, bytes] = await Promise.all([rider.put(key, version(n)), rider.read(key)]);
          assert.equal(put.status, 200);
          assert.ok(bytes.equals(version(bytes[0])), String(bytes.subarray(0, 100)));
        }
      }),
    );
    assert.equal((await rider.usage()).usedBytes, (await rider.read(key)).length);
  });
}
