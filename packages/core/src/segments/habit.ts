import { medianOf } from '../math/median.ts';

const LATEST = 5;
const LEAST_EARLIER = 3;
/** How many rides a habit is read from. */
export const HABIT_RIDES = 25;
/** A smaller change is the wind. */
const STEADY_SHARE = 0.02;

export interface Habit {
  readonly usualS: number;
  /** The latest five rides against those before: negative is faster, 0 is steady. Null for too few rides. */
  readonly trendS: number | null;
}

/** Of the times on one road, the latest first. Null for fewer than three. */
export function habitOf(timesS: readonly number[]): Habit | null {
  if (timesS.length < LEAST_EARLIER) return null;
  const recent = Float64Array.from(timesS.slice(0, HABIT_RIDES));
  const usualS = medianOf(recent.slice());
  if (recent.length < LATEST + LEAST_EARLIER) return { usualS, trendS: null };
  const changeS = medianOf(recent.slice(0, LATEST)) - medianOf(recent.slice(LATEST));
  return { usualS, trendS: Math.abs(changeS) < STEADY_SHARE * usualS ? 0 : changeS };
}

/** A place worth a trophy: among the first three, and ahead of most. */
export function isPodium(rank: number | null, count: number): boolean {
  return rank !== null && rank <= 3 && rank <= count / 2;
}
