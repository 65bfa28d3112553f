export interface LatLon {
  readonly lat: number;
  readonly lon: number;
}

/** The IUGG mean radius. */
export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function haversineM(lat1: number, lon1: number, lat2: number, lon2: number): number {
  const sinHalfLat = Math.sin(((lat2 - lat1) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLon = Math.sin(((lon2 - lon1) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(lat1 * RADIANS_PER_DEGREE) * Math.cos(lat2 * RADIANS_PER_DEGREE);
  const haversine = sinHalfLat * sinHalfLat + cosines * sinHalfLon * sinHalfLon;
  return 2 * EARTH_RADIUS_M * Math.asin(haversine < 1 ? Math.sqrt(haversine) : 1);
}

export function distanceBetweenM(from: LatLon, to: LatLon): number {
  return haversineM(from.lat, from.lon, to.lat, to.lon);
}

/** Brings a longitude, or the difference of two, into -180..180. */
export function wrapLon(lon: number): number {
  return lon >= -180 && lon <= 180 ? lon : lon - 360 * Math.round(lon / 360);
}

/** How long a degree of longitude is, as a share of a degree of latitude. */
export function lonScaleAt(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

/** A flat-earth step, good for the few kilometres that callers need. */
export function offsetByM(from: LatLon, eastM: number, northM: number): LatLon {
  return {
    lat: from.lat + northM / METRES_PER_DEGREE,
    lon: wrapLon(from.lon + eastM / (METRES_PER_DEGREE * lonScaleAt(from.lat))),
  };
}

/** Receivers and files write 0,0 for "no fix", so it does not count as a position. */
export function isPosition(lat: number, lon: number): boolean {
  return lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180 && (lat !== 0 || lon !== 0);
}
