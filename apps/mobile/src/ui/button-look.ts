import type { ViewStyle } from 'react-native';
import type { Colors, Ink, Theme } from './theme';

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

export type ButtonVariant = keyof typeof VARIANTS;

export function inkOf(variant: ButtonVariant): Ink {
  return VARIANTS[variant].ink;
}

export function groundOf(
  variant: ButtonVariant,
  theme: Theme,
  state: { pressed: boolean; disabled: boolean },
): ViewStyle {
  const { ground } = VARIANTS[variant];
  return {
    backgroundColor: ground ? theme.colors[ground] : undefined,
    boxShadow: variant === 'floating' ? theme.shadow : undefined,
    opacity: state.disabled ? 0.4 : state.pressed ? 0.65 : 1,
  };
}
