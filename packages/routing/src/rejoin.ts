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
import type { PlanOptions } from './plan.ts';
import { nullIfNoRoute } from './route-error.ts';
import { routeOf } from './route.ts';
import type { PlannedRoute } from './route.ts';
import { bestWay, wayTo } from './under-way.ts';
import type { Rider, Way } from './under-way.ts';

/** How much of the route may be skipped, so that a loop's far side does not count as ahead. */
const AHEAD = { factor: 3, plusM: 1_500 };
/** A metre further along the route is worth this much of a detour: as the crow flies, and on the road. */
const WORTH_OF_PROGRESS = { straight: 0.6, ridden: 0.7 };
/** Beyond the likeliest place to rejoin, these are tried too. */
const FURTHER_M = [400, 1_000];
/** The way goes on along the route for this much, so that the turn on to it has a cue. */
const RUN_IN_M = 50;
const ON_THE_ROUTE_M = 15;

export interface WayBack extends PlannedRoute {
  /** Where along the route it rejoins. */
  readonly rejoinsAtM: number;
  /** Where along the route it ends, a little further on. */
  readonly endsAtM: number;
}

/** A way for a rider who left the route at `leftAtM`, which meets it ahead and does not send them back. */
export async function wayBack(
  network: Network,
  rider: Rider,
  route: Measured,
  leftAtM: number,
  options: PlanOptions,
): Promise<WayBack> {
  const { track, distancesM } = route;
  const tryAt = async (index: number): Promise<{ way: Way; index: number; score: number }> => {
    const way = await bestWay(network, rider, positionOf(track, index), options);
    return { way, index, score: way.costM - WORTH_OF_PROGRESS.ridden * distancesM[index] };
  };
  const likeliest = likeliestIndex(rider, route, leftAtM);
  let best = await tryAt(likeliest);
  for (const furtherM of FURTHER_M) {
    const other = await tryAt(indexAt(route, distancesM[likeliest] + furtherM)).catch(nullIfNoRoute);
    if (other && other.score < best.score) best = other;
  }
  const meets = meetingOf((await routeOf([best.way], {}, options)).track, route, best.index);
  const end = indexAt(route, distancesM[meets] + RUN_IN_M);
  const way = await wayTo(network, rider, positionOf(track, end), options);
  return { ...way, rejoinsAtM: distancesM[meets], endsAtM: distancesM[end] };
}

function indexAt({ track, distancesM }: Measured, atM: number): number {
  const index = distancesM.findIndex((metres) => metres >= atM);
  return index < 0 ? track.length - 1 : index;
}

function likeliestIndex(from: LatLon, route: Measured, leftAtM: number): number {
  const { track, distancesM } = route;
  const left = indexAt(route, leftAtM);
  const untilM = leftAtM + AHEAD.factor * distanceBetweenM(from, positionOf(track, left)) + AHEAD.plusM;
  let best = { index: left, score: Infinity };
  for (let index = left; index < track.length && distancesM[index] <= untilM; index++) {
    const score =
      distanceBetweenM(from, positionOf(track, index)) - WORTH_OF_PROGRESS.straight * distancesM[index];
    if (score < best.score) best = { index, score };
  }
  return best.index;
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
