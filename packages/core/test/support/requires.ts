import { spawnSync } from 'node:child_process';

/**
 * The value for node:test's `skip` option of a test that needs something a fresh clone lacks.
 * Under CI nothing is skipped: the absence is an error.
 */
export function skipUnless(available: boolean, what: string): string | false {
  if (available) return false;
  if (process.env.CI) throw new Error(`${what} is missing, and CI skips no test.`);
  return `needs ${what}`;
}

/** The same for a program, which is tried with `flag`. */
export const needs = (tool, flag) => skipUnless(!spawnSync(tool, [flag]).error, tool);
