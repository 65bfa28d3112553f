import { headingOf } from '@bike/core/follow/line';
import { distanceBetweenM, RADIANS_PER_DEGREE } from '@bike/core/geo/distance';
import type { LatLon } from '@bike/core/geo/distance';
import type { TurnCue } from './cues/turn-cue.ts';
import type { LoadedTile, Network } from './network.ts';
import { planLeg, positionsOfLeg } from './plan.ts';
import type { PlanOptions } from './plan.ts';
import { nullIfNoRoute } from './route-error.ts';
import { routeOf } from './route.ts';
import type { PlannedRoute } from './route.ts';
import type { Step } from './search/search.ts';
import { lengthOfStepM } from './search/step-shape.ts';

/** A rider would rather go this much further than turn round. */
const TURNING_ROUND_M = 500;
const FIRST_BEND_M = 8;
/** The cosine of the angle beyond which a way sets off backwards. */
const BACKWARDS = -0.5;

export interface Rider extends LatLon {
  /** Clockwise from north. */
  readonly headingDeg?: number;
}

export interface Way {
  readonly steps: readonly Step[];
  readonly turnsRound: boolean;
  readonly costM: number;
}

/** A way for a rider who is under way. If it is worth turning round for, its first cue says so. */
export async function wayTo(
  network: Network,
  rider: Rider,
  goal: LatLon,
  options: PlanOptions,
): Promise<PlannedRoute> {
  return routeOfWay(network, rider, await bestWay(network, rider, goal, options), options);
}

export async function bestWay(
  network: Network,
  rider: Rider,
  goal: LatLon,
  options: PlanOptions,
): Promise<Way> {
  const direct = wayOf(rider, await planLeg(network, rider, goal, options));
  if (!direct.turnsRound) return direct;
  const [behind] = direct.steps;
  const closeBehind = (tile: LoadedTile, costs: Float32Array): Float32Array =>
    tile === behind.tile ? costs.slice().fill(Infinity, behind.half, behind.half + 1) : costs;
  const leg = await planLeg(network, rider, goal, options, closeBehind).catch(nullIfNoRoute);
  const onwards = leg && wayOf(rider, leg);
  return onwards && onwards.costM < direct.costM ? onwards : direct;
}

function wayOf({ headingDeg }: Rider, { steps }: Pick<Way, 'steps'>): Way {
  const [start, ...rest] = positionsOfLeg({ steps: steps.slice(0, 3) });
  const bend = rest.find((position) => distanceBetweenM(start, position) >= FIRST_BEND_M);
  const turnsRound =
    headingDeg !== undefined &&
    bend !== undefined &&
    Math.cos(headingOf(start, bend) - headingDeg * RADIANS_PER_DEGREE) < BACKWARDS;
  const lengthM = steps.reduce((sum, step) => sum + lengthOfStepM(step), 0);
  return { steps, turnsRound, costM: lengthM + (turnsRound ? TURNING_ROUND_M : 0) };
}

async function routeOfWay(
  network: Network,
  { lat, lon }: Rider,
  { steps, turnsRound }: Way,
  options: PlanOptions,
): Promise<PlannedRoute> {
  const route = await routeOf([{ steps }], network.source, options);
  const turnRound: TurnCue = { kind: 'u-turn', lat, lon, atM: FIRST_BEND_M, street: null, then: null };
  return turnsRound
    ? { ...route, cues: [turnRound, ...route.cues.filter(({ atM }) => atM > turnRound.atM)] }
    : route;
}
