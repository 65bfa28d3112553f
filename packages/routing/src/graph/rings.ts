import type { Steps } from '@bike/core/track/steps';
import type { Piece } from './junctions.ts';
import type { WayKind } from './ways.ts';

const LONGEST_RING_M = 400;
const SHORTEST_RING_M = 12;
/** 1 for a circle, 0.91 for a hexagon and 0.79 for a square. */
const LEAST_ROUNDNESS = 0.84;

/** A cycleway round a roundabout is a ring among cycleways, however many roads cut it. */
const NETWORKS: readonly (readonly WayKind[])[] = [
  ['trunk', 'primary', 'secondary', 'tertiary', 'minor'],
  ['trunk', 'primary', 'secondary', 'tertiary'],
  ['minor', 'service'],
  ['cycleway'],
];

/**
 * For each piece: 1 if it runs anticlockwise round a small ring, -1 if clockwise, else 0. Tiles do not mark roundabouts,
 * so every small round block counts as one: a false ring costs a few metres, and a missed one far more.
 */
export function* ringSteps(pieces: readonly Piece[], metresPerUnit: number): Steps<Int8Array> {
  const senses = new Int8Array(pieces.length);
  for (const kinds of NETWORKS) {
    // A piece's two directions are 2 × index and that plus 1.
    const leaving = new Map<number, number[]>();
    const leave = (junction: number, half: number): unknown =>
      leaving.get(junction)?.push(half) ?? leaving.set(junction, [half]);
    pieces.forEach(({ way, from, to }, i) => {
      if (!kinds.includes(way.kind)) return;
      leave(from, 2 * i);
      leave(to, 2 * i + 1);
    });
    yield;
    const nextOf = new Int32Array(2 * pieces.length).fill(-1);
    for (const halves of leaving.values()) {
      if (halves.length > 2) halves.sort((a, b) => angleOf(pieces, a) - angleOf(pieces, b));
      // Coming in against one half, the sharpest turn to the left is the half that follows it clockwise.
      halves.forEach((half, i) => (nextOf[half ^ 1] = halves[(i + 1) % halves.length]));
    }
    yield;
    for (let start = 0; start < nextOf.length; start++) {
      const face = traceFace(start, nextOf);
      if (face.length > 0 && isRing(pieces, face, metresPerUnit))
        for (const half of face) senses[half >> 1] ||= half & 1 ? -1 : 1;
    }
    yield;
  }
  return senses;
}

/** Rises clockwise, since y runs south. */
function angleOf(pieces: readonly Piece[], half: number): number {
  const { points } = pieces[half >> 1];
  const [at, step] = half & 1 ? [points.length - 2, -2] : [0, 2];
  return Math.atan2(points[at + step + 1] - points[at + 1], points[at + step] - points[at]);
}

/** The halves round the block to the left of `start`, without the dead ends that reach into it. It uses them up. */
function traceFace(start: number, nextOf: Int32Array): number[] {
  const face: number[] = [];
  for (let half = start; nextOf[half] >= 0;) {
    const next = nextOf[half];
    nextOf[half] = -1;
    if (face[face.length - 1] === (half ^ 1)) face.pop();
    else face.push(half);
    half = next;
  }
  let spur = 0;
  while (2 * spur + 1 < face.length && face[spur] === (face[face.length - 1 - spur] ^ 1)) spur++;
  return spur > 0 ? face.slice(spur, -spur) : face;
}

function isRing(pieces: readonly Piece[], face: readonly number[], metresPerUnit: number): boolean {
  let length = 0;
  let twiceArea = 0;
  for (const half of face) {
    const { points } = pieces[half >> 1];
    for (let i = 0; i + 3 < points.length; i += 2) {
      length += Math.sqrt((points[i + 2] - points[i]) ** 2 + (points[i + 3] - points[i + 1]) ** 2);
      twiceArea += (half & 1 ? -1 : 1) * (points[i + 2] * points[i + 1] - points[i] * points[i + 3]);
    }
    if (length * metresPerUnit > LONGEST_RING_M) return false;
  }
  return (
    length * metresPerUnit >= SHORTEST_RING_M && (2 * Math.PI * twiceArea) / length ** 2 >= LEAST_ROUNDNESS
  );
}
