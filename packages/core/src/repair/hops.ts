import { metresBetween } from '../geo/positions.ts';
import { POINTS_PER_STEP } from '../track/steps.ts';
import type { Steps } from '../track/steps.ts';
import type { Track } from '../track/track.ts';
import type { Leg } from './legs.ts';

/** Long enough to get on or off a vehicle. Jitter, and walking round the car, stay within the radius. */
const STOP = { leastS: 100, radiusM: 30, belowMps: 0.7 };

/** A stop and the travel that follows it, up to the next stop. Either may be empty at an end of the legs. */
export interface Hop {
  readonly stop: Leg[];
  readonly travel: Leg[];
}

/** The legs during which the rider stayed in one place. */
export function* standingSteps(track: Track, legs: readonly Leg[]): Steps<Set<Leg>> {
  const standing = new Set<Leg>();
  for (let first = 0; first < legs.length;) {
    if (first % POINTS_PER_STEP === 0) yield;
    const stays = (leg: Leg): boolean =>
      leg.speedMps < STOP.belowMps || metresBetween(track, legs[first].from, leg.to) < STOP.radiusM;
    let end = first;
    let seconds = 0;
    while (end < legs.length && stays(legs[end])) seconds += legs[end++].seconds;
    if (seconds < STOP.leastS) first++;
    else while (first < end) standing.add(legs[first++]);
  }
  return standing;
}

/** `legs` may run backwards in time. The first hop has no stop. */
export function hopsOf(legs: readonly Leg[], standing: ReadonlySet<Leg>): Hop[] {
  const hops: Hop[] = [{ stop: [], travel: [] }];
  legs.forEach((leg, i) => {
    if (standing.has(leg) && !standing.has(legs[i - 1])) hops.push({ stop: [], travel: [] });
    hops[hops.length - 1][standing.has(leg) ? 'stop' : 'travel'].push(leg);
  });
  return hops;
}
