import '../platform/plural-rules';
import { i18n, speak, type Catalogue } from '@bike/messages/i18n';
import { tongueFor, type Tongue, type Translated } from '@bike/messages/languages';
import { markPageLanguage } from '../platform/page-language';
import { deviceLocales } from '../platform/region';

const CATALOGUES: Record<Translated, () => Promise<{ default: Catalogue }>> = {
  de: () => import('@bike/messages/locales/de.po'),
  es: () => import('@bike/messages/locales/es.po'),
  fr: () => import('@bike/messages/locales/fr.po'),
  it: () => import('@bike/messages/locales/it.po'),
  ja: () => import('@bike/messages/locales/ja.po'),
  nl: () => import('@bike/messages/locales/nl.po'),
  pl: () => import('@bike/messages/locales/pl.po'),
};

let spoken: Tongue = { language: 'en', locale: deviceLocales()[0] };
let wanted = spoken;
speak(i18n, spoken);

/** How dates and numbers are written. `i18n` announces a change. */
export const currentLocale = (): string => spoken.locale;

/** Null is the device's. If its words cannot be loaded, the language stays as it is. */
export async function switchLanguage(chosen: string | null): Promise<void> {
  const tongue = (wanted = tongueFor(chosen, deviceLocales()));
  const { language, locale } = tongue;
  if (language === spoken.language && locale === spoken.locale) return;
  const catalogue = language === 'en' ? {} : (await CATALOGUES[language]()).default;
  if (tongue !== wanted) return;
  spoken = tongue;
  markPageLanguage(language);
  speak(i18n, tongue, catalogue);
}
