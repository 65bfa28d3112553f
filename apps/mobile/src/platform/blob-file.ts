import type { LocalFile } from '@bike/logbook/files/ports';

export interface BlobFile extends LocalFile {
  readonly blob: Blob;
}

/** A browser's `File` or `Blob` as a `LocalFile`. */
export function blobFileOf(blob: Blob, name: string): BlobFile {
  let uri: string | undefined;
  return {
    blob,
    name,
    sizeBytes: blob.size,
    // An object URL keeps its blob alive, so only a file that is shown gets one.
    get uri() {
      return (uri ??= URL.createObjectURL(blob));
    },
    read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}

/** In a browser every `LocalFile` comes from `blobFileOf`. */
export function blobOf(file: LocalFile): Blob {
  return (file as BlobFile).blob;
}
