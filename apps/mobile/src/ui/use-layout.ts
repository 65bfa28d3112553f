import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { TextScaleLimit } from './Text';
import { useTextScale } from './text-scale';
import { size } from './theme';

const CRAMPED_WIDTH = 290;

/** The width of a panel that is narrower than the window, such as the details beside a map. */
export const PanelWidth = createContext<number | null>(null);

interface Layout {
  /** A tablet or laptop. */
  readonly wide: boolean;
  readonly textScale: number;
  /** The room for text: the width of the panel or window, over the text scale. */
  readonly textWidth: number;
  /** Text is so large for its room that what sits side by side should stack. */
  readonly cramped: boolean;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const textScale = Math.min(useTextScale(), use(TextScaleLimit));
  const textWidth = (use(PanelWidth) ?? Math.min(width, size.readableWidth)) / textScale;
  return { wide: width >= size.wideWindow, textScale, textWidth, cramped: textWidth < CRAMPED_WIDTH };
}
