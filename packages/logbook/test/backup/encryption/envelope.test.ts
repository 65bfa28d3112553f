import assert from 'node:assert/strict';
import { createDecipheriv, hkdfSync, randomBytes, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { bytesSource, chunksOf, collectBytes } from '@bike/core/formats/packing/bytes';
import { sealingAllowanceBytes } from '@bike/protocol/encryption';
import { parseKey, tripKey } from '@bike/protocol/keys';
import { envelopeOf, plainSizeOf } from '../../../src/backup/encryption/envelope.ts';
import { namesOf } from '../../../src/backup/encryption/names.ts';
import {
  endsRecoveryKey,
  newRecoveryKey,
  recoverySecret,
} from '../../../src/backup/encryption/recovery-key.ts';
import { webCipher } from '../../../src/backup/encryption/web-cipher.ts';
import { tripIdAt } from '../../../src/trips/trip-id.ts';

const MIB = 2 ** 20;
const HEADER = 41;
const cipher = webCipher(crypto);
const secret = randomBytes(32);
const envelope = envelopeOf(cipher, secret);
const seal = async (plain) => Buffer.from(await collectBytes(envelope.seal('name', bytesSource(plain))));
const open = async (sealed, { name = 'name', chunkBytes = 65_000 } = {}) =>
  Buffer.from(await collectBytes(envelope.open(name, chunksOf(bytesSource(sealed), { chunkBytes }))));

test('bytes of any length come back however they arrive, and their size can be told without the key', async () => {
  for (const size of [0, 1, MIB - 1, MIB, MIB + 1, 2 * MIB]) {
    const plain = randomBytes(size);
    const sealed = await seal(plain);
    for (const chunkBytes of [HEADER, 65_000, 4 * MIB])
      assert.ok(plain.equals(await open(sealed, { chunkBytes })));
    assert.equal(plainSizeOf(sealed.length), size);
    assert.ok(sealed.length - size <= sealingAllowanceBytes(size));
    assert.ok(!sealed.equals(await seal(plain)));
  }
});

test('another implementation opens an object from the documented format alone', async () => {
  const plain = randomBytes(MIB + 5);
  const sealed = await seal(plain);
  assert.equal(sealed.toString('latin1', 0, 9), 'BIKESEAL\x01');
  const key = hkdfSync('sha256', secret, sealed.subarray(9, HEADER), 'bike-trip-recorder 1 object', 32);
  const chunks = [sealed.subarray(HEADER, HEADER + MIB + 16), sealed.subarray(HEADER + MIB + 16)];
  const opened = chunks.map((chunk, index) => {
    const nonce = Buffer.from([...new Uint8Array(10), index, Number(index === 1)]);
    const gcm = createDecipheriv('aes-256-gcm', Buffer.from(key), nonce);
    gcm.setAAD(Buffer.from('name')).setAuthTag(chunk.subarray(-16));
    return Buffer.concat([gcm.update(chunk.subarray(0, -16)), gcm.final()]);
  });
  assert.ok(plain.equals(Buffer.concat(opened)));
});

test('no change, cut, addition, reordering or renaming goes unnoticed', async () => {
  const small = await seal(randomBytes(20));
  for (let at = 0; at < small.length; at++) {
    await assert.rejects(open(small.with(at, small[at] ^ 1)), { code: 'object-damaged' });
    await assert.rejects(open(small.subarray(0, at)), { code: 'object-damaged' });
  }
  await assert.rejects(open(small, { name: 'other' }), { code: 'object-damaged' });
  await assert.rejects(open(small.with(8, 2)), { code: 'object-newer' });

  const large = await seal(randomBytes(3 * MIB));
  const chunk = (index) => large.subarray(HEADER + index * (MIB + 16), HEADER + (index + 1) * (MIB + 16));
  for (const order of [
    [0, 1],
    [1, 0, 2],
    [0, 2],
    [0, 1, 2, 2],
  ]) {
    await assert.rejects(open(Buffer.concat([large.subarray(0, HEADER), ...order.map(chunk)])), {
      code: 'object-damaged',
    });
  }
});

test('hidden keys keep their shape, and rides of one moment have nothing in common', () => {
  const [names, userId] = [namesOf(secret), randomUUID()];
  const keys = Array.from({ length: 200 }, () => tripKey(userId, tripIdAt(1e12, randomUUID())));
  const hidden = keys.map(names.hide);
  assert.deepEqual(hidden.map(names.reveal), keys);
  assert.equal(new Set(hidden.map((key) => parseKey(key).id.slice(0, 13))).size, keys.length);
  assert.notEqual(namesOf(randomBytes(32)).hide(keys[0]), hidden[0]);
});

test('a recovery key may be typed loosely', () => {
  const key = newRecoveryKey(cipher);
  assert.match(key, /^\w{4}(-\w{4}){7}$/);
  assert.deepEqual(recoverySecret(` ${key.toLowerCase().replaceAll('-', ' ')}\n`), recoverySecret(key));
  assert.deepEqual(recoverySecret('oIl2'.repeat(8)), recoverySecret('0112'.repeat(8)));
  assert.throws(() => recoverySecret(key.slice(1)), { code: 'bad-recovery-key' });
  assert.deepEqual(
    ['', key.slice(-3), 'UUUU', key.slice(-4), key].map((end) => endsRecoveryKey(key, end)),
    [false, false, false, true, true],
  );
});
