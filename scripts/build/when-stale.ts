import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { withLock } from '../bootstrap/lock.js';
import { log } from '../bootstrap/shell.js';
import { CACHE, ROOT } from '../lib/paths.ts';

export interface Build {
  name: string;
  /** Files and folders, from the repository's root. */
  inputs: readonly string[];
  settings?: unknown;
  output: string;
  run(): Promise<void>;
}

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path).flatMap((name) => filesUnder(join(path, name)));
}

function fingerprintOf({ inputs, settings }: Build): string {
  const hash = createHash('sha256').update(JSON.stringify(settings ?? null));
  for (const file of inputs.flatMap((input) => filesUnder(join(ROOT, input)))) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Runs a build unless its output was made from these very inputs. */
export async function buildWhenStale(build: Build): Promise<void> {
  const stamp = join(CACHE, `${build.name.replaceAll(' ', '-')}.stamp`);
  const fingerprint = fingerprintOf(build);
  const isFresh = (): boolean =>
    existsSync(build.output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint;
  if (isFresh()) return;
  await withLock(`${stamp}.lock`, async () => {
    if (isFresh()) return;
    log(`Building the ${build.name}`);
    rmSync(stamp, { force: true });
    await build.run();
    writeFileSync(stamp, fingerprint);
  });
}
