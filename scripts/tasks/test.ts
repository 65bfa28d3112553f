import { availableParallelism } from 'node:os';
import { ensurePhoneBundles, ensureWebApp } from '../build/app.ts';
import { ensureGazetteer } from '../build/gazetteer.ts';
import { ensureBrowser } from '../lib/install-browser.ts';
import { CACHE, MOBILE } from '../lib/paths.ts';
import { runNode, TOOLS } from '../lib/tools.ts';

/** A stage says whether it passed. `args` are handed to its tool. */
type Stage = (args: string[]) => Promise<boolean>;

const WORKERS = Math.min(availableParallelism(), 4);
const UNIT_TESTS = ['packages/*/test/**/*.test.ts', 'apps/{cli,server}/test/**/*.test.ts', 'test/*.test.ts'];

const allPass = async (runs: Promise<boolean>[]): Promise<boolean> =>
  (await Promise.all(runs)).every(Boolean);

const nodeTests = (args: string[]): Promise<boolean> =>
  runNode(['--test', '--test-reporter=spec', `--test-concurrency=${WORKERS}`, ...args]);

const QUICK: Record<string, Stage> = {
  lint: () =>
    allPass([
      runNode([TOOLS.eslint, '--max-warnings=0', '.']),
      runNode([TOOLS.prettier, '--check', '--cache', `--cache-location=${CACHE}/prettier`, '.']),
    ]),
  types: () => allPass(['.', 'apps/mobile'].map((project) => runNode([TOOLS.tsc, '--project', project]))),
  unit: (args) => nodeTests(args.some((arg) => arg.endsWith('.ts')) ? args : [...args, ...UNIT_TESTS]),
  native: (args) => runNode([TOOLS.jest, `--maxWorkers=${WORKERS}`, ...args], { cwd: MOBILE }),
  async browser(args) {
    ensureBrowser();
    if (!process.env.APP_URL) await ensureWebApp();
    return runNode([TOOLS.playwright, 'test', `--workers=${WORKERS}`, ...args], { cwd: MOBILE });
  },
};

const STAGES: Record<string, Stage> = {
  ...QUICK,
  async bundles() {
    await Promise.all([ensureWebApp(), ensurePhoneBundles()]);
    return nodeTests(['test/release/bundles.test.ts']);
  },
  package: () => nodeTests(['test/release/package.test.ts']),
};

const [chosen, ...args] = process.argv.slice(2);
const names = chosen === undefined ? Object.keys(QUICK) : chosen === 'all' ? Object.keys(STAGES) : [chosen];
if (!names.every((name) => Object.hasOwn(STAGES, name))) {
  console.error(`There is no stage "${chosen}". Choose one of: ${Object.keys(STAGES).join(', ')}, all.`);
  process.exit(2);
}

// Exiting, unlike dying of the signal, also stops the stage's tool.
process.on('SIGTERM', () => process.exit(143));

await ensureGazetteer();
const summary: string[] = [];
for (const name of names) {
  console.log(`\n=== ${name} ===`);
  const startMs = performance.now();
  const passed = await STAGES[name](args).catch((error: Error) => console.error(error.message));
  summary.push(
    `${passed ? 'passed' : 'FAILED'}  ${name} (${Math.round((performance.now() - startMs) / 1000)} s)`,
  );
  if (!passed) process.exitCode = 1;
}
console.log(`\n${summary.join('\n')}`);
