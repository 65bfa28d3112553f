export const LANGUAGES = ['de', 'en', 'es', 'fr', 'it', 'nl', 'pl', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

/** English is in the code, and needs no catalogue. */
export type Translated = Exclude<Language, 'en'>;
export const TRANSLATED = LANGUAGES.filter((language) => language !== 'en');

/** The first of some tags, such as "de-AT", that the app speaks. */
export function languageAmong(tags: readonly string[]): Language | undefined {
  return tags
    .map((tag) => LANGUAGES.find((language) => language === tag.split('-')[0].toLowerCase()))
    .find(Boolean);
}

/** The language for an Accept-Language header, or for one tag. */
export function acceptedLanguage(header = ''): Language {
  const wishes = header.split(',').map((wish) => {
    const [tag, weight = '1'] = wish.split(/;\s*q=/i);
    return { tag: tag.trim(), weight: Number(weight) };
  });
  const ranked = wishes.filter(({ weight }) => weight > 0).sort((a, b) => b.weight - a.weight);
  return languageAmong(ranked.map(({ tag }) => tag)) ?? 'en';
}

export interface Tongue {
  /** Of the words. */
  readonly language: Language;
  /** Of dates and numbers. */
  readonly locale: string;
}

/**
 * Dates and numbers are written in the language of the words, as in the device's region. A device whose languages
 * the app does not speak keeps its own dates beside English words.
 */
export function tongueFor(chosen: string | null, deviceLocales: readonly string[]): Tongue {
  const [deviceLocale] = deviceLocales;
  const language = languageAmong(chosen === null ? deviceLocales : [chosen, ...deviceLocales]);
  if (!language || language === languageAmong([deviceLocale]))
    return { language: language ?? 'en', locale: deviceLocale };
  const region = /^[a-z]+(?:-[A-Z][a-z]{3})?(-(?:[A-Z]{2}|\d{3}))\b/.exec(deviceLocale)?.[1] ?? '';
  return { language, locale: language + region };
}
