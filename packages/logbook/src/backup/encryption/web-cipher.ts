import type { Cipher } from './ports.ts';

type Bytes = Uint8Array<ArrayBuffer>;

/** For browsers and Node, which both have WebCrypto. */
export function webCipher(webCrypto: typeof globalThis.crypto): Cipher {
  const gcm = (nonce: Uint8Array, boundTo: Uint8Array) => ({
    name: 'AES-GCM',
    iv: nonce as Bytes,
    additionalData: boundTo as Bytes,
  });
  return {
    randomBytes: (length) => webCrypto.getRandomValues(new Uint8Array(length)),
    async importKey(bytes) {
      const { subtle } = webCrypto;
      const key = await subtle.importKey('raw', bytes as Bytes, 'AES-GCM', false, ['encrypt', 'decrypt']);
      return {
        seal: async (nonce, plain, boundTo) =>
          new Uint8Array(await subtle.encrypt(gcm(nonce, boundTo), key, plain as Bytes)),
        open: async (nonce, sealed, boundTo) =>
          new Uint8Array(await subtle.decrypt(gcm(nonce, boundTo), key, sealed as Bytes)),
      };
    },
  };
}
