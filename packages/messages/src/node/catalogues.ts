import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parsePo } from 'pofile-ts';
import { createI18n, type Catalogue, type I18n } from '../i18n.ts';
import type { Language } from '../languages.ts';

export const CATALOGUES = fileURLToPath(new URL('../../locales/', import.meta.url));

/** The translations in a .po file, without those that are empty or marked as doubtful. */
export function parseCatalogue(po: string): Catalogue {
  const usable = parsePo(po).items.filter(({ msgstr, flags }) => msgstr[0] && !flags.fuzzy);
  return Object.fromEntries(usable.map(({ msgid, msgstr }) => [msgid, msgstr[0]]));
}

export function readCatalogue(language: Language): Catalogue {
  return language === 'en' ? {} : parseCatalogue(readFileSync(`${CATALOGUES}${language}.po`, 'utf8'));
}

const speakers: Partial<Record<Language, I18n>> = {};

/** Speaks one language for good, so that requests in different ones can overlap. Name it `i18n`, which extraction looks for. */
export function i18nIn(language: Language): I18n {
  return (speakers[language] ??= createI18n({ language, locale: language }, readCatalogue(language)));
}
