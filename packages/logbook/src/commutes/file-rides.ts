import { and, eq, isNotNull, isNull, not, or } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { finish } from '../derived/entries/places.ts';
import { isKept, isOutdoors, isRoute } from '../trips/conditions.ts';
import { trips as table } from '../trips/schema.ts';
import { filingChange } from './filing-change.ts';
import { destinationOf, isMisfiled, placeNear } from './places.ts';
import type { NamedPlace } from './places.ts';

export const isOnRoad = and(isKept, isOutdoors, not(isRoute), eq(table.sport, 'cycling'));

/** Brings one ride, or all, in line with the named places. */
export async function fileRides(
  { db, derived, trips, locale }: Context,
  places: readonly NamedPlace[],
  tripId?: string,
): Promise<void> {
  const isChosen = tripId === undefined ? undefined : eq(table.id, tripId);
  const { id, startLat, startLon, endLat, endLon, filing } = table;

  const awaitingRebuild = await db.read
    .select({ id, lat: startLat, lon: startLon })
    .from(table)
    .where(and(isChosen, isOnRoad, isNull(endLat)));
  // One damaged track must not hold up the others.
  for (const ride of awaitingRebuild.filter((start) => placeNear(places, start)))
    await derived.renew(ride.id, finish).catch(() => undefined);

  const rides = await db.read
    .select({ id, startLat, startLon, endLat, endLon, filing })
    .from(table)
    .where(and(isChosen, or(isOnRoad, and(isKept, isNotNull(filing)))));
  await trips.changeEach(
    rides.filter((ride) => isMisfiled(places, ride)).map((ride) => ride.id),
    async (writer, rideId) => {
      const trip = await writer.find(rideId);
      const change = trip?.deletedAtMs === null && filingChange(trip, destinationOf(places, trip), locale());
      if (change) await writer.edit(rideId, change);
    },
  );
}
