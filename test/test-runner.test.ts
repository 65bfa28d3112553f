import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { tallyOf } from '../scripts/testing/tally.ts';

test('the closing lines of each test tool are counted, and a failure without them counts once', () => {
  const node = '✔ 7 passed (1ms)\nℹ tests 9\nℹ pass 6\nℹ fail 2\nℹ cancelled 1\n';
  const jest =
    'Test Suites: 1 failed, 4 passed, 5 total\nTests:       2 failed, 1 skipped, 31 passed, 34 total\n';
  const playwright = '  2 failed\n    a.spec.ts\n\x1b[32m  45 passed\x1b[39m (3.4m)\n';
  assert.deepEqual(tallyOf(node, false), { passed: 6, failed: 3 });
  assert.deepEqual(tallyOf(jest, false), { passed: 31, failed: 2 });
  assert.deepEqual(tallyOf(playwright, false), { passed: 45, failed: 2 });
  assert.deepEqual(tallyOf('error TS2322', false), { passed: 0, failed: 1 });
});

// "waits" can only end while "fails" and "frees" run beside it.
const STAGE = `
  import { existsSync, writeFileSync } from 'node:fs';
  import { setTimeout } from 'node:timers/promises';
  const [stage, flag] = process.argv.slice(2);
  console.log(stage + ' begins');
  if (stage === 'fails') process.exit(1);
  if (stage === 'frees') writeFileSync(flag, '');
  while (!existsSync(flag)) await setTimeout(10);
  console.log('ℹ pass 2');`;

test('lanes overlap, keep their output apart, go on after a failure and end with the totals', (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'bike-lanes-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const [script, flag] = [join(folder, 'stage.mjs'), join(folder, 'flag')];
  writeFileSync(script, STAGE);
  const lanes = [[['waits', flag]], [['fails'], ['frees', flag]]];
  const main = `
    const { runLanes } = await import(${JSON.stringify(import.meta.resolve('../scripts/testing/lanes.ts'))});
    if (!(await runLanes(...${JSON.stringify([script, lanes])}))) process.exitCode = 1;`;
  const { status, stdout } = spawnSync(process.execPath, ['--input-type=module', '-e', main], {
    encoding: 'utf8',
    timeout: 60_000,
  });
  assert.deepEqual(stdout.replace(/ \(\d+ s\)/g, '').split(/\n+/), [
    ...['', '=== waits ===', 'waits begins', 'ℹ pass 2'],
    ...['=== fails ===', 'fails begins'],
    ...['=== frees ===', 'frees begins', 'ℹ pass 2'],
    ...['passed  waits', 'FAILED  fails', 'passed  frees', '4 passed, 1 failed', ''],
  ]);
  assert.equal(status, 1);
});
