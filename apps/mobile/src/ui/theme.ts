import type { TextStyle } from 'react-native';
import { themes, type Theme } from './palette';
import { useDark } from './use-dark';

export { themes, type Colors, type Ink, type Theme } from './palette';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;
export const size = {
  touch: 44,
  /** A control for a gloved hand. */
  glove: 76,
  icon: 20,
  readableWidth: 680,
  /** From this window width on, the map sits beside the details. */
  wideWindow: 840,
} as const;

export const typeScale = {
  display: { fontSize: 40, lineHeight: 46, fontWeight: '700', letterSpacing: -0.8 },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 22, fontWeight: '400' },
  callout: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;

export function useTheme(): Theme {
  return useDark() ? themes.dark : themes.light;
}
