import { credibleSpeedsOf } from '../estimate/credible-speeds.ts';
import type { Pause } from '../track/ride.ts';
import { inSteps } from '../track/steps.ts';
import type { Steps } from '../track/steps.ts';
import type { Measured } from '../track/survey.ts';
import { segmentsOf } from '../track/track.ts';

const MEDIAN_POINTS = 5;
/** A reported speed may be this far above that of the positions around it. */
const CREDIBLE = { factor: 2, plusMps: 3, points: 3 };

/** Outside pauses. A point's speed is the reported one where that is credible, else that since the point before. */
export function* topSpeedSteps({ track, distancesM }: Measured, pauses: readonly Pause[]): Steps<number> {
  const { timeMs } = track;
  if (!timeMs) return 0;
  const speedMps = credibleSpeedsOf(track);
  const isBorneOut = (index: number, reportedMps: number): boolean => {
    const [from, to] = [
      Math.max(index - CREDIBLE.points, 0),
      Math.min(index + CREDIBLE.points, track.length - 1),
    ];
    const nearbyMps = ((distancesM[to] - distancesM[from]) * 1000) / (timeMs[to] - timeMs[from]);
    return reportedMps < CREDIBLE.factor * nearbyMps + CREDIBLE.plusMps;
  };
  const meter = new TopSpeedMeter();
  let nextPause = 0;
  let pause: Pause | undefined = pauses[0];
  for (const { start, end } of segmentsOf(track)) {
    let timed = start;
    yield* inSteps({ start: start + 1, end }, (from, to) => {
      for (let i = from; i < to; i++) {
        const nowMs = timeMs[i];
        if (nowMs !== nowMs || nowMs === timeMs[timed]) continue;
        while (pause && pause.endMs < nowMs) pause = pauses[++nextPause];
        if (nowMs > timeMs[timed] && !(pause && pause.startMs < nowMs)) {
          const measuredMps = ((distancesM[i] - distancesM[timed]) * 1000) / (nowMs - timeMs[timed]);
          // A reported 0 may mean "unknown".
          const reportedMps = speedMps ? speedMps[i] : 0;
          const isCredible =
            reportedMps > 0 && (reportedMps < measuredMps + CREDIBLE.plusMps || isBorneOut(i, reportedMps));
          meter.add(isCredible ? reportedMps : measuredMps);
        }
        timed = i;
      }
    });
  }
  return meter.topSpeedMps;
}

/** The highest 5-point median of a series of speeds. One or two wild values cannot raise it. */
export class TopSpeedMeter {
  private readonly window = new Float64Array(MEDIAN_POINTS);
  private count = 0;
  private bestMps = 0;

  add(speedMps: number): void {
    this.window[this.count++ % MEDIAN_POINTS] = speedMps;
    // A value at or under the record cannot lift the median over it, so nearly every point skips the sort.
    if (this.count === MEDIAN_POINTS || (speedMps > this.bestMps && this.count > MEDIAN_POINTS)) {
      this.bestMps = Math.max(this.bestMps, medianOf(this.window));
    }
  }

  get topSpeedMps(): number {
    if (this.count === 0 || this.count >= MEDIAN_POINTS) return this.bestMps;
    return medianOf(this.window.subarray(0, this.count));
  }
}

function medianOf(values: Float64Array): number {
  return values.slice().sort()[(values.length - 1) >> 1];
}
