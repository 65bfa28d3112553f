import { Follower } from '@bike/core/follow/follower';
import type { FollowStatus } from '@bike/core/follow/follower';
import type { Route } from '@bike/core/follow/route';
import { fractionalIndexOf } from '@bike/core/track/interpolation';
import type { Ride } from '@bike/core/track/ride';
import { valueAt } from '@bike/core/track/track';
import type { FollowPlan } from '../recording/schema.ts';

/** How a stretch off the route begins and ends. 'arrived' is at the finish, by another street. */
export type RouteEvent = 'off-route' | 'back-on-route' | 'arrived';

/** A few milliseconds of work for an interpreter. */
const POINTS_AT_ONCE = 64;

/** Feeds a growing ride to a follower, each point once. */
export class LiveFollower {
  readonly plan: FollowPlan;
  readonly route: Route;
  private readonly follower: Follower;
  private readonly silentUntilMs: number;
  private seenUntilMs: number;

  /** Points up to `silentUntilMs` are replayed without events: the rider has had those. */
  constructor(plan: FollowPlan, route: Route, silentUntilMs = 0) {
    this.plan = plan;
    this.route = route;
    this.follower = new Follower(route, plan.passesSkipped);
    this.silentUntilMs = silentUntilMs;
    this.seenUntilMs = plan.sinceMs;
  }

  isBehind(ride: Ride): boolean {
    return this.nextPointOf(ride) < ride.track.length;
  }

  /** Takes the next few points. */
  advance(ride: Ride): RouteEvent[] {
    const { follower } = this;
    const { track, pauses } = ride;
    const { timeMs, lat, lon } = track;
    if (!timeMs) return [];
    const events: RouteEvent[] = [];
    let pausedMs = 0;
    let nextPause = 0;
    const start = this.nextPointOf(ride);
    for (let i = start; i < Math.min(start + POINTS_AT_ONCE, track.length); i++) {
      for (; nextPause < pauses.length && pauses[nextPause].endMs <= timeMs[i]; nextPause++) {
        pausedMs += pauses[nextPause].endMs - pauses[nextPause].startMs;
      }
      const wasOff = follower.phase === 'off-route';
      const fix = { lat: lat[i], lon: lon[i], timeMs: timeMs[i], accuracyM: valueAt(track.accuracyM, i) };
      follower.advance(fix, (timeMs[i] - timeMs[0] - pausedMs) / 1000);
      this.seenUntilMs = timeMs[i];
      if (wasOff === (follower.phase === 'off-route') || timeMs[i] <= this.silentUntilMs) continue;
      if (wasOff) events.push(follower.phase === 'finished' ? 'arrived' : 'back-on-route');
      else events.push('off-route');
    }
    return events;
  }

  status(): FollowStatus {
    return this.follower.status();
  }

  /** Goes by time rather than by index, since a backdated pause takes the last points back. */
  private nextPointOf({ track: { timeMs, length } }: Ride): number {
    if (!timeMs || length === 0) return length;
    return this.seenUntilMs < timeMs[0] ? 0 : Math.floor(fractionalIndexOf(timeMs, this.seenUntilMs)) + 1;
  }
}
