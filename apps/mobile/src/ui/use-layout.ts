import { useWindowDimensions } from 'react-native';
import { useTextScale } from './text-scale';
import { size } from './theme';

const CRAMPED_WIDTH = 290;

export interface Layout {
  /** A tablet or laptop. */
  readonly wide: boolean;
  /** Text is so large for the window that what sits side by side should stack. */
  readonly cramped: boolean;
  readonly textScale: number;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  return { wide: width >= size.wideWindow, cramped: width / textScale < CRAMPED_WIDTH, textScale };
}
