import type { Ride } from '../track/ride.ts';
import type { Steps } from '../track/steps.ts';
import { recordedHeightSteps } from './barometer.ts';
import { smoothPositionSteps } from './smooth-positions.ts';

/** A finished recording as it is saved: the best estimate of its positions and heights, without the raw readings. */
export function* refineSteps({ track, pauses }: Ride): Steps<Ride> {
  const elevM = yield* recordedHeightSteps(track);
  const smoothed = yield* smoothPositionSteps(track);
  return { track: { ...smoothed, elevM, verticalAccuracyM: null, pressureHPa: null }, pauses };
}
