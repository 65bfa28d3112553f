import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * A row for each trip that was recorded on this device, since no other is ever written. It holds the sample's
 * figures and has no foreign key, so that a sample can still be removed after its trip is erased.
 */
export const healthSamples = sqliteTable('health_samples', {
  tripId: text().primaryKey(),
  startMs: integer().notNull(),
  endMs: integer().notNull(),
  distanceM: real().notNull(),
  /** Of the latest attempt to change the store. */
  version: integer().notNull().default(0),
  /** `uncertain` is committed before the store is touched, so a kill cannot hide a sample from its removal. */
  state: text({ enum: ['absent', 'uncertain', 'written'] })
    .notNull()
    .default('absent'),
  receipt: text(),
});
