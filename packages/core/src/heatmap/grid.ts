import { unwrapLons } from '../geo/bounds.ts';
import type { Bounds } from '../geo/bounds.ts';
import { mercatorY } from '../geo/mercator.ts';
import type { Steps } from '../track/steps.ts';
import { segmentsOf } from '../track/track.ts';
import type { Track } from '../track/track.ts';

// The heatmap counts how many rides stepped between two neighbouring cells of a Web Mercator grid. Such an edge is
// one number, ordered by level, column, row and direction, so that what is in view is a range of them.

/** Cells round the equator at each level. The finest is 153 m wide there, and 93 m in Berlin. */
export const GRID_SIZES = [18, 16, 14, 12, 10, 8].map((power) => 2 ** power);
/** An edge belongs to its western, or else northern, cell. */
const DIRECTIONS = [
  { east: 0, south: 1 },
  { east: 1, south: -1 },
  { east: 1, south: 0 },
  { east: 1, south: 1 },
];
export const KEYS_PER_COLUMN = GRID_SIZES[0] * DIRECTIONS.length;
const KEYS_PER_LEVEL = GRID_SIZES[0] * KEYS_PER_COLUMN;
export const EDGE_KEYS = GRID_SIZES.length * KEYS_PER_LEVEL;

/** Over 4,000 km at the finest level. A longer line is left to the coarser ones. */
const MOST_STEPS = 50_000;

/** A cell, and the step to its neighbour. */
export interface Edge {
  readonly column: number;
  readonly row: number;
  readonly east: number;
  readonly south: number;
}

function edgeKey(level: number, column: number, row: number, east: number, south: number): number {
  if (east < 0 || (east === 0 && south < 0)) return edgeKey(level, column + east, row + south, -east, -south);
  const wrapped = column & (GRID_SIZES[level] - 1);
  const direction = east === 0 ? 0 : 2 + south;
  return level * KEYS_PER_LEVEL + wrapped * KEYS_PER_COLUMN + row * DIRECTIONS.length + direction;
}

export function edgeOfKey(key: number): Edge {
  const { east, south } = DIRECTIONS[key % DIRECTIONS.length];
  const column = Math.floor((key % KEYS_PER_LEVEL) / KEYS_PER_COLUMN);
  return { column, row: Math.floor((key % KEYS_PER_COLUMN) / DIRECTIONS.length), east, south };
}

/** The edges that a line passes at every level, each once however often it does. */
export function* edgeSteps(trace: Track): Steps<number[]> {
  const x = unwrapLons(trace.lon).map((lon) => lon / 360 + 0.5);
  const y = trace.lat.map(mercatorY);
  const segments = segmentsOf(trace);

  const edgesAt = (size: number, level: number): number[] => {
    const edges = new Set<number>();
    let steps = 0;
    for (const { start, end } of segments) {
      let column = Math.floor(x[start] * size);
      let row = Math.floor(y[start] * size);
      const stepsBefore = steps;
      for (let i = start + 1; i < end; i++) {
        const dx = (x[i] - x[i - 1]) * size;
        const dy = (y[i] - y[i - 1]) * size;
        const samples = Math.ceil(Math.max(Math.abs(dx), Math.abs(dy)));
        for (let left = samples - 1; left >= 0; left--) {
          const east = Math.sign(Math.floor(x[i] * size - (dx * left) / samples) - column);
          const south = Math.sign(Math.floor(y[i] * size - (dy * left) / samples) - row);
          if (east === 0 && south === 0) continue;
          if (++steps > MOST_STEPS) return [];
          edges.add(edgeKey(level, column, row, east, south));
          column += east;
          row += south;
        }
      }
      // A ride that fits into one cell still shows, as a dot.
      if (steps === stepsBefore) edges.add(edgeKey(level, column, row, 1, 0));
    }
    return [...edges];
  };
  const levels: number[][] = [];
  for (const [level, size] of GRID_SIZES.entries()) {
    levels.push(edgesAt(size, level));
    yield;
  }
  return levels.flat();
}

/** The keys in view lie in one of `columns`, and their remainder by `KEYS_PER_COLUMN` in `rows`. */
export interface GridWindow {
  readonly level: number;
  readonly firstColumn: number;
  readonly columns: readonly (readonly [first: number, last: number])[];
  readonly rows: readonly [first: number, last: number];
}

export function windowOn({ south, west, north, east }: Bounds, level: number): GridWindow {
  const size = GRID_SIZES[level];
  const unwrappedFirst = Math.floor((west / 360 + 0.5) * size);
  const width = Math.min(size, Math.floor((east / 360 + 0.5) * size) - unwrappedFirst + 1);
  const firstColumn = unwrappedFirst & (size - 1);
  const keysOf = (first: number, end: number): [number, number] => [
    level * KEYS_PER_LEVEL + first * KEYS_PER_COLUMN,
    level * KEYS_PER_LEVEL + end * KEYS_PER_COLUMN - 1,
  ];
  const end = firstColumn + width;
  const rowOf = (lat: number): number => Math.floor(mercatorY(lat) * size);
  return {
    level,
    firstColumn,
    columns: end > size ? [keysOf(firstColumn, size), keysOf(0, end - size)] : [keysOf(firstColumn, end)],
    rows: [rowOf(north) * DIRECTIONS.length, (rowOf(south) + 1) * DIRECTIONS.length - 1],
  };
}

/** The finest level at which `bounds` are at most `cells` wide. */
export function levelFor({ west, east }: Bounds, cells: number): number {
  const level = GRID_SIZES.findIndex((size) => ((east - west) / 360) * size <= cells);
  return level < 0 ? GRID_SIZES.length - 1 : level;
}
