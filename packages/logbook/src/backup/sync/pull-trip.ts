import { tripKey } from '@bike/protocol/keys';
import type { Transaction } from '../../db/database.ts';
import { isDeleted } from '../../serialization/deletion.ts';
import { decodeTripObject } from '../../serialization/trip-object.ts';
import type { StoredTripObject } from '../../serialization/trip-object.ts';
import { UnreadableObject } from '../../serialization/versioned.ts';
import { textOf } from '../client/cloud-store.ts';
import { findLink, updateLink } from './links.ts';
import type { Link, LinkId, Obstacle } from './links.ts';
import { mergeObject } from './merge.ts';
import { hold, lastRemoval, noteRemoval } from './notes.ts';
import type { SyncSession } from './session.ts';

export const NOT_IN_CLOUD = { etag: null, mediaIds: [], obstacle: null } as const;

export const obstacleOf = ({ reason }: UnreadableObject): Obstacle =>
  reason === 'newer' ? 'unreadable' : 'damaged';

/** Throws an `UnreadableObject`. */
export async function fetchTripObject(
  { store, userId, signal }: SyncSession,
  tripId: string,
): Promise<{ etag: string; content: StoredTripObject } | null> {
  const object = await store.getObject(tripKey(userId, tripId), { signal });
  if (!object) return null;
  const content = decodeTripObject(tripId, await textOf(object.chunks));
  if (content instanceof UnreadableObject) throw content;
  return { etag: object.etag, content };
}

/** Takes in what the cloud holds for a trip, and runs `afterwards` in the same transaction. Throws an `UnreadableObject`. */
export async function pullTrip(
  session: SyncSession,
  tripId: string,
  afterwards: (tx: Transaction) => Promise<void>,
): Promise<void> {
  const { context, userId } = session;
  const id = { userId, tripId };
  const object = await fetchTripObject(session, tripId);
  if (!object) return takeAbsence(session, id, afterwards);
  const here = new Set((await context.trips.media(tripId)).map((item) => item.id));
  const bringsMedia = object.content.trip?.media.some((item) => !here.has(item.id));
  // Only a trip that is still there after the hold is sure to keep its media.
  if (bringsMedia && (await hold(session, 'all'))) return pullTrip(session, tripId, afterwards);
  await mergeObject(context, id, object.etag, object.content, afterwards);
}

/** Absence is never a deletion. Either the rider removed the trip from the cloud, or the server has lost it. */
async function takeAbsence(
  session: SyncSession,
  id: LinkId,
  afterwards: (tx: Transaction) => Promise<void>,
): Promise<void> {
  const { db } = session.context;
  const before = await findLink(db.read, id);
  if (before?.intent === 'remove') await noteRemoval(session, before);
  const removedAt = before?.etag ? await lastRemoval(session, id.tripId) : -1;
  await db.write(async (tx) => {
    const link = await findLink(tx, id);
    if (link && (link.etag || link.intent === 'remove'))
      await updateLink(tx, id, { ...NOT_IN_CLOUD, ...afterAbsence(link, removedAt) });
    await afterwards(tx);
  });
}

function afterAbsence(link: Link, removedAt: number | null): Partial<Link> {
  const lived = link.deletesAndRestores - (link.pendingDeletion ? 1 : 0);
  const left = { pendingDeletion: null, deletesAndRestores: Math.max(lived, removedAt ?? 0) };
  if (link.intent === 'remove' || (removedAt ?? -1) >= lived) return { ...left, intent: 'removed' };
  const mayBeRemoved =
    removedAt === null || (link.version === 1 && !isDeleted({ deletesAndRestores: lived }));
  return mayBeRemoved ? { ...left, intent: 'none' } : { revision: link.revision + 1 };
}

/** Lets the next write go over an object, if it is still damaged. */
export async function giveUpDamaged(session: SyncSession, id: LinkId): Promise<void> {
  const listed = (await session.store.list(tripKey(id.userId, id.tripId))).at(0);
  try {
    await fetchTripObject(session, id.tripId);
  } catch (error) {
    if (!listed || !(error instanceof UnreadableObject)) throw error;
    if (error.reason !== 'damaged') return;
    await session.context.db.write(async (tx) => {
      const link = await findLink(tx, id);
      if (link) await updateLink(tx, id, { etag: listed.etag, revision: link.revision + 1 });
    });
  }
}
