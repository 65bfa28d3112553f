import { localDateOf } from '@bike/core/time/local-time';
import type { Day } from '@bike/core/calendar/days';
import type { RideTraining, Training } from '@bike/logbook/training/training';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLogbook } from '../../state/use-logbook';
import { useLogbookQuery } from '../../state/use-logbook-query';

export function useTrainingQuery<Result>(
  key: readonly unknown[],
  read: (training: Training) => Promise<Result>,
): UseQueryResult<Result> {
  return useLogbookQuery({
    key: ['training', ...key],
    topics: ['trips', 'settings'],
    read: async (logbook) => read(await logbook.training()),
  });
}

export function useRideTraining(tripId: string): UseQueryResult<RideTraining | null> {
  return useTrainingQuery(['ride', tripId], (training) => training.ofTrip(tripId));
}

export function useToday(): Day {
  const { clock } = useLogbook();
  return localDateOf(clock.nowMs(), clock.timeZone());
}
