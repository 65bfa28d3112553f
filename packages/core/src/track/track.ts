import type { LatLon } from '../geo/distance.ts';
import type { Positions } from '../geo/positions.ts';

export const OPTIONAL_COLUMNS = [
  'timeMs',
  'elevM',
  'speedMps',
  'accuracyM',
  'heartRateBpm',
  'cadenceRpm',
  'powerW',
  // Only a ride under way has these. Saving makes its heights of them.
  'verticalAccuracyM',
  'pressureHPa',
  // Where `elevM` is the terrain's.
  'recordedElevM',
] as const;
export type OptionalColumn = (typeof OPTIONAL_COLUMNS)[number];
/** What a file can have. */
export type TripColumn = Exclude<OptionalColumn, 'verticalAccuracyM' | 'pressureHPa' | 'recordedElevM'>;

/** NaN marks a point without the value; a column that no point has is null. */
export type OptionalColumns = Readonly<Record<OptionalColumn, Float64Array | null>>;

/** Points as columns of equal length. A track is never changed once built. */
export interface Track extends OptionalColumns {
  readonly length: number;
  readonly lat: Float64Array;
  readonly lon: Float64Array;
  /** The index of each segment's first point, ascending from 0. No segment is empty. */
  readonly segmentStarts: readonly number[];
}

export type TrackPoint = LatLon & Partial<Record<OptionalColumn, number | null>>;

/** Point indices from `start` up to, but without, `end`. */
export interface IndexRange {
  readonly start: number;
  readonly end: number;
}

/** A stretch of a ride, by the distance ridden. */
export interface DistanceRange {
  readonly fromM: number;
  readonly toM: number;
}

export function segmentsOf(track: Pick<Track, 'length' | 'segmentStarts'>): IndexRange[] {
  return track.segmentStarts.map((start, i) => ({ start, end: track.segmentStarts[i + 1] ?? track.length }));
}

export function valueAt(column: Float64Array | null, index: number): number | null {
  const value = column?.[index] ?? NaN;
  return Number.isNaN(value) ? null : value;
}

export function mapOptionalColumns(make: (name: OptionalColumn) => Float64Array | null): OptionalColumns {
  return Object.fromEntries(OPTIONAL_COLUMNS.map((name) => [name, make(name)])) as OptionalColumns;
}

export function positionOf({ lat, lon }: Positions, index: number): LatLon {
  return { lat: lat[index], lon: lon[index] };
}

export function pointAt(track: Track, index: number): Required<TrackPoint> {
  const values = OPTIONAL_COLUMNS.map((name) => [name, valueAt(track[name], index)]);
  return {
    lat: track.lat[index],
    lon: track.lon[index],
    ...(Object.fromEntries(values) as Record<OptionalColumn, number | null>),
  };
}
