import type { LatLon } from '@bike/core/geo/distance';
import { latOfMercatorY, mercatorY } from '@bike/core/geo/mercator';
import { clamp } from '@bike/core/math/clamp';
import { CELL_ZOOM, cellAt, tileOf } from '@bike/core/tiles/cells';
import type { Coverage } from '@bike/core/tiles/coverage';
import type { Path, Viewport } from '../model';
import { boundsInView } from '../projection';

/** Where the downloaded map has something to draw. From farther out its tiles reach well beyond the areas. */
export interface DrawnArea {
  has(position: LatLon): boolean;
  /** Whether it reaches into the view, or into this share of it round its middle. */
  reaches(view: Viewport, share?: number): boolean;
  /** What is left outside it of a line whose steps run east or north. */
  cutOut(path: Path): Path[];
}

export const tileZoomOf = (zoom: number): number => clamp(Math.floor(zoom), 0, CELL_ZOOM);

export function drawnAreaOf(coverage: Coverage, tileZoom: number): DrawnArea {
  const side = 2 ** tileZoom;
  const has = (position: LatLon): boolean => coverage.hasTile(tileOf(cellAt(position), tileZoom));
  const lonsAcross = (west: number, east: number): number[] => [
    west,
    ...wholesBetween(((west + 180) / 360) * side, ((east + 180) / 360) * side).map(
      (x) => (x / side) * 360 - 180,
    ),
    east,
  ];
  const latsAcross = (south: number, north: number): number[] => [
    south,
    ...wholesBetween(mercatorY(north) * side, mercatorY(south) * side)
      .reverse()
      .map((y) => latOfMercatorY(y / side)),
    north,
  ];

  /** The points after the first at which a step enters another tile or ends. */
  const stopsOf = ([west, south]: Path[number], [east, north]: Path[number]): Path =>
    (south === north
      ? lonsAcross(west, east).map((lon): Path[number] => [lon, south])
      : latsAcross(south, north).map((lat): Path[number] => [west, lat])
    ).slice(1);

  return {
    has,
    reaches(view, share = 1) {
      const { south, west, north, east } = boundsInView(view, share);
      const lats = middlesOf(latsAcross(south, north));
      return middlesOf(lonsAcross(west, east)).some((lon) => lats.some((lat) => has({ lat, lon })));
    },
    cutOut(path) {
      const pieces: Path[] = [];
      let from = path[0];
      for (const to of path.slice(1).flatMap((end, i) => stopsOf(path[i], end))) {
        if (!has({ lon: (from[0] + to[0]) / 2, lat: (from[1] + to[1]) / 2 })) {
          const last = pieces.at(-1);
          if (last?.at(-1) === from) last.push(to);
          else pieces.push([from, to]);
        }
        from = to;
      }
      return pieces;
    },
  };
}

function wholesBetween(low: number, high: number): number[] {
  const first = Math.floor(low) + 1;
  return Array.from({ length: Math.ceil(high) - first }, (_, i) => first + i);
}

function middlesOf(edges: number[]): number[] {
  return edges.slice(1).map((edge, i) => (edges[i] + edge) / 2);
}
