import { useCallback, useEffect, useState } from 'react';

/** `doubtful`: a tile failed, and others get a moment to prove that it was the only one. */
type Status = 'waiting' | 'doubtful' | 'loaded' | 'failed';

const PATIENCE_MS: Partial<Record<Status, number>> = { waiting: 10_000, doubtful: 400 };

export interface TileHealth {
  readonly status: Status;
  /** Changes when the provider should be tried afresh. */
  readonly attempt: string;
  readonly onTilesLoaded: () => void;
  readonly onTilesFailed: () => void;
}

/** No engine reports every failure, so a long silence counts too. `source` is null while no provider is asked. */
export function useTileHealth(source: string | null, offline: boolean): TileHealth {
  const [status, setStatus] = useState<Status>('waiting');
  const [seen, setSeen] = useState({ source, offline, retries: 0 });
  if (seen.source !== source || seen.offline !== offline) {
    const startsOver = seen.source !== source || (!offline && status !== 'loaded');
    setSeen({ source, offline, retries: seen.retries + Number(startsOver) });
    if (startsOver) setStatus('waiting');
  }

  useEffect(() => {
    const patienceMs = PATIENCE_MS[status];
    if (patienceMs === undefined) return;
    const timer = setTimeout(() => setStatus('failed'), patienceMs);
    return () => clearTimeout(timer);
  }, [status, seen.retries]);

  return {
    status,
    attempt: String(seen.retries),
    onTilesLoaded: useCallback(() => setStatus('loaded'), []),
    onTilesFailed: useCallback(() => setStatus((before) => (before === 'failed' ? before : 'doubtful')), []),
  };
}
