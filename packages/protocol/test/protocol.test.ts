import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { emailAddress } from '../src/auth.ts';
import { mediaKey, parseKey, settingsKey, tripKey } from '../src/keys.ts';

test('a key that is built reads back as its parts', async () => {
  await fc.assert(
    fc.property(fc.uuid(), fc.uuid(), (userId, id) => {
      assert.deepEqual(parseKey(tripKey(userId, id)), { kind: 'trip', userId, id });
      assert.deepEqual(parseKey(mediaKey(userId, id)), { kind: 'media', userId, id });
      assert.deepEqual(parseKey(settingsKey(userId)), { kind: 'settings', userId });
    }),
    { seed: 1 },
  );
});

test('a key with one more character anywhere is no key', async () => {
  await fc.assert(
    fc.property(fc.uuid(), fc.uuid(), fc.nat(), fc.constantFrom(...'a0/.\\ \n\0%'), (user, id, at, extra) => {
      for (const key of [tripKey(user, id), mediaKey(user, id), settingsKey(user)]) {
        const cut = at % (key.length + 1);
        assert.equal(parseKey(key.slice(0, cut) + extra + key.slice(cut)), null);
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('an address ignores case and surrounding space', () => {
  assert.equal(emailAddress.parse('  Rider+Tour@Example.COM\n'), 'rider+tour@example.com');
});

test('an address is one mailbox and nothing more', () => {
  for (const text of [
    '',
    'rider',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    'Rider <a@example.com>',
    `${'a'.repeat(250)}@example.com`,
  ]) {
    assert.equal(emailAddress.safeParse(text).success, false, text);
  }
});
