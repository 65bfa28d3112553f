import { clamp } from '../math/clamp.ts';
import { inSteps } from '../track/steps.ts';
import type { Steps } from '../track/steps.ts';
import { positionOf } from '../track/track.ts';
import { headingOf } from './line.ts';
import type { Line } from './line.ts';

/** What a shorter edge cuts off a bend is lost in a receiver's noise. */
const SHORTEST_SPARSE_EDGE_M = 40;
const NEIGHBOURS = 3;
/** An edge that is far longer than its neighbours was drawn so because the road is straight. */
const LONGEST_IN_USUAL_EDGES = 2;
/** An edge that cuts a right angle turns by at least this at one of its ends. */
const CORNER_TURN_RAD = Math.PI / 4;
/** A road can wind a little between points that lie in a row. */
const LEAST_BEND = 0.25;

/**
 * How far the road may lie from the middle of each edge. A right angle that an edge cuts off lies on the half
 * circle over it, so that is the most, and what a gap gets.
 */
export function* slackSteps(line: Line, gaps: Uint8Array): Steps<Float32Array> {
  const { alongM } = line;
  const edgeCount = gaps.length;
  const lengthOf = (edge: number): number => alongM[edge + 1] - alongM[edge];
  const heading = (edge: number): number => headingOf(positionOf(line, edge), positionOf(line, edge + 1));
  const turnAt = (vertex: number): number =>
    vertex > 0 && vertex < edgeCount ? Math.acos(Math.cos(heading(vertex) - heading(vertex - 1))) : 0;

  function sparseSlackM(edge: number): number {
    const lengthsM: number[] = [];
    const last = Math.min(edge + NEIGHBOURS, edgeCount - 1);
    for (let near = Math.max(0, edge - NEIGHBOURS); near <= last; near++) lengthsM.push(lengthOf(near));
    const usualM = lengthsM.sort((a, b) => a - b)[lengthsM.length >> 1];
    const bend = clamp(Math.max(turnAt(edge), turnAt(edge + 1)) / CORNER_TURN_RAD, LEAST_BEND, 1);
    return (bend * Math.min(lengthOf(edge), LONGEST_IN_USUAL_EDGES * usualM)) / 2;
  }

  const slackM = new Float32Array(edgeCount);
  yield* inSteps({ start: 0, end: edgeCount }, (start, end) => {
    for (let edge = start; edge < end; edge++) {
      if (gaps[edge]) slackM[edge] = lengthOf(edge) / 2;
      else if (lengthOf(edge) >= SHORTEST_SPARSE_EDGE_M) slackM[edge] = sparseSlackM(edge);
    }
  });
  return slackM;
}
