import { FileError } from '@bike/core/formats/file-error';
import { DrizzleQueryError } from 'drizzle-orm/errors';
import type { Problem } from './problems.ts';

/** A failure that the app foresees, and can tell the rider what to do about. */
export class RiderError extends Error {
  override name = 'RiderError';
  readonly code: Problem['code'];
  readonly problem: Problem;

  constructor(problem: Problem, options?: ErrorOptions) {
    super(problem.code, options);
    this.code = problem.code;
    this.problem = problem;
  }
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

/** Any failure, as a code. */
export function problemOf(failure: unknown): Problem {
  const error = withoutStatement(failure);
  if (isDiskFull(error)) return { code: 'disk-full' };
  if (isCodeMissing(error)) return { code: 'code-missing' };
  if (error instanceof RiderError) return error.problem;
  if (error instanceof FileError) return { code: 'bad-file', fault: error.fault, detail: error.detail };
  return { code: 'unexpected', diagnosis: error instanceof Error ? error.message : String(error) };
}
