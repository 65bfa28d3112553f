import type { HalfRef } from '../network.ts';
import { nameOf } from '../search/step-shape.ts';
import { turnOf } from './turn-cue.ts';
import type { NamedManoeuvre } from './turn-cue.ts';
import { isRing, LEAST_RING_M, leavingOf, rankOf, RANKS, signed } from './way-along.ts';
import type { WayAlong } from './way-along.ts';

/** The ring that is entered with step `first` and left with step `last`. */
export function roundaboutAt(way: WayAlong, first: number, last: number): NamedManoeuvre {
  const street = nameOf(way.stepNear(last, 1));
  if (way.canRide(way.steps[first])) return { kind: 'roundabout', exit: exitAlong(way, first, last), street };
  // A line that is followed in reverse goes the wrong way round, and its rider does not.
  const exit = exitTheOtherWay(way, first, last);
  if (exit !== null) return { kind: 'roundabout', exit, street };
  return { kind: turnOf(signed(way.directionAt(last, 1) - way.directionAt(first, -1) - 180)), street };
}

function isExit(way: WayAlong, ring: HalfRef, branch: HalfRef): boolean {
  return !isRing(branch) && way.canRide(branch) && rankOf(branch) >= Math.min(rankOf(ring), RANKS.minor);
}

/** Null where the ring cannot be followed round, as when it leaves the tile. */
function exitTheOtherWay(way: WayAlong, first: number, last: number): number | null {
  const [entry, exit] = [way.steps[first], way.steps[last]];
  const { target, lengthM } = entry.tile.graph;
  if (exit.tile !== entry.tile) return null;
  let [node, count, sinceExitM] = [target[entry.half ^ 1], 0, 0];
  for (const passed = new Set<number>(); !passed.has(node);) {
    passed.add(node);
    const on = leavingOf(entry.tile, node).find((branch) => isRing(branch) && way.canRide(branch));
    if (!on) return null;
    [node, sinceExitM] = [target[on.half], sinceExitM + lengthM[on.half >> 1]];
    if (sinceExitM > LEAST_RING_M && leavingOf(entry.tile, node).some((branch) => isExit(way, entry, branch)))
      [count, sinceExitM] = [count + 1, 0];
    else if (node === target[exit.half ^ 1] && rankOf(exit) < Math.min(rankOf(entry), RANKS.minor)) count++;
    if (node === target[exit.half ^ 1]) return Math.max(count, 1);
  }
  return null;
}

function exitAlong(way: WayAlong, first: number, last: number): number {
  let [exit, lastExitM] = [1, way.atM[first]];
  for (let step = first + 1; step < last; step++) {
    const hasExit = way.branchesBefore(step).some((branch) => isExit(way, way.steps[first], branch));
    // The two lanes of one arm, or a road and its cycleway, are one exit.
    const isOwn = way.atM[step] - lastExitM > LEAST_RING_M && way.atM[last] - way.atM[step] > LEAST_RING_M;
    if (hasExit && isOwn) [exit, lastExitM] = [exit + 1, way.atM[step]];
  }
  return exit;
}
