import type { SqlConnection } from '@bike/logbook/db/connection';
import type { SQLiteDatabase } from 'expo-sqlite';

export function connectionOf(database: SQLiteDatabase): SqlConnection {
  return {
    async query(sql, params) {
      const statement = await database.prepareAsync(sql);
      let rows: unknown[];
      try {
        rows = await (await statement.executeForRawResultAsync(params)).getAllAsync();
      } catch (error) {
        // Finalizing a failed statement fails too, with a message that hides the cause.
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
      await statement.finalizeAsync();
      return rows as unknown[][];
    },
    close: () => database.closeAsync(),
  };
}
