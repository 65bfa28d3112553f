import { inSteps } from '../track/steps.ts';
import type { Steps } from '../track/steps.ts';

export const BEST_DURATIONS_S = [5, 15, 30, 60, 120, 300, 600, 1200, 1800, 3600, 7200] as const;

export interface PowerBest {
  readonly durationS: number;
  readonly powerW: number;
}

/** The highest mean power for each duration that the ride lasted. */
export function* powerBestSteps(secondsW: readonly number[]): Steps<PowerBest[]> {
  const workJ = new Float64Array(secondsW.length + 1);
  yield* inSteps({ start: 0, end: secondsW.length }, (start, end) => {
    for (let i = start; i < end; i++) workJ[i + 1] = workJ[i] + secondsW[i];
  });
  const bests: PowerBest[] = [];
  for (const durationS of BEST_DURATIONS_S) {
    let mostJ = 0;
    yield* inSteps({ start: durationS, end: workJ.length }, (start, end) => {
      for (let i = start; i < end; i++) {
        const hereJ = workJ[i] - workJ[i - durationS];
        if (hereJ > mostJ) mostJ = hereJ;
      }
    });
    if (mostJ > 0) bests.push({ durationS, powerW: mostJ / durationS });
  }
  return bests;
}
