import { lineBetween } from '@bike/core/digest/route-line';
import type { RouteLine } from '@bike/core/digest/route-line';
import type { Shading } from '@bike/core/digest/shading';
import type { DistanceRange } from '@bike/core/track/track';
import { useMemo } from 'react';
import type { MapLine, Path } from '../../map/model';
import { exactPathsOf } from '../../map/paths';
import { useLineStyle } from '../../map/use-line-style';

const FADED = 0.35;

/** The route in the rider's style, or with `shading`, in one line for each of `shades` over a shared casing. Around `zoom`, it fades. */
export function useRouteLines(
  line: RouteLine,
  shading: Shading | null,
  shades: readonly string[],
  zoom: DistanceRange | null,
): MapLine[] {
  const style = useLineStyle();
  const paths = useMemo(() => exactPathsOf(line), [line]);
  return useMemo(() => {
    const route = { id: 'route', paths, ...style };
    const pathsOf = ({ fromM, toM }: DistanceRange): Path[] => {
      const [from, to] = [Math.max(fromM, zoom?.fromM ?? 0), Math.min(toM, zoom?.toM ?? Infinity)];
      return from < to ? exactPathsOf(lineBetween(line, from, to)) : [];
    };
    const faded = zoom ? [{ ...route, opacity: FADED, casing: false }] : [];
    const shown = zoom ? { ...route, id: 'stretch', paths: pathsOf(zoom) } : route;
    if (!shading) return [...faded, shown];
    const { width } = style;
    return [
      ...faded,
      { id: shown.id, paths: shown.paths, width, color: shades[Math.floor(shades.length / 2)] },
      ...shades.map((color, shade) => ({
        id: `shade-${shade}`,
        paths: shading.stretches.filter((stretch) => stretch.shade === shade).flatMap(pathsOf),
        color,
        width,
        casing: false,
      })),
    ];
  }, [line, paths, style, shading, shades, zoom]);
}
