import { metresBetween } from '../geo/positions.ts';
import { medianOf } from '../math/median.ts';
import type { Track } from '../track/track.ts';

const MOST_SAMPLES = 200;
const SPAN_POINTS = 4;
const RIDING_MPS = 2;
/** A wheel sensor that is set for another tyre is off by less, and any other unit by more. */
const AGREE_WITHIN = 1.4;

/** The reported speeds, unless the positions contradict them, as when km/h are written for m/s. */
export function credibleSpeedsOf(track: Track): Float64Array | null {
  const { speedMps, timeMs, length } = track;
  if (!speedMps || !timeMs) return speedMps;
  const ratios: number[] = [];
  for (let i = SPAN_POINTS; i < length; i += Math.ceil(length / MOST_SAMPLES)) {
    const measuredM = metresBetween(track, i - SPAN_POINTS, i);
    let reportedM = 0;
    for (let to = i; to > i - SPAN_POINTS; to--)
      reportedM += (speedMps[to] * (timeMs[to] - timeMs[to - 1])) / 1000;
    const isRiding = measuredM >= (RIDING_MPS * (timeMs[i] - timeMs[i - SPAN_POINTS])) / 1000;
    if (isRiding && reportedM > 0) ratios.push(reportedM / measuredM);
  }
  const ratio = medianOf(Float64Array.from(ratios));
  return ratio > AGREE_WITHIN || ratio < 1 / AGREE_WITHIN ? null : speedMps;
}
