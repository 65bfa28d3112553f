import { explain } from '@bike/messages/explain';
import type { ReactElement } from 'react';
import { ErrorState, Loading } from './states';

/** What a screen shows while its read has no result. */
export function QueryFallback({
  query,
}: {
  query: { error: Error | null; refetch: () => unknown };
}): ReactElement {
  return query.error ? (
    <ErrorState message={explain(query.error)} onRetry={() => void query.refetch()} />
  ) : (
    <Loading />
  );
}
