import { ClimbMeter } from '../figures/climb.ts';
import { fractionalIndexOf, interpolate } from '../track/interpolation.ts';
import type { Ride } from '../track/ride.ts';
import { finish, inSteps } from '../track/steps.ts';
import type { Steps } from '../track/steps.ts';
import { distanceSteps, movingSteps } from '../track/survey.ts';
import { segmentsOf } from '../track/track.ts';
import type { Track } from '../track/track.ts';
import type { Direction } from './direction.ts';
import { gapSteps } from './gaps.ts';
import { lineSteps, vertexSteps } from './line.ts';
import type { Line } from './line.ts';
import { indexSteps } from './line-index.ts';
import type { LineIndex } from './line-index.ts';
import { slackSteps } from './slack.ts';
import type { Slack } from './slack.ts';

/** A trip made ready to be followed. Its columns run along the line, in riding order. */
export interface Route {
  readonly direction: Direction;
  readonly line: Line;
  readonly index: LineIndex;
  /** For each edge, 1 where the trip has a gap. */
  readonly gaps: Uint8Array;
  readonly slack: Slack;
  /** The trip's own distance, so that what remains at the start is the figure that the rider knows. */
  readonly distanceM: Float64Array;
  readonly climbM: Float64Array | null;
  /** The ghost's moving time. */
  readonly pace: Float64Array | null;
}

export interface ToGo {
  readonly remainingM: number;
  readonly climbRemainingM: number | null;
}

export interface RouteProgress extends ToGo {
  readonly doneM: number;
}

const VERTEX_SPACING_M = 5;
/** A longer stay near one vertex gets a second vertex at its end, or the ghost would drift off early. */
const LINGER_S = 2;

/** Without `hasGhost`, for a planned route, the ride's times are ignored. */
export function routeOf(ride: Ride, direction: Direction, hasGhost = true): Route {
  return finish(routeSteps(ride, direction, hasGhost));
}

export function* routeSteps(ride: Ride, direction: Direction, hasGhost: boolean): Steps<Route> {
  const { track } = ride;
  const movingS = hasGhost ? yield* movingSteps(ride) : null;
  const spaced = yield* vertexSteps(track, VERTEX_SPACING_M);
  const indices = movingS ? yield* withLingering(spaced, movingS) : spaced;
  const gaps = yield* gapSteps(track, movingS, indices);
  if (direction === 'reverse') {
    indices.reverse();
    gaps.reverse();
  }
  function* sinceStart(column: Float64Array, scale = 1): Steps<Float64Array> {
    const values = new Float64Array(indices.length);
    yield* inSteps({ start: 0, end: indices.length }, (start, end) => {
      for (let i = start; i < end; i++) values[i] = scale * Math.abs(column[indices[i]] - column[indices[0]]);
    });
    return values;
  }

  const line = yield* lineSteps(track, indices);
  const distancesM = yield* distanceSteps(track);
  const climbM = yield* climbSteps(track, direction);
  const totalS = movingS?.[track.length - 1] ?? 0;
  // Mirrored times would have the ghost climb at the speed of its descents, so in reverse it keeps an even pace.
  const paceSteps = (times: Float64Array): Steps<Float64Array> =>
    direction === 'forward'
      ? sinceStart(times)
      : sinceStart(distancesM, totalS / distancesM[track.length - 1]);
  return {
    direction,
    line,
    gaps,
    index: yield* indexSteps(line),
    slack: yield* slackSteps(line, gaps),
    distanceM: yield* sinceStart(distancesM),
    climbM: climbM && (yield* sinceStart(climbM)),
    pace: movingS && totalS > 0 ? yield* paceSteps(movingS) : null,
  };
}

export function progressAt({ line, distanceM, climbM }: Route, alongM: number): RouteProgress {
  const place = fractionalIndexOf(line.alongM, alongM);
  const remainderOf = (column: Float64Array): number =>
    column[column.length - 1] - interpolate(column, place);
  return {
    doneM: interpolate(distanceM, place),
    remainingM: remainderOf(distanceM),
    climbRemainingM: climbM && remainderOf(climbM),
  };
}

/** `doneM` is in the trip's own distance. */
export function toGoAfter(route: Route, doneM: number): ToGo {
  return progressAt(route, interpolate(route.line.alongM, fractionalIndexOf(route.distanceM, doneM)));
}

function* withLingering(indices: number[], movingS: Float64Array): Steps<number[]> {
  const all = [indices[0]];
  yield* inSteps({ start: 1, end: indices.length }, (start, end) => {
    for (let i = start; i < end; i++) {
      if (movingS[indices[i] - 1] - movingS[indices[i - 1]] >= LINGER_S) all.push(indices[i] - 1);
      all.push(indices[i]);
    }
  });
  return all;
}

/** In the track's own order. What it descends is what the reverse climbs. */
function* climbSteps(track: Track, direction: Direction): Steps<Float64Array | null> {
  const { elevM } = track;
  if (!elevM) return null;
  const total = direction === 'forward' ? 'gainM' : 'lossM';
  const meter = new ClimbMeter();
  const climbM = new Float64Array(track.length);
  for (const segment of segmentsOf(track)) {
    yield* inSteps(segment, (start, end) => {
      for (let i = start; i < end; i++) {
        meter.add(elevM[i]);
        if (i === segment.end - 1) meter.endSegment();
        climbM[i] = meter[total];
      }
    });
  }
  climbM[0] = 0;
  return climbM;
}
