import type { TileGraph } from '../graph/tile-graph.ts';
import type { Surface, WayTraits } from '../graph/ways.ts';
import type { Profile } from '../profiles.ts';

/** Beyond this a climb counts double. */
const STEEP = 0.07;

export interface Rules {
  readonly profile: Profile;
  /** Roundabouts then run clockwise. */
  readonly drivesOnLeft: boolean;
}

/** Most tracks and paths are not tagged with their surface, and are unpaved. */
export function likelySurfaceOf({ surface, kind }: WayTraits): Surface {
  if (surface !== 'unknown') return surface;
  return kind === 'track' || kind === 'path'
    ? 'unpaved'
    : kind === 'service' || kind === 'footway'
      ? 'unknown'
      : 'paved';
}

export function traitsOf({ traits, traitsIndex }: TileGraph, half: number): WayTraits {
  return traits[traitsIndex[half >> 1]];
}

/** How a half can be taken. Nobody is sent the wrong way round a ring, not even on foot. */
export function passageOf(graph: TileGraph, half: number, drivesOnLeft: boolean): 'ride' | 'walk' | 'none' {
  const { oneWay, isWalk, kind } = traitsOf(graph, half);
  const direction = half & 1 ? -1 : 1;
  const sense = graph.ringSense[half >> 1] * direction;
  const isWrongWay = oneWay === 0 ? sense === (drivesOnLeft ? 1 : -1) : oneWay !== direction;
  if (isWrongWay && (sense !== 0 || kind === 'trunk')) return 'none';
  return isWrongWay || isWalk ? 'walk' : 'ride';
}

/** For each half. `heightsM` has the ground's height at each node, where it is known. */
export function costsOf(
  graph: TileGraph,
  heightsM: Float32Array | null,
  { profile, drivesOnLeft }: Rules,
): Float32Array {
  const { target, lengthM, traits, traitsIndex } = graph;
  const factors = traits.map((each) => profile.kinds[each.kind] * profile.surfaces[likelySurfaceOf(each)]);
  const costs = new Float32Array(target.length);
  for (let half = 0; half < costs.length; half++) {
    const edge = half >> 1;
    const passage = passageOf(graph, half, drivesOnLeft);
    const riseM =
      heightsM && !traits[traitsIndex[edge]].isOffGround
        ? heightsM[target[half]] - heightsM[target[half ^ 1]]
        : 0;
    const climbM = riseM > 0 ? riseM + Math.max(riseM - STEEP * lengthM[edge], 0) : 0;
    const factor = passage === 'none' ? Infinity : passage === 'walk' ? profile.walking : 1;
    costs[half] = lengthM[edge] * factors[traitsIndex[edge]] * factor + climbM * profile.climbM;
  }
  return costs;
}
