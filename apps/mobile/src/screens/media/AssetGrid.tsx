import type { Candidate } from '@bike/logbook/media/library-media';
import { i18n } from '@bike/messages/i18n';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../ui/Icon';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { radius, size, space, useTheme } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { Tile } from './Tile';
import { labelOf } from './wording';

const WIDEST_CELL = 132;

interface AssetGridProps {
  candidates: readonly Candidate[];
  selectedIds: ReadonlySet<string>;
  onToggle: (assetId: string) => void;
  timeZone: string;
  header: ReactElement;
}

export function AssetGrid({
  candidates,
  selectedIds,
  onToggle,
  timeZone,
  header,
}: AssetGridProps): ReactElement {
  const { colors } = useTheme();
  const format = useFormat();
  const { left, right } = useSafeAreaInsets();
  const width = Math.min(useWindowDimensions().width - left - right, size.readableWidth) - 2 * space.lg;
  const columns = Math.ceil(width / WIDEST_CELL);
  const side = (width - space.xs * (columns - 1)) / columns;

  function renderCell({ item }: { item: Candidate }): ReactElement {
    const isChecked = item.isAttached || selectedIds.has(item.assetId);
    return (
      <Pressable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={
          item.isAttached
            ? i18n.t('{item}, attached', { item: labelOf(item, timeZone, format) })
            : labelOf(item, timeZone, format)
        }
        disabled={item.isAttached}
        onPress={() => onToggle(item.assetId)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <Tile kind={item.kind} uri={item.uri} side={side} />
        {item.isAttached ? (
          <View style={[styles.mark, styles.attached, { backgroundColor: colors.raised }]}>
            <Text variant="caption" maxFontSizeMultiplier={1.3}>
              {i18n.t('Attached')}
            </Text>
          </View>
        ) : (
          <View
            style={[
              styles.mark,
              styles.box,
              { backgroundColor: isChecked ? colors.accentFill : colors.scrim, borderColor: colors.knob },
            ]}
          >
            {isChecked && <Icon icon={Check} color="onAccent" size={16} />}
          </View>
        )}
      </Pressable>
    );
  }

  return (
    <FlatList
      key={columns}
      numColumns={columns}
      data={candidates}
      extraData={selectedIds}
      keyExtractor={({ assetId }) => assetId}
      renderItem={renderCell}
      windowSize={5}
      ListHeaderComponent={header}
      columnWrapperStyle={styles.row}
      contentContainerStyle={[styles.grid, { width }]}
    />
  );
}

const styles = StyleSheet.create({
  grid: { alignSelf: 'center', gap: space.xs, paddingVertical: space.lg },
  row: { gap: space.xs },
  pressed: { opacity: 0.65 },
  mark: { position: 'absolute', top: 6, right: 6, borderRadius: radius.full },
  box: { width: 26, height: 26, alignItems: 'center', justifyContent: 'center', borderWidth: 2 },
  attached: { paddingHorizontal: space.sm, paddingVertical: 2 },
});
