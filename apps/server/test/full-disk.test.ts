import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { skipUnless } from '@bike/core/testing/requires';
import { settingsKey } from '@bike/protocol/keys';
import { paths } from '@bike/protocol/paths';
import { postJson } from './support/client.ts';
import { assertRefused, riderOf } from './support/deployment.ts';
import { temporaryFolder } from './support/folders.ts';
import { linksOf, stageOf } from './support/links.ts';
import { SERVER_MAIN, startServerProcess } from './support/server-process.ts';
import { startTestServer } from './support/test-server.ts';

const skip = skipUnless(spawnSync('prlimit', ['--version']).status === 0, 'prlimit');

test('a write that the disk cuts short is refused, and the old object stays', { skip }, async (t) => {
  const dataDir = temporaryFolder();
  const server = await startServerProcess([SERVER_MAIN, dataDir]);
  t.after(() => server.stop('SIGKILL'));
  const rider = riderOf(await server.signIn('rider@example.com'), () => server.url);
  const key = rider.newMediaKey();
  await rider.put(key, 'old');

  // A limit on the size of a file cuts a write short just as a full disk does.
  execFileSync('prlimit', [`--pid=${server.pid}`, '--fsize=3000001']);
  await assertRefused(rider.put(key, Buffer.alloc(9_000_000)), 'unavailable');
  assert.equal(String(await rider.read(key)), 'old');
  assert.equal((await readdir(join(dataDir, 'objects'))).length, 1);
  assert.equal((await rider.put(key, 'new')).status, 200);
});

test('within the reserve, uploads are refused and health says so, while a rider signs in and makes room', async (t) => {
  const dataDir = temporaryFolder();
  const roomy = await startTestServer({ dataDir, now: () => Date.now() - 61_000 });
  const before = riderOf(await roomy.signIn('rider@example.com'), () => roomy.url);
  const [trip, photo] = [before.newTripKey(), before.newMediaKey()];
  for (const key of [trip, photo]) await before.put(key, Buffer.alloc(5000));
  const link = await (await linksOf(before).create()).json();
  await roomy.close();

  const full = await startTestServer({ dataDir, env: { BIKE_RESERVE: '100000TB' } });
  t.after(() => full.close());
  assert.match((await assertRefused(fetch(full.url + paths.health), 'unavailable')).message, /disk space/);
  assert.equal((await fetch(`${full.url}${paths.health}?only=database`)).status, 200);
  const rider = riderOf(await full.signIn('rider@example.com'), () => full.url);
  await assertRefused(rider.put(rider.newMediaKey(), 'x'), 'unavailable');
  await assertRefused(rider.put(trip, new Blob([Buffer.alloc(6000)]).stream()), 'unavailable');
  await assertRefused(linksOf(rider).create(), 'unavailable');
  await assertRefused(linksOf(rider).put(link.id, 'trip', stageOf()), 'unavailable');
  const replies = [
    await postJson(full.url + paths.refresh, { refreshToken: before.refreshToken }),
    await rider.put(trip, 'tombstone'),
    await rider.put(settingsKey(rider.userId), 'removed'),
    await rider.delete(photo),
    await linksOf(rider).revoke(link.id),
    await rider.call('DELETE', paths.account),
  ];
  assert.deepEqual(
    replies.map(({ status }) => status),
    [200, 200, 200, 204, 204, 204],
  );
  assert.deepEqual(await readdir(join(dataDir, 'objects')), []);
});
