import { yearOf } from '../calendar/days.ts';
import type { Day } from '../calendar/days.ts';
import type { Measure, Totals } from '../records/summary.ts';

export interface DayTotals extends Totals {
  readonly day: Day;
}

/** Every year is laid out as a leap year, so that a date has the same place in all of them. */
const DAYS_BEFORE_MONTH = [0, 31, 60, 91, 121, 152, 182, 213, 244, 274, 305, 335];
export const PLACES_IN_YEAR = 366;

export function placeInYear(day: Day): number {
  return DAYS_BEFORE_MONTH[Number(day.slice(5, 7)) - 1] + Number(day.slice(8)) - 1;
}

export interface RunningYear {
  readonly year: number;
  /** The total at the end of each day, by `placeInYear`. This year's end with today or its last ride. */
  readonly totals: Float64Array;
}

/** The years that have a ride, and this one, in order. `days` are in order too. */
export function runningYears(days: readonly DayTotals[], measure: Measure, today: Day): RunningYear[] {
  const years = new Map([[yearOf(today), new Float64Array(PLACES_IN_YEAR)]]);
  let lastPlace = placeInYear(today);
  for (const totals of days) {
    const [year, place] = [yearOf(totals.day), placeInYear(totals.day)];
    const daily = years.get(year) ?? new Float64Array(PLACES_IN_YEAR);
    years.set(year, daily);
    daily[place] = totals[measure] ?? 0;
    if (year === yearOf(today)) lastPlace = Math.max(lastPlace, place);
  }
  return [...years]
    .sort(([a], [b]) => a - b)
    .map(([year, totals]) => {
      for (let place = 1; place < PLACES_IN_YEAR; place++) totals[place] += totals[place - 1];
      return { year, totals: year === yearOf(today) ? totals.subarray(0, lastPlace + 1) : totals };
    });
}
