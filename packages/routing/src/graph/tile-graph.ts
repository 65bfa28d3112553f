import type { Steps } from '@bike/core/track/steps';
import { EXTENT, metresPerUnitAt } from '../tiles.ts';
import type { TileId } from '../tiles.ts';
import { pieceSteps } from './junctions.ts';
import type { Piece } from './junctions.ts';
import { ringSteps } from './rings.ts';
import { SegmentGrid } from './segment-grid.ts';
import { readWays } from './ways.ts';
import type { NamedLine, WayTraits } from './ways.ts';

/** Names are drawn along coarser lines than the ways. */
const NAME_WITHIN_UNITS = 8;
const NAME_ALIGNMENT = 0.9;
const EDGES_PER_STEP = 500;
/** Fewer junctions than this, with no way out of the tile, are an island that no route should start on. */
const LEAST_MAINLAND_NODES = 30;

/**
 * The ways of one tile as a graph. An edge runs between two nodes, and has two halves: 2 × edge along its points, and
 * that plus 1 against them. Coordinates are in units from the tile's corner.
 */
export interface TileGraph extends TileId {
  readonly metresPerUnit: number;
  readonly nodeX: Int16Array;
  readonly nodeY: Int16Array;
  /** The halves that leave node n are `leaving[firstLeaving[n]]` up to that of n + 1. */
  readonly firstLeaving: Int32Array;
  readonly leaving: Int32Array;
  /** For each half, the node that it leads to. */
  readonly target: Int32Array;
  /** For each half, its direction as it leaves its node, in 256ths of a turn clockwise from north. */
  readonly heading: Uint8Array;
  readonly lengthM: Float32Array;
  /** For each edge, an index into `traits`. */
  readonly traitsIndex: Uint16Array;
  readonly traits: readonly WayTraits[];
  /** For each edge: 1 if it runs anticlockwise round a ring, -1 if clockwise, else 0. */
  readonly ringSense: Int8Array;
  /** For each edge, an index into `names`, or -1. */
  readonly nameIndex: Int16Array;
  readonly names: readonly string[];
  readonly isMainland: Uint8Array;
  /** The points of edge e, as x, y pairs, are `points[firstPoint[e]]` up to that of e + 1. */
  readonly firstPoint: Int32Array;
  readonly points: Int16Array;
  /** The nodes on the tile's edge. */
  readonly borderNodes: readonly number[];
}

export function isOnBorder(x: number, y: number): boolean {
  return x === 0 || y === 0 || x === EXTENT || y === EXTENT;
}

/** `bytes` is an unpacked OpenMapTiles tile of zoom 14. Throws if it is damaged. */
export function* tileGraphSteps(bytes: Uint8Array, { x, y }: TileId): Steps<TileGraph> {
  const metresPerUnit = metresPerUnitAt((y + 0.5) * EXTENT);
  const { ways, names } = readWays(bytes);
  const { pieces: all, junctions } = yield* pieceSteps(ways);
  // Rings are found first, since one may reach over the tile's edge.
  const senses = yield* ringSteps(all, metresPerUnit);
  const isInside = ({ points }: Piece): boolean => points.every((units) => units >= 0 && units <= EXTENT);
  const kept = [...all.keys()].filter((i) => isInside(all[i]));
  const pieces = kept.map((i) => all[i]);
  yield;
  const nodes = linkNodes(pieces, junctions);
  yield;
  const shapes = measureEdges(pieces, metresPerUnit);
  yield;
  return {
    ...{ x, y, metresPerUnit, ...nodes, ...shapes },
    ...shareTraits(pieces),
    ...(yield* nameSteps(pieces, names)),
    ringSense: Int8Array.from(kept, (i) => senses[i]),
    isMainland: mainlandOf(nodes),
  };
}

type Nodes = Pick<TileGraph, 'nodeX' | 'nodeY' | 'firstLeaving' | 'leaving' | 'target' | 'borderNodes'>;

function linkNodes(pieces: readonly Piece[], junctions: readonly number[]): Nodes {
  const nodeX = Int16Array.from({ length: junctions.length / 2 }, (_, node) => junctions[2 * node]);
  const nodeY = nodeX.map((_, node) => junctions[2 * node + 1]);
  const target = new Int32Array(2 * pieces.length);
  const firstLeaving = new Int32Array(nodeX.length + 1);
  pieces.forEach(({ from, to }, edge) => {
    target[2 * edge] = to;
    target[2 * edge + 1] = from;
    firstLeaving[from + 1]++;
    firstLeaving[to + 1]++;
  });
  for (let node = 0; node < nodeX.length; node++) firstLeaving[node + 1] += firstLeaving[node];
  const filled = firstLeaving.slice();
  const leaving = new Int32Array(target.length);
  for (let half = 0; half < target.length; half++) leaving[filled[target[half ^ 1]]++] = half;
  const borderNodes = [...nodeX.keys()].filter(
    (node) => isOnBorder(nodeX[node], nodeY[node]) && firstLeaving[node + 1] > firstLeaving[node],
  );
  return { nodeX, nodeY, firstLeaving, leaving, target, borderNodes };
}

function measureEdges(
  pieces: readonly Piece[],
  metresPerUnit: number,
): Pick<TileGraph, 'lengthM' | 'heading' | 'firstPoint' | 'points'> {
  const lengthM = new Float32Array(pieces.length);
  const heading = new Uint8Array(2 * pieces.length);
  const firstPoint = new Int32Array(pieces.length + 1);
  const all = new Int16Array(pieces.reduce((count, { points }) => count + points.length, 0));
  pieces.forEach(({ points }, edge) => {
    const last = points.length - 2;
    for (let i = 0; i < last; i += 2)
      lengthM[edge] +=
        Math.sqrt((points[i + 2] - points[i]) ** 2 + (points[i + 3] - points[i + 1]) ** 2) * metresPerUnit;
    const headingOf = (from: number, to: number): number =>
      Math.round((Math.atan2(points[to] - points[from], points[from + 1] - points[to + 1]) * 128) / Math.PI);
    heading[2 * edge] = headingOf(0, 2);
    heading[2 * edge + 1] = headingOf(last, last - 2);
    all.set(points, firstPoint[edge]);
    firstPoint[edge + 1] = firstPoint[edge] + points.length;
  });
  return { lengthM, heading, firstPoint, points: all };
}

function shareTraits(pieces: readonly Piece[]): Pick<TileGraph, 'traits' | 'traitsIndex'> {
  const traits: WayTraits[] = [];
  const indices = new Map<string, number>();
  const traitsIndex = Uint16Array.from(pieces, ({ way: { kind, surface, oneWay, isWalk, isOffGround } }) => {
    const key = `${kind}${surface}${oneWay}${isWalk}${isOffGround}`;
    if (!indices.has(key)) indices.set(key, traits.push({ kind, surface, oneWay, isWalk, isOffGround }) - 1);
    return indices.get(key) ?? 0;
  });
  return { traits, traitsIndex };
}

/** An edge has the name of the nearest named line that runs along its middle. */
function* nameSteps(
  pieces: readonly Piece[],
  lines: Iterable<NamedLine>,
): Steps<Pick<TileGraph, 'names' | 'nameIndex'>> {
  const grid = new SegmentGrid(NAME_WITHIN_UNITS);
  const names: string[] = [];
  for (const line of lines) {
    grid.add(line);
    if (names.push(line.name) % EDGES_PER_STEP === 0) yield;
  }
  const nameIndex = new Int16Array(pieces.length).fill(-1);
  for (let edge = 0; edge < pieces.length; edge++) {
    const { points } = pieces[edge];
    const at = 2 * ((points.length - 2) >> 2);
    const [x, y] = [(points[at] + points[at + 2]) / 2, (points[at + 1] + points[at + 3]) / 2];
    const [east, south] = [points[at + 2] - points[at], points[at + 3] - points[at + 1]];
    let nearest = NAME_WITHIN_UNITS ** 2;
    for (const segment of grid.near(x, y)) {
      const squared = grid.squaredDistance(segment, grid.shareAlong(segment, x, y), x, y);
      if (squared >= nearest) continue;
      const [x1, y1, x2, y2] = grid.ends.slice(4 * segment, 4 * segment + 4);
      if (
        Math.abs(east * (x2 - x1) + south * (y2 - y1)) <
        NAME_ALIGNMENT * Math.hypot(east, south) * Math.hypot(x2 - x1, y2 - y1)
      )
        continue;
      nearest = squared;
      nameIndex[edge] = grid.lines[segment];
    }
    if (edge % EDGES_PER_STEP === 0) yield;
  }
  return { names, nameIndex };
}

function mainlandOf({ nodeX, nodeY, firstLeaving, leaving, target }: Nodes): Uint8Array {
  const isMainland = new Uint8Array(nodeX.length);
  const isSeen = new Uint8Array(nodeX.length);
  for (let start = 0; start < nodeX.length; start++) {
    if (isSeen[start]) continue;
    isSeen[start] = 1;
    const reached = [start];
    for (const node of reached) {
      for (let i = firstLeaving[node]; i < firstLeaving[node + 1]; i++) {
        const next = target[leaving[i]];
        if (!isSeen[next]) isSeen[next] = Math.sign(reached.push(next));
      }
    }
    const leadsOut = reached.some((node) => isOnBorder(nodeX[node], nodeY[node]));
    if (leadsOut || reached.length >= LEAST_MAINLAND_NODES) for (const node of reached) isMainland[node] = 1;
  }
  return isMainland;
}
