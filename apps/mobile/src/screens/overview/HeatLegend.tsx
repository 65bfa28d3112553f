import { HEAT_THRESHOLDS } from '@bike/core/heatmap/layers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { radius, space, useTheme } from '../../ui/theme';

const LABEL = { variant: 'caption', maxFontSizeMultiplier: 1.3 } as const;

export function HeatLegend(): ReactElement {
  const { colors, heat } = useTheme();
  return (
    <View aria-hidden style={[styles.legend, { backgroundColor: colors.raised }]}>
      <Text {...LABEL} color="secondary">
        Rides
      </Text>
      {HEAT_THRESHOLDS.map((rides, i) => (
        <View key={rides} style={[styles.step, { borderColor: heat[i] }]}>
          <Text {...LABEL} align="center">{`${rides}+`}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    flexDirection: 'row',
    gap: space.xs,
    paddingVertical: 6,
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
    pointerEvents: 'none',
  },
  step: { minWidth: 26, borderBottomWidth: 3 },
});
