import { mediaKey, parseKey, tripKey } from '@bike/protocol/keys';
import { ecb } from '@noble/ciphers/aes.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { subkey } from './subkey.ts';

/** Keys with opaque ids, since a trip's id holds its start time and a photo's is a hash of its bytes. */
export interface Names {
  hide(key: string): string;
  reveal(hiddenKey: string): string;
}

/** A UUID is exactly one block of AES, so every device finds the same name, and a listing needs no index. */
export function namesOf(masterKey: Uint8Array): Names {
  const namesKey = subkey(masterKey, 'names');

  function mapId(key: string, direction: 'encrypt' | 'decrypt'): string {
    const parsed = parseKey(key);
    if (!parsed || parsed.kind === 'settings') return key;
    const block = ecb(namesKey, { disablePadding: true })[direction](
      hexToBytes(parsed.id.replaceAll('-', '')),
    );
    const id = bytesToHex(block).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
    return (parsed.kind === 'trip' ? tripKey : mediaKey)(parsed.userId, id);
  }

  return { hide: (key) => mapId(key, 'encrypt'), reveal: (key) => mapId(key, 'decrypt') };
}
