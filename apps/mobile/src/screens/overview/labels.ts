import { utcMsOf } from '@bike/core/calendar/days';
import { rangeLabel } from '@bike/core/calendar/range-label';
import type { Bar, PeriodReport } from '@bike/logbook/overview/period-report';
import { i18n } from '@bike/messages/i18n';
import type { Format } from '../../ui/use-format';

const MOST_FULL_YEARS = 7;

export function periodLabel(period: PeriodReport, format: Format): string {
  return period.span === 'all' ? i18n.t('All time') : rangeLabel(period, format);
}

/** Short enough to stand under its bar. */
export function barLabel({ from, to }: Bar, { barUnit, bars }: PeriodReport, format: Format): string {
  const fromMs = utcMsOf(from);
  switch (barUnit) {
    case 'day':
      return format.weekday(fromMs, 'UTC');
    case 'week':
      return [...new Set([from, to])].map((day) => format.number(Number(day.slice(8)))).join('–');
    case 'month':
      return format.monthInitial(fromMs, 'UTC');
    case 'year':
      return bars.length > MOST_FULL_YEARS ? `’${from.slice(2, 4)}` : from.slice(0, 4);
  }
}
