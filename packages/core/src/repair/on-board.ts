import type { Hop } from './hops.ts';
import { gradeOf, totalOf } from './legs.ts';
import type { Leg } from './legs.ts';

/** How far a vehicle is taken to go between a stop and the open road: at any pace, at a town's, and at a brisk one. */
const CRAWL_M = { before: 700, after: 1500 };
const TOWN = { leastMps: 7, reachM: 3000 };
const BRISK_REACH_M = 10_000;
/** A stop shorter than this may be a red light or a level crossing. */
const LONGEST_WAIT_S = 200;
/** Down this, any rider is brisk. */
const DESCENT_GRADE = -0.015;

export interface Pace {
  /** Above this, it is hardly this rider. */
  readonly briskMps: number;
  /** Above this, it is the open road still. */
  readonly fastMps: number;
}

/**
 * How many of the legs that lead away from the open road were still on board: all up to and through the stop for
 * boarding, or up to the end of the track. Where neither is within a town's reach, only those too fast for this rider.
 */
export function legsOnBoard(
  [nearest, ...further]: readonly Hop[],
  pace: Pace,
  side: keyof typeof CRAWL_M,
): number {
  if (!isApproach(nearest.travel, pace, CRAWL_M[side])) {
    return Math.max(
      0,
      nearest.travel.findIndex(({ speedMps }) => speedMps <= pace.briskMps),
    );
  }
  let count = nearest.travel.length;
  for (const { stop, travel } of further) {
    count += stop.length;
    if (totalOf(stop, 'seconds') > LONGEST_WAIT_S || !isBrisk(travel, pace)) break;
    count += travel.length;
  }
  return count;
}

function isApproach(travel: readonly Leg[], pace: Pace, crawlM: number): boolean {
  const streets = travel.filter(({ speedMps }) => speedMps < pace.fastMps);
  const reachM = isMostlyAbove(streets, TOWN.leastMps) ? TOWN.reachM : crawlM;
  return totalOf(streets, 'metres') <= reachM || isBrisk(streets, pace);
}

function isBrisk(travel: readonly Leg[], { briskMps }: Pace): boolean {
  const isDescent = gradeOf(travel) < DESCENT_GRADE;
  return (
    !isDescent &&
    totalOf(travel, 'metres') <= BRISK_REACH_M &&
    isMostlyAbove(travel, Math.max(briskMps, TOWN.leastMps))
  );
}

/** By distance, so that waiting and turning count for little. */
function isMostlyAbove(travel: readonly Leg[], leastMps: number): boolean {
  const above = travel.filter(({ speedMps }) => speedMps > leastMps);
  return totalOf(above, 'metres') > totalOf(travel, 'metres') / 2;
}
