import { isIndoorWord, sportOfWord } from '../formats/sport.ts';

/** A virtual ride was made on a trainer, and its positions belong to a game's map. */
export type ActivityKind = 'ride' | 'virtual-ride' | 'other-sport';

/**
 * From Strava's word for an activity, in the account's language, and from the word in the track's file. The
 * rider may have corrected the first, so it wins. What neither tells is taken for a ride, which loses nothing.
 */
export function activityKindOf(listedSport: string | null, fileSport: string | null): ActivityKind {
  if ((sportOfWord(listedSport) ?? sportOfWord(fileSport) ?? 'cycling') !== 'cycling') return 'other-sport';
  return isIndoorWord(listedSport || fileSport) ? 'virtual-ride' : 'ride';
}
