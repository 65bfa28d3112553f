import assert from 'node:assert/strict';
import { test } from 'node:test';
import { paths } from '@bike/protocol/paths';
import PostalMime from 'postal-mime';
import { assertRefused, type Deployment, race, wrongCodeFor } from '../support/deployment.ts';

export function codeTests(d: Deployment) {
  test('the code comes by SMTP as six unbroken digits of plain text, and works once', async () => {
    const email = d.newAddress();
    const code = await d.askCode(email);
    const mail = await PostalMime.parse(d.mailbox.messages.at(-1)!.raw);
    assert.equal(mail.to?.[0].address, email);
    assert.deepEqual(mail.text?.match(/\d+/g), [code]);
    const rider = await d.riderFrom(await d.verify(email, code));
    assert.equal(rider.expiresIn, 900);
    await assertRefused(d.verify(email, code), 'code_expired');
  });

  test('case and surrounding space make no second account', async () => {
    const email = d.newAddress();
    const first = await d.signIn(email);
    d.pass(60);
    assert.equal((await d.signIn(`  ${email.toUpperCase()} `)).userId, first.userId);
  });

  test('an address with an account is answered like one without', async () => {
    const known = d.newAddress();
    await d.signIn(known);
    d.pass(60);
    const replies = [];
    for (const email of [known, d.newAddress()]) {
      const before = await d.verify(email, '123456');
      const asked = await d.post(paths.requestCode, { email });
      const again = await d.post(paths.requestCode, { email });
      const wrong = await d.verify(email, wrongCodeFor(d.mailbox.lastCode(email)));
      replies.push(
        await Promise.all(
          [before, asked, again, wrong].map(async (reply) => [reply.status, await reply.text()]),
        ),
      );
    }
    assert.deepEqual(replies[0], replies[1]);
  });

  test('a code lasts ten minutes', async () => {
    const [early, late] = [d.newAddress(), d.newAddress()];
    const codes = [await d.askCode(early), await d.askCode(late)];
    d.pass(599);
    assert.equal((await d.verify(early, codes[0])).status, 200);
    d.pass(1);
    await assertRefused(d.verify(late, codes[1]), 'code_expired');
  });

  test('the fifth try may be right, the sixth may not', async () => {
    for (const [misses, status] of [
      [4, 200],
      [5, 401],
    ]) {
      const email = d.newAddress();
      const code = await d.askCode(email);
      for (let miss = 0; miss < misses; miss++)
        await assertRefused(d.verify(email, wrongCodeFor(code)), 'wrong_code');
      assert.equal((await d.verify(email, code)).status, status);
    }
  });

  test('resending waits a minute', async () => {
    const email = d.newAddress();
    await d.askCode(email);
    d.pass(45);
    const reply = await d.post(paths.requestCode, { email });
    assert.equal(reply.headers.get('retry-after'), '15');
    assert.equal((await assertRefused(reply, 'resend_too_soon')).retryAfterS, 15);
    d.pass(15);
    await d.signIn(email);
  });

  test('resending does not reset the daily cap on failures', async () => {
    const email = d.newAddress();
    let code = '';
    for (let round = 0; round < 5; round++) {
      code = await d.askCode(email);
      assert.deepEqual(await race(4, () => d.verify(email, wrongCodeFor(code))), { wrong_code: 4 });
      d.pass(60);
    }
    await assertRefused(d.verify(email, code), 'daily_limit');
    await assertRefused(d.post(paths.requestCode, { email }), 'daily_limit');
    d.pass(24 * 3600);
    await d.signIn(email);
  });

  test('a code that cannot be sent is reported, and may be asked for again at once', async () => {
    const email = d.newAddress();
    d.mailbox.refusing = true;
    await assertRefused(d.post(paths.requestCode, { email }), 'mail_failed').finally(
      () => (d.mailbox.refusing = false),
    );
    await d.signIn(email);
  });

  test('racing requests send one code, and racing uses of it give one session', async () => {
    const email = d.newAddress();
    assert.deepEqual(await race(12, () => d.post(paths.requestCode, { email })), {
      ok: 1,
      resend_too_soon: 11,
    });
    assert.equal(d.mailbox.messages.filter(({ to }) => to === email).length, 1);
    assert.deepEqual(await race(12, () => d.verify(email, d.mailbox.lastCode(email))), {
      ok: 1,
      code_expired: 11,
    });
  });

  test('racing guesses get five tries between them', async () => {
    const email = d.newAddress();
    const code = await d.askCode(email);
    assert.deepEqual(await race(20, () => d.verify(email, wrongCodeFor(code))), {
      wrong_code: 5,
      code_expired: 15,
    });
  });

  test('a client gets 300 calls of a route a minute over all instances, whatever address it claims', async () => {
    const call = (index: number) =>
      d.post(paths.refresh, { refreshToken: 'x' }, { 'x-forwarded-for': `192.0.2.${index % 256}` });
    assert.deepEqual(await race(305, call), { session_ended: 300, rate_limited: 5 });
    d.pass(60);
    await assertRefused(call(0), 'session_ended');
  });

  test('a client gets 120 guesses a minute, and then not even a right code', async () => {
    const email = d.newAddress();
    const code = await d.askCode(email);
    assert.deepEqual(await race(125, () => d.verify(d.newAddress(), '123456')), {
      code_expired: 120,
      rate_limited: 5,
    });
    await assertRefused(d.verify(email, code), 'rate_limited');
    d.pass(60);
    assert.equal((await d.verify(email, code)).status, 200);
  });
}
