import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { inBatches } from '../../db/batches.ts';
import type { Transaction } from '../../db/database.ts';
import { RiderError } from '../../errors.ts';
import { isDeleted } from '../../serialization/deletion.ts';
import { findAccount, findLink, linksOf } from './links.ts';
import type { CloudRider } from './links.ts';
import { openAccountStore } from './account-store.ts';
import type { Identity } from './account-store.ts';
import { ownerObserver } from './entry-owners.ts';
import { cloudLinks, unclaimedTrips } from './schema.ts';
import { createRunner } from './runner.ts';
import type { SyncActivity, SyncNeeds } from './runner.ts';
import { cloudReach, statuses } from './statuses.ts';
import type { BackupStatuses, CloudReach } from './statuses.ts';
import { createIntents } from './intents.ts';

/** Backup and restore. Calls resolve once the intent is stored; the topic 'cloud' tells how the work goes on. */
export interface Sync {
  rider(): CloudRider | null;
  activity(): SyncActivity;
  statuses(): BackupStatuses;
  /** Also while signed out. */
  reachOfDeleting(tripIds: readonly string[]): Promise<CloudReach>;
  begin(identity: Identity): Promise<void>;
  end(options?: { forget: boolean }): Promise<void>;
  upload(tripId: string): Promise<void>;
  /** Nothing else ever writes over an object that cannot be read. */
  replaceDamaged(tripId: string): Promise<void>;
  /** Every device keeps its copy. */
  removeFromCloud(tripId: string): Promise<void>;
  /** Leaves out the trips that were removed from the cloud and, unless told otherwise, another account's. */
  backUpAll(options?: { withOtherAccounts: boolean }): Promise<void>;
  cancelBackup(): Promise<void>;
  restore(): Promise<void>;
  cancelRestore(): Promise<void>;
  setBacksUpNew(backsUpNew: boolean): Promise<void>;
  /** Looks for other devices' changes and retries what waits. Resolves when nothing more can be done for now. */
  syncNow(): Promise<void>;
}

export async function openSync(context: Context, needs: SyncNeeds): Promise<Sync> {
  const { db, trips, settings } = context;
  const accounts = await openAccountStore(context);
  const runner = createRunner(context, accounts, needs);
  const intents = createIntents(accounts, runner);

  function userId(): string {
    const rider = accounts.current();
    if (!rider) throw new RiderError({ code: 'signed-out' });
    return rider.userId;
  }

  /** The rider's first backup or restore is what lets data travel. */
  async function putInUse(tx: Transaction): Promise<void> {
    if (accounts.current()?.isInUse) return;
    await accounts.update(tx, { isInUse: true });
    for (const type of ['all', 'settings'] as const) await runner.enqueue(tx, { type, userId: userId() });
  }

  async function syncNow(): Promise<void> {
    const rider = accounts.current();
    if (!rider) return;
    await db.write((tx) => runner.enqueue(tx, { type: 'all', userId: rider.userId }));
    await runner.wake();
  }

  // A failure here is the database's, and leaves every job queued for the next time.
  const syncSoon = (): void => void syncNow().catch(() => undefined);

  /** The job that is broken off may not be the one cancelled, so it starts again on the new intents. */
  function restart(): void {
    runner.abort();
    runner.wake().catch(() => undefined);
  }

  async function claimNewTrips(tx: Transaction, userId: string): Promise<void> {
    if (!(await findAccount(tx, userId))?.backsUpNew) return;
    for (const { tripId } of await tx.delete(unclaimedTrips).returning()) {
      const isFree = !(await tx.select().from(cloudLinks).where(eq(cloudLinks.tripId, tripId)).get());
      if (isFree && (await trips.within(tx).get(tripId)).deletedAtMs === null)
        await intents.keep(tx, { userId, tripId });
    }
  }

  trips.observe(intents.observer);
  settings.observe(ownerObserver(settings, accounts));
  settings.observe(async (tx) => {
    const rider = accounts.current();
    if (rider?.isInUse) await runner.enqueue(tx, { type: 'settings', userId: rider.userId });
  });
  needs.network.subscribe(syncSoon);

  return {
    rider: accounts.current,
    activity: runner.activity,
    statuses: () => statuses(db.read, userId()),
    reachOfDeleting: (tripIds) => cloudReach(db.read, accounts.current()?.userId ?? null, tripIds),
    syncNow,
    async begin(identity) {
      runner.abort();
      await db.write(async (tx) => {
        await accounts.signIn(tx, identity);
        await claimNewTrips(tx, identity.userId);
      });
      syncSoon();
    },
    async end(options) {
      await accounts.signOut(options?.forget ?? false);
      runner.abort();
    },
    upload: (tripId) =>
      db.write(async (tx) => {
        if ((await trips.within(tx).get(tripId)).deletedAtMs !== null) return;
        await putInUse(tx);
        await intents.keep(tx, { userId: userId(), tripId });
      }),
    replaceDamaged: (tripId) =>
      db.write((tx) => runner.enqueue(tx, { type: 'trip', userId: userId(), tripId, replacesDamaged: true })),
    removeFromCloud: (tripId) =>
      db.write(async (tx) => {
        const link = await findLink(tx, { userId: userId(), tripId });
        if (link?.intent === 'keep' && !isDeleted(link))
          await intents.release(tx, link, await trips.within(tx).get(tripId), 'remove');
      }),
    async backUpAll(options) {
      await db.write(putInUse);
      const all = await statuses(db.read, userId()).list();
      const leftOut = [
        'synced',
        'uploading',
        'unconfirmed',
        'removing',
        'removed',
        ...(options?.withOtherAccounts ? [] : ['otherAccount']),
      ];
      const wanted = all.filter(({ status }) => !leftOut.includes(status));
      // In batches, so that a recording's fixes are committed in between.
      for (const batch of inBatches(wanted)) {
        await db.write(async (tx) => {
          for (const { tripId } of batch) {
            if ((await trips.within(tx).find(tripId))?.deletedAtMs === null)
              await intents.keep(tx, { userId: userId(), tripId });
          }
        });
      }
    },
    async cancelBackup() {
      await db.write(async (tx) => {
        for (const link of await linksOf(tx, userId())) {
          if (link.intent === 'keep' && link.etag === null && !isDeleted(link))
            await intents.release(tx, link, await trips.within(tx).get(link.tripId), 'none');
        }
      });
      restart();
    },
    restore: () =>
      db.write(async (tx) => {
        await putInUse(tx);
        await accounts.update(tx, { fetchesNew: true });
        const isAway = and(eq(cloudLinks.userId, userId()), eq(cloudLinks.intent, 'away'));
        await tx.update(cloudLinks).set({ intent: 'none' }).where(isAway);
        tx.afterCommit(runner.forgetReport);
        for (const type of ['all', 'originals'] as const)
          await runner.enqueue(tx, { type, userId: userId() });
      }),
    async cancelRestore() {
      await db.write((tx) => accounts.update(tx, { fetchesNew: false }));
      restart();
    },
    setBacksUpNew: (backsUpNew) =>
      db.write(async (tx) => {
        await accounts.update(tx, { backsUpNew });
        if (backsUpNew) await putInUse(tx);
      }),
  };
}
