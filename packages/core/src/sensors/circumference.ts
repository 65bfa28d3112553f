import { medianOf } from '../math/median.ts';

/** A 700 × 25 tyre. */
export const USUAL_CIRCUMFERENCE_M = 2.105;
/** From a 12-inch wheel to a 36-inch one. */
export const CIRCUMFERENCES_M = { min: 0.9, max: 2.9 } as const;

const FIXES_TO_LEARN = 120;
const LEAST_SPEED_MPS = 3;
const WORST_ACCURACY_M = 15;
/** Where half the fixes differ from the median by more than this share, receiver and wheel tell of different things. */
const MOST_SCATTER = 0.05;

/** Compares a wheel with the receiver. The median passes over braking, skids and poor fixes. */
export class CircumferenceLearner {
  private readonly measuredM: number[] = [];

  /** Gives the circumference each time that enough fixes agree on it. */
  see(speedMps: number, accuracyM: number | null, revolutionsPerS: number): number | null {
    const metres = speedMps / revolutionsPerS;
    const isTelling = speedMps >= LEAST_SPEED_MPS && (accuracyM ?? 0) <= WORST_ACCURACY_M;
    if (!isTelling || !(metres >= CIRCUMFERENCES_M.min && metres <= CIRCUMFERENCES_M.max)) return null;
    if (this.measuredM.push(metres) < FIXES_TO_LEARN) return null;
    const measuredM = Float64Array.from(this.measuredM.splice(0));
    const medianM = medianOf(measuredM);
    return medianOf(measuredM.map((each) => Math.abs(each / medianM - 1))) <= MOST_SCATTER ? medianM : null;
  }
}
