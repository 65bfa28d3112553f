import { eq } from 'drizzle-orm';
import { portableEntries } from '../../serialization/portable-settings.ts';
import { UnreadableObject } from '../../serialization/versioned.ts';
import { isNewer } from '../../settings/entries.ts';
import { failedWith } from '../client/cloud-store.ts';
import { claimEntries, reclaimRemoved } from './entry-owners.ts';
import { findAccount } from './links.ts';
import { withHold } from './notes.ts';
import { cloudAccounts } from './schema.ts';
import type { SyncSession } from './session.ts';
import { changeSettingsObject } from './settings-object.ts';

/** No object has this ETag, so the next sync tries again. */
const UNSENT = 'unsent';

/** Merges the settings both ways, entry by entry. Does nothing if `listedEtag` is that of the last exchange. */
export async function syncSettings(session: SyncSession, listedEtag?: string | null): Promise<void> {
  const { context, userId } = session;
  const { db, settings } = context;
  const account = await findAccount(db.read, userId);
  if (listedEtag === account?.settingsEtag) return;
  const remember = (settingsEtag: string | null): Promise<unknown> =>
    db.write((tx) => tx.update(cloudAccounts).set({ settingsEtag }).where(eq(cloudAccounts.userId, userId)));
  try {
    const settingsEtag = await changeSettingsObject(session, async (remote) => {
      const theirs = portableEntries([...remote.values()]);
      const foreign = await db.write(async (tx) => {
        const keys = await claimEntries(tx, userId, [...settings.entries(), ...theirs]);
        await reclaimRemoved(
          tx,
          settings,
          userId,
          theirs.filter(({ key }) => keys.has(key)),
        );
        return keys;
      });
      await settings.merge(theirs.filter(({ key }) => !foreign.has(key)));
      for (const entry of portableEntries(settings.entries()))
        if (!foreign.has(entry.key) && isNewer(entry, remote.get(entry.key))) remote.set(entry.key, entry);
      // A server that has gone back in time has forgotten it.
      if (account?.holdId) withHold(remote, account.holdId, account.hold, context.clock);
    });
    await remember(settingsEtag);
  } catch (error) {
    if (failedWith(error, 'quota_full')) await remember(UNSENT);
    else if (!(error instanceof UnreadableObject)) throw error;
  }
}
