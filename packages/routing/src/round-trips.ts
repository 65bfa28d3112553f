import { offsetByM, RADIANS_PER_DEGREE } from '@bike/core/geo/distance';
import type { LatLon } from '@bike/core/geo/distance';
import type { LoadedTile, Network } from './network.ts';
import { planLeg } from './plan.ts';
import type { PlanOptions } from './plan.ts';
import { RouteError } from './route-error.ts';
import type { Step } from './search/search.ts';
import { withoutSpurs } from './search/spurs.ts';
import { lengthOfStepM, spotsOf } from './search/step-shape.ts';
import { positionOfSpot } from './tiles.ts';

/** Roads make a loop about this much longer than the square that it is laid along. */
const WINDING = 1.3;
const CORNERS = 4;
const DIRECTIONS = [0, 120, 240, 60, 180, 300];
const WANTED = 3;
const TRIES = 3;
const NEAR_ENOUGH = 0.1;
const FURTHEST_OFF = 0.3;
/** A way that has been ridden costs this much more on the way home. */
const RIDDEN_FACTOR = 4;
const POINTS_TO_EDIT = 8;

export interface RoundTrip {
  readonly steps: readonly Step[];
  readonly distanceM: number;
  /** Along it, from the start to the start, for a planner to go on from. */
  readonly points: readonly LatLon[];
}

/** Up to three loops in different directions, the nearest in length first. Throws the first `RouteError` if there is none. */
export async function roundTrips(
  network: Network,
  start: LatLon,
  wantedM: number,
  options: PlanOptions,
): Promise<RoundTrip[]> {
  const trips: RoundTrip[] = [];
  const errors: RouteError[] = [];
  const offBy = (trip: RoundTrip): number => Math.abs(trip.distanceM / wantedM - 1);
  for (const degrees of DIRECTIONS) {
    const tries: RoundTrip[] = [];
    try {
      for (
        let sideM = wantedM / WINDING / CORNERS;
        tries.length < TRIES && !tries.some((trip) => offBy(trip) <= NEAR_ENOUGH);
      ) {
        const trip = await loopThrough(network, cornersOf(start, sideM, degrees), options);
        tries.push(trip);
        sideM *= Math.min(wantedM / trip.distanceM, 2);
      }
    } catch (error) {
      if (!(error instanceof RouteError)) throw error;
      errors.push(error);
    }
    const [best] = tries.sort((a, b) => offBy(a) - offBy(b));
    if (best && offBy(best) <= FURTHEST_OFF && trips.push(best) === WANTED) break;
  }
  if (trips.length === 0) throw errors[0] ?? new RouteError({ code: 'no-connection' });
  return trips.sort((a, b) => offBy(a) - offBy(b));
}

/** A square with a corner at `start`, and its centre in the direction of `degrees`. */
function cornersOf(start: LatLon, sideM: number, degrees: number): LatLon[] {
  const away = (from: LatLon, angle: number): LatLon =>
    offsetByM(
      from,
      sideM * Math.SQRT1_2 * Math.sin(angle * RADIANS_PER_DEGREE),
      sideM * Math.SQRT1_2 * Math.cos(angle * RADIANS_PER_DEGREE),
    );
  const centre = away(start, degrees);
  return [start, ...[270, 0, 90].map((turn) => away(centre, degrees + turn)), start];
}

async function loopThrough(
  network: Network,
  corners: readonly LatLon[],
  options: PlanOptions,
): Promise<RoundTrip> {
  let all: Step[] = [];
  const keepOffRidden = (tile: LoadedTile, costs: Float32Array): Float32Array => {
    const adjusted = costs.slice();
    for (const { half } of all.filter((step) => step.tile === tile)) {
      for (const each of [half, half ^ 1]) adjusted[each] = costs[each] * RIDDEN_FACTOR;
    }
    return adjusted;
  };
  for (let i = 1; i < corners.length; i++)
    all = all.concat((await planLeg(network, corners[i - 1], corners[i], options, keepOffRidden)).steps);
  const steps = withoutSpurs(all, Infinity);
  const stride = Math.ceil(steps.length / POINTS_TO_EDIT);
  const between = steps
    .filter((_, i) => i > 0 && i % stride === 0)
    .map((step) => positionOfSpot(spotsOf(step)[0]));
  return {
    steps,
    distanceM: steps.reduce((sum, step) => sum + lengthOfStepM(step), 0),
    points: [corners[0], ...between, corners[0]],
  };
}
