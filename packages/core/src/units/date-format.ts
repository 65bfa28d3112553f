import { withGregorianCalendar } from '../time/gregorian.ts';
import { knownZone } from '../time/local-time.ts';

const STYLES = {
  /** "6 Jan 2027" */
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  /** "Wednesday 6 January 2027" */
  longDate: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** "09:41" */
  time: { hour: 'numeric', minute: '2-digit' },
  /** "6 Jan 2027, 09:41" */
  dateTime: { day: 'numeric', month: 'short', year: 'numeric', hour: 'numeric', minute: '2-digit' },
  /** "Wed 6 Jan" */
  weekdayDate: { weekday: 'short', day: 'numeric', month: 'short' },
  /** "6 Jan" */
  dayMonth: { day: 'numeric', month: 'short' },
  /** "January 2027" */
  monthYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'short' },
  dayOfMonth: { day: 'numeric' },
  month: { month: 'short' },
  monthInitial: { month: 'narrow' },
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Each takes a moment and an IANA time zone, which is the device's when left out. */
export type DateFormat = Readonly<Record<keyof typeof STYLES, (ms: number, timeZone?: string) => string>>;

export function createDateFormat(locale: string): DateFormat {
  // Trips are grouped by Gregorian months, which a locale's own calendar would misname.
  const gregorianLocale = withGregorianCalendar(locale);
  const entries = Object.entries(STYLES).map(([name, style]) => {
    const byZone = new Map<string | undefined, Intl.DateTimeFormat>();
    const format = (ms: number, timeZone?: string): string => {
      const formatter =
        byZone.get(timeZone) ??
        new Intl.DateTimeFormat(gregorianLocale, { ...style, timeZone: knownZone(timeZone) });
      byZone.set(timeZone, formatter);
      return formatter.format(ms);
    };
    return [name, format];
  });
  return Object.fromEntries(entries) as DateFormat;
}
