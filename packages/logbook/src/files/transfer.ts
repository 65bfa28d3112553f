import type { FileStore, LocalFile } from './ports.ts';

const PIECE_BYTES = 1024 * 1024;

export async function* piecesOf(file: LocalFile, from = 0): AsyncGenerator<Uint8Array> {
  for (let offset = from; offset < file.sizeBytes; offset += PIECE_BYTES)
    yield await file.read(offset, PIECE_BYTES);
}

/** Writes the whole file or nothing. */
export async function writeFile(
  files: FileStore,
  path: string,
  pieces: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
): Promise<LocalFile> {
  const writer = await files.create(path);
  try {
    for await (const piece of pieces) await writer.write(piece);
    return await writer.commit();
  } catch (error) {
    await writer.discard().catch(() => undefined);
    throw error;
  }
}

export function copyFile(files: FileStore, path: string, source: LocalFile): Promise<LocalFile> {
  return writeFile(files, path, piecesOf(source));
}
