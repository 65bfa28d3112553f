import { chunksOf } from '@bike/core/formats/packing/bytes';
import type { FileStore, LocalFile } from './ports.ts';

const COPY_BYTES = 1024 * 1024;

/** Writes the whole file or nothing. */
export async function writeFile(
  files: FileStore,
  path: string,
  chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
): Promise<LocalFile> {
  const writer = await files.create(path);
  try {
    for await (const chunk of chunks) await writer.write(chunk);
    return await writer.commit();
  } catch (error) {
    await writer.discard().catch(() => undefined);
    throw error;
  }
}

export function copyFile(files: FileStore, path: string, source: LocalFile): Promise<LocalFile> {
  return writeFile(files, path, chunksOf(source, { chunkBytes: COPY_BYTES }));
}
