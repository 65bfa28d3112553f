import { fork } from 'node:child_process';
import { enableCompileCache } from 'node:module';
import { constants, setPriority } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { log } from '../bootstrap/shell.js';
import { ensureGazetteer } from '../build/gazetteer.ts';
import { CACHE, CLI } from '../lib/paths.ts';

/** The server answers at once, and has the browser app as soon as that is built. */
function buildWebAppInBackground(): void {
  const builder = fork(join(import.meta.dirname, 'build.ts'), ['web'], { stdio: 'ignore' });
  if (builder.pid) setPriority(builder.pid, constants.priority.PRIORITY_LOW);
  builder.on('exit', (code) => code && log('The browser app could not be built. `npm run build` says why.'));
  builder.unref();
  builder.channel?.unref();
}

enableCompileCache(join(CACHE, 'compiled'));
// npm moves to the repository's root, but paths on the command line are the caller's.
process.chdir(process.env.INIT_CWD ?? '.');

const [command, ...args] = process.argv.slice(2);
if (command !== 'serve') await ensureGazetteer();
else if (!process.env.BIKE_WEB && !args.some((arg) => /^(--web|--help|-h)\b/.test(arg)))
  buildWebAppInBackground();

await import(pathToFileURL(CLI).href);
