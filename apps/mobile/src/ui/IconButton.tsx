import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ButtonBase, type CommonButtonProps } from './ButtonBase';
import type { Glyph } from './Icon';
import { size as sizes } from './theme';

interface IconButtonProps extends CommonButtonProps {
  /** What a screen reader says. */
  label: string;
  icon: Glyph;
  size?: 'regular' | 'glove';
  filled?: boolean;
}

export function IconButton({
  label,
  variant = 'plain',
  size = 'regular',
  style,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <ButtonBase
      {...rest}
      repeats
      accessibilityLabel={label}
      variant={variant}
      iconSize={size === 'glove' ? 32 : 22}
      style={[styles[size], style]}
    />
  );
}

const styles = StyleSheet.create({
  regular: { width: sizes.touch, height: sizes.touch },
  glove: { width: sizes.glove, height: sizes.glove },
});
