import type { SqlConnection } from '@bike/logbook/db/connection';
import { RiderError } from '@bike/logbook/errors';
import { openDatabaseAsync } from 'expo-sqlite';
import { connectionOf } from './sqlite-connection';

/** Long enough for a reloading page to let go of its lock. */
const LOCK_WAIT_MS = 2000;

let tabLock: Promise<void> | undefined;

export async function openDatabase(name: string): Promise<SqlConnection> {
  if (!window.isSecureContext) {
    throw new RiderError(
      'A browser stores trips only for HTTPS addresses and localhost. Open the app at such an address.',
    );
  }
  await (tabLock ??= claimForThisTab(name));
  const database = await openDatabaseAsync(name);
  // The browser's file system has no shared memory, so WAL needs the exclusive mode.
  await database.execAsync(
    'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL',
  );
  return connectionOf(database);
}

function claimForThisTab(name: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const holdUntilClosed = (): Promise<never> => new Promise(() => resolve());
    navigator.locks
      .request(name, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, holdUntilClosed)
      .catch(() => {
        tabLock = undefined;
        reject(
          new RiderError(
            'The app is open in another tab, and only one can hold your trips. Use that tab, or close it and try again here.',
          ),
        );
      });
  });
}
