import type { Pace } from '@bike/core/pace';
import type { WayKind } from '../graph/ways.ts';
import type { HalfRef } from '../network.ts';
import { passageOf, traitsOf } from '../search/costs.ts';
import type { Step } from '../search/search.ts';
import { lengthOfStepM, nameOf, spotAlong, spotsOf } from '../search/step-shape.ts';
import { positionOfSpot } from '../tiles.ts';
import type { Spot } from '../tiles.ts';
import { withCloseTurnsJoined } from './close-turns.ts';
import { turnOf } from './turn-cue.ts';
import type { Manoeuvre, TurnCue } from './turn-cue.ts';

/** A direction is taken over this much way, so that a kerb's kink is no turn. */
const DIRECTION_OVER_M = 20;
/** Junctions this close are one, as where a cycleway, a kerb and a road meet. */
const ONE_JUNCTION_M = 12;
const LEAST_TURN_DEGREES = 35;
const FORK_DEGREES = 40;
/** Less of a ring than this is only touched in passing. */
const LEAST_RING_M = 6;

/** How much a way looks like the one to stay on. */
const RANKS: Record<WayKind, number> = {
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
const MAIN_ROAD_RANK = 4;
const rankOf = ({ tile, half }: HalfRef): number => RANKS[traitsOf(tile.graph, half).kind];
const isRing = ({ tile, half }: HalfRef): boolean => tile.graph.ringSense[half >> 1] !== 0;

type CueAtStep = TurnCue & { readonly step: number };

/** The cues along a route's steps, each with the step at whose start it lies. A bend without a choice gets none. */
export async function findCues(
  steps: readonly Step[],
  drivesOnLeft: boolean,
  pace?: Pace,
): Promise<CueAtStep[]> {
  const way = new WayAlong(steps, drivesOnLeft);
  const cues: CueAtStep[] = [];
  for (let first = 1; first < steps.length; first++) {
    if (way.branchesBefore(first).length === 0 && !way.turnsBack(first)) continue;
    const ringEnd = way.ringEndFrom(first);
    let last = ringEnd ?? first;
    while (
      ringEnd === null &&
      last + 1 < steps.length &&
      way.atM[last + 1] - way.atM[first] < ONE_JUNCTION_M &&
      way.ringEndFrom(last + 1) === null
    )
      last++;
    const found = ringEnd === null ? manoeuvreAt(way, first, last) : roundaboutAt(way, first, last);
    if (found)
      cues.push({
        ...found,
        ...positionOfSpot(way.spots[first][0]),
        atM: way.atM[first],
        then: null,
        step: first,
      });
    if (found) await pace?.();
    first = last;
  }
  return withCloseTurnsJoined(cues);
}

type Found = Manoeuvre & { readonly street: string | null };

/** The junction from the start of step `first` to that of `last`. */
function manoeuvreAt(way: WayAlong, first: number, last: number): Found | null {
  const [before, after] = [way.stepNear(first, -1), way.stepNear(last, 1)];
  const inward = way.directionAt(first, -1) + 180;
  const degrees = signed(way.directionAt(last, 1) - inward);
  const branches = Array.from({ length: last - first + 1 }, (_, i) => way.branchesBefore(first + i)).flat();
  const street = nameOf(after);
  if (way.turnsBack(first)) return { kind: 'u-turn', street };

  const rank = Math.min(rankOf(before), rankOf(after));
  const staysOnStreet = street !== null && street === nameOf(before);
  const rivals = branches
    .filter(
      (branch) =>
        way.canRide(branch) &&
        rankOf(branch) >= (staysOnStreet || rankOf(after) >= rankOf(before) ? rank : rank - 1),
    )
    .map((branch) => ({ branch, degrees: signed(way.directionOf(branch) - inward) }));
  if (Math.abs(degrees) >= LEAST_TURN_DEGREES) {
    const isOnlyWayOn =
      rivals.length === 0 ||
      (staysOnStreet && rivals.every((rival) => Math.abs(rival.degrees) > Math.abs(degrees)));
    return isOnlyWayOn && (staysOnStreet || rankOf(before) === rankOf(after) || !branches.some(way.canRide))
      ? null
      : { kind: turnOf(degrees), street };
  }
  const fork = rivals.find(
    (rival) => Math.abs(rival.degrees) < FORK_DEGREES && rankOf(rival.branch) >= rankOf(after),
  );
  if (fork && !(staysOnStreet && Math.abs(fork.degrees) > Math.abs(degrees) + 15))
    return { kind: fork.degrees > degrees ? 'keep-left' : 'keep-right', street };
  const crossed =
    rank < MAIN_ROAD_RANK && !isRoad(before) && branches.find((branch) => rankOf(branch) >= MAIN_ROAD_RANK);
  if (crossed) return { kind: 'cross', street: nameOf(crossed) };
  // The main road bends away, and the route goes straight on.
  const leavesMainRoad =
    rankOf(before) >= MAIN_ROAD_RANK &&
    rankOf(after) < rankOf(before) &&
    rivals.some(({ branch }) => rankOf(branch) >= rankOf(before));
  return leavesMainRoad ? { kind: 'straight', street } : null;
}

function roundaboutAt(way: WayAlong, first: number, last: number): Found {
  const ringRank = Math.min(rankOf(way.steps[first]), RANKS.minor);
  let [exit, lastExitM] = [1, way.atM[first]];
  for (let step = first + 1; step < last; step++) {
    const hasExit = way
      .branchesBefore(step)
      .some((branch) => !isRing(branch) && way.canRide(branch) && rankOf(branch) >= ringRank);
    // The two lanes of one arm, or a road and its cycleway, are one exit.
    const isOwn = way.atM[step] - lastExitM > LEAST_RING_M && way.atM[last] - way.atM[step] > LEAST_RING_M;
    if (hasExit && isOwn) [exit, lastExitM] = [exit + 1, way.atM[step]];
  }
  return { kind: 'roundabout', exit, street: nameOf(way.stepNear(last, 1)) };
}

function isRoad({ tile, half }: HalfRef): boolean {
  return !['cycleway', 'path', 'footway', 'track', 'steps'].includes(traitsOf(tile.graph, half).kind);
}

function signed(degrees: number): number {
  return ((((degrees + 180) % 360) + 360) % 360) - 180;
}

function bearingOf(spots: readonly Spot[], units: number): number {
  const { spot } = spotAlong(spots, units);
  return (Math.atan2(spot.x - spots[0].x, spots[0].y - spot.y) * 180) / Math.PI;
}

/** A route's steps, and what lies at the start of each. */
class WayAlong {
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
    const { firstLeaving, leaving, target } = tile.graph;
    const node = target[half ^ 1];
    return [...leaving.subarray(firstLeaving[node], firstLeaving[node + 1])]
      .filter((other) => other !== half && other !== (before.half ^ 1))
      .map((other) => ({ tile, half: other }));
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
