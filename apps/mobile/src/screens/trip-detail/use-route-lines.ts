import { lineBetween } from '@bike/core/digest/route-line';
import type { RouteLine } from '@bike/core/digest/route-line';
import type { Shading } from '@bike/core/digest/shading';
import { useMemo } from 'react';
import type { MapLine } from '../../map/model';
import { exactPathsOf } from '../../map/paths';
import { useLineStyle } from '../../map/use-line-style';

const FADED = 0.35;

/** The route in the rider's style, or with `shading`, in one line for each of `shades` over a shared casing. Around a `stretch`, it fades. */
export function useRouteLines(
  line: RouteLine,
  shading: Shading | null,
  shades: readonly string[],
  stretch: RouteLine | null,
): MapLine[] {
  const style = useLineStyle();
  const paths = useMemo(() => exactPathsOf(line), [line]);
  return useMemo(() => {
    const route = { id: 'route', paths, ...style };
    if (stretch && !shading)
      return [
        { ...route, opacity: FADED, casing: false },
        { ...route, id: 'stretch', paths: exactPathsOf(stretch) },
      ];
    if (!shading) return [route];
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
  }, [line, paths, style, shading, shades, stretch]);
}
