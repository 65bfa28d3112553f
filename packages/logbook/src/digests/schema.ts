import { sqliteTable } from 'drizzle-orm/sqlite-core';
import { bytes } from '../db/columns.ts';
import { tripIdColumn } from '../trips/schema.ts';

export const tripDigests = sqliteTable('trip_digests', {
  tripId: tripIdColumn().primaryKey(),
  data: bytes().notNull(),
});
