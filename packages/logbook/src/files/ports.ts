/** A file on this device, read in pieces so that its size does not matter. */
export interface LocalFile {
  /** For the platform to show, share or upload it. It may not outlive this launch, so it is never stored. */
  readonly uri: string;
  readonly name: string;
  readonly sizeBytes: number;
  /** Gives fewer bytes than `length` only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Nothing appears under the file's path until `commit`. Calls must not overlap. */
export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  commit(): Promise<LocalFile>;
  discard(): Promise<void>;
}

/** Files under this folder are deleted at the next launch. */
export const SCRATCH_FOLDER = 'scratch';

/** The app's own files, by relative paths with `/`, since the folder itself moves on iOS updates. */
export interface FileStore {
  open(path: string): Promise<LocalFile | null>;
  /** Makes missing folders, and replaces an existing file on commit. */
  create(path: string): Promise<FileWriter>;
  /** Keeps `file` under `path`. One in the scratch folder may be moved, so use only the result afterwards. */
  adopt(path: string, file: LocalFile): Promise<LocalFile>;
  /** Deletes a file, or a folder with all in it. A missing one is no error. */
  delete(path: string): Promise<void>;
  /** The names of the files and folders directly in a folder. */
  list(folder: string): Promise<string[]>;
}
