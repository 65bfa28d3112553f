import type { Region } from '@bike/logbook/settings/values';

/** Where roads are measured in miles. A browser tells only the region, not its measurement system. */
const MILE_REGIONS = ['US', 'GB', 'LR', 'MM'];
const MONDAY = 1;

export function deviceLocales(): string[] {
  // Chromium on Linux can report "en-US@posix", which Intl rejects.
  return [navigator.language, ...navigator.languages].map((tag) => tag.replace(/@.*/, ''));
}

export function deviceRegion(): Region {
  // Firefox has no week information. Elsewhere it counts from 1 for Monday to 7 for Sunday.
  const locale: Intl.Locale & { getWeekInfo?: () => { firstDay: number } } = new Intl.Locale(
    deviceLocales()[0],
  ).maximize();
  return {
    units: MILE_REGIONS.includes(locale.region ?? '') ? 'imperial' : 'metric',
    weekStart: (locale.getWeekInfo?.().firstDay ?? MONDAY) % 7,
  };
}
