import { keyring } from '@bike/protocol/encryption';
import { z } from 'zod';
import type { SecretStore } from '../client/ports.ts';
import { secretRecords } from '../client/secret-records.ts';

const held = z.object({
  /** In Base64. Null until the rider unlocks this device, and after signing out. */
  masterKey: z.base64().nullable(),
  /** The last that this device accepted. It outlives the key, so that the server alone cannot end encryption. */
  keyring: keyring.nullable(),
  hasDeclined: z.boolean(),
});

export type Held = z.infer<typeof held>;

const NOTHING: Held = { masterKey: null, keyring: null, hasDeclined: false };

/** What the keychain holds of each account's encryption. */
export interface HeldKeys {
  read(userId: string): Promise<Held>;
  /** Null forgets the account. */
  write(userId: string, next: Held | null): Promise<void>;
}

export function heldKeys(keyStore: SecretStore): HeldKeys {
  const records = secretRecords(keyStore, held);
  return { ...records, read: async (userId) => (await records.read(userId)) ?? NOTHING };
}
