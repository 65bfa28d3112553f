import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextScaleLimit } from '../ui/Text';
import { radius, space, useTheme } from '../ui/theme';

/** A key to a map's colours. `label` says the same to a screen reader. */
export function MapLegend({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const { colors, shadow } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.legend, { backgroundColor: colors.raised, boxShadow: shadow }]}
    >
      <TextScaleLimit value={1.2}>{children}</TextScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.full,
  },
});
