import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { SCRATCH_FOLDER } from '../files/ports.ts';
import type { FileStore, LocalFile } from '../files/ports.ts';
import { copyFile } from '../files/transfer.ts';

export async function openNodeFile(path: string): Promise<LocalFile> {
  const { size } = await stat(path);
  return {
    uri: pathToFileURL(path).href,
    name: basename(path),
    sizeBytes: size,
    async read(offset, length) {
      const handle = await open(path);
      try {
        const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
        return bytes.subarray(0, (await handle.read(bytes, 0, bytes.length, offset)).bytesRead);
      } finally {
        await handle.close();
      }
    },
  };
}

export function nodeFileStore(root: string): FileStore {
  const files: FileStore = {
    open: async (path) => (existsSync(join(root, path)) ? await openNodeFile(join(root, path)) : null),
    async create(path) {
      const draft = join(root, SCRATCH_FOLDER, randomUUID());
      const target = join(root, path);
      await mkdir(dirname(draft), { recursive: true });
      const handle = await open(draft, 'w');
      return {
        write: (bytes) => handle.appendFile(bytes),
        async commit() {
          await handle.close();
          await mkdir(dirname(target), { recursive: true });
          await rename(draft, target);
          return openNodeFile(target);
        },
        async discard() {
          await handle.close();
          await rm(draft, { force: true });
        },
      };
    },
    adopt: (path, file) => copyFile(files, path, file),
    delete: (path) => rm(join(root, path), { recursive: true, force: true }),
    list: async (folder) => (existsSync(join(root, folder)) ? await readdir(join(root, folder)) : []),
  };
  return files;
}
