import { FileError, refuseOver } from '@bike/core/formats/file-error';
import { chunksOf, collectBytes } from '@bike/core/formats/packing/bytes';
import type { ByteSource, Chunks } from '@bike/core/formats/packing/bytes';
import type { Pace } from '@bike/core/pace';
import { entryChunks } from '@bike/core/formats/packing/zip';
import type { ZipEntry } from '@bike/core/formats/packing/zip';
import type { Zlib } from '@bike/core/formats/packing/zlib';
import type { FileStore, LocalFile } from '../../files/ports.ts';
import { writeFile } from '../../files/transfer.ts';
import { MAX_ENTRY_BYTES, MAX_UNPACKED_FILE_BYTES } from './limits.ts';

/** A file that the rider chose, or one inside a ZIP. */
export interface Entry {
  /** Unique in its import, and the same at every launch. */
  readonly key: string;
  /** Untrusted text, for matching and for the report. It never becomes a path. */
  readonly name: string;
  readonly sizeBytes: number;
  chunks(pace: Pace): Chunks;
}

export function looseEntry(key: string, name: string, file: ByteSource): Entry {
  return { key, name, sizeBytes: file.sizeBytes, chunks: (pace) => chunksOf(file, { pace }) };
}

export function zippedEntry(key: string, zip: ByteSource, entry: ZipEntry, zlib: Zlib): Entry {
  async function* chunks(pace: Pace): Chunks {
    let sizeBytes = 0;
    for await (const chunk of entryChunks(zip, entry, zlib)) {
      sizeBytes += chunk.length;
      if (sizeBytes > entry.sizeBytes) throw new FileError('malformed', { code: 'longer-than-stated' });
      yield chunk;
      await pace(sizeBytes / entry.sizeBytes);
    }
    if (sizeBytes < entry.sizeBytes) throw new FileError('cut-off');
  }
  return { key, name: entry.name, sizeBytes: entry.sizeBytes, chunks };
}

export async function readEntry(entry: Entry, pace: Pace, maxBytes = MAX_ENTRY_BYTES): Promise<Uint8Array> {
  refuseOver(maxBytes, entry.sizeBytes);
  return collectBytes(entry.chunks(pace));
}

/** For what has to be read at an offset. */
export async function unpackEntry(
  files: FileStore,
  path: string,
  entry: Entry,
  pace: Pace,
): Promise<LocalFile> {
  refuseOver(MAX_UNPACKED_FILE_BYTES, entry.sizeBytes);
  return writeFile(files, path, entry.chunks(pace));
}

/** In lower case. */
export function baseNameOf(name: string): string {
  return name.slice(name.lastIndexOf('/') + 1).toLowerCase();
}

/** With its last `/`, or empty at the top. */
export function folderOf(name: string): string {
  return name.slice(0, name.lastIndexOf('/') + 1);
}
