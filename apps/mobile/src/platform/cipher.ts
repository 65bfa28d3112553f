import type { Cipher } from '@bike/logbook/backup/encryption/ports';
import {
  aesDecryptAsync,
  AESEncryptionKey,
  aesEncryptAsync,
  AESSealedData,
  getRandomValues,
} from 'expo-crypto';

const TAG_BYTES = 16;

/** CryptoKit on iOS, and javax.crypto on Android. */
export const cipher: Cipher = {
  // Not getRandomBytes, which falls back on Math.random under a debugger.
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),
  async importKey(bytes) {
    const key = await AESEncryptionKey.import(bytes);
    return {
      async seal(nonce, plain, additionalData) {
        const sealed = await aesEncryptAsync(plain, key, { nonce: { bytes: nonce }, additionalData });
        return sealed.ciphertext({ includeTag: true });
      },
      async open(nonce, bytes, additionalData) {
        const sealed = AESSealedData.fromParts(nonce, bytes, TAG_BYTES);
        return aesDecryptAsync(sealed, key, { additionalData });
      },
    };
  },
};
