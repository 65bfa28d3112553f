import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { RiderError } from '../../errors.ts';
import type { Media } from '../../media/media.ts';
import { pacer, throwIfCancelled } from '../../pace.ts';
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

  async function judge(task: Task): Promise<Verdict> {
    if (task.type === 'settled') return task.verdict;
    let folder: string | undefined;
    const unpack: TaskTools['unpack'] = (entry) =>
      unpackEntry(files, `${(folder ??= `${scratchFolderOf(row.id)}/${newId()}`)}/${newId()}`, entry, pace);
    const tools = { context, media, choices: row.choices, pace, unpack };
    try {
      return await (task.type === 'track' ? readTrack(task, tools) : readOwnTrip(task, tools));
    } finally {
      if (folder) await files.delete(folder);
    }
  }

  function commit(
    task: Task,
    { outcome, title = task.title, remarks, add, restoreId }: Verdict,
  ): Promise<void> {
    return db.write(async (tx) => {
      throwIfCancelled({ signal });
      const writer = trips.within(tx, task.type === 'own-trip' ? 'archive' : 'rider');
      if (add) await writer.add(add);
      if (restoreId) await writer.restore(restoreId);
      await tx.insert(bulkResults).values({
        importId: row.id,
        key: task.key,
        outcome,
        title: fitName(title),
        fileName: task.fileName === title ? null : task.fileName?.slice(-LONGEST_FILE_NAME),
        remarks: remarks?.length ? remarks : null,
        tripId: add?.trip.id ?? restoreId,
      });
      const tally = outcome === 'imported' || outcome === 'failed' ? outcome : 'skipped';
      await tx
        .update(bulkImports)
        .set({ [tally]: sql`${bulkImports[tally]} + 1`, strikes: 0 })
        .where(isThis);
      tx.changed(BULK_IMPORT_TOPIC);
    });
  }

  if (row.choices.settings) await settings.merge(plan.settings);
  const results = await db.read
    .select({ key: bulkResults.key })
    .from(bulkResults)
    .where(eq(bulkResults.importId, row.id));
  const done = new Set(results.map(({ key }) => key));
  const tasks = plan.tasks.filter(({ key }) => !done.has(key));
  for (const task of tasks) {
    await pace(0);
    try {
      if (task === tasks[0] && row.strikes >= MAX_STRIKES) throw new RiderError({ code: 'entry-closes-app' });
      await commit(task, await judge(task));
    } catch (error) {
      await commit(task, verdictOfFailure(error));
    }
  }
}
