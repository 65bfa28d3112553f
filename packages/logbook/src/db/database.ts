import { Mutex } from 'async-mutex';
import { drizzle } from 'drizzle-orm/sqlite-proxy';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { Changes, Topic } from '../changes.ts';
import { withoutStatement } from '../errors.ts';
import type { SqlConnection, SqlValue } from './connection.ts';

export type Reader = Pick<SqliteRemoteDatabase, 'select' | 'selectDistinct' | 'values'>;

export interface Transaction
  extends Reader, Pick<SqliteRemoteDatabase, 'insert' | 'update' | 'delete' | 'run'> {
  /** Refreshes the screens that show `topic`, once the transaction has committed. */
  changed(topic: Topic): void;
  /** Runs before the next statement of anyone else, so memory never lags the database. */
  afterCommit(action: () => void): void;
}

export interface Database {
  /** Waits for an open transaction, so inside `write` read through its `tx`. */
  readonly read: Reader;
  /** Commits all of `work` or none. Transactions run one after the other. */
  write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  /** Has the connection alone, for statements that cannot run in a transaction. */
  maintain<Result>(work: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export function createDatabase(connection: SqlConnection, changes: Changes): Database {
  const mutex = new Mutex();
  const direct = drizzleOver((sql, params) => connection.query(sql, params));

  async function transact<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const topics = new Set<Topic>();
    const actions: (() => void)[] = [];
    const tx = Object.assign(Object.create(direct) as SqliteRemoteDatabase, {
      changed: (topic: Topic) => void topics.add(topic),
      afterCommit: (action: () => void) => void actions.push(action),
    });
    const result = await atomically(connection, () => work(tx));
    actions.forEach((action) => action());
    topics.forEach((topic) => changes.announce(topic));
    return result;
  }

  return {
    read: drizzleOver((sql, params) => mutex.runExclusive(() => connection.query(sql, params))),
    write: (work) => mutex.runExclusive(() => transact(work)),
    maintain: (work) => mutex.runExclusive(() => work(connection)),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}

export async function atomically<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.query('BEGIN IMMEDIATE', []);
    const result = await work();
    await connection.query('COMMIT', []);
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and the first error is the one that explains.
    await connection.query('ROLLBACK', []).catch(() => undefined);
    throw withoutStatement(error);
  }
}

function drizzleOver(query: SqlConnection['query']): SqliteRemoteDatabase {
  return drizzle(
    async (sql, params: SqlValue[], method) => {
      const rows = await query(sql, params);
      return { rows: method === 'get' ? rows[0] : rows };
    },
    // The proxy driver reads the casing only from its third argument.
    undefined,
    { casing: 'snake_case' },
  );
}
