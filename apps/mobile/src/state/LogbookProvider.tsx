import type { Logbook } from '@bike/logbook/logbook';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { forgetOutdated, refreshOnChange } from './refresh-queries';
import { LogbookContext } from './use-logbook';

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
  useEffect(() => forgetOutdated(client), [client]);
  return (
    <LogbookContext value={logbook}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </LogbookContext>
  );
}
