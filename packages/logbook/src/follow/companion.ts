import type { Direction } from '@bike/core/follow/direction';
import { Follower } from '@bike/core/follow/follower';
import type { FollowStatus } from '@bike/core/follow/follower';
import type { Route } from '@bike/core/follow/route';
import type { Ride } from '@bike/core/track/ride';
import { valueAt } from '@bike/core/track/track';

export interface FollowPlan {
  readonly tripId: string;
  readonly direction: Direction;
  readonly sinceMs: number;
  readonly passesSkipped: number;
}

export type RouteAlarm = 'left' | 'rejoined';

/** Feeds a growing ride to a follower, each point once. */
export class Companion {
  readonly plan: FollowPlan;
  private readonly follower: Follower;
  private seenUntilMs: number;

  constructor(plan: FollowPlan, route: Route) {
    this.plan = plan;
    this.follower = new Follower(route, plan.passesSkipped);
    this.seenUntilMs = plan.sinceMs;
  }

  /** Goes by time rather than by index, since a backdated pause takes the last points back. */
  catchUp({ track, pauses }: Ride): RouteAlarm[] {
    const { follower } = this;
    const { timeMs, lat, lon } = track;
    if (!timeMs) return [];
    const alarms: RouteAlarm[] = [];
    let pausedMs = 0;
    let nextPause = 0;
    for (let i = timeMs.findLastIndex((ms) => ms <= this.seenUntilMs) + 1; i < track.length; i++) {
      for (; nextPause < pauses.length && pauses[nextPause].endMs <= timeMs[i]; nextPause++) {
        pausedMs += pauses[nextPause].endMs - pauses[nextPause].startMs;
      }
      const wasOff = follower.phase === 'off-route';
      const fix = { lat: lat[i], lon: lon[i], timeMs: timeMs[i], accuracyM: valueAt(track.accuracyM, i) };
      follower.advance(fix, (timeMs[i] - timeMs[0] - pausedMs) / 1000);
      if (wasOff !== (follower.phase === 'off-route')) alarms.push(wasOff ? 'rejoined' : 'left');
      this.seenUntilMs = timeMs[i];
    }
    return alarms;
  }

  status(): FollowStatus {
    return this.follower.status();
  }
}
