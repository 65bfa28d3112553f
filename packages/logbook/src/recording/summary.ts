import { computeFigures, isTooShortToSave } from '@bike/core/figures/figures';
import { pointAt } from '@bike/core/track/track';
import type { Figures, Ride } from '@bike/core/track/ride';
import type { Context } from '../context.ts';
import { lastRecordedBike } from '../trips/bikes.ts';
import { defaultTripName, placeLabelAt } from '../places/default-name.ts';
import type { PreparedTrip } from '../trips/prepare.ts';
import type { ActiveRide } from './active-ride.ts';
import type { DemoWords } from './ports.ts';
import type { Session } from './schema.ts';

type NamingContext = Context & { readonly demoWords: DemoWords | null };

/** What Stop shows before the ride is saved. */
export interface RideSummary {
  readonly figures: Figures;
  readonly isTooShort: boolean;
  readonly defaultName: string;
}

export async function summariseRide(
  ride: Ride,
  { startedAtMs, timeZone, isDemo }: Session,
  { placeNamer, locale, demoWords }: NamingContext,
): Promise<RideSummary> {
  const figures = computeFigures(ride);
  const isTooShort = isTooShortToSave(ride.track.length, figures.distanceM);
  const place =
    isDemo && demoWords
      ? demoWords.place
      : isTooShort
        ? null
        : await placeLabelAt(placeNamer, pointAt(ride.track, 0));
  return { figures, isTooShort, defaultName: defaultTripName(place, startedAtMs, timeZone, locale) };
}

/** Null for a ride that is too short to save. */
export async function prepareRecordedTrip(
  active: ActiveRide,
  { name, followedTripId }: { readonly name?: string; readonly followedTripId: string | null },
  context: NamingContext,
): Promise<PreparedTrip | null> {
  const { session } = active.journal;
  const ride = await active.finished();
  const { isTooShort, defaultName } = await summariseRide(ride, session, context);
  if (isTooShort) return null;
  const { tripId: id, timeZone } = session;
  return context.trips.prepare({
    id,
    name: name ?? defaultName,
    source: 'recorded',
    bike: await lastRecordedBike(context.db.read),
    timeZone,
    followedTripId,
    ride,
  });
}
