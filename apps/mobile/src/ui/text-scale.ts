import { useWindowDimensions, type TextStyle } from 'react-native';

/** How much larger than usual the rider has set text. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}

/** A phone applies the rider's text size by itself. */
export function scalable(style: TextStyle, _maxScale: number): TextStyle {
  return style;
}
