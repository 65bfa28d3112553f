import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { CORPUS_DIR, skipWithoutCorpus } from '@bike/core/testing/corpus';

const DIR = join(CORPUS_DIR, '../odd-files');
const MAIN = join(import.meta.dirname, '../src/main.ts');

function isAsExpected(key, value, expected) {
  if (typeof expected === 'object')
    return value >= (expected.min ?? -Infinity) && value <= (expected.max ?? Infinity);
  if (key === 'startedAt') return Math.abs(new Date(value) - new Date(expected)) <= 10_000;
  return typeof expected === 'number' ? Math.abs(value - expected) <= 0.03 * expected : value === expected;
}

test('each odd file gives its values', { skip: skipWithoutCorpus }, () => {
  const cases = JSON.parse(readFileSync(join(DIR, 'expected.json'), 'utf8'));
  const wrong = cases.flatMap(({ file, rescue, expected }) => {
    const command = [MAIN, 'inspect', '--json', ...(rescue ? ['--rescue'] : []), join(DIR, file)];
    const line = JSON.parse(spawnSync(process.execPath, command, { encoding: 'utf8' }).stdout);
    return Object.entries(expected)
      .filter(([key, value]) => !isAsExpected(key, line[key], value))
      .map(([key]) => `${file}: ${key} is ${line[key]}`);
  });
  assert.deepEqual([cases.length > 0, wrong], [true, []]);
});
