import type { LatLon } from '../geo/distance.ts';
import { distanceBetweenM } from '../geo/distance.ts';
import { meanPosition } from '../geo/positions.ts';
import type { Steps } from '../track/steps.ts';
import { positionOf } from '../track/track.ts';
import type { Track } from '../track/track.ts';
import { lengthOfM, lineSteps, placeAt, projectOntoEdge, vertexSteps } from './line.ts';

/** What a route is recognised by: evenly spaced samples, in riding order. */
export interface Outline {
  /** Measured coarsely, so that jitter and the logging rate do not lengthen it. */
  readonly lengthM: number;
  readonly lat: readonly number[];
  readonly lon: readonly number[];
}

const SAMPLES = 128;
export const COARSE_SPACING_M = 40;
/** Two rides of a route differ in length by no more than this share, or than `LEAST_LEEWAY_M`. */
const LENGTH_LEEWAY = 0.05;
const LEAST_LEEWAY_M = 120;
/** How many samples a ride may run ahead of the other, which the difference in length needs. */
const SLIP = 8;
const LEAST_CORRIDOR_M = 60;
/** A ride may take another street here and there. */
const STRAY_SAMPLES = 8;

export function* outlineSteps(track: Track): Steps<Outline> {
  const line = yield* lineSteps(track, yield* vertexSteps(track, COARSE_SPACING_M));
  const lengthM = lengthOfM(line);
  const samples = Array.from({ length: SAMPLES }, (_, i) => placeAt(line, (lengthM * i) / (SAMPLES - 1)));
  const toMetre = (degrees: number): number => Math.round(degrees * 1e5) / 1e5;
  return {
    lengthM,
    lat: samples.map(({ lat }) => toMetre(lat)),
    lon: samples.map(({ lon }) => toMetre(lon)),
  };
}

/** How far the lengths, ends and landmarks of two rides of this route can differ. */
export function leewayOfM({ lengthM }: Outline): number {
  return Math.max(LEAST_LEEWAY_M, LENGTH_LEEWAY * lengthM);
}

/** The mean of the outline's first half. Unlike that of the whole, it tells a loop's two directions apart. */
export function landmarkOf(outline: Outline): LatLon {
  return meanPosition(outline, 0, SAMPLES / 2 - 1);
}

/** The same roads, in the same order and direction, from about the same start to about the same finish. */
export function isSameRoute(a: Outline, b: Outline): boolean {
  const leewayM = Math.min(leewayOfM(a), leewayOfM(b));
  const apartM = (i: number): number => distanceBetweenM(positionOf(a, i), positionOf(b, i));
  return (
    Math.abs(a.lengthM - b.lengthM) <= leewayM &&
    Math.max(apartM(0), apartM(SAMPLES - 1)) <= leewayM &&
    staysBeside(a, b) &&
    staysBeside(b, a)
  );
}

function staysBeside(ride: Outline, other: Outline): boolean {
  // A straight edge between samples can cut a corner by up to half their spacing.
  const corridorM = Math.max(LEAST_CORRIDOR_M, other.lengthM / SAMPLES / 2);
  let strays = 0;
  for (let i = 0; i < SAMPLES && strays <= STRAY_SAMPLES; i++) {
    if (!passesNear(other, i, positionOf(ride, i), corridorM)) strays++;
  }
  return strays <= STRAY_SAMPLES;
}

function passesNear(outline: Outline, around: number, position: LatLon, corridorM: number): boolean {
  const isNear = (edge: number): boolean =>
    edge >= 0 && edge < SAMPLES - 1 && projectOntoEdge(outline, edge, position).offsetM <= corridorM;
  for (let slip = 0; slip <= SLIP; slip++)
    if (isNear(around + slip) || isNear(around - slip - 1)) return true;
  return false;
}
