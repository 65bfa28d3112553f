import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import { problemOf } from '../../errors.ts';
import type { Media } from '../../media/media.ts';
import type { Queue } from '../../outbox/outbox.ts';
import { CancelledError, pacer } from '../../pace.ts';
import type { Problem } from '../../problems.ts';
import { keptFolderOf, scratchFolderOf } from './folders.ts';
import { bulkImports } from './schema.ts';
import type { BulkImportRow } from './schema.ts';
import type { Plan } from './task.ts';
import { BULK_IMPORT_TOPIC } from './topic.ts';

type State = BulkImportRow['state'];

/**
 * An import is an outbox job, keyed by its id, so that it carries on at the next launch. The job does what the
 * import's row asks for, and ends by deleting the kept files.
 */
export interface Worker {
  readonly jobs: Queue<void>;
  /** The imports whose files this launch has taken in and still needs. The plan is null while it is being made. */
  readonly held: Map<string, Plan | null>;
  /** Why the work is waiting, such as a full disk. */
  problemOf(id: string): Problem | null;
  abort(): void;
}

/** Gives the ids of the imports that it changed. */
export async function changeState(
  tx: Transaction,
  from: readonly State[],
  to: Exclude<State, 'running'>,
  id?: string,
): Promise<string[]> {
  const isDue = and(inArray(bulkImports.state, [...from]), id ? eq(bulkImports.id, id) : undefined);
  const changed = await tx
    .update(bulkImports)
    // Only a running import needs the files' names, which would outlast their trips.
    .set({ state: to, fileNames: [] })
    .where(isDue)
    .returning({ id: bulkImports.id });
  tx.changed(BULK_IMPORT_TOPIC);
  return changed.map((row) => row.id);
}

export function createWorker(context: Context, media: Media): Worker {
  const { db, files, outbox, changes } = context;
  const held = new Map<string, Plan | null>();
  let controller = new AbortController();
  const problems = new Map<string, Problem>();

  async function setStrikes(id: string, strikes: number): Promise<void> {
    await db.write((tx) => tx.update(bulkImports).set({ strikes }).where(eq(bulkImports.id, id)));
  }

  async function putOnHold(id: string, error: unknown): Promise<void> {
    problems.set(id, problemOf(error));
    changes.announce(BULK_IMPORT_TOPIC);
    // The app did not close, so the next entry is not to blame. A full disk may refuse even this.
    await setStrikes(id, 0).catch(() => undefined);
  }

  async function carryOn(row: BulkImportRow, signal: AbortSignal): Promise<void> {
    const [{ planKept }, { runImport }] = await Promise.all([import('./sources.ts'), import('./run.ts')]);
    let plan = held.get(row.id);
    if (!plan) {
      plan = await planKept(context, row.id, row.fileNames, pacer({ signal }));
      await setStrikes(row.id, row.strikes + 1);
      held.set(row.id, plan);
    }
    await runImport(context, media, { row, plan, signal });
    await db.write((tx) => changeState(tx, ['running'], 'finished', row.id));
  }

  async function work(id: string): Promise<'done' | 'wait'> {
    const { signal } = (controller = new AbortController());
    const row = await db.read.select().from(bulkImports).where(eq(bulkImports.id, id)).get();
    if (!row && held.has(id)) return 'wait';
    if (row?.state === 'running') await carryOn(row, signal);
    held.delete(id);
    await files.delete(keptFolderOf(id));
    await files.delete(scratchFolderOf(id));
    if (row?.state === 'undoing') {
      await (await import('./undo.ts')).undoImport(context, row);
      await db.write((tx) => changeState(tx, ['undoing'], 'undone', id));
    }
    return 'done';
  }

  const jobs = outbox.queue('bulk-import', (id) => {
    if (problems.delete(id)) changes.announce(BULK_IMPORT_TOPIC);
    return work(id).catch(async (error: unknown) => {
      // Cancelling queues the job afresh, to clear up.
      if (error instanceof CancelledError) held.delete(id);
      else await putOnHold(id, error);
      return 'wait' as const;
    });
  });

  return { jobs, held, problemOf: (id) => problems.get(id) ?? null, abort: () => controller.abort() };
}
