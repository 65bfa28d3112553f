import assert from 'node:assert/strict';
import { cp, readdir, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { sessionReply } from '@bike/protocol/auth';
import { listReply } from '@bike/protocol/objects';
import { paths } from '@bike/protocol/paths';
import Sqlite from 'better-sqlite3';
import { openSqlite } from '../src/db/sqlite.ts';
import sample from './samples/v1.json' with { type: 'json' };
import sample2 from './samples/v2.json' with { type: 'json' };
import { postJson } from './support/client.ts';
import { assertRefused, riderOf } from './support/deployment.ts';
import { temporaryFolder } from './support/folders.ts';
import { linksOf, stageOf } from './support/links.ts';
import { startTestServer } from './support/test-server.ts';

const now = () => Date.parse(sample.madeAt) + 24 * 3_600_000;

async function copyOfSample(version = 'v1') {
  const dataDir = temporaryFolder();
  await cp(new URL(`./samples/${version}`, import.meta.url), dataDir, { recursive: true });
  return dataDir;
}

test('the data folder of release 1 opens with its account, session and objects', async (t) => {
  const server = await startTestServer({ dataDir: await copyOfSample(), now });
  t.after(() => server.close());
  const refreshed = await postJson(server.url + paths.refresh, { refreshToken: sample.refreshToken });
  const rider = riderOf(sessionReply.parse(await refreshed.json()), () => server.url);
  const { objects } = await rider.list();
  const found = objects.map(async (info) => ({ ...info, text: String(await rider.read(info.key)) }));
  assert.deepEqual(await Promise.all(found), sample.objects);
  assert.equal((await rider.usage()).usedBytes, 43);
  assert.equal((await server.signIn(sample.email)).userId, sample.userId);
});

test('the data folder of release 2 opens with its devices, keyring, link and half-converted objects', async (t) => {
  const server = await startTestServer({ dataDir: await copyOfSample('v2'), now });
  t.after(() => server.close());
  const refreshed = await postJson(server.url + paths.refresh, { refreshToken: sample2.refreshToken });
  const rider = riderOf(sessionReply.parse(await refreshed.json()), () => server.url);
  const headers = { keyring: sample2.keyring.mac };
  const read = async (path: string) => (await rider.call('GET', path, headers)).json();
  assert.deepEqual(await read(paths.encryption), { keyring: sample2.keyring });
  assert.equal((await read(paths.devices)).devices[0].name, sample2.deviceName);
  const { objects } = listReply.parse(await read(`${paths.objects}?prefix=users/${rider.userId}/`));
  const found = objects.map(async (info) => ({
    ...info,
    text: await (await rider.get(info.key, headers)).text(),
  }));
  assert.deepEqual(await Promise.all(found), sample2.objects);
  assert.match(
    await (await fetch(`${server.url}${paths.shared}/${sample2.linkId}`)).text(),
    /Lakes.*13\.0 km/,
  );
});

test('an expired link is erased by the next housekeeping, and its room freed', async (t) => {
  const dataDir = temporaryFolder();
  const earlier = await startTestServer({ dataDir, now: () => now() - 2 * 86_400_000 });
  const links = linksOf(riderOf(await earlier.signIn(sample.email), () => earlier.url));
  const { id } = await (await links.create({ expiresInDays: 1 })).json();
  assert.equal((await links.put(id, 'trip', stageOf())).status, 204);
  await earlier.close();
  const server = await startTestServer({ dataDir, now });
  t.after(() => server.close());
  assert.deepEqual(await readdir(join(dataDir, 'objects')), []);
  assert.equal((await riderOf(await server.signIn(sample.email), () => server.url).usage()).usedBytes, 0);
});

test('over a lowered quota, objects can still be read, shrunk and deleted', async (t) => {
  const server = await startTestServer({ dataDir: await copyOfSample(), now, quotaBytes: 1 });
  t.after(() => server.close());
  const rider = riderOf(await server.signIn(sample.email), () => server.url);
  const [{ key, text }] = sample.objects;
  assert.equal(String(await rider.read(key)), text);
  await assertRefused(rider.put(key, `${text}!`), 'quota_full');
  assert.equal((await rider.put(key, 'less')).status, 200);
  assert.equal((await rider.delete(key)).status, 204);
});

test('a migration that breaks off leaves release 1’s data as it was, and is made at the next start', async (t) => {
  const dataDir = await copyOfSample();
  const sqlite = new Sqlite(join(dataDir, 'server.db'));
  t.after(() => sqlite.close());
  // The last step of a migration is to note it.
  sqlite.exec(
    `create trigger full before insert on kysely_migration begin select raise(abort, 'disk is full'); end`,
  );
  const schema = () => sqlite.prepare('select sql from sqlite_schema').pluck().all();
  const before = schema();
  await assert.rejects(startTestServer({ dataDir }), /database cannot be opened/);
  assert.deepEqual(schema(), before);
  sqlite.exec('drop trigger full');
  const server = await startTestServer({ dataDir, now });
  t.after(() => server.close());
  const rider = riderOf(await server.signIn(sample.email), () => server.url);
  assert.equal(String(await rider.read(sample.objects[0].key)), sample.objects[0].text);
});

test('a damaged database stops the start and is kept', async () => {
  const dataDir = await copyOfSample();
  await writeFile(join(dataDir, 'server.db'), 'not a database');
  await assert.rejects(startTestServer({ dataDir }), /database cannot be opened/);
  assert.equal(await readFile(join(dataDir, 'server.db'), 'utf8'), 'not a database');
});

test('a database from a later release stops the start', async () => {
  const dataDir = await copyOfSample();
  new Sqlite(join(dataDir, 'server.db')).exec("insert into kysely_migration values ('9999', '2099')").close();
  await assert.rejects(startTestServer({ dataDir }), /database cannot be opened/);
});

test('a lost database does not cost the stored files too', async () => {
  const dataDir = await copyOfSample();
  await rm(join(dataDir, 'server.db'));
  await (await startTestServer({ dataDir })).close();
  assert.equal((await readdir(join(dataDir, 'objects'))).length, sample.objects.length);
});

test('a missing or shortened file is a failure, never an absent or wrong object', async (t) => {
  const server = await startTestServer({ dataDir: await copyOfSample(), now });
  t.after(() => server.close());
  const rider = riderOf(await server.signIn(sample.email), () => server.url);
  const [missing, shortened] = sample.objects;
  const fileOf = ({ etag }: { etag: string }) => join(server.dataDir, 'objects', etag.slice(1, -1));
  await rm(fileOf(missing));
  await truncate(fileOf(shortened), 2);
  await assertRefused(rider.get(missing.key), 'internal');
  await assertRefused(rider.get(shortened.key), 'internal');
  assert.equal((await rider.put(missing.key, 'sent again')).status, 200);
});

test('the database holds no code, refresh token or client address', async (t) => {
  const server = await startTestServer();
  t.after(() => server.close());
  const { refreshToken } = await server.signIn('rider@example.com');
  await postJson(server.url + paths.requestCode, { email: 'stranger@example.com' });
  const stored = await readFile(join(server.dataDir, 'server.db-wal'), 'latin1');
  assert.ok(stored.includes('rider@example.com'));
  for (const secret of [refreshToken, server.lastCode('stranger@example.com'), 'stranger@', '127.0.0.1']) {
    assert.ok(!stored.includes(secret), secret);
  }
});

test('a write that fails takes none of those that shared its commit with it', async (t) => {
  const db = await openSqlite(join(temporaryFolder(), 'server.db'));
  t.after(() => db.close());
  const add = (...ids: string[]) =>
    db.write(async (tx) => {
      for (const id of ids) await tx.insertInto('loose_blobs').values({ id, keep_until: 0 }).execute();
    });
  const outcomes = await Promise.allSettled([add('a'), add('b', 'b'), add('c')]);
  assert.deepEqual(
    outcomes.map(({ status }) => status),
    ['fulfilled', 'rejected', 'fulfilled'],
  );
  assert.deepEqual(await db.read.selectFrom('loose_blobs').select('id').orderBy('id').execute(), [
    { id: 'a' },
    { id: 'c' },
  ]);
});
