import Sqlite from 'better-sqlite3';
import type { SqlConnection } from '../db/connection.ts';

/** Statements with lists in them come in many lengths. */
const MOST_KEPT_STATEMENTS = 500;

export function openNodeSqlite(path: string): SqlConnection {
  const database = new Sqlite(path);
  const statements = new Map<string, Sqlite.Statement>();

  function prepared(sql: string): Sqlite.Statement {
    const statement = statements.get(sql) ?? database.prepare(sql);
    if (statements.size === MOST_KEPT_STATEMENTS) statements.clear();
    statements.set(sql, statement);
    return statement;
  }

  return {
    async query(sql, params) {
      const statement = prepared(sql);
      if (statement.reader) return statement.raw().all(params) as unknown[][];
      statement.run(params);
      return [];
    },
    exec: async (sql) => void database.exec(sql),
    async close() {
      database.close();
    },
  };
}
