import type { LocalFile } from '@bike/logbook/files/ports';
import { FileMode } from 'expo-file-system';
import type { File } from 'expo-file-system';

/** For a file on disk. A content URI may not seek, so copy it first. */
export function localFileOf(file: File, name = file.name): LocalFile {
  const sizeBytes = file.size;
  return {
    uri: file.uri,
    name,
    sizeBytes,
    async read(offset, length) {
      if (offset >= sizeBytes) return new Uint8Array();
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return await handle.readBytes(Math.min(length, sizeBytes - offset));
      } finally {
        handle.close();
      }
    },
  };
}
