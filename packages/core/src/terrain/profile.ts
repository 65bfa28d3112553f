import { meanSteps } from '../estimate/moving-mean.ts';
import type { Steps } from '../track/steps.ts';

/** Terrain has a value every 30 to 90 m, and a road cuts through what lies between. */
const ROAD_EVENS_OUT_M = 200;
/** The ground at a tunnel's mouth is already the hillside. */
const MOUTH_M = 40;

export interface Span {
  readonly fromM: number;
  readonly toM: number;
}

/** A road's heights from those of the ground along it. Over `offGround` spans, its bridges and tunnels in order, it runs straight. */
export function* terrainHeightSteps(
  groundM: Float64Array,
  distancesM: Float64Array,
  offGround: readonly Span[],
): Steps<Float64Array> {
  const heightsM = groundM.slice();
  const last = heightsM.length - 1;
  let [before, after] = [0, 0];
  for (const { fromM, toM } of offGround) {
    if (distancesM[after] < fromM - MOUTH_M) before = after;
    while (before < last && distancesM[before + 1] <= fromM - MOUTH_M) before++;
    while (after < last && distancesM[after] < toM + MOUTH_M) after++;
    const slope = (groundM[after] - groundM[before]) / (distancesM[after] - distancesM[before] || 1);
    for (let i = before + 1; i < after; i++)
      heightsM[i] = groundM[before] + slope * (distancesM[i] - distancesM[before]);
  }
  const roadM = yield* meanSteps(heightsM, distancesM, ROAD_EVENS_OUT_M);
  // At an end the mean sees only one side, which would take the foot and the top off a climb.
  const [firstOffM, lastOffM] = [0, last].map((end) => heightsM[end] - roadM[end] || 0);
  const nearness = (apartM: number): number => Math.max(1 - apartM / ROAD_EVENS_OUT_M, 0) ** 2;
  for (let i = 0; i <= last; i++)
    roadM[i] +=
      firstOffM * nearness(distancesM[i] - distancesM[0]) +
      lastOffM * nearness(distancesM[last] - distancesM[i]);
  return roadM;
}
