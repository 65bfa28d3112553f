import type { DayRange } from '@bike/core/calendar/days';
import type { Milestones } from '@bike/logbook/overview/milestones';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { useSettings } from '../../state/use-settings';

export function useMilestones({ from, to }: DayRange, enabled = true): UseQueryResult<Milestones> {
  return useLogbookQuery({
    key: ['milestones', from, to, useSettings().units],
    topics: ['trips'],
    read: ({ overview }) => overview.milestones({ from, to }),
    enabled,
  });
}
