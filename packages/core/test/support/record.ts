import { computeFigures } from '../../src/figures/figures.ts';
import { recorderOf } from '../../src/recorder/ride-log.ts';
import { RIDE_START_MS } from './rides.ts';

export const at = (second) => RIDE_START_MS + second * 1000;

/** The ride that a log gives, with its figures. */
export function record(fixes, marks = []) {
  const ride = recorderOf({ startedAtMs: RIDE_START_MS, fixes, marks }).finish();
  return { ...ride, ...computeFigures(ride), segments: ride.track.segmentStarts.length };
}
