import type { Topic } from '@bike/logbook/changes';
import type { Logbook } from '@bike/logbook/logbook';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLogbook } from './use-logbook';

interface LogbookQuery<Result> {
  /** A name for the read, then every value that it depends on. */
  readonly key: readonly unknown[];
  /** It is read again after a change to any of these. Other react-query hooks give them as `meta.topics`. */
  readonly topics: readonly Topic[];
  readonly read: (logbook: Logbook) => Promise<Result>;
  readonly enabled?: boolean;
  /** Shows the last key's result while the next is read, so that paging does not flash. */
  readonly keepPrevious?: boolean;
}

export function useLogbookQuery<Result>({
  key,
  topics,
  read,
  enabled,
  keepPrevious,
}: LogbookQuery<Result>): UseQueryResult<Result> {
  const logbook = useLogbook();
  return useQuery({
    queryKey: key,
    queryFn: () => read(logbook),
    meta: { topics },
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}
