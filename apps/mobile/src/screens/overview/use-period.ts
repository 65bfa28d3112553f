import { addDays, isDay, type Day } from '@bike/core/calendar/days';
import { rangeAround, SPANS } from '@bike/core/calendar/periods';
import type { Span } from '@bike/core/calendar/periods';
import { localDateOf } from '@bike/core/time/local-time';
import type { PeriodReport } from '@bike/logbook/overview/period-report';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLogbook } from '../../state/use-logbook';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { useSettings } from '../../state/use-settings';

/** `day` is any day of the period, as YYYY-MM-DD. Both may come from a typed address. */
export type PeriodParams = { span?: string; day?: string } | undefined;

export function spanOf(params: PeriodParams): Span {
  return SPANS.find((span) => span === params?.span) ?? 'week';
}

function dayOf(params: PeriodParams): Day | undefined {
  return isDay(params?.day) ? params.day : undefined;
}

export function usePeriod(params: PeriodParams): UseQueryResult<PeriodReport> {
  const span = spanOf(params);
  const day = dayOf(params);
  return useLogbookQuery({
    // An app that stays open overnight must not go on showing last week.
    key: ['period', span, day, new Date().toDateString()],
    topics: ['trips', 'settings'],
    read: ({ overview }) => overview.period(span, day),
    keepPrevious: true,
  });
}

/** Gives a day of the period before or after the chosen one, even while the screen still shows the last choice. */
export function useNeighbour(
  params: PeriodParams,
  { data, isPlaceholderData }: UseQueryResult<PeriodReport>,
): (side: 'earlier' | 'later') => Day | undefined {
  const { clock } = useLogbook();
  const { weekStart } = useSettings();
  const span = spanOf(params);
  return (side) => {
    if (!isPlaceholderData || span === 'all') return data?.[side] ?? undefined;
    const day = dayOf(params) ?? localDateOf(clock.nowMs(), clock.timeZone());
    const { from, to } = rangeAround(span, day, weekStart);
    return side === 'earlier' ? addDays(from, -1) : addDays(to, 1);
  };
}
