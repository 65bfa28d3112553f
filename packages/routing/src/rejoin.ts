import { distanceBetweenM } from '@bike/core/geo/distance';
import type { LatLon } from '@bike/core/geo/distance';
import type { Measured } from '@bike/core/track/survey';
import { positionOf } from '@bike/core/track/track';
import type { Network } from './network.ts';
import { planLeg } from './plan.ts';
import type { PlanOptions } from './plan.ts';
import { routeOf } from './route.ts';
import type { PlannedRoute } from './route.ts';

/** How much of the route may be skipped, so that a loop's far side does not count as ahead. */
const AHEAD = { factor: 3, plusM: 1_500 };
/** A metre further along the route is worth this much of a detour. */
const WORTH_OF_PROGRESS = 0.6;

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
  const ahead = distancesM.findIndex((metres) => metres >= leftAtM);
  const left = ahead < 0 ? track.length - 1 : ahead;
  const untilM = leftAtM + AHEAD.factor * distanceBetweenM(from, positionOf(track, left)) + AHEAD.plusM;
  let best = { index: left, score: Infinity };
  for (let index = left; index < track.length && distancesM[index] <= untilM; index++) {
    const score = distanceBetweenM(from, positionOf(track, index)) - WORTH_OF_PROGRESS * distancesM[index];
    if (score < best.score) best = { index, score };
  }
  const leg = await planLeg(network, from, positionOf(track, best.index), options);
  return { ...(await routeOf([leg], network.source, options)), rejoinsAtM: distancesM[best.index] };
}
