import { DrizzleQueryError } from 'drizzle-orm/errors';

/** A failure whose message is written for the rider: what happened, and what to do. */
export class RiderError extends Error {
  override name = 'RiderError';
}

// SQLite reports an I/O error for a browser's quota, and for a WAL index that cannot grow.
const DISK_FULL =
  /disk is full|SQLITE_FULL|disk I\/O error|ENOSPC|no space (left|available)|enough space|QuotaExceeded|its storage quota/i;

/** SQLite, the phones' file systems and the browser each say it in their own words. */
export function isDiskFull(error: unknown): boolean {
  return (
    error instanceof Error && (DISK_FULL.test(`${error.name} ${error.message}`) || isDiskFull(error.cause))
  );
}

/** A browser fetches most code at first use, and can be offline before it has stored all of it. */
export function isCodeMissing(error: unknown): boolean {
  return error instanceof Error && error.name === 'AsyncRequireError';
}

/** Drizzle's wrapper replaces SQLite's message with the statement and the rider's data. */
export function withoutStatement(error: unknown): unknown {
  return error instanceof DrizzleQueryError && error.cause ? error.cause : error;
}

/** A sentence to show for any failure. */
export function explain(failure: unknown): string {
  const error = withoutStatement(failure);
  if (isDiskFull(error)) return 'This device’s storage is full. Free some space and try again.';
  if (isCodeMissing(error))
    return 'Part of the app has yet to download. Check your connection and try again.';
  if (error instanceof RiderError) return error.message;
  return `Something went wrong (${error instanceof Error ? error.message : String(error)}). Please try again.`;
}
