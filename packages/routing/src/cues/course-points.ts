import type { Waypoint } from '@bike/core/track/marks';
import type { Manoeuvre, TurnCue } from './turn-cue.ts';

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
