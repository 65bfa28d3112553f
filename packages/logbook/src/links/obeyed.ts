import type { Obeyed } from '@bike/protocol/links';
import { AREA_KEY_PREFIX } from '../settings/entries.ts';
import type { SettingEntry } from '../settings/entries.ts';
import type { HiddenArea } from '../settings/values.ts';
import { LINK_KEY_PREFIX } from './shelf.ts';

/** The version of a stage that shows nothing, and only tells other devices what to obey. */
export const WITHHELD = 'withheld';

export const timesOf = (entries: readonly SettingEntry[]): Obeyed =>
  Object.fromEntries(entries.map(({ key, updatedAtMs }) => [key, updatedAtMs]));

/** What decides how much of a stage shows: the rider's choice for the link, and the areas on its way. */
export function obeyedBy(
  entries: readonly SettingEntry[],
  linkId: string,
  areas: readonly HiddenArea[],
): Obeyed {
  const keys = new Set([LINK_KEY_PREFIX + linkId, ...areas.map(({ id }) => AREA_KEY_PREFIX + id)]);
  return timesOf(entries.filter(({ key }) => keys.has(key)));
}

/** The changes in `one` that `other` has yet to hear of. */
export const newsIn = (one: Obeyed, other: Obeyed): Obeyed =>
  Object.fromEntries(Object.entries(one).filter(([key, atMs]) => atMs > (other[key] ?? -1)));

export const hasNews = (one: Obeyed, other: Obeyed): boolean => Object.keys(newsIn(one, other)).length > 0;
