import type { Bounds } from '@bike/core/geo/bounds';
import type { Heatmap } from '@bike/logbook/overview/overview';
import type { MapLine } from '../../map/model';
import { exactPathsOf } from '../../map/paths';
import type { Theme } from '../../ui/theme';

/** Rides that overlap add up to the full colour. */
const TRACE = { width: 2.5, opacity: 0.55 };
const THINNEST_LAYER = 1.5;
const WIDTH_PER_LAYER = 0.6;

/** In a view of a continent or more, a holiday's rides are a speck unless they are drawn as a blot. */
const FAR_VIEW_DEGREES = 20;
const FAR_EXTRA_WIDTH = 6;

export function isFarView({ west, east }: Bounds): boolean {
  return east - west > FAR_VIEW_DEGREES;
}

export function heatLinesOf(heatmap: Heatmap, theme: Theme, isFar: boolean): MapLine[] {
  const lines = thinLinesOf(heatmap, theme);
  return isFar ? lines.map((line) => ({ ...line, width: line.width + FAR_EXTRA_WIDTH })) : lines;
}

function thinLinesOf(heatmap: Heatmap, { heat }: Theme): MapLine[] {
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
