import type { Search } from '@bike/logbook/sensors/sensors';
import { useEffect, useRef, useState } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';

/** Long enough to wet a strap and spin a wheel. A search holds strangers' sensors too, so it does not go on for ever. */
const SEARCH_FOR_MS = 120_000;

interface Searching {
  readonly search: Search | null;
  readonly isStarting: boolean;
  readonly start: () => void;
  readonly stop: () => void;
}

/** A search for sensors, which ends with the component. A failure is a toast unless `onFailure` shows it. */
export function useSearch(onFailure?: (message: string) => void): Searching {
  const { sensors } = useLogbook();
  const [search, setSearch] = useState<Search | null>(null);
  const isMounted = useRef(false);
  const { run, isBusy } = useAction(async () => {
    const started = await sensors.search();
    if (isMounted.current) setSearch(started);
    else started.stop();
  }, onFailure);

  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);
  useEffect(() => {
    if (!search) return;
    const timer = setTimeout(() => setSearch(null), SEARCH_FOR_MS);
    return () => {
      clearTimeout(timer);
      search.stop();
    };
  }, [search]);

  return { search, isStarting: isBusy, start: run, stop: () => setSearch(null) };
}
