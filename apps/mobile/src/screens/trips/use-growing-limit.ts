import type { Page } from '@bike/logbook/trips/list';
import { useState } from 'react';

const FIRST_PAGE = 30;

/**
 * How many rows a list reads. Doubling it as the rider scrolls keeps the list one consistent read, at twice the
 * cost of separate pages at most. It starts again when `listKey` changes.
 */
export function useGrowingLimit(listKey = ''): [limit: number, growPast: (page?: Page<unknown>) => void] {
  const [grown, setGrown] = useState({ listKey, limit: FIRST_PAGE });
  const limit = grown.listKey === listKey ? grown.limit : FIRST_PAGE;
  return [
    limit,
    (page) => page?.hasMore && page.items.length === limit && setGrown({ listKey, limit: limit * 2 }),
  ];
}
