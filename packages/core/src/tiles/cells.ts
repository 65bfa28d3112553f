import { unwrapLons } from '../geo/bounds.ts';
import type { Bounds } from '../geo/bounds.ts';
import { EARTH_RADIUS_M, lonScaleAt } from '../geo/distance.ts';
import type { LatLon } from '../geo/distance.ts';
import { latOfMercatorY, mercatorY } from '../geo/mercator.ts';
import type { Positions } from '../geo/positions.ts';
import { clamp } from '../math/clamp.ts';

/** The last zoom of vector tiles, which has every way. */
export const CELL_ZOOM = 14;
const SIDE = 2 ** CELL_ZOOM;
const CORRIDOR_M = 1_500;
const STEP_CELLS = 0.2;
/** A longer leap between two points is a train or a ferry, and needs no map. */
const LONGEST_LEAP_CELLS = 30;

export interface Tile {
  readonly z: number;
  readonly x: number;
  readonly y: number;
}

/** A tile of the last zoom, as one number. The cell to its south is the next number. */
export type Cell = number;

const columnOf = (lon: number): number => ((lon + 180) / 360) * SIDE;
const rowOf = (lat: number): number => clamp(mercatorY(lat) * SIDE, 0, SIDE - 1e-6);
const cellOf = (column: number, row: number): Cell =>
  (((Math.floor(column) % SIDE) + SIDE) % SIDE) * SIDE + Math.floor(row);

export function cellAt({ lat, lon }: LatLon): Cell {
  return cellOf(columnOf(lon), rowOf(lat));
}

/** The tile of zoom `z` that holds the cell. */
export function tileOf(cell: Cell, z = CELL_ZOOM): Tile {
  return { z, x: Math.floor(cell / SIDE) >> (CELL_ZOOM - z), y: (cell % SIDE) >> (CELL_ZOOM - z) };
}

/** By column and row, which may be one past the last. */
export function cornerOf(x: number, y: number): LatLon {
  return { lat: latOfMercatorY(y / SIDE), lon: (x / SIDE) * 360 - 180 };
}

export function boundsOfCell(cell: Cell): Bounds {
  const { x, y } = tileOf(cell);
  const [first, last] = [cornerOf(x, y), cornerOf(x + 1, y + 1)];
  return { north: first.lat, west: first.lon, south: last.lat, east: last.lon };
}

function gridOf(bounds: Bounds): { left: number; top: number; columns: number; rows: number } {
  const left = Math.floor(columnOf(bounds.west));
  const top = Math.floor(rowOf(bounds.north));
  const columns = Math.min(Math.floor(columnOf(bounds.east)) - left + 1, SIDE);
  return { left, top, columns, rows: Math.floor(rowOf(bounds.south)) - top + 1 };
}

export function countCellsIn(bounds: Bounds): number {
  const { columns, rows } = gridOf(bounds);
  return columns * rows;
}

/** From west to east. Count them first: a continent has millions. */
export function cellsIn(bounds: Bounds): Cell[] {
  const { left, top, columns, rows } = gridOf(bounds);
  return Array.from({ length: columns * rows }, (_, i) => cellOf(left + i / rows, top + (i % rows)));
}

/** The cells within `reachM` of a line, from its start to its end. */
export function cellsAlong(line: Positions, reachM = CORRIDOR_M): Cell[] {
  const cells = new Set<Cell>();
  const lons = unwrapLons(line.lon);
  for (let i = 0; i < lons.length; i++) {
    const before = Math.max(i - 1, 0);
    const [x, y] = [columnOf(lons[i]), rowOf(line.lat[i])];
    const [dx, dy] = [x - columnOf(lons[before]), y - rowOf(line.lat[before])];
    const length = Math.hypot(dx, dy);
    const steps = length > LONGEST_LEAP_CELLS ? 1 : Math.max(Math.ceil(length / STEP_CELLS), 1);
    const cellM = (2 * Math.PI * EARTH_RADIUS_M * lonScaleAt(clamp(line.lat[i], -85, 85))) / SIDE;
    for (let back = steps - 1; back >= 0; back--)
      addDisc(cells, x - (dx * back) / steps, y - (dy * back) / steps, reachM / cellM);
  }
  return [...cells];
}

function addDisc(cells: Set<Cell>, x: number, y: number, radius: number): void {
  for (let column = Math.floor(x - radius); column <= x + radius; column++) {
    for (let row = Math.max(Math.floor(y - radius), 0); row <= y + radius && row < SIDE; row++) {
      const distance = Math.hypot(x - clamp(x, column, column + 1), y - clamp(y, row, row + 1));
      if (distance <= radius) cells.add(cellOf(column, row));
    }
  }
}
