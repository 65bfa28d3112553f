import { METRES_PER_DEGREE, wrapLon } from '../geo/distance.ts';
import type { Positions } from '../geo/positions.ts';
import { inSteps } from '../track/steps.ts';
import type { Steps } from '../track/steps.ts';
import { segmentsOf } from '../track/track.ts';
import type { Track } from '../track/track.ts';
import type { Course } from './course.ts';

/** The cells of a world grid that a ride passes, ascending. It tells which rides to read for a course. */
export type Reach = Uint32Array;

const CELLS_AROUND = 2 ** 16;
const CELL_DEGREES = { lat: 180 / CELLS_AROUND, lon: 360 / CELLS_AROUND };
/** A longer step is a leap, on which no course was ridden. */
const MOST_CELLS_A_STEP = 32;
const PROBES = 5;
/** A cell is 305 m high. */
export const REACH_LEEWAY_DEGREES = 100 / METRES_PER_DEGREE;

const rowOf = (lat: number): number => Math.min(Math.floor((lat + 90) / CELL_DEGREES.lat), CELLS_AROUND - 1);
const columnOf = (lon: number): number => Math.floor((lon + 180) / CELL_DEGREES.lon);
const cellAt = (row: number, column: number): number => row * CELLS_AROUND + (column & (CELLS_AROUND - 1));

export function* reachSteps(track: Track): Steps<Reach> {
  const { lat, lon } = track;
  const cells = new Set<number>();
  for (const segment of segmentsOf(track)) {
    let [lastRow, lastColumn] = [NaN, NaN];
    yield* inSteps(segment, (start, end) => {
      for (let i = start; i < end; i++) {
        const row = ((lat[i] + 90) / CELL_DEGREES.lat) | 0;
        const column = ((lon[i] + 180) / CELL_DEGREES.lon) | 0;
        if (row === lastRow && column === lastColumn) continue;
        const steps = Math.max(Math.abs(row - lastRow), Math.abs(column - lastColumn));
        for (let step = 1; step < steps && steps <= MOST_CELLS_A_STEP; step++) {
          const share = step / steps;
          const between = lon[i - 1] + share * wrapLon(lon[i] - lon[i - 1]);
          cells.add(cellAt(rowOf(lat[i - 1] + share * (lat[i] - lat[i - 1])), columnOf(between)));
        }
        cells.add(cellAt(row, column));
        [lastRow, lastColumn] = [row, column];
      }
    });
  }
  return Uint32Array.from(cells).sort();
}

/** True for every ride that can have ridden the course, and for few others. */
export function comesNear(reach: Reach, course: Course): boolean {
  const last = course.lat.length - 1;
  return Array.from({ length: PROBES }, (_, probe) => Math.round((last * probe) / (PROBES - 1))).every((i) =>
    isBeside(reach, course, i),
  );
}

function isBeside(reach: Reach, { lat, lon }: Positions, index: number): boolean {
  const [row, column] = [rowOf(lat[index]), columnOf(lon[index])];
  const around = [0, -1, 1];
  return around.some((up) => around.some((right) => reach.includes(cellAt(row + up, column + right))));
}
