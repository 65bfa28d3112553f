import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { RideIdentity } from '../../trips/identity.ts';
import type { Remark } from './remarks.ts';

export interface ImportChoices {
  readonly otherSports: boolean;
  /** Those in one of the app's own archives. */
  readonly settings: boolean;
  /** Takes what can be read from files that are cut off. */
  readonly rescue?: boolean;
  /** Takes timed files without positions as indoor rides. */
  readonly workouts?: boolean;
  /** Keeps a file of several outings as one trip. */
  readonly joinOutings?: boolean;
  /** Takes a track for a ride even where its times look estimated. */
  readonly trustTimes?: boolean;
}

/** The latest import of many files, until the rider dismisses its report. There is one row at most. */
export const bulkImports = sqliteTable('bulk_imports', {
  id: text().primaryKey(),
  state: text({ enum: ['running', 'finished', 'cancelled', 'undoing', 'undone'] }).notNull(),
  /** As the rider knows them, while it runs. The kept copies are named by their place in this list. */
  fileNames: text({ mode: 'json' }).$type<readonly string[]>().notNull(),
  choices: text({ mode: 'json' }).$type<ImportChoices>().notNull(),
  total: integer().notNull(),
  imported: integer().notNull().default(0),
  skipped: integer().notNull().default(0),
  failed: integer().notNull().default(0),
  undone: integer().notNull().default(0),
  /** Launches that have taken up the import since its last result. */
  strikes: integer().notNull().default(0),
});

/** A line of the report. It commits with its trip, so it also says where to carry on after a kill. */
export const bulkResults = sqliteTable(
  'bulk_results',
  {
    importId: text()
      .notNull()
      .references(() => bulkImports.id, { onDelete: 'cascade' }),
    key: text().notNull(),
    outcome: text({
      enum: ['imported', 'duplicate', 'other-sport', 'no-route', 'too-short', 'failed', 'kept'],
    }).notNull(),
    title: text().notNull(),
    /** The entry's name, where the title is not that already. */
    fileName: text(),
    remarks: text('detail', { mode: 'json' }).$type<readonly Remark[]>(),
    /** The trip that was added. */
    tripId: text(),
    /** Finds what repairs make of that trip, also after it is erased. */
    identity: text({ mode: 'json' }).$type<RideIdentity>(),
  },
  (result) => [primaryKey({ columns: [result.importId, result.key] })],
);

export type BulkImportRow = Readonly<typeof bulkImports.$inferSelect>;
export type BulkResult = Readonly<typeof bulkResults.$inferSelect>;
