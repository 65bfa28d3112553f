import { createCipheriv, createDecipheriv } from 'node:crypto';

/** The native module behind expo-crypto's AES functions, after its Swift and Kotlin. A string is Base64. */
const bytesOf = (input) => (typeof input === 'string' ? Buffer.from(input, 'base64') : Buffer.from(input));

class EncryptionKey {
  static async import(bytes) {
    if (![16, 24, 32].includes(bytes.length)) throw new Error(`Invalid key byte length: '${bytes.length}'`);
    return Object.assign(new EncryptionKey(), { secret: Buffer.from(bytes) });
  }
}

class SealedData {
  static fromParts(iv, ciphertextWithTag, tagLength = 16) {
    const whole = bytesOf(ciphertextWithTag);
    if (whole.length < tagLength) throw new Error('Invalid SealedData config');
    const parts = {
      nonce: bytesOf(iv),
      text: whole.subarray(0, -tagLength),
      mac: whole.subarray(-tagLength),
    };
    return Object.assign(new SealedData(), parts);
  }

  async ciphertext({ includeTag = false } = {}) {
    return new Uint8Array(Buffer.concat(includeTag ? [this.text, this.mac] : [this.text]));
  }
}

export default {
  EncryptionKey,
  SealedData,
  async encryptAsync(plaintext, { secret }, { nonce, additionalData = '' }) {
    const gcm = createCipheriv('aes-256-gcm', secret, bytesOf(nonce)).setAAD(bytesOf(additionalData));
    return SealedData.fromParts(
      nonce,
      Buffer.concat([gcm.update(bytesOf(plaintext)), gcm.final(), gcm.getAuthTag()]),
    );
  },
  async decryptAsync({ nonce, text, mac }, { secret }, { additionalData = '' }) {
    const gcm = createDecipheriv('aes-256-gcm', secret, nonce)
      .setAAD(bytesOf(additionalData))
      .setAuthTag(mac);
    return new Uint8Array(Buffer.concat([gcm.update(text), gcm.final()]));
  },
};
