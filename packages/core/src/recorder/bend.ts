import { distanceBetweenM, lonScaleAt, METRES_PER_DEGREE, offsetByM, wrapLon } from '../geo/distance.ts';
import type { LatLon } from '../geo/distance.ts';

/** Over a shorter way a receiver's jitter swamps the heading. */
const HEADING_OVER_M = 20;
const HEADING_WITHIN_FIXES = 15;
/** In radians. A slighter bend adds under 2%, which a wheel may be wrong by. */
const LEAST_BEND = 0.35;
const BEND_STEP = 0.002;

function stepBetween(from: LatLon, to: LatLon): { lengthM: number; bearing: number } {
  const [east, north] = [wrapLon(to.lon - from.lon) * lonScaleAt(from.lat), to.lat - from.lat];
  return { lengthM: Math.hypot(east, north) * METRES_PER_DEGREE, bearing: Math.atan2(east, north) };
}

/**
 * The place at each share of an unseen way from the last of `before` to `to`. It is an arc as far as the wheel and the
 * heading at its start both call for one, so that neither a wrong circumference nor a corner bends a straight tunnel.
 */
export function bendOf(before: readonly LatLon[], to: LatLon, rolledM: number): (share: number) => LatLon {
  const from = before[before.length - 1];
  const chord = stepBetween(from, to);
  const behind = before
    .slice(-HEADING_WITHIN_FIXES)
    .findLast((place) => distanceBetweenM(place, from) >= HEADING_OVER_M);
  const turn = behind ? stepBetween(behind, from).bearing - chord.bearing : 0;
  const offCourse = Math.atan2(Math.sin(turn), Math.cos(turn));
  // An arc that leaves its chord at this angle is angle / sin(angle) times as long.
  let angle = Math.abs(offCourse);
  while (angle >= LEAST_BEND && chord.lengthM * angle > rolledM * Math.sin(angle)) angle -= BEND_STEP;
  const bend = angle < LEAST_BEND ? 0 : Math.sign(offCourse) * angle;
  return (share) => {
    const reachM = chord.lengthM * (bend === 0 ? share : Math.sin(share * bend) / Math.sin(bend));
    const bearing = chord.bearing + (1 - share) * bend;
    return offsetByM(from, reachM * Math.sin(bearing), reachM * Math.cos(bearing));
  };
}
