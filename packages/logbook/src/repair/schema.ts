import type { TrackFlaw } from '@bike/core/repair/track-flaws';
import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { tripIdColumn } from '../trips/schema.ts';

export const repairHints = sqliteTable(
  'repair_hints',
  {
    tripId: tripIdColumn(),
    kind: text().$type<TrackFlaw['kind']>().notNull(),
    flaw: text('accident', { mode: 'json' }).$type<TrackFlaw>().notNull(),
    isDismissed: integer({ mode: 'boolean' }).notNull(),
  },
  (hint) => [primaryKey({ columns: [hint.tripId, hint.kind] })],
);

/** A row for each trip that a repair made, naming the whole repair. */
export const repairs = sqliteTable('repairs', {
  tripId: tripIdColumn().primaryKey(),
  originalIds: text({ mode: 'json' }).$type<readonly string[]>().notNull(),
  resultIds: text({ mode: 'json' }).$type<readonly string[]>().notNull(),
  /** The photos and videos that the results began with. */
  mediaIds: text({ mode: 'json' }).$type<readonly string[]>().notNull().default([]),
  /** The rider has closed the notice of it. */
  isAcknowledged: integer({ mode: 'boolean' }).notNull().default(false),
});
