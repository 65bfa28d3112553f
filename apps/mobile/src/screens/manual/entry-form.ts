import { DAY_MS, HOUR_MS, MINUTE_MS } from '@bike/core/time/durations';
import { instantOfWallClockMs, wallClockMs } from '@bike/core/time/local-time';
import { asTypedNumber, parseTypedNumber } from '@bike/core/units/typed-number';
import type { Units } from '@bike/core/units/units';
import type { Entry } from '@bike/logbook/manual/entry';

/** An entry as its fields hold it. */
export interface EntryForm extends Record<'distance' | 'hours' | 'minutes' | 'climb', string> {
  readonly dayMs: number;
  readonly timeMs: number;
  readonly isIndoor: boolean;
}

function startAt(instantMs: number, timeZone: string): Pick<EntryForm, 'dayMs' | 'timeMs'> {
  const readingMs = Math.floor(wallClockMs(instantMs, timeZone) / MINUTE_MS) * MINUTE_MS;
  return { dayMs: readingMs - (readingMs % DAY_MS), timeMs: readingMs % DAY_MS };
}

export function emptyForm(nowMs: number, timeZone: string): EntryForm {
  return {
    ...startAt(nowMs - HOUR_MS, timeZone),
    distance: '',
    hours: '',
    minutes: '',
    climb: '',
    isIndoor: false,
  };
}

export function formOf(entry: Entry, timeZone: string, units: Units): EntryForm {
  const minutes = Math.round(entry.movingS / 60);
  return {
    ...startAt(entry.startedAtMs, timeZone),
    distance: asTypedNumber(entry.distanceM / units.distance.inSi),
    hours: String(Math.floor(minutes / 60)),
    minutes: String(minutes % 60),
    climb: entry.elevGainM === null ? '' : String(Math.round(entry.elevGainM / units.elevation.inSi)),
    isIndoor: entry.isIndoor,
  };
}

export function entryOf(form: EntryForm, timeZone: string, units: Units): Entry {
  const read = (typed: string): number => (typed.trim() === '' ? 0 : (parseTypedNumber(typed) ?? NaN));
  const readingMs = form.dayMs + form.timeMs;
  return {
    startedAtMs: readingMs >= 0 ? instantOfWallClockMs(readingMs, timeZone) : NaN,
    distanceM: read(form.distance) * units.distance.inSi,
    movingS: Math.round(read(form.hours) * 3600 + read(form.minutes) * 60),
    elevGainM: form.isIndoor || form.climb.trim() === '' ? null : read(form.climb) * units.elevation.inSi,
    isIndoor: form.isIndoor,
  };
}
