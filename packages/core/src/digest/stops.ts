import { MIN_PAUSE_MS } from '../pauses/thresholds.ts';
import type { Pause } from '../track/ride.ts';
import { POINTS_PER_STEP } from '../track/steps.ts';
import type { Steps } from '../track/steps.ts';
import type { Survey } from '../track/survey.ts';

/** A pause, placed along the ride. */
export interface Stop extends Pause {
  readonly distanceM: number;
  /** The moving time before it. */
  readonly movingS: number;
}

export function* stopSteps({ track: { timeMs }, pauses, distancesM, movingS }: Survey): Steps<Stop[]> {
  if (!timeMs || !movingS) return [];
  let lastBefore = 0;
  let next = 0;
  const stops: Stop[] = [];
  for (const { lat, lon, startMs, endMs, kind } of pauses) {
    // Written so that a point without a time is passed over.
    for (; next < timeMs.length && !(timeMs[next] > startMs); next++) {
      if (timeMs[next] <= startMs) lastBefore = next;
      if (next % POINTS_PER_STEP === 0) yield;
    }
    stops.push({
      lat,
      lon,
      startMs,
      endMs,
      kind,
      distanceM: distancesM[lastBefore],
      movingS: movingS[lastBefore],
    });
  }
  return stops;
}

export function durationS({ startMs, endMs }: Pause): number {
  return (endMs - startMs) / 1000;
}

/** Files often break a segment for a second or two, which is no stop that the rider would remember. */
export function isNoticeable(pause: Pause): boolean {
  return pause.kind !== 'auto' || durationS(pause) >= MIN_PAUSE_MS / 1000;
}

export function totalDurationS(pauses: readonly Pause[]): number {
  return pauses.reduce((sum, pause) => sum + durationS(pause), 0);
}
