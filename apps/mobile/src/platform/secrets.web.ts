import type { SecretStore } from '@bike/logbook/backup/client/ports';

/** A browser has no keychain. Local storage is as private to the origin as the trips beside it. */
const entry = (key: string): SecretStore => ({
  read: async () => localStorage.getItem(key),
  write: async (secret) => localStorage.setItem(key, secret),
  clear: async () => localStorage.removeItem(key),
});

export const secrets = entry('session');
export const keyStore = entry('encryption');
export const endedSessions = entry('ended-sessions');
