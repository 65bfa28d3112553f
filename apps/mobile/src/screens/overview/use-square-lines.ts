import { sidesOf } from '@bike/core/heatmap/squares';
import type { Squares } from '@bike/logbook/overview/milestones';
import { useMemo } from 'react';
import type { MapLine } from '../../map/model';
import { useTheme } from '../../ui/theme';

/** Those that were added stand out. */
export function useSquareLines(squares: Squares | undefined): MapLine[] {
  const { muted, graphic } = useTheme().colors;
  return useMemo(
    () =>
      squares
        ? [
            { id: 'squares', paths: sidesOf(squares.earlier), color: muted, width: 1, casing: false },
            { id: 'new-squares', paths: sidesOf(squares.added), color: graphic, width: 1.5, casing: false },
          ]
        : [],
    [squares, muted, graphic],
  );
}
