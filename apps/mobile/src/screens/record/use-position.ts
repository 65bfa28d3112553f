import type { HeardPosition } from '@bike/logbook/recording/readiness';
import { useEffect, useState } from 'react';
import { useLogbook } from '../../state/use-logbook';

export function usePosition(isWatching: boolean): HeardPosition | null {
  const { readiness } = useLogbook().recording;
  const [position, setPosition] = useState<HeardPosition | null>(null);
  useEffect(() => (isWatching ? readiness.watchPosition(setPosition) : undefined), [isWatching, readiness]);
  return position;
}
