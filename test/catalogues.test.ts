import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TRANSLATED } from '@bike/messages/languages';
import { readCatalogue } from '@bike/messages/node/catalogues';
import { compileMessageOrThrow, type CompiledMessage } from '@lingui/message-utils/compileMessage';
import { englishMessages } from './support/messages.ts';

const english = await englishMessages();

/** The values that a message takes, those that it shows, and the keys that it selects by. */
function shapeOf(message: string, language: string) {
  const shape = { taken: new Set<string>(), shown: new Set<string>(), keys: new Set<string>() };
  function visit(tokens: CompiledMessage, counted?: string): void {
    for (const token of tokens) {
      if (token === '#' && counted) shape.shown.add(counted);
      if (typeof token === 'string') continue;
      const [name, type, choices = {}] = token;
      shape.taken.add(name);
      if (!type) shape.shown.add(name);
      const branches = Object.entries(choices as object).filter(([key]) => key !== 'offset');
      const keys = branches.map(([key]) => key);
      if (type === 'select') for (const key of keys) shape.keys.add(`${name} ${key}`);
      else if (type) checkForms(type, keys, language);
      for (const [, branch] of branches) visit(branch, type === 'select' ? counted : name);
    }
  }
  visit(compileMessageOrThrow(message));
  return shape;
}

/** A count has each form of the language, or `other` alone for words that do not change. */
function checkForms(type: string, keys: string[], language: string): void {
  assert.match(type, /^(plural|selectordinal)$/);
  const rules = new Intl.PluralRules(language, { type: type === 'plural' ? 'cardinal' : 'ordinal' });
  const forms = keys.filter((key) => !/^\d+$/.test(key));
  const needed = Array.from({ length: 120 }, (_, count) => count)
    .filter((count) => forms.length > 1 && !keys.includes(String(count)))
    .map((count) => rules.select(count));
  for (const form of ['other', ...needed]) assert.ok(forms.includes(form), `"${form}" is missing.`);
  const known: string[] = rules.resolvedOptions().pluralCategories;
  for (const form of forms) assert.ok(known.includes(form), `${language} has no "${form}".`);
}

function check(source: string, translation: string | undefined, language: string): void {
  assert.ok(translation, 'It is not translated.');
  const [wanted, found] = [shapeOf(source, 'en'), shapeOf(translation, language)];
  assert.deepEqual([...wanted.shown.difference(found.shown)], [], 'A value is not shown.');
  assert.deepEqual([...found.taken.difference(wanted.taken)], [], 'There is no such value.');
  assert.deepEqual(found.keys, wanted.keys, 'The keys of a select differ.');
}

for (const language of TRANSLATED) {
  test(`${language}.po translates every message, with its values and the language's plural forms, and holds no other`, () => {
    const catalogue = readCatalogue(language);
    const faults = Object.keys(catalogue).flatMap((id) => (english.has(id) ? [] : `${id}: It is not used.`));
    for (const [id, source] of english) {
      try {
        check(source, catalogue[id], language);
      } catch (error) {
        faults.push(`${id}: ${(error as Error).message.split('\n')[0]}`);
      }
    }
    assert.deepEqual(faults, []);
  });
}

const TRIPS = '{count, plural, one {# trip} other {# trips}}';
for (const [source, translation, fault] of [
  ['Save', undefined, /not translated/],
  ['Open {name}', 'Otwórz', /not shown/],
  ['Open {name}', 'Otwórz {name} {nazwa}', /no such value/],
  ['Open {name}', "Otwórz '{name}'", /not shown/],
  ['Open {name}', 'Otwórz {name', /invalid syntax|Unexpected/],
  [TRIPS, '{count, plural, one {# jazda} other {# jazdy}}', /"many" is missing/],
  [TRIPS, '{count, plural, one {#} two {#} few {#} many {#} other {#}}', /has no "two"/],
  [TRIPS, '{count, plural, other {jazdy}}', /not shown/],
  ['{span, select, week {a} other {b}}', '{span, select, tydzień {a} other {b}}', /keys of a select/],
] as const) {
  test(`in Polish, ${translation} is refused for ${source}`, () => {
    assert.throws(() => check(source, translation, 'pl'), fault);
  });
}
