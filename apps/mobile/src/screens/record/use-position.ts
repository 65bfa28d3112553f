import type { Position } from '@bike/logbook/recording/ports';
import { useEffect, useState } from 'react';
import { useLogbook } from '../../state/use-logbook';

export interface HeardPosition extends Position {
  readonly heardAtMs: number;
}

/** Where the rider is before Start. It also lets the receiver settle, so that the first fixes are good. */
export function usePosition(isWatching: boolean): HeardPosition | null {
  const { recording, clock } = useLogbook();
  const { readiness } = recording;
  const [position, setPosition] = useState<HeardPosition | null>(null);
  useEffect(() => {
    if (isWatching) return readiness.watch((heard) => setPosition({ ...heard, heardAtMs: clock.nowMs() }));
  }, [isWatching, readiness, clock]);
  return position;
}
