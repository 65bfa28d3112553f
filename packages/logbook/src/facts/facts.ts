import type { Context } from '../context.ts';
import { whyUncounted } from '../overview/counting.ts';
import { fastestOnCourse, powerRecord } from './effort-finders.ts';
import type { Analysis } from './effort-finders.ts';
import {
  eddington,
  fastestOnRoute,
  firstRide,
  milestone,
  newSquares,
  newTown,
  record,
  rideOfWeek,
} from './finders.ts';

/**
 * What can be said of a ride, the most remarkable first. A feature adds a finder here, which gives a `kind` with
 * its values or null, and words it in the app's `screens/facts/wording.ts`.
 */
const FINDERS = [
  firstRide,
  record('all'),
  fastestOnCourse,
  powerRecord,
  fastestOnRoute,
  milestone,
  record('year'),
  eddington,
  newTown,
  newSquares,
  rideOfWeek,
] as const;

export type Fact = NonNullable<Awaited<ReturnType<(typeof FINDERS)[number]>>>;

export interface Facts {
  /** The most remarkable thing about a ride. Null for a trip that is out of the totals. */
  bestOf(tripId: string): Promise<Fact | null>;
}

export function createFacts(context: Context & Analysis): Facts {
  return {
    async bestOf(tripId) {
      const trip = await context.trips.get(tripId);
      if (trip.deletedAtMs !== null || whyUncounted(trip)) return null;
      for (const find of FINDERS) {
        const fact = await find(context, trip);
        if (fact) return fact;
      }
      return null;
    },
  };
}
