// Numbers from the FIT protocol's global profile.
import type { Sport } from '../sport.ts';

export const MESSAGE = {
  fileId: 0,
  sport: 12,
  session: 18,
  lap: 19,
  record: 20,
  event: 21,
  course: 31,
  coursePoint: 32,
  activity: 34,
};
export const TIMESTAMP_FIELD = 253;
export const FILE_TYPE = { activity: 4, course: 6 };
export const TIMER = { event: 0, start: 0, stopAll: 4, stops: [1, 4, 8, 9] };
export const EPOCH_MS = Date.UTC(1989, 11, 31);
export const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;
export const ALTITUDE = { scale: 5, offsetM: 500 };

export const SPORT_NUMBERS: Record<Sport, number> = {
  cycling: 2,
  running: 1,
  walking: 11,
  swimming: 5,
  other: 10,
};
export const SUB_SPORT = { indoorCycling: 6, virtual: 58 };
/** Treadmill, spin, indoor cycling and virtual activity. */
export const INDOOR_SUB_SPORTS = [1, 5, 6, 58];
/** Zwift, Bkool, TrainerRoad and The Sufferfest. */
export const TRAINER_MAKERS = [260, 67, 281, 282];

/* eslint-disable lingui/no-unlocalized-strings -- names in the file formats */
/** By their numbers, as TCX names them. An Edge 810 draws the later ones wrongly. */
export const COURSE_POINT_TYPES = [
  ...['Generic', 'Summit', 'Valley', 'Water', 'Food', 'Danger', 'Left', 'Right', 'Straight', 'First Aid'],
  ...['4th Category', '3rd Category', '2nd Category', '1st Category', 'Hors Category', 'Sprint', 'Left Fork'],
];
export const LATER_COURSE_POINT_TYPES = [
  'Right Fork',
  'Middle Fork',
  'Slight Left',
  'Sharp Left',
  'Slight Right',
  'Sharp Right',
  'U-Turn',
];
/* eslint-enable lingui/no-unlocalized-strings */

const SPORTS: Record<number, Sport | null> = {
  0: null,
  18: null,
  254: null,
  1: 'running',
  2: 'cycling',
  21: 'cycling',
  5: 'swimming',
  11: 'walking',
  17: 'walking',
};

export function sportOfNumbers(sport: number, subSport: number): Sport | null {
  if (subSport === 5 || subSport === SUB_SPORT.indoorCycling) return 'cycling';
  return sport in SPORTS ? SPORTS[sport] : sport >= 0 ? 'other' : null;
}
