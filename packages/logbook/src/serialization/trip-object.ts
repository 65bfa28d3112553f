import { decodeTrack, encodeTrack } from '@bike/core/track/codec';
import base64 from 'base64-js';
import { z } from 'zod';
import { hasFoundPauses } from '../derived/entries/ride.ts';
import { portableFields, portableMedia, portablePause } from './portable-trip.ts';
import type { WholeTrip } from '../trips/trip.ts';
import { isDeleted } from './deletion.ts';
import { decodeVersioned, encodeVersioned } from './versioned.ts';
import type { UnreadableObject } from './versioned.ts';

export const TRIP_OBJECT_VERSION = 2;

export interface TripObject {
  /** Stored as `lifeCount`. */
  readonly deletesAndRestores: number;
  /** Null in a tombstone. */
  readonly trip: WholeTrip | null;
  /** In a tombstone: other trips took its place, and are due any edit that came too late. */
  readonly isReplaced?: boolean;
}

export interface StoredTripObject extends Required<TripObject> {
  readonly version: number;
}

const storedTrip = portableFields.extend({
  /** Without those that every device finds in the track, which may outweigh it. */
  pauses: z.array(portablePause),
  media: z.array(portableMedia),
  /** The track's chunks, as the database holds them, in Base64. */
  track: z.array(z.string()).min(1),
});

const storedObject = z
  .object({ lifeCount: z.int().min(0), trip: storedTrip.nullable(), isReplaced: z.literal(true).optional() })
  .refine(({ lifeCount, trip }) => isDeleted({ deletesAndRestores: lifeCount }) === (trip === null));

export function encodeTripObject({ deletesAndRestores, trip, isReplaced }: TripObject): Uint8Array {
  const track = trip && encodeTrack(trip.ride.track).map((chunk) => base64.fromByteArray(chunk));
  const content = {
    lifeCount: deletesAndRestores,
    ...(isReplaced && { isReplaced }),
    trip: trip && { ...trip, pauses: hasFoundPauses(trip.source, trip.ride) ? [] : trip.ride.pauses, track },
  };
  return encodeVersioned(TRIP_OBJECT_VERSION, storedObject.parse(content));
}

export function decodeTripObject(tripId: string, text: string): StoredTripObject | UnreadableObject {
  return decodeVersioned(text, TRIP_OBJECT_VERSION, (json, version) => {
    const { lifeCount: deletesAndRestores, trip, isReplaced = false } = storedObject.parse(json);
    const about = { version, deletesAndRestores, isReplaced };
    if (!trip) return { ...about, trip };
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
    return { ...about, trip: { ...fields, media: items, ride: { track, pauses } } };
  });
}
