import { lineBetween } from '../digest/route-line.ts';
import type { RouteLine } from '../digest/route-line.ts';
import { pickPoints } from '../track/edit.ts';
import { mostSignificantSteps, significanceSteps } from '../track/simplify.ts';
import type { Steps } from '../track/steps.ts';
import type { Measured } from '../track/survey.ts';
import { mapOptionalColumns } from '../track/track.ts';
import type { DistanceRange, Track } from '../track/track.ts';

/** The road of a segment or a climb, in its direction. */
export interface Course {
  readonly lat: readonly number[];
  readonly lon: readonly number[];
}

/** Shorter, and the receiver's error would decide the ranking. */
export const SHORTEST_COURSE_M = 200;
export const MOST_COURSE_POINTS = 600;

export function trackOfCourse({ lat, lon }: Pick<RouteLine, 'lat' | 'lon'> | Course): Track {
  const positions = { lat: Float64Array.from(lat), lon: Float64Array.from(lon) };
  return { ...mapOptionalColumns(() => null), ...positions, length: lat.length, segmentStarts: [0] };
}

export function* courseSteps({ track, distancesM }: Measured, { fromM, toM }: DistanceRange): Steps<Course> {
  const cut = trackOfCourse(lineBetween({ ...track, distancesM, errorM: 0 }, fromM, toM));
  const kept = pickPoints(
    cut,
    yield* mostSignificantSteps(yield* significanceSteps(cut), MOST_COURSE_POINTS),
  );
  const toMetre = (degrees: number): number => Math.round(degrees * 1e5) / 1e5;
  return { lat: Array.from(kept.lat, toMetre), lon: Array.from(kept.lon, toMetre) };
}
