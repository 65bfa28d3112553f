import type { Pace } from '@bike/core/pace';
import type { HalfRef } from '../network.ts';
import { traitsOf } from '../search/costs.ts';
import type { Step } from '../search/search.ts';
import { nameOf } from '../search/step-shape.ts';
import { positionOfSpot } from '../tiles.ts';
import { withCloseTurnsJoined } from './close-turns.ts';
import { roundaboutAt } from './roundabouts.ts';
import { turnOf } from './turn-cue.ts';
import type { NamedManoeuvre, TurnCue } from './turn-cue.ts';
import { MAIN_ROAD_RANK, ONE_JUNCTION_M, rankOf, signed, WayAlong } from './way-along.ts';

const LEAST_TURN_DEGREES = 35;
const FORK_DEGREES = 40;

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

/** The junction from the start of step `first` to that of `last`. */
function manoeuvreAt(way: WayAlong, first: number, last: number): NamedManoeuvre | null {
  const [before, after] = [way.stepNear(first, -1), way.stepNear(last, 1)];
  const inward = way.directionAt(first, -1) + 180;
  const degrees = signed(way.directionAt(last, 1) - inward);
  const branches: HalfRef[] = [];
  for (let step = first; step <= last; step++) branches.push(...way.branchesBefore(step));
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

function isRoad({ tile, half }: HalfRef): boolean {
  return !['cycleway', 'path', 'footway', 'track', 'steps'].includes(traitsOf(tile.graph, half).kind);
}
