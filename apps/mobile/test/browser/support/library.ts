import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join, sep } from 'node:path';
import { openDevice } from '@bike/logbook/testing/device';

const require = createRequire(import.meta.url);
const SCRIPT_FOLDERS = {
  support: dirname(require.resolve('./seed-worker.js')),
  sqlite: join(dirname(require.resolve('expo-sqlite/package.json')), 'web/wa-sqlite'),
};

/** A large database does not pass through the browser's driver whole. */
const PART_BYTES = 16 * 2 ** 20;

/**
 * Fills a logbook in Node with `fill(logbook, device)` and makes it the browser's own. Gives what `fill` returns.
 * The page is left blank: go to the screen under test afterwards.
 */
export async function seedLibrary(page, fill, ports = {}) {
  const { result, contents } = await buildLibrary(fill, ports);
  await installLibrary(page, contents);
  return result;
}

async function buildLibrary(fill, ports = {}) {
  const device = await openDevice(null, ports);
  try {
    const result = await fill(device.logbook, device);
    await device.logbook.outbox.idle();
    await device.ports.sql.query('PRAGMA wal_checkpoint(TRUNCATE)');
    const root = join(device.dir, 'files');
    const paths = existsSync(root) ? readdirSync(root, { recursive: true }) : [];
    const files = paths
      .filter((path) => statSync(join(root, path)).isFile())
      .map((path) => [`files/${path.replaceAll(sep, '/')}`, readFileSync(join(root, path))]);
    return { result, contents: new Map([['database', readFileSync(device.databasePath)], ...files]) };
  } finally {
    await device.dispose();
  }
}

export async function installLibrary(page, contents) {
  await page.route('**/seed/**', (route) => {
    const path = decodeURIComponent(new URL(route.request().url()).pathname.slice('/seed/'.length));
    const [folder, name] = path.split('/');
    const from = Number(route.request().headers().from);
    if (from >= 0) return route.fulfill({ body: contents.get(path).subarray(from, from + PART_BYTES) });
    return folder in SCRIPT_FOLDERS
      ? route.fulfill({ path: join(SCRIPT_FOLDERS[folder], name) })
      : route.fulfill({ contentType: 'text/html', body: contents.get(path) ?? '' });
  });
  await page.goto('/seed/');
  await page.evaluate(runSeedWorker, [...contents.keys()]);
  await page.unroute('**/seed/**');
}

function runSeedWorker(paths) {
  return new Promise((resolve, reject) => {
    const worker = new Worker('/seed/support/seed-worker.js', { type: 'module' });
    worker.onmessage = ({ data: failure }) => (failure ? reject(new Error(failure)) : resolve(null));
    worker.onerror = () => reject(new Error('The seed worker did not load.'));
    worker.postMessage(paths);
  });
}
