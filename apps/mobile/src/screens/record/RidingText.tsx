import { clamp } from '@bike/core/math/clamp';
import type { ReactElement, ReactNode } from 'react';
import { TextScaleLimit } from '../../ui/Text';
import { useLayout } from '../../ui/use-layout';

const MOST_SCALE = 1.3;
/** What three buttons or four figures need side by side. */
const LEAST_TEXT_WIDTH = 300;

/** A rider cannot scroll, so Record's text, which is large already, grows only a little, and never until it stacks. */
export function RidingText({ children }: { children: ReactNode }): ReactElement {
  const { textWidth, textScale } = useLayout();
  const limit = clamp((textWidth * textScale) / LEAST_TEXT_WIDTH, 1, MOST_SCALE);
  return <TextScaleLimit value={limit}>{children}</TextScaleLimit>;
}
