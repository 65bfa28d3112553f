import type { FollowStatus } from '@bike/core/follow/follower';
import type { Route, ToGo } from '@bike/core/follow/route';
import type { Track } from '@bike/core/track/track';
import type { Announcer } from '@bike/routing/cues/announcer';
import type { LiveRide } from '../recording/live-ride.ts';
import type { Pathfinder } from './pathfinder.ts';

/** Work for the map. It leaves its answer with whoever asked, so a late one cannot reach a newer aim. */
export type Question = (pathfinder: Pathfinder) => Promise<void>;

/** The line that the rider is steered by just now, and their place on it. */
export interface Lead {
  readonly announcer: Announcer;
  readonly status: FollowStatus;
  /** Null on the followed route itself. */
  readonly detour: Track | null;
  /** Off the followed route: the way back to it, and the rest of it. */
  readonly toGo?: ToGo;
}

/** Where a rider is being led: along a followed route, or back to the start. */
export interface Aim {
  readonly isHomeward: boolean;
  holdsFor(live: LiveRide | null, followed: Route | null): boolean;
  /** Takes in the latest fix. */
  advance(live: LiveRide | null): Lead | null;
  /** Whoever takes a question must put it. */
  takeQuestion(live: LiveRide | null): Question | null;
}
