import { withCorrectedHeights, withRecordedHeights } from '@bike/core/terrain/correction';
import type { Track } from '@bike/core/track/track';
import type { Context } from '../context.ts';
import { RiderError } from '../errors.ts';
import type { Follow } from '../follow/follow.ts';
import type { Maps } from '../maps/maps.ts';
import { tileReader } from '../maps/tile-reader.ts';
import { pacer } from '../pace.ts';
import type { Recording } from '../recording/recording.ts';
import { planWithTrack } from '../repair/plans.ts';
import type { Repairs } from '../repair/repair.ts';
import { storedGuide, storeGuide } from '../routes/stored-guide.ts';
import type { Trip, WholeTrip } from '../trips/trip.ts';

/** Heights from the terrain. Each change is a repair, and gives the trip that takes the other's place. */
export interface Elevation {
  /** For the rider's tap, since it asks the provider for whatever is not downloaded. */
  correct(tripId: string): Promise<Trip>;
  restoreRecorded(tripId: string): Promise<Trip>;
  /** Gives a route without heights its profile, if downloaded areas hold all of it. Asks nobody, and otherwise gives null. */
  completeRoute(tripId: string): Promise<Trip | null>;
}

export function lacksProfile({ kind, hasPlaces, maxElevM, deletedAtMs }: Trip): boolean {
  return kind === 'route' && hasPlaces && maxElevM === null && deletedAtMs === null;
}

export function createElevation(
  { db, trips }: Context,
  { repair, maps, recording, follow }: { repair: Repairs; maps: Maps; recording: Recording; follow: Follow },
): Elevation {
  /** The line is the same, so its turns hold, and whoever follows it goes on. */
  async function replace(original: WholeTrip, track: Track): Promise<Trip> {
    const guide = await storedGuide(db.read, original.id);
    const following = follow.current();
    const [trip] = await repair.apply(planWithTrack(original, track));
    if (guide) await db.write((tx) => storeGuide(tx, trip.id, guide));
    if (following?.tripId === original.id) await follow.start(trip.id, following.direction);
    return trip;
  }

  async function withTerrain(
    { kind, ride: { track }, timeZone }: WholeTrip,
    mayFetch: boolean,
  ): Promise<Track | null> {
    const { heightsAlong } = await import('@bike/routing/line-heights');
    const heightsM = await heightsAlong(
      track,
      tileReader(maps, () => ({ map: mayFetch, terrain: mayFetch })),
      { timeZone, pace: pacer() },
    );
    if (!heightsM) return null;
    // A route's first profile corrects nothing, so there is nothing to take back.
    return kind === 'route' && !track.elevM
      ? { ...track, elevM: heightsM }
      : withCorrectedHeights(track, heightsM);
  }

  return {
    async correct(tripId) {
      const original = await trips.whole(tripId, pacer());
      const track = await withTerrain(original, true);
      if (!track) throw new RiderError({ code: 'terrain-missing' });
      return replace(original, track);
    },
    async restoreRecorded(tripId) {
      const original = await trips.whole(tripId, pacer());
      return replace(original, withRecordedHeights(original.ride.track));
    },
    async completeRoute(tripId) {
      if (!lacksProfile(await trips.get(tripId))) return null;
      const original = await trips.whole(tripId, pacer());
      const track = await withTerrain(original, false);
      // Unasked, it must not restart the guidance of a ride under way.
      if (!track || recording.followedTripId() === tripId) return null;
      const route = await replace(original, track);
      // It has nothing that the new one lacks, and the rider did not ask for it to be deleted.
      await trips.erase([tripId]);
      return route;
    },
  };
}
