import { lineSteps } from '@bike/core/follow/line';
import { indexSteps } from '@bike/core/follow/line-index';
import { distanceToLineM } from '@bike/core/follow/matching';
import { distanceBetweenM } from '@bike/core/geo/distance';
import type { LatLon } from '@bike/core/geo/distance';
import { finish } from '@bike/core/track/steps';
import type { Measured } from '@bike/core/track/survey';
import { positionOf } from '@bike/core/track/track';
import type { Track } from '@bike/core/track/track';
import type { Network } from './network.ts';
import { planLeg } from './plan.ts';
import type { PlanOptions } from './plan.ts';
import { routeOf } from './route.ts';
import type { PlannedRoute } from './route.ts';

/** How much of the route may be skipped, so that a loop's far side does not count as ahead. */
const AHEAD = { factor: 3, plusM: 1_500 };
/** A metre further along the route is worth this much of a detour. */
const WORTH_OF_PROGRESS = 0.6;
/** The way goes on along the route for this much, so that the turn on to it has a cue. */
const RUN_IN_M = 50;
const ON_THE_ROUTE_M = 15;

export interface WayBack extends PlannedRoute {
  /** Where along the route it rejoins. */
  readonly rejoinsAtM: number;
}

/** A way for a rider who left the route at `leftAtM`, which meets it ahead and does not send them back. */
export async function wayBack(
  network: Network,
  from: LatLon,
  route: Measured,
  leftAtM: number,
  options: PlanOptions,
): Promise<WayBack> {
  const { track, distancesM } = route;
  const left = indexAt(route, leftAtM);
  const untilM = leftAtM + AHEAD.factor * distanceBetweenM(from, positionOf(track, left)) + AHEAD.plusM;
  let best = { index: left, score: Infinity };
  for (let index = left; index < track.length && distancesM[index] <= untilM; index++) {
    const score = distanceBetweenM(from, positionOf(track, index)) - WORTH_OF_PROGRESS * distancesM[index];
    if (score < best.score) best = { index, score };
  }
  const wayTo = async (index: number): Promise<PlannedRoute> =>
    routeOf([await planLeg(network, from, positionOf(track, index), options)], network.source, options);
  const meets = meetingOf((await wayTo(best.index)).track, route, best.index);
  const end = indexAt(route, distancesM[meets] + RUN_IN_M);
  return { ...(await wayTo(end)), rejoinsAtM: distancesM[meets] };
}

function indexAt({ track, distancesM }: Measured, atM: number): number {
  const index = distancesM.findIndex((metres) => metres >= atM);
  return index < 0 ? track.length - 1 : index;
}

/** A way to the route's point `goal` may come on to the route beyond it and ride back. Then it meets the route there. */
function meetingOf(way: Track, { track }: Measured, goal: number): number {
  if (way.length < 2) return goal;
  const line = finish(lineSteps(way, Array.from(way.lat.keys())));
  const index = finish(indexSteps(line));
  let meets = goal;
  while (
    meets + 1 < track.length &&
    distanceToLineM(line, index, positionOf(track, meets + 1)) <= ON_THE_ROUTE_M
  )
    meets++;
  return meets;
}
