import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

export const KEY_BYTES = 32;

/** A secret is never used itself: each purpose has a key of its own. */
export function subkey(
  secret: Uint8Array,
  purpose: 'object' | 'names' | 'keyring',
  salt?: Uint8Array,
): Uint8Array {
  return hkdf(sha256, secret, salt, utf8ToBytes(['bike-trip-recorder', 1, purpose].join(' ')), KEY_BYTES);
}
