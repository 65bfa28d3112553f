import { eq } from 'drizzle-orm';
import type { TripObserver } from '../../trips/trip.ts';
import { bulkResults } from './schema.ts';

/** An erased trip keeps its line in the report, which Undo needs, but not its name. */
export const forgetErased: TripObserver = async (tx, { type, trip }) => {
  if (type === 'erased')
    await tx
      .update(bulkResults)
      .set({ title: '', fileName: null, remarks: null })
      .where(eq(bulkResults.tripId, trip.id));
};
