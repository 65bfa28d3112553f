import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { bytesSource, chunksOf, collectBytes } from '@bike/core/formats/packing/bytes';
import { readAccount } from '../../../src/backup/encryption/read-account.ts';
import { webCipher } from '../../../src/backup/encryption/web-cipher.ts';
import sample from '../../samples/cloud-sealed-v1/account.json' with { type: 'json' };

const read = (path) => readFileSync(new URL(`../../samples/${path}`, import.meta.url));

test('sealed objects of version 1 open with their recovery key, under their own keys and sizes', async () => {
  const sealed = new Map(
    sample.objects.map(({ name, storedKey }) => [storedKey, read(`cloud-sealed-v1/${name}.bin`)]),
  );
  const stored = {
    ...sample,
    list: async () =>
      [...sealed].map(([key, { length }]) => ({ key, etag: '"1"', sizeBytes: length, isSealed: true })),
    getObject: async (key) => ({ etag: '"1"', chunks: chunksOf(bytesSource(sealed.get(key))) }),
  };
  const account = await readAccount(webCipher(crypto), stored, sample.recoveryKey);
  const listed = await account.list(`users/${sample.userId}/`);
  assert.equal(listed.length, 3);
  for (const { name, key } of sample.objects) {
    const plain = read(`cloud-v1/${name}.json`);
    assert.equal(listed.find((info) => info.key === key).sizeBytes, plain.length);
    assert.ok(plain.equals(await collectBytes((await account.getObject(key)).chunks)));
  }
});
