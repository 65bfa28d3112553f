import { createContext, use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { scalable } from './text-scale';
import { typeScale, useTheme, type Ink } from './theme';

export type TextVariant = keyof typeof typeScale;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: Ink;
  weight?: TextStyle['fontWeight'];
  align?: TextStyle['textAlign'];
}

/** Type that is large already grows less, as the systems' own titles do. */
export const MAX_SCALE: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.5,
  heading: 1.7,
};

/** The limit for what is pinned over the content or must keep to one line: footers, segments and toasts. */
export const CONTROL_TEXT_SCALE = 1.5;

/** How far the rider's text size may enlarge the text inside. */
export const TextScaleLimit = createContext(2.5);

export function Text({
  variant = 'body',
  color = 'text',
  weight = typeScale[variant].fontWeight,
  align,
  maxFontSizeMultiplier,
  style,
  ...rest
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const maxScale = Math.min(use(TextScaleLimit), maxFontSizeMultiplier ?? MAX_SCALE[variant] ?? Infinity);
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        scalable(typeScale[variant], maxScale),
        { color: colors[color], fontWeight: weight, textAlign: align, fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...rest}
    />
  );
}
