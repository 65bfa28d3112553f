import assert from 'node:assert/strict';
import { test } from 'node:test';
import { paths } from '@bike/protocol/paths';
import PostalMime from 'postal-mime';
import { startTestServer } from './support/test-server.ts';

test('each sign-in mail is in the language that its app names, and else in English', async (t) => {
  const server = await startTestServer();
  t.after(() => server.close());
  const cases = [
    ['de-AT', /Dein Anmeldecode lautet \d{6}/],
    ['ja', /ログインコード.*\d{6}/],
    ['../sv', /Your sign-in code is \d{6}/],
    [undefined, /Your sign-in code is \d{6}/],
  ] as const;
  await Promise.all(
    cases.map(async ([language, words], i) => {
      const email = `rider${i}@example.com`;
      await fetch(server.url + paths.requestCode, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ email, language }),
      });
      const { raw } = server.mailbox.messages.find(({ to }) => to === email)!;
      assert.match((await PostalMime.parse(raw)).text!, words);
    }),
  );
});
