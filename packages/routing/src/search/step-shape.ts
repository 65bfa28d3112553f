import type { HalfRef } from '../network.ts';
import { EXTENT } from '../tiles.ts';
import type { Spot } from '../tiles.ts';
import type { Step } from './search.ts';

export function lengthOfStepM({ tile, half, from, to }: Step): number {
  return tile.graph.lengthM[half >> 1] * (to - from);
}

export function nameOf({ tile: { graph }, half }: HalfRef): string | null {
  return graph.names[graph.nameIndex[half >> 1]] ?? null;
}

/** In the direction of travel. */
export function spotsOf({ tile: { graph }, half, from, to }: Step): Spot[] {
  const { points, firstPoint, lengthM, metresPerUnit } = graph;
  const edge = half >> 1;
  const spots: Spot[] = [];
  for (let at = firstPoint[edge]; at < firstPoint[edge + 1]; at += 2)
    spots.push({ x: graph.x * EXTENT + points[at], y: graph.y * EXTENT + points[at + 1] });
  if (half & 1) spots.reverse();
  if (from === 0 && to === 1) return spots;
  const units = lengthM[edge] / metresPerUnit;
  const [first, last] = [spotAlong(spots, from * units), spotAlong(spots, to * units)];
  return [first.spot, ...spots.slice(first.passed, last.passed), last.spot];
}

/** The spot `units` along a line, or its end, and how many of the line's own come before it. */
export function spotAlong(spots: readonly Spot[], units: number): { spot: Spot; passed: number } {
  let left = units;
  for (let i = 1; i < spots.length; i++) {
    const [a, b] = [spots[i - 1], spots[i]];
    const length = Math.hypot(b.x - a.x, b.y - a.y);
    if (left <= length && length > 0)
      return {
        spot: { x: a.x + ((b.x - a.x) * left) / length, y: a.y + ((b.y - a.y) * left) / length },
        passed: i,
      };
    left -= length;
  }
  return { spot: spots[spots.length - 1], passed: spots.length - 1 };
}
