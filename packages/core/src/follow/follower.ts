import type { LatLon } from '../geo/distance.ts';
import { lengthOfM } from './line.ts';
import { distanceToLineM } from './matching.ts';
import { Race } from './race.ts';
import { standingAt } from './route.ts';
import type { Route, Standing } from './route.ts';
import { Tracker } from './tracker.ts';
import type { RiderFix } from './tracker.ts';

export type FollowPhase = 'approaching' | 'on-route' | 'off-route' | 'finished';

export interface FollowStatus extends Standing {
  readonly phase: FollowPhase;
  /** The straight distance to the route, while the rider is away from it. */
  readonly awayM: number | null;
  /** The rider has gone a good way along the route against its direction. */
  readonly isWrongWay: boolean;
  readonly hasGhost: boolean;
  /** Negative when behind. Null without times, and until the rider has joined the route. */
  readonly aheadS: number | null;
  readonly ghost: LatLon | null;
}

const AWAY_BEFORE_ALARM_MS = 10_000;
const FINISH_ZONE_M = 30;
const RUN_BEFORE_FINISH_M = 15;
/** Riding on this far after the finish is another lap, or the rest of a loop that was joined part-way. */
const RUN_BEFORE_RESTART_M = 300;
const WRONG_WAY_RUN_M = -100;
/** A rider who turns up this far before the place where they joined has begun again. */
const RESTART_RETREAT_M = 200;

/** Accompanies a rider along a route. Its state is a pure function of the fixes, so replaying them restores it. */
export class Follower {
  phase: FollowPhase = 'approaching';

  private readonly route: Route;
  private readonly tracker: Tracker;
  private race: Race | null = null;
  private joinedAtM = 0;
  private last: RiderFix | null = null;

  constructor(route: Route) {
    this.route = route;
    this.tracker = new Tracker(route.line, route.index);
  }

  /** `movingS` is the rider's own moving time at the fix. */
  advance(fix: RiderFix, movingS: number): void {
    const { tracker } = this;
    this.last = fix;
    tracker.advance(fix);

    if (this.shouldJoin()) this.join(movingS);
    if (this.phase === 'off-route' && tracker.isOnLine) this.phase = 'on-route';
    if (this.phase === 'approaching' || this.phase === 'finished') return;

    this.race?.advance(tracker.isOnLine ? tracker.progressM : null, movingS);
    if (this.phase !== 'on-route') return;
    if (fix.timeMs - (tracker.awaySinceMs ?? Infinity) >= AWAY_BEFORE_ALARM_MS) {
      this.phase = 'off-route';
      tracker.distrust();
    } else if (this.isAtEnd() && tracker.runM >= RUN_BEFORE_FINISH_M) {
      this.phase = 'finished';
      tracker.distrust();
    }
  }

  status(): FollowStatus {
    const { route, tracker, phase, last, race } = this;
    const isAway = phase === 'off-route' || (phase === 'approaching' && tracker.awaySinceMs !== null);
    return {
      ...standingAt(route, this.progressM()),
      phase,
      awayM: isAway && last ? distanceToLineM(route.line, route.index, last) : null,
      isWrongWay: tracker.isOnLine && tracker.runM <= WRONG_WAY_RUN_M,
      hasGhost: route.pace !== null,
      aheadS: race?.aheadS ?? null,
      ghost: race && phase !== 'finished' ? race.ghost() : null,
    };
  }

  private progressM(): number {
    if (this.phase === 'approaching') return 0;
    return this.phase === 'finished' ? lengthOfM(this.route.line) : this.tracker.progressM;
  }

  private isAtEnd(): boolean {
    return this.tracker.progressM >= lengthOfM(this.route.line) - FINISH_ZONE_M;
  }

  private shouldJoin(): boolean {
    const { isOnLine, runM, progressM } = this.tracker;
    if (!isOnLine) return false;
    if (this.phase === 'approaching') return runM >= 0 || progressM <= FINISH_ZONE_M;
    if (this.phase === 'finished') return runM >= RUN_BEFORE_RESTART_M && !this.isAtEnd();
    return progressM < this.joinedAtM - RESTART_RETREAT_M && runM > 0;
  }

  private join(movingS: number): void {
    const { line, pace } = this.route;
    this.phase = 'on-route';
    this.joinedAtM = this.tracker.progressM;
    this.race = pace && new Race(line, pace, { alongM: this.joinedAtM, movingS });
  }
}
