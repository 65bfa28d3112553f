import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { outputOf, stopAndRemove } from './processes.ts';

const NOBODY = 65534;

const binDir =
  process.env.POSTGRES_BIN ?? spawnSync('pg_config', ['--bindir'], { encoding: 'utf8' }).stdout?.trim() ?? '';

export const hasPostgres = existsSync(join(binDir, 'initdb'));

/** A throw-away PostgreSQL on loopback. */
export async function startPostgres(): Promise<{ url: string; close(): Promise<void> }> {
  const dir = mkdtempSync(join(tmpdir(), 'bike-postgres-'));
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (user) chownSync(dir, user.uid, user.gid);
  const options = { ...user, cwd: dir };

  execFileSync(
    join(binDir, 'initdb'),
    ['-D', dir, '-U', 'bike', '-A', 'trust', '--no-locale', '--no-sync'],
    options,
  );
  const port = await getPort({ host: '127.0.0.1' });
  const flags = ['-D', dir, '-h', '127.0.0.1', '-p', String(port), '-k', '', '-F'];
  // An operator may have chosen this, and the server must not depend on the default.
  flags.push('-c', 'default_transaction_isolation=serializable');
  const child = spawn(join(binDir, 'postgres'), flags, options);
  await outputOf(child).waitFor(/ready to accept connections/);
  return {
    url: `postgres://bike@127.0.0.1:${port}/postgres`,
    close: () => stopAndRemove(child, 'SIGQUIT', dir),
  };
}
