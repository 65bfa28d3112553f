import type { Kysely } from 'kysely';
import type { Tables } from './schema.ts';

export type Queries = Kysely<Tables>;

export interface Database {
  read: Queries;
  /**
   * Runs `work` atomically and resolves once it is durable. It may be run again, so it does nothing but
   * query. To decide on a row, begin by writing to it: that locks it on PostgreSQL as on SQLite.
   */
  write<T>(work: (tx: Queries) => Promise<T>): Promise<T>;
  /** Clears the files of what deleted rows have left in them. */
  scrub(): Promise<void>;
  close(): Promise<void>;
}
