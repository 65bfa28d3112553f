import { MOST_COURSE_POINTS, SHORTEST_COURSE_M } from '@bike/core/segments/course';
import type { Course } from '@bike/core/segments/course';
import { z } from 'zod';
import type { Settings } from '../settings/settings.ts';
import { openShelf } from '../settings/shelves.ts';
import type { Shelf } from '../settings/shelves.ts';

/** A stretch of road that the rider has marked. It outlives the ride that it was marked on. */
export interface Segment {
  readonly id: string;
  readonly name: string;
  readonly lengthM: number;
  readonly gradient: number | null;
  readonly road: Course;
}

const degrees = (most: number): z.ZodType<readonly number[]> =>
  z.array(z.number().min(-most).max(most)).min(2).max(MOST_COURSE_POINTS);

const schema = z.object({
  id: z.string(),
  name: z.string().min(1),
  lengthM: z.number().min(SHORTEST_COURSE_M),
  gradient: z.number().nullable(),
  road: z.object({ lat: degrees(90), lon: degrees(180) }).refine(({ lat, lon }) => lat.length === lon.length),
});

export const openSegmentShelf = (settings: Settings): Shelf<Segment> =>
  openShelf(settings, 'segments', schema);
