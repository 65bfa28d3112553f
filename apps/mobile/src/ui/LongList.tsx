import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

export interface LongListProps<Item> extends Pick<
  FlashListProps<Item>,
  'keyExtractor' | 'getItemType' | 'keyboardShouldPersistTaps' | 'contentContainerStyle'
> {
  data: readonly Item[];
  onEndReached?: () => void;
  onEndReachedThreshold?: number;
  renderItem: (info: { item: Item }) => ReactElement;
  ListHeaderComponent?: ReactElement;
  ListEmptyComponent?: ReactElement;
}

/** Only the rows near the window exist, and they are reused. */
export function LongList<Item>(props: LongListProps<Item>): ReactElement {
  // A row that is added at the top should come into view, not push the list past it.
  return (
    <FlashList {...props} maintainVisibleContentPosition={{ disabled: true }} keyboardDismissMode="on-drag" />
  );
}
