import assert from 'node:assert/strict';
import { test } from 'node:test';
import { smtpMailer } from '../src/mail/smtp.ts';
import { startMailbox } from './support/mailbox.ts';

const PASSWORD = 'p@ss: w/rd%';
/** The server takes this for another machine. Only Linux answers there without being set up. */
const ELSEWHERE = { host: '127.0.0.2', skip: process.platform !== 'linux' };

/** Tries to send a code with a password. The mail server's certificate is self-signed. */
async function send(t, scheme, host, options) {
  const logins = [];
  const mailbox = await startMailbox(host, {
    disabledCommands: [],
    onAuth({ username, password }, { secure }, done) {
      logins.push({ username, password, secure });
      done(null, { user: username });
    },
    ...options,
  });
  t.after(() => mailbox.close());
  const url = mailbox.smtpUrl.replace('smtp://', `${scheme}://me:${encodeURIComponent(PASSWORD)}@`);
  const error = await smtpMailer(url, 'rides@example.com')
    .sendCode('rider@example.com', '123456', 'en')
    .catch((failure) => failure);
  return { error, logins, mailbox };
}

for (const [name, scheme, secure] of [
  ['TLS', 'smtps', true],
  ['STARTTLS', 'smtp', false],
]) {
  test(`a mail server on this machine is reached over ${name}, whoever signed its certificate`, async (t) => {
    const { error, logins, mailbox } = await send(t, scheme, '127.0.0.1', { secure });
    assert.ifError(error);
    assert.deepEqual(logins, [{ username: 'me', password: PASSWORD, secure: true }]);
    assert.equal(mailbox.lastCode('rider@example.com'), '123456');
  });

  test(
    `another machine gets no password over ${name} with an untrusted certificate`,
    ELSEWHERE,
    async (t) => {
      const { error, logins } = await send(t, scheme, ELSEWHERE.host, { secure });
      assert.match(error.message, /certificate/);
      assert.deepEqual(logins, []);
    },
  );
}

test('another machine gets no password without TLS', ELSEWHERE, async (t) => {
  const { error, logins } = await send(t, 'smtp', ELSEWHERE.host, { disabledCommands: ['STARTTLS'] });
  assert.match(error.message, /STARTTLS/);
  assert.deepEqual(logins, []);
});
