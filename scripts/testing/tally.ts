import { stripVTControlCharacters } from 'node:util';

export interface Tally {
  passed: number;
  failed: number;
}

/** The closing lines of node:test, Jest and Playwright, in this order. */
const COUNTS = {
  passed: [/^ℹ pass (\d+)$/gm, /^Tests: .*?(\d+) passed/gm, /^ {2}(\d+) passed \(/gm],
  failed: [/^ℹ (?:fail|cancelled) (\d+)$/gm, /^Tests: +(\d+) failed/gm, /^ {2}(\d+) failed$/gm],
};

/** Counts a stage's tests. A stage that fails without a failed test, as a linter does, counts as one. */
export function tallyOf(output: string, hasPassed: boolean): Tally {
  const text = stripVTControlCharacters(output);
  const count = (patterns: RegExp[]): number =>
    patterns.flatMap((pattern) => [...text.matchAll(pattern)]).reduce((sum, [, n]) => sum + Number(n), 0);
  return { passed: count(COUNTS.passed), failed: hasPassed ? 0 : Math.max(1, count(COUNTS.failed)) };
}
