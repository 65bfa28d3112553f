import { clamp } from '../math/clamp.ts';
import { fractionalIndexOf, interpolate } from '../track/interpolation.ts';
import { sampleDistanceM, sampleIndexAt } from './profile.ts';
import type { Profile } from './profile.ts';
import { durationS } from './stops.ts';
import type { Stop } from './stops.ts';

/** However long a pause was, it holds the playback for no longer than this. */
export const LONGEST_HOLD_S = 0.8;
/** A route has no times, so it plays at a touring pace. */
const ROUTE_SPEED_MPS = 20 / 3.6;
const RATES = [5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000, 10_000, 20_000];
const USUAL_LENGTH_S = 60;

/** A point in a ride. */
export interface Moment {
  readonly distanceM: number;
  /** Since the start, pauses included. */
  readonly elapsedS: number;
  /** The pause that this moment falls in. */
  readonly stop: Stop | null;
}

/** Converts between distance and time along a ride, and moves through it. */
export class Timeline {
  readonly totalS: number;
  private readonly profile: Profile;
  private readonly stops: readonly Stop[];
  /** For each stop, and then for the finish, the time paused before it. */
  private readonly pausedS: number[] = [0];
  private readonly movingTotalS: number;

  constructor(profile: Profile, stops: readonly Stop[]) {
    this.profile = profile;
    this.stops = profile.movingS ? stops : [];
    this.stops.forEach((stop, i) => this.pausedS.push(this.pausedS[i] + durationS(stop)));
    this.movingTotalS = this.movingAt(profile.distanceM);
    this.totalS = this.movingTotalS + this.pausedS[this.stops.length];
  }

  /** Three speeds, as multiples of real time. The middle one plays the ride in about a minute. */
  get rates(): number[] {
    const fitting = RATES.findIndex((rate) => this.movingTotalS / rate <= USUAL_LENGTH_S);
    const middle = fitting < 0 ? RATES.length - 2 : clamp(fitting, 1, RATES.length - 2);
    return RATES.slice(middle - 1, middle + 2);
  }

  atDistance(wantedM: number): Moment {
    const distanceM = clamp(wantedM, 0, this.profile.distanceM);
    if (distanceM === this.profile.distanceM) return { distanceM, elapsedS: this.totalS, stop: null };
    const movingS = this.movingAt(distanceM);
    const passed = this.countStops((i) => this.stops[i].movingS < movingS);
    return { distanceM, elapsedS: movingS + this.pausedS[passed], stop: null };
  }

  atTime(wantedS: number): Moment {
    if (wantedS >= this.totalS) return this.atDistance(Infinity);
    const elapsedS = Math.max(wantedS, 0);
    const passed = this.countStops((i) => this.endS(i) <= elapsedS);
    const stop = passed < this.stops.length && this.startS(passed) <= elapsedS ? this.stops[passed] : null;
    return { distanceM: this.distanceAt(stop?.movingS ?? elapsedS - this.pausedS[passed]), elapsedS, stop };
  }

  /** The moment after `realS` seconds of playback at `rate` times real time. */
  advance(from: Moment, realS: number, rate: number): Moment {
    let nowS = from.elapsedS;
    let leftS = realS;
    const playUntil = (untilS: number, speed: number): void => {
      const neededS = Math.max(untilS - nowS, 0) / speed;
      nowS = neededS <= leftS ? Math.max(nowS, untilS) : nowS + leftS * speed;
      leftS = Math.max(leftS - neededS, 0);
    };
    for (let i = this.countStops((i) => this.endS(i) <= nowS); i < this.stops.length && leftS > 0; i++) {
      playUntil(this.startS(i), rate);
      playUntil(this.endS(i), Math.max(rate, durationS(this.stops[i]) / LONGEST_HOLD_S));
    }
    return this.atTime(nowS + leftS * rate);
  }

  private startS(stop: number): number {
    return this.stops[stop].movingS + this.pausedS[stop];
  }

  private endS(stop: number): number {
    return this.stops[stop].movingS + this.pausedS[stop + 1];
  }

  /** How many of the first stops pass a test, by binary search. */
  private countStops(passes: (stop: number) => boolean): number {
    let low = 0;
    let high = this.stops.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (passes(middle)) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  private movingAt(distanceM: number): number {
    const { movingS } = this.profile;
    return movingS
      ? interpolate(movingS, sampleIndexAt(this.profile, distanceM))
      : distanceM / ROUTE_SPEED_MPS;
  }

  private distanceAt(movingS: number): number {
    const times = this.profile.movingS;
    return times
      ? sampleDistanceM(this.profile, fractionalIndexOf(times, movingS))
      : movingS * ROUTE_SPEED_MPS;
  }
}
