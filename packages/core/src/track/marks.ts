import type { LatLon } from '../geo/distance.ts';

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
