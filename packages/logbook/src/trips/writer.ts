import { and, eq, inArray } from 'drizzle-orm';
import { stampAfter } from '../clock.ts';
import type { Clock } from '../clock.ts';
import { inBatches } from '../db/batches.ts';
import type { Transaction } from '../db/database.ts';
import { historyOf, withEdits } from './edits.ts';
import { EDITABLE_FIELDS, editedColumns, mapFields } from './field-values.ts';
import type { MediaItem } from './media-item.ts';
import type { PreparedTrip } from './prepare.ts';
import { tripReader } from './reader.ts';
import type { TripReader } from './reader.ts';
import { chosenIdentity } from './same-outing.ts';
import { mediaItems, trackChunks, trips } from './schema.ts';
import type { DeletionReason, Origin, Trip, TripEdit, TripEvent, TripObserver } from './trip.ts';

export interface TripChange extends TripEdit {
  /** An id that the trip already names is left as it is. */
  readonly attach?: readonly MediaItem[];
  readonly detachIds?: readonly string[];
  /** Only for a change that was first made elsewhere, and brings its own history. */
  readonly merged?: Partial<Pick<Trip, 'updatedAtMs' | 'history' | 'identity'>>;
  /** Sync has found the trip in the cloud without having put it there or taken it from there. */
  readonly wasInCloudFirst?: boolean;
}

/** Changes trips inside one transaction. Removing, restoring or erasing twice does nothing the second time. */
export interface TripWriter extends TripReader {
  /** `replaces` names the originals of a repair. */
  add(prepared: PreparedTrip, replaces?: readonly Trip[]): Promise<Trip>;
  edit(id: string, change: TripChange): Promise<Trip>;
  /** Moves a trip to Recently deleted. */
  remove(id: string, because?: DeletionReason): Promise<void>;
  /** `replaces` names the live forms of the same ride that the caller is about to remove. */
  restore(id: string, replaces?: readonly Pick<Trip, 'id'>[]): Promise<void>;
  /** Destroys a trip that is in Recently deleted. */
  erase(id: string): Promise<void>;
}

export function tripWriter(
  tx: Transaction,
  origin: Origin,
  clock: Clock,
  observers: readonly TripObserver[],
): TripWriter {
  const reader = tripReader(tx);

  async function announce(event: TripEvent): Promise<void> {
    for (const observer of observers) await observer(tx, event);
    tx.changed('trips');
  }

  async function update(before: Trip, columns: Partial<Trip>): Promise<Trip> {
    const changed = {
      updatedAtMs: stampAfter(clock, before.updatedAtMs),
      history: historyOf(before),
      ...columns,
    };
    await tx.update(trips).set(changed).where(eq(trips.id, before.id));
    return { ...before, ...changed };
  }

  async function identityFor(trip: Trip, replaces: readonly Pick<Trip, 'id'>[]): Promise<Trip['identity']> {
    return origin === 'cloud' || origin === 'doubles'
      ? trip.identity
      : chosenIdentity(tx, clock, trip, replaces);
  }

  /** Gives the ids that are new to the trip. */
  async function attach(tripId: string, items: readonly MediaItem[]): Promise<string[]> {
    const attached: string[] = [];
    for (const batch of inBatches(items)) {
      const rows = await tx
        .insert(mediaItems)
        .values(batch.map((item) => ({ ...item, tripId })))
        .onConflictDoNothing()
        .returning({ id: mediaItems.id });
      attached.push(...rows.map(({ id }) => id));
    }
    return attached;
  }

  async function detach(tripId: string, ids: readonly string[]): Promise<MediaItem[]> {
    const detached: MediaItem[] = [];
    for (const batch of inBatches(ids)) {
      const chosen = and(eq(mediaItems.tripId, tripId), inArray(mediaItems.id, batch));
      detached.push(...(await tx.delete(mediaItems).where(chosen).returning()));
    }
    return detached;
  }

  return {
    ...reader,
    async add({ trip: prepared, computed, chunks, media }, replaces = []) {
      const trip = { ...prepared, identity: await identityFor(prepared, replaces) };
      const tripId = trip.id;
      await tx.insert(trips).values(trip);
      await tx.insert(trackChunks).values(chunks.map((data, position) => ({ tripId, position, data })));
      await attach(tripId, media);
      await computed.store(tx, { trip, replaces });
      await announce({ type: 'added', trip, origin, replaces });
      return trip;
    },
    async edit(id, change) {
      const before = await reader.get(id);
      const edited = mapFields(
        EDITABLE_FIELDS,
        (name) => (change[name] === undefined ? before : change)[name],
      );
      const labels = editedColumns({ ...before, ...edited });
      const detached = await detach(id, change.detachIds ?? []);
      const mediaIds = [...detached.map((item) => item.id), ...(await attach(id, change.attach ?? []))];
      const updatedAtMs = stampAfter(clock, before.updatedAtMs);
      const history = withEdits(historyOf(before), [before, labels], mediaIds, updatedAtMs);
      const trip = await update(before, { ...labels, updatedAtMs, history, ...change.merged });
      await announce({
        type: 'edited',
        trip,
        origin,
        before,
        detached,
        wasInCloudFirst: change.wasInCloudFirst,
      });
      return trip;
    },
    async remove(id, because = 'deleted') {
      const before = await reader.find(id);
      if (before?.deletedAtMs !== null) return;
      const trip = await update(before, { deletedAtMs: clock.nowMs(), deletedBecause: because });
      await announce({ type: 'deleted', trip, origin });
    },
    async restore(id, replaces = []) {
      const before = await reader.get(id);
      if (before.deletedAtMs === null) return;
      const trip = await update(before, {
        deletedAtMs: null,
        deletedBecause: null,
        identity: await identityFor(before, replaces),
      });
      await announce({ type: 'restored', trip, origin, replaces });
    },
    async erase(id) {
      const trip = await reader.find(id);
      if (!trip || trip.deletedAtMs === null) return;
      await announce({ type: 'erased', trip, origin, media: await reader.media(id) });
      await tx.delete(trips).where(eq(trips.id, id));
    },
  };
}
