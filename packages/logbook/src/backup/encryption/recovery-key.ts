import { RiderError } from '../../errors.ts';
import type { Cipher } from './ports.ts';

/** Crockford's Base32, which has no two characters that look alike. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** 160 bits, so that it needs none of the stretching that a passphrase would. */
const LENGTH = 32;
const WELL_FORMED = new RegExp(`^[${ALPHABET}]{${LENGTH}}$`);

/** In groups of four, to be copied by hand. */
export function newRecoveryKey(cipher: Cipher): string {
  const characters = Array.from(cipher.randomBytes(LENGTH), (byte) => ALPHABET[byte % ALPHABET.length]);
  return characters.join('').replace(/(.{4})(?=.)/g, '$1-');
}

/** Forgives case, spacing, and letters read for the digits that they resemble. */
function tidy(typed: string): string {
  return typed
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');
}

/** Whether the rider has typed the key's last group, or more of its end. */
export function endsRecoveryKey(recoveryKey: string, typed: string): boolean {
  return tidy(typed).length >= 4 && tidy(recoveryKey).endsWith(tidy(typed));
}

export function recoverySecret(typed: string): Uint8Array {
  const key = tidy(typed);
  if (!WELL_FORMED.test(key)) throw new RiderError({ code: 'bad-recovery-key' });
  return new TextEncoder().encode(key);
}
