import type { CloudRider } from '@bike/logbook/sync/links';
import type { SyncActivity } from '@bike/logbook/sync/runner';
import { useSyncExternalStore } from 'react';
import { useLogbook } from '../../state/use-logbook';

/** Null while signed out. */
export function useRider(): CloudRider | null {
  const { changes, sync } = useLogbook();
  return useSyncExternalStore(changes.subscribe, sync.rider);
}

export function useSyncActivity(): SyncActivity {
  const { changes, sync } = useLogbook();
  return useSyncExternalStore(changes.subscribe, sync.activity);
}
