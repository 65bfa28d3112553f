import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { tripIdColumn } from '../trips/schema.ts';

export type Versions = Readonly<Record<string, number>>;

/** By which rules all that is stored of a trip was computed. Without a row, by none of today's. */
export const derivedVersions = sqliteTable('derived_versions', {
  tripId: tripIdColumn().primaryKey(),
  versions: text({ mode: 'json' }).$type<Versions>().notNull(),
});
