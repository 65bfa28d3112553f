import { addDays, contains, monthAround, yearAround } from '@bike/core/calendar/days';
import type { Day, DayRange } from '@bike/core/calendar/days';
import { barUnitOf, divide, rangeAround, samePointBefore } from '@bike/core/calendar/periods';
import type { BarUnit, Span } from '@bike/core/calendar/periods';
import type { DayTotals } from '@bike/core/progress/running-totals';
import { sumTotals } from '@bike/core/records/summary';
import type { Summary, Totals } from '@bike/core/records/summary';
import { asc, desc } from 'drizzle-orm';
import type { Reader } from '../db/database.ts';
import { countsWithin } from '../trips/conditions.ts';
import { trips } from '../trips/schema.ts';
import { readDays } from './days.ts';
import { inTotals, isFiltered } from './filter.ts';
import type { RideFilter } from './filter.ts';
import { combined, readMonths, readRides } from './summaries.ts';

export interface PeriodChoice {
  readonly span: Span;
  /** Any day of the period. */
  readonly day: Day;
  readonly today: Day;
  readonly weekStart: number;
  readonly filter: RideFilter;
}

export interface Bar extends DayRange, Totals {}

export interface PeriodReport extends DayRange, Pick<PeriodChoice, 'span' | 'today' | 'filter'> {
  readonly summary: Summary;
  /** The period before, and only up to the same point while this one is under way. Null for all time. */
  readonly previous: Bar | null;
  readonly barUnit: BarUnit;
  readonly bars: readonly Bar[];
  /** The riding days, except of all time. */
  readonly days: readonly DayTotals[];
  /** A day of each neighbouring period; null before the first ride, and after both the last ride and today. */
  readonly earlier: Day | null;
  readonly later: Day | null;
}

export async function reportPeriod(reader: Reader, choice: PeriodChoice): Promise<PeriodReport> {
  const { span, day, today, weekStart, filter } = choice;
  const history = await readHistory(reader, today);
  const range = span === 'all' ? wholeUnits(history) : rangeAround(span, nearestDay(history, day), weekStart);
  const barUnit = barUnitOf(span, range);
  const isByMonth = (span === 'year' || span === 'all') && !isFiltered(filter);
  const parts = isByMonth ? await readMonths(reader, range) : await readRides(reader, range, filter);
  const bars = divide(range, barUnit, weekStart).map((days) => ({
    ...days,
    ...sumTotals(parts.filter((part) => contains(days, part.day)).map(({ summary }) => summary)),
  }));
  const daysIn = async (days: DayRange): Promise<DayTotals[]> =>
    readDays(reader, await inTotals(reader, filter, days));
  const dayBefore = addDays(range.from, -1);
  const compared =
    span === 'all'
      ? null
      : contains(range, today)
        ? samePointBefore(span, today, weekStart)
        : rangeAround(span, dayBefore, weekStart);
  return {
    ...range,
    ...{ span, today, filter, barUnit },
    summary: combined(parts),
    previous: compared && { ...compared, ...sumTotals(await daysIn(compared)) },
    // One ride with a wrong clock would otherwise bring decades of empty bars.
    bars: barUnit === 'year' ? bars.filter((bar, i) => bar.trips > 0 || bars[i - 1]?.trips > 0) : bars,
    days: span === 'all' ? [] : await daysIn(range),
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
