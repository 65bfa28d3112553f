import type { LatLon } from '../geo/distance.ts';
import type { Positions } from '../geo/positions.ts';
import { CELL_ZOOM, cellAt, cellsAlong, tileOf } from './cells.ts';
import type { Cell, Tile } from './cells.ts';

const keyOf = ({ x, y }: Tile): number => x * 2 ** CELL_ZOOM + y;

/** A part of the world, made of cells. It never changes. */
export class Coverage {
  private readonly cells: ReadonlySet<Cell>;
  private readonly tilesByZoom: Set<number>[] = [];

  constructor(cells: Iterable<Cell>) {
    this.cells = new Set(cells);
  }

  /** In cells. */
  get size(): number {
    return this.cells.size;
  }

  get isEmpty(): boolean {
    return this.cells.size === 0;
  }

  has(position: LatLon): boolean {
    return this.cells.has(cellAt(position));
  }

  hasCell(cell: Cell): boolean {
    return this.cells.has(cell);
  }

  /** Whether a tile, up to the last zoom, holds any of it. */
  hasTile(tile: Tile): boolean {
    this.tilesByZoom[tile.z] ??= new Set([...this.cells].map((cell) => keyOf(tileOf(cell, tile.z))));
    return this.tilesByZoom[tile.z].has(keyOf(tile));
  }

  /** From 0 to 1. */
  shareOfLine(line: Positions): number {
    const crossed = cellsAlong(line, 0);
    return crossed.filter((cell) => this.cells.has(cell)).length / Math.max(crossed.length, 1);
  }
}
