import type { CloudStore } from '../client/cloud-store.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import type { Media } from '../../media/media.ts';

export type SyncJob = { readonly userId: string } & (
  | { readonly type: 'trip'; readonly tripId: string; readonly replacesDamaged?: boolean }
  | { readonly type: 'all' | 'settings' | 'originals' }
);

/** What one run of a sync job works with. */
export interface SyncSession {
  readonly context: Context;
  readonly media: Pick<Media, 'openOriginal' | 'storeFile' | 'unavailableIds'>;
  readonly store: CloudStore;
  readonly userId: string;
  /** False on mobile data, unless the rider allows it. Asked for each video, since a job can outlast the Wi-Fi. */
  readonly movesVideos: () => Promise<boolean>;
  readonly enqueue: (tx: Transaction, job: SyncJob) => Promise<void>;
  /** Aborted by Cancel and by signing out. */
  readonly signal: AbortSignal;
}
