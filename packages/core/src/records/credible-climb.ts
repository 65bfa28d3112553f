import { ClimbMeter } from '../figures/climb.ts';
import { inSteps } from '../track/steps.ts';
import type { Steps } from '../track/steps.ts';
import type { Survey } from '../track/survey.ts';
import { segmentsOf } from '../track/track.ts';
import type { IndexRange } from '../track/track.ts';

/** No road rises by more than this between two points, plus half of the distance between them. */
const LARGEST_STEP_M = 20;
const STEEPEST_GRADE = 0.5;

/** The elevation gain in metres, without the altimeter's jumps and the points of `skipped`. */
export function* credibleClimbSteps(
  { track, distancesM, heightsM: elevM }: Pick<Survey, 'track' | 'distancesM' | 'heightsM'>,
  skipped: readonly IndexRange[],
): Steps<number> {
  if (!elevM) return 0;
  const isSkipped = new Uint8Array(track.length);
  for (const { start, end } of skipped) isSkipped.fill(1, start, end);
  const climb = new ClimbMeter();
  for (const segment of segmentsOf(track)) {
    let previous = -1;
    let jumpedM = 0;
    yield* inSteps(segment, (start, end) => {
      for (let i = start; i < end; i++) {
        if (isSkipped[i] || elevM[i] !== elevM[i]) continue;
        if (previous >= 0) {
          const riseM = elevM[i] - elevM[previous];
          const limitM = LARGEST_STEP_M + STEEPEST_GRADE * (distancesM[i] - distancesM[previous]);
          if (riseM > limitM || riseM < -limitM || isSkipped[i - 1]) jumpedM += riseM;
        }
        climb.add(elevM[i] - jumpedM);
        previous = i;
      }
    });
    climb.endSegment();
  }
  return climb.gainM;
}
