import { distanceBetweenM, lonScaleAt, wrapLon } from '../geo/distance.ts';
import type { LatLon } from '../geo/distance.ts';
import { fractionalIndexOf, interpolate, positionAt } from '../track/interpolation.ts';
import type { IndexRange } from '../track/track.ts';
import { projectOntoEdge } from './line.ts';
import type { Line } from './line.ts';
import type { LineIndex } from './line-index.ts';

/** A place on the line, and how far the rider is from it. */
export interface Match {
  readonly alongM: number;
  readonly offsetM: number;
}

/** Costs are in metres of offset. */
type Cost = (match: Match) => number;

const WINDOW_MARGIN_M = 30;
/** The road between two fixes is longer than the straight line. */
const WINDING = 1.5;
const COST_PER_UNEXPECTED_METRE = 0.3;
const OPPOSITE_HEADING_COST = 160;
const LEAP_COST = 12;
const LEAP_SCALE_M = 100;
/** Between equal passes, the one ahead wins. */
const BACKWARD_LEAP_FACTOR = 3;
/** Two passes share a road when they are this close and within 45° of each other over this span. */
const SHARED_ROAD = { offsetM: 20, disagreement: 0.15, spanM: 25 };
const LEAST_BETWEEN_PASSES_M = 100;

/**
 * The rider's place after moving `stepM` from `fromM`. Only that stretch of the line is looked at, so crossings and
 * other passes of the same road cannot distract, and the work does not grow with the line.
 */
export function matchOnward(line: Line, position: LatLon, fromM: number, stepM: number): Match {
  const reachM = WINDING * stepM + WINDOW_MARGIN_M;
  const edgeAt = (alongM: number): number =>
    Math.min(Math.floor(fractionalIndexOf(line.alongM, alongM)), line.alongM.length - 2);
  const window = { start: edgeAt(fromM - reachM), end: edgeAt(fromM + reachM) + 1 };
  const cost: Cost = ({ alongM, offsetM }) =>
    offsetM + COST_PER_UNEXPECTED_METRE * Math.abs(alongM - fromM - stepM);
  return cheapest(matchesOn(line, [window], position), cost);
}

export interface Search {
  readonly position: LatLon;
  /** Where the rider was a few dozen metres ago, which gives the heading. */
  readonly cameFrom: LatLon | null;
  readonly progressM: number;
  readonly radiusM: number;
}

/** Of all passes within the radius, the one that best fits the rider's heading and progress so far. */
export function matchAnywhere(line: Line, index: LineIndex, search: Search): Match | null {
  const { position, cameFrom, progressM, radiusM } = search;
  const near = matchesOn(line, index.runsWithin(position, radiusM), position).filter(
    ({ offsetM }) => offsetM <= radiusM,
  );
  if (near.length === 0) return null;
  return cheapest(near, ({ alongM, offsetM }) => {
    const leapM = alongM < progressM ? BACKWARD_LEAP_FACTOR * (progressM - alongM) : alongM - progressM;
    const disagreement = cameFrom ? headingDisagreement(line, alongM, cameFrom, position) : 0;
    return offsetM + LEAP_COST * Math.log1p(leapM / LEAP_SCALE_M) + OPPOSITE_HEADING_COST * disagreement;
  });
}

/** Each place at which the line runs the same way along the road at `alongM`, in order, that one included. */
export function passesAt(line: Line, index: LineIndex, alongM: number): number[] {
  const position = placeAt(line, alongM);
  const cameFrom = placeAt(line, alongM - SHARED_ROAD.spanM);
  const others = matchesOn(line, index.runsWithin(position, SHARED_ROAD.offsetM), position)
    .filter(({ offsetM }) => offsetM <= SHARED_ROAD.offsetM)
    .filter(
      (match) => headingDisagreement(line, match.alongM, cameFrom, position) <= SHARED_ROAD.disagreement,
    )
    .sort((a, b) => a.offsetM - b.offsetM);
  const passesM = [alongM];
  for (const other of others) {
    if (passesM.every((m) => Math.abs(m - other.alongM) >= LEAST_BETWEEN_PASSES_M))
      passesM.push(other.alongM);
  }
  return passesM.sort((a, b) => a - b);
}

export function distanceToLineM(line: Line, index: LineIndex, position: LatLon): number {
  const nearest = cheapest(matchesOn(line, index.nearestRuns(position), position), ({ offsetM }) => offsetM);
  // An offset is measured on a plane, which is wrong from afar.
  return distanceBetweenM(position, placeAt(line, nearest.alongM));
}

function matchesOn(line: Line, runs: readonly IndexRange[], position: LatLon): Match[] {
  const matches: Match[] = [];
  for (const { start, end } of runs) {
    for (let edge = start; edge < end; edge++) {
      const { fraction, offsetM } = projectOntoEdge(line, edge, position);
      matches.push({ alongM: interpolate(line.alongM, edge + fraction), offsetM });
    }
  }
  return matches;
}

function cheapest(matches: readonly Match[], cost: Cost): Match {
  let best = matches[0];
  let bestCost = Infinity;
  for (const match of matches) {
    const matchCost = cost(match);
    if (matchCost < bestCost) [best, bestCost] = [match, matchCost];
  }
  return best;
}

/** 0 when the line arrives at `alongM` the way the rider is heading, 1 when it comes the opposite way. */
function headingDisagreement(line: Line, alongM: number, cameFrom: LatLon, position: LatLon): number {
  const spanM = distanceBetweenM(cameFrom, position);
  const fromM = Math.max(0, alongM - spanM);
  const heading = headingOf(placeAt(line, fromM), placeAt(line, fromM + spanM));
  return (1 - Math.cos(heading - headingOf(cameFrom, position))) / 2;
}

function placeAt(line: Line, alongM: number): LatLon {
  return positionAt(line, fractionalIndexOf(line.alongM, alongM));
}

function headingOf(from: LatLon, to: LatLon): number {
  return Math.atan2(wrapLon(to.lon - from.lon) * lonScaleAt(from.lat), to.lat - from.lat);
}
