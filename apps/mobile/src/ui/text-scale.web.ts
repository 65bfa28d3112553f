import type { TextStyle } from 'react-native';

const USUAL_FONT_SIZE_PX = 16;
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE_PX;

export function useTextScale(): number {
  return scale;
}

/** React Native for Web sets text in pixels, which ignore the browser's font size. */
export function scalable(style: TextStyle, maxScale: number): TextStyle {
  const factor = Math.min(scale, maxScale);
  return {
    ...style,
    fontSize: style.fontSize && style.fontSize * factor,
    lineHeight: style.lineHeight && style.lineHeight * factor,
  };
}
