import { and, inArray, isNotNull } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { inBatches } from '../../db/batches.ts';
import type { Transaction } from '../../db/database.ts';
import { pacer } from '../../pace.ts';
import { isDeleted } from '../../serialization/deletion.ts';
import type { StoredTripObject } from '../../serialization/trip-object.ts';
import { historyOf } from '../../trips/edits.ts';
import { editedColumns } from '../../trips/field-values.ts';
import { isBehind } from '../../trips/history.ts';
import type { MediaItem } from '../../trips/media-item.ts';
import type { PreparedTrip } from '../../trips/prepare.ts';
import { mediaItems } from '../../trips/schema.ts';
import type { WholeTrip } from '../../trips/trip.ts';
import { findLink, hasUnsentChanges, newLink, saveLink, updateLink } from './links.ts';
import type { Link, LinkId } from './links.ts';
import { mergeVersions } from './merge-versions.ts';

/** The trips that a merge may have to add. Their tracks are worked through before its transaction. */
type Prepared = Partial<Record<'trip' | 'copy', PreparedTrip>>;

/** What a link becomes, and whether the cloud then lacks something. */
type Outcome = Partial<Link> & { readonly isAhead: boolean };

/** Brings the device and its link in line with an object from the cloud. `afterwards` shares the transaction. */
export async function mergeObject(
  { db, trips }: Context,
  id: LinkId,
  etag: string,
  remote: StoredTripObject,
  afterwards: (tx: Transaction) => Promise<void>,
): Promise<void> {
  const prepared: Prepared = {};
  const merge = async (tx: Transaction): Promise<keyof Prepared | null> => {
    const link = (await findLink(tx, id)) ?? newLink(id);
    const outcome = remote.trip
      ? await takeTrip(trips, tx, link, remote, remote.trip, prepared)
      : await takeTombstone(trips, tx, link, remote);
    if (typeof outcome === 'string') return outcome;
    const { isAhead, ...change } = outcome;
    await updateLink(tx, id, {
      etag,
      version: remote.version,
      mediaIds: remote.trip?.media.map((item) => item.id) ?? [],
      revision: link.revision + 1,
      syncedRevision: isAhead ? link.syncedRevision : link.revision + 1,
      obstacle: null,
      ...change,
    });
    await afterwards(tx);
    return null;
  };
  for (let needed = await db.write(merge); needed && remote.trip; needed = await db.write(merge)) {
    const draft = needed === 'trip' ? remote.trip : { ...remote.trip, id: undefined };
    prepared[needed] = await trips.prepare(draft, pacer());
  }
}

/** Changes nothing where it gives the name of what must be prepared first. */
async function takeTrip(
  trips: Context['trips'],
  tx: Transaction,
  link: Link,
  remote: StoredTripObject,
  trip: WholeTrip,
  prepared: Prepared,
): Promise<Outcome | keyof Prepared> {
  const isNewerLife = link.deletesAndRestores > remote.deletesAndRestores;
  const isSpared = link.pendingDeletion && isBehind(link.pendingDeletion.history, historyOf(trip));
  if (link.intent === 'keep' && isDeleted(link) && isNewerLife && !isSpared) return { isAhead: true };
  if (link.intent === 'away') return { isAhead: false };

  const writer = trips.within(tx, 'cloud');
  const local = await writer.find(link.tripId);
  const theirs = { ...trip, media: await withLocalFiles(tx, trip.media) };
  const isWanted = link.intent !== 'remove';
  let isAhead = false;
  if (local) {
    const isInStep = link.etag !== null && !hasUnsentChanges(link);
    const ours = { ...local, media: await writer.media(local.id) };
    const merged = mergeVersions(ours, theirs, { isInStep, mediaIds: link.mediaIds });
    if (merged.losers) {
      if (!prepared.copy) return 'copy';
      const copy = { ...prepared.copy.trip, ...merged.losers, history: null };
      await writer.add({ ...prepared.copy, trip: { ...copy, ...editedColumns(copy) }, media: ours.media });
      await writer.remove(copy.id, 'conflict');
      await saveLink(tx, newLink({ userId: link.userId, tripId: copy.id }));
    }
    if (isWanted) await writer.restore(local.id);
    await writer.edit(local.id, { ...merged.change, wasInCloudFirst: link.etag === null });
    isAhead = merged.isAhead;
  } else if (isWanted) {
    if (!prepared.trip) return 'trip';
    await writer.add({ ...prepared.trip, media: theirs.media });
  }

  const lived = link.deletesAndRestores - (isDeleted(link) ? 1 : 0);
  return {
    isAhead: isAhead || lived > remote.deletesAndRestores,
    intent: isWanted ? 'keep' : 'remove',
    deletesAndRestores: Math.max(lived, remote.deletesAndRestores),
    pendingDeletion: null,
    isReplaced: false,
    hasBequest: false,
  };
}

async function takeTombstone(
  trips: Context['trips'],
  tx: Transaction,
  link: Link,
  { deletesAndRestores, isReplaced }: StoredTripObject,
): Promise<Outcome> {
  // A copy that the rider keeps apart from the cloud, such as one from an archive, is not the tombstone's to delete.
  if (link.intent !== 'keep') {
    const intent = link.intent === 'remove' ? 'removed' : link.intent;
    return {
      isAhead: false,
      intent,
      deletesAndRestores: Math.max(deletesAndRestores, link.deletesAndRestores),
    };
  }
  if (link.deletesAndRestores > deletesAndRestores) return { isAhead: true };
  const writer = trips.within(tx, 'cloud');
  const wasLive = (await writer.find(link.tripId))?.deletedAtMs === null;
  await writer.remove(link.tripId, isReplaced ? 'repaired' : 'deletedElsewhere');
  const hasBequest = link.hasBequest || (wasLive && isReplaced);
  return { isAhead: false, deletesAndRestores, isReplaced, hasBequest, pendingDeletion: null };
}

/** Another trip here may hold an item's file already, as the original of a repair does. */
async function withLocalFiles(tx: Transaction, items: readonly MediaItem[]): Promise<MediaItem[]> {
  const paths = new Map<string, string | null>();
  for (const ids of inBatches(items.map(({ id }) => id))) {
    const hasCopy = and(inArray(mediaItems.id, ids), isNotNull(mediaItems.filePath));
    for (const { id, filePath } of await tx.select().from(mediaItems).where(hasCopy)) paths.set(id, filePath);
  }
  return items.map((item) => ({ ...item, filePath: paths.get(item.id) ?? null }));
}
