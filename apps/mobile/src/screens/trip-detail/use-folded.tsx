import { i18n } from '@bike/messages/i18n';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Row } from '../../ui/Row';

const SHOWN_AT_FIRST = 8;

/** The rows of a table that are in view, and for a long one the row that unfolds it. */
export function useFolded<Item>(items: readonly Item[], showAllTitle: string): [readonly Item[], ReactNode] {
  const [showsAll, setShowsAll] = useState(false);
  if (items.length <= SHOWN_AT_FIRST + 2) return [items, null];
  const title = showsAll ? i18n.t('Show fewer') : showAllTitle;
  const toggle = <Row tone="accent" title={title} onPress={() => setShowsAll(!showsAll)} />;
  return [showsAll ? items : items.slice(0, SHOWN_AT_FIRST), toggle];
}
