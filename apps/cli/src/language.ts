import { languageAmong, type Tongue } from '@bike/messages/languages';

// Node takes it from LC_ALL, LC_MESSAGES or LANG, and on Windows from the system.
const { locale } = new Intl.NumberFormat().resolvedOptions();
const language = languageAmong([locale]) ?? 'en';

/** An environment that says nothing passes for American, so English is written the same everywhere. */
export const tongue: Tongue = { language, locale: language === 'en' ? 'en-GB' : locale };
