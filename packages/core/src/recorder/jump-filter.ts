import { distanceBetweenM } from '../geo/distance.ts';
import type { Fix } from './fix.ts';

const MAX_SPEED_MPS = 30;
const FIXES_TO_OUTVOTE = 5;
/** Within this of the last trusted fix, a fix belongs with it, whatever was rejected in between. */
const SAME_PLACE_M = 60;

export type Verdict = 'accept' | 'reject' | { readonly leapTo: readonly Fix[] };

/** Drops jumps over 30 m/s, unless five of them in a row agree with each other: then those are the truth. */
export class JumpFilter {
  private trusted: Fix | null = null;
  private rejected: Fix[] = [];

  judge(fix: Fix): Verdict {
    const { trusted } = this;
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
    if (this.rejected.length < FIXES_TO_OUTVOTE) return 'reject';
    const leapTo = this.rejected;
    this.trust(fix);
    return { leapTo };
  }

  forgetRejected(): void {
    if (this.rejected.length > 0) this.rejected = [];
  }

  private trust(fix: Fix): void {
    this.trusted = fix;
    this.forgetRejected();
  }
}

function isReachable(from: Fix, to: Fix): boolean {
  return distanceBetweenM(from, to) <= (MAX_SPEED_MPS * (to.timeMs - from.timeMs)) / 1000;
}

function isNearer(trusted: Fix, rival: Fix, fix: Fix): boolean {
  const limitM = Math.max(distanceBetweenM(rival, fix), SAME_PLACE_M);
  return isReachable(trusted, fix) && distanceBetweenM(trusted, fix) <= limitM;
}
