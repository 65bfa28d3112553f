import type { SecretStore } from '@bike/logbook/backup/client/ports';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

const KEY = 'session';
// A backup goes on while the phone is locked, and a token must not follow an iCloud backup to another phone.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretStore = {
  read: () => getItemAsync(KEY, OPTIONS),
  write: (secret) => setItemAsync(KEY, secret, OPTIONS),
  clear: () => deleteItemAsync(KEY, OPTIONS),
};
