import { atomically } from './database.ts';
import type { Database } from './database.ts';

const INCREMENTAL = 2;
/** Each round passes through the log, and holds up a ride's fixes. */
const PAGES_PER_ROUND = 500;
const TABLES_WITH_NAMES = ['trips', 'bulk_results'];

const pragma = (db: Database, text: string): Promise<number> =>
  db.maintain(async (connection) => Number((await connection.query(`PRAGMA ${text}`, []))[0]?.[0]));

export const emptyLog = (db: Database): Promise<unknown> => pragma(db, 'wal_checkpoint(TRUNCATE)');

export const isShrinkable = async (db: Database): Promise<boolean> =>
  (await pragma(db, 'auto_vacuum')) === INCREMENTAL;

export const databaseBytes = async (db: Database): Promise<number> =>
  (await pragma(db, 'page_count')) * (await pragma(db, 'page_size'));

/** Returns unused pages to the device, and leaves the log empty. */
export async function shrink(db: Database): Promise<void> {
  await emptyLog(db);
  if (!(await isShrinkable(db))) {
    // Once, for a database of the first release. It also wipes what that had erased.
    await pragma(db, `auto_vacuum=${INCREMENTAL}`);
    await db.maintain((connection) => connection.query('VACUUM', []));
    await emptyLog(db);
  }
  for (let pages = await pragma(db, 'freelist_count'); pages > 0; pages -= PAGES_PER_ROUND) {
    await db.maintain((connection) => connection.exec(`PRAGMA incremental_vacuum(${PAGES_PER_ROUND})`));
    await emptyLog(db);
  }
}

/**
 * `secure_delete` zeroes a deleted row, but not the copies left behind when its page was split. Writing the tables
 * anew removes those, at a small part of the cost of a VACUUM.
 */
export function wipeNames(db: Database): Promise<void> {
  return db.maintain(async (connection) => {
    const run = (sql: string): Promise<unknown> => connection.query(sql, []);
    await run('PRAGMA foreign_keys = OFF');
    await atomically(connection, async () => {
      for (const table of TABLES_WITH_NAMES) {
        await run(`CREATE TABLE kept AS SELECT * FROM ${table} ORDER BY rowid`);
        await run(`DELETE FROM ${table}`);
        await run(`INSERT INTO ${table} SELECT * FROM kept`);
        await run('DROP TABLE kept');
      }
    }).finally(() => run('PRAGMA foreign_keys = ON'));
  });
}
