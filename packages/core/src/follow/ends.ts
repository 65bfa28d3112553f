import { distanceBetweenM } from '../geo/distance.ts';
import type { LatLon } from '../geo/distance.ts';
import { lengthOfM, placeAt } from './line.ts';
import { matchesWithin } from './matching.ts';
import type { Route } from './route.ts';

export const END_ZONE_M = 30;
/** A route whose ends are this close is a loop. */
const LOOP_OPENING_M = 150;
const LEAD_IN = { mostM: 1000, share: 1 / 6 };
/** A rider on a part of the route that comes this near the finish may be taken to be at it. */
const PASSING_M = 80;
const HOME_STRETCH_M = 500;
const CLEAR_OF_PASS_M = 300;

/** A route's start and finish, which on a loop are one place. */
export class Ends {
  /** From here on a loop is also the way to its own start. Infinity for any other route. */
  readonly leadInFromM: number;
  private readonly start: LatLon;
  private readonly finish: LatLon;
  /** Before this the route has yet to pass its finish for the last time but one, or has only just. */
  private readonly lastLapFromM: number;

  constructor({ line, index }: Route) {
    const lengthM = lengthOfM(line);
    this.start = placeAt(line, 0);
    this.finish = placeAt(line, lengthM);
    const isLoop = distanceBetweenM(this.start, this.finish) <= Math.min(LOOP_OPENING_M, lengthM / 4);
    this.leadInFromM = isLoop ? lengthM - Math.min(LEAD_IN.mostM, LEAD_IN.share * lengthM) : Infinity;

    const homeStretchFromM = lengthM - Math.min(HOME_STRETCH_M, lengthM / 2);
    this.lastLapFromM = matchesWithin(line, index, this.finish, PASSING_M)
      .filter(({ alongM }) => alongM < homeStretchFromM)
      .reduce((fromM, { alongM }) => Math.max(fromM, alongM + Math.min(CLEAR_OF_PASS_M, lengthM / 4)), 0);
  }

  isAtStart(position: LatLon): boolean {
    return distanceBetweenM(this.start, position) <= END_ZONE_M;
  }

  /** Whether a rider who was last on the route at `progressM` has come to its finish, by whatever street. */
  hasArrived(position: LatLon, progressM: number): boolean {
    return progressM >= this.lastLapFromM && distanceBetweenM(this.finish, position) <= END_ZONE_M;
  }
}
