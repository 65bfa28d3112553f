import { distanceBetweenM } from '../geo/distance.ts';
import type { LatLon } from '../geo/distance.ts';
import { clamp } from '../math/clamp.ts';
import { lengthOfM } from './line.ts';
import { matchAnywhere, matchOnward } from './matching.ts';
import type { Match, OnwardMatch } from './matching.ts';
import type { Route } from './route.ts';

export interface RiderFix extends LatLon {
  readonly timeMs: number;
  readonly accuracyM?: number | null;
}

/** A place is only believed from this close. */
const CLOSE_M = 30;
/** Beyond this the rider is away from the line. The band between the two keeps jitter from flipping the state. */
const AWAY_M = 50;
/** A new place is believed once the rider has ridden this far along it, which merely crossing it does not do. */
const SETTLING_RUN_M = { near: 30, far: 100 };
/** Rejoining takes a longer run, since a false "Back on the route" brings a second alarm. */
const REJOINING_FACTOR = 2;
const FAR_LEAP_M = 2000;
const DOUBTFUL_RETREAT_M = 50;
const DOUBT_BEFORE_SEARCH_MS = 3000;
/** A search that ends this near the tracked place has found the same pass. */
const SAME_PASS_M = 40;
const HEADING_SPAN_M = 25;
const RUN_LIMITS_M = { backward: -200, forward: 300 };

/**
 * Keeps the rider's place on a line. It moves the place along with each fix, and searches the whole line only after
 * a few seconds of doubt: when the rider is far from the place or is going back along the line.
 */
export class Tracker {
  /** The last place that was believed. */
  progressM = 0;
  /** Metres ridden along the current pass, negative when against it, within limits so that a turn soon shows. */
  runM = 0;
  /** Whether `progressM` is where the rider is now. */
  isOnLine = false;
  /** Whether the rider is also close enough to be on the line's own road. */
  isOnRoad = false;
  /** Since when no pass of the line has been near. */
  awaySinceMs: number | null = null;

  private readonly route: Route;
  private placeM = 0;
  private furthestM = 0;
  private isSettled = false;
  private hasLeft = false;
  private doubtSinceMs: number | null = null;
  /** After a gap in the ride, the least that the rider must have come along the line. */
  private afterGapM: number | null = null;
  private last: RiderFix | null = null;
  private cameFrom: LatLon | null = null;
  private headingMark: LatLon | null = null;

  constructor(route: Route) {
    this.route = route;
  }

  advance(fix: RiderFix): void {
    this.noteHeading(fix);
    // Only the heading tells which pass a gap has ended on.
    if (this.afterGapM !== null && !this.cameFrom) return;
    const stepM = this.last ? distanceBetweenM(this.last, fix) : 0;
    const radiusM = Math.max(AWAY_M, CLOSE_M + (fix.accuracyM ?? 0));
    this.last = fix;

    const onward = matchOnward(this.route.line, this.route.slack, fix, this.placeM, stepM);
    const shouldSearch = this.hasLastingDoubt(onward, fix.timeMs) || this.afterGapM !== null;
    const elsewhere = shouldSearch ? this.otherPass(fix, onward, radiusM) : null;
    this.afterGapM = null;
    const strayM = elsewhere?.offsetM ?? onward.strayM;
    if (strayM > radiusM) {
      this.awaySinceMs ??= fix.timeMs;
      this.isOnLine = this.isOnRoad = false;
      return;
    }
    if (elsewhere) this.startRunAt(elsewhere.alongM);
    this.moveTo(elsewhere ?? onward, strayM);
  }

  /** The next fix lies `stepM` from the last, by a way that was not recorded. */
  expectGap(stepM: number): void {
    this.afterGapM = this.progressM + stepM;
    this.cameFrom = this.headingMark = this.awaySinceMs = null;
    this.isOnLine = this.isOnRoad = false;
  }

  /** From now on a place must be earned again by riding along it. */
  distrust(): void {
    this.startRunAt(this.placeM);
    this.hasLeft = true;
  }

  /** Believes that the rider is on another pass of the same road. */
  switchTo(alongM: number): void {
    this.progressM = this.placeM = this.furthestM = alongM;
  }

  /** Believes that the rider is at the start, whatever came before. */
  restart(): void {
    this.switchTo(0);
    this.runM = 0;
    this.isSettled = this.isOnLine = true;
    this.awaySinceMs = this.doubtSinceMs = this.afterGapM = null;
  }

  private noteHeading(position: LatLon): void {
    if (this.headingMark && distanceBetweenM(this.headingMark, position) < HEADING_SPAN_M) return;
    this.cameFrom = this.headingMark;
    this.headingMark = position;
  }

  private hasLastingDoubt({ alongM, strayM }: OnwardMatch, nowMs: number): boolean {
    const isDoubtful = strayM > CLOSE_M || this.furthestM - alongM >= DOUBTFUL_RETREAT_M;
    this.doubtSinceMs = isDoubtful ? (this.doubtSinceMs ?? nowMs) : null;
    return this.doubtSinceMs !== null && nowMs - this.doubtSinceMs >= DOUBT_BEFORE_SEARCH_MS;
  }

  private otherPass(position: LatLon, onward: OnwardMatch, radiusM: number): Match | null {
    const { cameFrom } = this;
    const progressM = this.afterGapM ?? this.progressM;
    const { line, index } = this.route;
    const found = matchAnywhere(line, index, { position, cameFrom, progressM, radiusM });
    const isSamePass =
      found && onward.strayM <= radiusM && Math.abs(found.alongM - onward.alongM) <= SAME_PASS_M;
    return isSamePass ? null : found;
  }

  private startRunAt(alongM: number): void {
    this.placeM = this.furthestM = alongM;
    this.runM = 0;
    this.isSettled = false;
  }

  private moveTo({ alongM, edge }: Match, strayM: number): void {
    const isClose = strayM <= CLOSE_M;
    const runM = isClose || this.isSettled ? this.runM + alongM - this.placeM : 0;
    this.runM = clamp(runM, RUN_LIMITS_M.backward, RUN_LIMITS_M.forward);
    this.placeM = alongM;
    // The mark trails a retreating rider, so that the doubt ends soon after they turn round again.
    this.furthestM = clamp(this.furthestM, alongM, alongM + DOUBTFUL_RETREAT_M);
    this.awaySinceMs = null;

    const isWaitingAtStart = this.progressM === 0 && alongM <= CLOSE_M;
    this.isSettled ||= isClose && (isWaitingAtStart || Math.abs(this.runM) >= this.settlingRunM());
    this.isOnLine = this.isSettled;
    this.isOnRoad = this.isSettled && isClose && !this.route.gaps[edge];
    if (!this.isSettled) return;
    this.progressM = alongM;
    this.hasLeft = false;
  }

  private settlingRunM(): number {
    if (this.placeM >= lengthOfM(this.route.line) - CLOSE_M) return SETTLING_RUN_M.near;
    const isFar = this.progressM > 0 && Math.abs(this.placeM - this.runM - this.progressM) > FAR_LEAP_M;
    return SETTLING_RUN_M[isFar ? 'far' : 'near'] * (this.hasLeft ? REJOINING_FACTOR : 1);
  }
}
