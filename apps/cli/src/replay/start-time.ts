import type { Fix } from '@bike/core/recorder/fix';

const STALE_AFTER_MS = 30_000;
const FIXES_TO_COMPARE = 5;

/**
 * A file does not say when Start was pressed. It is taken to be at the earliest fix, unless that one stands
 * alone, long before the others: then it is the cached position that a phone hands over first.
 */
export function startTimeOf(fixes: readonly Fix[]): number {
  const times = [...new Set(fixes.map(({ timeMs }) => Math.round(timeMs)))].sort((a, b) => a - b);
  const leadMs = times[1] - times[0];
  const isStale = leadMs >= STALE_AFTER_MS && leadMs > times[FIXES_TO_COMPARE] - times[1];
  return isStale ? times[1] : times[0];
}
