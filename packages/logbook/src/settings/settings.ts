import { stampAfter } from '../clock.ts';
import type { Clock } from '../clock.ts';
import type { Database, Transaction } from '../db/database.ts';
import { entriesToWrite, isNewer, valuesOf } from './entries.ts';
import type { SettingEntry } from './entries.ts';
import { settingEntries } from './schema.ts';
import { defaultSettings } from './values.ts';
import type { Region, SettingValues } from './values.ts';

/** `isMerged` is false for what the rider has just changed on this device. */
export type SettingsObserver = (
  tx: Transaction,
  entries: readonly SettingEntry[],
  isMerged: boolean,
) => Promise<void>;

type Change = readonly [key: string, value: unknown];

export interface Settings {
  /** The same object until a setting changes. */
  current(): SettingValues;
  update(patch: Partial<SettingValues>): Promise<void>;
  /** For shelves: stores keys and values as changed just now. */
  write(changes: readonly Change[], tx?: Transaction): Promise<void>;
  /** What the rider has changed, and when. */
  entries(): SettingEntry[];
  /** Takes each entry that is newer than this device's. */
  merge(entries: readonly SettingEntry[]): Promise<void>;
  /** Runs in the transaction of every change. */
  observe(observer: SettingsObserver): void;
}

export async function openSettings(db: Database, clock: Clock, region: Region): Promise<Settings> {
  const defaults = defaultSettings(region);
  const rows: SettingEntry[] = await db.read.select().from(settingEntries);
  const stored = new Map(rows.map((entry) => [entry.key, entry]));
  const observers: SettingsObserver[] = [];
  let values = valuesOf(defaults, stored.values());

  async function store(tx: Transaction, entries: readonly SettingEntry[], isMerged: boolean): Promise<void> {
    if (entries.length === 0) return;
    for (const entry of entries) {
      await tx
        .insert(settingEntries)
        .values(entry)
        .onConflictDoUpdate({ target: settingEntries.key, set: entry });
    }
    for (const observer of observers) await observer(tx, entries, isMerged);
    tx.afterCommit(() => {
      for (const entry of entries) stored.set(entry.key, entry);
      values = valuesOf(defaults, stored.values());
    });
    tx.changed('settings');
  }

  function stamped([key, value]: Change): SettingEntry {
    return { key, value, updatedAtMs: stampAfter(clock, stored.get(key)?.updatedAtMs ?? 0) };
  }

  const write: Settings['write'] = (changes, tx) =>
    tx ? store(tx, changes.map(stamped), false) : db.write((own) => write(changes, own));

  return {
    write,
    current: () => values,
    // Against what the caller saw, so that an area which sync adds meanwhile does not count as removed.
    update: (patch) => write(entriesToWrite(values, patch)),
    entries: () => [...stored.values()],
    merge: (entries) =>
      db.write((tx) =>
        store(
          tx,
          entries.filter((entry) => isNewer(entry, stored.get(entry.key))),
          true,
        ),
      ),
    observe: (observer) => void observers.push(observer),
  };
}
