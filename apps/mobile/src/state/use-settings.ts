import type { SettingValues } from '@bike/logbook/settings/values';
import { useSyncExternalStore } from 'react';
import { useLogbook } from './use-logbook';

/** Change them with `useUpdateSettings`. */
export function useSettings(): SettingValues {
  const { changes, settings } = useLogbook();
  return useSyncExternalStore(changes.subscribe, settings.current);
}
