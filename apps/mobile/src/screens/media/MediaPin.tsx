import type { MediaItem } from '@bike/logbook/trips/media-item';
import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { radius, space, useTheme } from '../../ui/theme';
import { ItemTile } from './Tile';

export const PIN_SIDE = 44;

interface MediaPinProps {
  item: MediaItem;
  /** How many items the pin stands for. */
  count: number;
  isUnavailable: boolean;
}

/** A thumbnail whose tip, at the bottom, marks the place. */
export function MediaPin({ item, count, isUnavailable }: MediaPinProps): ReactElement {
  const { colors } = useTheme();
  const frameColor = isUnavailable ? colors.raised : colors.knob;
  return (
    <View aria-hidden style={styles.pin} testID="media-pin">
      <View style={[styles.frame, { backgroundColor: frameColor }]}>
        <ItemTile item={item} side={PIN_SIDE} />
        {isUnavailable && (
          <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.2} style={styles.words}>
            {i18n.t('Unavailable')}
          </Text>
        )}
      </View>
      <View style={[styles.tip, { borderTopColor: frameColor }]} />
      {count > 1 && (
        <View style={[styles.count, { backgroundColor: colors.accentFill }]}>
          <Text variant="caption" color="onAccent" weight="700" align="center" maxFontSizeMultiplier={1.2}>
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Some maps clip a marker to its box, so the count and the shadow lie inside it.
  pin: { alignItems: 'center', paddingTop: space.sm, paddingHorizontal: space.sm },
  frame: {
    alignItems: 'center',
    padding: 2,
    borderRadius: radius.sm + 2,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.45)',
  },
  words: { paddingHorizontal: space.xs },
  tip: { borderTopWidth: 7, borderLeftWidth: 6, borderRightWidth: 6, borderColor: 'transparent' },
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radius.full,
  },
});
