import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Pressable } from './Pressable';
import { groundOf, inkOf, type ButtonVariant } from './button-look';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { radius, size as sizes, space, useTheme } from './theme';

export interface ButtonProps {
  /** Shown, and read by screen readers unless `accessibilityLabel` says more. */
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  icon?: Glyph;
  variant?: ButtonVariant;
  size?: 'small' | 'regular' | 'glove';
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const LABELS = {
  small: { variant: 'callout', iconSize: 18 },
  regular: { variant: 'headline', iconSize: 20 },
  glove: { variant: 'heading', iconSize: 26 },
} as const;

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  size = 'regular',
  busy = false,
  disabled = false,
  style,
  testID,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const ink = inkOf(variant);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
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
      {busy && <ActivityIndicator aria-hidden color={theme.colors[ink]} />}
      {!busy && icon && <Icon icon={icon} color={ink} size={LABELS[size].iconSize} />}
      <Text variant={LABELS[size].variant} weight="600" color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.full,
  },
  small: { minHeight: sizes.touch, paddingHorizontal: space.md, gap: 6 },
  regular: { minHeight: 50 },
  glove: { minHeight: sizes.glove },
  label: { flexShrink: 1 },
});
