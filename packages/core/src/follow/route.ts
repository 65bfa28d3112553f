import { ClimbMeter } from '../figures/climb.ts';
import { fractionalIndexOf, interpolate } from '../track/interpolation.ts';
import type { Ride } from '../track/ride.ts';
import { spacedIndices } from '../track/simplify.ts';
import { cumulativeDistancesM, cumulativeMovingS } from '../track/survey.ts';
import { segmentsOf } from '../track/track.ts';
import type { Track } from '../track/track.ts';
import type { Direction } from './direction.ts';
import { lengthOfM, lineThrough } from './line.ts';
import type { Line } from './line.ts';
import { indexLine } from './line-index.ts';
import type { LineIndex } from './line-index.ts';

/** A trip made ready to be followed. Each column has a value for each vertex of the line, in riding order. */
export interface Route {
  readonly direction: Direction;
  readonly line: Line;
  readonly index: LineIndex;
  /** The trip's own distance, so that what remains at the start is the figure that the rider knows. */
  readonly distanceM: Float64Array;
  readonly climbM: Float64Array | null;
  /** The ghost's moving time. */
  readonly pace: Float64Array | null;
}

export interface Standing {
  readonly doneM: number;
  readonly remainingM: number;
  readonly climbRemainingM: number | null;
}

const VERTEX_SPACING_M = 5;
/** A longer stay near one vertex gets a second vertex at its end, or the ghost would drift off early. */
const LINGER_S = 2;

/** Without `hasGhost`, for a planned route, the ride's times are ignored. */
export function routeOf(ride: Ride, direction: Direction, hasGhost = true): Route {
  const { track } = ride;
  const movingS = hasGhost ? cumulativeMovingS(ride) : null;
  const indices = withLingering(spacedIndices(track, VERTEX_SPACING_M), movingS);
  if (direction === 'reverse') indices.reverse();
  const sinceStart = (column: Float64Array): Float64Array =>
    new Float64Array(indices.map((index) => Math.abs(column[index] - column[indices[0]])));

  const line = lineThrough(track, indices);
  const climbM = cumulativeClimbM(track, direction);
  const totalS = movingS?.[track.length - 1] ?? 0;
  // Mirrored times would have the ghost climb at the speed of its descents, so in reverse it keeps an even pace.
  const paceOf = (times: Float64Array): Float64Array =>
    direction === 'forward' ? sinceStart(times) : line.alongM.map((m) => (totalS * m) / lengthOfM(line));
  return {
    direction,
    line,
    index: indexLine(line),
    distanceM: sinceStart(cumulativeDistancesM(track)),
    climbM: climbM && sinceStart(climbM),
    pace: movingS && totalS > 0 ? paceOf(movingS) : null,
  };
}

export function standingAt({ line, distanceM, climbM }: Route, alongM: number): Standing {
  const place = fractionalIndexOf(line.alongM, alongM);
  const remainderOf = (column: Float64Array): number =>
    column[column.length - 1] - interpolate(column, place);
  return {
    doneM: interpolate(distanceM, place),
    remainingM: remainderOf(distanceM),
    climbRemainingM: climbM && remainderOf(climbM),
  };
}

function withLingering(indices: number[], movingS: Float64Array | null): number[] {
  if (!movingS) return indices;
  const all = [indices[0]];
  for (let i = 1; i < indices.length; i++) {
    if (movingS[indices[i] - 1] - movingS[indices[i - 1]] >= LINGER_S) all.push(indices[i] - 1);
    all.push(indices[i]);
  }
  return all;
}

/** In the track's own order. What it descends is what the reverse climbs. */
function cumulativeClimbM(track: Track, direction: Direction): Float64Array | null {
  const { elevM } = track;
  if (!elevM) return null;
  const total = direction === 'forward' ? 'gainM' : 'lossM';
  const meter = new ClimbMeter();
  const climbM = new Float64Array(track.length);
  for (const { start, end } of segmentsOf(track)) {
    for (let i = start; i < end; i++) {
      meter.add(elevM[i]);
      if (i === end - 1) meter.endSegment();
      climbM[i] = meter[total];
    }
  }
  climbM[0] = 0;
  return climbM;
}
