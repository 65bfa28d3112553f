import { mediaKey, tripKey } from '@bike/protocol/keys';
import { failedWith, textOf } from '../client/cloud-store.ts';
import type { Transaction } from '../../db/database.ts';
import { isDeleted } from '../../serialization/deletion.ts';
import { findLink, hasUnsentChanges, settleMedia, updateLink } from './links.ts';
import type { Link, Obstacle } from './links.ts';
import { uploadMedia } from './media-transfer.ts';
import { mergeObject, prepareIfNew } from './merge.ts';
import { throwIfCancelled } from '../../pace.ts';
import type { SyncSession } from './session.ts';
import { decodeTripObject, encodeTripObject } from '../../serialization/trip-object.ts';
import type { TripObject } from '../../serialization/trip-object.ts';
import { UnreadableObject } from '../../serialization/versioned.ts';

/** A trip that other devices keep changing under this one is left for the next retry. */
const MAX_RACES = 5;

export async function fetchTripObject(
  { store, userId, signal }: SyncSession,
  tripId: string,
): Promise<{ etag: string; content: TripObject | UnreadableObject } | null> {
  const object = await store.getObject(tripKey(userId, tripId), { signal });
  return object && { etag: object.etag, content: decodeTripObject(tripId, await textOf(object.chunks)) };
}

/**
 * Takes in what the cloud holds for a trip, and runs `afterwards` in the same transaction. Throws an
 * `UnreadableObject` that this device cannot mend.
 */
export async function pullTrip(
  session: SyncSession,
  tripId: string,
  afterwards?: (tx: Transaction) => Promise<void>,
): Promise<void> {
  const { context, userId } = session;
  const id = { userId, tripId };
  const object = await fetchTripObject(session, tripId);
  const prepared =
    object && !(object.content instanceof UnreadableObject)
      ? await prepareIfNew(context, object.content)
      : null;
  await context.db.write(async (tx) => {
    const link = await findLink(tx, id);
    if (!object) {
      // It was removed from the cloud, which is never taken for a deletion.
      if (link?.etag || link?.intent === 'remove') await updateLink(tx, id, NOT_IN_CLOUD);
    } else if (!(object.content instanceof UnreadableObject)) {
      if (object.etag !== link?.etag)
        await mergeObject(context, tx, id, object.etag, object.content, prepared);
    } else if (object.content.reason === 'damaged' && link && link.intent !== 'none') {
      // This device's good copy goes over it.
      await updateLink(tx, id, { etag: object.etag, revision: link.revision + 1 });
    } else {
      throw object.content;
    }
    await afterwards?.(tx);
  });
}

const NOT_IN_CLOUD = { intent: 'none', etag: null, mediaIds: [], obstacle: null } as const;

/** Makes the cloud agree with the rider's intent for a trip. Gives what stands in the way, if anything does. */
export async function pushTrip(session: SyncSession, tripId: string): Promise<Obstacle | null> {
  const id = { userId: session.userId, tripId };
  for (let races = 0; ; races++) {
    const link = await findLink(session.context.db.read, id);
    try {
      if (link?.intent === 'remove') return await removeObject(session, link);
      return link?.intent === 'keep' && hasUnsentChanges(link) ? await writeObject(session, link) : null;
    } catch (error) {
      if (!failedWith(error, 'precondition_failed') || races === MAX_RACES) throw error;
      await pullTrip(session, tripId);
    }
  }
}

async function writeObject(session: SyncSession, link: Link): Promise<Obstacle | null> {
  const { context, store, userId, signal } = session;
  const trip = isDeleted(link) ? null : await context.trips.whole(link.tripId);
  const media = trip?.media ?? [];
  let hasLeftOut = false;
  for (const item of media.filter(({ id }) => !link.mediaIds.includes(id))) {
    throwIfCancelled(session);
    const [alreadyThere] = await store.list(mediaKey(userId, item.id));
    const outcome = alreadyThere ? 'moved' : await uploadMedia(session, item);
    if (outcome === 'wifi') return 'wifi';
    hasLeftOut ||= outcome === 'gone';
  }
  const body = encodeTripObject({ deletesAndRestores: link.deletesAndRestores, trip });
  const etag = await store.putObject(tripKey(userId, link.tripId), body, { ifMatch: link.etag, signal });
  const sent = { etag, mediaIds: media.map(({ id }) => id), syncedRevision: link.revision, obstacle: null };
  await context.db.write(async (tx) => {
    await updateLink(tx, link, sent);
    await settleMedia(tx, userId, sent.mediaIds);
    // That job counts what is left out, for the rider.
    if (hasLeftOut) await session.enqueue(tx, { type: 'all', userId });
  });
  return null;
}

async function removeObject(session: SyncSession, link: Link): Promise<null> {
  const { context, store, userId } = session;
  // Without an ETag an upload may still have landed, its reply lost.
  if (link.etag === null) {
    await pullTrip(session, link.tripId);
    const seen = await findLink(context.db.read, link);
    return seen?.intent === 'remove' && seen.etag !== null ? removeObject(session, seen) : null;
  }
  await store.delete(tripKey(userId, link.tripId), link.etag);
  await context.db.write(async (tx) => {
    const { intent } = (await findLink(tx, link)) ?? link;
    await updateLink(tx, link, { ...NOT_IN_CLOUD, intent: intent === 'remove' ? 'none' : intent });
  });
  return null;
}
