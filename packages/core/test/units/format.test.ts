import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDateFormat } from '../../src/units/date-format.ts';
import { createNumberFormat, DASH } from '../../src/units/number-format.ts';

const metric = createNumberFormat('en-GB', 'metric');
const imperial = createNumberFormat('en-US', 'imperial');

test('SI values are shown in the chosen units', () => {
  assert.deepEqual(
    [metric.distance(42_195), metric.speed(10), metric.elevation(1204)],
    ['42.2 km', '36.0 km/h', '1,204 m'],
  );
  assert.deepEqual(
    [imperial.distance(160_934.4), imperial.speed(10), imperial.elevation(1000)],
    ['100.0 mi', '22.4 mph', '3,281 ft'],
  );
  assert.deepEqual(
    [metric.shortDistance(80), metric.shortDistance(999.6), imperial.shortDistance(80)],
    ['80 m', '1.0 km', '262 ft'],
  );
  assert.equal(metric.distance(999_960), '1,000 km');
});

test('numbers follow the locale, and only the unit follows a plain space', () => {
  assert.equal(createNumberFormat('de-DE', 'metric').distance(42_195), '42,2 km');
  for (const locale of ['fr-FR', 'ru-RU', 'sv-SE', 'de-CH', 'hi-IN', 'ar-EG']) {
    assert.equal(createNumberFormat(locale, 'metric').elevation(1_234_567).split(' ').length, 2, locale);
  }
});

test('a figure comes in parts, whatever spaces its number holds', () => {
  assert.deepEqual(createNumberFormat('fr-FR', 'metric').parts.elevation(1204), [
    { number: '1\u202f204', unit: 'm' },
  ]);
  assert.deepEqual(metric.parts.duration(5040), [
    { number: '1', unit: 'h' },
    { number: '24', unit: 'min' },
  ]);
  assert.deepEqual(metric.parts.clock(245), [{ number: '4:05' }]);
  assert.deepEqual(metric.parts.speed(null), [{ number: '–' }]);
});

test('an unknown value is a dash, and nothing rounds to minus zero', () => {
  for (const show of [
    metric.distance,
    metric.shortDistance,
    metric.speed,
    metric.elevation,
    metric.duration,
    metric.clock,
    metric.percent,
  ]) {
    assert.deepEqual([show(null), show(NaN), show(Infinity)], [DASH, DASH, DASH]);
  }
  assert.equal(metric.elevation(-0.4), '0 m');
});

test('durations carry over when they round up', () => {
  assert.deepEqual([0, 59.4, 59.6, 3569, 3599, 5040, 360_000 + 1200].map(metric.duration), [
    '0 s',
    '59 s',
    '1 min',
    '59 min',
    '1 h',
    '1 h 24 min',
    '100 h',
  ]);
  assert.deepEqual([0, 245, 3599.9, 5045, 90_000, -65].map(metric.clock), [
    '0:00',
    '4:05',
    '59:59',
    '1:24:05',
    '25:00:00',
    '-1:05',
  ]);
});

test('sizes and counts', () => {
  assert.deepEqual([0, 1023, 1536, 20 * 2 ** 20, 5 * 2 ** 30].map(metric.bytes), [
    '0 B',
    '1,023 B',
    '1.5 KB',
    '20 MB',
    '5 GB',
  ]);
});

test('a date is shown in the time zone that is asked for', () => {
  const { date, time } = createDateFormat('en-GB');
  const newYearsEveMs = Date.UTC(2025, 11, 31, 20, 30);
  assert.deepEqual(
    [date(newYearsEveMs, 'Pacific/Auckland'), date(newYearsEveMs, 'America/Denver')],
    ['1 Jan 2026', '31 Dec 2025'],
  );
  assert.equal(time(newYearsEveMs, 'Europe/Berlin'), '21:30');
});

test('a date in a zone that the device lacks is shown in the device’s own', () => {
  const { dateTime } = createDateFormat('en-GB');
  assert.equal(dateTime(0, 'Europe/Renamed'), dateTime(0));
});

test('a month has one name in a locale with another calendar', () => {
  const { monthYear } = createDateFormat('fa-IR');
  assert.equal(monthYear(Date.UTC(2026, 5, 1), 'UTC'), monthYear(Date.UTC(2026, 5, 30), 'UTC'));
});
