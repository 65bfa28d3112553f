import { isDay } from '@bike/core/calendar/days';
import { SPANS } from '@bike/core/calendar/periods';
import type { Span } from '@bike/core/calendar/periods';
import type { PeriodReport } from '@bike/logbook/overview/period-report';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLogbookQuery } from '../../state/use-logbook-query';

/** `day` is any day of the period, as YYYY-MM-DD. Both may come from a typed address. */
export type PeriodParams = { span?: string; day?: string } | undefined;

export function spanOf(params: PeriodParams): Span {
  return SPANS.find((span) => span === params?.span) ?? 'week';
}

export function usePeriod(params: PeriodParams): UseQueryResult<PeriodReport> {
  const span = spanOf(params);
  const day = isDay(params?.day) ? params.day : undefined;
  return useLogbookQuery({
    // An app that stays open overnight must not go on showing last week.
    key: ['period', span, day, new Date().toDateString()],
    topics: ['trips', 'settings'],
    read: ({ overview }) => overview.period(span, day),
    keepPrevious: true,
  });
}
