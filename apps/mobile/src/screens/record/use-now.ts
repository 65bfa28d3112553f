import { useEffect, useState } from 'react';
import { useLogbook } from '../../state/use-logbook';

const TICK_MS = 1000;

/** The time, once a second, so that the clock runs and lost GPS shows when no fix arrives. */
export function useNowMs(): number {
  const { clock } = useLogbook();
  const [nowMs, setNowMs] = useState(() => clock.nowMs());
  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.nowMs()), TICK_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return nowMs;
}
