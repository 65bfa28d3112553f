import { isTooShortToSave } from '@bike/core/figures/figures';
import type { Totals } from '@bike/core/recorder/recorder';
import type { Until } from '@bike/core/recorder/stage';
import { lapsWithin } from '@bike/core/track/marks';
import { positionOf } from '@bike/core/track/track';
import type { Context } from '../context.ts';
import { bikeForNewRide } from '../garage/shelves.ts';
import { pacer } from '../pace.ts';
import { defaultTripName, placeLabelAt } from '../places/default-name.ts';
import type { PreparedTrip } from '../trips/prepare.ts';
import { SHORTEST_WORKOUT_S } from '../trips/too-short.ts';
import type { ActiveRide } from './active-ride.ts';
import type { DemoWords } from './ports.ts';

type NamingContext = Context & { readonly demoWords: DemoWords | null };

interface Outcome {
  readonly figures: Totals;
  readonly isTooShort: boolean;
}

/** What Stop shows before the ride is saved: the ride up to Stop. */
export interface RideSummary extends Outcome {
  readonly defaultName: string;
  /** The ride up to now, if the rider has ridden on since Stop. */
  readonly withRidingSince: Outcome | null;
}

export async function summariseRide(active: ActiveRide, context: NamingContext): Promise<RideSummary> {
  return {
    ...(await outcomeOf(active, 'stop')),
    withRidingSince: active.hasRiddenSinceStop() ? await outcomeOf(active, 'now') : null,
    defaultName: await defaultNameOf(active, context),
  };
}

/** Null for a ride that is too short to save. */
export async function prepareRecordedTrip(
  active: ActiveRide,
  { name, until, followedTripId }: { name?: string; until: Until; followedTripId: string | null },
  context: NamingContext,
): Promise<PreparedTrip | null> {
  if ((await outcomeOf(active, until)).isTooShort) return null;
  const { tripId: id, timeZone } = active.journal.session;
  const { riddenBike } = context.settings.current();
  const rest = pacer();
  const ride = await active.course.finished(until, rest);
  const draft = {
    ...{ id, timeZone, followedTripId },
    name: name ?? (await defaultNameOf(active, context)),
    source: 'recorded' as const,
    ...(active.course.progress().isIndoor && { isIndoor: true, hasPlaces: false, startPlace: null }),
    bike: riddenBike?.rideId === id ? riddenBike.name : await bikeForNewRide(context),
    ride,
    laps: lapsWithin((await active.course.ending(until)).laps, ride.track),
  };
  return context.trips.prepare(draft, rest);
}

async function outcomeOf({ course }: ActiveRide, until: Until): Promise<Outcome> {
  const { distanceM, movingS, pointCount } = await course.ending(until);
  const isTooShort = course.progress().isIndoor
    ? movingS < SHORTEST_WORKOUT_S
    : isTooShortToSave(pointCount, distanceM);
  return { figures: { distanceM, movingS }, isTooShort };
}

async function defaultNameOf(
  { journal, course }: ActiveRide,
  { placeNamer, locale, demoWords }: NamingContext,
): Promise<string> {
  const { startedAtMs, timeZone, isDemo } = journal.session;
  const { track, isIndoor } = course.progress();
  const place =
    isDemo && demoWords
      ? demoWords.place
      : track.length > 0 && !isIndoor
        ? await placeLabelAt(placeNamer, positionOf(track, 0))
        : null;
  return defaultTripName(place, track.timeMs?.[0] ?? startedAtMs, timeZone, locale);
}
