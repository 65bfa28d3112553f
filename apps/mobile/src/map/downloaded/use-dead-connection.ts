import { fillTile } from '@bike/logbook/maps/layout';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { mapSources } from '../../platform/map-sources';

const PATIENCE_MS = 4000;
const ASK_EVERY_MS = 30_000;

/**
 * Whether the connection carries no data, as with one bar of signal. Apple never tells, and other engines take up to
 * a minute. The question goes to where the downloads came from, and names no place.
 */
export function useDeadConnection(matters: boolean): boolean {
  const isFocused = useIsFocused();
  const { data: isAnswered } = useQuery({
    queryKey: ['map-connection'],
    queryFn: getsAnswer,
    enabled: matters && isFocused,
    staleTime: ASK_EVERY_MS,
    gcTime: 0,
    refetchInterval: ASK_EVERY_MS,
  });
  return matters && isAnswered === false;
}

async function getsAnswer(): Promise<boolean> {
  const { tiles, userAgent } = mapSources;
  const asking = new AbortController();
  const timer = setTimeout(() => asking.abort(), PATIENCE_MS);
  try {
    await fetch(fillTile(tiles, { z: 0, x: 0, y: 0 }), {
      method: 'HEAD',
      cache: 'no-store',
      headers: userAgent ? { 'User-Agent': userAgent } : {},
      signal: asking.signal,
    });
    return true;
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
  }
}
