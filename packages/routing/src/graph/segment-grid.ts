import { EXTENT } from '../tiles.ts';
import type { Line } from './ways.ts';

const CELL = 64;
const MARGIN = 2 * CELL;
const CELLS_ACROSS = (EXTENT + 2 * MARGIN) / CELL;

const cellAt = (units: number): number =>
  Math.max(0, Math.min(CELLS_ACROSS - 1, Math.floor((units + MARGIN) / CELL)));

/** The straight pieces of a tile's lines, and the cells that each comes within `reach` of. */
export class SegmentGrid {
  readonly cells: (number[] | undefined)[] = Array(CELLS_ACROSS ** 2);
  /** x1, y1, x2, y2 for each segment. */
  readonly ends: number[] = [];
  /** The index of each segment's line. */
  readonly lines: number[] = [];
  private readonly reach: number;
  private lineCount = 0;

  constructor(reach: number) {
    this.reach = reach;
  }

  add({ points }: Line): void {
    const { cells, reach } = this;
    for (let i = 0; i + 3 < points.length; i += 2) {
      const x1 = points[i];
      const y1 = points[i + 1];
      const x2 = points[i + 2];
      const y2 = points[i + 3];
      const segment = this.lines.push(this.lineCount) - 1;
      this.ends.push(x1, y1, x2, y2);
      const lastRow = cellAt(Math.max(y1, y2) + reach);
      for (let row = cellAt(Math.min(y1, y2) - reach); row <= lastRow; row++) {
        // A long diagonal touches few of the cells in its box.
        const top = row * CELL - MARGIN - reach;
        const enter = y1 === y2 ? 0 : Math.max(0, Math.min(1, (top - y1) / (y2 - y1)));
        const leave = y1 === y2 ? 1 : Math.max(0, Math.min(1, (top + CELL + 2 * reach - y1) / (y2 - y1)));
        const xa = x1 + enter * (x2 - x1);
        const xb = x1 + leave * (x2 - x1);
        const lastColumn = cellAt(Math.max(xa, xb) + reach);
        for (let column = cellAt(Math.min(xa, xb) - reach); column <= lastColumn; column++)
          (cells[row * CELLS_ACROSS + column] ??= []).push(segment);
      }
    }
    this.lineCount++;
  }

  near(x: number, y: number): readonly number[] {
    return this.cells[cellAt(y) * CELLS_ACROSS + cellAt(x)] ?? [];
  }

  /** How far along a segment, from 0 to 1, its nearest point to x, y lies. */
  shareAlong(segment: number, x: number, y: number): number {
    const { ends } = this;
    const at = 4 * segment;
    return shareAlong(ends[at], ends[at + 1], ends[at + 2], ends[at + 3], x, y);
  }

  squaredDistance(segment: number, share: number, x: number, y: number): number {
    const { ends } = this;
    const at = 4 * segment;
    const east = ends[at] + share * (ends[at + 2] - ends[at]) - x;
    const south = ends[at + 1] + share * (ends[at + 3] - ends[at + 1]) - y;
    return east * east + south * south;
  }
}

export function shareAlong(x1: number, y1: number, x2: number, y2: number, x: number, y: number): number {
  const share =
    ((x - x1) * (x2 - x1) + (y - y1) * (y2 - y1)) / ((x2 - x1) * (x2 - x1) + (y2 - y1) * (y2 - y1));
  return share > 0 ? (share < 1 ? share : 1) : 0;
}
