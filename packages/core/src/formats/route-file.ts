import type { Lap, Waypoint } from '../track/marks.ts';
import type { Track } from '../track/track.ts';
import type { Sport } from './sport.ts';

export type FileFormat = 'gpx' | 'kml' | 'kmz' | 'fit' | 'tcx';

/**
 * Which part of a file the points came from. `line` is a KML LineString. A `workout` has no positions: its track is
 * an odometer, laid along the equator, whose places must never be shown.
 */
export type PointOrigin = 'track' | 'route' | 'waypoints' | 'course' | 'line' | 'workout';

/** What a file holds besides what was read from it. */
export interface LeftOut {
  /** Points whose coordinates are empty, out of range or 0,0. */
  readonly emptyPoints: number;
  /** Those of the swim and run of a triathlon, say. */
  readonly otherSportPoints: number;
  /** Those past the limit. */
  readonly waypoints: number;
  /** GPX routes and KML lines beside a recorded track, which they often repeat. */
  readonly lines: number;
  readonly polygons: number;
  readonly links: number;
}

export const NOTHING_LEFT_OUT: LeftOut = {
  ...{ emptyPoints: 0, otherSportPoints: 0, waypoints: 0 },
  ...{ lines: 0, polygons: 0, links: 0 },
};

/** A GPX track, a TCX activity or a FIT session. It lasts until the next one. */
export interface Part {
  /** Its first point. */
  readonly start: number;
  readonly name: string | null;
  /** Null where the file does not say. */
  readonly sport: Sport | null;
  readonly isIndoor: boolean;
}

export interface RouteFile extends Omit<Part, 'start'> {
  readonly format: FileFormat;
  /** With its clock mended. Of several sports it has only the cycling. */
  readonly track: Track;
  readonly origin: PointOrigin;
  readonly description: string | null;
  readonly parts: readonly Part[];
  readonly waypoints: readonly Waypoint[];
  /** None where the whole ride is one lap. */
  readonly laps: readonly Lap[];
  /** The file states laps, if only one. */
  readonly hasLaps: boolean;
  /** `cut-off`: it was rescued. `checksum`: it could be read, but some value may be wrong. */
  readonly damage: 'cut-off' | 'checksum' | null;
  readonly leftOut: LeftOut;
}

/** What a file says, before any of it is doubted. */
export interface RawFile extends Omit<RouteFile, 'sport' | 'isIndoor' | 'damage' | 'hasLaps'> {
  /** When the file says that it was made. NaN where it does not. */
  readonly statedTimeMs: number;
  readonly hasWrongChecksum?: boolean;
}

/** Takes a file piece by piece, so that none has to be held whole. */
export interface RouteReader {
  write(bytes: Uint8Array): void;
  /** Throws if the file is not whole. */
  end(): void;
  /** What has been read, also after a failure. Null before the format is known. */
  result(): RawFile | null;
}
