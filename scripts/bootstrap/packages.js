import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { withLock } from './lock.js';
import { log, SetupError, succeeds } from './shell.js';

const packagesIn = (lockfile) => JSON.parse(readFileSync(lockfile, 'utf8')).packages;

/** npm writes its own record of node_modules last, so an interrupted install does not count. */
function isInstalled(root) {
  const record = join(root, 'node_modules/.package-lock.json');
  if (!existsSync(record)) return false;
  const installed = packagesIn(record);
  return Object.entries(packagesIn(join(root, 'package-lock.json'))).every(
    ([path, { version, optional, devOptional }]) =>
      path === '' || (path in installed ? installed[path].version === version : optional || devOptional),
  );
}

/** Installs what the lockfile names, unless it is there. */
export async function ensurePackages(root, node) {
  if (isInstalled(root)) return;
  await withLock(join(root, '.cache/packages.lock'), () => {
    if (isInstalled(root)) return;
    log('Installing packages');
    const args = [
      ...(existsSync(join(root, 'node_modules')) ? ['install', '--no-save'] : ['ci']),
      ...['--include=dev', '--ignore-scripts', '--no-audit', '--no-fund'],
      // The npm that called us hands its own flags down.
      ...['--loglevel=error', '--no-dry-run', '--no-global', '--no-json'],
    ];
    const npm = process.env.npm_execpath;
    const installed = npm
      ? succeeds(node.path, [npm, ...args], { cwd: root })
      : succeeds('npm', args, { cwd: root, shell: process.platform === 'win32' });
    if (!installed) throw new SetupError('npm could not install the packages. Its reason is above.');
  });
}
