import type { Trip } from '@bike/logbook/trips/trip';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLogbookQuery } from './use-logbook-query';

/** Its data is null once the trip has been erased. A deleted one has `deletedAtMs`. */
export function useTrip(tripId: string): UseQueryResult<Trip | null> {
  return useLogbookQuery({
    key: ['trip', tripId],
    topics: ['trips'],
    read: ({ trips }) => trips.find(tripId),
  });
}
