import type { Heatmap } from '@bike/logbook/overview/overview';
import type { MapLine } from '../../map/model';
import { exactPathsOf } from '../../map/paths';
import type { Theme } from '../../ui/theme';

/** Rides that overlap add up to the full colour. */
const TRACE = { width: 2.5, opacity: 0.55 };
const THINNEST_LAYER = 1.5;
const WIDTH_PER_LAYER = 0.6;

export function heatLinesOf(heatmap: Heatmap, { heat }: Theme): MapLine[] {
  if ('traces' in heatmap) {
    return [
      { id: 'traces', paths: heatmap.traces.flatMap(exactPathsOf), color: heat[1], casing: false, ...TRACE },
    ];
  }
  return heatmap.layers.map(({ rides, paths }, i) => ({
    id: `heat-${rides}`,
    paths,
    color: heat[i],
    width: THINNEST_LAYER + i * WIDTH_PER_LAYER,
    casing: false,
  }));
}
