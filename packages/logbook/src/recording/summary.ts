import { isTooShortToSave } from '@bike/core/figures/figures';
import type { Totals } from '@bike/core/recorder/recorder';
import type { Until } from '@bike/core/recorder/stage';
import { fractionalIndexOf } from '@bike/core/track/interpolation';
import { lapsWithin } from '@bike/core/track/marks';
import { positionOf } from '@bike/core/track/track';
import { destinationOf, openPlaces } from '../commutes/places.ts';
import type { Ends } from '../commutes/places.ts';
import type { Context } from '../context.ts';
import { bikeForNewRide } from '../garage/shelves.ts';
import { pacer } from '../pace.ts';
import { defaultTripName, placeLabelAt } from '../places/default-name.ts';
import type { PreparedTrip } from '../trips/prepare.ts';
import { SHORTEST_WORKOUT_S } from '../trips/too-short.ts';
import type { Trip } from '../trips/trip.ts';
import type { ActiveRide } from './active-ride.ts';
import type { DemoWords } from './ports.ts';
import type { RideLabels } from './schema.ts';

type NamingContext = Context & { readonly demoWords: () => DemoWords | null };

interface Outcome {
  readonly figures: Totals;
  readonly isTooShort: boolean;
}

/** What Stop shows before the ride is saved: the ride up to Stop. */
export interface RideSummary extends Outcome {
  readonly defaultName: string;
  /** As the rider has chosen them, and otherwise as the app suggests. */
  readonly labels: RideLabels;
  /** The ride up to now, if the rider has ridden on since Stop. */
  readonly withRidingSince: Outcome | null;
}

export async function summariseRide(active: ActiveRide, context: NamingContext): Promise<RideSummary> {
  const { name, bike, tags, notes } = await suggestionFor(active, context);
  return {
    ...(await outcomeOf(active, 'stop')),
    withRidingSince: active.hasRiddenSinceStop() ? await outcomeOf(active, 'now') : null,
    defaultName: name,
    labels: { bike, tags, notes },
  };
}

/** Null for a ride that is too short to save. */
export async function prepareRecordedTrip(
  active: ActiveRide,
  { name, until, followedTripId }: { name?: string; until: Until; followedTripId: string | null },
  context: NamingContext,
): Promise<PreparedTrip | null> {
  if ((await outcomeOf(active, until)).isTooShort) return null;
  const { tripId: id, timeZone, isDemo } = active.journal.session;
  const rest = pacer();
  const ride = await active.course.finished(until, rest);
  const suggested = await suggestionFor(active, context);
  const draft = {
    ...suggested,
    ...{ id, timeZone, followedTripId },
    name: name ?? suggested.name,
    source: 'recorded' as const,
    inTotals: !isDemo,
    ...(active.course.progress().isIndoor && { isIndoor: true, hasPlaces: false, startPlace: null }),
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

async function suggestionFor(
  active: ActiveRide,
  context: NamingContext,
): Promise<RideLabels & Pick<Trip, 'name' | 'filing'>> {
  const formerName = await defaultNameOf(active, context);
  const { riddenBike } = context.settings.current();
  const to = destinationOf(openPlaces(context.settings).list(), endsAtStop(active));
  return {
    name: to?.rideName ?? formerName,
    filing: to && { name: to.rideName, formerName, tag: to.tag },
    bike:
      riddenBike?.rideId === active.journal.session.tripId ? riddenBike.name : await bikeForNewRide(context),
    tags: to ? [to.tag] : [],
    notes: '',
    ...active.journal.session.draftLabels,
  };
}

/** The name was offered for the ride up to Stop. If more is saved, its filing lets that name be taken back. */
function endsAtStop({ course }: ActiveRide): Ends {
  const { track, stop } = course.progress();
  const { lat, lon, timeMs, length } = track;
  const last = stop && timeMs ? Math.floor(fractionalIndexOf(timeMs, stop.atMs)) : length - 1;
  return { startLat: lat[0], startLon: lon[0], endLat: lat[last], endLon: lon[last] };
}

async function defaultNameOf(
  { journal, course }: ActiveRide,
  { placeNamer, locale, demoWords }: NamingContext,
): Promise<string> {
  const { startedAtMs, timeZone, isDemo } = journal.session;
  const { track, isIndoor } = course.progress();
  const demo = isDemo && demoWords();
  const place = demo
    ? demo.place
    : track.length > 0 && !isIndoor
      ? await placeLabelAt(placeNamer, positionOf(track, 0))
      : null;
  return defaultTripName(place, track.timeMs?.[0] ?? startedAtMs, timeZone, locale());
}
