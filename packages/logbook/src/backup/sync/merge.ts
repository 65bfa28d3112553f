import { and, inArray, isNotNull } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { inBatches } from '../../db/batches.ts';
import type { Transaction } from '../../db/database.ts';
import { pacer } from '../../pace.ts';
import { differIn, EDITABLE_FIELDS, pickFields } from '../../trips/field-values.ts';
import type { MediaItem } from '../../trips/media-item.ts';
import type { PreparedTrip } from '../../trips/prepare.ts';
import { mediaItems } from '../../trips/schema.ts';
import type { Trip, TripEdit, WholeTrip } from '../../trips/trip.ts';
import { isDeleted } from '../../serialization/deletion.ts';
import { findLink, hasUnsentChanges, newLink, updateLink } from './links.ts';
import type { LinkId } from './links.ts';
import type { TripObject } from '../../serialization/trip-object.ts';

/** What two copies of a trip can differ in, since a track never changes. */
type Version = Required<TripEdit> & { readonly updatedAtMs: number; readonly media: readonly MediaItem[] };

/** Does the heavy work for a trip that is new to this device, before the transaction that merges it. */
export async function prepareIfNew({ trips }: Context, { trip }: TripObject): Promise<PreparedTrip | null> {
  return trip && !(await trips.find(trip.id)) ? trips.prepare(trip, pacer()) : null;
}

/** Brings the device and its link in line with an object from the cloud. */
export async function mergeObject(
  { trips }: Context,
  tx: Transaction,
  id: LinkId,
  etag: string,
  remote: TripObject,
  prepared: PreparedTrip | null,
): Promise<void> {
  const writer = trips.within(tx, 'cloud');
  const known = await findLink(tx, id);
  const link = known ?? newLink(id);
  const local = await writer.find(id.tripId);
  const theirs = remote.trip && { ...remote.trip, media: await withLocalFiles(tx, remote.trip.media) };
  let isAhead = link.deletesAndRestores > remote.deletesAndRestores;

  /** The losing version goes to Recently deleted as a trip of its own. */
  async function setAside(loser: WholeTrip): Promise<void> {
    const copy = await writer.add(await trips.prepare({ ...loser, id: undefined }, undefined, tx));
    await writer.remove(copy.id, 'conflict');
  }

  /** Gives whether this device's version wins. */
  async function settle(trip: Trip, other: WholeTrip): Promise<boolean> {
    const ours: Version = { ...trip, media: await writer.media(trip.id) };
    const differs = !isSame(ours, other);
    const isRival =
      differs && trip.deletedAtMs === null && link.deletesAndRestores === remote.deletesAndRestores;
    const isNewer = isRival && ours.updatedAtMs > other.updatedAtMs;
    if (isAhead || isNewer) {
      const media = other.media.map((item) => ours.media.find((own) => own.id === item.id) ?? item);
      if (differs) await setAside({ ...other, media });
      return true;
    }
    if (differs && (!known || hasUnsentChanges(known))) await setAside(await writer.whole(trip.id));
    await writer.restore(trip.id);
    const { updatedAtMs, media: attach } = other;
    const detachIds = ours.media
      .map((item) => item.id)
      .filter((mediaId) => !attach.some((item) => item.id === mediaId));
    await writer.edit(trip.id, {
      ...pickFields(EDITABLE_FIELDS, other),
      merged: { updatedAtMs, history: other.history, identity: other.identity },
      attach,
      detachIds,
    });
    return false;
  }

  if (theirs && local) isAhead = await settle(local, theirs);
  else if (theirs && !isAhead)
    await writer.add({ ...(prepared ?? (await trips.prepare(theirs, undefined, tx))), media: theirs.media });
  // A trip that this account never synced here, such as one from an archive, is not the tombstone's to delete.
  else if (!theirs && known && remote.deletesAndRestores > link.deletesAndRestores)
    await writer.remove(id.tripId, 'deletedElsewhere');

  const deletesAndRestores = Math.max(link.deletesAndRestores, remote.deletesAndRestores);
  await updateLink(tx, id, {
    deletesAndRestores,
    etag,
    mediaIds: theirs?.media.map((item) => item.id) ?? [],
    intent:
      !theirs && !known
        ? 'none'
        : link.intent === 'remove' && !isDeleted({ deletesAndRestores })
          ? 'remove'
          : 'keep',
    revision: link.revision + 1,
    syncedRevision: isAhead ? link.syncedRevision : link.revision + 1,
    obstacle: null,
  });
}

function isSame(a: Version, b: Version): boolean {
  const mediaIds = ({ media }: Version): string =>
    media
      .map((item) => item.id)
      .sort()
      .join();
  return mediaIds(a) === mediaIds(b) && !EDITABLE_FIELDS.some((name) => differIn(name, a, b));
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
