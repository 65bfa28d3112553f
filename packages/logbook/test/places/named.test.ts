import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nodePlaceNamer } from '../../src/node/place-namer.ts';

const namer = nodePlaceNamer();
const namesFor = async (text) => (await namer.named(text, null, 5)).map(({ name }) => name);

test('a town is found by its beginning, in any case and with or without accents', async () => {
  for (const [typed, name] of [
    ['zurich', 'Zürich'],
    ['ZÜRI', 'Zürich'],
    ['Zu\u0308rich', 'Zürich'],
    ['  lodz ', 'Łódź'],
    ['tromso', 'Tromsø'],
    ['sao paulo', 'São Paulo'],
    ['istanbul', 'Istanbul'],
    ['izmir', 'İzmir'],
    ['Bérlin', 'Berlin'],
    ['saint etienne', 'Saint-Étienne'],
    ['l’aquila', "L'Aquila"],
    ['giessen', 'Gießen'],
    ['gießen', 'Gießen'],
  ])
    assert.equal((await namesFor(typed))[0]?.replace('’', "'"), name, typed);
});

test('what is typed is text, never a pattern', async () => {
  for (const typed of [
    '',
    ' ',
    '*',
    '?',
    'Ber*',
    'B?rlin',
    '[B]erlin',
    '[',
    '[^x]',
    '%',
    '\\',
    "' OR 1 --",
    'x'.repeat(5000),
  ])
    assert.deepEqual(await namesFor(typed), [], typed);
});

test('of two towns with one name the nearer comes first, and otherwise the larger', async () => {
  const countryOf = async (near) => (await namer.named('london', near, 1))[0].country;
  assert.equal(await countryOf(null), 'United Kingdom');
  assert.equal(await countryOf({ lat: 43.65, lon: -79.38 }), 'Canada');
});
