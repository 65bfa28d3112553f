import type { WayKind } from '../graph/ways.ts';
import type { HalfRef } from '../network.ts';
import { passageOf, traitsOf } from '../search/costs.ts';
import type { Step } from '../search/search.ts';
import { lengthOfStepM, spotAlong, spotsOf } from '../search/step-shape.ts';
import type { Spot } from '../tiles.ts';

/** A direction is taken over this much way, so that a kerb's kink is no turn. */
const DIRECTION_OVER_M = 20;
/** Junctions this close are one, as where a cycleway, a kerb and a road meet. */
export const ONE_JUNCTION_M = 12;
/** Less of a ring than this is only touched in passing. */
export const LEAST_RING_M = 6;

/** How much a way looks like the one to stay on. */
export const RANKS: Record<WayKind, number> = {
  trunk: 5,
  primary: 5,
  secondary: 5,
  tertiary: 4,
  minor: 3,
  cycleway: 3,
  track: 2,
  service: 1,
  path: 1,
  footway: 0,
  steps: 0,
};
export const MAIN_ROAD_RANK = 4;
export const rankOf = ({ tile, half }: HalfRef): number => RANKS[traitsOf(tile.graph, half).kind];
export const isRing = ({ tile, half }: HalfRef): boolean => tile.graph.ringSense[half >> 1] !== 0;

export function leavingOf(tile: HalfRef['tile'], node: number): HalfRef[] {
  const { firstLeaving, leaving } = tile.graph;
  const halves: HalfRef[] = [];
  for (let i = firstLeaving[node]; i < firstLeaving[node + 1]; i++) halves.push({ tile, half: leaving[i] });
  return halves;
}

export function signed(degrees: number): number {
  return ((((degrees + 180) % 360) + 360) % 360) - 180;
}

function bearingOf(spots: readonly Spot[], units: number): number {
  const { spot } = spotAlong(spots, units);
  return (Math.atan2(spot.x - spots[0].x, spots[0].y - spot.y) * 180) / Math.PI;
}

/** A route's steps, and what lies at the start of each. */
export class WayAlong {
  readonly steps: readonly Step[];
  readonly spots: readonly Spot[][];
  readonly atM: number[] = [0];
  private readonly drivesOnLeft: boolean;

  constructor(steps: readonly Step[], drivesOnLeft: boolean) {
    this.steps = steps;
    this.drivesOnLeft = drivesOnLeft;
    this.spots = steps.map(spotsOf);
    steps.forEach((step, i) => this.atM.push(this.atM[i] + lengthOfStepM(step)));
  }

  readonly canRide = ({ tile, half }: HalfRef): boolean =>
    passageOf(tile.graph, half, this.drivesOnLeft) === 'ride';

  turnsBack(index: number): boolean {
    const [before, step] = [this.steps[index - 1], this.steps[index]];
    return before.tile === step.tile && before.half === (step.half ^ 1);
  }

  /** The ways that the route does not take there. */
  branchesBefore(index: number): HalfRef[] {
    const [before, { tile, half, from }] = [this.steps[index - 1], this.steps[index]];
    if (from > 0 || before.tile !== tile) return [];
    return leavingOf(tile, tile.graph.target[half ^ 1]).filter(
      (other) => other.half !== half && other.half !== (before.half ^ 1),
    );
  }

  /** If the route enters a ring with this step, the step with which it leaves. */
  ringEndFrom(first: number): number | null {
    const { steps, atM } = this;
    if (isRing(steps[first - 1])) return null;
    let end = first;
    while (end < steps.length && isRing(steps[end])) end++;
    return end < steps.length && atM[end] - atM[first] >= LEAST_RING_M ? end : null;
  }

  /** The step a little way after, or before, the start of one. */
  stepNear(index: number, direction: 1 | -1): Step {
    let near = direction > 0 ? index : index - 1;
    const farEndM = (): number => this.atM[direction > 0 ? near + 1 : near];
    while (this.steps[near + direction] && Math.abs(farEndM() - this.atM[index]) < ONE_JUNCTION_M)
      near += direction;
    return this.steps[near];
  }

  /** In degrees from north: onwards from the start of a step, or backwards. */
  directionAt(index: number, direction: 1 | -1): number {
    const spots: Spot[] = [];
    for (let i = direction > 0 ? index : index - 1; this.steps[i]; i += direction) {
      spots.push(...(direction > 0 ? this.spots[i] : [...this.spots[i]].reverse()));
      if (Math.abs(this.atM[direction > 0 ? i + 1 : i] - this.atM[index]) >= DIRECTION_OVER_M) break;
    }
    return bearingOf(spots, DIRECTION_OVER_M / this.steps[index].tile.graph.metresPerUnit);
  }

  directionOf(branch: HalfRef): number {
    return bearingOf(
      spotsOf({ ...branch, from: 0, to: 1 }),
      DIRECTION_OVER_M / branch.tile.graph.metresPerUnit,
    );
  }
}
