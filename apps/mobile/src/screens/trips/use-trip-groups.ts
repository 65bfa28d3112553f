import type { ListedTrip, TripFilter, TripOrder } from '@bike/logbook/trips/list';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLogbookQuery } from '../../state/use-logbook-query';
import type { Group } from '../../ui/GroupedList';
import { useFormat } from '../../ui/use-format';
import { useIsImportInFront } from '../import/bulk/use-is-import-in-front';
import { groupTrips } from './groups';
import { isNarrowed } from './narrowing';
import { useGrowingLimit } from './use-growing-limit';

export interface TripGroups {
  /** Undefined until the first page has been read. */
  readonly groups: Group<ListedTrip>[] | undefined;
  /** Not one trip exists, as opposed to none that matches. */
  readonly isLibraryEmpty: boolean;
  readonly query: UseQueryResult;
  readonly showMore: () => void;
}

export function useTripGroups(filter: TripFilter, order: TripOrder, fromYear?: number): TripGroups {
  const format = useFormat();
  const [limit, growPast] = useGrowingLimit(JSON.stringify([filter, order, fromYear]));
  const isWhole = !isNarrowed(filter);
  const enabled = !useIsImportInFront();
  const query = useLogbookQuery({
    key: ['trip-list', filter, order, fromYear, limit],
    topics: ['trips'],
    enabled,
    // The rows of the last read stay until the next, so it remembers what it was asked.
    read: async ({ trips }) => ({
      ...(await trips.list({ ...filter, order, fromYear, limit })),
      order,
      isWhole,
      fromYear,
    }),
    keepPrevious: true,
  });
  const { data } = query;
  const months = useLogbookQuery({
    key: ['monthly-distances'],
    topics: ['trips'],
    enabled,
    read: ({ overview }) => overview.monthlyDistancesM(),
  });
  return {
    groups:
      data &&
      groupTrips(
        data.items,
        data.order,
        format,
        data.isWhole && filter.kind === 'ride' ? months.data : undefined,
      ),
    isLibraryEmpty: data?.isWhole === true && !data.fromYear && data.items.length === 0,
    query,
    showMore: () => growPast(data),
  };
}
