import { isUsable } from '../fix.ts';
import type { Sensed, SensedFix } from '../fix.ts';
import type { Mark } from '../recorder.ts';
import { isReading } from '../ride-log.ts';
import type { FixEntry, LogEntry } from '../ride-log.ts';
import type { HeardFix } from './heard-fix.ts';
import { FixPlacer } from './place-fixes.ts';
import { datingShiftMs, placePress, placeStart } from './place-presses.ts';
import { restampStrays } from './strays.ts';
import { intervalOf, threadsOf } from './threads.ts';

/** An entry of the log at its place on the time line. */
export type RideEvent = { readonly atMs: number } & (
  { readonly entry: FixEntry; readonly mark?: undefined } | { readonly entry: LogEntry; readonly mark: Mark }
);

/** Ties a later part of a log to the time line: its first entry is a fix, which lies at `atMs`. */
export interface Anchor {
  readonly atMs: number;
  readonly startMs: number;
}

export interface Timeline {
  readonly startMs: number;
  /** The usual time from one fix to the next. */
  readonly intervalMs: number;
  /** In time order, a mark after the fixes of its moment. Some may precede Start or the anchor. */
  readonly events: RideEvent[];
}

/**
 * Puts a log's fixes and presses on one unbroken time line. Neither the receiver's stamps nor the phone's clock is
 * trusted alone: where they disagree, the order of arrival and the way that was ridden decide.
 */
export function timelineOf(entries: readonly LogEntry[], anchor: Anchor | null = null): Timeline {
  const heard = heardFixesOf(entries);
  restampStrays(heard);
  const intervalMs = intervalOf(heard);
  const placer = new FixPlacer(intervalMs, (fix) => heard[heard.indexOf(fix) - 1]);
  threadsOf(heard, intervalMs).forEach((thread, i, all) => placer.place(thread, i === all.length - 1));
  const { placed, threads } = placer;
  const shiftMs = anchor ? anchor.atMs - heard[0].timeMs : datingShiftMs(threads);
  for (const fix of placed) fix.timeMs += shiftMs;

  const startMs = anchor?.startMs ?? placeStart(entries[0], threads);
  const arrived = placed.filter(({ timeMs }) => timeMs >= startMs).sort((a, b) => a.entry.seq - b.entry.seq);
  const events: RideEvent[] = placed.map(({ entry, timeMs }) => ({ entry, atMs: timeMs }));
  // Just before Start, since a mark takes effect after the fixes of its moment.
  let latestMs = startMs - 1;
  let next = 0;
  for (const entry of entries) {
    if (entry.kind === 'fix' || isReading(entry) || entry.kind === 'start') continue;
    for (; arrived[next]?.entry.seq < entry.seq; next++) latestMs = Math.max(latestMs, arrived[next].timeMs);
    const atMs = placePress(entry, arrived, next, latestMs);
    const mark: Mark =
      entry.kind === 'relaunch'
        ? { kind: 'interruption', atMs: latestMs, relaunchedAtMs: atMs }
        : entry.kind === 'lap-length'
          ? // It holds for all that arrives after it, whatever the clocks say.
            { kind: entry.kind, atMs: latestMs, lengthM: entry.lengthM }
          : { kind: entry.kind, atMs };
    latestMs = mark.atMs;
    events.push({ entry, atMs: mark.atMs, mark });
  }
  return { startMs, intervalMs, events: events.sort((a, b) => a.atMs - b.atMs) };
}

export function fixAt(entry: FixEntry, timeMs: number, sensed?: Sensed): SensedFix {
  const { lat, lon, elevM, speedMps, accuracyM, verticalAccuracyM } = entry;
  return { timeMs, lat, lon, elevM, speedMps, accuracyM, verticalAccuracyM, ...sensed };
}

/** The usable fixes in order of arrival, each once. */
function heardFixesOf(entries: readonly LogEntry[]): HeardFix[] {
  const heard: HeardFix[] = [];
  const byStamp = new Map<number, FixEntry[]>();
  let launch = 0;
  for (const entry of entries) {
    if (entry.kind === 'relaunch') launch++;
    if (entry.kind !== 'fix' || !isUsable(entry)) continue;
    const { timeMs, lat, lon } = entry;
    const twins = byStamp.get(timeMs);
    if (twins?.some((twin) => twin.lat === lat && twin.lon === lon)) continue;
    byStamp.set(timeMs, twins ? [twins[0], twins[twins.length - 1], entry] : [entry]);
    heard.push({ entry, launch, timeMs, lat, lon });
  }
  return heard;
}
