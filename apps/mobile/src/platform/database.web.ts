import type { SqlConnection } from '@bike/logbook/db/connection';
import { WordedError } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { connectionOf } from './sqlite-connection';

/** Long enough for a reloading page to let go of its lock. */
const LOCK_WAIT_MS = 2000;
/** A busy worker outlives its page by seconds, and holds the files until it ends. */
const RETRY = { everyMs: 200, times: 40 };
/** expo-sqlite never answers if its worker fails to download. */
const START_WAIT_MS = 30_000;

let tabLock: Promise<void> | undefined;

export async function openDatabase(name: string): Promise<SqlConnection> {
  if (!window.isSecureContext) {
    throw new WordedError(
      i18n.t(
        'A browser stores trips only for HTTPS addresses and localhost. Open the app at such an address.',
      ),
    );
  }
  await (tabLock ??= claimForThisTab(name));
  const database = await Promise.race([openOnceFree(name), giveUpStarting()]);
  // The browser's file system has no shared memory, so WAL needs the exclusive mode.
  await database.execAsync(
    'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL',
  );
  return connectionOf(database);
}

const wait = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

async function openOnceFree(name: string, triesLeft = RETRY.times): Promise<SQLiteDatabase> {
  try {
    return await openDatabaseAsync(name);
  } catch (error) {
    if (triesLeft === 0) throw error;
    await wait(RETRY.everyMs);
    return openOnceFree(name, triesLeft - 1);
  }
}

async function giveUpStarting(): Promise<never> {
  await wait(START_WAIT_MS);
  throw new WordedError(
    i18n.t('The app has not finished loading. Check your connection, and reload the page.'),
  );
}

function claimForThisTab(name: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const holdUntilClosed = (): Promise<never> => new Promise(() => resolve());
    navigator.locks
      .request(name, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, holdUntilClosed)
      .catch(() => {
        tabLock = undefined;
        reject(
          new WordedError(
            i18n.t(
              'The app is open in another tab, and only one can hold your trips. Use that tab, or close it and try again here.',
            ),
          ),
        );
      });
  });
}
