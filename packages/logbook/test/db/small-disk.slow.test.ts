import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

const SCRIPT = fileURLToPath(new URL('../support/fill-small-disk.ts', import.meta.url));
const skip = spawnSync('unshare', ['-rm', 'true']).status === 0 ? false : 'needs Linux user namespaces';

test(
  'on a disk that is really full, again and again, a rider deletes and erases, and gets the space',
  { skip },
  (t) => {
    const TMPDIR = mkdtempSync(join(tmpdir(), 'bike-small-disk-'));
    t.after(() => rmSync(TMPDIR, { recursive: true }));
    const onSmallDisk = ['-rm', 'sh', '-c', 'mount -t tmpfs -o size=24m small "$TMPDIR" && exec "$0" "$1"'];
    const output = execFileSync('unshare', [...onSmallDisk, process.execPath, SCRIPT], {
      env: { ...process.env, TMPDIR },
    });
    const { saved, rounds } = JSON.parse(String(output));
    assert.deepEqual(
      rounds.map(({ left }) => left),
      [saved - 1, saved - 4, 0],
    );
    assert.ok(rounds[2].freeBytes > 7_000_000, JSON.stringify(rounds));
  },
);
