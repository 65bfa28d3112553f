import { foldText } from '@bike/core/text/fold';

/** From the letter A to the end of Latin Extended-B, and Latin Extended Additional. */
const LATIN = [
  [0x41, 0x24f],
  [0x1e00, 0x1eff],
];
const LONGEST = 40;

/** A GLOB pattern for `text` in any case and with any accents. The gazetteer would be half as large again with folded names. */
export function anySpellingOf(text: string): string {
  const letters = LATIN.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, i) => String.fromCodePoint(first + i)),
  )
    .filter((letter) => letter.toLowerCase() !== letter.toUpperCase())
    .map((letter) => ({ letter, plain: foldText(letter) }));
  return Array.from(text.normalize().slice(0, LONGEST), (typed) => {
    if (/[ ^\]'’-]/.test(typed)) return "[ '’-]";
    const plain = foldText(typed);
    return `[${typed}${letters.flatMap((each) => (each.plain === plain ? each.letter : [])).join('')}]`;
  }).join('');
}
