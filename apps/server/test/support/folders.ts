import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A folder that goes when the process ends, so after every server that used it has closed. */
export function temporaryFolder(): string {
  const path = mkdtempSync(join(tmpdir(), 'bike-test-'));
  process.once('exit', () => rmSync(path, { recursive: true, force: true }));
  return path;
}
