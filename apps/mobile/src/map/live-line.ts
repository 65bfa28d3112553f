import { pickPoints, sliceTrack } from '@bike/core/track/edit';
import { indicesAbove, significanceM } from '@bike/core/track/simplify';
import type { Track } from '@bike/core/track/track';
import type { Path } from './model';
import { exactPathsOf } from './paths';

const HISTORY_STEP = 1024;
const RECENT_STEP = 32;
const HISTORY_TOLERANCE_M = 2;

/** The line up to point `end`, and what that point was, which tells whether the recorder has revised it since. */
interface Stretch {
  readonly paths: readonly Path[];
  readonly end: number;
  readonly fingerprint: string;
}

const NOTHING: Stretch = { paths: [], end: 0, fingerprint: '' };

/**
 * A growing track as three lines, so that a fix costs the same in hour 24 as in minute 1: a short tail that
 * every fix replaces, a recent stretch that changes every 32 fixes, and a simplified history every 1,024.
 */
export class LiveLine {
  private history = NOTHING;
  private recent = NOTHING;

  /** Oldest first. A part that has not changed is the same array as last time. */
  partsOf(track: Track): (readonly Path[])[] {
    const last = Math.max(track.length - 1, 0);
    const settled = Math.max(last - RECENT_STEP / 2, 0);
    const historyBefore = this.history;
    if (!stillHolds(this.history, track)) this.history = NOTHING;
    while (this.history.end + HISTORY_STEP <= settled) {
      const end = this.history.end + HISTORY_STEP;
      const chunk = between(track, this.history.end, end);
      const simplified = pickPoints(chunk, indicesAbove(significanceM(chunk), HISTORY_TOLERANCE_M));
      this.history = stretchOf(track, end, [...this.history.paths, ...exactPathsOf(simplified)]);
    }
    const end = Math.max(settled - (settled % RECENT_STEP), this.history.end);
    if (end !== this.recent.end || this.history !== historyBefore || !stillHolds(this.recent, track)) {
      this.recent = stretchOf(track, end, exactPathsOf(between(track, this.history.end, end)));
    }
    return [this.history.paths, this.recent.paths, exactPathsOf(between(track, end, last))];
  }
}

function between(track: Track, first: number, last: number): Track {
  return sliceTrack(track, { start: first, end: last + 1 });
}

function stretchOf(track: Track, end: number, paths: readonly Path[]): Stretch {
  return { paths, end, fingerprint: fingerprintOf(track, end) };
}

function stillHolds({ end, fingerprint }: Stretch, track: Track): boolean {
  return end === 0 || fingerprint === fingerprintOf(track, end);
}

function fingerprintOf(track: Track, index: number): string {
  return `${track.lat[index]} ${track.lon[index]} ${track.segmentStarts.findLastIndex((start) => start <= index)}`;
}
