import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations.ts';
import { wallClockMs } from '../time/local-time.ts';

/** As in 2024-05-01T08:12:33Z, 2024-05-01_08-12 and 20240501081233. */
const TIME_AFTER_DATE =
  /((?:19|20)\d\d[-./_]?\d\d[-./_]?\d\d)[T_ -]?\d\d[-:._h]?\d\d(?:[-:._]?\d\d(?:\.\d+)?)?(?:Z|[+-]\d\d:?\d\d)?/g;
const CLOCK_READING = /,? ?\b(\d{1,2})[:h](\d\d)(?::\d\d)?(\s?[ap]\.?m\b\.?)?/gi;
/** As in "5/1/24", "01.05.2024" and "1 May 2024". */
const ENDS_IN_DATE = /(?:\d[-./]\d\d?[-./]\d{2,4}|\b(?:19|20)\d\d)(?:,? at|,? -)?$/;
const COORDINATES = /-?\d{1,2}\.\d{2,}°? ?[NS]?[,;]? ?-?\d{1,3}\.\d{2,}°?(?: ?[EW]\b)?,?/g;
/** A recorder names a ride when its button is pressed, which may be a while before the first fix. */
const NAMING_SLACK_MS = 15 * MINUTE_MS;

export interface NamedRide {
  readonly name: string;
  readonly startedAtMs: number;
  readonly endedAtMs: number;
  readonly timeZone: string;
}

/**
 * Many recorders name a ride after its starting place or time, and the time would tell how long the way from the
 * door took. What only looks like a time of day, as in "Sub 3:00 attempt", stays. Nothing may be left.
 */
export function sharedName({ name, startedAtMs, endedAtMs, timeZone }: NamedRide): string {
  const readingsMs = [startedAtMs, endedAtMs].flatMap((ms) => [ms, wallClockMs(ms, timeZone)]);
  const isAtAnEnd = (ofDayMs: number): boolean =>
    readingsMs.some(
      (ms) => Math.abs(ms - ofDayMs - DAY_MS * Math.round((ms - ofDayMs) / DAY_MS)) <= NAMING_SLACK_MS,
    );
  const undated = name.replace(COORDINATES, '').replace(TIME_AFTER_DATE, '$1');
  const shared = undated.replace(
    CLOCK_READING,
    (reading, hours: string, minutes: string, dayHalf: string | undefined, at: number) =>
      dayHalf || ENDS_IN_DATE.test(undated.slice(0, at)) || isAtAnEnd(+hours * HOUR_MS + +minutes * MINUTE_MS)
        ? ''
        : reading,
  );
  return shared.replace(/ {2,}/g, ' ').trim();
}
