import { spikeSteps } from '../estimate/spikes.ts';
import { steadyHeightSteps } from '../estimate/steady-heights.ts';
import { haversineM } from '../geo/distance.ts';
import { metresBetween } from '../geo/positions.ts';
import type { Ride } from './ride.ts';
import { significanceSteps } from './simplify.ts';
import { finish, inSteps } from './steps.ts';
import type { Steps } from './steps.ts';
import { segmentsOf } from './track.ts';
import type { Track } from './track.ts';

/** A ride with the per-point measures that several features need, so that a save computes them once. */
export interface Survey extends Ride {
  readonly distancesM: Float64Array;
  /** Without noise and placeholders. */
  readonly heightsM: Float64Array | null;
  readonly movingS: Float64Array | null;
  readonly significanceM: Float64Array;
}

/** The part of a survey that is quick to make. */
export type Measured = Pick<Survey, 'track' | 'distancesM'>;

export function surveyRide(ride: Ride): Survey {
  return finish(surveySteps(ride));
}

export function* surveySteps({ track, pauses }: Ride): Steps<Survey> {
  return {
    track,
    pauses,
    distancesM: yield* distanceSteps(track),
    heightsM: yield* steadyHeightSteps(track),
    movingS: yield* movingSteps({ track, pauses }),
    significanceM: yield* significanceSteps(track),
  };
}

/** The distance ridden up to each point. Gaps between segments and spikes add nothing. */
export function cumulativeDistancesM(track: Track): Float64Array {
  return finish(distanceSteps(track));
}

export function* distanceSteps(track: Track): Steps<Float64Array> {
  const { lat, lon } = track;
  const distancesM = new Float64Array(track.length);
  const spikes = yield* spikeSteps(track);
  let nextSpike = 0;
  const measure = (from: number, to: number): void => {
    let totalM = distancesM[from - 1];
    for (let i = from; i < to; i++)
      distancesM[i] = totalM += haversineM(lat[i - 1], lon[i - 1], lat[i], lon[i]);
  };
  for (const segment of segmentsOf(track)) {
    distancesM[segment.start] = distancesM[segment.start - 1] ?? 0;
    let start = segment.start + 1;
    for (; spikes[nextSpike]?.start < segment.end; nextSpike++) {
      const spike = spikes[nextSpike];
      yield* inSteps({ start, end: spike.start }, measure);
      // The way past the spike is spread over its points. One at an end of the segment has none.
      const before = Math.max(spike.start - 1, segment.start);
      const isInside = spike.start > segment.start && spike.end < segment.end;
      const stepM = isInside ? metresBetween(track, before, spike.end) / (spike.end - before) : 0;
      start = Math.min(spike.end + 1, segment.end);
      for (let i = before + 1; i < start; i++) distancesM[i] = distancesM[i - 1] + stepM;
    }
    yield* inSteps({ start, end: segment.end }, measure);
  }
  return distancesM;
}

/** The moving time up to each point. It stands still where times are missing or run backwards. */
export function cumulativeMovingS(ride: Ride): Float64Array | null {
  return finish(movingSteps(ride));
}

export function* movingSteps({ track, pauses }: Ride): Steps<Float64Array | null> {
  const { timeMs } = track;
  if (!timeMs) return null;
  const movingS = new Float64Array(track.length);
  let movingMs = 0;
  let latestMs = timeMs.find((time) => !Number.isNaN(time)) ?? NaN;
  let firstOpenPause = 0;
  yield* inSteps({ start: 0, end: track.length }, (start, end) => {
    for (let i = start; i < end; i++) {
      const nowMs = timeMs[i];
      if (nowMs > latestMs) {
        movingMs += nowMs - latestMs;
        for (let p = firstOpenPause; p < pauses.length && pauses[p].startMs < nowMs; p++) {
          const { startMs, endMs } = pauses[p];
          movingMs -= Math.max(0, Math.min(endMs, nowMs) - Math.max(startMs, latestMs));
          if (endMs <= nowMs) firstOpenPause = p + 1;
        }
        latestMs = nowMs;
      }
      movingS[i] = movingMs / 1000;
    }
  });
  return movingS;
}
