import type { Pause } from '../track/ride.ts';
import type { Steps } from '../track/steps.ts';
import { positionOf } from '../track/track.ts';
import type { Track } from '../track/track.ts';
import { pauseSteps } from './find-pauses.ts';

/** Longer than any device waits between two records. */
const SILENCE_MS = 60_000;

/** The pauses of a track from a file. */
export function* filePauseSteps(track: Track, hasPlaces: boolean): Steps<readonly Pause[]> {
  return hasPlaces ? yield* pauseSteps(track) : workoutPauses(track);
}

/** A trainer may report no distance while its rider pedals, so only the times without records are pauses. */
function workoutPauses(track: Track): Pause[] {
  const { timeMs, length } = track;
  const starts = new Set(track.segmentStarts);
  const pauses: Pause[] = [];
  for (let i = 1; timeMs && i < length; i++) {
    const [startMs, endMs] = [timeMs[i - 1], timeMs[i]];
    if (endMs - startMs > (starts.has(i) ? 0 : SILENCE_MS))
      pauses.push({ ...positionOf(track, i - 1), startMs, endMs, kind: 'auto' });
  }
  return pauses;
}
