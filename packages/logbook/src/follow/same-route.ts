import { and, asc, eq, gt, inArray } from 'drizzle-orm';
import type { Reader } from '../db/database.ts';
import { isKept } from '../library/conditions.ts';
import { trips } from '../trips/schema.ts';
import type { Trip } from '../trips/trip.ts';
import { tripRoutes } from './schema.ts';

export type RouteRide = Pick<Trip, 'id' | 'name' | 'startedAtMs' | 'timeZone' | 'movingS' | 'avgSpeedMps'>;

export interface SameRoute {
  /** The rider's own rides of the route, fastest first. */
  readonly rides: readonly RouteRide[];
  /** The trip's place among them, from 1. Null for a planned route, or a ride that is out of the totals. */
  readonly rank: number | null;
}

/** Null when no other ride took the trip's route. Reads no track. */
export async function findSameRoute(db: Reader, tripId: string): Promise<SameRoute | null> {
  const { id, name, startedAtMs, timeZone, movingS, avgSpeedMps } = trips;
  const itsRoute = db
    .select({ id: tripRoutes.routeId })
    .from(tripRoutes)
    .where(eq(tripRoutes.tripId, tripId));
  const rides = await db
    .select({ id, name, startedAtMs, timeZone, movingS, avgSpeedMps })
    .from(tripRoutes)
    // A cross join fixes the order, or SQLite walks the index of all trips by moving time.
    .crossJoin(trips)
    .where(
      and(
        inArray(tripRoutes.routeId, itsRoute),
        eq(id, tripRoutes.tripId),
        isKept,
        eq(trips.inTotals, true),
        gt(movingS, 0),
      ),
    )
    .orderBy(asc(movingS), asc(startedAtMs));
  if (rides.every((ride) => ride.id === tripId)) return null;
  return { rides, rank: rides.findIndex((ride) => ride.id === tripId) + 1 || null };
}
