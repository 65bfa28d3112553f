import type { LatLon } from '@bike/core/geo/distance';
import type { Pace } from '@bike/core/pace';
import { shareAlong } from '../graph/segment-grid.ts';
import type { LoadedTile, Network } from '../network.ts';
import { RouteError } from '../route-error.ts';
import { EXTENT, metresPerUnitAt, spotOf, tileAt } from '../tiles.ts';
import type { Spot, TileId } from '../tiles.ts';

const FURTHEST_M = 1_000;

/** A place on an edge. */
export interface Snap {
  readonly tile: LoadedTile;
  readonly edge: number;
  /** From 0 at the edge's first point to 1 at its last. */
  readonly share: number;
  readonly spot: Spot;
  readonly offM: number;
}

/** The nearest place on a way that leads somewhere. Throws a `RouteError` where there is none within a kilometre. */
export async function snap(network: Network, position: LatLon, pace?: Pace): Promise<Snap> {
  const spot = spotOf(position);
  const metresPerUnit = metresPerUnitAt(spot.y);
  const outside = (units: number, index: number): number =>
    Math.max(index * EXTENT - units, units - (index + 1) * EXTENT, 0);
  const awayM = ({ x, y }: TileId): number =>
    Math.hypot(outside(spot.x, x), outside(spot.y, y)) * metresPerUnit;
  const own = tileAt(position);
  const around = [-1, 0, 1].flatMap((east) =>
    [-1, 0, 1].map((south) => ({ x: own.x + east, y: own.y + south })),
  );
  let best: Snap | null = null;
  let reachM = FURTHEST_M;
  for (const id of around.sort((a, b) => awayM(a) - awayM(b))) {
    if (awayM(id) > reachM) break;
    const tile = await network.load(id, pace);
    if (!tile && awayM(id) === 0) throw new RouteError({ code: 'missing-tiles', tiles: [id] });
    const nearer: Snap | null = tile && nearestIn(tile, spot, reachM);
    if (nearer) [best, reachM] = [nearer, nearer.offM];
  }
  if (!best) throw new RouteError({ code: 'no-way-near', position });
  return best;
}

function nearestIn(tile: LoadedTile, spot: Spot, withinM: number): Snap | null {
  const { points, firstPoint, lengthM, metresPerUnit, isMainland, target } = tile.graph;
  const x = spot.x - tile.graph.x * EXTENT;
  const y = spot.y - tile.graph.y * EXTENT;
  let reach = withinM / metresPerUnit;
  let best: { edge: number; at: number; share: number } | null = null;
  for (let edge = 0; edge < lengthM.length; edge++) {
    const first = firstPoint[edge];
    const limit = reach + lengthM[edge] / metresPerUnit;
    const east = points[first] - x;
    const south = points[first + 1] - y;
    if (east * east + south * south > limit * limit || !isMainland[target[2 * edge]]) continue;
    for (let at = first; at + 2 < firstPoint[edge + 1]; at += 2) {
      const share = shareAlong(points[at], points[at + 1], points[at + 2], points[at + 3], x, y);
      const [nearX, nearY] = pointAt(points, at, share);
      const apart = Math.hypot(nearX - x, nearY - y);
      if (apart < reach) [reach, best] = [apart, { edge, at, share }];
    }
  }
  if (!best) return null;
  const { edge, at, share } = best;
  const [nearX, nearY] = pointAt(points, at, share);
  let along = Math.hypot(nearX - points[at], nearY - points[at + 1]);
  for (let i = firstPoint[edge]; i < at; i += 2)
    along += Math.hypot(points[i + 2] - points[i], points[i + 3] - points[i + 1]);
  return {
    ...{ tile, edge, offM: reach * metresPerUnit },
    share: Math.min((along * metresPerUnit) / lengthM[edge], 1),
    spot: { x: tile.graph.x * EXTENT + nearX, y: tile.graph.y * EXTENT + nearY },
  };
}

function pointAt(points: Int16Array, at: number, share: number): [number, number] {
  return [
    points[at] + share * (points[at + 2] - points[at]),
    points[at + 1] + share * (points[at + 3] - points[at + 1]),
  ];
}
