import { terrainHeightSteps } from '@bike/core/terrain/profile';
import { Terrain } from '@bike/core/terrain/terrain';
import type { TerrainTiles } from '@bike/core/terrain/terrain';
import { finishPaced } from '@bike/core/track/steps';
import { distanceSteps } from '@bike/core/track/survey';
import { positionOf, segmentsOf } from '@bike/core/track/track';
import type { Track } from '@bike/core/track/track';
import { matchLine } from './match.ts';
import { Network } from './network.ts';
import type { MapSource } from './network.ts';
import type { PlanOptions } from './plan.ts';

const POINTS_AT_A_TIME = 2_000;

/**
 * The heights of any line from the terrain, straight across its bridges and tunnels. Null where a tile under it is
 * missing or damaged, also one of the map, without which a bridge would become a valley.
 */
export async function heightsAlong(
  track: Track,
  tiles: { readonly map: MapSource['tile']; readonly terrain: TerrainTiles },
  options: Omit<PlanOptions, 'profile'>,
): Promise<Float64Array | null> {
  const { pace } = options;
  const terrain = new Terrain(tiles.terrain);
  const network = new Network({ tile: tiles.map });
  const heightsM = new Float64Array(track.length);
  for (let start = 0; start < track.length; start += POINTS_AT_A_TIME) {
    const length = Math.min(POINTS_AT_A_TIME, track.length - start);
    const positions = Array.from({ length }, (_, i) => positionOf(track, start + i));
    const groundM = await terrain.heightsM(positions, pace);
    if (groundM.some(Number.isNaN)) return null;
    heightsM.set(groundM, start);
  }
  const distancesM = await finishPaced(distanceSteps(track), pace);
  const { sections, isWhole } = await matchLine(network, { track, distancesM }, options);
  if (!isWhole) return null;
  // A segment may begin on another mountain, so no mean reaches into the next.
  for (const { start, end } of segmentsOf(track)) {
    const alongM = distancesM.subarray(start, end);
    const spans = sections.filter(
      ({ isOffGround, fromM, toM }) => isOffGround && toM > alongM[0] && fromM < distancesM[end - 1],
    );
    heightsM.set(
      await finishPaced(terrainHeightSteps(heightsM.subarray(start, end), alongM, spans), pace),
      start,
    );
  }
  return heightsM;
}
