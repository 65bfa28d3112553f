import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { RiderError } from '../../errors.ts';
import { isDeleted } from '../../serialization/deletion.ts';
import { historyOf } from '../../trips/edits.ts';
import { identityOf, overlap } from '../../trips/identity.ts';
import type { Trip, TripEvent, TripObserver } from '../../trips/trip.ts';
import type { AccountStore } from './account-store.ts';
import { findLink, isRemoval, kept, newLink, saveLink } from './links.ts';
import type { Link, LinkId } from './links.ts';
import type { Runner } from './runner.ts';
import { cloudAccounts, cloudLinks, unclaimedTrips } from './schema.ts';

/** Records what the rider wants of the cloud, in the transaction of its cause. Jobs carry it out. */
export interface Intents {
  keep(tx: Transaction, id: LinkId): Promise<void>;
  /** 'none' takes back an intent to upload that has not been carried out. */
  release(tx: Transaction, link: Link, trip: Trip, intent: 'remove' | 'away' | 'none'): Promise<void>;
  readonly observer: TripObserver;
}

export function createIntents(accounts: AccountStore, runner: Runner): Intents {
  async function change(tx: Transaction, link: Link): Promise<void> {
    const { userId, tripId, intent } = link;
    const isWork = intent === 'keep' || intent === 'remove';
    const obstacle = isWork && runner.activity().isOffline ? 'offline' : null;
    await saveLink(tx, { ...link, revision: link.revision + 1, obstacle });
    if (isWork) await runner.enqueue(tx, { type: 'trip', userId, tripId });
  }

  async function keep(tx: Transaction, id: LinkId): Promise<void> {
    await change(tx, kept((await findLink(tx, id)) ?? newLink(id)));
  }

  const release: Intents['release'] = async (tx, link, trip, intent) => {
    await change(tx, { ...link, intent });
    // The cloud may still hold the original that this trip was to replace, which then is its only copy.
    const isPending = and(eq(cloudLinks.userId, link.userId), isNotNull(cloudLinks.pendingDeletion));
    for (const original of await tx
      .select()
      .from(cloudLinks)
      .where(and(isPending, eq(cloudLinks.isReplaced, true)))) {
      if (!original.pendingDeletion || !overlap(original.pendingDeletion.identity, identityOf(trip)))
        continue;
      await change(tx, {
        ...original,
        intent: intent === 'remove' ? 'remove' : 'away',
        deletesAndRestores: original.deletesAndRestores - 1,
        pendingDeletion: null,
        isReplaced: false,
      });
    }
  };

  /** The rider's deletion reaches only the account that is signed in. A repair loses nothing, and reaches all. */
  async function onDeleted(tx: Transaction, link: Link, { trip, origin }: TripEvent): Promise<void> {
    if (link.intent !== 'keep' || isDeleted(link)) return;
    const isReplaced = trip.deletedBecause !== 'deleted';
    const isHeard = link.userId === accounts.current()?.userId || (isReplaced && origin === 'rider');
    if (!isHeard) return release(tx, link, trip, 'away');
    const pendingDeletion = { history: historyOf(trip), identity: identityOf(trip) };
    await change(tx, {
      ...link,
      deletesAndRestores: link.deletesAndRestores + 1,
      pendingDeletion,
      isReplaced,
    });
  }

  async function follow(tx: Transaction, link: Link, event: TripEvent): Promise<void> {
    if (event.type === 'deleted') await onDeleted(tx, link, event);
    else if (event.type === 'edited') await change(tx, link);
    else if (link.intent === 'keep' || link.intent === 'away') await keep(tx, link);
  }

  /** A trip goes where those were whose place it takes. */
  async function inherit(tx: Transaction, tripId: string, replacedIds: string[]): Promise<void> {
    if (await tx.select().from(unclaimedTrips).where(inArray(unclaimedTrips.tripId, replacedIds)).get())
      await tx.insert(unclaimedTrips).values({ tripId }).onConflictDoNothing();
    const links = await tx.select().from(cloudLinks).where(inArray(cloudLinks.tripId, replacedIds));
    const owned = new Set(links.map((link) => link.tripId)).size;
    for (const userId of new Set(links.map((link) => link.userId))) {
      const own = links.filter((link) => link.userId === userId);
      if (own.length < owned) throw new RiderError({ code: 'merge-across-accounts' });
      const id = { userId, tripId };
      if (own.some(({ intent }) => intent === 'keep')) await keep(tx, id);
      else if (!(await findLink(tx, id)))
        await saveLink(tx, { ...newLink(id), intent: own.some(isRemoval) ? 'removed' : 'none' });
    }
  }

  async function onNew(tx: Transaction, tripId: string, links: readonly Link[]): Promise<void> {
    const rider = accounts.current();
    if (rider) {
      const isFree = links.every((link) => link.userId === rider.userId && !isRemoval(link));
      if (rider.backsUpNew && isFree) await keep(tx, { userId: rider.userId, tripId });
    } else if (await tx.select().from(cloudAccounts).where(eq(cloudAccounts.backsUpNew, true)).get()) {
      if (links.length === 0) await tx.insert(unclaimedTrips).values({ tripId });
    }
  }

  return {
    keep,
    release,
    async observer(tx, event) {
      if (event.type === 'erased') return;
      const tripId = event.trip.id;
      const links = await tx.select().from(cloudLinks).where(eq(cloudLinks.tripId, tripId));
      if (event.origin === 'cloud') {
        // A trip that two accounts share stays in the other's cloud.
        const others = links.filter(
          ({ userId, intent }) => userId !== accounts.current()?.userId && intent === 'keep',
        );
        if (event.type === 'deleted') for (const link of others) await onDeleted(tx, link, event);
        return;
      }
      for (const link of links) await follow(tx, link, event);
      if (event.type !== 'added' && event.type !== 'restored') return;
      const replacedIds = event.replaces.map(({ id }) => id);
      if (replacedIds.length > 0) await inherit(tx, tripId, replacedIds);
      else if (event.type === 'added') await onNew(tx, tripId, links);
    },
  };
}
