import type { LatLon } from '../geo/distance.ts';
import { cornerOf, tileOf } from './cells.ts';
import type { Cell } from './cells.ts';

type Corner = readonly [x: number, y: number];

/** Closed rings round the cells and their holes, with a point only where they turn. */
export function outlineOfCells(cells: readonly Cell[]): LatLon[][] {
  const tiles = cells.map((cell) => tileOf(cell));
  const present = new Set(tiles.map(({ x, y }) => `${x},${y}`));
  const edgesFrom = new Map<string, Corner[]>();
  const starts: Corner[] = [];
  function addEdge(neighbour: Corner, from: Corner, to: Corner): void {
    if (present.has(neighbour.join())) return;
    edgesFrom.set(from.join(), [...(edgesFrom.get(from.join()) ?? []), to]);
    starts.push(from);
  }
  for (const { x, y } of tiles) {
    addEdge([x, y - 1], [x, y], [x + 1, y]);
    addEdge([x + 1, y], [x + 1, y], [x + 1, y + 1]);
    addEdge([x, y + 1], [x + 1, y + 1], [x, y + 1]);
    addEdge([x - 1, y], [x, y + 1], [x, y]);
  }

  return starts.flatMap((start) => {
    const ring: Corner[] = [];
    for (let at: Corner | undefined = start; at; at = edgesFrom.get(at.join())?.pop()) {
      const before = ring.at(-2);
      if (before && (before[0] === at[0] || before[1] === at[1])) ring.pop();
      ring.push(at);
    }
    return ring.length > 1 ? [ring.map(([x, y]) => cornerOf(x, y))] : [];
  });
}
