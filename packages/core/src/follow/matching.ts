import { distanceBetweenM } from '../geo/distance.ts';
import type { LatLon } from '../geo/distance.ts';
import { interpolate } from '../track/interpolation.ts';
import type { IndexRange } from '../track/track.ts';
import { edgeAt, headingOf, placeAt, projectOntoEdge } from './line.ts';
import type { Line, Projection } from './line.ts';
import type { LineIndex } from './line-index.ts';
import { slackAtM } from './slack.ts';
import type { Slack } from './slack.ts';

/** A place on the line, and how far the rider is from it. */
export interface Match extends Projection {
  readonly alongM: number;
  readonly edge: number;
}

export interface OnwardMatch extends Match {
  /** The offset beyond the edge's slack. */
  readonly strayM: number;
}

/** Costs are in metres of offset. */
type Cost = (match: Match) => number;

const WINDOW_MARGIN_M = 30;
/** The road between two fixes is longer than the straight line. */
const WINDING = 1.5;
/** After a longer step the whole line is searched, which is then the cheaper way. */
const LONGEST_STEP_M = 3000;
export const COST_PER_UNEXPECTED_METRE = 0.3;
/** An edge that is only near by its slack yields to one that is truly near. */
const SLACK_COST = 50;
/** At the vertex that two edges share, the one with slack wins. */
const SLACK_TIE_BREAK = 0.99;
const OPPOSITE_HEADING_COST = 160;
const LEAP_COST = 12;
const LEAP_SCALE_M = 100;
/** Between equal passes, the one ahead wins. */
const BACKWARD_LEAP_FACTOR = 3;
/** Two passes share a road when they are this close and within 45° of each other over this span. */
const SHARED_ROAD = { offsetM: 20, disagreement: 0.15, spanM: 25 };
const LEAST_BETWEEN_PASSES_M = 100;
const STEPS_AHEAD = 4;

/**
 * The rider's place after moving `stepM` from `fromM`. Only that stretch of the line is looked at, so crossings and
 * other passes of the same road cannot distract, and the work does not grow with the line.
 */
export function matchOnward(
  line: Line,
  slack: Slack,
  position: LatLon,
  fromM: number,
  stepM: number,
): OnwardMatch {
  const reachM = WINDING * Math.min(stepM, LONGEST_STEP_M) + WINDOW_MARGIN_M;
  const window = { start: edgeAt(line, fromM - reachM), end: edgeAt(line, fromM + reachM) + 1 };
  const strayOf = ({ edge, fraction, offsetM }: Match): number =>
    Math.max(0, offsetM - slackAtM(slack, edge, fraction));
  const best = cheapest(matchesOn(line, [window], position), (match) => {
    const offsetCost = Math.max(strayOf(match), SLACK_TIE_BREAK * Math.min(match.offsetM, SLACK_COST));
    return offsetCost + COST_PER_UNEXPECTED_METRE * Math.abs(match.alongM - fromM - stepM);
  });
  return { ...best, strayM: strayOf(best) };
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
  const near = matchesWithin(line, index, position, radiusM);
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
  const others = matchesWithin(line, index, position, SHARED_ROAD.offsetM)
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

/** The place that best fits a position about `stepM` ahead of `fromM`. */
export function nearestAhead(line: Line, position: LatLon, fromM: number, stepM: number): Match {
  const window = { start: edgeAt(line, fromM), end: edgeAt(line, fromM + STEPS_AHEAD * stepM) + 1 };
  return cheapest(
    matchesOn(line, [window], position),
    ({ offsetM, alongM }) => offsetM + COST_PER_UNEXPECTED_METRE * Math.abs(alongM - fromM - stepM),
  );
}

/** The nearest place on each edge that comes within the radius. */
export function matchesWithin(line: Line, index: LineIndex, position: LatLon, radiusM: number): Match[] {
  return matchesOn(line, index.runsWithin(position, radiusM), position).filter(
    ({ offsetM }) => offsetM <= radiusM,
  );
}

function matchesOn(line: Line, runs: readonly IndexRange[], position: LatLon): Match[] {
  const matches: Match[] = [];
  for (const { start, end } of runs) {
    for (let edge = start; edge < end; edge++) {
      const { fraction, offsetM } = projectOntoEdge(line, edge, position);
      matches.push({ alongM: interpolate(line.alongM, edge + fraction), edge, fraction, offsetM });
    }
  }
  return matches;
}

export function cheapest(matches: readonly Match[], cost: Cost): Match {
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
