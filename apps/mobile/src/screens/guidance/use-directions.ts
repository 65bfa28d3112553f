import type { Directions } from '@bike/logbook/guidance/guidance';
import { useSyncExternalStore } from 'react';
import { useLogbook } from '../../state/use-logbook';

export function useDirections<Part extends keyof Directions>(part: Part): Directions[Part] {
  const { guidance } = useLogbook();
  return useSyncExternalStore(guidance.subscribe, () => guidance.current()[part]);
}
