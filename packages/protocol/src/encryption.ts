import { z } from 'zod';

/** While 'sealing' or 'opening', devices convert the objects one by one, so both forms exist. */
const phase = z.enum(['sealing', 'on', 'opening', 'off']);

/** An account's encryption. Devices write it, and the server reads only `phase` and `mac`. */
export const keyring = z.object({
  revision: z.int().min(1),
  phase,
  wrappedKey: z.base64().max(512).describe('The master key, sealed with the recovery key.'),
  mac: z
    .string()
    .regex(/^[0-9a-f]{64}$/)
    .describe('Shows that a holder of the master key wrote the other fields.'),
});

export const keyringReply = z.object({
  keyring: keyring.nullable().describe('Null for an account that was never encrypted.'),
});

export type Phase = z.infer<typeof phase>;
export type Keyring = z.infer<typeof keyring>;

export const encryptionHeaders = {
  /** The `tagOf` the keyring that the caller acts on. */
  keyring: 'keyring',
  /** The key that the object has until it is converted. A write or deletion takes either. */
  formerKey: 'former-key',
  /** Present on a write that changes only the form, so that the object keeps its ETag. */
  conversion: 'conversion',
} as const;

export const tagOf = (current: Keyring | null): string => current?.mac ?? 'none';

export const phaseOf = (current: Keyring | null): Phase => current?.phase ?? 'off';

export const writesSealed = (current: Phase): boolean => current === 'sealing' || current === 'on';

export const isConverting = (current: Phase): boolean => current === 'sealing' || current === 'opening';

/** What the server allows for the header and the tags that sealing adds. */
export const sealingAllowanceBytes = (plainBytes: number): number => 64 + Math.ceil(plainBytes / 65_536);
