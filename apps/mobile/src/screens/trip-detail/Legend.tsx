import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { radius, space, useTheme } from '../../ui/theme';

interface LegendProps {
  readonly shades: readonly string[];
  readonly low: string;
  readonly high: string;
}

/** What the colours of a shaded line mean. */
export function Legend({ shades, low, high }: LegendProps): ReactElement {
  const { colors, shadow } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={`Line colours from ${low} to ${high}`}
      style={[styles.legend, { backgroundColor: colors.raised, boxShadow: shadow }]}
    >
      <Text variant="caption" maxFontSizeMultiplier={1.2}>
        {low}
      </Text>
      <View style={styles.ramp}>
        {shades.map((backgroundColor) => (
          <View key={backgroundColor} style={[styles.shade, { backgroundColor }]} />
        ))}
      </View>
      <Text variant="caption" maxFontSizeMultiplier={1.2}>
        {high}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.full,
    pointerEvents: 'none',
  },
  ramp: { flexDirection: 'row', borderRadius: radius.full, overflow: 'hidden' },
  shade: { width: 10, height: 8 },
});
