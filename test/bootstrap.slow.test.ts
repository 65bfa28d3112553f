import assert from 'node:assert/strict';
import { execFile, spawnSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  realpathSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { describe, test } from 'node:test';
import { promisify } from 'node:util';
import { ROOT } from '../scripts/lib/paths.ts';

/** A clone with the real bootstrap, one task, and only the programs that a test puts on its PATH. */
function fakeClone(t, { nodeVersion }) {
  const root = realpathSync(mkdtempSync(join(tmpdir(), 'bike clone ')));
  t.after(() => rmSync(root, { recursive: true }));
  function write(path, content) {
    mkdirSync(dirname(join(root, path)), { recursive: true });
    writeFileSync(join(root, path), content, { mode: 0o755 });
  }
  for (const path of ['scripts/run.js', 'scripts/bootstrap'])
    cpSync(join(ROOT, path), join(root, path), { recursive: true });
  write('package.json', '{ "type": "module" }');
  write('package-lock.json', '{ "packages": { "node_modules/a": { "version": "1.0.0" } } }');
  write(
    'scripts/tasks/echo.ts',
    'const args: string[] = process.argv.slice(2); console.log(args.join("|")); process.exitCode = Number(args[0]) || 0;',
  );
  write('version.cjs', `Object.defineProperty(process.versions, 'node', { value: '${nodeVersion}' });`);
  write(
    'npm.cjs',
    `const fs = require('node:fs');
     console.log('npm speaks');
     fs.appendFileSync('calls', 'npm ' + process.argv[2] + '\\n');
     fs.cpSync('package-lock.json', 'node_modules/.package-lock.json');`,
  );
  const env = { PATH: join(root, 'bin'), npm_execpath: join(root, 'npm.cjs') };
  return {
    write,
    calls: () =>
      existsSync(join(root, 'calls')) ? readFileSync(join(root, 'calls'), 'utf8').trim().split('\n') : [],
    run: (...args) =>
      promisify(execFile)(process.execPath, ['-r', './version.cjs', 'scripts/run.js', 'echo', ...args], {
        cwd: root,
        env,
      }),
  };
}

const REAL_NODE = `#!/bin/sh\nexec "${process.execPath}" --experimental-strip-types --no-warnings "$@"\n`;
const CONDA = `#!${process.execPath}
  import fs from 'node:fs';
  if (process.argv[2] === 'create') {
    const bin = process.argv[process.argv.indexOf('--prefix') + 1] + '/bin';
    fs.appendFileSync('calls', 'conda ' + process.argv.slice(-2).join(' ') + '\\n');
    fs.mkdirSync(bin, { recursive: true });
    fs.writeFileSync(bin + '/node', ${JSON.stringify(REAL_NODE)}, { mode: 0o755 });
  }
  console.log('conda speaks');`;

describe(
  'the bootstrap',
  { skip: process.platform === 'win32' && 'its stand-in programs need a POSIX shell' },
  () => {
    test('installs packages once, keeps stdout for the task, and is silent afterwards', async (t) => {
      const clone = fakeClone(t, { nodeVersion: '22.14.0' });
      assert.deepEqual(
        { ...(await clone.run('a b', '--c')) },
        { stdout: 'a b|--c\n', stderr: 'Installing packages\nnpm speaks\n' },
      );
      assert.equal((await clone.run()).stderr, '');
      assert.deepEqual(clone.calls(), ['npm ci']);
    });

    test('installs again when the lockfile has moved on', async (t) => {
      const clone = fakeClone(t, { nodeVersion: '22.14.0' });
      await clone.run();
      clone.write('package-lock.json', '{ "packages": { "node_modules/a": { "version": "2.0.0" } } }');
      await clone.run();
      assert.deepEqual(clone.calls(), ['npm ci', 'npm install']);
    });

    test('says in one line what to install when Node is too old and there is no conda', async (t) => {
      await assert.rejects(fakeClone(t, { nodeVersion: '22.13.1' }).run(), {
        code: 1,
        stdout: '',
        stderr: /^This needs Node 22\.14 or newer.*\n$/,
      });
    });

    test('prefers a newer Node on the PATH to conda, and passes on the exit code', async (t) => {
      const clone = fakeClone(t, { nodeVersion: '20.19.0' });
      clone.write('bin/node', REAL_NODE);
      clone.write('bin/micromamba', CONDA);
      await assert.rejects(clone.run('3'), { code: 3, stdout: '3\n' });
      assert.deepEqual(clone.calls(), ['npm ci']);
    });

    test('fetches Node from conda-forge once, for commands that start together', async (t) => {
      const clone = fakeClone(t, { nodeVersion: '20.19.0' });
      clone.write('bin/micromamba', CONDA);
      const results = await Promise.all(['a', 'b', 'c'].map((word) => clone.run(word)));
      assert.deepEqual(
        results.map(({ stdout }) => stdout),
        ['a\n', 'b\n', 'c\n'],
      );
      assert.deepEqual(clone.calls(), ['conda conda-forge nodejs=24', 'npm ci']);
    });

    test('takes over from an install that was killed', async (t) => {
      const clone = fakeClone(t, { nodeVersion: '22.14.0' });
      clone.write('.cache/packages.lock', String(spawnSync(process.execPath, ['--version']).pid));
      assert.equal((await clone.run('done')).stdout, 'done\n');
    });
  },
);
