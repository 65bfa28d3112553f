import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../ui/theme';
import { usePlot, xAt, yAt } from './plot';

const DOT_PT = 12;
const RULE_PT = 1.5;

/** A position on a `ProfileChart`. */
export function ProfileMarker({ distanceM }: { distanceM: number }): ReactElement {
  const plot = usePlot();
  const { colors } = useTheme();
  const dot = {
    backgroundColor: plot.color,
    borderColor: colors.surface,
    transform: [{ translateY: yAt(plot, distanceM) }],
  };
  return (
    <View
      testID="profile-marker"
      style={[
        styles.rule,
        { backgroundColor: colors.text, transform: [{ translateX: xAt(plot, distanceM) }] },
      ]}
    >
      {plot.curve && <View style={[styles.dot, dot]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  rule: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -RULE_PT / 2,
    width: RULE_PT,
    pointerEvents: 'none',
  },
  dot: {
    position: 'absolute',
    top: -DOT_PT / 2,
    left: (RULE_PT - DOT_PT) / 2,
    width: DOT_PT,
    height: DOT_PT,
    borderWidth: 2,
    borderRadius: radius.full,
  },
});
