import { distanceBetweenM } from '../geo/distance.ts';
import { MIN_PAUSE_MS } from '../pauses/thresholds.ts';
import type { Fix } from './fix.ts';

export const MAX_SPEED_MPS = 30;
const FIXES_TO_OUTVOTE = 5;
/** Within this of the last trusted fix, a fix belongs with it, whatever was rejected in between. */
const SAME_PLACE_M = 60;
/** After a gap this long, a spike beyond `SAME_PLACE_M` is under the speed limit. */
const HIDES_SPIKE_MS = 3_000;

/** Rejected fixes that turned out to be the truth. */
export interface Outvote {
  readonly fixes: readonly Fix[];
  /** How many of the latest accepted fixes were a spike behind a gap. With none, the position has leapt. */
  readonly spikeLength: number;
}

/** Drops jumps over 30 m/s, unless five of them in a row agree with each other: then those are the truth. */
export class JumpFilter {
  private trusted: Fix | null = null;
  private rejected: Fix[] = [];
  private lastGap: { readonly before: Fix; trustedSince: number } | null = null;

  judge(fix: Fix): 'accept' | 'reject' | Outvote {
    const { trusted } = this;
    if (trusted && isSpikeBeforeSilence(trusted, this.rejected, fix)) this.forgetRejected();
    const rival = this.rejected.at(-1);
    if (trusted && rival && isReachable(rival, fix) && !isNearer(trusted, rival, fix)) {
      // Given enough seconds any jump is under the limit, so a fix stays with the side that it is nearer to.
      this.rejected.push(fix);
    } else if (trusted && !isReachable(trusted, fix)) {
      this.rejected = [fix];
    } else {
      this.trust(fix);
      return 'accept';
    }
    return this.rejected.length < FIXES_TO_OUTVOTE ? 'reject' : this.outvote(fix);
  }

  forgetRejected(): void {
    if (this.rejected.length > 0) this.rejected = [];
  }

  private outvote(latest: Fix): Outvote {
    const { lastGap, rejected: fixes } = this;
    const wasSpike =
      lastGap && lastGap.trustedSince < FIXES_TO_OUTVOTE && isReachable(lastGap.before, fixes[0]);
    this.trusted = latest;
    this.lastGap = null;
    this.forgetRejected();
    return { fixes, spikeLength: wasSpike ? lastGap.trustedSince : 0 };
  }

  private trust(fix: Fix): void {
    const before = this.trusted;
    if (before && fix.timeMs - before.timeMs >= HIDES_SPIKE_MS) this.lastGap = { before, trustedSince: 0 };
    if (this.lastGap) this.lastGap.trustedSince++;
    this.trusted = fix;
    this.forgetRejected();
  }
}

function isReachable(from: Fix, to: Fix): boolean {
  return distanceBetweenM(from, to) <= (MAX_SPEED_MPS * (to.timeMs - from.timeMs)) / 1000;
}

/** A spike at the mouth of a tunnel must not win the fixes beyond it by lying nearer to them. */
function isSpikeBeforeSilence(trusted: Fix, rejected: readonly Fix[], fix: Fix): boolean {
  const spike = rejected.at(-1);
  return !!spike && spike.timeMs - trusted.timeMs < MIN_PAUSE_MS && fix.timeMs - spike.timeMs >= MIN_PAUSE_MS;
}

function isNearer(trusted: Fix, rival: Fix, fix: Fix): boolean {
  const limitM = Math.max(distanceBetweenM(rival, fix), SAME_PLACE_M);
  return isReachable(trusted, fix) && distanceBetweenM(trusted, fix) <= limitM;
}
