import { EARTH_RADIUS_M, lonScaleAt } from '@bike/core/geo/distance';
import type { LatLon } from '@bike/core/geo/distance';
import { latOfMercatorY, mercatorY } from '@bike/core/geo/mercator';

/** The only zoom at which OpenMapTiles has every way. */
export const ROUTING_ZOOM = 14;
/** Units across a tile. One is 0.6 m at the equator. */
export const EXTENT = 4096;
const WORLD = EXTENT * 2 ** ROUTING_ZOOM;

export interface TileId {
  readonly x: number;
  readonly y: number;
}

/** In units from the north-west corner of the world. */
export interface Spot {
  readonly x: number;
  readonly y: number;
}

export function spotOf({ lat, lon }: LatLon): Spot {
  return { x: ((lon + 180) / 360) * WORLD, y: mercatorY(lat) * WORLD };
}

export function tileAt(position: LatLon): TileId {
  const { x, y } = spotOf(position);
  return { x: Math.floor(x / EXTENT), y: Math.floor(y / EXTENT) };
}

export function positionOfSpot({ x, y }: Spot): LatLon {
  return { lat: latOfMercatorY(y / WORLD), lon: (x / WORLD) * 360 - 180 };
}

export function metresPerUnitAt(y: number): number {
  return (2 * Math.PI * EARTH_RADIUS_M * lonScaleAt(latOfMercatorY(y / WORLD))) / WORLD;
}

export function centreOf({ x, y }: TileId): LatLon {
  return positionOfSpot({ x: (x + 0.5) * EXTENT, y: (y + 0.5) * EXTENT });
}
