import type { Changes, Topic } from '@bike/logbook/changes';
import type { Logbook } from '@bike/logbook/logbook';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { LogbookContext } from './use-logbook';

/** While thousands of trips arrive, screens refresh at this pace and not for each one. */
const REFRESH_INTERVAL_MS = 300;

export function LogbookProvider({
  logbook,
  children,
}: {
  logbook: Logbook;
  children: ReactNode;
}): ReactElement {
  const [client] = useState(
    // Reads are local: they need no network, and stay fresh until the logbook announces a change.
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { networkMode: 'always', staleTime: Infinity, gcTime: 60_000, retry: false },
        },
      }),
  );
  useEffect(() => refreshOnChange(client, logbook.changes), [client, logbook]);
  return (
    <LogbookContext value={logbook}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </LogbookContext>
  );
}

function refreshOnChange(client: QueryClient, changes: Changes): () => void {
  const resting = new Map<Topic, { isStale: boolean; timer: ReturnType<typeof setTimeout> }>();

  function refresh(topic: Topic): void {
    const rest = resting.get(topic);
    if (rest) {
      rest.isStale = true;
      return;
    }
    const wake = (): void => {
      const isStale = resting.get(topic)?.isStale;
      resting.delete(topic);
      if (isStale) refresh(topic);
    };
    resting.set(topic, { isStale: false, timer: setTimeout(wake, REFRESH_INTERVAL_MS) });
    const filter = {
      predicate: ({ meta }: { meta?: { topics?: Topic[] } }) => meta?.topics?.includes(topic) ?? false,
    };
    // Invalidating alone would let a first read that began before the change stand.
    void client.cancelQueries(filter).then(() => client.invalidateQueries(filter));
  }

  const unsubscribe = changes.subscribe(refresh);
  return () => {
    unsubscribe();
    resting.forEach(({ timer }) => clearTimeout(timer));
  };
}
