import { addDays, contains, monthAround, yearAround } from '@bike/core/calendar/days';
import type { Day, DayRange } from '@bike/core/calendar/days';
import { barUnitOf, divide, rangeAround } from '@bike/core/calendar/periods';
import type { BarUnit, Span } from '@bike/core/calendar/periods';
import type { Summary, Totals } from '@bike/core/records/summary';
import { asc, desc } from 'drizzle-orm';
import type { Reader } from '../db/database.ts';
import { countsWithin } from '../trips/conditions.ts';
import { trips } from '../trips/schema.ts';
import { combined, readMonths, readRides } from './summaries.ts';

export interface PeriodChoice {
  readonly span: Span;
  /** Any day of the period. */
  readonly day: Day;
  readonly today: Day;
  readonly weekStart: number;
}

export interface Bar extends DayRange, Pick<Totals, 'trips' | 'distanceM'> {}

export interface PeriodReport extends DayRange {
  readonly span: Span;
  readonly summary: Summary;
  /** Null for all time. */
  readonly previous: Totals | null;
  readonly barUnit: BarUnit;
  readonly bars: readonly Bar[];
  /** A day of each neighbouring period; null before the first ride, and after both the last ride and today. */
  readonly earlier: Day | null;
  readonly later: Day | null;
}

export async function reportPeriod(
  reader: Reader,
  { span, day, today, weekStart }: PeriodChoice,
): Promise<PeriodReport> {
  const history = await readHistory(reader, today);
  const range = span === 'all' ? wholeUnits(history) : rangeAround(span, nearestDay(history, day), weekStart);
  const read = span === 'week' || span === 'month' ? readRides : readMonths;
  const parts = await read(reader, range);
  const barUnit = barUnitOf(span, range);
  const bars = divide(range, barUnit, weekStart).map((days) => {
    const { trips: count, distanceM } = combined(parts.filter((part) => contains(days, part.day)));
    return { ...days, trips: count, distanceM };
  });
  const dayBefore = addDays(range.from, -1);
  return {
    ...range,
    span,
    summary: combined(parts),
    previous: span === 'all' ? null : combined(await read(reader, rangeAround(span, dayBefore, weekStart))),
    barUnit,
    // One ride with a wrong clock would otherwise bring decades of empty bars.
    bars: barUnit === 'year' ? bars.filter((bar, i) => bar.trips > 0 || bars[i - 1]?.trips > 0) : bars,
    earlier: history.from < range.from ? dayBefore : null,
    later: history.to > range.to ? addDays(range.to, 1) : null,
  };
}

/** From the first ride to the last, and at least today. */
async function readHistory(reader: Reader, today: Day): Promise<DayRange> {
  const endOf = async (direction: typeof asc): Promise<Day> => {
    const [ride] = await reader
      .select({ day: trips.localDate })
      .from(trips)
      .where(countsWithin())
      .orderBy(direction(trips.localDate))
      .limit(1);
    return ride?.day ?? today;
  };
  const [first, last] = [await endOf(asc), await endOf(desc)];
  return { from: first < today ? first : today, to: last > today ? last : today };
}

/** A typed address can name any day. */
function nearestDay({ from, to }: DayRange, day: Day): Day {
  if (day < from) return from;
  return day > to ? to : day;
}

function wholeUnits(history: DayRange): DayRange {
  const around = barUnitOf('all', history) === 'year' ? yearAround : monthAround;
  return { from: around(history.from).from, to: around(history.to).to };
}
