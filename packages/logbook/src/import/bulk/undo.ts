import { and, eq, isNotNull } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import type { Reader } from '../../db/database.ts';
import { pacer } from '../../pace.ts';
import { repairs } from '../../repair/schema.ts';
import { identityOf, without } from '../../trips/identity.ts';
import type { RideIdentity, Stretch } from '../../trips/identity.ts';
import type { TripReader } from '../../trips/reader.ts';
import type { Trip } from '../../trips/trip.ts';
import { TRIPS_PER_TRANSACTION } from '../../trips/trips.ts';
import { isAlsoBackedUp } from './also-backed-up.ts';
import { bulkImports, bulkResults } from './schema.ts';
import type { BulkImportRow, BulkResult } from './schema.ts';
import { BULK_IMPORT_TOPIC } from './topic.ts';

type Added = BulkResult & { readonly identity: RideIdentity | null };

/** The lines of the report that added a trip, and the riding that those stand for. */
async function additionsOf(
  { db, trips }: Context,
  row: BulkImportRow,
): Promise<{ added: Added[]; brought: Stretch[] }> {
  const results = await db.read
    .select()
    .from(bulkResults)
    .where(and(eq(bulkResults.importId, row.id), isNotNull(bulkResults.tripId)))
    .orderBy(bulkResults.key);
  const added: Added[] = [];
  for (const result of results) {
    const trip = result.identity || !result.tripId ? null : await trips.find(result.tripId);
    added.push({ ...result, identity: trip ? identityOf(trip) : result.identity });
  }
  return { added, brought: added.flatMap(({ identity }) => identity?.stretches ?? []) };
}

/** What has become of an added trip: the forms that only this import brought, and those that stay. */
async function liveFormsOf(
  db: Reader,
  trips: Pick<TripReader, 'find' | 'overlapping'>,
  addition: Added,
  brought: readonly Stretch[],
): Promise<{ ours: Trip[]; staying: Trip[]; why: 'also-from-elsewhere' | 'merged-since' }> {
  const { tripId, identity } = addition;
  const own = tripId ? await trips.find(tripId) : null;
  const others = identity ? (await trips.overlapping(identity)).filter(({ id }) => id !== tripId) : [];
  const all = [...(own ? [own] : []), ...others];
  const forms = all.filter(({ deletedAtMs }) => deletedAtMs === null);
  const isLater = (form: Trip): boolean => identityOf(form).chosenAtMs > (identity?.chosenAtMs ?? 0);
  const successors = others.filter(
    (form) => form.deletedAtMs === null || (form.deletedBecause === 'repaired' && isLater(form)),
  );
  // Sync has settled a double, or there is a form that no repair on this device has made since. One that another
  // device made may come from a copy of its own.
  const hasOtherSource =
    isAlsoBackedUp(addition) ||
    all.some(({ deletedBecause }) => deletedBecause === 'conflict') ||
    !successors.every(isLater) ||
    !(await areRepairedHere(db, successors));
  if (hasOtherSource) return { ours: [], staying: forms, why: 'also-from-elsewhere' };
  const isOurs = (form: Trip): boolean =>
    form === own || without(identityOf(form).stretches, brought).length === 0;
  return { ours: forms.filter(isOurs), staying: forms.filter((form) => !isOurs(form)), why: 'merged-since' };
}

async function areRepairedHere(db: Reader, forms: readonly Trip[]): Promise<boolean> {
  for (const { id } of forms)
    if (!(await db.select().from(repairs).where(eq(repairs.tripId, id)).get())) return false;
  return true;
}

export async function undoableTrips(context: Context, row: BulkImportRow): Promise<string[]> {
  const { added, brought } = await additionsOf(context, row);
  const pace = pacer();
  const ids = new Set<string>();
  for (const addition of added) {
    for (const { id } of (await liveFormsOf(context.db.read, context.trips, addition, brought)).ours)
      ids.add(id);
    await pace(0);
  }
  return [...ids];
}

/**
 * Moves the trips that an import added, and what repairs have made of them, to Recently deleted, from where it had
 * got to. One that also came from elsewhere, or was merged with such a ride, stays, and the report says so.
 */
export async function undoImport(context: Context, row: BulkImportRow): Promise<void> {
  const { db, trips } = context;
  const { added, brought } = await additionsOf(context, row);
  const pace = pacer();

  for (let done = row.undone; done < added.length; done += TRIPS_PER_TRANSACTION) {
    const batch = added.slice(done, done + TRIPS_PER_TRANSACTION);
    await db.write(async (tx) => {
      const writer = trips.within(tx);
      for (const addition of batch) {
        const { ours, staying, why } = await liveFormsOf(tx, writer, addition, brought);
        for (const { id } of ours) await writer.remove(id);
        for (const { name } of staying)
          await tx
            .update(bulkResults)
            .set({ outcome: 'kept', remarks: [{ code: why, name }] })
            .where(and(eq(bulkResults.importId, row.id), eq(bulkResults.key, addition.key)));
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
