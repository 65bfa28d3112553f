import type { DateFormat } from '../units/date-format.ts';
import { isSameRange, monthAround, utcMsOf, yearAround, yearOf } from './days.ts';
import type { DayRange } from './days.ts';

/** "2026", "June 2026", "13 Jun 2026" or "8 Jun – 14 Jun 2026". */
export function rangeLabel(range: DayRange, format: DateFormat): string {
  const fromMs = utcMsOf(range.from);
  if (range.from === range.to) return format.date(fromMs, 'UTC');
  if (isSameRange(range, monthAround(range.from))) return format.monthYear(fromMs, 'UTC');
  if (isSameRange(range, yearAround(range.from))) return format.year(fromMs, 'UTC');
  const start = yearOf(range.from) === yearOf(range.to) ? format.dayMonth : format.date;
  return `${start(fromMs, 'UTC')} – ${format.date(utcMsOf(range.to), 'UTC')}`;
}
