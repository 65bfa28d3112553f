import { statfs } from 'node:fs/promises';
import { Refusal } from './refusal.ts';
import type { Settings } from './settings.ts';

/** Keeps a reserve on the data folder's disk, so that riders can still sign in and delete when uploads no longer fit. */
export interface Disk {
  /** Throws if these bytes would eat into the reserve. */
  requireRoom(bytes: number): Promise<void>;
}

export function diskOf({ databaseUrl, s3, reserveBytes }: Settings, dataDir: string): Disk {
  return {
    async requireRoom(bytes) {
      if (databaseUrl && s3) return;
      const { bavail, bsize } = await statfs(dataDir);
      if (bavail * bsize - (s3 ? 0 : bytes) < reserveBytes) throw diskFull();
    },
  };
}

export const diskFull = (): Refusal =>
  new Refusal('unavailable', 'The server has run out of disk space. Try again later.');
