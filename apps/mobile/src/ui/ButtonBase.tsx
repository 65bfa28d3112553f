import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Pressable } from './Pressable';
import { radius, useTheme, type Colors, type Ink } from './theme';

const VARIANTS = {
  primary: { ground: 'accentFill', ink: 'onAccent' },
  secondary: { ground: 'fill', ink: 'text' },
  tinted: { ground: 'accentSoft', ink: 'accent' },
  plain: { ground: null, ink: 'accent' },
  warning: { ground: 'warningFill', ink: 'onWarning' },
  danger: { ground: 'dangerFill', ink: 'onDanger' },
  plainDanger: { ground: null, ink: 'danger' },
  /** Over a map. */
  floating: { ground: 'raised', ink: 'text' },
} as const satisfies Record<string, { ground: keyof Colors | null; ink: Ink }>;

type ButtonVariant = keyof typeof VARIANTS;

/** A coloured button turns grey while disabled, since faded colours look muddy on a dark ground. */
export function lookOf(variant: ButtonVariant, disabled = false): (typeof VARIANTS)[ButtonVariant] {
  return VARIANTS[disabled && VARIANTS[variant].ground ? 'secondary' : variant];
}

export interface CommonButtonProps {
  onPress: () => void;
  icon?: Glyph;
  variant?: ButtonVariant;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Takes both halves of a double tap, as a button that steps must. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

interface ButtonBaseProps extends CommonButtonProps {
  accessibilityLabel: string;
  variant: ButtonVariant;
  iconSize: number;
  filled?: boolean;
  children?: ReactNode;
}

/** The capsule of Button and IconButton: its colours, its states, and an icon that gives way to a spinner. */
export function ButtonBase(props: ButtonBaseProps): ReactElement {
  const { onPress, icon, variant, busy = false, disabled = false } = props;
  const { colors, shadow } = useTheme();
  const { ground, ink } = lookOf(variant, disabled);
  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      repeats={props.repeats}
      testID={props.testID}
      style={({ pressed }) => [
        styles.capsule,
        ground && { backgroundColor: colors[ground] },
        variant === 'floating' && { boxShadow: shadow },
        { opacity: disabled ? 0.5 : pressed ? 0.65 : 1 },
        props.style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && icon && <Icon icon={icon} color={ink} filled={props.filled} size={props.iconSize} />}
      {props.children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
