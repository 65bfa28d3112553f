import { eq, ne } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import { trips } from '../../trips/schema.ts';
import { linksOf, saveLink } from './links.ts';
import type { CloudRider } from './links.ts';
import { cloudAccounts, cloudLinks, looseMedia } from './schema.ts';

/** Which account is signed in, and its choices on this device. */
export interface AccountStore {
  current(): CloudRider | null;
  update(tx: Transaction, change: Partial<CloudRider>): Promise<void>;
  signIn(identity: Pick<CloudRider, 'userId' | 'email'>): Promise<void>;
  /** With `forget`, the account no longer exists, and its trips belong to nobody. */
  signOut(forget: boolean): Promise<void>;
}

export async function openAccountStore({ db }: Context): Promise<AccountStore> {
  const isSignedIn = eq(cloudAccounts.isSignedIn, true);
  let current = (await db.read.select().from(cloudAccounts).where(isSignedIn).get()) ?? null;

  async function reload(tx: Transaction): Promise<void> {
    const rider = await tx.select().from(cloudAccounts).where(isSignedIn).get();
    tx.afterCommit(() => (current = rider ?? null));
    tx.changed('cloud');
  }

  async function leave(tx: Transaction): Promise<void> {
    await tx.update(cloudAccounts).set({ isSignedIn: false });
    await tx.update(trips).set({ cloudState: 'local' }).where(ne(trips.cloudState, 'local'));
    tx.changed('trips');
  }

  return {
    current: () => current,
    async update(tx, change) {
      await tx.update(cloudAccounts).set(change).where(isSignedIn);
      await reload(tx);
    },
    signIn: (identity) =>
      db.write(async (tx) => {
        await leave(tx);
        const account = { ...identity, isSignedIn: true };
        await tx
          .insert(cloudAccounts)
          .values(account)
          .onConflictDoUpdate({ target: cloudAccounts.userId, set: account });
        for (const link of await linksOf(tx, identity.userId)) await saveLink(tx, link);
        await reload(tx);
      }),
    signOut: (forget) =>
      db.write(async (tx) => {
        await leave(tx);
        for (const table of forget ? [cloudLinks, looseMedia, cloudAccounts] : []) {
          if (current) await tx.delete(table).where(eq(table.userId, current.userId));
        }
        await reload(tx);
      }),
  };
}
