import { DAY_MS } from '../time/durations.ts';
import { parseIsoTimeMs } from '../time/iso-time.ts';

/** A calendar day as YYYY-MM-DD. It has no time zone, so daylight saving cannot touch its arithmetic. */
export type Day = string;

/** Both ends belong to it. */
export interface DayRange {
  readonly from: Day;
  readonly to: Day;
}

/** The day's midnight in UTC, for formatting in that zone. */
export function utcMsOf(day: Day): number {
  return parseIsoTimeMs(`${day}T00:00:00Z`);
}

export function dayAt(utcMs: number): Day {
  return new Date(utcMs).toISOString().slice(0, 10);
}

export function isDay(text: unknown): text is Day {
  return typeof text === 'string' && !Number.isNaN(utcMsOf(text));
}

export function addDays(day: Day, days: number): Day {
  return dayAt(utcMsOf(day) + days * DAY_MS);
}

/** YYYY-MM */
export function monthOf(day: Day): string {
  return day.slice(0, 7);
}

export function yearOf(day: Day): number {
  return Number(day.slice(0, 4));
}

/** `weekStart` counts from 0 for Sunday. */
export function weekAround(day: Day, weekStart: number): DayRange {
  const from = addDays(day, -((new Date(utcMsOf(day)).getUTCDay() - weekStart + 7) % 7));
  return { from, to: addDays(from, 6) };
}

export function monthAround(day: Day): DayRange {
  const from = `${monthOf(day)}-01`;
  const end = new Date(utcMsOf(from));
  return { from, to: dayAt(end.setUTCMonth(end.getUTCMonth() + 1, 0)) };
}

export function yearAround(day: Day): DayRange {
  return { from: `${day.slice(0, 4)}-01-01`, to: `${day.slice(0, 4)}-12-31` };
}

export function contains({ from, to }: DayRange, day: Day): boolean {
  return from <= day && day <= to;
}

export function isSameRange(a: DayRange, b: DayRange): boolean {
  return a.from === b.from && a.to === b.to;
}

/** Negative when `to` is the earlier. */
export function daysBetween(from: Day, to: Day): number {
  return (utcMsOf(to) - utcMsOf(from)) / DAY_MS;
}

/** The same day of another month, or that month's last if it is shorter. */
export function addMonths(day: Day, months: number): Day {
  const first = new Date(utcMsOf(monthAround(day).from));
  const { from, to } = monthAround(dayAt(first.setUTCMonth(first.getUTCMonth() + months)));
  const same = `${monthOf(from)}${day.slice(7)}`;
  return same < to ? same : to;
}
