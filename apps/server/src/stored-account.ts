import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { emailAddress } from '@bike/protocol/auth';
import type { Keyring } from '@bike/protocol/encryption';
import type { ObjectInfo } from '@bike/protocol/objects';
import { openSqliteCopy } from './db/sqlite.ts';
import { keyringOf } from './encryption/guard.ts';
import { createCatalog, etagOf, infoOf } from './objects/catalog.ts';
import type { Settings } from './settings.ts';
import { DATABASE_FILE, openBlobs, openDatabase } from './storage.ts';

/** One rider's objects, read from the server's stores whether or not it runs. */
export interface StoredAccount {
  userId: string;
  keyring: Keyring | null;
  list(prefix: string): Promise<ObjectInfo[]>;
  getObject(key: string): Promise<{ etag: string; chunks: AsyncIterable<Uint8Array> } | null>;
  close(): Promise<void>;
}

/** SQLite is read from a copy in `scratchDir`, so that the folder of an older release is not migrated. */
export async function openStoredAccount(
  settings: Settings,
  { dataDir, scratchDir, email }: Record<'dataDir' | 'scratchDir' | 'email', string>,
): Promise<StoredAccount> {
  const path = join(dataDir, DATABASE_FILE);
  if (!settings.databaseUrl && !existsSync(path)) throw new Error(`${dataDir} holds no server data.`);
  const db = settings.databaseUrl
    ? await openDatabase(settings, dataDir, () => undefined)
    : await openSqliteCopy(path, join(scratchDir, DATABASE_FILE));
  try {
    const address = emailAddress.safeParse(email).data ?? email;
    const user = await db.read
      .selectFrom('users')
      .selectAll()
      .where('email', '=', address)
      .executeTakeFirst();
    if (!user) throw new Error(`There is no account for ${email}.`);
    const rows = await db.read
      .selectFrom('objects')
      .selectAll()
      .where('user_id', '=', user.id)
      .orderBy('key')
      .execute();
    const catalog = createCatalog(db.read);
    const blobs = await openBlobs(settings, dataDir);
    return {
      userId: user.id,
      keyring: keyringOf(user),
      list: (prefix) => Promise.resolve(rows.filter(({ key }) => key.startsWith(prefix)).map(infoOf)),
      async getObject(key) {
        const entry = await catalog.entry(db.read, key);
        if (!entry) return null;
        const body = await blobs.read(entry.blob_id, entry.size_bytes);
        if (!body) throw new Error(`Blob ${entry.blob_id} is missing from the store.`);
        return { etag: etagOf(entry), chunks: Buffer.isBuffer(body) ? Readable.from([body]) : body };
      },
      close: () => blobs.close().finally(() => db.close()),
    };
  } catch (error) {
    await db.close();
    throw error;
  }
}
