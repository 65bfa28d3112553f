import { useMemo } from 'react';
import { useSettings } from '../state/use-settings';
import { useTheme } from '../ui/theme';
import type { LineStyle } from './model';

/** Wider than the rider's line and its casing, so that it still shows where the rider is right on top of it. */
const FOLLOWED_EXTRA_PT = 7;

/** The line that the rider chose in Settings. */
export function useLineStyle(): LineStyle {
  const { lineColor, lineWidth, lineStyle } = useSettings();
  return useMemo(
    () => ({ color: lineColor, width: lineWidth, dashed: lineStyle === 'dashed' }),
    [lineColor, lineWidth, lineStyle],
  );
}

/** The grey line of a followed trip. */
export function useFollowedLineStyle(): LineStyle {
  const { lineWidth } = useSettings();
  const { muted } = useTheme().colors;
  return useMemo(
    () => ({ color: muted, width: lineWidth + FOLLOWED_EXTRA_PT, casing: false }),
    [muted, lineWidth],
  );
}
