import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';
import { openDevice } from '@bike/logbook/testing/device';

/**
 * Fills a logbook in Node with `fill(logbook, device)` and makes it the browser's own. Gives what `fill` returns.
 * The page is left blank: go to the screen under test afterwards.
 */
export async function seedLibrary(page, fill, ports = {}) {
  const { result, contents } = await buildLibrary(fill, ports);
  await installLibrary(page, contents);
  return result;
}

/** With `installLibrary`, for a large library that several pages share. */
export async function buildLibrary(fill, ports = {}) {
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
  // The app makes its pool of database files, and lets go of them when the page is left.
  await page.goto('/');
  await page.getByRole('heading', { name: 'Trips' }).first().waitFor();
  await page.route('**/seed/**', (route) => {
    const path = decodeURIComponent(new URL(route.request().url()).pathname.slice('/seed/'.length));
    return route.fulfill({ contentType: 'text/html', body: contents.get(path) ?? '' });
  });
  await page.goto('/seed/');
  await page.evaluate(writeIntoOrigin, [...contents.keys()]);
  await page.unroute('**/seed/**');
}

async function writeIntoOrigin(paths) {
  // Each file of the pool begins with a header that names the SQLite file it holds.
  const HEADER_BYTES = 4096;
  const root = await navigator.storage.getDirectory();
  const download = async (path) => (await fetch(`/seed/${path}`)).blob();

  async function write(handle, blob) {
    for (;;) {
      const stream = await handle.createWritable().catch(() => null);
      if (stream) return blob.stream().pipeTo(stream);
    }
  }

  for await (const handle of (await root.getDirectoryHandle('expo-sqlite')).values()) {
    const header = await (await handle.getFile()).slice(0, HEADER_BYTES).arrayBuffer();
    const [name] = new TextDecoder().decode(header).split('\0');
    if (name.endsWith('logbook.db')) await write(handle, new Blob([header, await download('database')]));
    if (name.endsWith('logbook.db-wal')) await write(handle, new Blob([header]));
  }
  for (const path of paths.filter((each) => each !== 'database')) {
    const names = path.split('/');
    let folder = root;
    for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name, { create: true });
    await write(await folder.getFileHandle(names.at(-1), { create: true }), await download(path));
  }
}
