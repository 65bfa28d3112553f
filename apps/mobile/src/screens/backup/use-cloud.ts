import type { CloudRider } from '@bike/logbook/backup/sync/links';
import type { SyncActivity } from '@bike/logbook/backup/sync/runner';
import { useSyncExternalStore } from 'react';
import { useLogbook } from '../../state/use-logbook';

/** Null while signed out. */
export function useRider(): CloudRider | null {
  const { changes, backup } = useLogbook();
  const { sync } = backup;
  return useSyncExternalStore(changes.subscribe, sync.rider);
}

export function useSyncActivity(): SyncActivity {
  const { changes, backup } = useLogbook();
  const { sync } = backup;
  return useSyncExternalStore(changes.subscribe, sync.activity);
}
