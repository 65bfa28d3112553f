import { PAUSE_KINDS } from '@bike/core/track/ride';
import { z } from 'zod';
import { MAX_NOTES_LENGTH, nameProblem } from '../trips/labels.ts';
import { MEDIA_KINDS, MEDIA_PLACEMENTS } from '../trips/media-item.ts';
import { trips } from '../trips/schema.ts';

// A trip as the cloud and archives hold it. Parsing drops whatever is local to a device.

const instantMs = z.number().min(-1e14).max(1e14);
const position = { lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) };

export const portableFields = z.object({
  id: z.guid(),
  name: z.string().refine((name) => nameProblem(name) === null),
  notes: z.string().max(MAX_NOTES_LENGTH),
  bike: z.string().nullable(),
  inTotals: z.boolean(),
  kind: z.enum(trips.kind.enumValues),
  source: z.enum(trips.source.enumValues),
  followedTripId: z.string().nullable(),
  // Any IANA name: another device may know zones that this one does not.
  timeZone: z.string().regex(/^[\w+\-/:]{1,64}$/),
  startedAtMs: instantMs,
  startPlace: z.string().nullable(),
  updatedAtMs: instantMs,
});

export const portablePause = z.object({
  startMs: instantMs,
  endMs: instantMs,
  ...position,
  kind: z.enum(PAUSE_KINDS),
});

export const portableMedia = z.object({
  id: z.guid(),
  kind: z.enum(MEDIA_KINDS),
  takenAtMs: instantMs,
  ...position,
  placedBy: z.enum(MEDIA_PLACEMENTS),
});
