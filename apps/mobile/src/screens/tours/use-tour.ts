import type { Stage } from '@bike/logbook/tours/stages';
import type { Tour } from '@bike/logbook/tours/tour';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLogbookQuery } from '../../state/use-logbook-query';
import type { Shot } from '../media/MediaStrip';

export function useTour(id: string): UseQueryResult<Tour | null> {
  return useLogbookQuery({
    key: ['tour', id],
    topics: ['trips', 'settings'],
    read: async ({ tours }) => (await tours()).find(id),
  });
}

export function useTourShots(tourId: string): (Shot & { trip: Stage })[] | undefined {
  return useLogbookQuery({
    key: ['tour-photos', tourId],
    topics: ['trips'],
    read: async ({ tours }) =>
      (await (await tours()).photos(tourId)).map(({ item, stage }) => ({ item, trip: stage })),
  }).data;
}
