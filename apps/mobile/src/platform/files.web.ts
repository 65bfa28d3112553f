import type { FileStore, LocalFile } from '@bike/logbook/files/ports';
import { copyFile } from '@bike/logbook/files/transfer';
import { blobFileOf } from './blob-file';

// Files live in the origin's private file system, beside the database, which is slow with large values.
const ROOT = 'files';

async function folderAt(names: readonly string[], create: boolean): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of [ROOT, ...names]) folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

async function locate(path: string, create = false): Promise<[FileSystemDirectoryHandle, string]> {
  const names = path.split('/');
  return [await folderAt(names.slice(0, -1), create), names[names.length - 1]];
}

async function unlessMissing<Result>(attempt: () => Promise<Result>): Promise<Result | null> {
  try {
    return await attempt();
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') return null;
    throw error;
  }
}

async function fileOf(handle: FileSystemFileHandle): Promise<LocalFile> {
  return blobFileOf(await handle.getFile(), handle.name);
}

export const files: FileStore = {
  open: (path) =>
    unlessMissing(async () => {
      const [folder, name] = await locate(path);
      const file = await fileOf(await folder.getFileHandle(name));
      // The browser makes a new file's entry at once and fills it on close, so an empty one was never committed.
      return file.sizeBytes > 0 ? file : null;
    }),
  async create(path) {
    const [folder, name] = await locate(path, true);
    const handle = await folder.getFileHandle(name, { create: true });
    const stream = await handle.createWritable();
    return {
      write: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>),
      async commit() {
        await stream.close();
        return fileOf(handle);
      },
      async discard() {
        await stream.abort();
        if ((await handle.getFile()).size === 0) await folder.removeEntry(name);
      },
    };
  },
  adopt: (path, file) => copyFile(files, path, file),
  async delete(path) {
    await unlessMissing(async () => {
      const [folder, name] = await locate(path);
      await folder.removeEntry(name, { recursive: true });
    });
  },
  async list(path) {
    const names: string[] = [];
    const folder = await unlessMissing(() => folderAt(path.split('/'), false));
    for await (const name of folder?.keys() ?? []) names.push(name);
    return names;
  },
};
