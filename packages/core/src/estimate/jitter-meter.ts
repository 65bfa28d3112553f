import { sliceTrack } from '../track/edit.ts';
import { finish } from '../track/steps.ts';
import { cumulativeDistancesM } from '../track/survey.ts';
import type { Track } from '../track/track.ts';
import { smoothPositionSteps } from './smooth-positions.ts';

const BLOCK_POINTS = 256;
const REFRESH_POINTS = 16;

/** How much shorter a growing track will be once it is smoothed, at a constant cost for each new point. */
export class JitterMeter {
  private readonly first: number;
  /** Up to the end of each whole block. */
  private readonly blocksM = [0];
  private latest = { points: 0, metres: 0 };

  /** It measures from point `first` on. */
  constructor(first: number) {
    this.first = first;
  }

  /** The points from `length` on have been taken back. */
  forgetFrom(length: number): void {
    const points = Math.max(length - 1 - this.first, 0);
    this.blocksM.length = Math.min(this.blocksM.length, Math.floor(points / BLOCK_POINTS) + 1);
    if (this.latest.points > points) this.latest = { points: 0, metres: 0 };
  }

  jitterM(length: number, trackOf: () => Track): number {
    const { blocksM, first } = this;
    const all = Math.max(length - 1 - first, 0);
    const points = all - (all % REFRESH_POINTS);
    if (points === this.latest.points) return this.latest.metres;
    const track = trackOf();
    const between = (from: number, to: number): number =>
      shorteningM(sliceTrack(track, { start: first + from, end: first + to + 1 }));
    for (let block = blocksM.length; block * BLOCK_POINTS <= points; block++)
      blocksM.push(blocksM[block - 1] + between((block - 1) * BLOCK_POINTS, block * BLOCK_POINTS));
    const whole = blocksM.length - 1;
    this.latest = { points, metres: blocksM[whole] + between(whole * BLOCK_POINTS, points) };
    return this.latest.metres;
  }
}

function shorteningM(track: Track): number {
  const lengthOf = (line: Track): number => cumulativeDistancesM(line)[line.length - 1];
  return lengthOf(track) - lengthOf(finish(smoothPositionSteps(track)));
}
