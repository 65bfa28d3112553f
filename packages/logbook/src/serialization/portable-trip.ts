import { PAUSE_KINDS } from '@bike/core/track/ride';
import { z } from 'zod';
import { partOfEachField } from '../trips/field-values.ts';
import { instantMs } from '../trips/fields.ts';
import { MEDIA_KINDS, MEDIA_PLACEMENTS } from '../trips/media-item.ts';

// A trip as the cloud and archives hold it. Parsing drops whatever is local to a device.

const position = { lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) };

export const portableFields = z.object(partOfEachField('schema'));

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
