import type { SecretStore } from '@bike/logbook/backup/client/ports';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

// A backup goes on while the phone is locked, and a token or key must not follow an iCloud backup to another phone.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const entry = (key: string): SecretStore => ({
  read: () => getItemAsync(key, OPTIONS),
  write: (secret) => setItemAsync(key, secret, OPTIONS),
  clear: () => deleteItemAsync(key, OPTIONS),
});

export const secrets = entry('session');
export const keyStore = entry('encryption');
export const endedSessions = entry('ended-sessions');
