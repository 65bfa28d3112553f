const MOTORISED = /moto/i;
/** These outweigh another sport's word beside them, as in "snow bike", or inside a word, as the ski in "górski". */
const BICYCLE = /bik(e|ing)|cycl|mtb|bmx|velo|vélo|fiets|bici|cicl|cyk|sykk|rowerz|kolar/i;
const LIKELY_CYCLING = /ride|gravel|rad|rower|^1$/i;
const OTHER_SPORTS =
  /run|jog|walk|hik|swim|ski|snow|skat|row(ing)?$|paddl|kayak|canoe|sail|surf|boat|climb|mountaineer|golf|horse|driv|^car$|fly|yoga|fitness|^(4|9|10)$/i;

/**
 * Reads a file's word for its sport, or the number that older Strava files have (1 ride, 4 hike, 9 run, 10 walk).
 * Null where the file does not tell: absent, `generic`, `Other` or a word that is not known here.
 */
export function isCycling(sport: string | null): boolean | null {
  if (sport === null) return null;
  if (MOTORISED.test(sport)) return false;
  if (BICYCLE.test(sport)) return true;
  if (OTHER_SPORTS.test(sport)) return false;
  return LIKELY_CYCLING.test(sport) ? true : null;
}
