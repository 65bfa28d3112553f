import type { Steps } from '@bike/core/track/steps';
import { EXTENT } from '../tiles.ts';
import { SegmentGrid } from './segment-grid.ts';
import type { Way } from './ways.ts';

/** The tile generator simplifies by one unit, twice, so a junction's vertex can lie this far off its road. */
const TOUCH_UNITS = 2;
const WAYS_PER_STEP = 150;
const CELLS_PER_STEP = 200;

/** A part of a way between two junctions. */
export interface Piece {
  readonly way: Way;
  readonly from: number;
  readonly to: number;
  readonly points: number[];
}

export interface Pieces {
  readonly pieces: Piece[];
  /** x, y for each junction. */
  readonly junctions: number[];
}

interface Cut {
  readonly share: number;
  readonly junction: number;
}

/**
 * Cuts ways at their junctions and at the tile's edge. The generator drops the vertices that ways share, so those are
 * found again: where a vertex touches another way, and where two ways cross on one level.
 */
export function* pieceSteps(source: Iterable<Way>): Steps<Pieces> {
  const grid = new SegmentGrid(TOUCH_UNITS);
  const ways: Way[] = [];
  const firstSegments: number[] = [];
  for (const way of source) {
    firstSegments.push(grid.lines.length);
    grid.add(way);
    if (ways.push(way) % WAYS_PER_STEP === 0) yield;
  }
  const cuts = new Cuts();
  for (let index = 0; index < ways.length; index++) {
    cutAtTouches(grid, ways, index, firstSegments[index], cuts);
    if (index % WAYS_PER_STEP === 0) yield;
  }
  for (let cell = 0; cell < grid.cells.length; cell++) {
    const segments = grid.cells[cell];
    if (segments) cutAtCrossings(grid, ways, segments, cuts);
    if (cell % CELLS_PER_STEP === 0) yield;
  }
  for (let segment = 0; segment < grid.lines.length; segment++) cutAtTileEdge(grid, segment, cuts);
  const pieces: Piece[] = [];
  for (let index = 0; index < ways.length; index++) {
    addPieces(ways[index], firstSegments[index], cuts, pieces);
    if (index % WAYS_PER_STEP === 0) yield;
  }
  return { pieces, junctions: cuts.junctions };
}

class Cuts {
  readonly junctions: number[] = [];
  readonly bySegment: (Cut[] | undefined)[] = [];
  private readonly byPlace = new Map<number, number>();

  add(segment: number, share: number, x: number, y: number): void {
    const key = (Math.round(x) + EXTENT) * 4 * EXTENT + Math.round(y) + EXTENT;
    let junction = this.byPlace.get(key);
    if (junction === undefined)
      this.byPlace.set(key, (junction = this.junctions.push(Math.round(x), Math.round(y)) / 2 - 1));
    (this.bySegment[segment] ??= []).push({ share, junction });
  }
}

function cutAtTouches(
  grid: SegmentGrid,
  ways: readonly Way[],
  index: number,
  firstSegment: number,
  cuts: Cuts,
): void {
  const { points, level } = ways[index];
  const last = points.length / 2 - 1;
  for (let vertex = 0; vertex <= last; vertex++) {
    const x = points[2 * vertex];
    const y = points[2 * vertex + 1];
    const isEnd = vertex === 0 || vertex === last;
    const own = firstSegment + vertex;
    let isJunction = isEnd;
    for (const segment of grid.near(x, y)) {
      const other = grid.lines[segment];
      if (other === index && segment >= own - 2 && segment <= own + 1) continue;
      // A bridge meets the ground only with its ends.
      if (ways[other].level !== level && !isEnd) continue;
      const share = grid.shareAlong(segment, x, y);
      if (grid.squaredDistance(segment, share, x, y) > TOUCH_UNITS ** 2) continue;
      cuts.add(segment, share, x, y);
      isJunction = true;
    }
    if (isJunction) cuts.add(vertex === last ? own - 1 : own, vertex === last ? 1 : 0, x, y);
  }
}

function cutAtCrossings(
  { ends, lines }: SegmentGrid,
  ways: readonly Way[],
  segments: readonly number[],
  cuts: Cuts,
): void {
  for (let i = 1; i < segments.length; i++) {
    const a = 4 * segments[i];
    const way = lines[segments[i]];
    const x = ends[a];
    const y = ends[a + 1];
    const east = ends[a + 2] - x;
    const south = ends[a + 3] - y;
    for (let j = 0; j < i; j++) {
      const b = 4 * segments[j];
      const otherEast = ends[b + 2] - ends[b];
      const otherSouth = ends[b + 3] - ends[b + 1];
      const cross = east * otherSouth - south * otherEast;
      const share = ((ends[b] - x) * otherSouth - (ends[b + 1] - y) * otherEast) / cross;
      if (!(share > 0 && share < 1)) continue;
      const otherShare = ((ends[b] - x) * south - (ends[b + 1] - y) * east) / cross;
      if (!(otherShare > 0 && otherShare < 1) || ways[lines[segments[j]]].level !== ways[way].level) continue;
      cuts.add(segments[i], share, x + share * east, y + share * south);
      cuts.add(segments[j], otherShare, x + share * east, y + share * south);
    }
  }
}

function cutAtTileEdge({ ends }: SegmentGrid, segment: number, cuts: Cuts): void {
  const at = 4 * segment;
  for (let axis = 0; axis < 2; axis++) {
    const from = ends[at + axis];
    const to = ends[at + 2 + axis];
    if (from > 0 && from < EXTENT && to > 0 && to < EXTENT) continue;
    for (const edge of [0, EXTENT]) {
      const share = (edge - from) / (to - from);
      if (!(share >= 0 && share <= 1)) continue;
      cuts.add(
        segment,
        share,
        ends[at] + share * (ends[at + 2] - ends[at]),
        ends[at + 1] + share * (ends[at + 3] - ends[at + 1]),
      );
    }
  }
}

function addPieces(way: Way, firstSegment: number, { bySegment, junctions }: Cuts, pieces: Piece[]): void {
  let from = -1;
  let points: number[] = [];
  for (let i = 0; 2 * i + 2 < way.points.length; i++) {
    const cuts = bySegment[firstSegment + i] ?? [];
    if (cuts.length > 1) cuts.sort((a, b) => a.share - b.share);
    if (i > 0) addPoint(points, way.points[2 * i], way.points[2 * i + 1]);
    for (const { junction } of cuts) {
      addPoint(points, junctions[2 * junction], junctions[2 * junction + 1]);
      if (from >= 0 && (junction !== from || points.length > 6))
        pieces.push({ way, from, to: junction, points });
      from = junction;
      points = [junctions[2 * junction], junctions[2 * junction + 1]];
    }
  }
}

function addPoint(points: number[], x: number, y: number): void {
  if (points[points.length - 2] !== x || points[points.length - 1] !== y) points.push(x, y);
}
