import { metresBetween } from '../geo/positions.ts';
import { spikeSteps } from '../estimate/spikes.ts';
import { inSteps } from '../track/steps.ts';
import type { Steps } from '../track/steps.ts';
import type { Measured } from '../track/survey.ts';
import type { IndexRange } from '../track/track.ts';

/** No bicycle turns through more than a right angle at this speed. */
const TURNING_MPS = 15;

/** Spikes, and the smaller kinks that are not worth a repair but would shave seconds off a record. In order. */
export function* straySteps(ride: Measured): Steps<IndexRange[]> {
  const { distancesM } = ride;
  const { timeMs, length } = ride.track;
  const spikes = yield* spikeSteps(ride.track);
  if (!timeMs) return spikes;
  const strays: IndexRange[] = [];
  let nextSpike = 0;
  yield* inSteps({ start: 0, end: length }, (start, end) => {
    for (let i = Math.max(start, strays.at(-1)?.end ?? 0); i < end; i++) {
      if (nextSpike < spikes.length && spikes[nextSpike].start <= i) {
        strays.push(spikes[nextSpike]);
        i = spikes[nextSpike++].end - 1;
        continue;
      }
      const inM = distancesM[i] - distancesM[i - 1];
      // A quick way out for most points: under a second's ride at that speed is no kink worth finding.
      if (!(inM > TURNING_MPS)) continue;
      const outM = distancesM[i + 1] - distancesM[i];
      if (!(Math.min(inM, outM) > (TURNING_MPS * (timeMs[i + 1] - timeMs[i - 1])) / 2000)) continue;
      const bypassM = metresBetween(ride.track, i - 1, i + 1);
      if (bypassM < Math.hypot(inM, outM)) strays.push({ start: i, end: i + 1 });
    }
  });
  return strays;
}
