import { i18n } from '@bike/messages/i18n';
import { useNetworkState } from 'expo-network';
import { useCallback, useEffect, useState } from 'react';
import { showToast } from '../ui/toast';

/** `doubtful`: a tile failed, and others get a moment to prove that it was the only one. */
type Status = 'waiting' | 'doubtful' | 'loaded' | 'failed';

const PATIENCE_MS: Partial<Record<Status, number>> = { waiting: 10_000, doubtful: 400 };

/** One toast for each outage, however many maps the rider opens during it. */
let riderWasTold = false;

export interface TileHealth {
  readonly offline: boolean;
  readonly unavailable: boolean;
  /** Changes when the engine should be opened afresh. */
  readonly attempt: string;
  readonly onTilesLoaded: () => void;
  readonly onTilesFailed: () => void;
}

/** No engine reports every failure, so being offline and a long silence count too. */
export function useTileHealth(source: string): TileHealth {
  const offline = useNetworkState().isConnected === false;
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

  const unavailable = offline || status === 'failed';
  useEffect(() => {
    if (unavailable && !riderWasTold) showToast(i18n.t('Map unavailable'));
    if (unavailable || status === 'loaded') riderWasTold = unavailable;
  }, [unavailable, status]);

  return {
    offline,
    unavailable,
    attempt: String(seen.retries),
    onTilesLoaded: useCallback(() => setStatus('loaded'), []),
    onTilesFailed: useCallback(() => setStatus((before) => (before === 'failed' ? before : 'doubtful')), []),
  };
}
