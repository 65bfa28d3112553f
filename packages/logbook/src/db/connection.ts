export type SqlValue = string | number | Uint8Array | null;

/** One SQLite connection. Callers never overlap its calls. */
export interface SqlConnection {
  /** Runs one statement and gives its rows as arrays of column values. */
  query(sql: string, params: SqlValue[]): Promise<unknown[][]>;
  /** For a statement without parameters that must run to its end, though it gives no columns. */
  exec(sql: string): Promise<void>;
  close(): Promise<void>;
}
