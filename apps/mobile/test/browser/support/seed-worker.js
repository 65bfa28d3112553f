// Writes a library into the origin's storage through expo-sqlite's own file system, without starting the app.
import { AccessHandlePoolVFS } from '../sqlite/AccessHandlePoolVFS.js';
import { SQLITE_OK, SQLITE_OPEN_CREATE, SQLITE_OPEN_MAIN_DB } from '../sqlite/VFS.js';

const DATABASE = 'logbook.db';
const FILE_ID = 1;

const download = (path, headers) => fetch(`/seed/${path}`, { headers });

async function writeDatabase() {
  // An app that was open in this page holds the files a moment longer.
  let pool;
  while (!pool) pool = await AccessHandlePoolVFS.create('expo-sqlite').catch(unlessHeld);
  for (const name of [DATABASE, `${DATABASE}-wal`]) pool.jDelete(name);
  const results = [
    pool.jOpen(DATABASE, FILE_ID, SQLITE_OPEN_CREATE | SQLITE_OPEN_MAIN_DB, new DataView(new ArrayBuffer(4))),
  ];
  for (let from = 0, bytes; bytes?.length !== 0; from += bytes.length) {
    bytes = new Uint8Array(await (await download('database', { from })).arrayBuffer());
    results.push(pool.jWrite(FILE_ID, bytes, from));
  }
  results.push(pool.jClose(FILE_ID));
  await pool.close();
  if (results.some((result) => result !== SQLITE_OK)) throw new Error(`SQLite results ${results}`);
}

function unlessHeld(error) {
  if (error.name !== 'NoModificationAllowedError') throw error;
}

async function writeFile(path) {
  const names = path.split('/');
  let folder = await navigator.storage.getDirectory();
  for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name, { create: true });
  const file = await folder.getFileHandle(names.at(-1), { create: true });
  await (await download(path)).body.pipeTo(await file.createWritable());
}

globalThis.onmessage = async ({ data: paths }) => {
  try {
    for (const path of paths) await (path === 'database' ? writeDatabase() : writeFile(path));
    globalThis.postMessage(null);
  } catch (error) {
    globalThis.postMessage(String(error));
  }
};
