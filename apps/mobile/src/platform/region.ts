import type { Region } from '@bike/logbook/settings/values';
import { getCalendars, getLocales, Weekday } from 'expo-localization';

/** The preferred one first. */
export function deviceLocales(): string[] {
  return getLocales().map(({ languageTag }) => languageTag);
}

export function deviceRegion(): Region {
  const { measurementSystem } = getLocales()[0];
  return {
    units: measurementSystem === 'us' || measurementSystem === 'uk' ? 'imperial' : 'metric',
    weekStart: (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  };
}
