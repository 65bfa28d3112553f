import { distanceBetweenM } from '../geo/distance.ts';
import type { LatLon } from '../geo/distance.ts';
import { END_ZONE_M, Ends } from './ends.ts';
import { isGap } from './gaps.ts';
import { Joining } from './joining.ts';
import type { PassGuess } from './joining.ts';
import { lengthOfM } from './line.ts';
import { distanceToLineM, passesAt } from './matching.ts';
import { Race } from './race.ts';
import { progressAt } from './route.ts';
import type { Route, RouteProgress } from './route.ts';
import { Tracker } from './tracker.ts';
import type { RiderFix } from './tracker.ts';

export type FollowPhase = 'approaching' | 'on-route' | 'off-route' | 'finished';

export interface FollowStatus extends RouteProgress {
  readonly phase: FollowPhase;
  /** The straight distance to the route, while the rider is away from it. */
  readonly awayM: number | null;
  /** The rider has gone a good way along the route against its direction. */
  readonly isWrongWay: boolean;
  /** Set for a while after joining a road that the route covers more than once. */
  readonly guess: PassGuess | null;
  readonly hasGhost: boolean;
  /** Negative when behind. Null without times, and until the rider has joined the route. */
  readonly aheadS: number | null;
  readonly ghost: LatLon | null;
}

const AWAY_BEFORE_ALARM_MS = 10_000;
/** Whoever joins this early is on the first lap. */
const START_STRETCH_M = 100;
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
  private readonly ends: Ends;
  private race: Race | null = null;
  private readonly passesSkipped: number;
  private joining: Joining | null = null;
  private last: RiderFix | null = null;
  private lastMovingS = 0;
  /** Whether the rider has been on the route anywhere but round its start. */
  private isUnderWay = false;

  /** `passesSkipped` is the rider's word that they joined on a later pass than the one guessed. */
  constructor(route: Route, passesSkipped = 0) {
    this.passesSkipped = passesSkipped;
    this.route = route;
    this.tracker = new Tracker(route);
    this.ends = new Ends(route);
  }

  /** `movingS` is the rider's own moving time at the fix. */
  advance(fix: RiderFix, movingS: number): void {
    const { tracker } = this;
    this.noteStep(fix, movingS);
    const beforeM = tracker.progressM;
    tracker.advance(fix);

    if (this.isLeadingIn()) {
      this.phase = 'approaching';
      this.race = this.joining = null;
      if (!this.ends.isAtStart(fix)) return;
      tracker.restart();
    }
    if (this.joining?.correctBy(tracker.progressM - beforeM) && this.race?.isUnbroken)
      this.raceFrom(this.joining);
    if (this.shouldJoin()) this.join(movingS);
    if (this.phase === 'off-route' && tracker.isOnLine) this.phase = 'on-route';
    if (this.phase === 'approaching' || this.phase === 'finished') return;

    this.isUnderWay ||= tracker.progressM > START_STRETCH_M && tracker.progressM < this.ends.leadInFromM;
    this.race?.advance(tracker.isOnRoad ? tracker.progressM : null, movingS);
    if (this.hasFinished(fix)) {
      this.phase = 'finished';
      tracker.distrust();
    } else if (
      this.phase === 'on-route' &&
      fix.timeMs - (tracker.awaySinceMs ?? Infinity) >= AWAY_BEFORE_ALARM_MS
    ) {
      this.phase = 'off-route';
      tracker.distrust();
    }
  }

  status(): FollowStatus {
    const { route, tracker, phase, last, race } = this;
    const isAway = phase === 'off-route' || (phase === 'approaching' && tracker.awaySinceMs !== null);
    return {
      ...progressAt(route, this.progressM()),
      phase,
      awayM: isAway && last ? distanceToLineM(route.line, route.index, last) : null,
      isWrongWay: tracker.isOnLine && tracker.runM <= WRONG_WAY_RUN_M,
      guess: (phase === 'on-route' && this.joining?.openGuessAt(tracker.progressM)) || null,
      hasGhost: route.pace !== null,
      aheadS: race?.aheadS ?? null,
      ghost: race && phase !== 'finished' ? race.ghost() : null,
    };
  }

  private noteStep(fix: RiderFix, movingS: number): void {
    const { last } = this;
    const stepM = last ? distanceBetweenM(last, fix) : 0;
    if (last && isGap(stepM, (fix.timeMs - last.timeMs) / 1000, movingS - this.lastMovingS)) {
      this.tracker.expectGap(stepM);
      if (this.phase !== 'finished') this.race?.skip();
    }
    this.last = fix;
    this.lastMovingS = movingS;
  }

  /** The end of a loop is the way to its start for a rider who has ridden nothing else of it. */
  private isLeadingIn(): boolean {
    const { progressM, runM } = this.tracker;
    return (
      !this.isUnderWay && progressM >= this.ends.leadInFromM && (this.phase === 'approaching' || runM > 0)
    );
  }

  private hasFinished(fix: RiderFix): boolean {
    const { isOnLine, runM, progressM } = this.tracker;
    if (isOnLine) return this.isAtEnd() && runM >= RUN_BEFORE_FINISH_M;
    return (this.isUnderWay || progressM < this.ends.leadInFromM) && this.ends.hasArrived(fix, progressM);
  }

  private progressM(): number {
    if (this.phase === 'approaching') return 0;
    return this.phase === 'finished' ? lengthOfM(this.route.line) : this.tracker.progressM;
  }

  private isAtEnd(): boolean {
    return this.tracker.progressM >= lengthOfM(this.route.line) - END_ZONE_M;
  }

  private shouldJoin(): boolean {
    const { isOnLine, runM, progressM } = this.tracker;
    if (!isOnLine) return false;
    if (this.phase === 'approaching') return runM >= 0 || progressM <= END_ZONE_M;
    if (this.phase === 'finished') return runM >= RUN_BEFORE_RESTART_M && !this.isAtEnd();
    return progressM < (this.joining?.alongM ?? 0) - RESTART_RETREAT_M && runM > 0;
  }

  private join(movingS: number): void {
    const { route, tracker } = this;
    const { progressM } = tracker;
    const isPartWay = this.phase === 'approaching' && progressM > START_STRETCH_M;
    const passesM = isPartWay ? passesAt(route.line, route.index, progressM) : [progressM];
    this.joining = new Joining(passesM, passesM.indexOf(progressM) + this.passesSkipped, movingS);
    if (this.joining.alongM !== progressM) tracker.switchTo(this.joining.alongM);
    this.phase = 'on-route';
    this.raceFrom(this.joining);
  }

  private raceFrom({ alongM, movingS }: Joining): void {
    const { line, pace, gaps } = this.route;
    this.race = pace && new Race(line, pace, gaps, { alongM, movingS });
  }
}
