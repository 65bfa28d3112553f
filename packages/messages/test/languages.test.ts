import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createNumberFormat } from '@bike/core/units/number-format';
import { i18n as shared } from '../src/i18n.ts';
import { acceptedLanguage, tongueFor } from '../src/languages.ts';
import { i18nIn, parseCatalogue } from '../src/node/catalogues.ts';
import { unitSymbols } from '../src/unit-symbols.ts';

test('words follow the choice or the device, and figures follow the words in the device’s region', () => {
  for (const [chosen, device, language, locale] of [
    [null, ['de-CH', 'en-US'], 'de', 'de-CH'],
    [null, ['sv-SE', 'fr-FR'], 'fr', 'fr-SE'],
    [null, ['th-TH'], 'en', 'th-TH'],
    ['en', ['de-DE'], 'en', 'en-DE'],
    ['ja', ['zh-Hant-TW'], 'ja', 'ja-TW'],
    ['pl', ['en'], 'pl', 'pl'],
    ['tlh', ['nl-BE'], 'nl', 'nl-BE'],
  ] as const)
    assert.deepEqual(tongueFor(chosen, device), { language, locale });
});

test('a request gets the language that it likes best, and English for anything else', () => {
  const headers = ['sv, fr;q=0.5, DE-at;q=0.8', 'ja', 'de;q=0', '*', '../de', ';q=x,,', undefined];
  assert.deepEqual(headers.map(acceptedLanguage), ['de', 'ja', 'en', 'en', 'en', 'en', 'en']);
});

test('languages are spoken side by side', () => {
  const words = [i18nIn('de'), i18nIn('ja'), shared].map((speaker) => speaker.t('Settings'));
  assert.deepEqual(words, ['Einstellungen', '設定', 'Settings']);
});

test('an empty or doubtful translation is left out', () => {
  const po = ['msgid "A"\nmsgstr "a \\"1\\""', 'msgid "B"\nmsgstr ""', '#, fuzzy\nmsgid "C"\nmsgstr "c"'];
  assert.deepEqual(parseCatalogue(['msgid ""\nmsgstr ""', ...po].join('\n\n')), { A: 'a "1"' });
});

test('a language has its own unit symbols', () => {
  const [dutch, french] = (['nl', 'fr'] as const).map((language) =>
    createNumberFormat(language, 'metric', unitSymbols(i18nIn(language))),
  );
  assert.deepEqual(
    [dutch.speed(5), dutch.units.speed.symbol, dutch.duration(5040), french.bytes(2 ** 21)],
    ['18,0 km/u', 'km/u', '1 u 24 min', '2 Mo'],
  );
});
