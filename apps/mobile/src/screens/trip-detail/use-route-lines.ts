import { lineBetween } from '@bike/core/digest/route-line';
import type { RouteLine } from '@bike/core/digest/route-line';
import type { Shading } from '@bike/core/digest/shading';
import { useMemo } from 'react';
import type { MapLine } from '../../map/model';
import { exactPathsOf } from '../../map/paths';
import { useLineStyle } from '../../map/use-line-style';

/** The route in the rider's style, or with `shading`, in one line for each of `shades` over a shared casing. */
export function useRouteLines(
  line: RouteLine,
  shading: Shading | null,
  shades: readonly string[],
): MapLine[] {
  const style = useLineStyle();
  const paths = useMemo(() => exactPathsOf(line), [line]);
  return useMemo(() => {
    if (!shading) return [{ id: 'route', paths, ...style }];
    const { width } = style;
    return [
      { id: 'route', paths, width, color: shades[Math.floor(shades.length / 2)] },
      ...shades.map((color, shade) => ({
        id: `shade-${shade}`,
        paths: shading.stretches
          .filter((stretch) => stretch.shade === shade)
          .flatMap(({ fromM, toM }) => exactPathsOf(lineBetween(line, fromM, toM))),
        color,
        width,
        casing: false,
      })),
    ];
  }, [line, paths, style, shading, shades]);
}
