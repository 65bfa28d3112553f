import { pickPoints, sliceTrack } from '@bike/core/track/edit';
import { indicesAbove, significanceM } from '@bike/core/track/simplify';
import type { Track } from '@bike/core/track/track';
import type { Path } from './model';
import { exactPathsOf } from './paths';

const HISTORY_STEP = 1024;
const RECENT_STEP = 32;
const HISTORY_TOLERANCE_M = 2;
/** About a day's riding. What lies further back is drawn coarsely after a relaunch. */
const DETAILED_POINTS = 40_000;
const EARLIER_DAYS_TOLERANCE_M = 25;
const STEPS_AT_ONCE = 4;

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
  /** The latest parts left out the middle of the ride, as the history was not whole yet. */
  isBehind = false;
  private history = NOTHING;
  private recent = NOTHING;

  /** Oldest first. A part that has not changed is the same array as last time. */
  partsOf(track: Track): (readonly Path[])[] {
    const [historyBefore, wasBehind] = [this.history, this.isBehind];
    this.isBehind = !this.catchUp(track);
    const settled = settledOf(track);
    const start = this.isBehind ? settled - (settled % HISTORY_STEP) : this.history.end;
    const end = Math.max(settled - (settled % RECENT_STEP), start);
    if (
      wasBehind ||
      end !== this.recent.end ||
      this.history !== historyBefore ||
      !stillHolds(this.recent, track)
    ) {
      this.recent = stretchOf(track, end, exactPathsOf(between(track, start, end)));
    }
    return [this.history.paths, this.recent.paths, exactPathsOf(between(track, end, track.length - 1))];
  }

  /** Does a few milliseconds' work on the history, as is needed after a relaunch. True once that is whole. */
  catchUp(track: Track): boolean {
    const settled = settledOf(track);
    if (!stillHolds(this.history, track)) this.history = NOTHING;
    for (let steps = 0; this.history.end + HISTORY_STEP <= settled; steps++) {
      if (steps === STEPS_AT_ONCE) return false;
      const end = this.history.end + HISTORY_STEP;
      const chunk = between(track, this.history.end, end);
      const toleranceM = settled - end > DETAILED_POINTS ? EARLIER_DAYS_TOLERANCE_M : HISTORY_TOLERANCE_M;
      const simplified = pickPoints(chunk, indicesAbove(significanceM(chunk), toleranceM));
      this.history = stretchOf(track, end, [...this.history.paths, ...exactPathsOf(simplified)]);
    }
    return true;
  }
}

function settledOf(track: Track): number {
  return Math.max(track.length - 1 - RECENT_STEP / 2, 0);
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
