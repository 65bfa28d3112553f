import type { Coverage } from '@bike/core/tiles/coverage';
import { useSyncExternalStore } from 'react';
import { useLogbook } from '../../state/use-logbook';

export function useCoverage(): Coverage {
  const { maps } = useLogbook();
  return useSyncExternalStore(maps.subscribe, maps.coverage);
}
