import type { GarageBike } from '@bike/logbook/garage/garage';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLogbookQuery } from '../../state/use-logbook-query';

export function useBikes(): UseQueryResult<GarageBike[]> {
  return useLogbookQuery({
    key: ['garage'],
    topics: ['trips', 'settings'],
    read: async (logbook) => (await logbook.garage()).bikes(),
  });
}
