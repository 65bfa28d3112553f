import { MIN_TRIP_DISTANCE_M } from '@bike/core/figures/figures';
import { ODOMETER_LAT, odometerLon } from '@bike/core/track/odometer';
import { mapOptionalColumns } from '@bike/core/track/track';
import type { Track } from '@bike/core/track/track';
import type { EntryProblem } from '../trips/problems.ts';
import type { Trip } from '../trips/trip.ts';

/** What a rider knows of a ride that nothing recorded. */
export type Entry = Pick<Trip, 'startedAtMs' | 'distanceM' | 'movingS' | 'elevGainM' | 'isIndoor'>;

const DURATION_S = { least: 60, most: 48 * 3600 };
const MOST_SPEED_MPS = 25;
const MOST_CLIMB = { mps: 0.6, ofDistance: 0.2 };
/** Heights are averaged over five points, so the line begins and ends level. */
const LEVEL_STEPS = 5;
const STEPS = { least: 60, longestS: 30 };

/** By the figure at fault. NaN stands for one that could not be read. */
export function entryProblems(entry: Entry, nowMs: number): Partial<Record<keyof Entry, EntryProblem>> {
  const { startedAtMs, distanceM, movingS, elevGainM, isIndoor } = entry;
  const hasDuration = movingS >= DURATION_S.least && movingS <= DURATION_S.most;
  const mostClimbM = Math.min(movingS * MOST_CLIMB.mps, distanceM * MOST_CLIMB.ofDistance);
  const checks: [keyof Entry, boolean, EntryProblem['code']][] = [
    ['startedAtMs', startedAtMs >= 0 && startedAtMs <= nowMs, 'entry-date'],
    ['movingS', hasDuration, 'entry-duration'],
    ['distanceM', distanceM >= MIN_TRIP_DISTANCE_M || (isIndoor && distanceM === 0), 'entry-distance'],
    ['distanceM', !(hasDuration && distanceM / movingS > MOST_SPEED_MPS), 'entry-speed'],
    ['elevGainM', elevGainM === null || (elevGainM >= 0 && !(elevGainM > mostClimbM)), 'entry-climb'],
  ];
  return Object.fromEntries(checks.flatMap(([name, isFine, code]) => (isFine ? [] : [[name, { code }]])));
}

/** An odometer at an even pace, from which the usual rules give back the entry's figures. */
export function trackOf({ startedAtMs, distanceM, movingS, elevGainM }: Entry): Track {
  const steps = Math.max(STEPS.least, Math.ceil(movingS / STEPS.longestS));
  const column = (valueAt: (step: number) => number): Float64Array =>
    Float64Array.from({ length: steps + 1 }, (_, step) => valueAt(step));
  const climbed = (step: number): number =>
    Math.min(Math.max((step - LEVEL_STEPS) / (steps - 2 * LEVEL_STEPS), 0), 1);
  return {
    ...mapOptionalColumns(() => null),
    length: steps + 1,
    segmentStarts: [0],
    lat: column(() => ODOMETER_LAT),
    lon: column((step) => odometerLon((distanceM * step) / steps)),
    timeMs: column((step) => startedAtMs + Math.round((movingS * step) / steps) * 1000),
    elevM: elevGainM === null ? null : column((step) => elevGainM * climbed(step)),
  };
}
