import { randomBytes, webcrypto } from 'node:crypto';
import { bytesSource, chunksOf, collectBytes } from '@bike/core/formats/packing/bytes';
import { envelopeOf } from '@bike/logbook/backup/encryption/envelope';
import { namesOf } from '@bike/logbook/backup/encryption/names';
import { webCipher } from '@bike/logbook/backup/encryption/web-cipher';
import { cipher } from '../../src/platform/cipher';

// Only the native halves are doubles, so expo-crypto's own conversions run.
jest.mock('../../../../node_modules/expo-crypto/build/aes/ExpoCryptoAES', () =>
  require('./support/expo-crypto-aes'),
);
jest.mock('../../../../node_modules/expo-crypto/build/ExpoCrypto', () => ({
  getRandomValues: require('node:crypto').randomFillSync,
}));

const secret = cipher.randomBytes(32);
const [phone, browser] = [envelopeOf(cipher, secret), envelopeOf(webCipher(webcrypto), secret)];
const seal = (envelope, plain) => collectBytes(envelope.seal('name', bytesSource(plain)));
const open = (envelope, sealed, name = 'name') =>
  collectBytes(envelope.open(name, chunksOf(bytesSource(sealed))));

test.each([0, 100, 2 ** 20 + 1])('a phone and a browser open each other’s %d bytes', async (size) => {
  const plain = randomBytes(size);
  expect(plain.equals(await open(browser, await seal(phone, plain)))).toBe(true);
  expect(plain.equals(await open(phone, await seal(browser, plain)))).toBe(true);
});

test('a phone refuses what is renamed, changed or cut off', async () => {
  const sealed = await seal(phone, randomBytes(100));
  const damaged = { code: 'object-damaged' };
  await expect(open(phone, sealed, 'other')).rejects.toMatchObject(damaged);
  await expect(open(phone, sealed.with(50, sealed[50] ^ 1))).rejects.toMatchObject(damaged);
  await expect(open(phone, sealed.subarray(0, 45))).rejects.toMatchObject(damaged);
});

test('keys are random, and hide ids', () => {
  const key = 'users/6bf9284d-ca28-4d4f-a5f3-6b803f3d8b54/media/5f4b303b-473d-4ac0-b965-5d8d5e0eb041';
  const hidden = namesOf(secret).hide(key);
  expect(namesOf(cipher.randomBytes(32)).hide(key)).not.toBe(hidden);
  expect(namesOf(secret).reveal(hidden)).toBe(key);
});
