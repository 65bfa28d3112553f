export const SPORTS = ['cycling', 'running', 'walking', 'swimming', 'other'] as const;
export type Sport = (typeof SPORTS)[number];

/** The first that matches counts. A bicycle outweighs another sport's word beside it, as in "snow bike", or inside a word, as the ski in "górski". */
const WORDS: readonly (readonly [RegExp, Sport])[] = [
  [/moto/i, 'other'],
  [
    /bik(e|ing)|cycl|mtb|bmx|velo|vélo|fiets|bici|cicl|cyk|sykk|rowerz|kolar|vtt|pedal|sepeda|вело|заезд|ライド|骑行|騎/i,
    'cycling',
  ],
  [
    /ski|snow|skat|row(ing)?$|paddl|kayak|canoe|sail|surf|boat|climb|mountaineer|golf|horse|driv|^car$|fly|yoga|fitness|transition/i,
    'other',
  ],
  [/workout|weight|crossfit|tennis|soccer|football|wheelchair|rudern|aviron|esqu[ií]|schaats/i, 'other'],
  [
    /run|jog|lauf|course à|^course$|carrera|corsa|corrida|hardlo|bieg|löp|løp|løb|juoks|běh|бег|ラン|跑|^9$/i,
    'running',
  ],
  [
    /walk|hik|wander|spazier|marche|randonn|caminata|senderismo|camminata|escursion|caminhada|trilha|wandel|spacer|vandring|ходьба|ウォーク|ハイキング|步|^(4|10)$/i,
    'walking',
  ],
  [/swim|schwimm|natation|nataci|nuot|natação|zwem|pływ|simning|плавание|水泳|泳/i, 'swimming'],
  [/ride|gravel|rad|rower|^1$/i, 'cycling'],
];

const INDOOR =
  /[vw]irtu|indoor|trainer\b|spinning|виртуал|バーチャル|虚拟|虛擬|zwift|rouvy|trainerroad|bkool|mywhoosh|kinomap|fulgaz|sufferfest/i;

/**
 * Reads a word for a sport, in one of Strava's languages, or the number that its older files have (1 ride, 4 hike,
 * 9 run, 10 walk). Null where it does not tell: absent, `generic`, `Other` or a word that is not known here.
 */
export function sportOfWord(word: string | null): Sport | null {
  return (word !== null && WORDS.find(([pattern]) => pattern.test(word))?.[1]) || null;
}

/** Whether a word for a sport, or the name of the program that wrote a file, is that of a trainer. */
export function isIndoorWord(word: string | null | undefined): boolean {
  return INDOOR.test(word ?? '');
}
