import type { HiddenArea, SettingValues } from './values.ts';

export interface SettingEntry {
  readonly key: string;
  readonly value: unknown;
  readonly updatedAtMs: number;
}

/** Each hidden area is an entry of its own, so that a merge never drops another device's. */
export const AREA_KEY_PREFIX = 'hiddenArea/';

/** So is each item on a shelf. */
export const SHELF_KEY_PREFIX = 'shelf/';

export const isShelved = ({ key }: Pick<SettingEntry, 'key'>): boolean => key.startsWith(SHELF_KEY_PREFIX);

/** A removed area keeps its circle, so that its door never gets another. Release 1.1.0 wrote null for one. */
type StoredArea = (HiddenArea & { readonly isRemoved?: true }) | null;

export function removedAreasIn(entries: readonly SettingEntry[]): HiddenArea[] {
  return entries.flatMap(({ key, value }) => {
    if (!key.startsWith(AREA_KEY_PREFIX) || !value) return [];
    const { isRemoved, ...area } = value as NonNullable<StoredArea>;
    return isRemoved ? [area] : [];
  });
}

export function valuesOf(defaults: SettingValues, entries: Iterable<SettingEntry>): SettingValues {
  const values: Record<string, unknown> = {};
  const hiddenAreas: HiddenArea[] = [];
  for (const { key, value } of entries) {
    if (isShelved({ key })) continue;
    if (!key.startsWith(AREA_KEY_PREFIX)) values[key] = value;
    else if (value && !(value as StoredArea)?.isRemoved) hiddenAreas.push(value as HiddenArea);
  }
  return { ...defaults, ...values, hiddenAreas: hiddenAreas.sort((a, b) => (a.id < b.id ? -1 : 1)) };
}

/** The keys and values that turn `current` into `current` with `patch`. */
export function entriesToWrite(current: SettingValues, patch: Partial<SettingValues>): [string, unknown][] {
  const { hiddenAreas = current.hiddenAreas, ...plain } = patch;
  const changed = hiddenAreas.filter((area) => !current.hiddenAreas.includes(area));
  const removed = current.hiddenAreas.filter(({ id }) => !hiddenAreas.some((area) => area.id === id));
  return [
    ...Object.entries(plain),
    ...changed.map((area): [string, unknown] => [AREA_KEY_PREFIX + area.id, area]),
    ...removed.map((area): [string, unknown] => [AREA_KEY_PREFIX + area.id, { ...area, isRemoved: true }]),
  ];
}

/** Equal times go by value, so that every device picks the same winner. */
export function isNewer(entry: SettingEntry, other: SettingEntry | undefined): boolean {
  if (entry.updatedAtMs !== other?.updatedAtMs) return entry.updatedAtMs > (other?.updatedAtMs ?? -Infinity);
  return JSON.stringify(entry.value) > JSON.stringify(other.value);
}
