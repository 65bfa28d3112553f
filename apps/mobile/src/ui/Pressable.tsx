import type { ReactElement } from 'react';
// eslint-disable-next-line no-restricted-imports -- this is what the rest of the app uses in its place
import { Pressable as PlainPressable, type PressableProps } from 'react-native';
import { useTap } from './use-tap';

/** React Native's own, but a double tap presses once. `repeats` is for a control that steps, such as Next. */
export function Pressable({
  onPress,
  repeats,
  ...props
}: PressableProps & { repeats?: boolean }): ReactElement {
  return <PlainPressable {...props} onPress={useTap(onPress, repeats)} />;
}
