import { findPauses } from '../../src/pauses/find-pauses.ts';
import { trackOf } from './tracks.ts';

/** The ride through `points`, of which nothing was recorded between two distances. */
export function rideWithGap(points, fromM, toM) {
  const track = trackOf([
    points.filter(({ riddenM }) => riddenM <= fromM),
    points.filter(({ riddenM }) => riddenM >= toM),
  ]);
  return { track, pauses: findPauses(track) };
}
