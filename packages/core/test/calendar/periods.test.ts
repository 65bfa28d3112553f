import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { addDays, contains, isDay, monthAround, utcMsOf, weekAround } from '../../src/calendar/days.ts';
import { divide, rangeAround } from '../../src/calendar/periods.ts';
import { rangeLabel } from '../../src/calendar/range-label.ts';
import { createDateFormat } from '../../src/units/date-format.ts';

const day = fc.integer({ min: 0, max: 40_000 }).map((days) => addDays('1969-01-01', days));
const weekStart = fc.integer({ min: 0, max: 6 });

test('a week has seven days from the chosen start, across New Year too', async () => {
  assert.deepEqual(weekAround('2027-01-03', 1), { from: '2026-12-28', to: '2027-01-03' });
  assert.deepEqual(weekAround('2027-01-03', 0), { from: '2027-01-03', to: '2027-01-09' });
  await fc.assert(
    fc.property(day, weekStart, (within, start) => {
      const week = weekAround(within, start);
      assert.ok(contains(week, within));
      assert.equal(new Date(utcMsOf(week.from)).getUTCDay(), start);
      assert.equal(divide(week, 'day', start).length, 7);
    }),
    { seed: 1 },
  );
});

test('February follows the leap years', () => {
  assert.deepEqual(
    ['2024', '2026', '2100'].map((year) => monthAround(`${year}-02-10`).to),
    ['2024-02-29', '2026-02-28', '2100-02-28'],
  );
});

test('bars cover their period without gap or overlap', async () => {
  const division = fc.constantFrom(['month', 'week'], ['year', 'month'], ['year', 'week']);
  await fc.assert(
    fc.property(day, weekStart, division, (within, start, [span, unit]) => {
      const range = rangeAround(span, within, start);
      const bars = divide(range, unit, start);
      assert.deepEqual(
        bars.map(({ from }) => from),
        [range.from, ...bars.slice(0, -1).map(({ to }) => addDays(to, 1))],
      );
      assert.equal(bars.at(-1).to, range.to);
      assert.ok(bars.every(({ from, to }) => from <= to));
    }),
    { seed: 1 },
  );
});

test('only a real date is a day', () => {
  assert.ok(isDay('2024-02-29'));
  for (const text of ['2026-02-29', '2026-13-01', '2026-06', '', 'soon', undefined])
    assert.ok(!isDay(text), text);
});

test('a range is named as briefly as it can be', () => {
  const label = (from, to) => rangeLabel({ from, to }, createDateFormat('en-GB'));
  assert.equal(label('2026-06-13', '2026-06-13'), '13 Jun 2026');
  assert.equal(label('2026-06-08', '2026-06-14'), '8 Jun – 14 Jun 2026');
  assert.equal(label('2026-12-28', '2027-01-03'), '28 Dec 2026 – 3 Jan 2027');
  assert.equal(label('2026-06-01', '2026-06-30'), 'June 2026');
  assert.equal(label('2026-01-01', '2026-12-31'), '2026');
});
