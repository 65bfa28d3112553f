export type SqlValue = string | number | Uint8Array | null;

/** One SQLite connection. Callers never overlap its calls. */
export interface SqlConnection {
  /** Runs one statement and gives its rows as arrays of column values. */
  query(sql: string, params: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}
