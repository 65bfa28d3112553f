import { sportByPace } from '../formats/pace-of-track.ts';
import type { RouteFile } from '../formats/route-file.ts';
import { isIndoorWord, sportOfWord } from '../formats/sport.ts';
import type { Sport } from '../formats/sport.ts';

/**
 * From Strava's word for an activity, which the rider may have corrected, else from the file's, else from the
 * pace. The sport is null where none of them tells.
 */
export function activityOf(
  listedSport: string | null,
  file: Pick<RouteFile, 'sport' | 'isIndoor' | 'origin' | 'track'>,
): { sport: Sport | null; isIndoor: boolean } {
  const isWorkout = file.origin === 'workout';
  return {
    // A trainer may report no distance, so its pace tells nothing.
    sport: sportOfWord(listedSport) ?? file.sport ?? (isWorkout ? null : sportByPace(file.track)),
    isIndoor: file.isIndoor || isWorkout || isIndoorWord(listedSport),
  };
}

/** Whether Strava's word alone shows that an activity is no ride. */
export function isListedAsOtherSport(word: string | null | undefined): boolean {
  return (sportOfWord(word ?? null) ?? 'cycling') !== 'cycling';
}
