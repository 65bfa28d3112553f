import { Follower } from '@bike/core/follow/follower';
import { routeSteps } from '@bike/core/follow/route';
import type { Route } from '@bike/core/follow/route';
import type { Pace } from '@bike/core/pace';
import { finishPaced } from '@bike/core/track/steps';
import type { Track } from '@bike/core/track/track';
import { Announcer } from '@bike/routing/cues/announcer';
import type { TurnCue } from '@bike/routing/cues/turn-cue';
import type { LiveRide } from '../recording/live-ride.ts';
import type { Lead } from './aim.ts';

/** A rider who has not joined a detour by the time that they are this much further from it has gone another way. */
const IGNORED_BY_M = 50;

/** A way that is found during the ride: back to the route, or to the start. */
export class Detour {
  private lead: Lead;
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
    this.follower = new Follower(route);
    this.lead = { detour: track, announcer: new Announcer(cues), status: this.follower.status() };
  }

  advance({ lastFix, movingS }: LiveRide): Lead {
    if (!lastFix || lastFix.timeMs === this.seenUntilMs) return this.lead;
    this.seenUntilMs = lastFix.timeMs;
    this.follower.advance(lastFix, movingS);
    this.lead = { ...this.lead, status: this.follower.status() };
    this.nearestM = Math.min(this.nearestM, this.lead.status.awayM ?? 0);
    return this.lead;
  }

  get isLeft(): boolean {
    const { phase, awayM } = this.lead.status;
    return phase === 'off-route' || (awayM ?? 0) > this.nearestM + IGNORED_BY_M;
  }

  get isFinished(): boolean {
    return this.lead.status.phase === 'finished';
  }
}
