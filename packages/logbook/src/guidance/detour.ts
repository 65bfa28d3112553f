import { Follower } from '@bike/core/follow/follower';
import type { FollowStatus } from '@bike/core/follow/follower';
import { routeSteps } from '@bike/core/follow/route';
import type { Route } from '@bike/core/follow/route';
import type { Pace } from '@bike/core/pace';
import type { Fix } from '@bike/core/recorder/fix';
import { finishPaced } from '@bike/core/track/steps';
import type { Track } from '@bike/core/track/track';
import { Announcer } from '@bike/routing/cues/announcer';
import type { TurnCue } from '@bike/routing/cues/turn-cue';

/** A rider who has not joined a detour by the time that they are this much further from it has gone another way. */
const IGNORED_BY_M = 50;

/** A way that is found during the ride: back to the route, or to the start. */
export class Detour {
  readonly track: Track;
  readonly announcer: Announcer;
  status: FollowStatus;
  private readonly follower: Follower;
  private nearestM = Infinity;
  private seenUntilMs = -Infinity;

  static async along(
    { track, cues }: { track: Track; cues: readonly TurnCue[] },
    pace: Pace,
  ): Promise<Detour> {
    return new Detour(
      track,
      cues,
      await finishPaced(routeSteps({ track, pauses: [] }, 'forward', false), pace),
    );
  }

  private constructor(track: Track, cues: readonly TurnCue[], route: Route) {
    this.track = track;
    this.announcer = new Announcer(cues);
    this.follower = new Follower(route);
    this.status = this.follower.status();
  }

  advance(fix: Fix, movingS: number): void {
    if (fix.timeMs === this.seenUntilMs) return;
    this.seenUntilMs = fix.timeMs;
    this.follower.advance(fix, movingS);
    this.status = this.follower.status();
    this.nearestM = Math.min(this.nearestM, this.status.awayM ?? 0);
  }

  get isLeft(): boolean {
    const { phase, awayM } = this.status;
    return phase === 'off-route' || (awayM ?? 0) > this.nearestM + IGNORED_BY_M;
  }
}
