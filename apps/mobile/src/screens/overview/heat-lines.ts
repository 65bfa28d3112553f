import { boundsOf } from '@bike/core/geo/bounds';
import type { Bounds } from '@bike/core/geo/bounds';
import type { HeatLayer } from '@bike/core/heatmap/layers';
import type { Track } from '@bike/core/track/track';
import type { Heatmap } from '@bike/logbook/overview/overview';
import type { MapLine, Path } from '../../map/model';
import { boundsOfPath, exactPathsOf } from '../../map/paths';
import { offsetOf, positionAt } from '../../map/projection';
import type { Theme } from '../../ui/theme';

/** Rides that overlap add up to the full colour. */
const TRACE = { width: 2.5, opacity: 0.55, casing: false };
const THINNEST_LAYER = 1.5;
const WIDTH_PER_LAYER = 0.6;

/** What is smaller than this on the screen is drawn as a dot. As a line it would be a speck, or dropped. */
const DOT_PT = 8;
/** From here outwards the view holds a country or more, and a small path of the grid is a whole place. */
const FAR_ZOOM = 5;

export function heatLinesOf(heatmap: Heatmap, { heat }: Theme, zoom: number): MapLine[] {
  return 'traces' in heatmap
    ? traceLines(heatmap.traces, heat[1], zoom)
    : heatmap.layers.flatMap((layer, i) => layerLines(layer, heat[i], i, zoom));
}

function traceLines(traces: readonly Track[], color: string, zoom: number): MapLine[] {
  return [
    { id: 'traces', paths: traces.flatMap(exactPathsOf), color, ...TRACE },
    dotsLine('traces', traces.map(boundsOf), color, zoom),
  ];
}

function layerLines({ rides, paths }: HeatLayer, color: string, rank: number, zoom: number): MapLine[] {
  const id = `heat-${rides}`;
  const line = { id, paths, color, width: THINNEST_LAYER + rank * WIDTH_PER_LAYER, casing: false };
  return zoom > FAR_ZOOM ? [line] : [line, dotsLine(id, paths.map(boundsOfPath), color, zoom)];
}

/** A dot on each area that is too small to show its shape: a line one point long, with round ends. */
function dotsLine(id: string, areas: readonly Bounds[], color: string, zoom: number): MapLine {
  const paths = areas.flatMap(({ south, west, north, east }): Path[] => {
    const centre = { lat: (south + north) / 2, lon: (west + east) / 2 };
    const corner = offsetOf({ lat: south, lon: east }, { centre, zoom });
    if (2 * Math.max(corner.x, corner.y) > DOT_PT) return [];
    return [[-0.5, 0.5].map((x) => [positionAt({ x, y: 0 }, { centre, zoom }).lon, centre.lat])];
  });
  return { id: `${id}-dots`, paths, color, width: DOT_PT, casing: false };
}
