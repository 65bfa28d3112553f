import { distanceBetweenM } from '@bike/core/geo/distance';
import type { Fix } from '@bike/core/recorder/fix';
import type { LogEntry } from '@bike/core/recorder/ride-log';
import { fixAt, timelineOf } from '@bike/core/recorder/timeline/timeline';

const STALE_AFTER_MS = 30_000;
const ELSEWHERE = { afterMs: 10_000, fromM: 100 };
const MAX_CACHED_FIXES = 4;
const FIXES_TO_COMPARE = 5;

/**
 * A file does not say when Start was pressed. It is taken to be at the earliest fix, but for the cached ones that
 * a phone hands over first: one that stands alone long before the rest, or a few from before and elsewhere.
 */
export function startTimeOf(fixes: readonly Fix[]): number {
  const ordered = onTimeLine(fixes).filter((fix, i, all) => fix.timeMs !== all[i - 1]?.timeMs);
  for (let cached = Math.min(MAX_CACHED_FIXES, ordered.length - FIXES_TO_COMPARE); cached > 0; cached--) {
    const [before, first] = [ordered[cached - 1], ordered[cached]];
    const leadMs = first.timeMs - before.timeMs;
    const isUnusual = leadMs > ordered[cached + FIXES_TO_COMPARE - 1].timeMs - first.timeMs;
    const isElsewhere = leadMs >= ELSEWHERE.afterMs && distanceBetweenM(before, first) >= ELSEWHERE.fromM;
    if (isUnusual && (isElsewhere || (cached === 1 && leadMs >= STALE_AFTER_MS)))
      return Math.round(first.timeMs);
  }
  return Math.round((ordered[0] ?? fixes[0]).timeMs);
}

function onTimeLine(fixes: readonly Fix[]): Fix[] {
  const untimed = { arrivedAtMs: null, uptimeMs: null };
  const entries: LogEntry[] = fixes.map((fix, seq) => ({
    kind: 'fix',
    ...fix,
    timeMs: Math.round(fix.timeMs),
    seq,
    ...untimed,
  }));
  return timelineOf(entries).events.flatMap((event) => (event.mark ? [] : [fixAt(event.entry, event.atMs)]));
}
