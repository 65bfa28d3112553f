import type { LocalFile } from '@bike/logbook/files/ports';

/** A file that the rider chose, dropped, or opened from another app. */
export interface OfferedFile {
  readonly name: string;
  /** May first copy it, which takes a while for a large archive. Calling it again gives the same file. */
  open(): Promise<LocalFile>;
}

export function offerOf(file: LocalFile): OfferedFile {
  return { name: file.name, open: () => Promise.resolve(file) };
}
