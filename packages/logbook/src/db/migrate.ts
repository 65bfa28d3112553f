import type { SqlConnection } from './connection.ts';
import { atomically } from './database.ts';
import bundledMigrations from './migrations.json' with { type: 'json' };
import { RiderError } from '../errors.ts';

/** Brings a database up to date. Its version, `user_version`, is the number of migrations applied. */
export async function migrate(
  connection: SqlConnection,
  migrations: readonly (readonly string[])[] = bundledMigrations,
): Promise<void> {
  const [[version]] = (await connection.query('PRAGMA user_version', [])) as number[][];
  if (version > migrations.length) {
    throw new RiderError({ code: 'database-newer' });
  }
  await connection.query('PRAGMA secure_delete = ON', []);
  if (version === 0) {
    // So that erasing can shrink the file. Once the file exists, it takes a VACUUM.
    await connection.query('PRAGMA auto_vacuum = INCREMENTAL', []);
    await connection.query('VACUUM', []);
  }
  if (version < migrations.length) {
    // Foreign keys are off so that a migration can rebuild a table without emptying those that refer to it.
    await connection.query('PRAGMA foreign_keys = OFF', []);
    await atomically(connection, async () => {
      for (const statement of migrations.slice(version).flat()) await connection.query(statement, []);
      await connection.query(`PRAGMA user_version = ${migrations.length}`, []);
    });
  }
  await connection.query('PRAGMA foreign_keys = ON', []);
}
