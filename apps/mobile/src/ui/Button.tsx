import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ButtonBase, lookOf, type CommonButtonProps } from './ButtonBase';
import { Text } from './Text';
import { size as sizes, space } from './theme';
import { useLayout } from './use-layout';

interface ButtonProps extends CommonButtonProps {
  /** Shown, and read by screen readers unless `accessibilityLabel` says more. */
  label: string;
  accessibilityLabel?: string;
  size?: 'small' | 'regular' | 'glove';
}

const LABELS = {
  small: { variant: 'callout', iconSize: 18 },
  regular: { variant: 'headline', iconSize: 20 },
  glove: { variant: 'heading', iconSize: 26 },
} as const;

export function Button({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'regular',
  icon,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const { cramped } = useLayout();
  return (
    <ButtonBase
      {...rest}
      accessibilityLabel={accessibilityLabel}
      variant={variant}
      icon={cramped ? undefined : icon}
      iconSize={LABELS[size].iconSize}
      style={[styles.button, styles[size], style]}
    >
      <Text
        variant={LABELS[size].variant}
        weight="600"
        color={lookOf(variant, rest.disabled).ink}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </ButtonBase>
  );
}

const styles = StyleSheet.create({
  button: { gap: space.sm, paddingVertical: space.sm, paddingHorizontal: space.lg },
  small: { minHeight: sizes.touch, paddingHorizontal: space.md, gap: 6 },
  regular: { minHeight: 50 },
  glove: { minHeight: sizes.glove },
  label: { flexShrink: 1 },
});
