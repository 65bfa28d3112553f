import { writeFile } from '@bike/logbook/files/transfer';
import { openDatabaseAsync } from 'expo-sqlite';
import { openDatabase } from '../../src/platform/database';
import { files } from '../../src/platform/files';
import { deviceRegion } from '../../src/platform/region';
import { connectionOf } from '../../src/platform/sqlite-connection';

jest.mock('expo-sqlite', () => require('./support/expo-sqlite'));
jest.mock('expo-file-system', () => require('./support/expo-file-system'));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-localization', () => ({
  Weekday: { SUNDAY: 1, MONDAY: 2 },
  getLocales: jest.fn(() => [{ languageTag: 'en-GB' }]),
  getCalendars: jest.fn(),
}));

test('the database is durable, and a failed statement keeps its own message', async () => {
  const sql = await openDatabase('test.db');
  expect([await sql.query('PRAGMA journal_mode', []), await sql.query('PRAGMA synchronous', [])]).toEqual([
    [['wal']],
    [[2]],
  ]);
  await sql.query('create table rides (name unique)', []);
  await sql.query('insert into rides values (?)', ['one']);
  await expect(sql.query('insert into rides values (?)', ['one'])).rejects.toThrow(
    'UNIQUE constraint failed',
  );
  await sql.close();
});

test('a repeated statement is prepared once, and only so many are kept', async () => {
  const database = await openDatabaseAsync('kept.db');
  const prepare = jest.spyOn(database, 'prepareAsync');
  const sql = connectionOf(database);
  for (let i = 0; i < 100; i++) {
    expect([await sql.query('select ?', [i]), await sql.query(`select ${i}`, [])]).toEqual([[[i]], [[i]]]);
  }
  expect(prepare).toHaveBeenCalledTimes(101);
  await sql.query('select 99', []);
  await sql.query('select 0', []);
  expect(prepare).toHaveBeenCalledTimes(102);
  await sql.close();
});

test('a file appears only once it is whole, replaces the old one, and is read in pieces', async () => {
  await writeFile(files, 'media/a.jpg', [Uint8Array.of(9)]);
  const broken = (function* () {
    yield Uint8Array.of(8);
    throw new Error('Cut off.');
  })();
  await expect(writeFile(files, 'media/a.jpg', broken)).rejects.toThrow('Cut off.');
  expect([...(await (await files.open('media/a.jpg')).read(0, 10))]).toEqual([9]);

  const file = await writeFile(files, 'media/a.jpg', [Uint8Array.of(1, 2), Uint8Array.of(3, 4)]);
  expect([file.sizeBytes, [...(await file.read(1, 2))], [...(await file.read(4, 2))]]).toEqual([
    4,
    [2, 3],
    [],
  ]);
  expect([await files.list('media'), await files.list('scratch')]).toEqual([['a.jpg'], []]);
  await files.delete('media');
  await files.delete('media');
  expect(await files.open('media/a.jpg')).toBeNull();
});

test.each([
  ['us', 1, { units: 'imperial', weekStart: 0 }],
  ['uk', 2, { units: 'imperial', weekStart: 1 }],
  ['metric', 7, { units: 'metric', weekStart: 6 }],
  [null, null, { units: 'metric', weekStart: 1 }],
])('the first units and week start follow the region (%s, %s)', (measurementSystem, firstWeekday, region) => {
  const localization = jest.requireMock('expo-localization');
  localization.getLocales.mockReturnValue([{ measurementSystem }]);
  localization.getCalendars.mockReturnValue([{ firstWeekday }]);
  expect(deviceRegion()).toEqual(region);
});
