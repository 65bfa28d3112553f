import type { CloudStore } from '../cloud/cloud-store.ts';
import type { Context } from '../context.ts';
import type { Media } from '../media/media.ts';

/** What one run of a sync job works with. */
export interface SyncSession {
  readonly context: Context;
  readonly media: Pick<Media, 'openOriginal' | 'storeFile'>;
  readonly store: CloudStore;
  readonly userId: string;
  /** False on mobile data, unless the rider allows it. */
  readonly movesVideos: boolean;
  /** Aborted by Cancel and by signing out. */
  readonly signal: AbortSignal;
}

export function stopIfCancelled({ signal }: SyncSession): void {
  if (signal.aborted) throw new Error('Cancelled.');
}
