import { decodePauseSteps } from '@bike/core/pauses/codec';
import { decodeSteps } from '@bike/core/track/codec';
import type { Pause, Ride } from '@bike/core/track/ride';
import { finishPaced } from '@bike/core/track/steps';
import type { Pace } from '@bike/core/pace';
import { asc, eq } from 'drizzle-orm';
import type { Reader } from '../db/database.ts';
import { RiderError } from '../errors.ts';
import { FIELD_NAMES, pickFields } from './field-values.ts';
import type { RideIdentity } from './identity.ts';
import type { MediaItem } from './media-item.ts';
import { overlappingTrips } from './same-outing.ts';
import { mediaItems, trackChunks, tripPauses, trips } from './schema.ts';
import type { Trip, WholeTrip } from './trip.ts';

/** Reads trips, those in Recently deleted included. */
export interface TripReader {
  find(id: string): Promise<Trip | null>;
  /** Throws when the trip has been erased, as `ride` and `whole` do. */
  get(id: string): Promise<Trip>;
  /** Those that stand for some of the same riding. */
  overlapping(identity: RideIdentity): Promise<Trip[]>;
  pauses(id: string, pace?: Pace): Promise<readonly Pause[]>;
  /** In the order in which they were taken. */
  media(id: string): Promise<MediaItem[]>;
  /** Reads the full track. */
  ride(id: string, pace?: Pace): Promise<Ride>;
  whole(id: string, pace?: Pace): Promise<WholeTrip>;
}

export function tripReader(db: Reader): TripReader {
  const reader: TripReader = {
    find: async (id) => (await db.select().from(trips).where(eq(trips.id, id)).get()) ?? null,
    get: async (id) => (await reader.find(id)) ?? failAsErased(),
    overlapping: (identity) => overlappingTrips(db, identity),
    async pauses(id, pace) {
      const row = await db.select().from(tripPauses).where(eq(tripPauses.tripId, id)).get();
      return row?.found ? finishPaced(decodePauseSteps(row.found), pace) : (row?.pauses ?? []);
    },
    media(tripId) {
      const { id, kind, takenAtMs, lat, lon, placedBy, assetId, filePath } = mediaItems;
      return db
        .select({ id, kind, takenAtMs, lat, lon, placedBy, assetId, filePath })
        .from(mediaItems)
        .where(eq(mediaItems.tripId, tripId))
        .orderBy(asc(takenAtMs), asc(id));
    },
    async ride(id, pace) {
      const pauses = await reader.pauses(id, pace);
      const chunks = await db
        .select({ data: trackChunks.data })
        .from(trackChunks)
        .where(eq(trackChunks.tripId, id))
        .orderBy(asc(trackChunks.position));
      if (chunks.length === 0) failAsErased();
      return { track: await finishPaced(decodeSteps(chunks.map(({ data }) => data)), pace), pauses };
    },
    async whole(id, pace) {
      return {
        ...pickFields(FIELD_NAMES, await reader.get(id)),
        media: await reader.media(id),
        ride: await reader.ride(id, pace),
      };
    },
  };
  return reader;
}

function failAsErased(): never {
  throw new RiderError({ code: 'trip-gone' });
}
