import type { Tour } from '@bike/logbook/tours/tour';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLogbookQuery } from '../../state/use-logbook-query';

export function useTour(id: string): UseQueryResult<Tour | null> {
  return useLogbookQuery({
    key: ['tour', id],
    topics: ['trips', 'settings'],
    read: async ({ tours }) => (await tours()).find(id),
  });
}
