import { extentOf } from '../math/extent.ts';
import type { Track } from '../track/track.ts';

export type FileFormat = 'gpx' | 'kml' | 'kmz' | 'fit' | 'tcx';

/** Which part of a file the points came from. `line` is a KML LineString. */
export type PointOrigin = 'track' | 'route' | 'waypoints' | 'course' | 'line';

/** What a file holds besides the track that was read from it. */
export interface LeftOut {
  /** Points whose coordinates are empty, out of range or 0,0. */
  readonly emptyPoints: number;
  readonly waypoints: number;
  /** GPX routes and KML lines beside a recorded track, which they often repeat. */
  readonly lines: number;
  readonly polygons: number;
  readonly links: number;
}

export const NOTHING_LEFT_OUT: LeftOut = { emptyPoints: 0, waypoints: 0, lines: 0, polygons: 0, links: 0 };

export interface RouteFile {
  readonly format: FileFormat;
  readonly track: Track;
  readonly origin: PointOrigin;
  readonly name: string | null;
  readonly description: string | null;
  /** In the file's own words, such as `cycling`, `road_biking` or Strava's `1`. See `isCycling`. */
  readonly sport: string | null;
  readonly leftOut: LeftOut;
}

/** Takes a file piece by piece, so that none has to be held whole. */
export interface RouteReader {
  write(bytes: Uint8Array): void;
  end(): RouteFile;
}

/** A way to go rather than a ride that took place: a course or a route even with times, or a track in which no time passes. */
export function isPlannedRoute({ origin, track }: RouteFile): boolean {
  const times = extentOf(track.timeMs);
  return origin !== 'track' || times === null || times.min === times.max;
}
