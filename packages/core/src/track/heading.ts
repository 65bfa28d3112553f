import { headingOf } from '../follow/line.ts';
import { RADIANS_PER_DEGREE } from '../geo/distance.ts';
import { metresBetween } from '../geo/positions.ts';
import { positionOf } from './track.ts';
import type { Track } from './track.ts';

/** Further than jitter reaches, so that a rider who stands keeps their heading. */
const OVER_M = 15;
const MOST_POINTS = 120;

/** Where a ride is going at its end, in whole degrees clockwise from north. */
export function latestHeadingDeg(track: Track): number | undefined {
  const last = track.length - 1;
  for (let i = last - 1; i >= Math.max(last - MOST_POINTS, 0); i--) {
    if (metresBetween(track, i, last) < OVER_M) continue;
    return (
      (Math.round(headingOf(positionOf(track, i), positionOf(track, last)) / RADIANS_PER_DEGREE) + 360) % 360
    );
  }
  return undefined;
}
