import type { Sport } from '@bike/core/formats/sport';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { RiderError } from '../../errors.ts';
import type { Media } from '../../media/media.ts';
import { pacer } from '../../pace.ts';
import type { Job } from '../../pace.ts';
import type { Problem } from '../../problems.ts';
import { noteAlsoBackedUp } from './also-backed-up.ts';
import { forgetErased } from './forget-erased.ts';
import { bulkImports, bulkResults } from './schema.ts';
import type { BulkImportRow, BulkResult, ImportChoices } from './schema.ts';
import type { ChosenFile, Contents } from './sources.ts';
import { BULK_IMPORT_TOPIC } from './topic.ts';
import { changeState, createWorker } from './worker.ts';

/** Files that have been taken in and looked over. No trip is saved until `start`. */
export interface PreparedImport {
  readonly contents: Contents;
  /** Resolves once the import is sure to carry on by itself. It replaces the last report. */
  start(choices: ImportChoices): Promise<void>;
  /** Does nothing to an import that has started. */
  discard(): Promise<void>;
}

export interface BulkImportStatus extends BulkImportRow {
  /** Why the work is waiting for `retry`. */
  readonly problem: Problem | null;
}

/** Imports many files, or ZIPs of them, one import at a time. Changes announce `BULK_IMPORT_TOPIC`. */
export interface BulkImport {
  prepare(files: readonly ChosenFile[], job?: Job): Promise<PreparedImport>;
  /** Null when nothing runs and the last report is dismissed. */
  status(): Promise<BulkImportStatus | null>;
  /** In the order of reading. */
  report(): Promise<BulkResult[]>;
  /** Answers a line of the report that asks for its trip's sport. */
  settleSport(result: BulkResult, sport: Sport): Promise<void>;
  /** What is imported so far stays. */
  cancel(): Promise<void>;
  /** The ids of the trips that `undo` would move. */
  undoable(): Promise<string[]>;
  /** Moves every trip that the import added, repaired or not, to Recently deleted. */
  undo(): Promise<void>;
  retry(): Promise<void>;
  dismiss(): Promise<void>;
}

const ENDED = ['finished', 'cancelled', 'undone'] as const;

export function isUnderWay({ state }: Pick<BulkImportRow, 'state'>): boolean {
  return !ENDED.some((ended) => ended === state);
}

export function createBulkImport(context: Context, media: Media): BulkImport {
  const { db, newId } = context;
  const worker = createWorker(context, media);
  const { jobs, held } = worker;
  context.trips.observe(noteAlsoBackedUp);
  context.trips.observe(forgetErased);

  async function prepare(files: readonly ChosenFile[], job?: Job): Promise<PreparedImport> {
    const { contentsOf, keepAndPlan } = await import('./sources.ts');
    const id = newId();
    const enqueue = (): Promise<void> => db.write((tx) => jobs.add(tx, id));
    let hasStarted = false;

    async function discard(): Promise<void> {
      if (!hasStarted && held.delete(id)) await enqueue();
    }

    held.set(id, null);
    // Queued before the first byte is kept, so that a kill leaves no file behind for good.
    const plan = await enqueue()
      .then(() => keepAndPlan(context, id, files, pacer(job)))
      .catch(async (error: unknown) => {
        await discard().catch(() => undefined);
        throw error;
      });
    held.set(id, plan);

    function start(choices: ImportChoices): Promise<void> {
      return db.write(async (tx) => {
        if (hasStarted) return;
        if ((await tx.select().from(bulkImports)).some(isUnderWay)) {
          throw new RiderError({ code: 'import-running' });
        }
        const fileNames = files.map(({ name }) => name);
        await tx.delete(bulkImports);
        await tx
          .insert(bulkImports)
          .values({ id, state: 'running', fileNames, choices, total: plan.tasks.length });
        await jobs.add(tx, id);
        tx.afterCommit(() => (hasStarted = true));
        tx.changed(BULK_IMPORT_TOPIC);
      });
    }

    return { contents: contentsOf(plan), start, discard };
  }

  return {
    prepare,
    async status() {
      const row = await db.read.select().from(bulkImports).get();
      return row ? { ...row, problem: isUnderWay(row) ? worker.problemOf(row.id) : null } : null;
    },
    report: () =>
      db.read
        .select()
        .from(bulkResults)
        .orderBy(sql`rowid`),
    settleSport: ({ importId, key, tripId, remarks }, sport) =>
      db.write(async (tx) => {
        const doubt = remarks?.find((remark) => remark.code === 'sport-unclear');
        if (!doubt || !tripId) return;
        const others = remarks?.filter((remark) => remark !== doubt) ?? [];
        const inTotals = !others.some(({ code }) => code === 'partly-there');
        const bike = (sport === 'cycling' && doubt.gear) || undefined;
        await context.trips.within(tx).edit(tripId, { sport, inTotals, bike });
        await tx
          .update(bulkResults)
          .set({ remarks: others.length > 0 ? others : null })
          .where(and(eq(bulkResults.importId, importId), eq(bulkResults.key, key)));
        tx.changed(BULK_IMPORT_TOPIC);
      }),
    cancel: () =>
      db.write(async (tx) => {
        tx.afterCommit(() => worker.abort());
        for (const id of await changeState(tx, ['running'], 'cancelled')) await jobs.add(tx, id);
      }),
    async undoable() {
      const { undoableTrips } = await import('./undo.ts');
      const row = await db.read.select().from(bulkImports).get();
      return row ? undoableTrips(context, row) : [];
    },
    undo: () =>
      db.write(async (tx) => {
        for (const id of await changeState(tx, ['finished', 'cancelled'], 'undoing')) await jobs.add(tx, id);
      }),
    retry: () => jobs.wake(),
    dismiss: () =>
      db.write(async (tx) => {
        await tx.delete(bulkImports).where(inArray(bulkImports.state, [...ENDED]));
        tx.changed(BULK_IMPORT_TOPIC);
      }),
  };
}
