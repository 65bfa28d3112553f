import { ensureGazetteer } from '../build/gazetteer.ts';
import { runLanes, type Lanes } from '../testing/lanes.ts';
import { ESLINT_CACHE, STAGES } from '../testing/stages.ts';

const QUICK: Lanes = [
  [['unit', '--test-skip-pattern=real (ride|file)'], ['native'], ['browser', '--grep', 'check \\d+:']],
  [['build']],
  [['lint', ...(process.env.CI ? [] : ESLINT_CACHE)], ['types']],
];

const ALL: Lanes = [
  [['unit'], ['slow'], ['native'], ['browser']],
  [['build'], ['bundles']],
  [['lint'], ['types'], ['package']],
];

const [name, ...args] = process.argv.slice(2);
const lanes = name === undefined ? QUICK : name === 'all' ? ALL : undefined;
if (!lanes && !Object.hasOwn(STAGES, name)) {
  console.error(`There is no stage "${name}". Choose one of: ${Object.keys(STAGES).join(', ')}, all.`);
  process.exit(2);
}

// Exiting, unlike dying of the signal, also stops the stage's tool.
process.on('SIGTERM', () => process.exit(143));

await ensureGazetteer();
const passed = lanes
  ? await runLanes(import.meta.filename, lanes)
  : await STAGES[name](args).catch((error: Error) => console.error(error.message));
if (!passed) process.exitCode = 1;
