import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { pacer } from '../../pace.ts';
import { TRIPS_PER_TRANSACTION } from '../../trips/trips.ts';
import { bulkImports, bulkResults } from './schema.ts';
import type { BulkImportRow } from './schema.ts';
import { BULK_IMPORT_TOPIC } from './topic.ts';

/** Moves the trips that an import added to Recently deleted, from where it had got to. */
export async function undoImport({ db, trips }: Context, row: BulkImportRow): Promise<void> {
  const added = await db.read
    .select({ tripId: sql<string>`${bulkResults.tripId}` })
    .from(bulkResults)
    .where(and(eq(bulkResults.importId, row.id), isNotNull(bulkResults.tripId)))
    .orderBy(bulkResults.key);
  const pace = pacer();
  for (let done = row.undone; done < added.length; done += TRIPS_PER_TRANSACTION) {
    const batch = added.slice(done, done + TRIPS_PER_TRANSACTION);
    await db.write(async (tx) => {
      for (const { tripId } of batch) await trips.within(tx).remove(tripId);
      await tx
        .update(bulkImports)
        .set({ undone: done + batch.length })
        .where(eq(bulkImports.id, row.id));
      tx.changed(BULK_IMPORT_TOPIC);
    });
    await pace(0);
  }
}
