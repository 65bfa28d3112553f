import { foldText } from '@bike/core/text/fold';

/** From the letter A to the end of Latin Extended-B, and Latin Extended Additional. */
const LATIN = [
  [0x41, 0x24f],
  [0x1e00, 0x1eff],
];
const LONGEST = 40;
/** Letters that are typed as two. */
const LIGATURES = new Map(Array.from('ßæœþ', (letter) => [foldText(letter), letter]));
const MOST_SPELLINGS = 8;

/** GLOB patterns for `text` in any case and with any accents. The gazetteer would be half as large again with folded names. */
export function anySpellingOf(text: string): string[] {
  const letters = LATIN.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, i) => String.fromCodePoint(first + i)),
  )
    .filter((letter) => letter.toLowerCase() !== letter.toUpperCase())
    .map((letter) => ({ letter, plain: foldText(letter) }));
  const anyOf = (typed: string): string => {
    if (/[ ^\]'’-]/.test(typed)) return "[ '’-]";
    const plain = foldText(typed);
    return `[${typed}${letters.flatMap((each) => (each.plain === plain ? each.letter : [])).join('')}]`;
  };
  return withLigatures(foldText(text.slice(0, LONGEST))).map((spelling) =>
    Array.from(spelling, anyOf).join(''),
  );
}

function withLigatures(text: string): string[] {
  const pieces = text.split(new RegExp(`(${[...LIGATURES.keys()].join('|')})`));
  return pieces.reduce(
    (starts, piece) =>
      [...new Set([piece, LIGATURES.get(piece) ?? piece])]
        .flatMap((form) => starts.map((start) => start + form))
        .slice(0, MOST_SPELLINGS),
    [''],
  );
}
