import { foldText } from '@bike/core/text/fold';
import { withGregorianCalendar } from '@bike/core/time/gregorian';
import { and, inArray, like, or, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { MAX_SEARCH_LENGTH } from './conditions.ts';
import { trips } from './schema.ts';

const YEARS = /(?<!\d)(19|20)\d\d(?!\d)/g;
const SHORTEST_MONTH_PREFIX = 3;
const MONTHS = Array.from({ length: 12 }, (_, i) => String(i + 1).padStart(2, '0'));

/** `instr` has no wildcards to escape. */
const says = (words: string): SQL => sql`instr(${trips.searchText}, ${words}) > 0`;

/** Every word occurs in the trip's text, or names its year, month or day in one of the `locales`. */
export function matches(search: string, locales: readonly string[] = []): SQL | undefined {
  let text = foldText(search.slice(0, MAX_SEARCH_LENGTH));
  if (text === '') return undefined;
  const conditions: (SQL | undefined)[] = [];
  // A heading of the list, such as "agosto de 2019" or "2019年8月", holds more than the two words.
  for (const year of new Set(text.match(YEARS)))
    for (const { month, words } of monthsIn(locales, year).filter(({ words }) => text.includes(words))) {
      text = text.replace(words, ' ');
      conditions.push(or(like(trips.localDate, `${year}-${month}-%`), says(words)));
    }

  const words = [...new Set(text.match(/[^\s\0]+/g))];
  const names = monthsIn(locales);
  const monthsNamed = (word: string): string[] =>
    names
      .filter((name) =>
        word.length < SHORTEST_MONTH_PREFIX ? name.words === word : name.words.startsWith(word),
      )
      .map(({ month }) => month);
  const hasMonth = conditions.length > 0 || words.some((word) => monthsNamed(word).length > 0);
  for (const word of words) {
    const months = monthsNamed(word);
    const day = hasMonth ? /^(\d\d?)[.,]?$/.exec(word)?.[1] : undefined;
    conditions.push(
      or(
        says(word),
        /^\d{4}(-\d\d){0,2}$/.test(word) ? like(trips.localDate, `${word}%`) : undefined,
        months.length > 0 ? inArray(sql`substr(${trips.localDate}, 6, 2)`, months) : undefined,
        day === undefined ? undefined : like(trips.localDate, `%-${day.padStart(2, '0')}`),
      ),
    );
  }
  return and(...conditions);
}

function monthsIn(locales: readonly string[], year?: string): { month: string; words: string }[] {
  const style = { month: 'long', year: year ? 'numeric' : undefined, timeZone: 'UTC' } as const;
  return [...new Set(locales)].flatMap((locale) => {
    const formatter = new Intl.DateTimeFormat(withGregorianCalendar(locale), style);
    return MONTHS.map((month) => ({
      month,
      words: foldText(formatter.format(Date.UTC(Number(year ?? 2000), Number(month) - 1, 15))),
    }));
  });
}
