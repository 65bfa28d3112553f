import { fractionalIndexOf, interpolate } from '../track/interpolation.ts';
import type { Survey } from '../track/survey.ts';

/** A longer tour is split every 5, 25, ... units, which keeps the list readable and the digest small. */
const MOST_SPLITS = 300;
/** A last stretch shorter than this joins the split before it. */
const SHORTEST_SPLIT_M = 20;

export interface Split {
  readonly fromM: number;
  readonly toM: number;
  readonly movingS: number | null;
  readonly elevChangeM: number | null;
}

/** One split for each `unitM` ridden, and one for the rest. */
export function splitsOf({ track, distancesM, movingS }: Survey, unitM: number): Split[] {
  const distanceM = distancesM[distancesM.length - 1];
  let lengthM = unitM;
  while (distanceM / lengthM > MOST_SPLITS) lengthM *= 5;
  const count = Math.max(1, Math.ceil((distanceM - SHORTEST_SPLIT_M) / lengthM));

  return Array.from({ length: count }, (_, i) => {
    const fromM = i * lengthM;
    const toM = i === count - 1 ? distanceM : (i + 1) * lengthM;
    const changeIn = (column: Float64Array | null): number | null => {
      const at = (m: number): number =>
        column ? interpolate(column, fractionalIndexOf(distancesM, m)) : NaN;
      const change = at(toM) - at(fromM);
      return Number.isNaN(change) ? null : change;
    };
    return { fromM, toM, movingS: changeIn(movingS) || null, elevChangeM: changeIn(track.elevM) };
  });
}

export function splitSpeedMps({ fromM, toM, movingS }: Split): number | null {
  return movingS === null ? null : (toM - fromM) / movingS;
}
