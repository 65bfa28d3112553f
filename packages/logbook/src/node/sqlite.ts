import Sqlite from 'better-sqlite3';
import type { SqlConnection } from '../db/connection.ts';

export function openNodeSqlite(path: string): SqlConnection {
  const database = new Sqlite(path);
  return {
    async query(sql, params) {
      const statement = database.prepare(sql);
      if (statement.reader) return statement.raw().all(params) as unknown[][];
      statement.run(params);
      return [];
    },
    async close() {
      database.close();
    },
  };
}
