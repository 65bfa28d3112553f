import { meanSteps } from '../estimate/moving-mean.ts';
import { finish } from '../track/steps.ts';

/** Terrain has a value every 30 to 90 m, and a road cuts through what lies between. */
const ROAD_EVENS_OUT_M = 200;
/** The ground at a tunnel's mouth is already the hillside. */
const MOUTH_M = 40;

export interface Span {
  readonly fromM: number;
  readonly toM: number;
}

/** A road's heights from those of the ground along it. Over `offGround` spans, its bridges and tunnels in order, it runs straight. */
export function terrainHeightsM(
  groundM: Float64Array,
  distancesM: Float64Array,
  offGround: readonly Span[],
): Float64Array {
  const heightsM = groundM.slice();
  const last = heightsM.length - 1;
  let [before, after] = [0, 0];
  for (const { fromM, toM } of offGround) {
    if (distancesM[after] < fromM - MOUTH_M) before = after;
    while (before < last && distancesM[before + 1] <= fromM - MOUTH_M) before++;
    while (after < last && distancesM[after] < toM + MOUTH_M) after++;
    const slope = (groundM[after] - groundM[before]) / (distancesM[after] - distancesM[before]);
    for (let i = before + 1; i < after; i++)
      heightsM[i] = groundM[before] + slope * (distancesM[i] - distancesM[before]);
  }
  return finish(meanSteps(heightsM, distancesM, ROAD_EVENS_OUT_M));
}
