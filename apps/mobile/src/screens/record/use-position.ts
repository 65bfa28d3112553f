import type { Position } from '@bike/logbook/recording/ports';
import { useEffect, useState } from 'react';
import { useLogbook } from '../../state/use-logbook';

/** Where the rider is before Start. It also lets the receiver settle, so that the first fixes are good. */
export function usePosition(isWatching: boolean): Position | null {
  const { readiness } = useLogbook().recording;
  const [position, setPosition] = useState<Position | null>(null);
  useEffect(() => (isWatching ? readiness.watch(setPosition) : undefined), [isWatching, readiness]);
  return position;
}
