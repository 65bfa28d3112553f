import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { i18n, speak } from '../src/i18n.ts';

const TRIPS = '{count, plural, one {# trip} other {# trips}}';
const trips = (...counts: number[]): string[] => counts.map((count) => i18n.t(TRIPS, { count }));

const writeCountsIn = (locale: string) => speak(i18n, { language: 'en', locale });

afterEach(() => writeCountsIn('en'));

test('English needs no catalogue', () => {
  assert.deepEqual(trips(0, 1, 5000), ['0 trips', '1 trip', '5,000 trips']);
  assert.equal(i18n.t({ id: 'Pause (noun)', message: 'Pause' }), 'Pause');
});

test('a count has the digits of the region and the plural of the language', () => {
  writeCountsIn('de-DE');
  assert.deepEqual(trips(5000), ['5.000 trips']);
  writeCountsIn('fr-FR');
  assert.deepEqual(trips(0), ['0 trips']);
  writeCountsIn('ja-JP');
  assert.deepEqual(trips(1), ['1 trip']);
});

test('a loaded language has its own plurals, and English fills its gaps', () => {
  const messages = { [TRIPS]: '{count, plural, one {# trasa} few {# trasy} other {# tras}}' };
  i18n.loadAndActivate({ locale: 'pl', messages });
  assert.deepEqual(trips(1, 3, 5, 22), ['1 trasa', '3 trasy', '5 tras', '22 trasy']);
  assert.equal(i18n.t('Open {name}', { name: 'Alps' }), 'Open Alps');
});

test("a rider's text stays text", () => {
  const name = "{count} # it's $& \\u0041";
  const message = '{count, plural, one {# photo of {name}} other {# photos of {name}}}';
  assert.equal(i18n.t(message, { count: 2, name }), `2 photos of ${name}`);
});
