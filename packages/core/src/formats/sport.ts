const CYCLING = /bik(e|ing)|cycl|ride|mtb|gravel|bmx|rad|velo|vélo|fiets|bici|cicl|cyk|sykk|rower|^1$/i;
const OTHER_SPORTS =
  /run|jog|walk|hik|swim|ski|snow|skat|row(ing)?$|paddl|kayak|canoe|sail|surf|boat|climb|mountaineer|golf|horse|motor|driv|^car$|fly|yoga|fitness|^(4|9|10)$/i;

/**
 * Reads a file's word for its sport, or the number that older Strava files have (1 ride, 4 hike, 9 run, 10 walk).
 * Null where the file does not tell: absent, `generic`, `Other` or a word that is not known here.
 */
export function isCycling(sport: string | null): boolean | null {
  if (sport === null) return null;
  if (OTHER_SPORTS.test(sport)) return false;
  return CYCLING.test(sport) ? true : null;
}
