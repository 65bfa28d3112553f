import { lonScaleAt, wrapLon } from '../geo/distance.ts';
import { metresBetween } from '../geo/positions.ts';
import { secondsBetween } from './samples.ts';
import type { Samples } from './samples.ts';
import { SLOW_MPS } from './thresholds.ts';

/** How much of a step must lie along the direction of travel. */
const MIN_STRAIGHTNESS = 0.8;
/** The fit spans this many times as long as the rider took for the outermost `PACE_M`. */
const FIT_PACES = 3;
const PACE_M = 30;

/**
 * The sample at which standing turns into moving, between one inside a stop and one well away from it.
 * It serves an arrival (`moving` comes first) and a departure alike, from positions alone.
 */
export function findEdgeOfStop(samples: Samples, still: number, moving: number): number {
  const inwards = still < moving ? -1 : 1;
  let edge = fitHinge(samples, innerEnd(samples, still, moving, inwards), moving, inwards);
  // The fit assumes an even speed, so it leaves the last of the braking, or the first pedal strokes, inside.
  while (edge !== still) {
    const next = edge + inwards;
    const gainedM = metresBetween(samples, moving, next) - metresBetween(samples, moving, edge);
    const isJitter = gainedM < MIN_STRAIGHTNESS * metresBetween(samples, edge, next);
    if (isJitter || gainedM < SLOW_MPS * secondsBetween(samples, edge, next)) break;
    edge = next;
  }
  return edge;
}

/** A fit that reached deep into a long stop would take the wander of its positions for slow movement. */
function innerEnd(samples: Samples, still: number, moving: number, inwards: number): number {
  let end = moving;
  while (end !== still && metresBetween(samples, moving, end) < PACE_M) end += inwards;
  const spanS = FIT_PACES * secondsBetween(samples, moving, end);
  while (end !== still && secondsBetween(samples, moving, end) < spanS) end += inwards;
  return end;
}

/**
 * Least squares for "in one place up to the hinge, then in a straight line at an even speed". Running sums
 * over the moving side score every possible hinge in one pass.
 */
function fitHinge(samples: Samples, still: number, moving: number, inwards: number): number {
  const { lat, lon } = samples;
  const lonScale = lonScaleAt(lat[still]);
  const east = (i: number): number => wrapLon(lon[i] - lon[still]) * lonScale;
  const north = (i: number): number => lat[i] - lat[still];
  const total = Math.abs(moving - still) + 1;
  const mean = { east: 0, north: 0 };
  for (let i = moving; i !== still; i += inwards) {
    mean.east += east(i) / total;
    mean.north += north(i) / total;
  }

  const sum = { count: 0, t: 0, tt: 0, east: 0, north: 0, tEast: 0, tNorth: 0 };
  let best = { hinge: still, explained: 0 };
  for (let i = moving; i !== still; i += inwards) {
    const t = secondsBetween(samples, still, i);
    const eastOfMean = east(i) - mean.east;
    const northOfMean = north(i) - mean.north;
    sum.count += 1;
    sum.t += t;
    sum.tt += t * t;
    sum.east += eastOfMean;
    sum.north += northOfMean;
    sum.tEast += t * eastOfMean;
    sum.tNorth += t * northOfMean;

    const hinge = i + inwards;
    const h = secondsBetween(samples, still, hinge);
    const variance = sum.tt - 2 * h * sum.t + sum.count * h * h - (sum.t - sum.count * h) ** 2 / total;
    const explained = ((sum.tEast - h * sum.east) ** 2 + (sum.tNorth - h * sum.north) ** 2) / variance;
    if (variance > 0 && explained > best.explained) best = { hinge, explained };
  }
  return best.hinge;
}
