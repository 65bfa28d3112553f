import { addDays, addMonths, contains, monthAround, weekAround, yearAround, yearOf } from './days.ts';
import type { Day, DayRange } from './days.ts';

export const SPANS = ['week', 'month', 'year', 'all'] as const;
export type Span = (typeof SPANS)[number];
export type BoundedSpan = Exclude<Span, 'all'>;
export type BarUnit = 'day' | 'week' | 'month' | 'year';

const MOST_MONTH_BARS = 12;

export function rangeAround(unit: BarUnit, day: Day, weekStart: number): DayRange {
  switch (unit) {
    case 'day':
      return { from: day, to: day };
    case 'week':
      return weekAround(day, weekStart);
    case 'month':
      return monthAround(day);
    case 'year':
      return yearAround(day);
  }
}

/** Covers `range` with whole units, the first and last cut to fit. */
export function divide(range: DayRange, unit: BarUnit, weekStart: number): DayRange[] {
  const parts: DayRange[] = [];
  for (let from = range.from; ;) {
    const { to } = rangeAround(unit, from, weekStart);
    if (to >= range.to) return [...parts, { from, to: range.to }];
    parts.push({ from, to });
    from = addDays(to, 1);
  }
}

export function barUnitOf(span: Span, range: DayRange): BarUnit {
  if (span !== 'all') return ({ week: 'day', month: 'week', year: 'month' } as const)[span];
  const monthIndex = (day: Day): number => yearOf(day) * 12 + Number(day.slice(5, 7));
  return monthIndex(range.to) - monthIndex(range.from) < MOST_MONTH_BARS ? 'month' : 'year';
}

/** The period before that of `day`, from its start to the point that `day` has in its own. */
export function samePointBefore(span: BoundedSpan, day: Day, weekStart: number): DayRange {
  const to = span === 'week' ? addDays(day, -7) : addMonths(day, span === 'month' ? -1 : -12);
  return { from: rangeAround(span, to, weekStart).from, to };
}

/** A month as the rows of a calendar, with null for the days of its neighbours. */
export function weeksOfMonth(month: DayRange, weekStart: number): (Day | null)[][] {
  return divide(month, 'week', weekStart).map((week) => {
    const { from } = weekAround(week.from, weekStart);
    const days = Array.from({ length: 7 }, (_, i) => addDays(from, i));
    return days.map((day) => (contains(week, day) ? day : null));
  });
}
