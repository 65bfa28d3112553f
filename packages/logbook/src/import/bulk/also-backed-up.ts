import { eq } from 'drizzle-orm';
import type { TripObserver } from '../../trips/trip.ts';
import { bulkResults } from './schema.ts';
import type { BulkResult } from './schema.ts';
import { BULK_IMPORT_TOPIC } from './topic.ts';

export const isAlsoBackedUp = ({ remarks }: BulkResult): boolean =>
  remarks?.some(({ code }) => code === 'also-from-elsewhere') ?? false;

/** An archive's trip keeps its id, so sync finds no double of it. The report notes that the cloud had it first. */
export const noteAlsoBackedUp: TripObserver = async (tx, event) => {
  if (event.type !== 'edited' || !event.wasInCloudFirst) return;
  const { trip } = event;
  const addedIt = eq(bulkResults.tripId, trip.id);
  const result = await tx.select().from(bulkResults).where(addedIt).get();
  if (!result || isAlsoBackedUp(result)) return;
  await tx
    .update(bulkResults)
    .set({ remarks: [...(result.remarks ?? []), { code: 'also-from-elsewhere', name: trip.name }] })
    .where(addedIt);
  tx.changed(BULK_IMPORT_TOPIC);
};
