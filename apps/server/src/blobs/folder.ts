/// <reference lib="es2024.arraybuffer" />
import { type FileHandle, mkdir, open, unlink } from 'node:fs/promises';
import { join } from 'node:path';
import { batched } from '../batched.ts';
import type { BlobStore } from './blob-store.ts';

/** Up to this size, which covers nearly every trip, one read is far cheaper than a stream. */
const WHOLE_READ_BYTES = 2 * 1024 * 1024;
/** Sockets deliver 64 KiB at a time, and a call to the disk for each would cost more than the bytes. */
const DISK_CALL_BYTES = 512 * 1024;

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

/** Left to the garbage collector, the spent chunks of a long upload pile up to tens of megabytes. */
function free({ buffer, length }: Buffer): void {
  if (buffer instanceof ArrayBuffer && buffer.byteLength === length) buffer.transfer(0);
}

async function writeAll(file: FileHandle, chunks: AsyncIterable<Buffer>): Promise<void> {
  const gathered: Buffer[] = [];
  let gatheredBytes = 0;
  async function writeGathered(): Promise<void> {
    const { bytesWritten } = await file.writev(gathered);
    // A disk that fills part-way reports a short write, not an error.
    if (bytesWritten < gatheredBytes) throw Object.assign(new Error('The disk is full.'), { code: 'ENOSPC' });
    gathered.splice(0).forEach(free);
    gatheredBytes = 0;
  }
  for await (const chunk of chunks) {
    gathered.push(chunk);
    gatheredBytes += chunk.length;
    if (gatheredBytes >= DISK_CALL_BYTES) await writeGathered();
  }
  await writeGathered();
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
      const file = await open(join(path, id), 'wx', 0o600);
      try {
        await writeAll(file, chunks);
        await Promise.all([file.sync(), flushFolder()]);
      } finally {
        await file.close();
      }
    },
    async read(id, sizeBytes) {
      const file = await open(join(path, id)).catch(nullIfMissing);
      if (!file) return null;
      return sizeBytes <= WHOLE_READ_BYTES
        ? readWhole(file, sizeBytes)
        : file.createReadStream({ highWaterMark: DISK_CALL_BYTES });
    },
    erase,
    eraseAbandoned: erase,
    close: () => folder.close(),
  };
}
