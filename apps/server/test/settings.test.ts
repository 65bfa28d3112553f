import assert from 'node:assert/strict';
import { test } from 'node:test';
import { paths } from '@bike/protocol/paths';
import { readSettings } from '../src/settings.ts';
import { postJson, signIn } from './support/client.ts';
import { assertRefused, race } from './support/deployment.ts';
import { temporaryFolder } from './support/folders.ts';
import { codeIn } from './support/mailbox.ts';
import { startTestServer } from './support/test-server.ts';

test('sizes have units, and an empty variable is unset', () => {
  assert.equal(readSettings({ BIKE_QUOTA: '' }).quotaBytes, 10 * 2 ** 30);
  assert.equal(readSettings({ BIKE_QUOTA: '1.5 mb' }).quotaBytes, 1.5 * 2 ** 20);
  assert.equal(readSettings({ BIKE_QUOTA: '1000' }).quotaBytes, 1000);
});

test('a wrong setting is named, and its value is not shown', () => {
  for (const [name, value, named = name] of [
    ['BIKE_QUOTA', '10 gigs'],
    ['BIKE_SECRET', 'hunter2'],
    ['BIKE_ALLOW', 'example.com'],
    ['BIKE_SMTP_URL', 'https://me:hunter2@localhost'],
    ['BIKE_DATABASE_URL', 'postgres://me:hunter2@localhost/db', 'BIKE_SECRET'],
    ['BIKE_S3_ACCESS_KEY_ID', 'hunter2', 'BIKE_S3_SECRET_ACCESS_KEY'],
  ]) {
    assert.throws(
      () => readSettings({ [name]: value }),
      ({ message }: Error) => message.startsWith(`${named}: `) && !message.includes(value),
    );
  }
});

test('an allow-list sends codes only to those on it, and does not show who they are', async (t) => {
  const server = await startTestServer({ env: { BIKE_ALLOW: 'Rider@example.com, @club.example' } });
  t.after(() => server.close());
  const ask = async (email: string) => {
    const reply = await postJson(server.url + paths.requestCode, { email });
    return [reply.status, await reply.text()];
  };
  const unlisted = [await ask('other@example.com'), await ask('other@notclub.example')];
  for (const email of ['rider@example.com', 'anyone@club.example']) {
    const arrival = server.mailbox.nextMessage();
    const listed = await ask(email);
    assert.deepEqual(unlisted, [listed, listed]);
    const code = codeIn((await arrival).raw);
    assert.equal((await postJson(server.url + paths.verifyCode, { email, code })).status, 200);
  }
  assert.equal(server.mailbox.messages.length, 2);
});

test('an address taken off the allow-list cannot refresh', async (t) => {
  const dataDir = temporaryFolder();
  const open = await startTestServer({ dataDir });
  const { refreshToken } = await open.signIn('rider@example.com').finally(() => open.close());
  const closed = await startTestServer({ dataDir, env: { BIKE_ALLOW: 'other@example.com' } });
  t.after(() => closed.close());
  await assertRefused(postJson(closed.url + paths.refresh, { refreshToken }), 'session_ended');
});

test('with SMTP and no allow-list, accounts go on working, and nobody makes a new one', async (t) => {
  const dataDir = temporaryFolder();
  const open = await startTestServer({ dataDir, now: () => Date.now() - 61_000 });
  const { refreshToken } = await open.signIn('rider@example.com').finally(() => open.close());
  const server = await startTestServer({ dataDir, env: { BIKE_ALLOW: '' } });
  t.after(() => server.close());
  assert.equal((await postJson(server.url + paths.refresh, { refreshToken })).status, 200);

  const arrival = server.mailbox.nextMessage();
  for (const email of ['stranger@example.com', 'rider@example.com']) {
    assert.equal((await postJson(server.url + paths.requestCode, { email })).status, 200);
  }
  const code = codeIn((await arrival).raw);
  assert.equal(
    (await postJson(server.url + paths.verifyCode, { email: 'rider@example.com', code })).status,
    200,
  );
  assert.equal(server.mailbox.messages.length, 1);
});

test('behind a trusted proxy, each client has its own limit', async (t) => {
  const server = await startTestServer({ now: () => 1e12, env: { BIKE_TRUST_PROXY: 'loopback' } });
  t.after(() => server.close());
  const from = (client: string) =>
    postJson(server.url + paths.signOut, { refreshToken: 'x' }, { 'x-forwarded-for': client });
  assert.deepEqual(await race(301, () => from('192.0.2.1')), { ok: 300, rate_limited: 1 });
  assert.equal((await from('192.0.2.2')).status, 204);
});

test('an address gets twenty codes a day', async (t) => {
  let nowMs = 1e12;
  const server = await startTestServer({ now: () => nowMs, env: { BIKE_SMTP_URL: '' } });
  t.after(() => server.close());
  const email = 'rider@example.com';
  for (let sent = 0; sent < 20; sent++, nowMs += 60_000) {
    await signIn(server.url, email, () => server.logLines.at(-1)!.slice(-6));
  }
  await assertRefused(postJson(server.url + paths.requestCode, { email }), 'daily_limit');
});
