import type { LatLon } from '@bike/core/geo/distance';

export interface Place extends LatLon {
  readonly name: string;
  readonly country: string;
  /** 0 for a city district, which carries its city's name. */
  readonly population: number;
}

/** Across the date line, `west` is greater than `east`, or one of them lies beyond ±180. */
export interface Area {
  readonly south: number;
  readonly west: number;
  readonly north: number;
  readonly east: number;
}

export interface PlaceNamer {
  /** The closest place within 5 km. */
  nearest(lat: number, lon: number): Promise<Place | null>;
  /** Towns by falling population, without districts. */
  largestWithin(area: Area, limit: number): Promise<Place[]>;
}
