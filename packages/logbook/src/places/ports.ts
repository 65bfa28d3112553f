import type { Bounds } from '@bike/core/geo/bounds';
import type { LatLon } from '@bike/core/geo/distance';

export interface Place extends LatLon {
  readonly name: string;
  readonly country: string;
  /** 0 for a city district, which carries its city's name. */
  readonly population: number;
}

export interface PlaceNamer {
  /** The town that the point lies in, or else the closest place within 5 km. */
  nearest(lat: number, lon: number): Promise<Place | null>;
  /** The names that `nearest` gives the points, each followed by the city whose suburb it is. */
  townsAlong(points: readonly LatLon[]): Promise<string[]>;
  /** Towns whose name begins with `text`, whatever its case and accents: the largest first, and with `near`, the nearer sooner. */
  named(text: string, near: LatLon | null, limit: number): Promise<Place[]>;
  /** Towns by falling population, without districts. */
  largestWithin(bounds: Bounds, limit: number): Promise<Place[]>;
}
