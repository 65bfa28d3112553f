import type { TurnCue } from './turn-cue.ts';

const AHEAD_S = 12;
/** While the turn before is still to be ridden, a cue waits as long as it can, since it takes that one's place. */
const LATEST_AHEAD_S = 8;
/** Whoever waits at the lights just before a turn is still told. */
const LEAST_AHEAD_M = 15;
/** Jitter moves the rider's place back and forth by less. */
const PASSED_BY_M = 10;
const TURNED_BACK_M = 150;

/** Says each cue of a route once, in order, and early enough for the rider's speed. */
export class Announcer {
  private cues: readonly TurnCue[];
  private said = 0;
  private furthestM = -Infinity;

  constructor(cues: readonly TurnCue[]) {
    this.cues = cues;
  }

  /** For when more of the route is known. What has been said is not said again. */
  replace(cues: readonly TurnCue[]): void {
    const saidUntilM = (this.cues[this.said - 1]?.atM ?? -Infinity) + PASSED_BY_M;
    this.cues = cues;
    this.said = cues.filter(({ atM }) => atM <= saidUntilM).length;
  }

  /** The cue to show for a rider `atM` along the route. */
  nextAt(atM: number): TurnCue | null {
    return this.cues.find((cue) => cue.atM > atM - PASSED_BY_M) ?? null;
  }

  /** The cue to say now, if one is due. Those that the rider has skipped are never said. */
  advance(atM: number, speedMps: number): TurnCue | null {
    const { cues } = this;
    // Another lap, or the rider has gone back and comes this way again.
    if (atM < this.furthestM - TURNED_BACK_M) [this.said, this.furthestM] = [0, atM];
    this.furthestM = Math.max(this.furthestM, atM);
    while (cues[this.said]?.atM < atM) this.said++;
    const aheadS = cues[this.said - 1]?.atM > atM ? LATEST_AHEAD_S : AHEAD_S;
    const isDue = cues[this.said]?.atM - atM <= Math.max(aheadS * speedMps, LEAST_AHEAD_M);
    return isDue ? cues[this.said++] : null;
  }
}
