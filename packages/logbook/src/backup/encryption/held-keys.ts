import { keyring } from '@bike/protocol/encryption';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { SecretStore } from '../client/ports.ts';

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
  const mutex = new Mutex();
  const readAll = async (): Promise<Partial<Record<string, Held>>> =>
    z.record(z.string(), held).parse(JSON.parse((await keyStore.read()) ?? '{}'));
  return {
    read: async (userId) => (await readAll())[userId] ?? NOTHING,
    write: (userId, next) =>
      mutex.runExclusive(async () =>
        keyStore.write(JSON.stringify({ ...(await readAll()), [userId]: next ?? undefined })),
      ),
  };
}
