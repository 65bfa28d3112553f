import { settingsKey } from '@bike/protocol/keys';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { failedWith, textOf } from '../client/cloud-store.ts';
import { isNewer } from '../../settings/entries.ts';
import { portableEntries, settingEntriesSchema } from '../../serialization/portable-settings.ts';
import { cloudAccounts } from './schema.ts';
import type { SyncSession } from './session.ts';
import { decodeVersioned, encodeVersioned, UnreadableObject } from '../../serialization/versioned.ts';

const FORMAT_VERSION = 1;
const storedSettings = z.object({ entries: settingEntriesSchema });

/** Merges the settings both ways, entry by entry. Does nothing if `listedEtag` is that of the last exchange. */
export async function syncSettings(session: SyncSession, listedEtag?: string | null): Promise<void> {
  const { db } = session.context;
  const ofRider = eq(cloudAccounts.userId, session.userId);
  const rider = await db.read.select().from(cloudAccounts).where(ofRider).get();
  if (listedEtag === rider?.settingsEtag) return;
  try {
    const settingsEtag = await exchange(session);
    await db.write((tx) => tx.update(cloudAccounts).set({ settingsEtag }).where(ofRider));
  } catch (error) {
    // Neither is cured by trying again. The next change of a setting does try.
    if (!(error instanceof UnreadableObject) && !failedWith(error, 'quota_full')) throw error;
  }
}

/** Gives the ETag of the object that then holds the settings. */
async function exchange({ context, store, userId, signal }: SyncSession): Promise<string | null> {
  const { settings } = context;
  const key = settingsKey(userId);
  const object = await store.getObject(key, { signal });
  const content =
    object &&
    decodeVersioned(
      await textOf(object.chunks),
      FORMAT_VERSION,
      (json) => storedSettings.parse(json).entries,
    );
  if (content instanceof UnreadableObject && content.reason === 'newer') throw content;

  // Entries that this release does not know stay in the object, for the devices that do.
  const remote = new Map((Array.isArray(content) ? content : []).map((entry) => [entry.key, entry]));
  await settings.merge(portableEntries([...remote.values()]));
  const newer = portableEntries(settings.entries()).filter((entry) => isNewer(entry, remote.get(entry.key)));
  if (newer.length === 0) return object?.etag ?? null;
  for (const entry of newer) remote.set(entry.key, entry);
  const body = encodeVersioned(FORMAT_VERSION, { entries: [...remote.values()] });
  return store.putObject(key, body, { ifMatch: object?.etag ?? null, signal });
}
