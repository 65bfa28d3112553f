import { MIN_TRIP_DISTANCE_M } from '@bike/core/figures/figures';
import { distanceBetweenM } from '@bike/core/geo/distance';
import { sliceTrack } from '@bike/core/track/edit';
import { positionOf } from '@bike/core/track/track';
import { RiderError } from '../errors.ts';
import type { LiveRide } from '../recording/live-ride.ts';
import type { SettingValues } from '../settings/values.ts';
import type { Aim } from './aim.ts';
import type { Detour } from './detour.ts';
import { riderOf } from './rider.ts';
import { Tries } from './tries.ts';

type Turnabout = NonNullable<SettingValues['turnabout']>;

export function turnaboutOf(live: LiveRide | null): Turnabout {
  const at = live && !live.isTrackLoading && live.track.length > 1 && live.lastFix;
  if (!at || distanceBetweenM(positionOf(live.track, 0), at) < MIN_TRIP_DISTANCE_M)
    throw new RiderError({ code: 'nowhere-to-return' });
  return { rideId: live.tripId, pointCount: live.track.length };
}

/** Leads back to the ride's start: over the map, or without one the way that the rider came. */
export function homeward({ rideId, pointCount }: Turnabout): Aim {
  const tries = new Tries();
  let way: Detour | null = null;
  return {
    isHomeward: true,
    holdsFor: (live, followed) => live?.tripId === rideId && followed === null,
    advance: (live) => live && way && way.advance(live),
    takeQuestion(live) {
      const here = riderOf(live);
      if (!live || !here || (way && !(way.isLeft && tries.take(here)))) return null;
      const { track } = live;
      return async (pathfinder) => {
        way = (await pathfinder.wayTo(here, positionOf(track, 0))) ?? way;
        // Only the way out, or it would lead to the turnabout again.
        way ??= await pathfinder.retrace(
          sliceTrack(track, { start: 0, end: Math.min(pointCount, track.length) }),
        );
      };
    },
  };
}
