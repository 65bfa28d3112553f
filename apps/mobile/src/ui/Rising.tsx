import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';
import { space } from './theme';

const RISE = { animationName: { from: { transform: [{ translateY: space.xl }] } }, animationDuration: 140 };

/** A view that slides up a little as it appears. */
export function Rising({ style, ...props }: ViewProps): ReactElement {
  return <Animated.View {...props} style={[style, RISE]} />;
}
