import { haversineM } from '../geo/distance.ts';
import type { Ride } from './ride.ts';
import { significanceSteps } from './simplify.ts';
import { finish, inSteps } from './steps.ts';
import type { Steps } from './steps.ts';
import { segmentsOf } from './track.ts';
import type { Track } from './track.ts';

/** A ride with the per-point measures that several features need, so that a save computes them once. */
export interface Survey extends Ride {
  readonly distancesM: Float64Array;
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
    movingS: yield* movingSteps({ track, pauses }),
    significanceM: yield* significanceSteps(track),
  };
}

/** The distance ridden up to each point. Gaps between segments add nothing. */
export function cumulativeDistancesM(track: Track): Float64Array {
  return finish(distanceSteps(track));
}

export function* distanceSteps(track: Track): Steps<Float64Array> {
  const { lat, lon } = track;
  const distancesM = new Float64Array(track.length);
  for (const { start, end } of segmentsOf(track)) {
    distancesM[start] = distancesM[start - 1] ?? 0;
    yield* inSteps({ start: start + 1, end }, (from, to) => {
      let totalM = distancesM[from - 1];
      for (let i = from; i < to; i++)
        distancesM[i] = totalM += haversineM(lat[i - 1], lon[i - 1], lat[i], lon[i]);
    });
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
