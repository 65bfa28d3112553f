import { addDays } from '@bike/core/calendar/days';
import type { Segments } from '../segments/segments.ts';
import type { Training } from '../training/training.ts';
import type { Trip } from '../trips/trip.ts';

export interface Analysis {
  readonly segments: Segments;
  readonly training: Training;
}

type Finder<Fact> = (analysis: Analysis, trip: Trip) => Promise<Fact | null>;

const LEAST_ATTEMPTS = 3;
/** The longer the effort, the more a record says. */
const NAMED_DURATIONS_S = [3600, 1200, 300, 60];

/** It does not wait for a segment or climb that older rides are still to be timed on. */
export const fastestOnCourse: Finder<{
  kind: 'fastest-on-segment';
  name: string | null;
  attempts: number;
}> = async ({ segments }, { id }) => {
  const ride = await segments.ofTrip(id);
  const climbs = ride.climbs.flatMap(({ effort }) => (effort ? [{ ...effort, name: null }] : []));
  const won = [...ride.segments, ...climbs].find(
    ({ rank, attempts }) => rank === 1 && attempts >= LEAST_ATTEMPTS,
  );
  return won ? { kind: 'fastest-on-segment', name: won.name, attempts: won.attempts } : null;
};

export const powerRecord: Finder<{ kind: 'power-record'; durationS: number; powerW: number }> = async (
  { training },
  { id, localDate },
) => {
  const before = await training.powerCurve({ from: '0000-01-01', to: addDays(localDate, -1) });
  const records = await training.powerCurve();
  for (const durationS of NAMED_DURATIONS_S) {
    const record = records.find((each) => each.durationS === durationS && each.tripId === id);
    if (record && before.some((each) => each.durationS === durationS))
      return { kind: 'power-record', durationS, powerW: record.powerW };
  }
  return null;
};
