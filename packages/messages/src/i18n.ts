import { setupI18n, type I18n } from '@lingui/core';
import { compile, COUNT } from './compile.ts';

/**
 * Every text that a rider sees: `i18n.t('{count, plural, one {# trip} other {# trips}}', { count })`.
 * The English message is its own id, so English needs no catalogue and a screen's words load with the screen.
 */
export const i18n: I18n = setupI18n({ locale: 'en', messages: { en: {} } }).setMessagesCompiler(compile);

/** The `#` of a plural is written like every other figure: as the region does, whatever the language. */
export function writeCountsIn(locale: string): void {
  let format: Intl.NumberFormat | undefined;
  i18n.setFormatter(COUNT, (count) => (format ??= new Intl.NumberFormat(locale)).format(count as number));
}

writeCountsIn('en');
