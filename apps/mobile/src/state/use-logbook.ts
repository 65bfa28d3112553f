import type { Logbook } from '@bike/logbook/logbook';
import { createContext, use } from 'react';

export const LogbookContext = createContext<Logbook | null>(null);

export function useLogbook(): Logbook {
  const logbook = use(LogbookContext);
  if (!logbook) throw new Error('useLogbook needs a LogbookProvider above it.');
  return logbook;
}
