import { setupI18n, type I18n } from '@lingui/core';
import { compile, COUNT } from './compile.ts';
import type { Tongue } from './languages.ts';

export type { I18n };

/** Translations by the id of their message. What is missing is shown in English. */
export type Catalogue = Record<string, string>;

/** Switches to a language. The `#` of a plural is written like every other figure, by the locale. */
export function speak(speaker: I18n, { language, locale }: Tongue, messages: Catalogue = {}): I18n {
  let format: Intl.NumberFormat | undefined;
  speaker.setFormatter(COUNT, (count) => (format ??= new Intl.NumberFormat(locale)).format(count as number));
  speaker.loadAndActivate({ locale: language, messages });
  return speaker;
}

export function createI18n(tongue: Tongue, messages?: Catalogue): I18n {
  return speak(setupI18n().setMessagesCompiler(compile), tongue, messages);
}

/**
 * Every text that a rider sees: `i18n.t('{count, plural, one {# trip} other {# trips}}', { count })`.
 * The English message is its own id, so English needs no catalogue and a screen's words load with the screen.
 */
export const i18n: I18n = createI18n({ language: 'en', locale: 'en' });
