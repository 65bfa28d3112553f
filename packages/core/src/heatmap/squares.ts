import { unwrapLons } from '../geo/bounds.ts';
import { latOfMercatorY, mercatorY } from '../geo/mercator.ts';
import { segmentsOf } from '../track/track.ts';
import type { Track } from '../track/track.ts';

// A square is a map tile of zoom 14, as riders who collect them count it: 2.4 km wide at the equator and 1.5 km in
// Berlin. It is one number, its column times `SIZE` plus its row.
const SIZE = 2 ** 14;
/** A straight line across more squares than this was not ridden, so it visits only its ends. */
const MOST_CROSSED = 20;

const squareAt = (column: number, row: number): number => (column & (SIZE - 1)) * SIZE + row;

/** Every square that the line touches, however briefly, in order of number. */
export function squaresOf(trace: Track): number[] {
  const x = unwrapLons(trace.lon).map((lon) => (lon / 360 + 0.5) * SIZE);
  const y = trace.lat.map((lat) => mercatorY(lat) * SIZE);
  const squares = new Set<number>();

  // Amanatides and Woo, 1987: step over whichever border the line meets first.
  function cross(from: number, to: number): void {
    let [column, row] = [Math.floor(x[from]), Math.floor(y[from])];
    const [lastColumn, lastRow] = [Math.floor(x[to]), Math.floor(y[to])];
    const steps = Math.abs(lastColumn - column) + Math.abs(lastRow - row);
    if (steps > MOST_CROSSED) return;
    const [dx, dy] = [x[to] - x[from], y[to] - y[from]];
    for (let step = 1; step < steps; step++) {
      const toColumn = column === lastColumn ? Infinity : (column + Number(dx > 0) - x[from]) / dx;
      const toRow = row === lastRow ? Infinity : (row + Number(dy > 0) - y[from]) / dy;
      if (toColumn < toRow) column += Math.sign(dx);
      else row += Math.sign(dy);
      squares.add(squareAt(column, row));
    }
  }

  for (const { start, end } of segmentsOf(trace)) {
    for (let i = start; i < end; i++) {
      squares.add(squareAt(Math.floor(x[i]), Math.floor(y[i])));
      if (i > start) cross(i - 1, i);
    }
  }
  return [...squares].sort((a, b) => a - b);
}

type Corner = [lon: number, lat: number];

/** The squares' sides as few straight lines, since a map draws thousands of small rings slowly. */
export function sidesOf(squares: readonly number[]): Corner[][] {
  const stride = SIZE + 2;
  const [upright, level] = [new Set<number>(), new Set<number>()];
  for (const square of squares) {
    const [column, row] = [Math.floor(square / SIZE), square % SIZE];
    upright.add(column * stride + row).add((column + 1) * stride + row);
    level.add(row * stride + column).add((row + 1) * stride + column);
  }
  const corner = (column: number, row: number): Corner => [
    (column / SIZE - 0.5) * 360,
    latOfMercatorY(row / SIZE),
  ];
  const joined = (sides: Set<number>, at: (line: number, along: number) => Corner): Corner[][] =>
    [...sides]
      .filter((side) => !sides.has(side - 1))
      .map((first) => {
        let end = first;
        while (sides.has(end)) end++;
        return [first, end].map((side) => at(Math.floor(side / stride), side % stride));
      });
  return [...joined(upright, corner), ...joined(level, (row, column) => corner(column, row))];
}
