import { settingsKey } from '@bike/protocol/keys';
import { z } from 'zod';
import { settingEntriesSchema } from '../../serialization/portable-settings.ts';
import { decodeVersioned, encodeVersioned, UnreadableObject } from '../../serialization/versioned.ts';
import type { SettingEntry } from '../../settings/entries.ts';
import { failedWith, textOf } from '../client/cloud-store.ts';
import type { SyncSession } from './session.ts';

const FORMAT_VERSION = 1;
const MAX_RACES = 5;
const storedSettings = z.object({ entries: settingEntriesSchema });

/** By key. Those that this release does not know stay in the object, for the devices that do. */
export type Entries = Map<string, SettingEntry>;

/** Throws an `UnreadableObject`. */
export async function fetchSettingsObject({
  store,
  userId,
  signal,
}: SyncSession): Promise<{ etag: string | null; entries: Entries }> {
  const object = await store.getObject(settingsKey(userId), { signal });
  if (!object) return { etag: null, entries: new Map() };
  const entries = decodeVersioned(
    await textOf(object.chunks),
    FORMAT_VERSION,
    (json) => storedSettings.parse(json).entries,
  );
  if (entries instanceof UnreadableObject) throw entries;
  return { etag: object.etag, entries: new Map(entries.map((entry) => [entry.key, entry])) };
}

/** Writes what `change` makes of the entries, if it changes any. Gives the ETag of the object that then holds them. */
export async function changeSettingsObject(
  session: SyncSession,
  change: (entries: Entries) => Promise<void> | void,
): Promise<string | null> {
  const { store, userId, signal } = session;
  for (let races = 0; ; races++) {
    const { etag, entries } = await fetchSettingsObject(session);
    const before = new Map(entries);
    await change(entries);
    if (entries.size === before.size && [...entries].every(([key, entry]) => before.get(key) === entry))
      return etag;
    const body = encodeVersioned(FORMAT_VERSION, { entries: [...entries.values()] });
    try {
      return await store.putObject(settingsKey(userId), body, { ifMatch: etag, signal });
    } catch (error) {
      if (!failedWith(error, 'precondition_failed') || races === MAX_RACES) throw error;
    }
  }
}
