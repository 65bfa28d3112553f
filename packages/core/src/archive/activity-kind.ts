import { isCycling } from '../formats/sport.ts';

/** A virtual ride was made on a trainer, and its positions belong to a game's map. */
export type ActivityKind = 'ride' | 'virtual-ride' | 'other-sport';

const VIRTUAL = /[vw]irtu|виртуал|バーチャル|虚拟|虛擬/i;
const RIDING_ELSEWHERE = /vtt|pedal|sepeda|вело|заезд|ライド|骑行|騎/i;
const OTHER_SPORTS_ELSEWHERE = new RegExp(
  [
    'workout|weight|crossfit|tennis|soccer|football|wheelchair',
    'lauf|wander|spazier|schwimm|rudern',
    'course|marche|randonn|natation|aviron',
    'carrera|caminata|senderismo|nataci|esqu[ií]',
    'corsa|camminata|escursion|nuot',
    'corrida|caminhada|trilha|natação',
    'hardlo|wandel|zwem|schaats',
    'бег|ходьба|плавание|ラン|ウォーク|ハイキング|水泳|跑|步|泳',
  ].join('|'),
  'i',
);

/**
 * From Strava's word for an activity, in the account's language, and from the word in the track's file. The
 * rider may have corrected the first, so it wins. What neither tells is taken for a ride, which loses nothing.
 */
export function activityKindOf(listedSport: string | null, fileSport: string | null): ActivityKind {
  if (!(isListedAsCycling(listedSport ?? '') ?? isCycling(fileSport) ?? true)) return 'other-sport';
  return VIRTUAL.test(listedSport || (fileSport ?? '')) ? 'virtual-ride' : 'ride';
}

function isListedAsCycling(sport: string): boolean | null {
  if (RIDING_ELSEWHERE.test(sport)) return true;
  return isCycling(sport) ?? (OTHER_SPORTS_ELSEWHERE.test(sport) ? false : null);
}
