import { gapSteps } from '../follow/gaps.ts';
import { lengthOfM, lineSteps, placeAt, vertexSteps } from '../follow/line.ts';
import type { Line } from '../follow/line.ts';
import { indexSteps } from '../follow/line-index.ts';
import type { LineIndex } from '../follow/line-index.ts';
import { matchesWithin, nearestAhead } from '../follow/matching.ts';
import { distanceBetweenM } from '../geo/distance.ts';
import type { LatLon } from '../geo/distance.ts';
import { fractionalIndexOf, interpolate } from '../track/interpolation.ts';
import type { Ride } from '../track/ride.ts';
import type { Steps } from '../track/steps.ts';
import { distanceSteps, movingSteps } from '../track/survey.ts';
import type { Measured } from '../track/survey.ts';
import type { DistanceRange } from '../track/track.ts';
import { trackOfCourse } from './course.ts';
import type { Course } from './course.ts';

/** One passage of a course from end to end. Its distances are the ride's. */
export interface Effort extends DistanceRange {
  /** Stops count, except at the start and finish lines. */
  readonly timeS: number;
}

/** A ride, made ready for any number of courses. */
export interface TimedLine extends Measured {
  readonly line: Line;
  readonly index: LineIndex;
  readonly gaps: Uint8Array;
  /** The ride's distance at each vertex. */
  readonly vertexM: readonly number[];
  readonly timeMs: Float64Array;
  readonly movingS: Float64Array;
}

/** Along the ride's line. */
interface Passage {
  readonly startM: number;
  readonly endM: number;
  readonly misfitM: number;
}

const VERTEX_SPACING_M = 10;
const GATE_SPACING_M = 50;
const END_WIDTH_M = 30;
const GATE_WIDTH_M = 40;
/** Trees and tunnels throw a receiver off for a while. Another way is further off, or for longer. */
const STRAYS = { share: 0.1, widthM: 100 };
const LENGTH_NOISE = { leastM: 40, share: 0.1 };
/** A device's auto-pause can miss this much of setting off. The time that it took still counts. */
const LATE_RESUME_M = 100;
/** A stop this near an end is a wait at the line. */
const LINE_ZONE_M = 20;

/** Null for a ride without times. */
export function* timedLineSteps(ride: Ride): Steps<TimedLine | null> {
  const { track } = ride;
  const movingS = yield* movingSteps(ride);
  if (!movingS || !track.timeMs || track.length < 2) return null;
  const distancesM = yield* distanceSteps(track);
  const indices = yield* vertexSteps(track, VERTEX_SPACING_M);
  const line = yield* lineSteps(track, indices);
  return {
    ...{ track, distancesM, movingS, line, timeMs: track.timeMs },
    index: yield* indexSteps(line),
    gaps: (yield* gapSteps(track, movingS, indices)).map((gap, edge) =>
      line.alongM[edge + 1] - line.alongM[edge] > LATE_RESUME_M ? gap : 0,
    ),
    vertexM: indices.map((i) => distancesM[i]),
  };
}

/** Every passage, in the order ridden. */
export function* effortSteps(ride: TimedLine, course: Course): Steps<Effort[]> {
  const track = trackOfCourse(course);
  // Thinning a line that is already simplified would cut its hairpins.
  const road = yield* lineSteps(track, [...course.lat.keys()]);
  const lengthM = lengthOfM(road);
  const count = Math.ceil(lengthM / GATE_SPACING_M);
  const gates = Array.from({ length: count + 1 }, (_, gate) => placeAt(road, (lengthM * gate) / count));
  const passages: Passage[] = [];
  for (const startM of count > 0 ? passesOf(ride, gates[0]) : []) {
    const passage = passGates(ride.line, gates, startM, lengthM);
    if (passage) passages.push(passage);
    yield;
  }
  // The legs of a hairpin lie within a gate's width, so one passage can be found from several starts.
  const best: Passage[] = [];
  for (const passage of passages.sort((a, b) => a.misfitM - b.misfitM))
    if (best.every((other) => overlapM(passage, other) <= END_WIDTH_M)) best.push(passage);
  return best.sort((a, b) => a.startM - b.startM).flatMap((passage) => timed(ride, passage) ?? []);
}

const overlapM = (a: Passage, b: Passage): number => Math.min(a.endM, b.endM) - Math.max(a.startM, b.startM);

/** The nearest place of each pass by a position. */
function passesOf({ line, index }: TimedLine, position: LatLon): number[] {
  const passesM: number[] = [];
  const near = matchesWithin(line, index, position, END_WIDTH_M).sort((a, b) => a.offsetM - b.offsetM);
  for (const { alongM } of near)
    if (passesM.every((m) => Math.abs(m - alongM) > END_WIDTH_M)) passesM.push(alongM);
  return passesM.sort((a, b) => a - b);
}

/** Null unless all gates are passed in order. */
function passGates(line: Line, gates: readonly LatLon[], startM: number, lengthM: number): Passage | null {
  const last = gates.length - 1;
  let [atM, strays, misfitM] = [startM, 0, distanceBetweenM(placeAt(line, startM), gates[0])];
  for (let gate = 1; gate <= last; gate++) {
    const { alongM, offsetM } = nearestAhead(line, gates[gate], atM, lengthM / last);
    if (offsetM > (gate === last ? END_WIDTH_M : STRAYS.widthM)) return null;
    if (offsetM > GATE_WIDTH_M && ++strays > STRAYS.share * last) return null;
    misfitM += offsetM + Math.abs(alongM - atM - lengthM / last);
    atM = alongM;
  }
  const isAsLong = Math.abs(atM - startM - lengthM) <= LENGTH_NOISE.leastM + LENGTH_NOISE.share * lengthM;
  return isAsLong ? { startM, endM: atM, misfitM } : null;
}

/** Null where the ride has a gap, or its clock went wrong. */
function timed(ride: TimedLine, { startM, endM }: Passage): Effort | null {
  const [first, last] = [startM, endM].map((m) => fractionalIndexOf(ride.line.alongM, m));
  if (ride.gaps.subarray(Math.floor(first), Math.ceil(last)).includes(1)) return null;
  const [fromM, toM] = [first, last].map((vertex) => interpolate(ride.vertexM, vertex));
  const change = (column: Float64Array, from: number, to: number): number =>
    interpolate(column, fractionalIndexOf(ride.distancesM, to)) -
    interpolate(column, fractionalIndexOf(ride.distancesM, from));
  const inner = [fromM + LINE_ZONE_M, toM - LINE_ZONE_M] as const;
  const stoppedS = change(ride.timeMs, ...inner) / 1000 - change(ride.movingS, ...inner);
  const timeS = change(ride.movingS, fromM, toM) + stoppedS;
  return stoppedS > -1 && timeS > 0 ? { fromM, toM, timeS } : null;
}
