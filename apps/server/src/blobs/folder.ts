import { type FileHandle, mkdir, open, unlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { batched } from '../batched.ts';
import type { BlobStore } from './blob-store.ts';

/** Up to this size one read is far cheaper than a stream. */
const WHOLE_READ_BYTES = 1024 * 1024;

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

async function readWhole(file: FileHandle, sizeBytes: number): Promise<Buffer> {
  try {
    const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(sizeBytes), 0, sizeBytes, 0);
    if (bytesRead < sizeBytes) throw new Error('A stored file is shorter than its object.');
    return buffer;
  } finally {
    await file.close();
  }
}

export async function openFolder(path: string): Promise<BlobStore> {
  await mkdir(path, { recursive: true, mode: 0o700 });
  const folder = await open(path);
  // A new file survives a power cut only once its folder is flushed too. Windows has no such call.
  const flushFolder = batched<void, void>(async () => {
    if (process.platform !== 'win32') await folder.sync();
  });

  async function erase(id: string): Promise<void> {
    await unlink(join(path, id)).catch(nullIfMissing);
  }

  return {
    async write(id, chunks) {
      await writeFile(join(path, id), chunks, { flag: 'wx', mode: 0o600, flush: true });
      await flushFolder();
    },
    async read(id, sizeBytes) {
      const file = await open(join(path, id)).catch(nullIfMissing);
      if (!file) return null;
      return sizeBytes <= WHOLE_READ_BYTES ? readWhole(file, sizeBytes) : file.createReadStream();
    },
    erase,
    eraseAbandoned: erase,
    close: () => folder.close(),
  };
}
