import { steadyHeightSteps } from '../estimate/steady-heights.ts';
import { extentOf } from '../math/extent.ts';
import type { Extent } from '../math/extent.ts';
import type { Figures, Pause, Ride } from '../track/ride.ts';
import { finish, inSteps } from '../track/steps.ts';
import type { Steps } from '../track/steps.ts';
import { distanceSteps } from '../track/survey.ts';
import type { Survey } from '../track/survey.ts';
import { segmentsOf } from '../track/track.ts';
import type { Track } from '../track/track.ts';
import { ClimbMeter } from './climb.ts';
import { topSpeedSteps } from './top-speed.ts';

export const MIN_TRIP_DISTANCE_M = 50;

export function isTooShortToSave(pointCount: number, distanceM: number): boolean {
  return pointCount < 2 || distanceM < MIN_TRIP_DISTANCE_M;
}

export function computeFigures(ride: Ride): Figures {
  return finish(figureSteps(ride));
}

/** A survey of the ride saves measuring it again. */
export function* figureSteps(ride: Ride & Partial<Pick<Survey, 'distancesM' | 'heightsM'>>): Steps<Figures> {
  const { track, pauses } = ride;
  const distancesM = ride.distancesM ?? (yield* distanceSteps(track));
  const distanceM = distancesM[track.length - 1] ?? 0;
  const times = extentOf(ride.track.timeMs);
  yield;
  const totalMs = times ? times.max - times.min : 0;
  const movingMs = times ? Math.max(totalMs - pausedMsWithin(ride.pauses, times), 0) : 0;
  const movingS = Math.round(movingMs / 1000);
  return {
    distanceM,
    totalS: Math.round(totalMs / 1000),
    movingS,
    avgSpeedMps: movingS > 0 ? distanceM / movingS : 0,
    maxSpeedMps: yield* topSpeedSteps({ track, distancesM }, pauses),
    ...(yield* measureElevation(track, ride.heightsM ?? (yield* steadyHeightSteps(track)))),
  };
}

function pausedMsWithin(pauses: readonly Pause[], times: Extent): number {
  return pauses.reduce(
    (sum, { startMs, endMs }) => sum + Math.max(Math.min(endMs, times.max) - Math.max(startMs, times.min), 0),
    0,
  );
}

function* measureElevation(
  track: Track,
  elevM: Float64Array | null,
): Steps<Pick<Figures, 'elevGainM' | 'elevLossM' | 'minElevM' | 'maxElevM'>> {
  const extent = extentOf(elevM);
  if (!elevM || !extent) return { elevGainM: null, elevLossM: null, minElevM: null, maxElevM: null };
  yield;
  const climb = new ClimbMeter();
  for (const segment of segmentsOf(track)) {
    yield* inSteps(segment, (from, to) => {
      for (let i = from; i < to; i++) climb.add(elevM[i]);
    });
    climb.endSegment();
  }
  return { elevGainM: climb.gainM, elevLossM: climb.lossM, minElevM: extent.min, maxElevM: extent.max };
}
