import type { Tile } from '@bike/core/tiles/cells';
import { LogManager } from '@maplibre/maplibre-react-native';
import { isDownloadedSource } from '../downloaded/damage';

/** Each system puts a prefix of its own before these words. */
const FAILURE = /Failed to load (tile \S+ for source [^:]+|source [^:]+):/;
const TILE = /^tile (\d+)\/(\d+)\/(\d+)\S* for source (.+)/;
/** MapLibre does not ask again after such an answer. */
const REFUSAL = /HTTP status code 4(?!29)/;
const QUIET_MS = 5000;

// The log takes one handler for all maps.
const listeners = new Set<(what: string, isRefused: boolean) => void>();
const downloadListeners = new Set<(sourceId: string, tile: Tile) => void>();
LogManager.onLog(({ message }) => {
  const what = FAILURE.exec(message)?.[1];
  if (!what) return false;
  const [, z, x, y, sourceId = ''] = TILE.exec(what) ?? [];
  if (isDownloadedSource(sourceId))
    downloadListeners.forEach((listener) => listener(sourceId, { z: Number(z), x: Number(x), y: Number(y) }));
  else listeners.forEach((listener) => listener(what, REFUSAL.test(message)));
  return true;
});

export function watchDownloadedTiles(onFailed: (sourceId: string, tile: Tile) => void): () => void {
  downloadListeners.add(onFailed);
  return () => void downloadListeners.delete(onFailed);
}

/**
 * MapLibre Native reports a failed tile only in its log, and a loaded one not at all. It asks again at doubling
 * intervals and logs each failure, so a tile that misses its turn in the log has arrived or left the view.
 */
export function watchTiles(onFailed: () => void, onRecovered: () => void): () => void {
  const failingSinceMs = new Map<string, number>();
  let quietAtMs = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function hear(what: string, isRefused: boolean): void {
    // A single failure is a hiccup, which the next attempt usually mends.
    if (isRefused || failingSinceMs.size > 0) onFailed();
    const nowMs = Date.now();
    const sinceMs = failingSinceMs.get(what) ?? nowMs;
    failingSinceMs.set(what, sinceMs);
    quietAtMs = isRefused ? Infinity : Math.max(quietAtMs, nowMs + 2 * (nowMs - sinceMs) + QUIET_MS);
    clearTimeout(timer);
    if (quietAtMs === Infinity) return;
    timer = setTimeout(() => {
      failingSinceMs.clear();
      onRecovered();
    }, quietAtMs - nowMs);
  }

  listeners.add(hear);
  return () => {
    listeners.delete(hear);
    clearTimeout(timer);
  };
}
