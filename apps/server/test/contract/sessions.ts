import assert from 'node:assert/strict';
import { test } from 'node:test';
import { paths } from '@bike/protocol/paths';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { assertRefused, type Deployment, race } from '../support/deployment.ts';

export function sessionTests(d: Deployment) {
  test('an access token lasts 15 minutes, and a refresh gives the next', async () => {
    const rider = await d.signIn();
    d.pass(899);
    assert.equal((await rider.call('GET', paths.usage)).status, 200);
    d.pass(1);
    for (let turn = 0; turn < 2; turn++) await assertRefused(rider.call('GET', paths.usage), 'unauthorized');
    const next = await d.riderFrom(await d.refresh(rider.refreshToken));
    assert.equal(next.userId, rider.userId);
    assert.notEqual(next.refreshToken, rider.refreshToken);
    assert.equal((await next.call('GET', paths.usage)).status, 200);
  });

  test("only the server's own access tokens count", async () => {
    const rider = await d.signIn();
    const claims = decodeJwt(rider.accessToken);
    const otherKey = await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(new Uint8Array(32));
    for (const token of ['', 'nonsense', rider.refreshToken, new UnsecuredJWT(claims).encode(), otherKey]) {
      await assertRefused(
        rider.call('GET', paths.usage, { authorization: `Bearer ${token}` }),
        'unauthorized',
      );
    }
  });

  test('a refresh whose reply was lost can be repeated for a minute', async () => {
    const rider = await d.signIn();
    const lost = await d.riderFrom(await d.refresh(rider.refreshToken));
    d.pass(60);
    const repeated = await d.riderFrom(await d.refresh(rider.refreshToken));
    assert.equal(repeated.refreshToken, lost.refreshToken);
    d.pass(3600);
    assert.equal((await d.refresh(repeated.refreshToken)).status, 200);
  });

  test("reuse after that ends the whole family, and not the rider's other phone", async () => {
    const email = d.newAddress();
    const first = await d.signIn(email);
    const second = await d.riderFrom(await d.refresh(first.refreshToken));
    const third = await d.riderFrom(await d.refresh(second.refreshToken));
    d.pass(61);
    const otherPhone = await d.signIn(email);
    await assertRefused(d.refresh(first.refreshToken), 'session_ended');
    await assertRefused(d.refresh(third.refreshToken), 'session_ended');
    await assertRefused(third.call('GET', paths.usage), 'unauthorized');
    assert.equal((await d.refresh(otherPhone.refreshToken)).status, 200);
  });

  test('racing refreshes all get the same successor', async () => {
    const rider = await d.signIn();
    const replies = await Promise.all(
      Array.from({ length: 12 }, () => d.refresh(rider.refreshToken).then(d.riderFrom)),
    );
    assert.equal(new Set(replies.map(({ refreshToken }) => refreshToken)).size, 1);
    d.pass(3600);
    assert.equal((await d.refresh(replies[0].refreshToken)).status, 200);
  });

  test('a refresh that races with sign-out leaves no session', async () => {
    const { refreshToken } = await d.signIn();
    const [refreshed, signedOut] = await Promise.all([
      d.refresh(refreshToken),
      d.post(paths.signOut, { refreshToken }),
    ]);
    assert.equal(signedOut.status, 204);
    await assertRefused(
      refreshed.ok ? d.refresh((await d.riderFrom(refreshed)).refreshToken) : refreshed,
      'session_ended',
    );
  });

  test('a session survives a winter, and ends after a year without use', async () => {
    const rider = await d.signIn();
    d.pass(364 * 24 * 3600);
    const next = await d.riderFrom(await d.refresh(rider.refreshToken));
    d.pass(365 * 24 * 3600);
    await assertRefused(d.refresh(next.refreshToken), 'session_ended');
  });

  test('sign-out stops both tokens at once, and can be repeated', async () => {
    const rider = await d.signIn();
    await rider.usage();
    for (let turn = 0; turn < 2; turn++) {
      assert.equal((await d.post(paths.signOut, { refreshToken: rider.refreshToken })).status, 204);
    }
    await assertRefused(rider.call('GET', paths.usage), 'unauthorized');
    await assertRefused(d.refresh(rider.refreshToken), 'session_ended');
  });

  test("deleting an account ends all access and erases its objects, and nobody else's", async () => {
    const email = d.newAddress();
    const [rider, other] = [await d.signIn(email), await d.signIn()];
    const [key, otherKey] = [rider.newTripKey(), other.newTripKey()];
    await other.put(otherKey, 'kept');
    const before = await d.blobs();
    assert.deepEqual(await race(40, (n) => rider.put(n ? rider.newMediaKey() : key, 'gone')), { ok: 40 });

    assert.equal((await rider.call('DELETE', paths.account)).status, 204);
    for (const reply of [rider.get(key), rider.get(key), rider.put(key, 'x'), rider.delete(key)]) {
      await assertRefused(reply, 'unauthorized');
    }
    await assertRefused(d.refresh(rider.refreshToken), 'session_ended');
    assert.deepEqual(await d.blobs(), before);
    assert.equal(String(await other.read(otherKey)), 'kept');

    d.pass(60);
    const again = await d.signIn(email);
    assert.notEqual(again.userId, rider.userId);
    assert.equal((await again.usage()).objectCount, 0);
  });

  test('the log holds no code, token or address', async () => {
    const email = d.newAddress();
    d.mailbox.refusing = true;
    await d.post(paths.requestCode, { email }).finally(() => (d.mailbox.refusing = false));
    const rider = await d.signIn(email);
    await rider.call('GET', `${paths.usage}?token=${rider.accessToken}`);
    await d.refresh(rider.refreshToken);
    const log = d.logs().replace(/.*Server listening.*\n/g, '');
    assert.match(log, /could not be sent/);
    assert.match(log, /verify-code/);
    assert.doesNotMatch(log, new RegExp(`\\b${d.mailbox.lastCode(email)}\\b`));
    for (const secret of ['@example.com', '127.0.0.1', rider.accessToken, rider.refreshToken]) {
      assert.ok(!log.includes(secret), secret);
    }
  });
}
