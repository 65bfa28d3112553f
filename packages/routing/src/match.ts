import { metresBetween, nearestPointIndex } from '@bike/core/geo/positions';
import type { Measured } from '@bike/core/track/survey';
import { positionOf } from '@bike/core/track/track';
import type { TurnCue } from './cues/turn-cue.ts';
import type { LoadedTile, Network } from './network.ts';
import { searchOptionsOf } from './plan.ts';
import type { Leg, PlanOptions } from './plan.ts';
import { RouteError } from './route-error.ts';
import { routeOf } from './route.ts';
import type { PlannedRoute, Section } from './route.ts';
import { passageOf } from './search/costs.ts';
import { costsNear, FAR_M } from './search/costs-near.ts';
import { findSteps } from './search/search.ts';
import type { Step } from './search/search.ts';
import { snap } from './search/snap.ts';
import { withoutSpurs } from './search/spurs.ts';
import { lengthOfStepM } from './search/step-shape.ts';
import { spotOf, tileAt } from './tiles.ts';
import type { Spot } from './tiles.ts';

/** A line is matched in parts that go one way, so that no search can cut a loop short. */
const PART = { longestM: 1_500, shortestM: 100, leastStraightness: 0.6 };
const VERTEX_EVERY_M = 20;
const OFF_THE_MAP_M = 35;
const AGREES = { share: 0.15, plusM: 30 };
const LONGEST_SPUR_M = 40;
/** Outweighs the whole far side of a ring. */
const WRONG_WAY_FACTOR = 1_000;

interface MatchOptions extends PlanOptions {
  /** For a line that becomes a route: it may leave the line to go the right way round a ring. */
  readonly isToBeRidden?: boolean;
}

/** What the map says of a line that was not planned on it. Distances are along the line itself. */
export type Matched = Pick<PlannedRoute, 'cues' | 'sections'>;

interface Part {
  readonly first: number;
  readonly last: number;
  /** Null off the map. */
  readonly steps: readonly Step[] | null;
}

/** The line as parts that run on the map's ways and parts that do not, in turn. */
async function partsOf(network: Network, line: Measured, options: MatchOptions): Promise<Part[]> {
  const runs: Part[][] = [];
  for (let first = 0; first < line.track.length - 1;) {
    const last = endOfPart(line, first);
    network.trim();
    for (const part of await matchPart(network, line, first, last, options)) {
      const run = runs.at(-1);
      if (run && !run[0].steps === !part.steps) run.push(part);
      else runs.push([part]);
    }
    first = last;
  }
  return runs.map((run) => ({
    first: run[0].first,
    last: run[run.length - 1].last,
    steps:
      run[0].steps &&
      withoutSpurs(
        run.flatMap(({ steps }) => steps ?? []),
        LONGEST_SPUR_M,
      ),
  }));
}

/** The line on the map's ways where it runs along them, and otherwise as it is. */
export async function legsAlong(
  network: Network,
  line: Measured,
  options: Omit<PlanOptions, 'profile'>,
): Promise<Leg[]> {
  const parts = await partsOf(network, line, { ...options, profile: 'shortest', isToBeRidden: true });
  return parts.map(({ first, last, steps }) =>
    steps?.length
      ? { steps }
      : { line: Array.from({ length: last - first + 1 }, (_, i) => positionOf(line.track, first + i)) },
  );
}

/** Where the map has no way or no tile, the line gets no cues. `isWhole` says that no tile under it was missing or damaged. */
export async function matchLine(
  network: Network,
  line: Measured,
  options: Omit<PlanOptions, 'profile'>,
): Promise<Matched & { readonly isWhole: boolean }> {
  const planOptions = { ...options, profile: 'shortest' } as const;
  const cues: TurnCue[] = [];
  const sections: Section[] = [];
  let isWhole = true;
  for (const { first, last, steps } of await partsOf(network, line, planOptions)) {
    for (let i = first; !steps && isWhole && i <= last; i++)
      isWhole = !network.hasFailed(tileAt(positionOf(line.track, i)));
    if (!steps?.length) continue;
    const route = await routeOf([{ steps }], {}, planOptions);
    const [fromM, toM] = [line.distancesM[first], line.distancesM[last]];
    const scaled = (metres: number): number => fromM + (metres * (toM - fromM)) / route.distanceM;
    let passed = { index: first, atM: 0 };
    for (const cue of route.cues) {
      const index = nearestPoint(
        line,
        cue,
        passed.index,
        line.distancesM[passed.index] + (1 + AGREES.share) * (cue.atM - passed.atM) + 2 * FAR_M,
      );
      cues.push({ ...cue, atM: line.distancesM[index] });
      passed = { index, atM: cue.atM };
    }
    for (const section of route.sections)
      sections.push({ ...section, fromM: scaled(section.fromM), toM: scaled(section.toM) });
  }
  return { cues, sections, isWhole };
}

function endOfPart({ track, distancesM }: Measured, first: number): number {
  let last = first + 1;
  for (; last < track.length - 1; last++) {
    const riddenM = distancesM[last + 1] - distancesM[first];
    const turnsBack =
      riddenM > PART.shortestM && metresBetween(track, first, last + 1) < PART.leastStraightness * riddenM;
    if (riddenM > PART.longestM) break;
    if (turnsBack) return furthestFrom(track, first, last);
  }
  return last;
}

function furthestFrom(track: Measured['track'], first: number, last: number): number {
  let furthest = last;
  for (let i = last - 1; i > first; i--)
    if (metresBetween(track, first, i) > metresBetween(track, first, furthest)) furthest = i;
  return furthest;
}

/** A part that fits no way is halved, so that little is lost beside a field path that the map lacks. */
async function matchPart(
  network: Network,
  line: Measured,
  first: number,
  last: number,
  options: MatchOptions,
): Promise<Part[]> {
  const lengthM = line.distancesM[last] - line.distancesM[first];
  const steps = await stepsAlong(network, line, first, last, options).catch((error: unknown) => {
    if (error instanceof RouteError) return null;
    throw error;
  });
  const matchedM = steps?.reduce((sum, step) => sum + lengthOfStepM(step), 0) ?? NaN;
  if (steps && Math.abs(matchedM - lengthM) <= AGREES.share * lengthM + AGREES.plusM)
    return [{ first, last, steps }];
  if (lengthM < 2 * PART.shortestM || last - first < 2) return [{ first, last, steps: null }];
  const middle = (first + last) >> 1;
  return [
    ...(await matchPart(network, line, first, middle, options)),
    ...(await matchPart(network, line, middle, last, options)),
  ];
}

async function stepsAlong(
  network: Network,
  { track, distancesM }: Measured,
  first: number,
  last: number,
  options: MatchOptions,
): Promise<Step[] | null> {
  const [start, goal] = [
    await snap(network, positionOf(track, first), options.pace),
    await snap(network, positionOf(track, last), options.pace),
  ];
  if (Math.max(start.offM, goal.offM) > OFF_THE_MAP_M) return null;
  const spots: Spot[] = [];
  for (let i = first, nextM = 0; i <= last; i++) {
    if (distancesM[i] < nextM && i < last) continue;
    spots.push(spotOf(positionOf(track, i)));
    nextM = distancesM[i] + VERTEX_EVERY_M;
  }
  const isEnd = (tile: LoadedTile, edge: number): boolean =>
    [start, goal].some((end) => end.tile === tile && end.edge === edge);
  await options.pace?.();
  const search = searchOptionsOf(options);
  return findSteps(network, start, goal, {
    ...search,
    adjust(tile) {
      const costs = costsNear(tile, spots, isEnd);
      for (let half = 0; options.isToBeRidden && half < costs.length; half++)
        if (costs[half] < Infinity && passageOf(tile.graph, half, search.drivesOnLeft) === 'none')
          costs[half] *= WRONG_WAY_FACTOR;
      return costs;
    },
  });
}

function nearestPoint({ track, distancesM }: Measured, cue: TurnCue, from: number, untilM: number): number {
  let end = from;
  while (end < track.length && (distancesM[end - 1] ?? 0) <= untilM) end++;
  return nearestPointIndex(track, cue, from, end);
}
