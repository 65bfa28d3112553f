import { daysBetween } from '../calendar/days.ts';
import type { Day, DayRange } from '../calendar/days.ts';
import { clamp } from '../math/clamp.ts';

export interface Standing {
  readonly state: 'reached' | 'missed' | 'ahead' | 'onTrack' | 'behind';
  /** How far from the target when that is reached or missed, and else from an even pace. Never negative. */
  readonly by: number;
  /** The share of the period that is over at the end of today. */
  readonly elapsed: number;
}

/** Today's share is not owed before the day is over, and not a lead before it is ridden. */
export function standingOf(done: number, target: number, { from, to }: DayRange, today: Day): Standing {
  const shareAfter = (days: number): number => clamp(days / (daysBetween(from, to) + 1), 0, 1);
  const daysOver = daysBetween(from, today);
  const elapsed = shareAfter(daysOver + 1);
  const [byYesterday, byTonight] = [target * shareAfter(daysOver), target * elapsed];
  if (done >= target) return { state: 'reached', by: done - target, elapsed };
  if (today > to) return { state: 'missed', by: target - done, elapsed };
  if (done > byTonight) return { state: 'ahead', by: done - byTonight, elapsed };
  if (done < byYesterday) return { state: 'behind', by: byYesterday - done, elapsed };
  return { state: 'onTrack', by: 0, elapsed };
}
