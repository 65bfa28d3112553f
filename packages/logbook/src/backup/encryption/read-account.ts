import type { Keyring } from '@bike/protocol/encryption';
import { RiderError } from '../../errors.ts';
import { unwrapKey } from './keyring.ts';
import type { Cipher } from './ports.ts';
import { sealedReader, sealerOf } from './sealed-reader.ts';
import type { ObjectReader } from './sealed-reader.ts';

export interface AccountObjects extends ObjectReader {
  readonly userId: string;
  readonly keyring: Keyring | null;
}

/** Reads an account's stored objects without a device, whether or not they are encrypted. */
export async function readAccount(
  cipher: Cipher,
  stored: AccountObjects,
  recoveryKey?: string,
): Promise<ObjectReader> {
  const { userId, keyring } = stored;
  if (keyring === null || keyring.phase === 'off') return stored;
  if (recoveryKey === undefined) throw new RiderError({ code: 'backup-locked' });
  const masterKey = await unwrapKey(cipher, userId, keyring, recoveryKey);
  return sealedReader(stored, sealerOf(cipher, masterKey), keyring.phase);
}
