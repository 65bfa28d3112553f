import { comparableTimesS } from '@bike/core/follow/ranking';
import { habitOf } from '@bike/core/segments/habit';
import type { Habit } from '@bike/core/segments/habit';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { splits } from '../derived/entries/route.ts';
import { isCounted, isKept, isOutdoors } from '../trips/conditions.ts';
import { trips } from '../trips/schema.ts';
import type { Trip } from '../trips/trip.ts';
import { tripRoutes } from './schema.ts';
import { splitsOfRides } from './splits.ts';
import type { Filing } from './splits.ts';

export interface RouteRide extends Pick<
  Trip,
  'id' | 'name' | 'startedAtMs' | 'timeZone' | 'movingS' | 'avgSpeedMps'
> {
  /** A gap or another way kept part of it from being compared, so its moving time does not explain its place. */
  readonly isComparedInPart: boolean;
}

/** A ride that is ranked by a time this close to its own needs no explanation. */
const NEGLIGIBLE = { leastS: 5, share: 0.005 };

export interface SameRoute {
  /** The rider's own rides of the route, fastest first on what they share. */
  readonly rides: readonly RouteRide[];
  /** The trip's place among them, from 1. Null for a planned route, a ride out of the totals, or one that is mostly gaps. */
  readonly rank: number | null;
  readonly habit: Habit | null;
}

/** Null when no other ride took the trip's route. Reads only the tracks of rides that have no current splits. */
export async function findSameRoute(
  context: Pick<Context, 'db' | 'trips' | 'derived'>,
  tripId: string,
): Promise<SameRoute | null> {
  const filed = await ridesOfRoute(context, tripId);
  if (filed.every(({ ride }) => ride.id === tripId)) return null;
  const timesS = comparableTimesS(await splitsOfRides(context, filed));
  const timed = filed.flatMap(({ ride }, i) => (timesS[i] === null ? [] : [{ ride, timeS: timesS[i] }]));
  const habit = habitOf(
    timed.sort((a, b) => b.ride.startedAtMs - a.ride.startedAtMs).map(({ timeS }) => timeS),
  );
  const rides = timed
    .sort((a, b) => a.timeS - b.timeS || a.ride.startedAtMs - b.ride.startedAtMs)
    .map(({ ride, timeS }) => ({
      ...ride,
      isComparedInPart:
        Math.abs(timeS - ride.movingS) > Math.max(NEGLIGIBLE.leastS, NEGLIGIBLE.share * timeS),
    }));
  if (rides.every((ride) => ride.id === tripId)) return null;
  return { rides, habit, rank: rides.findIndex((ride) => ride.id === tripId) + 1 || null };
}

interface FiledRide extends Filing {
  readonly ride: Omit<RouteRide, 'isComparedInPart'>;
}

async function ridesOfRoute(
  { db: { read: db }, derived }: Pick<Context, 'db' | 'derived'>,
  tripId: string,
): Promise<FiledRide[]> {
  const { id, name, startedAtMs, timeZone, movingS, avgSpeedMps } = trips;
  const itsRoute = db
    .select({ id: tripRoutes.routeId })
    .from(tripRoutes)
    .where(eq(tripRoutes.tripId, tripId));
  return (
    db
      .select({
        ride: { id, name, startedAtMs, timeZone, movingS, avgSpeedMps },
        routeId: tripRoutes.routeId,
        splits: sql`iif(${derived.isCurrent(splits)}, ${tripRoutes.splits}, null)`.mapWith(tripRoutes.splits),
      })
      .from(tripRoutes)
      // A cross join fixes the order, or SQLite walks the index of all trips by moving time.
      .crossJoin(trips)
      .where(
        and(
          inArray(tripRoutes.routeId, itsRoute),
          eq(id, tripRoutes.tripId),
          isKept,
          isCounted,
          isOutdoors,
          gt(movingS, 0),
        ),
      )
  );
}
