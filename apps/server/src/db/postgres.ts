import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Database } from './database.ts';
import { migrate } from './migrations.ts';
import type { Tables } from './schema.ts';

export async function openPostgres(url: string, onError: (error: Error) => void): Promise<Database> {
  // pg reads bigint as text. Ours are times and sizes, far below 2^53.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    types,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // An instance that vanishes in a transaction must not keep a rider's row locked.
    idle_in_transaction_session_timeout: 30_000,
  });
  // A dropped connection emits 'error', which would end the process unless someone listens:
  // on the client while it is lent out, and on the pool as well while it is idle.
  pool.on('connect', (client) => client.on('error', onError));
  pool.on('error', () => undefined);

  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  try {
    await migrate(db, 'C');
  } catch (error) {
    await db.destroy();
    throw error;
  }
  // Under a stricter default, a writer that waited for a row's lock would fail instead of taking its turn.
  const transaction = db.transaction().setIsolationLevel('read committed');
  return {
    read: db,
    write: (work) => transaction.execute(work),
    scrub: async () => void (await sql`vacuum objects`.execute(db)),
    close: () => db.destroy(),
  };
}
