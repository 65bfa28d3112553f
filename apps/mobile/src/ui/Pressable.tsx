import type { ReactElement } from 'react';
// eslint-disable-next-line no-restricted-imports -- this is what the rest of the app uses in its place
import { Pressable as PlainPressable, type PressableProps } from 'react-native';
import { useTap } from './use-tap';

/** React Native's own, but safe from a double tap that began on another control. */
export function Pressable({ onPress, ...props }: PressableProps): ReactElement {
  return <PlainPressable {...props} onPress={useTap(onPress)} />;
}
