import { distanceBetweenM } from '@bike/core/geo/distance';
import type { LatLon } from '@bike/core/geo/distance';
import { terrainHeightSteps } from '@bike/core/terrain/profile';
import { TrackBuilder } from '@bike/core/track/builder';
import { finishPaced } from '@bike/core/track/steps';
import type { Track } from '@bike/core/track/track';
import { findCues } from './cues/find-cues.ts';
import type { TurnCue } from './cues/turn-cue.ts';
import type { Surface, WayKind } from './graph/ways.ts';
import type { MapSource } from './network.ts';
import { searchOptionsOf } from './plan.ts';
import type { Leg, PlanOptions } from './plan.ts';
import { likelySurfaceOf, passageOf, traitsOf } from './search/costs.ts';
import type { Step } from './search/search.ts';
import { withoutSpurs } from './search/spurs.ts';
import { lengthOfStepM, spotsOf } from './search/step-shape.ts';
import { positionOfSpot } from './tiles.ts';

/** A long straight gets points in between, so that its heights have somewhere to be. */
const LONGEST_STRAIGHT_M = 60;
/** A point this far into a side street was meant to be on the junction. */
const AT_THE_JUNCTION_M = 12;
const STEPS_PER_REST = 300;

/** A part of a route that is of one sort throughout. One that was drawn straight has no kind. */
export interface Section {
  readonly fromM: number;
  readonly toM: number;
  readonly kind: WayKind | null;
  readonly surface: Surface;
  readonly isWalk: boolean;
  readonly isOffGround: boolean;
}

export interface PlannedRoute {
  /** One segment, with heights where the map has terrain. */
  readonly track: Track;
  readonly distanceM: number;
  readonly walkM: number;
  readonly sections: readonly Section[];
  readonly cues: readonly TurnCue[];
}

type Sort = Omit<Section, 'fromM' | 'toM'>;

const OFF_THE_MAP: Sort = { kind: null, surface: 'unknown', isWalk: false, isOffGround: false };

/** The line, sections and cues of legs that follow each other. */
export async function routeOf(
  legs: readonly Leg[],
  source: Pick<MapSource, 'heightsM'>,
  options: PlanOptions,
): Promise<PlannedRoute> {
  const { drivesOnLeft, pace } = searchOptionsOf(options);
  const line = new RouteLine();
  const cues: TurnCue[] = [];
  for (const run of runsOf(legs)) {
    if (!run.steps) {
      line.add(run.line, OFF_THE_MAP);
      continue;
    }
    const startsM: number[] = [];
    for (const [i, step] of run.steps.entries()) {
      const traits = traitsOf(step.tile.graph, step.half);
      const isWalk = passageOf(step.tile.graph, step.half, drivesOnLeft) !== 'ride';
      const sort = {
        kind: traits.kind,
        surface: likelySurfaceOf(traits),
        isWalk,
        isOffGround: traits.isOffGround,
      };
      startsM.push(line.add(spotsOf(step).map(positionOfSpot), sort));
      if (i % STEPS_PER_REST === 0) await pace?.();
    }
    const isRidden = (step?: Step): boolean => step !== undefined && lengthOfStepM(step) > AT_THE_JUNCTION_M;
    const [first, last] = [isRidden(run.steps[0]) ? 0 : 1, isRidden(run.steps.at(-1)) ? undefined : -1];
    for (const { step, ...cue } of await findCues(run.steps.slice(first, last), drivesOnLeft, pace))
      cues.push({ ...cue, atM: startsM[first + step] });
  }
  const { positions, distancesM, sections } = line;
  const groundM = await source.heightsM?.(positions, pace);
  const offGround = sections.filter((each) => each.isOffGround);
  const heightsM =
    groundM &&
    (await finishPaced(terrainHeightSteps(groundM, Float64Array.from(distancesM), offGround), pace));
  const builder = new TrackBuilder(positions.length);
  for (let i = 0; i < positions.length; i++) {
    builder.addPosition(positions[i].lat, positions[i].lon);
    if (heightsM) builder.set('elevM', heightsM[i]);
  }
  return {
    ...{ sections, cues, track: builder.build(), distanceM: distancesM.at(-1) ?? 0 },
    walkM: sections.reduce((sum, { isWalk, fromM, toM }) => sum + (isWalk ? toM - fromM : 0), 0),
  };
}

/** Legs on the map that follow each other become one, so that the junction at a route's own point gets its cue. */
function runsOf(legs: readonly Leg[]): Leg[] {
  const runs: Leg[] = [];
  for (const leg of legs) {
    const steps: readonly Step[] | undefined = runs.at(-1)?.steps;
    if (steps && leg.steps)
      runs[runs.length - 1] = { steps: withoutSpurs(steps.concat(leg.steps), 2 * AT_THE_JUNCTION_M) };
    else runs.push(leg);
  }
  return runs;
}

const isSameSort = (a: Sort, b: Sort): boolean =>
  a.kind === b.kind && a.surface === b.surface && a.isWalk === b.isWalk && a.isOffGround === b.isOffGround;

class RouteLine {
  readonly positions: LatLon[] = [];
  readonly distancesM: number[] = [];
  readonly sections: (Sort & { readonly fromM: number; toM: number })[] = [];

  /** Gives the distance at which the added part begins. */
  add(positions: readonly LatLon[], sort: Sort): number {
    const fromM = this.distancesM.at(-1) ?? 0;
    this.reach(positions[0]);
    const startM = this.distancesM[this.distancesM.length - 1];
    for (let i = 1; i < positions.length; i++) this.reach(positions[i]);
    const toM = this.distancesM[this.distancesM.length - 1];
    const previous = this.sections.at(-1);
    if (previous && isSameSort(previous, sort)) previous.toM = toM;
    else this.sections.push({ ...sort, fromM, toM });
    return startM;
  }

  private reach(to: LatLon): void {
    const { positions, distancesM } = this;
    const from = positions.at(-1);
    if (!from) {
      positions.push(to);
      distancesM.push(0);
      return;
    }
    const metres = distanceBetweenM(from, to);
    const [fromM, parts] = [distancesM[distancesM.length - 1], Math.ceil(metres / LONGEST_STRAIGHT_M)];
    for (let part = 1; part <= parts; part++) {
      const share = part / parts;
      positions.push(
        part === parts
          ? to
          : { lat: from.lat + share * (to.lat - from.lat), lon: from.lon + share * (to.lon - from.lon) },
      );
      distancesM.push(fromM + share * metres);
    }
  }
}
