import { useSyncExternalStore } from 'react';
import { useLogbook } from '../../state/use-logbook';

const TICK_MS = 1000;

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MS);
  return () => clearInterval(timer);
}

/**
 * The time, once a second, so that the clock runs and lost GPS shows when no fix arrives. Each render reads it
 * afresh, or the first fix after a spell in the background would seem to come from the future.
 */
export function useNowMs(): number {
  const { clock } = useLogbook();
  return useSyncExternalStore(subscribe, () => Math.floor(clock.nowMs() / TICK_MS) * TICK_MS);
}
