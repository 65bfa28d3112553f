import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { BlobStore } from './blobs/blob-store.ts';
import { openFolder } from './blobs/folder.ts';
import type { Database } from './db/database.ts';
import type { Settings } from './settings.ts';

export const DATABASE_FILE = 'server.db';

// Drivers load on demand, so that a small server does not carry the AWS SDK in its memory.

export async function openDatabase(
  { databaseUrl }: Settings,
  dataDir: string,
  onError: (error: Error) => void,
): Promise<Database> {
  try {
    if (databaseUrl) return await (await import('./db/postgres.ts')).openPostgres(databaseUrl, onError);
    const path = join(dataDir, DATABASE_FILE);
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    // SQLite would make the file readable by everyone; its journal takes the file's mode.
    await writeFile(path, '', { flag: 'a', mode: 0o600 });
    return await (await import('./db/sqlite.ts')).openSqlite(path);
  } catch (error) {
    throw new Error('The database cannot be opened, and is left as it was.', { cause: error });
  }
}

export async function openBlobs({ s3 }: Settings, dataDir: string): Promise<BlobStore> {
  return s3 ? (await import('./blobs/s3.ts')).openS3(s3) : openFolder(join(dataDir, 'objects'));
}
