import type { PlannedRoute } from '@bike/routing/route';
import lookUpTimeZone from '@photostructure/tz-lookup';
import type { Context } from '../context.ts';
import { pacer } from '../pace.ts';
import type { Trip } from '../trips/trip.ts';
import { storeGuide } from './stored-guide.ts';

/** With its turns, so that it can be ridden without the map. */
export async function saveRoute(
  { db, trips }: Context,
  route: PlannedRoute,
  labels: Pick<Trip, 'name' | 'waypoints'>,
): Promise<Trip> {
  const { track } = route;
  const timeZone = lookUpTimeZone(track.lat[0], track.lon[0]);
  const prepared = await trips.prepare(
    { ...labels, ride: { track, pauses: [] }, timeZone, kind: 'route', source: 'imported', inTotals: false },
    pacer(),
  );
  return db.write(async (tx) => {
    const trip = await trips.within(tx).add(prepared);
    await storeGuide(tx, trip.id, route);
    return trip;
  });
}
