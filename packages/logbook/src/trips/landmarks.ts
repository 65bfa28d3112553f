import type { Lap, Waypoint } from '@bike/core/track/marks';
import { z } from 'zod';

export const waypointSchema: z.ZodType<Waypoint> = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  name: z.string().nullable(),
  kind: z.string().nullable(),
  note: z.string().nullable(),
  elevM: z.number().nullable(),
});

export const lapSchema: z.ZodType<Lap> = z.object({ startMs: z.number(), endMs: z.number() });
