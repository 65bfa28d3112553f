import { addDays, isDay, type Day } from '@bike/core/calendar/days';
import { rangeAround, SPANS } from '@bike/core/calendar/periods';
import type { Span } from '@bike/core/calendar/periods';
import type { Bounds } from '@bike/core/geo/bounds';
import { localDateOf } from '@bike/core/time/local-time';
import type { GoalProgress } from '@bike/logbook/goals/goals';
import { INDOOR_CHOICES, isFiltered, type RideFilter } from '@bike/logbook/overview/filter';
import type { PersonalRecord } from '@bike/logbook/overview/overview';
import type { PeriodReport } from '@bike/logbook/overview/period-report';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLogbook } from '../../state/use-logbook';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { useSettings } from '../../state/use-settings';

/** `day` is any day of the period, as YYYY-MM-DD. All may come from a typed address. */
export type PeriodParams = Partial<Record<'span' | 'day' | keyof RideFilter, string>> | undefined;

/** It is read as one, so that no part of the last period is ever shown under the next one's heading. */
export interface PeriodPage extends PeriodReport {
  readonly records: readonly PersonalRecord[];
  readonly goals: readonly GoalProgress[];
  readonly busiest: Bounds | null;
}

export function filterOf(params: PeriodParams): RideFilter {
  const text = (value: unknown): string | undefined =>
    typeof value === 'string' && value ? value : undefined;
  const indoor = INDOOR_CHOICES.find((choice) => choice === params?.indoor);
  return { bike: text(params?.bike), tag: text(params?.tag), indoor };
}

export function spanOf(params: PeriodParams): Span {
  return SPANS.find((span) => span === params?.span) ?? 'week';
}

function dayOf(params: PeriodParams): Day | undefined {
  return isDay(params?.day) ? params.day : undefined;
}

export function usePeriod(params: PeriodParams): UseQueryResult<PeriodPage> {
  const span = spanOf(params);
  const day = dayOf(params);
  const filter = filterOf(params);
  return useLogbookQuery({
    // An app that stays open overnight must not go on showing last week.
    key: ['period', span, day, filter, new Date().toDateString()],
    topics: ['trips', 'settings'],
    async read(logbook) {
      const { overview } = logbook;
      const period = await overview.period(span, day, filter);
      const [records, busiest, goals] = await Promise.all([
        overview.records(period.summary),
        overview.busiestArea(period),
        isFiltered(filter) ? [] : logbook.goals().then((goals) => goals.progress(period)),
      ]);
      return { ...period, records, busiest, goals };
    },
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
