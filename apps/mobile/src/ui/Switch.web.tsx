import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from './Pressable';
import { pressedBySpace } from './space-key';
import type { SwitchProps } from './Switch';
import { radius, size, useTheme } from './theme';

/** React Native for Web's own switch is too small for a thumb. */
export function Switch({ label, value, onChange, disabled }: SwitchProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      {...(!disabled && pressedBySpace(() => onChange(!value)))}
      style={({ pressed }) => [styles.target, pressed && styles.pressed, disabled && styles.disabled]}
    >
      <View
        style={[styles.track, value && styles.on, { backgroundColor: value ? colors.graphic : colors.muted }]}
      >
        <View style={[styles.knob, { backgroundColor: colors.knob }]} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { height: size.touch, marginVertical: -6, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
  track: { width: 51, padding: 2, borderRadius: radius.full },
  on: { alignItems: 'flex-end' },
  knob: { width: 27, height: 27, borderRadius: radius.full },
});
