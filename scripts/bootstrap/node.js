import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { constants } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { withLock } from './lock.js';
import { log, outputOf, SetupError, succeeds } from './shell.js';

const WINDOWS = process.platform === 'win32';
const EXECUTABLE = WINDOWS ? 'node.exe' : 'node';
const CONDA_VERSION = '24';

const isAtLeast = (version, wanted) => version.localeCompare(wanted, 'en', { numeric: true }) >= 0;
// better-sqlite3 needs Node-API 10, and crashes on the releases before these.
const isRecent = ({ version = '0' }) => isAtLeast(version, version.startsWith('23.') ? '23.6' : '22.14');

function findOnPath() {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .map((folder) => join(folder, EXECUTABLE))
    .filter((path) => existsSync(path))
    .map((path) => ({ path, version: outputOf(path, ['--version'])?.slice(1) }))
    .find(isRecent);
}

function installFromConda(prefix) {
  const { MAMBA_EXE, CONDA_EXE } = process.env;
  const client = ['micromamba', MAMBA_EXE, 'mamba', 'conda', CONDA_EXE].find(
    (name) => name && outputOf(name, ['--version']),
  );
  const advice = `This needs Node 22.14 or newer, not ${process.versions.node}: install it from https://nodejs.org.`;
  if (!client) throw new SetupError(advice);
  log(`Installing Node ${CONDA_VERSION} from conda-forge into ${prefix}`);
  rmSync(prefix, { recursive: true, force: true });
  const channel = ['--override-channels', '--channel', 'conda-forge'];
  const create = ['create', '--yes', '--quiet', '--prefix', prefix, ...channel, `nodejs=${CONDA_VERSION}`];
  if (!succeeds(client, create)) throw new SetupError(advice);
}

/** A Node of 22.14 or newer: this one, another on the PATH, or conda-forge's, which is kept in `cache`. */
export async function findNode(cache) {
  const current = { path: process.execPath, version: process.versions.node };
  if (isRecent(current)) return current;

  const prefix = join(cache, `node-${CONDA_VERSION}`);
  const fetched = { path: join(prefix, WINDOWS ? '' : 'bin', EXECUTABLE), version: CONDA_VERSION };
  const complete = join(prefix, 'complete');
  if (existsSync(complete)) return fetched;

  const other = findOnPath();
  if (other) return other;

  await withLock(`${prefix}.lock`, () => {
    if (existsSync(complete)) return;
    installFromConda(prefix);
    writeFileSync(complete, '');
  });
  return fetched;
}

/** Makes `node` the one that child processes find, and says whether it had to be told to run TypeScript. */
function adoptNode({ path, version }) {
  process.env.PATH = dirname(path) + delimiter + process.env.PATH;
  const needsFlags = version !== CONDA_VERSION && !isAtLeast(version, '24.3');
  if (needsFlags) {
    const flags = '--experimental-strip-types --disable-warning=ExperimentalWarning';
    process.env.NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} ${flags}`;
  }
  return needsFlags;
}

/** Runs a script as if it had been started in this process's place: in this very process where that works. */
export async function handOver(node, script, args) {
  const needsFlags = adoptNode(node);
  if (node.path === process.execPath && !needsFlags) {
    process.argv = [node.path, script, ...args];
    await import(pathToFileURL(script).href);
    return;
  }
  const child = spawn(node.path, [script, ...args], { stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => child.kill(signal));
  const [code, signal] = await once(child, 'exit');
  process.exitCode = code ?? 128 + constants.signals[signal];
}
