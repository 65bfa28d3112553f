import { and, eq, isNotNull } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { pacer } from '../../pace.ts';
import { identityOf } from '../../trips/identity.ts';
import type { RideIdentity } from '../../trips/identity.ts';
import { TRIPS_PER_TRANSACTION } from '../../trips/trips.ts';
import { bulkImports, bulkResults } from './schema.ts';
import type { BulkImportRow, BulkResult } from './schema.ts';
import { BULK_IMPORT_TOPIC } from './topic.ts';

/**
 * Moves the trips that an import added, and what repairs have made of them, to Recently deleted, from where it had
 * got to. One that was merged with a ride from elsewhere stays, and its line of the report says so.
 */
export async function undoImport({ db, trips }: Context, row: BulkImportRow): Promise<void> {
  const isOurs = eq(bulkResults.importId, row.id);
  const results = await db.read
    .select()
    .from(bulkResults)
    .where(and(isOurs, isNotNull(bulkResults.tripId)))
    .orderBy(bulkResults.key);
  const pace = pacer();
  const added: (BulkResult & { identity: RideIdentity | null })[] = [];
  for (const result of results) {
    const trip = result.identity || !result.tripId ? null : await trips.find(result.tripId);
    added.push({ ...result, identity: trip ? identityOf(trip) : result.identity });
  }
  const outings = new Set(
    added.flatMap(({ identity }) => identity?.stretches.map(({ outing }) => outing) ?? []),
  );

  for (let done = row.undone; done < added.length; done += TRIPS_PER_TRANSACTION) {
    const batch = added.slice(done, done + TRIPS_PER_TRANSACTION);
    await db.write(async (tx) => {
      const writer = trips.within(tx);
      for (const { key, tripId, identity } of batch) {
        if (tripId) await writer.remove(tripId);
        const forms = identity ? await writer.overlapping(identity) : [];
        for (const form of forms.filter(({ deletedAtMs }) => deletedAtMs === null)) {
          if (identityOf(form).stretches.every(({ outing }) => outings.has(outing)))
            await writer.remove(form.id);
          else
            await tx
              .update(bulkResults)
              .set({ outcome: 'kept', remarks: [{ code: 'merged-since', name: form.name }] })
              .where(and(isOurs, eq(bulkResults.key, key)));
        }
      }
      await tx
        .update(bulkImports)
        .set({ undone: done + batch.length })
        .where(eq(bulkImports.id, row.id));
      tx.changed(BULK_IMPORT_TOPIC);
    });
    await pace(0);
  }
}
