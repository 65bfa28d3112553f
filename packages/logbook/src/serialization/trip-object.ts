import { decodeTrack, encodeTrack } from '@bike/core/track/codec';
import base64 from 'base64-js';
import { z } from 'zod';
import { portableFields, portableMedia, portablePause } from './portable-trip.ts';
import type { WholeTrip } from '../trips/trip.ts';
import { isDeleted } from './deletion.ts';
import { decodeVersioned, encodeVersioned } from './versioned.ts';
import type { UnreadableObject } from './versioned.ts';

const FORMAT_VERSION = 2;

export interface TripObject {
  /** Stored as `lifeCount`. */
  readonly deletesAndRestores: number;
  /** Null in a tombstone. */
  readonly trip: WholeTrip | null;
}

const storedTrip = portableFields.extend({
  pauses: z.array(portablePause),
  media: z.array(portableMedia),
  /** The track's chunks, as the database holds them, in Base64. */
  track: z.array(z.string()).min(1),
});

const storedObject = z
  .object({ lifeCount: z.int().min(0), trip: storedTrip.nullable() })
  .refine(({ lifeCount, trip }) => isDeleted({ deletesAndRestores: lifeCount }) === (trip === null));

export function encodeTripObject({ deletesAndRestores, trip }: TripObject): Uint8Array {
  const track = trip && encodeTrack(trip.ride.track).map((chunk) => base64.fromByteArray(chunk));
  const content = {
    lifeCount: deletesAndRestores,
    trip: trip && { ...trip, pauses: trip.ride.pauses, track },
  };
  return encodeVersioned(FORMAT_VERSION, storedObject.parse(content));
}

export function decodeTripObject(tripId: string, text: string): TripObject | UnreadableObject {
  return decodeVersioned(text, FORMAT_VERSION, (json) => {
    const { lifeCount: deletesAndRestores, trip } = storedObject.parse(json);
    if (!trip) return { deletesAndRestores, trip };
    const { pauses, media, track: chunks, ...fields } = trip;
    const track = decodeTrack(chunks.map((chunk) => base64.toByteArray(chunk)));
    if (
      fields.id !== tripId ||
      track.length === 0 ||
      !track.lat.every((lat, i) => Math.abs(lat) <= 90 && Math.abs(track.lon[i]) <= 180)
    ) {
      throw new RangeError('The object is not this trip.');
    }
    const items = media.map((item) => ({ ...item, assetId: null, filePath: null }));
    return { deletesAndRestores, trip: { ...fields, media: items, ride: { track, pauses } } };
  });
}
