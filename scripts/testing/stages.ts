import { globSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { ensurePhoneBundles, ensureWebApp } from '../build/app.ts';
import { CACHE, MOBILE, ROOT } from '../lib/paths.ts';
import { runNode, TOOLS } from '../lib/tools.ts';

/** A stage says whether it passed. `args` are handed to its tool. */
type Stage = (args: string[]) => Promise<boolean>;

const WORKERS = Math.min(availableParallelism(), 4);
const NODE_TEST = [
  `--import=${import.meta.resolve('./quick-imports.js')}`,
  '--test',
  '--test-reporter=spec',
  `--test-concurrency=${WORKERS}`,
];
const TEST_FILES = ['packages/*/test/**/*.test.ts', 'apps/{cli,server}/test/**/*.test.ts', 'test/*.test.ts'];
const isSlow = (file: string): boolean => file.endsWith('.slow.test.ts');

/** It skips unchanged files, and so misses what a change elsewhere does to their types and cycles. Never for CI. */
export const ESLINT_CACHE: string[] = [
  '--cache',
  '--cache-strategy=content',
  `--cache-location=${join(CACHE, 'eslint')}`,
];

const allPass = async (runs: Promise<boolean>[]): Promise<boolean> =>
  (await Promise.all(runs)).every(Boolean);

/** Runs the files that `args` names, else `files`. */
function nodeTests(args: string[], files: string[]): Promise<boolean> {
  const chosen = args.some((arg) => arg.endsWith('.ts')) ? args : [...args, ...files];
  return runNode([...NODE_TEST, ...chosen], {
    // Each file is a process, which would strip the types from the same modules and compile them again.
    // The command speaks the language of its environment, and tests read English.
    env: { ...process.env, LC_ALL: 'C.UTF-8', NODE_COMPILE_CACHE: join(CACHE, 'compiled') },
  });
}

const nodeTestFiles = (wanted: (file: string) => boolean): string[] =>
  globSync(TEST_FILES, { cwd: ROOT }).filter(wanted);

async function build(): Promise<boolean> {
  if (!process.env.APP_URL) await ensureWebApp();
  return true;
}

export const STAGES: Record<string, Stage> = {
  lint: (args) =>
    allPass([
      runNode([TOOLS.eslint, '--max-warnings=0', ...args, '.']),
      runNode([TOOLS.prettier, '--check', '--cache', `--cache-location=${CACHE}/prettier`, '.']),
    ]),
  types: () => allPass(['.', 'apps/mobile'].map((project) => runNode([TOOLS.tsc, '--project', project]))),
  unit: (args) =>
    nodeTests(
      args,
      nodeTestFiles((file) => !isSlow(file)),
    ),
  slow: (args) => nodeTests(args, nodeTestFiles(isSlow)),
  native: (args) => runNode([TOOLS.jest, `--maxWorkers=${WORKERS}`, ...args], { cwd: MOBILE }),
  build,
  async browser(args) {
    const { ensureBrowser } = await import('../lib/install-browser.ts');
    ensureBrowser();
    await build();
    return runNode([TOOLS.playwright, 'test', `--workers=${WORKERS}`, ...args], { cwd: MOBILE });
  },
  async bundles(args) {
    await ensureWebApp();
    await ensurePhoneBundles();
    return nodeTests(args, ['test/release/bundles.test.ts']);
  },
  package: (args) => nodeTests(args, ['test/release/package.test.ts']),
};
