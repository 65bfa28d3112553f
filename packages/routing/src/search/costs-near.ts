import { shareAlong } from '../graph/segment-grid.ts';
import type { LoadedTile } from '../network.ts';
import { EXTENT } from '../tiles.ts';
import type { Spot } from '../tiles.ts';

/** A way this far from the line costs double. */
const NEAR_M = 10;
/** A way further off is closed. */
export const FAR_M = 60;

/** What each edge costs a search that follows a line. Direction and access play no part. */
export function costsNear(
  tile: LoadedTile,
  spots: readonly Spot[],
  isEnd: (tile: LoadedTile, edge: number) => boolean,
): Float32Array {
  const { points, firstPoint, lengthM, metresPerUnit, x, y } = tile.graph;
  const xs = spots.map((spot) => spot.x - x * EXTENT);
  const ys = spots.map((spot) => spot.y - y * EXTENT);
  const far = FAR_M / metresPerUnit;
  const [west, east, north, south] = [
    Math.min(...xs) - far,
    Math.max(...xs) + far,
    Math.min(...ys) - far,
    Math.max(...ys) + far,
  ];
  const offM = (at: number): number => {
    const [px, py] = [points[at], points[at + 1]];
    if (px < west || px > east || py < north || py > south) return Infinity;
    let least = Infinity;
    for (let i = 1; i < xs.length; i++) {
      const share = shareAlong(xs[i - 1], ys[i - 1], xs[i], ys[i], px, py);
      least = Math.min(
        least,
        (xs[i - 1] + share * (xs[i] - xs[i - 1]) - px) ** 2 +
          (ys[i - 1] + share * (ys[i] - ys[i - 1]) - py) ** 2,
      );
    }
    return Math.sqrt(least) * metresPerUnit;
  };
  const costs = new Float32Array(2 * lengthM.length).fill(Infinity);
  for (let edge = 0; edge < lengthM.length; edge++) {
    const [first, last] = [firstPoint[edge], firstPoint[edge + 1] - 2];
    // The edges at the ends reach beyond the part.
    let worstM = isEnd(tile, edge) ? 0 : offM(first);
    if (worstM > FAR_M) continue;
    if (!isEnd(tile, edge)) worstM = Math.max(worstM, offM(last), offM(first + 2 * ((last - first) >> 2)));
    if (worstM <= FAR_M) costs.fill(lengthM[edge] * (1 + (worstM / NEAR_M) ** 2), 2 * edge, 2 * edge + 2);
  }
  return costs;
}
