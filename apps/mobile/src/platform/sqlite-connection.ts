import type { SqlConnection } from '@bike/logbook/db/connection';
import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

/** More than a recording, an import or a sync repeats. */
const KEPT_STATEMENTS = 64;

export function connectionOf(database: SQLiteDatabase): SqlConnection {
  // Preparing and finalizing each cross to SQLite's thread and back, so statements are kept. Closing finalizes them.
  let idle: { sql: string; statement: SQLiteStatement }[] = [];

  return {
    async query(sql, params) {
      const kept = idle.find((each) => each.sql === sql);
      idle = idle.filter((each) => each !== kept);
      const statement = kept?.statement ?? (await database.prepareAsync(sql));
      let rows: unknown[];
      try {
        rows = await (await statement.executeForRawResultAsync(params)).getAllAsync();
      } catch (error) {
        // Finalizing a failed statement fails too, with a message that hides the cause.
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
      if (idle.push({ sql, statement }) > KEPT_STATEMENTS) await idle.shift()?.statement.finalizeAsync();
      return rows as unknown[][];
    },
    exec: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}
