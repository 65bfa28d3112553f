import { mediaKey, tripKey } from '@bike/protocol/keys';
import type { Transaction } from '../../db/database.ts';
import { throwIfCancelled } from '../../pace.ts';
import { isDeleted } from '../../serialization/deletion.ts';
import { encodeTripObject, TRIP_OBJECT_VERSION } from '../../serialization/trip-object.ts';
import { identityOf } from '../../trips/identity.ts';
import { failedWith } from '../client/cloud-store.ts';
import { findLink, hasUnsentChanges, settleMedia, updateLink } from './links.ts';
import type { Link, Obstacle } from './links.ts';
import { uploadMedia } from './media-transfer.ts';
import { noteRemoval } from './notes.ts';
import { NOT_IN_CLOUD, pullTrip } from './pull-trip.ts';
import type { SyncSession } from './session.ts';

/** A trip that other devices keep changing under this one is left for the next retry. */
const MAX_RACES = 5;

/** Makes the cloud agree with the rider's intent for a trip. Gives what stands in the way, if anything does. */
export async function pushTrip(session: SyncSession, tripId: string): Promise<Obstacle | null> {
  const { context, userId } = session;
  for (let races = 0; ; races++) {
    const link = await findLink(context.db.read, { userId, tripId });
    try {
      if (link?.intent === 'remove') return await removeObject(session, link);
      if (link?.intent !== 'keep') return null;
      return await (isDeleted(link) ? writeTombstone(session, link) : writeTrip(session, link));
    } catch (error) {
      if (!failedWith(error, 'precondition_failed') || races === MAX_RACES) throw error;
      await pullTrip(session, tripId, (tx) => lookAround(session, tx));
    }
  }
}

/** Another device has been at work, and may have left photos to fetch or a ride that is here twice. */
function lookAround({ enqueue, userId }: SyncSession, tx: Transaction): Promise<void> {
  return enqueue(tx, { type: 'all', userId });
}

/** Photos go first. A video that waits for Wi-Fi does not hold the track back. */
async function writeTrip(session: SyncSession, link: Link): Promise<Obstacle | null> {
  const { context, store, userId, signal } = session;
  if (!hasUnsentChanges(link) && link.owedMediaIds.length === 0) return null;
  const trip = await context.trips.whole(link.tripId);
  const isUnsent = (id: string): boolean => !link.mediaIds.includes(id) || link.owedMediaIds.includes(id);
  const owedMediaIds: string[] = [];
  let hasLeftOut = false;
  for (const item of trip.media.filter(({ id }) => isUnsent(id))) {
    throwIfCancelled(session);
    const [alreadyThere] = await store.list(mediaKey(userId, item.id));
    const outcome = alreadyThere ? 'moved' : await uploadMedia(session, item);
    if (outcome === 'wifi') owedMediaIds.push(item.id);
    hasLeftOut ||= outcome === 'gone';
  }
  const body = encodeTripObject({ deletesAndRestores: link.deletesAndRestores, trip });
  const written = hasUnsentChanges(link)
    ? sent(link, await store.putObject(tripKey(userId, link.tripId), body, { ifMatch: link.etag, signal }))
    : {};
  const mediaIds = trip.media.map(({ id }) => id);
  await context.db.write(async (tx) => {
    await updateLink(tx, link, { ...written, mediaIds, owedMediaIds });
    await settleMedia(tx, userId, mediaIds);
    // That job counts what is left out, for the rider.
    if (hasLeftOut) await lookAround(session, tx);
  });
  return owedMediaIds.length > 0 ? 'wifi' : null;
}

function sent(link: Link, etag: string): Partial<Link> {
  return { etag, version: TRIP_OBJECT_VERSION, syncedRevision: link.revision, obstacle: null };
}

async function writeTombstone(session: SyncSession, link: Link): Promise<Obstacle | null> {
  const { context, store, userId, signal } = session;
  if (!hasUnsentChanges(link)) return null;
  const { deletesAndRestores, isReplaced } = link;
  if (isReplaced && (await awaitsHeirs(session, link))) return 'heirs';
  const body = encodeTripObject({ deletesAndRestores, isReplaced, trip: null });
  const etag = await store.putObject(tripKey(userId, link.tripId), body, { ifMatch: link.etag, signal });
  await context.db.write(async (tx) => {
    const isUnchanged = (await findLink(tx, link))?.revision === link.revision;
    await updateLink(tx, link, {
      ...sent(link, etag),
      mediaIds: [],
      ...(isUnchanged && { pendingDeletion: null }),
    });
  });
  return null;
}

/** The cloud keeps an original until it has the trips that take its place. */
async function awaitsHeirs({ context: { db, trips }, userId }: SyncSession, link: Link): Promise<boolean> {
  const original = await trips.find(link.tripId);
  const identity = original ? identityOf(original) : link.pendingDeletion?.identity;
  for (const heir of identity ? await trips.overlapping(identity) : []) {
    const its = await findLink(db.read, { userId, tripId: heir.id });
    if (heir.deletedAtMs === null && its?.intent === 'keep' && hasUnsentChanges(its)) return true;
  }
  return false;
}

async function removeObject(session: SyncSession, link: Link): Promise<null> {
  const { context, store, userId } = session;
  // Without an ETag an upload may still have landed, its reply lost.
  if (link.etag === null) {
    await pullTrip(session, link.tripId, (tx) => lookAround(session, tx));
    const seen = await findLink(context.db.read, link);
    return seen?.intent === 'remove' && seen.etag !== null ? removeObject(session, seen) : null;
  }
  // The note goes first, unless only the removal makes room for it.
  const isNoted = await noteRemoval(session, link);
  await store.delete(tripKey(userId, link.tripId), link.etag);
  if (!isNoted) await noteRemoval(session, link);
  await context.db.write(async (tx) => {
    const { intent } = (await findLink(tx, link)) ?? link;
    await updateLink(tx, link, { ...NOT_IN_CLOUD, intent: intent === 'remove' ? 'removed' : intent });
  });
  return null;
}
