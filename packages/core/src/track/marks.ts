import type { LatLon } from '../geo/distance.ts';
import { extentOf } from '../math/extent.ts';
import type { Track } from './track.ts';

/** A named place that goes with a trip, such as a summit or a turn of a course. */
export interface Waypoint extends LatLon {
  readonly name: string | null;
  /** In the file's own words, such as `Summit`, `Water` or `Left`. */
  readonly kind: string | null;
  readonly note: string | null;
  readonly elevM: number | null;
}

export interface Lap {
  readonly startMs: number;
  readonly endMs: number;
}

/** Cut to the track's times, in order. A single lap is none. */
export function lapsWithin(laps: readonly Lap[], { timeMs }: Track): Lap[] {
  const times = laps.length > 1 ? extentOf(timeMs) : null;
  if (!times) return [];
  const within = laps
    .map(({ startMs, endMs }) => ({
      startMs: Math.max(startMs, times.min),
      endMs: Math.min(endMs, times.max),
    }))
    .filter(({ startMs, endMs }) => endMs > startMs)
    .sort((a, b) => a.startMs - b.startMs);
  return within.length > 1 ? within : [];
}
