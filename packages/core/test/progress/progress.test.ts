import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { addMonths, monthAround } from '../../src/calendar/days.ts';
import { samePointBefore, weeksOfMonth } from '../../src/calendar/periods.ts';
import { eddingtonOf } from '../../src/progress/eddington.ts';
import { placeInYear, runningYears } from '../../src/progress/running-totals.ts';
import { standingOf } from '../../src/progress/standing.ts';

test('the same point of the period before, also where that one is shorter', () => {
  const before = (span, day) => Object.values(samePointBefore(span, day, 1)).join(' ');
  assert.equal(before('year', '2027-01-10'), '2026-01-01 2026-01-10');
  assert.equal(before('year', '2028-02-29'), '2027-01-01 2027-02-28');
  assert.equal(before('month', '2026-03-31'), '2026-02-01 2026-02-28');
  assert.equal(before('month', '2026-01-15'), '2025-12-01 2025-12-15');
  assert.equal(before('week', '2026-01-01'), '2025-12-22 2025-12-25');
  assert.equal(addMonths('2026-08-31', 18), '2028-02-29');
});

test('a month’s days stand under their weekdays', () => {
  const weeks = weeksOfMonth(monthAround('2026-02-10'), 1);
  assert.deepEqual([weeks.length, weeks[0].indexOf('2026-02-01'), weeks[4].indexOf('2026-02-28')], [5, 6, 5]);
  assert.equal(weeks.flat().filter(Boolean).length, 28);
  assert.equal(weeksOfMonth(monthAround('2026-02-10'), 0).length, 4);
});

test('the Eddington number meets its definition, and just so many more days raise it', async () => {
  const property = fc.property(
    fc.array(fc.integer({ min: 0, max: 30_000 }), { size: 'medium' }),
    (dailyM) => {
      const { number, daysToNext } = eddingtonOf(dailyM, 1000);
      const daysOf = (km) => dailyM.filter((metres) => metres >= km * 1000).length;
      assert.ok(daysOf(number) >= number && daysOf(number + 1) < number + 1);
      const after = (days) => eddingtonOf([...dailyM, ...Array(days).fill((number + 1) * 1000)], 1000).number;
      assert.deepEqual([after(daysToNext - 1), after(daysToNext)], [number, number + 1]);
    },
  );
  await fc.assert(property, { seed: 1 });
});

test('a goal is behind only by the days that are over, and ahead only beyond today’s share', () => {
  const week = { from: '2026-06-15', to: '2026-06-21' };
  const on = (day, done) => {
    const { state, by } = standingOf(done, 70, week, `2026-06-${day}`);
    return `${state} ${Math.round(by)}`;
  };
  assert.deepEqual(
    [on(15, 0), on(17, 5), on(17, 25), on(17, 42), on(17, 70), on(21, 65), on(22, 65)],
    ['onTrack 0', 'behind 15', 'onTrack 0', 'ahead 12', 'reached 0', 'onTrack 0', 'missed 5'],
  );
});

test('running totals put a date in the same place every year, and this year’s stop today', () => {
  const days = ['2024-02-29', '2024-03-01', '2025-03-01'].map((day) => ({ day, distanceM: 10 }));
  const years = runningYears(days, 'distanceM', '2027-01-10');
  assert.deepEqual(
    years.map(({ year, totals }) => [year, totals.length, totals[placeInYear('2025-03-01')]]),
    [
      [2024, 366, 20],
      [2025, 366, 10],
      [2027, 10, undefined],
    ],
  );
});
