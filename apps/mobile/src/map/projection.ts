import { EARTH_RADIUS_M, lonScaleAt, wrapLon } from '@bike/core/geo/distance';
import type { LatLon } from '@bike/core/geo/distance';
import type { Bounds } from '@bike/core/geo/bounds';
import { latOfMercatorY, mercatorY } from '@bike/core/geo/mercator';
import { clamp } from '@bike/core/math/clamp';
import { NO_INSETS } from './model';
import type { Camera, Insets, Size, Viewport } from './model';

/** Web Mercator, which every provider uses with north up. */
const WORLD_PT_AT_ZOOM_0 = 512;
const CLOSEST_FIT_ZOOM = 16;
const MIN_ROOM_PT = 40;

export interface ScreenPoint {
  readonly x: number;
  readonly y: number;
}

const worldPt = (zoom: number): number => WORLD_PT_AT_ZOOM_0 * 2 ** zoom;

/** Where a position lies, in points from the camera's centre. */
export function offsetOf(position: LatLon, { centre, zoom }: Camera): ScreenPoint {
  return {
    x: (wrapLon(position.lon - centre.lon) / 360) * worldPt(zoom),
    y: (mercatorY(position.lat) - mercatorY(centre.lat)) * worldPt(zoom),
  };
}

/** The reverse of `offsetOf`. Its longitude is not wrapped. */
export function positionAt({ x, y }: ScreenPoint, { centre, zoom }: Camera): LatLon {
  const fromNorth = clamp(mercatorY(centre.lat) + y / worldPt(zoom), 0, 1);
  return { lat: latOfMercatorY(fromNorth), lon: centre.lon + (x / worldPt(zoom)) * 360 };
}

export function metresPerPoint({ centre, zoom }: Camera): number {
  return (2 * Math.PI * EARTH_RADIUS_M * lonScaleAt(centre.lat)) / worldPt(zoom);
}

export function zoomShowing(lonSpan: number, widthPt: number): number {
  return Math.log2((widthPt * 360) / (lonSpan * WORLD_PT_AT_ZOOM_0));
}

/** What is in view, `scale` times as wide and high. */
export function boundsInView(viewport: Viewport, scale = 1): Bounds {
  const x = Math.min(viewport.width * scale, worldPt(viewport.zoom)) / 2;
  const y = (viewport.height * scale) / 2;
  const southWest = positionAt({ x: -x, y }, viewport);
  const northEast = positionAt({ x, y: -y }, viewport);
  return { south: southWest.lat, west: southWest.lon, north: northEast.lat, east: northEast.lon };
}

/** The camera that puts a position in the middle of what the insets leave free. */
export function cameraOn(position: LatLon, zoom: number, insets: Insets): Camera {
  const shift = { x: (insets.right - insets.left) / 2, y: (insets.bottom - insets.top) / 2 };
  const { lat, lon } = positionAt(shift, { centre: position, zoom });
  return { centre: { lat, lon: wrapLon(lon) }, zoom };
}

export function cameraFitting(
  { south, west, north, east }: Bounds,
  size: Size,
  insets: Insets = NO_INSETS,
): Camera {
  const roomX = Math.max(size.width - insets.left - insets.right, MIN_ROOM_PT);
  const roomY = Math.max(size.height - insets.top - insets.bottom, MIN_ROOM_PT);
  const height = mercatorY(south) - mercatorY(north);
  const zoom = Math.max(
    0,
    Math.min(zoomShowing(east - west, roomX), zoomShowing(height * 360, roomY), CLOSEST_FIT_ZOOM),
  );
  const top = { centre: { lat: north, lon: (west + east) / 2 }, zoom: 0 };
  return cameraOn(positionAt({ x: 0, y: (height * WORLD_PT_AT_ZOOM_0) / 2 }, top), zoom, insets);
}
