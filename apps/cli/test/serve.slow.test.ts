import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { riderOf } from '@bike/server/testing/deployment';
import { temporaryFolder } from '@bike/server/testing/folders';
import { codeIn } from '@bike/server/testing/mailbox';
import { until } from '@bike/server/testing/processes';
import { startServerProcess } from '@bike/server/testing/server-process';
import { startTestServer } from '@bike/server/testing/test-server';

const CLI = fileURLToPath(new URL('../src/main.ts', import.meta.url));

test('serve needs no configuration, and finishes an upload before it stops', async (t) => {
  const dataDir = join(temporaryFolder(), 'new', 'data');
  const server = await startServerProcess([CLI, 'serve', '--port', '0', '--data', dataDir]);
  t.after(() => server.stop('SIGKILL'));
  assert.match(server.url, /^http:\/\/127\.0\.0\.1:\d+$/);

  let { url } = server;
  const rider = riderOf(await server.signIn('rider@example.com'), () => url);
  const [message] = await readdir(join(dataDir, 'outbox'));
  assert.match(message, /\.eml$/);
  assert.ok(server.output.text().includes(codeIn(await readFile(join(dataDir, 'outbox', message), 'utf8'))));
  assert.ok(!server.output.text().includes('rider@'));
  for (const name of ['.', 'secret', 'server.db', 'server.db-wal', 'objects', 'outbox']) {
    assert.equal((await stat(join(dataDir, name))).mode & 0o077, 0, name);
  }

  const key = rider.newMediaKey();
  const upload = rider.openUpload(key);
  upload.write('begun, ');
  await until('the upload', async () => (await readdir(join(dataDir, 'objects'))).length);
  const exitCode = server.stop('SIGTERM');
  await server.output.waitFor(/Waiting for requests/);
  const [response] = await once(upload.end('and finished'), 'response');
  assert.equal(response.statusCode, 200);
  assert.equal(await exitCode, 0);
  assert.doesNotMatch(server.output.text(), /Cutting off/);

  const restarted = await startTestServer({ dataDir });
  t.after(() => restarted.close());
  ({ url } = restarted);
  assert.equal(String(await rider.read(key)), 'begun, and finished');
});

test('serve says why it cannot start', async (t) => {
  const other = await startTestServer();
  t.after(() => other.close());
  for (const [port, env, reason] of [
    ['http', {}, /number from 0 to 65535/],
    ['0', { BIKE_QUOTA: 'lots' }, /BIKE_QUOTA: Give a size/],
    [new URL(other.url).port, {}, /port is in use/],
  ] as const) {
    const args = [CLI, 'serve', '--port', port, '--data', temporaryFolder()];
    const { status, stderr } = spawnSync(process.execPath, args, { env, encoding: 'utf8' });
    assert.equal(status, 1);
    assert.match(stderr, reason);
  }
});
