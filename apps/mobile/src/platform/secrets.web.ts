import type { SecretStore } from '@bike/logbook/backup/client/ports';

const KEY = 'session';

/** A browser has no keychain. Local storage is as private to the origin as the trips beside it. */
export const secrets: SecretStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (secret) => localStorage.setItem(KEY, secret),
  clear: async () => localStorage.removeItem(KEY),
};
