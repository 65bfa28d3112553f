import { distanceBetweenM } from '../geo/distance.ts';
import type { LatLon } from '../geo/distance.ts';
import { metresBetween } from '../geo/positions.ts';
import { spikeSteps } from '../estimate/spikes.ts';
import { finish } from '../track/steps.ts';
import { positionOf } from '../track/track.ts';
import type { IndexRange, Track } from '../track/track.ts';
import { findVisits } from './stays.ts';
import type { Visit } from './stays.ts';

/** Visits this close together are offered to the rider as one place. */
const SAME_PLACE_M = 100;
/** Nobody rides like this in the first or last moments of a ride. */
const LEAP = { metres: 100, speedMps: 12 };
const MOST_STRAYS = 10;

/** A place that may be someone's door. */
export interface Door {
  readonly places: readonly LatLon[];
  readonly visits: readonly Visit[];
}

export interface Doors {
  /** The first and last point, the real one beside a GPS spike there, and every stay at one of them. */
  readonly ends: Door;
  /** The other places where the rider stayed, in the order of their first visits. */
  readonly stays: readonly Door[];
  /** A stray fix from inside an area may land outside it. */
  readonly spikes: readonly IndexRange[];
}

export function doorsOf(track: Track): Doors {
  const { length } = track;
  const spikes = finish(spikeSteps(track));
  const endIndices = [0, length - 1, pastStrays(track, 0, 1), pastStrays(track, length - 1, -1)];
  const doors = [{ places: endIndices.map((i) => positionOf(track, i)), visits: [] as Visit[] }];
  for (const visit of findVisits(track)) {
    const isAt = ({ places }: Door): boolean =>
      visit.places.every((place) => places.some((other) => distanceBetweenM(place, other) <= SAME_PLACE_M));
    const door = doors.find(isAt);
    door?.places.push(...visit.places);
    door?.visits.push(visit);
    if (!door) doors.push({ places: [...visit.places], visits: [visit] });
  }
  const [ends, ...stays] = doors;
  return { ends, stays, spikes };
}

/** The point beside the stray fixes at one end, as a receiver gives them indoors or when it starts. Else that end. */
function pastStrays(track: Track, end: number, inwards: 1 | -1): number {
  const { timeMs } = track;
  if (!timeMs) return end;
  const leapsFrom = (i: number): boolean => {
    const metres = metresBetween(track, i, i + inwards);
    return (
      metres >= LEAP.metres && metres >= (LEAP.speedMps * Math.abs(timeMs[i + inwards] - timeMs[i])) / 1000
    );
  };
  let inner = end;
  for (let i = end; Math.abs(i - end) < MOST_STRAYS; i += inwards) {
    if (leapsFrom(i)) inner = i + inwards;
    else if (inner !== end) break;
  }
  return inner;
}

/** How long all visits took, counting once the time that two of them share. */
export function stayedMs({ visits }: Door): number {
  let totalMs = 0;
  let countedUntilMs = -Infinity;
  for (const { fromMs, untilMs } of [...visits].sort((a, b) => a.fromMs - b.fromMs)) {
    totalMs += Math.max(0, untilMs - Math.max(fromMs, countedUntilMs));
    countedUntilMs = Math.max(countedUntilMs, untilMs);
  }
  return totalMs;
}
