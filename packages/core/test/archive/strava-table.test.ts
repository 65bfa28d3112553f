import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { activityOf } from '../../src/archive/activity-kind.ts';
import { readStravaTable } from '../../src/archive/strava-table.ts';
import { generateRide } from '../support/rides.ts';

const read = (text) => readStravaTable(typeof text === 'string' ? new TextEncoder().encode(text) : text);
const RIDE = {
  path: 'activities/7.fit.gz',
  name: 'Col, côté "sud"',
  sport: 'Ride',
  notes: 'One\nTwo',
  gear: 'Blue',
  mediaPaths: [],
};
const START = '42,"24 mai 2012 à 16:27:40","Col, côté ""sud""",Ride,"One\nTwo",3600,"21,5"';
const OLD = `id,date,name,type,description,elapsed_time,distance,commute,gear,filename\n${START},false,Blue,${RIDE.path}\n`;
const headerOf = (count) => Array.from({ length: count }, (_, i) => `列${i}`).join(',');

const TABLES = {
  'ten columns from before 2019': OLD,
  'ten translated columns': `${headerOf(10)}\n${START},false,Blue,${RIDE.path}`,
  'no private note': `${headerOf(14)}\n${START},150,12,false,Blue,${RIDE.path},70,9`,
  'a hundred translated columns': `${headerOf(104)}\n${START},150,12,false,,Blue,${RIDE.path}${','.repeat(91)}`,
  'English columns in another order': `Filename,Activity Gear,Activity Description,Activity Type,Activity Name\n${RIDE.path},Blue,"One\nTwo",Ride,"Col, côté ""sud"""`,
  'a byte order mark, CRLF and empty lines': `\ufeff${OLD.replaceAll('\n', '\r\n')}\r\n,,,\r\n`,
  semicolons: `${headerOf(10).replaceAll(',', ';')}\n42;x;"Col, côté ""sud""";Ride;"One\nTwo";1;2,5;false;Blue;${RIDE.path}`,
  'mixed line ends and a line of totals': `${OLD.replace('\n', '\r\n')}Total,,,,,3600\r`,
  'UTF-16': Buffer.from(`\ufeff${OLD}`, 'utf16le'),
};
for (const [kind, table] of Object.entries(TABLES)) {
  test(`a table with ${kind} is read`, () => assert.deepEqual(read(table), [RIDE]));
}

test('media are found by their look, and a lost file or a manual entry has no path', () => {
  const row = (path, media) => `${START},150,12,false,Private,Blue,${path},70,${media},last`;
  const listings = read(
    [headerOf(16), row(RIDE.path, 'media/a.jpg|media/b.mp4'), row('#error#', ''), row('', '')].join('\n'),
  );
  assert.deepEqual(listings[0], {
    ...RIDE,
    notes: 'One\nTwo\n\nPrivate',
    mediaPaths: ['media/a.jpg', 'media/b.mp4'],
  });
  assert.deepEqual(
    listings.slice(1).map(({ path, mediaPaths }) => [path, mediaPaths]),
    [
      ['', []],
      ['', []],
    ],
  );
});

test('columns that cannot be told are never guessed', async () => {
  assert.equal(read(`${headerOf(3)}\n1,${RIDE.path},Name`), null);
  assert.equal(read(`${headerOf(12)}\n${START.replace(',Ride', '')},150,12,false,,Blue,${RIDE.path}`), null);
  await fc.assert(
    fc.property(fc.uint8Array(), (bytes) => read(bytes) === null),
    { seed: 1 },
  );
});

test('the sport is told in the account’s language, else by the file, else by the pace', () => {
  const activityKindOf = (word, sport, speedMps = 7) => {
    const found = activityOf(word, {
      sport,
      isIndoor: false,
      origin: 'track',
      track: generateRide({ speedMps }).track,
    });
    return found.sport === 'cycling'
      ? found.isIndoor
        ? 'virtual-ride'
        : 'ride'
      : found.sport && 'other-sport';
  };
  const kinds = (words, fileSport = null) => new Set(words.map((word) => activityKindOf(word, fileSport)));
  const rides = [
    'Ride',
    'E-Bike Ride',
    'Mountain Bike Ride',
    'Radfahrt',
    'Vélo',
    'Sortie VTT',
    'Bici da corsa',
    'Pedalada',
    'マウンテンバイクライド',
  ];
  assert.deepEqual(kinds(rides, 'running'), new Set(['ride']));
  const others = [
    'Run',
    'Virtual Run',
    'Weight Training',
    'Lauf',
    'Wanderung',
    'Course à pied',
    'Carrera',
    'Corsa',
    'Corrida',
    'Hardlopen',
    'ランニング',
  ];
  assert.deepEqual(kinds(others, 'cycling'), new Set(['other-sport']));
  assert.deepEqual(kinds(['Virtual Ride', 'Virtuelle Radfahrt', 'Vélo virtuel']), new Set(['virtual-ride']));
  assert.deepEqual(
    [activityKindOf('Juoksu', 'running'), ...[7, 3, 1.2].map((mps) => activityKindOf('Trail', null, mps))],
    ['other-sport', 'ride', null, 'other-sport'],
  );
});

test('a table with more rows than an import has files is refused, as is one of millions of columns', () => {
  assert.throws(() => readStravaTable(Buffer.from(','.repeat(8_000_001))), {
    detail: { code: 'over-cells' },
  });
  assert.throws(() => readStravaTable(Buffer.from('1,a\n'.repeat(200_001))), {
    detail: { code: 'over-rows', rows: 200_000 },
  });
});
