import { distanceBetweenM } from '@bike/core/geo/distance';
import type { LatLon } from '@bike/core/geo/distance';
import { nearestPointIndex } from '@bike/core/geo/positions';
import type { Pace } from '@bike/core/pace';
import type { Waypoint } from '@bike/core/track/marks';
import type { Measured } from '@bike/core/track/survey';
import { positionOf } from '@bike/core/track/track';
import type { Manoeuvre, TurnCue } from './turn-cue.ts';

/** A course point and a junction this near each other are one. */
const SAME_PLACE_M = 40;
const SAME_JUNCTION_M = 12;
const POINTS_PER_REST = 5_000;

/** As FIT and TCX courses name them. */
const KINDS: Record<Manoeuvre['kind'], string> = {
  left: 'Left',
  'slight-left': 'Slight Left',
  'sharp-left': 'Sharp Left',
  'keep-left': 'Left Fork',
  right: 'Right',
  'slight-right': 'Slight Right',
  'sharp-right': 'Sharp Right',
  'keep-right': 'Right Fork',
  straight: 'Straight',
  'u-turn': 'U-Turn',
  cross: 'Danger',
  roundabout: 'Generic',
};

/** A cue as a point of a course. `words` is what a bike computer shows. */
export function coursePointOf({ lat, lon, kind }: TurnCue, words: string): Waypoint {
  return { lat, lon, kind: KINDS[kind], name: words, note: null, elevM: null };
}

/** The turn that a file's course point stands for, or null for a place such as a summit. */
export function turnOfCoursePoint({
  kind,
}: Waypoint): Exclude<Manoeuvre['kind'], 'roundabout' | 'cross'> | null {
  const found = (Object.keys(KINDS) as Manoeuvre['kind'][]).find(
    (each) => KINDS[each].toLowerCase() === kind?.toLowerCase(),
  );
  return !found || found === 'roundabout' || found === 'cross' ? null : found;
}

/** A file's own turns, which come in riding order, each at the line's next pass of its place. */
export async function cuesOfCourse(
  waypoints: readonly Waypoint[],
  line: Measured,
  pace?: Pace,
): Promise<TurnCue[]> {
  const cues: TurnCue[] = [];
  let passed = 0;
  for (const waypoint of waypoints) {
    const kind = turnOfCoursePoint(waypoint);
    const index = kind && (await nextPassOf(waypoint, line, passed, pace));
    if (!kind || index === null) continue;
    cues.push({
      kind,
      lat: waypoint.lat,
      lon: waypoint.lon,
      atM: line.distancesM[index],
      street: null,
      then: null,
    });
    passed = index;
  }
  return cues;
}

/** A file's own turns win. The map adds their streets, and the roundabouts and crossings that courses have no sign for. */
export function withCourseCues(mapped: readonly TurnCue[], own: readonly TurnCue[]): readonly TurnCue[] {
  if (own.length === 0) return mapped;
  const near = (cue: TurnCue, others: readonly TurnCue[]): TurnCue | undefined =>
    others.find(({ atM }) => Math.abs(atM - cue.atM) <= SAME_PLACE_M);
  const named = own.map((cue, i) => {
    const twin = near(cue, mapped);
    // A course that was written from cues like ours has one point for two close turns.
    const standsForTwo =
      twin?.kind === cue.kind &&
      Math.abs(twin.atM - cue.atM) <= SAME_JUNCTION_M &&
      !near(cue, own.slice(i + 1, i + 2));
    return { ...cue, street: twin?.street ?? null, then: standsForTwo ? twin.then : null };
  });
  const added = mapped.filter(
    (cue) => (cue.kind === 'roundabout' || cue.kind === 'cross') && !near(cue, own),
  );
  return [...named, ...added].sort((a, b) => a.atM - b.atM);
}

async function nextPassOf(
  place: LatLon,
  { track }: Measured,
  from: number,
  pace?: Pace,
): Promise<number | null> {
  const isThere = (index: number): boolean =>
    distanceBetweenM(place, positionOf(track, index)) <= SAME_PLACE_M;
  let start = from;
  for (; start < track.length && !isThere(start); start++) if (start % POINTS_PER_REST === 0) await pace?.();
  let end = start;
  while (end < track.length && isThere(end)) end++;
  return start < end ? nearestPointIndex(track, place, start, end) : null;
}
