import { bytesSource, chunksOf, collectBytes } from '@bike/core/formats/packing/bytes';
import type { Keyring } from '@bike/protocol/encryption';
import { userPrefix } from '@bike/protocol/keys';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import base64 from 'base64-js';
import { RiderError } from '../../errors.ts';
import { envelopeOf } from './envelope.ts';
import type { Cipher } from './ports.ts';
import { recoverySecret } from './recovery-key.ts';
import { subkey } from './subkey.ts';

const nameOf = (userId: string): string => `${userPrefix(userId)}keyring`;

export function signKeyring(
  userId: string,
  masterKey: Uint8Array,
  { revision, phase, wrappedKey }: Omit<Keyring, 'mac'>,
): Keyring {
  const signed = utf8ToBytes([userId, revision, phase, wrappedKey].join(' '));
  return { revision, phase, wrappedKey, mac: bytesToHex(hmac(sha256, subkey(masterKey, 'keyring'), signed)) };
}

export const isSignedWith = (userId: string, masterKey: Uint8Array, keyring: Keyring): boolean =>
  signKeyring(userId, masterKey, keyring).mac === keyring.mac;

export async function wrapKey(
  cipher: Cipher,
  userId: string,
  masterKey: Uint8Array,
  recoveryKey: string,
): Promise<string> {
  const envelope = envelopeOf(cipher, recoverySecret(recoveryKey));
  return base64.fromByteArray(await collectBytes(envelope.seal(nameOf(userId), bytesSource(masterKey))));
}

export async function unwrapKey(
  cipher: Cipher,
  userId: string,
  keyring: Keyring,
  recoveryKey: string,
): Promise<Uint8Array> {
  const envelope = envelopeOf(cipher, recoverySecret(recoveryKey));
  const wrapped = chunksOf(bytesSource(base64.toByteArray(keyring.wrappedKey)));
  const masterKey = await collectBytes(envelope.open(nameOf(userId), wrapped)).catch(() => {
    throw new RiderError({ code: 'wrong-recovery-key' });
  });
  if (!isSignedWith(userId, masterKey, keyring)) throw new RiderError({ code: 'keyring-changed' });
  return masterKey;
}
