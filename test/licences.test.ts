import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { licencesOf } from '../apps/mobile/metro/licences.js';

const root = mkdtempSync(join(tmpdir(), 'bike-licences-'));
after(() => rmSync(root, { recursive: true }));

/** Gives the path of a module in the new package. */
function install(path, manifest, files = {}) {
  const folder = join(root, 'node_modules', path);
  mkdirSync(folder, { recursive: true });
  const name = path.split('node_modules/').at(-1);
  writeFileSync(join(folder, 'package.json'), JSON.stringify({ name, version: '1.0.0', ...manifest }));
  for (const [file, text] of Object.entries(files)) writeFileSync(join(folder, file), text);
  return join(folder, 'lib/index.js');
}

test('each bundled version of a package is listed once, with its own files, and nothing else is', () => {
  const outer = install(
    '@a/outer',
    { license: 'ISC' },
    { LICENSE: 'Terms', 'NOTICE.md': 'Notice', 'license.js': '0' },
  );
  const nested = install('@a/outer/node_modules/b', { version: '2.0.0' }, { 'licence.txt': 'Newer' });
  const hoisted = install('b', { dependencies: { unused: '*' } }, { COPYING: 'Older' });
  install('unused', { license: 'MIT' });
  assert.deepEqual(
    licencesOf([hoisted, join(root, 'src/own.ts'), outer, nested, outer]).map(({ id, text }) => [id, text]),
    [
      ['@a/outer@1.0.0', 'Terms\n\nNotice'],
      ['b@1.0.0', 'Older'],
      ['b@2.0.0', 'Newer'],
    ],
  );
});

test('a package without a licence file gets the standard text, and one without a licence stops the build', () => {
  const [{ text }] = licencesOf([install('bare', { license: 'MIT', author: 'Ada <ada@example.org>' })]);
  assert.match(text, /^Copyright \(c\) Ada\n\nPermission is hereby granted/m);
  assert.throws(
    () => licencesOf([install('closed', { license: 'UNLICENSED' })]),
    /closed has no licence file/,
  );
});

test('every way to name a repository gives its web address', () => {
  for (const repository of [
    'a/b.js',
    'github:a/b.js',
    'git@github.com:a/b.js.git',
    'git://github.com/a/b.js',
    { url: 'git+ssh://git@github.com/a/b.js.git' },
    { url: 'git+https://github.com/a/b.js.git' },
  ]) {
    const [{ url }] = licencesOf([install('linked', { license: 'MIT', repository })]);
    assert.equal(url, 'https://github.com/a/b.js');
  }
});
