import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import { trips } from '../../trips/schema.ts';
import { linksOf, saveLink } from './links.ts';
import type { CloudRider } from './links.ts';
import { entryOwners, cloudAccounts, cloudLinks, looseMedia } from './schema.ts';

export type Identity = Pick<CloudRider, 'userId' | 'email'>;

/** Which account is signed in, and its choices on this device. */
export interface AccountStore {
  current(): CloudRider | null;
  update(tx: Transaction, change: Partial<CloudRider>): Promise<void>;
  signIn(tx: Transaction, identity: Identity): Promise<void>;
  /** With `forget`, the account no longer exists, and its trips belong to nobody. */
  signOut(forget: boolean): Promise<void>;
  /** From now on no trip counts as backed up, since the account may be gone. */
  endSession(userId: string): Promise<void>;
}

export async function openAccountStore({ db, settings }: Context): Promise<AccountStore> {
  const isSignedIn = eq(cloudAccounts.isSignedIn, true);
  let current = (await db.read.select().from(cloudAccounts).where(isSignedIn).get()) ?? null;

  async function reload(tx: Transaction): Promise<void> {
    const rider = await tx.select().from(cloudAccounts).where(isSignedIn).get();
    tx.afterCommit(() => (current = rider ?? null));
    tx.changed('cloud');
  }

  async function update(tx: Transaction, change: Partial<CloudRider>): Promise<void> {
    await tx.update(cloudAccounts).set(change).where(isSignedIn);
    await reload(tx);
  }

  async function showStates(tx: Transaction, userId: string): Promise<void> {
    for (const link of await linksOf(tx, userId)) await saveLink(tx, link);
  }

  async function leave(tx: Transaction): Promise<void> {
    await tx.update(cloudAccounts).set({ isSignedIn: false });
    await tx.update(trips).set({ cloudState: 'local' }).where(ne(trips.cloudState, 'local'));
    tx.changed('trips');
  }

  async function forget(tx: Transaction, userId: string): Promise<void> {
    for (const table of [cloudLinks, looseMedia, entryOwners, cloudAccounts])
      await tx.delete(table).where(eq(table.userId, userId));
  }

  /** One address is one rider. A server that gives it a new account has lost the old one. */
  async function succeed(
    tx: Transaction,
    { userId, email }: Identity,
    serverUrl: string | null,
  ): Promise<void> {
    const isEarlier = and(eq(cloudAccounts.email, email), ne(cloudAccounts.userId, userId));
    for (const earlier of await tx.select().from(cloudAccounts).where(isEarlier)) {
      await tx.update(entryOwners).set({ userId }).where(eq(entryOwners.userId, earlier.userId));
      if (earlier.serverUrl === serverUrl) await forget(tx, earlier.userId);
    }
  }

  return {
    current: () => current,
    update,
    async signIn(tx, identity) {
      const { serverUrl } = settings.current();
      await leave(tx);
      await succeed(tx, identity, serverUrl);
      // Without the ETag, the settings are exchanged again: they may have changed under another account.
      const account = {
        ...identity,
        serverUrl,
        isSignedIn: true,
        hasSessionEnded: false,
        settingsEtag: null,
      };
      await tx
        .insert(cloudAccounts)
        .values(account)
        .onConflictDoUpdate({ target: cloudAccounts.userId, set: account });
      await showStates(tx, identity.userId);
      await reload(tx);
    },
    signOut: (isForgotten) =>
      db.write(async (tx) => {
        await leave(tx);
        if (isForgotten && current) await forget(tx, current.userId);
        await reload(tx);
      }),
    endSession: (userId) =>
      db.write(async (tx) => {
        if (current?.userId !== userId || current.hasSessionEnded) return;
        await update(tx, { hasSessionEnded: true });
        await showStates(tx, userId);
      }),
  };
}
