import { and, eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import type { TripEvent, TripObserver } from '../../trips/trip.ts';
import { isDeleted } from '../../serialization/deletion.ts';
import { findLink, newLink, saveLink } from './links.ts';
import type { Link, LinkId } from './links.ts';
import type { AccountStore } from './account-store.ts';
import type { Runner } from './runner.ts';
import { cloudLinks } from './schema.ts';

/** Records what the rider wants of the cloud, in the transaction of its cause. Jobs carry it out. */
export interface Intents {
  keep(tx: Transaction, id: LinkId): Promise<void>;
  /** 'none' takes back an intent to upload that has not been carried out. */
  release(tx: Transaction, link: Link, intent: 'remove' | 'none'): Promise<void>;
  readonly observer: TripObserver;
}

export function createIntents(accounts: AccountStore, runner: Runner): Intents {
  async function change(tx: Transaction, link: Link): Promise<void> {
    const { userId, tripId, intent } = link;
    const obstacle = intent !== 'none' && runner.activity().isOffline ? 'offline' : null;
    await saveLink(tx, { ...link, obstacle });
    if (intent !== 'none') await runner.enqueue(tx, { type: 'trip', userId, tripId });
  }

  const revised = (link: Link): Link => ({ ...link, revision: link.revision + 1 });
  const withDeleted = (link: Link, deleted: boolean): Link =>
    revised({ ...link, deletesAndRestores: link.deletesAndRestores + (isDeleted(link) === deleted ? 0 : 1) });

  async function keep(tx: Transaction, id: LinkId): Promise<void> {
    const link = (await findLink(tx, id)) ?? newLink(id);
    // This device's removal may have landed, its reply lost, and would then pass for another device's.
    const etag = link.intent === 'remove' ? null : link.etag;
    await change(tx, { ...withDeleted(link, false), intent: 'keep', etag });
  }

  async function follow(tx: Transaction, link: Link, event: TripEvent): Promise<void> {
    if (event.type === 'edited') {
      await change(tx, revised(link));
    } else if (event.type === 'deleted') {
      await change(tx, { ...withDeleted(link, true), intent: link.intent === 'none' ? 'none' : 'keep' });
    } else {
      await change(tx, withDeleted(link, false));
    }
  }

  /** A repair goes where its originals were, and any other new trip where the rider asked. */
  async function accountsFor(tx: Transaction, event: TripEvent & { type: 'added' }): Promise<string[]> {
    if (event.replaces.length > 0) {
      const originals = inArray(
        cloudLinks.tripId,
        event.replaces.map(({ id }) => id),
      );
      const owners = await tx
        .selectDistinct({ userId: cloudLinks.userId })
        .from(cloudLinks)
        .where(and(originals, eq(cloudLinks.intent, 'keep')));
      return owners.map(({ userId }) => userId);
    }
    const rider = accounts.current();
    return rider?.backsUpNew ? [rider.userId] : [];
  }

  return {
    keep,
    release: (tx, link, intent) => change(tx, { ...link, intent }),
    async observer(tx, event) {
      if (event.origin === 'cloud' || event.type === 'erased') return;
      const tripId = event.trip.id;
      const links = await tx.select().from(cloudLinks).where(eq(cloudLinks.tripId, tripId));
      for (const link of links) await follow(tx, link, event);
      if (event.type !== 'added') return;
      for (const userId of await accountsFor(tx, event)) {
        if (links.every((link) => link.userId === userId)) await keep(tx, { userId, tripId });
      }
    },
  };
}
