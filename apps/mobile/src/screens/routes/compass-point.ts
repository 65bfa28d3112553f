import { headingOf } from '@bike/core/follow/line';
import { RADIANS_PER_DEGREE } from '@bike/core/geo/distance';
import type { LatLon } from '@bike/core/geo/distance';

const POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];

/** For a message's `select`. */
export function compassPoint(from: LatLon, to: LatLon): string {
  const eighths = Math.round(headingOf(from, to) / RADIANS_PER_DEGREE / 45);
  return POINTS[(eighths + POINTS.length) % POINTS.length];
}
