import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LongList } from './LongList';
import { Text } from './Text';
import { radius, size, space, useTheme } from './theme';

export interface Group<Item> {
  readonly key: string;
  readonly title?: string;
  /** At the end of the title's line. */
  readonly detail?: string;
  readonly items: readonly Item[];
}

type Line<Item> = { readonly key: string } & (
  | { readonly type: 'title'; readonly group: Group<Item> }
  | { readonly type: 'item'; readonly item: Item; readonly isFirst: boolean; readonly isLast: boolean }
);

interface GroupedListProps<Item> {
  groups: readonly Group<Item>[];
  renderRow: (item: Item) => ReactElement;
  header?: ReactNode;
  /** Shown under the header when there are no groups. */
  empty?: ReactElement;
  onEndReached?: () => void;
  /** For a table, which is not held to the width of text. */
  isFullWidth?: boolean;
}

/** Sections of any length. */
export function GroupedList<Item extends { id: string }>(props: GroupedListProps<Item>): ReactElement {
  const { groups, renderRow, header, empty, onEndReached } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const spare = useWindowDimensions().width - insets.left - insets.right - size.readableWidth;
  const margin = space.lg + (props.isFullWidth ? 0 : Math.max(0, spare / 2));
  return (
    <LongList
      data={groups.flatMap(linesOf)}
      keyExtractor={(line) => line.key}
      getItemType={(line) => line.type}
      renderItem={({ item: line }) =>
        line.type === 'title' ? (
          <Title title={line.group.title} detail={line.group.detail} />
        ) : (
          <View
            style={[
              styles.row,
              line.isFirst && styles.first,
              line.isLast && styles.last,
              { backgroundColor: colors.surface },
            ]}
          >
            <View style={line.isFirst && styles.withoutSeparator}>{renderRow(line.item)}</View>
          </View>
        )
      }
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={empty}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}

      keyboardShouldPersistTaps="handled"

      contentContainerStyle={{ paddingHorizontal: margin, paddingBottom: insets.bottom }}
    />
  );
}

function linesOf<Item extends { id: string }>(group: Group<Item>): Line<Item>[] {
  const rows = group.items.map((item, i): Line<Item> => ({
    type: 'item',
    key: item.id,
    item,
    isFirst: i === 0,
    isLast: i === group.items.length - 1,
  }));
  return group.title ? [{ type: 'title', key: group.key, group }, ...rows] : rows;
}

function Title({ title, detail }: Pick<Group<unknown>, 'title' | 'detail'>): ReactElement {
  return (
    <View style={styles.title}>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      <Text variant="callout" color="secondary">
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingTop: space.xs, paddingBottom: space.lg },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.xs,
    paddingBottom: space.sm,
  },
  row: { overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  last: { borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg, marginBottom: space.xl },
  withoutSeparator: { marginTop: -1 },
});
