import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { skipUnless } from '@bike/core/testing/requires';
import { assertRefused, riderOf } from './support/deployment.ts';
import { temporaryFolder } from './support/folders.ts';
import { SERVER_MAIN, startServerProcess } from './support/server-process.ts';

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
