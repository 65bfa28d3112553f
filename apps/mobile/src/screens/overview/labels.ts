import { utcMsOf } from '@bike/core/calendar/days';
import type { Span } from '@bike/core/calendar/periods';
import { rangeLabel } from '@bike/core/calendar/range-label';
import type { Measure } from '@bike/core/records/summary';
import type { Bar, PeriodReport } from '@bike/logbook/overview/period-report';
import { i18n } from '@bike/messages/i18n';
import type { Format } from '../../ui/use-format';
import { lookOfMeasure } from './measures';

const MOST_FULL_YEARS = 7;

export function spanOptions<Offered extends Span>(
  spans: readonly Offered[],
): { value: Offered; label: string }[] {
  const labels = { week: i18n.t('Week'), month: i18n.t('Month'), year: i18n.t('Year'), all: i18n.t('All') };
  return spans.map((value) => ({ value, label: labels[value] }));
}

/** What a screen reader says for a bar or a day. */
export function totalsLabel(bar: Bar, measure: Measure, format: Format): string {
  return i18n.t('{period}: {amount}, {count, plural, one {# trip} other {# trips}}', {
    period: rangeLabel(bar, format),
    amount: lookOfMeasure(measure, format).show(bar[measure]),
    count: bar.trips,
  });
}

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
