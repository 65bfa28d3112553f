import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import type { LongListProps } from './LongList';

/** Reused rows lie out of order in the document, which Tab and screen readers follow. */
export function LongList<Item>(props: LongListProps<Item>): ReactElement {
  return <FlatList {...props} windowSize={5} />;
}
