import { credibleSpeedsOf } from '../estimate/credible-speeds.ts';
import type { LatLon } from '../geo/distance.ts';
import { extentOf } from '../math/extent.ts';
import type { Pause } from '../track/ride.ts';
import { finish, inSteps } from '../track/steps.ts';
import type { Steps } from '../track/steps.ts';
import { positionOf, segmentsOf } from '../track/track.ts';
import type { IndexRange, Track } from '../track/track.ts';
import type { Samples } from './samples.ts';
import { StopFinder } from './stop-finder.ts';

interface Movement {
  readonly startMs: number;
  readonly endMs: number;
  readonly end: LatLon;
}

/**
 * The pauses of a finished track: standstills, silences and gaps between segments. They are whatever time
 * no movement covers, which stays true when a file's times are missing, overlap or run backwards.
 */
export function findPauses(track: Track): Pause[] {
  return finish(pauseSteps(track));
}

export function* pauseSteps(track: Track): Steps<Pause[]> {
  const { timeMs } = track;
  const times = extentOf(timeMs);
  if (!timeMs || !times) return [];
  yield;
  const believed = { ...track, speedMps: credibleSpeedsOf(track) };
  const movements: Movement[] = [];
  for (const segment of segmentsOf(track)) {
    yield* movementSteps(timedSamples(believed, timeMs, segment), (movement) => movements.push(movement));
  }
  movements.sort((a, b) => a.startMs - b.startMs);

  const pauses: Pause[] = [];
  const earliest = timeMs.indexOf(times.min);
  let latest = { endMs: times.min, end: positionOf(track, earliest) };
  const pauseUntil = (endMs: number): void => {
    if (endMs > latest.endMs) pauses.push({ ...latest.end, startMs: latest.endMs, endMs, kind: 'auto' });
  };
  for (const movement of movements) {
    pauseUntil(movement.startMs);
    if (movement.endMs > latest.endMs) latest = movement;
  }
  pauseUntil(times.max);
  return pauses;
}

function timedSamples(track: Track, timeMs: Float64Array, { start, end }: IndexRange): Samples {
  const times = timeMs.subarray(start, end);
  const isComplete = !times.includes(NaN);
  const timedOf = (column: Float64Array): Float64Array => {
    const values = column.subarray(start, end);
    return isComplete ? values : values.filter((_, i) => !Number.isNaN(times[i]));
  };
  return {
    timeMs: timedOf(timeMs),
    lat: timedOf(track.lat),
    lon: timedOf(track.lon),
    speedMps: track.speedMps && timedOf(track.speedMps),
  };
}

function* movementSteps(samples: Samples, onMovement: (movement: Movement) => void): Steps<void> {
  const { timeMs } = samples;
  if (timeMs.length === 0) return;
  let from = 0;
  const moveUntil = (to: number): void => {
    if (timeMs[to] > timeMs[from]) {
      onMovement({ startMs: timeMs[from], endMs: timeMs[to], end: positionOf(samples, to) });
    }
  };
  const listener = {
    onStop: moveUntil,
    onGo: (_first: number, last: number): void => void (from = last),
  };

  let finder = new StopFinder(samples, 0, listener);
  const endRun = (last: number): void => {
    finder.finish(last);
    moveUntil(last);
  };
  yield* inSteps({ start: 1, end: timeMs.length }, (start, end) => {
    for (let index = start; index < end; index++) {
      if (timeMs[index] >= timeMs[index - 1]) {
        finder.see(index);
      } else {
        // A step back in time begins a run of its own.
        endRun(index - 1);
        from = index;
        finder = new StopFinder(samples, index, listener);
      }
    }
  });
  endRun(timeMs.length - 1);
}
