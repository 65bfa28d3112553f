import type { FileStore } from '../files/ports.ts';
import { writeFile } from '../files/transfer.ts';

/** Whole files in one folder. An empty one counts as missing. */
export interface Store {
  sizeOf(path: string): Promise<number>;
  read(path: string): Promise<Uint8Array | null>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  delete(path: string): Promise<void>;
  list(path: string): Promise<string[]>;
}

export function storeIn(files: FileStore, folder: string): Store {
  return {
    sizeOf: async (path) => (await files.open(`${folder}/${path}`))?.sizeBytes ?? 0,
    async read(path) {
      const file = await files.open(`${folder}/${path}`);
      return file?.sizeBytes ? file.read(0, file.sizeBytes) : null;
    },
    write: async (path, bytes) =>
      void (await writeFile(files, `${folder}/${path}`, bytes.length > 0 ? [bytes] : [])),
    delete: (path) => files.delete(`${folder}/${path}`),
    list: (path) => files.list(`${folder}/${path}`),
  };
}
