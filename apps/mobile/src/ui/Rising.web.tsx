import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps, ViewStyle } from 'react-native';
import { space } from './theme';

/** By CSS, which keeps the animation library out of start-up. */
export function Rising({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[style, styles.rise]} />;
}

const styles = StyleSheet.create({
  rise: {
    animationKeyframes: [{ from: { transform: `translateY(${space.xl}px)` } }],
    animationDuration: '140ms',
  } as ViewStyle,
});
