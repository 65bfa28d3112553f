import { SCRATCH_FOLDER } from '@bike/logbook/files/ports';
import type { FileStore, LocalFile } from '@bike/logbook/files/ports';
import { copyFile } from '@bike/logbook/files/transfer';
import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { localFileOf } from './local-file';

/** Scratch files go in the cache, which the phone's own backup leaves out. */
function partsOf(path: string): [Directory, ...string[]] {
  const names = path.split('/');
  return [names[0] === SCRATCH_FOLDER ? Paths.cache : Paths.document, ...names];
}

export function fileAt(path: string): File {
  return new File(...partsOf(path));
}

async function moveTo(path: string, source: File): Promise<LocalFile> {
  const target = fileAt(path);
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(target, { overwrite: true });
  return localFileOf(target);
}

export const files: FileStore = {
  async open(path) {
    const file = fileAt(path);
    return file.exists ? localFileOf(file) : null;
  },
  async create(path) {
    const draft = fileAt(`${SCRATCH_FOLDER}/${randomUUID()}`);
    draft.create({ intermediates: true });
    const handle = draft.open(FileMode.WriteOnly);
    let isOpen = true;
    const close = (): void => {
      if (isOpen) handle.close();
      isOpen = false;
    };
    return {
      write: (bytes) => handle.writeBytes(bytes),
      async commit() {
        close();
        return moveTo(path, draft);
      },
      async discard() {
        close();
        if (draft.exists) draft.delete();
      },
    };
  },
  adopt(path, file) {
    const isScratch = file.uri.startsWith(new Directory(...partsOf(SCRATCH_FOLDER)).uri);
    return isScratch ? moveTo(path, new File(file.uri)) : copyFile(files, path, file);
  },
  async delete(path) {
    const entry = [fileAt(path), new Directory(...partsOf(path))].find(({ exists }) => exists);
    entry?.delete();
  },
  async list(folder) {
    const directory = new Directory(...partsOf(folder));
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
};
