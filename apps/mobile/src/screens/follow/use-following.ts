import type { Following } from '@bike/logbook/follow/follow';
import { useSyncExternalStore } from 'react';
import { useLogbook } from '../../state/use-logbook';

export function useFollowing(): Following | null {
  const { follow } = useLogbook();
  return useSyncExternalStore(follow.subscribe, follow.current);
}
