import type { SecretStore } from '../client/ports.ts';

/** AES-256-GCM under one key, with a 12-byte nonce. The 16-byte tag follows the ciphertext. */
export interface CipherKey {
  seal(nonce: Uint8Array, plain: Uint8Array, boundTo: Uint8Array): Promise<Uint8Array>;
  /** Rejects unless all three are as they were sealed. */
  open(nonce: Uint8Array, sealed: Uint8Array, boundTo: Uint8Array): Promise<Uint8Array>;
}

/** The platform's cryptography, since JavaScript without a JIT takes half a second for each megabyte. */
export interface Cipher {
  randomBytes(length: number): Uint8Array;
  importKey(bytes: Uint8Array): Promise<CipherKey>;
}

export interface EncryptionPorts {
  readonly cipher: Cipher;
  /** A second entry of the keychain. */
  readonly keyStore: SecretStore;
}
