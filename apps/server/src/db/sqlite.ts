import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import { batched } from '../batched.ts';
import type { Database, Queries } from './database.ts';
import { migrate } from './migrations.ts';
import type { Tables } from './schema.ts';

export async function openSqlite(path: string): Promise<Database> {
  const sqlite = new Sqlite(path);
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 200,
    memoMethod: (text) => sqlite.prepare(text),
  });
  const db = new Kysely<Tables>({
    dialect: new SqliteDialect({
      database: {
        prepare: (text) => statements.memo(text),
        close: () => sqlite.close(),
        get inTransaction() {
          return sqlite.inTransaction;
        },
      },
    }),
  });

  try {
    sqlite.pragma('journal_mode = WAL');
    sqlite.pragma('synchronous = FULL');
    sqlite.pragma('foreign_keys = ON');
    sqlite.pragma('secure_delete = ON');
    // Kysely does not wrap SQLite's migrations in a transaction, and a kill would leave half a schema.
    sqlite.exec('begin immediate');
    await migrate(db, 'binary');
    sqlite.exec('commit');
  } catch (error) {
    sqlite.close();
    throw error;
  }

  // Writers that wait at the same moment share one commit, and so one flush to the disk.
  const commitTogether = batched((works: ((tx: Queries) => Promise<void>)[]) =>
    db.transaction().execute(async (tx) => {
      for (const work of works) await work(tx);
    }),
  );

  return {
    read: db,
    async write<T>(work: (tx: Queries) => Promise<T>): Promise<T> {
      let result!: T;
      try {
        await commitTogether(async (tx) => {
          result = await work(tx);
        });
        return result;
      } catch {
        // Any one writer may have failed the batch. Alone, each gets its own outcome.
        return db.transaction().execute(work);
      }
    },
    async scrub() {
      await sql`vacuum`.execute(db);
      await sql`pragma wal_checkpoint(truncate)`.execute(db);
    },
    close: () => db.destroy(),
  };
}

/** Opens a copy, as of one moment, of a database that may be in use. */
export async function openSqliteCopy(path: string, copyPath: string): Promise<Database> {
  const original = new Sqlite(path, { readonly: true });
  await original.backup(copyPath).finally(() => original.close());
  return openSqlite(copyPath);
}
