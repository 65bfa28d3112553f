import { eq, sql } from 'drizzle-orm';
import { isShelved } from '../../settings/entries.ts';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import { RiderError } from '../../errors.ts';
import type { Media } from '../../media/media.ts';
import { pacer, throwIfCancelled } from '../../pace.ts';
import { bikeSpeller } from '../../trips/bikes.ts';
import { identityOf } from '../../trips/identity.ts';
import { fitName } from '../../trips/labels.ts';
import { unpackEntry } from './entry.ts';
import { scratchFolderOf } from './folders.ts';
import { readOwnTrip } from './read-own-trip.ts';
import { readTrack } from './read-track.ts';
import { bulkImports, bulkResults } from './schema.ts';
import type { BulkImportRow } from './schema.ts';
import { verdictOfFailure } from './task.ts';
import type { Plan, Task, Verdict, TaskTools } from './task.ts';
import { BULK_IMPORT_TOPIC } from './topic.ts';

/** An entry that runs the phone out of memory would otherwise close the app at every launch. */
const MAX_STRIKES = 3;
const LONGEST_FILE_NAME = 200;

export interface Run {
  readonly row: BulkImportRow;
  readonly plan: Plan;
  readonly signal: AbortSignal;
}

/** Works through what has no result yet. It throws when it is cancelled, or when the device itself fails. */
export async function runImport(context: Context, media: Media, { row, plan, signal }: Run): Promise<void> {
  const { db, files, trips, settings, newId } = context;
  const isThis = eq(bulkImports.id, row.id);
  const pace = pacer({ signal });
  const namedIds = new Set<string>();
  const spellBike = bikeSpeller(await trips.bikes.list());

  async function judge(task: Task): Promise<Verdict[]> {
    if (task.type === 'settled') return [task.verdict];
    let folder: string | undefined;
    const unpack: TaskTools['unpack'] = (entry) =>
      unpackEntry(files, `${(folder ??= `${scratchFolderOf(row.id)}/${newId()}`)}/${newId()}`, entry, pace);
    const tools = { context, media, choices: row.choices, pace, unpack, spellBike, namedIds };
    try {
      return task.type === 'track' ? await readTrack(task, tools) : [await readOwnTrip(task, tools)];
    } finally {
      if (folder) await files.delete(folder);
    }
  }

  async function record(tx: Transaction, task: Task, key: string, verdict: Verdict): Promise<void> {
    const { outcome, title = task.title, remarks, add, restoreId, edits = [] } = verdict;
    const writer = trips.within(tx, task.type === 'own-trip' ? 'archive' : 'rider');
    if (restoreId) await writer.restore(restoreId);
    const trip = add ? await writer.add(add) : restoreId ? await writer.get(restoreId) : null;
    if (trip) namedIds.add(trip.id);
    for (const { id, change } of edits) await writer.edit(id, change);
    await tx.insert(bulkResults).values({
      importId: row.id,
      key,
      outcome,
      title: fitName(title),
      fileName: task.fileName === title ? null : task.fileName?.slice(-LONGEST_FILE_NAME),
      remarks: remarks?.length ? remarks : null,
      tripId: trip?.id,
      identity: trip && identityOf(trip),
    });
    const tally = outcome === 'imported' || outcome === 'failed' ? outcome : 'skipped';
    const total = sql`${bulkImports.total} + ${key === task.key ? 0 : 1}`;
    await tx
      .update(bulkImports)
      .set({ [tally]: sql`${bulkImports[tally]} + 1`, total, strikes: 0 })
      .where(isThis);
  }

  function commit(task: Task, verdicts: readonly Verdict[]): Promise<void> {
    return db.write(async (tx) => {
      throwIfCancelled({ signal });
      for (const [index, verdict] of verdicts.entries())
        await record(tx, task, index === 0 ? task.key : `${task.key}+${index}`, verdict);
      tx.changed(BULK_IMPORT_TOPIC);
    });
  }

  // Tours, goals and the like are the rider's work, as trips are.
  await settings.merge(row.choices.settings ? plan.settings : plan.settings.filter(isShelved));
  const results = await db.read
    .select({ key: bulkResults.key, tripId: bulkResults.tripId })
    .from(bulkResults)
    .where(eq(bulkResults.importId, row.id));
  for (const { tripId } of results) if (tripId) namedIds.add(tripId);
  const done = new Set(results.map(({ key }) => key));
  const tasks = plan.tasks.filter(({ key }) => !done.has(key));
  for (const task of tasks) {
    await pace(0);
    try {
      if (task === tasks[0] && row.strikes >= MAX_STRIKES) throw new RiderError({ code: 'entry-closes-app' });
      await commit(task, await judge(task));
    } catch (error) {
      await commit(task, [verdictOfFailure(error)]);
    }
  }
}
