import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { paths } from '@bike/protocol/paths';
import Sqlite from 'better-sqlite3';
import { postJson } from './support/client.ts';
import { race, riderOf } from './support/deployment.ts';
import { temporaryFolder } from './support/folders.ts';
import { startTestServer } from './support/test-server.ts';

test('a club of 200 behind one address signs in and refreshes within one minute', async (t) => {
  const server = await startTestServer({ now: () => 1e12 });
  t.after(() => server.close());
  const emailOf = (rider: number) => `rider${rider}@example.com`;
  const codeOf = (rider: number) => server.lastCode(emailOf(rider));
  const post = (path: string, body: object) => postJson(server.url + path, body);
  const tokens: string[] = [];
  async function enter(rider: number) {
    const reply = await post(paths.verifyCode, { email: emailOf(rider), code: codeOf(rider) });
    if (reply.ok) tokens.push((await reply.json()).refreshToken);
    return reply;
  }
  assert.deepEqual(await race(200, (rider) => post(paths.requestCode, { email: emailOf(rider) })), {
    ok: 200,
  });
  assert.deepEqual(await race(200, enter), { ok: 200 });
  assert.deepEqual(await race(200, (rider) => post(paths.refresh, { refreshToken: tokens[rider] })), {
    ok: 200,
  });
});

test('others upload while a large account is erased, and a restart goes on erasing in the background', async (t) => {
  const dataDir = temporaryFolder();
  const first = await startTestServer({ dataDir });
  const [large, other] = [
    await first.signIn('large@example.com'),
    await first.signIn('other@example.com'),
  ].map((session) => riderOf(session, () => first.url));
  const db = new Sqlite(join(dataDir, 'server.db'));
  t.after(() => db.close());
  const countOf = (table: string) => db.prepare(`select count(*) from ${table}`).pluck().get();
  const fill = db.prepare(
    `with recursive n(i) as (select 1 union all select i + 1 from n where i < 6000)
     insert into objects (key, user_id, blob_id, size_bytes) select 'key' || i, ?, 'blob' || i, 1 from n`,
  );
  fill.run(large.userId);

  const deleting = large.call('DELETE', paths.account).catch(() => undefined);
  while ((await large.call('GET', paths.usage)).ok);
  assert.equal((await other.put(other.newTripKey(), 'mine')).status, 200);
  assert.ok(countOf('objects') > 1, 'the upload waited for the whole account');
  await deleting;
  assert.deepEqual([countOf('objects'), countOf('users')], [1, 1]);
  await first.close();

  db.exec('update users set is_closed = 1');
  fill.run(other.userId);
  await (await startTestServer({ dataDir })).close();
  assert.ok(countOf('objects') > 1, 'starting or stopping waited for the whole account');
  const last = await startTestServer({ dataDir });
  t.after(() => last.close());
  while (countOf('users') > 0) await setTimeout(10);
  assert.deepEqual(['objects', 'users', 'loose_blobs'].map(countOf), [0, 0, 0]);
});
