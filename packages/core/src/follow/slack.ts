import type { Steps } from '../track/steps.ts';
import { positionOf } from '../track/track.ts';
import { headingOf } from './line.ts';
import type { Line } from './line.ts';

/** What a shorter edge cuts off a bend is lost in a receiver's noise. */
const SHORTEST_SPARSE_EDGE_M = 40;
const EDGES_PER_STEP = 512;
const NEIGHBOURS = 3;
const USUAL_QUANTILE = 0.7;
/** An edge that is far longer than its neighbours was drawn so because the road is straight. */
const LONGEST_IN_USUAL_EDGES = 2;
/** An edge that cuts a right angle turns by at least this at one of its ends. */
const CORNER_TURN_RAD = Math.PI / 4;
/** Even a road whose points lie in a row is longer than the line through them. */
const LEAST_WINDING = 1.15;
const MOST_ROUND_GAP_END_M = 500;

/** How far the road may lie from each edge: beside its middle, and round its ends. */
export interface Slack {
  readonly middleM: Float32Array;
  readonly endsM: Float32Array;
}

export function slackAtM({ middleM, endsM }: Slack, edge: number, fraction: number): number {
  if (middleM[edge] === 0) return 0;
  return endsM[edge] + 2 * (middleM[edge] - endsM[edge]) * Math.sqrt(fraction * (1 - fraction));
}

/**
 * A right angle that an edge cuts off lies on the half circle over it. An edge that
 * is shorter than its neighbours hides a hairpin: a road of their length lies within an ellipse round its ends.
 */
export function* slackSteps(line: Line, gaps: Uint8Array): Steps<Slack> {
  const { alongM } = line;
  const edgeCount = gaps.length;
  const lengthOf = (edge: number): number => alongM[edge + 1] - alongM[edge];
  const heading = (edge: number): number => headingOf(positionOf(line, edge), positionOf(line, edge + 1));
  const turnAt = (vertex: number): number =>
    vertex > 0 && vertex < edgeCount ? Math.acos(Math.cos(heading(vertex) - heading(vertex - 1))) : 0;

  const slack = { middleM: new Float32Array(edgeCount), endsM: new Float32Array(edgeCount) };

  function allowForBends(edge: number): void {
    const lengthsM: number[] = [];
    const last = Math.min(edge + NEIGHBOURS, edgeCount - 1);
    for (let near = Math.max(0, edge - NEIGHBOURS); near <= last; near++) lengthsM.push(lengthOf(near));
    const usualM = lengthsM.sort((a, b) => a - b)[Math.floor(USUAL_QUANTILE * (lengthsM.length - 1))];
    const chordM = Math.min(lengthOf(edge), LONGEST_IN_USUAL_EDGES * usualM);
    const roadM = LEAST_WINDING * Math.max(chordM, usualM);
    const bend = Math.min(1, Math.max(turnAt(edge), turnAt(edge + 1)) / CORNER_TURN_RAD);
    slack.middleM[edge] = Math.max(bend * chordM, Math.sqrt(roadM ** 2 - chordM ** 2)) / 2;
    // The start and the finish are where they are.
    if (edge > 0 && edge < edgeCount - 1) slack.endsM[edge] = (roadM - chordM) / 2;
  }

  function allowForGap(edge: number): void {
    slack.middleM[edge] = lengthOf(edge);
    slack.endsM[edge] = Math.min(lengthOf(edge) / 2, MOST_ROUND_GAP_END_M);
  }

  const isLong = (edge: number): boolean => lengthOf(edge) >= SHORTEST_SPARSE_EDGE_M;
  for (let edge = 0; edge < edgeCount; edge++) {
    if (gaps[edge]) allowForGap(edge);
    else if (isLong(edge) || (isLong(edge - 1) && isLong(edge + 1))) allowForBends(edge);
    if (edge % EDGES_PER_STEP === 0) yield;
  }
  return slack;
}
