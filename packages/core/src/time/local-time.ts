import { DAY_MS } from './durations.ts';
import { withGregorianCalendar } from './gregorian.ts';

/** What a clock in `timeZone` shows at an instant, as if that reading were UTC. */
export function wallClockMs(instantMs: number, timeZone: string): number {
  // On iOS, Hermes only guesses the types of `formatToParts`. American English has a fixed order.
  const text = wallClockFormat(timeZone).format(instantMs);
  const [month, day, year, hour, minute, second] = Array.from(text.match(/\d+/g) ?? [], Number);
  const dayMs = new Date(0).setUTCFullYear(year, month - 1, day);
  const secondOfDay = (hour % 24) * 3600 + minute * 60 + second;
  return dayMs + secondOfDay * 1000 + (instantMs - Math.floor(instantMs / 1000) * 1000);
}

/** The instant at which a clock in `timeZone` shows a reading. Of a repeated hour, the first. */
export function instantOfWallClockMs(readingMs: number, timeZone: string): number {
  const [byEarlierOffset, byLaterOffset] = [readingMs - DAY_MS, readingMs + DAY_MS].map(
    (nearbyMs) => readingMs - (wallClockMs(nearbyMs, timeZone) - nearbyMs),
  );
  const fits = (instantMs: number): boolean => wallClockMs(instantMs, timeZone) === readingMs;
  return fits(byEarlierOffset) || !fits(byLaterOffset) ? byEarlierOffset : byLaterOffset;
}

/** The calendar day in `timeZone`, as YYYY-MM-DD. */
export function localDateOf(instantMs: number, timeZone: string): string {
  return new Date(wallClockMs(instantMs, timeZone)).toISOString().slice(0, 10);
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

/** A trip from a newer phone can name a zone that this one lacks, such as Europe/Kyiv. It is shown in the device's. */
export function knownZone(name: string | undefined): string | undefined {
  return name !== undefined && isTimeZone(name) ? name : undefined;
}

// Making a formatter costs as much as a hundred uses of it.
const formats = new Map<string, Intl.DateTimeFormat>();

function wallClockFormat(timeZone: string): Intl.DateTimeFormat {
  let format = formats.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat(withGregorianCalendar('en-US'), {
      timeZone: knownZone(timeZone),
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
    formats.set(timeZone, format);
  }
  return format;
}
