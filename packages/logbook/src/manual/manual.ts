import { MINUTE_MS } from '@bike/core/time/durations';
import type { Context } from '../context.ts';
import { RiderError } from '../errors.ts';
import { ridesDuring } from '../import/duplicates.ts';
import { whyUncounted } from '../overview/counting.ts';
import { defaultTripName } from '../places/default-name.ts';
import { planWithTrack } from '../repair/plans.ts';
import type { Repairs } from '../repair/repair.ts';
import type { Trip, TripEdit } from '../trips/trip.ts';
import { entryProblems, trackOf } from './entry.ts';
import type { Entry } from './entry.ts';

/** Rides entered by hand. They count in totals, and have no places, speeds or profile to show. */
export interface ManualRides {
  /** A ride in the totals at the entry's time. With `correctedId`, only one that this trip did not overlap already. */
  twinOf(entry: Entry, correctedId?: string): Promise<Trip | null>;
  /** Without a name, it is named by its date. */
  enter(entry: Entry, labels?: TripEdit): Promise<Trip>;
  /** As a repair: a new trip takes its place, and the original goes to Recently deleted. */
  correct(tripId: string, entry: Entry): Promise<Trip>;
}

type Times = Pick<Trip, 'startedAtMs' | 'endedAtMs'>;

/** A typed time is no finer than a minute. */
const overlap = (a: Times, b: Times): boolean =>
  Math.min(a.endedAtMs, b.endedAtMs) - Math.max(a.startedAtMs, b.startedAtMs) >= MINUTE_MS;

export function createManualRides({ db, trips, clock, locale }: Context, repair: Repairs): ManualRides {
  function check(entry: Entry): void {
    const problem = Object.values(entryProblems(entry, clock.nowMs())).at(0);
    if (problem) throw new RiderError(problem);
  }
  const nameOf = (startedAtMs: number, timeZone: string): string =>
    defaultTripName(null, startedAtMs, timeZone, locale());

  return {
    async twinOf({ startedAtMs, movingS }, correctedId) {
      const times = { startedAtMs, endedAtMs: startedAtMs + 1000 * movingS };
      const original = correctedId === undefined ? null : await trips.get(correctedId);
      const isTwin = (trip: Trip): boolean =>
        !whyUncounted(trip) && overlap(trip, times) && !(original && overlap(trip, original));
      return (await ridesDuring({ db }, startedAtMs, times.endedAtMs)).find(isTwin) ?? null;
    },
    async enter(entry, labels = {}) {
      check(entry);
      const timeZone = clock.timeZone();
      return trips.add({
        ...labels,
        name: labels.name?.trim() || nameOf(entry.startedAtMs, timeZone),
        ...{ source: 'manual', hasPlaces: false, startPlace: null, timeZone, isIndoor: entry.isIndoor },
        ride: { track: trackOf(entry), pauses: [] },
      });
    },
    async correct(tripId, entry) {
      check(entry);
      const original = await trips.whole(tripId);
      const { startedAtMs, timeZone } = original;
      const name =
        original.name === nameOf(startedAtMs, timeZone) ? nameOf(entry.startedAtMs, timeZone) : original.name;
      const track = trackOf(entry);
      const changed = { ...original, name, isIndoor: entry.isIndoor, ride: { track, pauses: [] } };
      const [trip] = await repair.apply(planWithTrack(changed, track));
      return trip;
    },
  };
}
