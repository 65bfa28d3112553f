import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ButtonProps } from './Button';
import { Pressable } from './Pressable';
import { groundOf, inkOf } from './button-look';
import { Icon, type Glyph } from './Icon';
import { radius, size as sizes, useTheme } from './theme';

interface IconButtonProps extends Omit<ButtonProps, 'label' | 'accessibilityLabel' | 'size'> {
  /** What a screen reader says. */
  label: string;
  icon: Glyph;
  size?: 'regular' | 'glove';
  filled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'plain',
  size = 'regular',
  filled,
  busy = false,
  disabled = false,
  style,
  testID,
}: IconButtonProps): ReactElement {
  const theme = useTheme();
  const ink = inkOf(variant);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [
        styles.button,
        styles[size],
        groundOf(variant, theme, { pressed, disabled }),
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={theme.colors[ink]} />
      ) : (
        <Icon icon={icon} color={ink} filled={filled} size={size === 'glove' ? 32 : 22} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  regular: { width: sizes.touch, height: sizes.touch },
  glove: { width: sizes.glove, height: sizes.glove },
});
