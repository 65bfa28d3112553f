import { MIN_TRIP_DISTANCE_M } from '@bike/core/figures/figures';
import { distanceBetweenM } from '@bike/core/geo/distance';
import { positionOf } from '@bike/core/track/track';
import type { Track } from '@bike/core/track/track';
import type { Rider } from '@bike/routing/under-way';
import { RiderError } from '../errors.ts';
import type { LiveRide } from '../recording/live-ride.ts';
import type { Aim } from './aim.ts';
import type { Pathfinder } from './pathfinder.ts';
import { riderOf } from './rider.ts';
import { Tries } from './tries.ts';

/** A ride at the moment that its rider turns for home. */
export interface Turnabout {
  readonly rideId: string;
  readonly ridden: Track;
  readonly at: Rider;
}

export function turnaboutOf(live: LiveRide | null): Turnabout {
  const at = live && !live.isTrackLoading && live.track.length > 1 && riderOf(live);
  if (!at || distanceBetweenM(positionOf(live.track, 0), at) < MIN_TRIP_DISTANCE_M)
    throw new RiderError({ code: 'nowhere-to-return' });
  return { rideId: live.tripId, ridden: live.track, at };
}

/** Leads back to the ride's start: over the map, or without one the way that the rider came. */
export async function homeward({ rideId, ridden, at }: Turnabout, first: Pathfinder): Promise<Aim> {
  const start = positionOf(ridden, 0);
  const tries = new Tries();
  let way = (await first.wayTo(at, start)) ?? (await first.retrace(ridden));
  return {
    isHomeward: true,
    holdsFor: (live, followed) => live?.tripId === rideId && followed === null,
    advance: (live) => live && way.advance(live),
    takeQuestion(live) {
      const here = riderOf(live);
      if (!here || !way.isLeft || !tries.take(here)) return null;
      // Retracing afresh would lead out to the turnabout again, so without a map the old way stays.
      return async (pathfinder) => void (way = (await pathfinder.wayTo(here, start)) ?? way);
    },
  };
}
